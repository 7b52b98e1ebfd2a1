import { type Entry, joinParts, type TableContent } from '@/domain/import/spreadsheet/entry';
import type { Answers, Resolution } from '@/domain/import/spreadsheet/questions';
import { EMPTY_SCHEDULE } from '@/domain/schedule/empty-schedule';
import type { Rotation } from '@/domain/schedule/types';
import { getMonday, type IsoDate, MONDAY_TO_FRIDAY, WEEKDAYS } from '@/domain/time/date';
import { ROTATION_LENGTH_RANGES } from '@/domain/timetable/limits';
import { getReferenceDate } from '@/domain/timetable/rotation-edits';

/** Returns the subjects of each week or day in the order of the weekdays, by which the user can tell them apart. */
function listSubjectsByIndex(entries: readonly Entry[], { unit, length }: Rotation): string[][] {
  const sortedEntries = [...entries].sort((first, second) => (first.weekday ?? 0) - (second.weekday ?? 0));
  return Array.from({ length }, (_, index) =>
    sortedEntries
      .filter(({ rotationDay, weeks }) => (unit === 'day' ? rotationDay === index : weeks?.numbers.includes(index + 1)))
      .map(({ parts }) => joinParts(parts, 'subject')),
  );
}

/** Creates the rotation that the weeks or rotation days imply, and asks for its index on the next school day. */
export function resolveRotation(
  content: TableContent,
  { rotationIndex }: Answers,
  today: IsoDate,
): Resolution<TableContent> {
  const dayCount = content.entries.reduce(
    (count, { rotationDay = -1 }) => Math.max(count, rotationDay + 1),
    content.rotationDayCount ?? 0,
  );
  const weekCount = content.entries.reduce((count, { weeks }) => Math.max(count, ...(weeks?.numbers ?? [])), 0);
  const differsByWeek = new Set(content.entries.map(({ weeks }) => weeks?.numbers.join())).size > 1;
  if (dayCount === 0 && !differsByWeek) return { status: 'resolved', value: content };
  if (dayCount > ROTATION_LENGTH_RANGES.day.max) return { status: 'failed', error: { code: 'tooManyRotationDays' } };

  const unit = dayCount > 0 ? 'day' : 'week';
  const schoolWeekdays = WEEKDAYS.filter(
    (weekday) =>
      MONDAY_TO_FRIDAY.includes(weekday) ||
      (unit === 'week' && content.entries.some((entry) => entry.weekday === weekday)),
  );
  const date = getReferenceDate(EMPTY_SCHEDULE, today);
  const rotation: Rotation = {
    unit,
    length: Math.max(ROTATION_LENGTH_RANGES[unit].min, dayCount || weekCount),
    schoolWeekdays,
    pausesOverBreaks: true,
    anchors: [{ date: unit === 'week' ? getMonday(date) : date, index: rotationIndex ?? 0 }],
  };
  if (rotationIndex === undefined)
    return {
      status: 'asking',
      question: { kind: 'rotationIndex', rotation, subjectsByIndex: listSubjectsByIndex(content.entries, rotation) },
    };

  const entries = content.entries.map((entry) => {
    const rotationIndexes = entry.weeks?.numbers.map((number) => number - 1);
    return unit === 'week' && rotationIndexes?.length !== rotation.length ? { ...entry, rotationIndexes } : entry;
  });
  return { status: 'resolved', value: { ...content, entries, rotation } };
}
