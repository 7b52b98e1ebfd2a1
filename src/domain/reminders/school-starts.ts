import { groupByKey } from '@/domain/common/group-by-key';
import { findNextOccurrence } from '@/domain/schedule/next-occurrence';
import { resolveDay } from '@/domain/schedule/resolve-day';
import { findCountdownDate } from '@/domain/schedule/term-status';
import type { Schedule } from '@/domain/schedule/types';
import { joinText } from '@/domain/text/join-text';
import type { Localizer } from '@/domain/text/localizer';
import type { IsoDate } from '@/domain/time/date';

import { createEveningSlot, createSummarySlot } from './evening-reminders';
import type { RemindedTimetable, ReminderInputs } from './reminder-inputs';
import { joinLabels } from './reminder-text';
import type { ReminderSlot } from './slot';

/** `firstClassDate` is null when no class follows `date`. */
type SchoolStart = { timetable: RemindedTimetable; date: IsoDate; firstClassDate: IsoDate | null };

/** Returns, ascending, the dates on which a countdown ends: that of the vacation, and that of the wait for the term. */
function listSchoolStartDates(schedule: Schedule): IsoDate[] {
  return [...new Set([schedule.vacation?.resumeDate ?? null, schedule.term.startDate])]
    .filter((date) => date !== null)
    .filter((date) => findCountdownDate(schedule, date) === null)
    .sort();
}

function findFirstClassDate(schedule: Schedule, date: IsoDate): IsoDate | null {
  // An exam after the term is not a start of school.
  if (resolveDay(schedule, date).closure?.reason === 'afterTerm') return null;
  return findNextOccurrence(schedule, date)?.date ?? null;
}

/** Returns a line for each date of a first class, soonest first. */
function describeStarts(starts: SchoolStart[], classDates: IsoDate[], { translate, formatDate }: Localizer): string[] {
  return classDates.map((classDate) =>
    joinText([
      joinLabels(starts.filter(({ firstClassDate }) => firstClassDate === classDate)),
      classDate === starts[0]!.date
        ? translate('reminders.schoolStart.tomorrow')
        : translate('reminders.schoolStart.later', { date: formatDate(classDate, 'short') }),
    ]),
  );
}

/** A timetable without further classes, such as the previous term, is mentioned only when no other one has any. */
function createStartSlot(inputs: ReminderInputs, date: IsoDate, starts: SchoolStart[]): ReminderSlot {
  const { translate } = inputs.localizer;
  const classDates = [...new Set(starts.flatMap(({ firstClassDate }) => firstClassDate ?? []))].sort();
  const timetables = starts
    .filter(({ firstClassDate }) => firstClassDate === (classDates[0] ?? null))
    .map(({ timetable }) => timetable);
  const [title, ...otherLines] = describeStarts(starts, classDates, inputs.localizer);
  const summary = createSummarySlot(inputs, date)?.reminder;
  // Without its own title, the summary would be read as that of the date in `title`.
  const summaryText = summary && joinText([classDates[0] === date ? null : summary.title, summary.body], '\n');
  return createEveningSlot(date, timetables, {
    title: title ?? joinText([joinLabels(starts), translate('reminders.schoolStart.withoutClasses')]),
    body: [...otherLines, summaryText ?? translate('reminders.schoolStart.body')].join('\n'),
  });
}

/** Returns one slot for each date on which a vacation ends or a term starts. It includes the summary of that evening. */
export function listSchoolStartSlots(inputs: ReminderInputs): ReminderSlot[] {
  const starts = inputs.timetables.flatMap((timetable) =>
    listSchoolStartDates(timetable.schedule).map((date) => ({
      timetable,
      date,
      firstClassDate: findFirstClassDate(timetable.schedule, date),
    })),
  );
  return [...groupByKey(starts, ({ date }) => date)].map(([date, group]) => createStartSlot(inputs, date, group));
}
