import type { Schedule, Term } from '@/domain/schedule/types';
import type { Localizer } from '@/domain/text/localizer';
import { getTimetableTitle } from '@/domain/text/timetable-text';
import type { AppData, Timetable } from '@/domain/timetable/app-data';
import type { Settings } from '@/domain/timetable/settings';

import { listRemindedTimetables } from './reminder-settings';

/** `label` is what its reminders call the timetable, or null when they need not name it. */
export type RemindedTimetable = { id: string; label: string | null; schedule: Schedule };

/** Everything but the time that decides which reminders are due. */
export type ReminderInputs = Pick<Settings, 'leadMin' | 'reminderScope' | 'hasEveningSummary'> & {
  timetables: RemindedTimetable[];
  localizer: Localizer;
};

function isEndingBefore({ endDate }: Term, { startDate }: Term): boolean {
  return endDate !== null && startDate !== null && endDate < startDate;
}

/** A term and the next one both stay reminded, but never remind on the same date. */
function isRemindingDuring({ schedule }: Timetable, term: Term): boolean {
  return schedule.sessions.length > 0 && !isEndingBefore(schedule.term, term) && !isEndingBefore(term, schedule.term);
}

export function selectReminderInputs(data: AppData, localizer: Localizer): ReminderInputs {
  const remindedTimetables = listRemindedTimetables(data);
  const timetables = remindedTimetables.map((timetable) => {
    const { id, label, schedule } = timetable;
    const isOneOfSeveral = remindedTimetables.some(
      (other) => other.id !== id && isRemindingDuring(other, schedule.term),
    );
    return { id, schedule, label: isOneOfSeveral ? getTimetableTitle(timetable) : label };
  });
  const { leadMin, reminderScope, hasEveningSummary } = data.settings;
  return { timetables, leadMin, reminderScope, hasEveningSummary, localizer };
}
