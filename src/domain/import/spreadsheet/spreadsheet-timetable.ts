import type { Result } from '@/domain/common/result';
import { createDatedTimetable } from '@/domain/import/dated/dated-timetable';
import {
  createImportedTimetable,
  type ImportedTimetable,
  type ImportResult,
  type NameSources,
} from '@/domain/import/imported-timetable';
import { createNoticeList } from '@/domain/import/notice-list';
import type { Steps } from '@/domain/import/steps';
import { EMPTY_SCHEDULE } from '@/domain/schedule/empty-schedule';
import { createUsualBellSchedules, matchPeriods } from '@/domain/schedule/session-time';
import type { ClassDetails, Recurrence, Term } from '@/domain/schedule/types';
import type { IsoDate } from '@/domain/time/date';
import { createTimeRange, type TimeRange } from '@/domain/time/minutes';

import { type Entry, getFirstPeriodNumber, joinParts, type TableContent } from './entry';
import { mergeAdjacentEntries, mergeCourseDates } from './merge-entries';
import { listPeriods } from './slot-periods';
import type { SpreadsheetError } from './spreadsheet-error';

function getDetails({ parts }: Entry): Omit<ClassDetails, 'color'> {
  return {
    subject: joinParts(parts, 'subject'),
    location: joinParts(parts, 'location'),
    teacher: joinParts(parts, 'teacher'),
    note: joinParts(parts, 'note'),
  };
}

function getTimeRange({ slot }: Entry): TimeRange {
  return createTimeRange(slot.startMin!, slot.endMin!);
}

/** The term has dates only when every repeating class has. */
function findTerm(entries: readonly Entry[]): Term {
  if (entries.some(({ date, dateRanges }) => !date && !dateRanges)) return EMPTY_SCHEDULE.term;
  const dates = entries
    .flatMap(({ dateRanges = [] }) => dateRanges.flatMap(({ startDate, endDate }) => [startDate, endDate]))
    .sort();
  return { startDate: dates[0] ?? null, endDate: dates.at(-1) ?? null };
}

function createRecurrence({ date, weekday, rotationDay, rotationIndexes, ...entry }: Entry, term: Term): Recurrence {
  if (date) return { kind: 'singleDate', date };
  const fillsTerm = entry.dateRanges?.some(
    ({ startDate, endDate }) => startDate === term.startDate && endDate === term.endDate,
  );
  const dateRanges = fillsTerm ? null : (entry.dateRanges ?? null);
  return weekday
    ? { kind: 'weekday', weekday, rotationIndexes: rotationIndexes ?? null, dateRanges }
    : { kind: 'rotationDay', rotationIndex: rotationDay!, dateRanges };
}

/** Converts a `content` that `resolveTable` has resolved. */
export function* createSpreadsheetTimetable(
  content: TableContent,
  names: NameSources,
  today: IsoDate,
): Steps<Result<ImportedTimetable, SpreadsheetError>> {
  const noticeList = createNoticeList();
  for (const text of content.unusedTexts) noticeList.addNotice('unusedText', text);
  const periods = listPeriods(content.slots);
  const firstPeriodNumber = periods.length > 0 ? getFirstPeriodNumber(content.slots) : 1;
  const isTimeAxis = periods.length === 0 && content.slots.length > 0;
  const entries = mergeCourseDates(isTimeAxis ? mergeAdjacentEntries(content.entries) : content.entries);

  function createRepeatingTimetable(): ImportResult {
    const term = findTerm(entries);
    const candidates = entries.map((entry) => ({
      ...getDetails(entry),
      recurrence: createRecurrence(entry, term),
      time: matchPeriods(getTimeRange(entry), periods),
    }));
    const scheduleFields = {
      term,
      rotation: content.rotation ?? null,
      bellSchedules: createUsualBellSchedules(periods),
      firstPeriodNumber,
    };
    return createImportedTimetable({ ...names, ...scheduleFields, candidates }, noticeList);
  }

  const events = entries.flatMap((entry) =>
    entry.date ? { date: entry.date, ...getTimeRange(entry), ...getDetails(entry) } : [],
  );
  const result =
    events.length === entries.length
      ? yield* createDatedTimetable(
          { ...names, today, events, ...(periods.length > 0 && { periods, firstPeriodNumber }) },
          noticeList,
        )
      : createRepeatingTimetable();
  if (result.ok) return result;
  if (result.error.code !== 'noClasses') return { ok: false, error: { code: 'tooManyClasses' } };
  return { ok: false, error: { code: 'noValidClasses', value: joinParts(entries[0]!.parts, 'subject') } };
}
