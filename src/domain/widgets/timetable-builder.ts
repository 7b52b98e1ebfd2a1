import { memoizeByIdentity, memoizeByKey } from '@/domain/common/memoize';
import { findNextOccurrence } from '@/domain/schedule/next-occurrence';
import { resolveDay } from '@/domain/schedule/resolve-day';
import type { ResolvedDay } from '@/domain/schedule/types';
import { joinText } from '@/domain/text/join-text';
import { convertDateToDay, type IsoDate } from '@/domain/time/date';
import { MINUTES_PER_DAY } from '@/domain/time/minutes';
import type { Timetable } from '@/domain/timetable/app-data';

import type { BuildContext } from './build-context';
import { createClassInterners } from './class-interners';
import { buildClosingEntry } from './closing-entries';
import { buildDayTemplate, getShownDay } from './day-template';
import { createInternTable, type InternTable } from './intern-table';
import type { WidgetDay, WidgetTables, WidgetTimetable } from './snapshot-format';
import { createWeekInterner } from './weeks';

/** With the days, the labels and the snapshot's index, a widget then decodes less than 2 MB. */
const MAX_TABLE_BYTE_COUNT = 1_750_000;
/** A step ends at the first of these. The time that it takes follows the size of its new records. */
const MAX_STEP_DAY_COUNT = 14;
const MAX_STEP_BYTE_COUNT = 20_000;

export type TimetableSource = Pick<Timetable, 'id' | 'name' | 'label' | 'schedule'>;

type TimetableBuilder = {
  /** Covers further dates. Returns false once the dates or the size limit are exhausted. */
  runStep: () => boolean;
  getTimetable: () => WidgetTimetable;
};

/** Builds in steps, so that the caller can yield to the interface between them. */
export function createTimetableBuilder(source: TimetableSource, context: BuildContext): TimetableBuilder {
  const { dates, localizer } = context;
  // `resolveDay` caches for as long as its schedule is reachable, so a copy releases the year of days after the build.
  const schedule = { ...source.schedule };
  const days: WidgetDay[] = [];
  const dateTexts: string[] = [];
  const tables: { [Name in keyof WidgetTables]: InternTable<WidgetTables[Name][number]> } = {
    templates: createInternTable(),
    rows: createInternTable(),
    entries: createInternTable(),
    weeks: createInternTable(),
    blocks: createInternTable(),
  };
  const countBytes = (): number => Object.values(tables).reduce((sum, table) => sum + table.getByteCount(), 0);

  const getDayKey = memoizeByIdentity((day: ResolvedDay) => JSON.stringify(getShownDay(day, schedule, localizer)));
  const classInterners = createClassInterners(tables, localizer);
  const internTemplate = memoizeByKey(
    (day: ResolvedDay) =>
      tables.templates.intern(buildDayTemplate(getShownDay(day, schedule, localizer), classInterners, localizer)),
    getDayKey,
  );
  const internWeek = createWeekInterner(schedule, tables, getDayKey, localizer);
  let next = findNextOccurrence(schedule, dates[0]!, MINUTES_PER_DAY);

  function buildDay(date: IsoDate): WidgetDay {
    if (next?.date === date) next = findNextOccurrence(schedule, date, MINUTES_PER_DAY);
    const nextClass = next && { ...next, templateIndex: internTemplate(resolveDay(schedule, next.date)) };
    return {
      templateIndex: internTemplate(resolveDay(schedule, date)),
      closingIndex: tables.entries.intern(buildClosingEntry(schedule, date, nextClass, localizer)),
      weekIndex: internWeek(date),
    };
  }

  return {
    runStep() {
      const maxStepByteCount = countBytes() + MAX_STEP_BYTE_COUNT;
      for (const date of dates.slice(days.length, days.length + MAX_STEP_DAY_COUNT)) {
        const day = buildDay(date);
        const byteCount = countBytes();
        if (byteCount > MAX_TABLE_BYTE_COUNT) return false;
        days.push(day);
        dateTexts.push(context.getDateText(date));
        for (const table of Object.values(tables)) table.commitValues();
        if (byteCount > maxStepByteCount) break;
      }
      return days.length < dates.length;
    },
    getTimetable: () => ({
      id: source.id,
      title: joinText([source.label, source.name]),
      label: source.label,
      url: `weekglass://timetable/${encodeURIComponent(source.id)}`,
      firstEpochDay: convertDateToDay(dates[0]!),
      dateTexts,
      labels: context.labels,
      days,
      templates: tables.templates.listCommittedValues(),
      rows: tables.rows.listCommittedValues(),
      entries: tables.entries.listCommittedValues(),
      weeks: tables.weeks.listCommittedValues(),
      blocks: tables.blocks.listCommittedValues(),
    }),
  };
}
