import { EMPTY_SCHEDULE } from '@/domain/schedule/empty-schedule';
import { getTimetableTitle } from '@/domain/text/timetable-text';
import type { IsoDate } from '@/domain/time/date';
import type { AppData, Timetable, TimetableDraft } from '@/domain/timetable/app-data';
import type { EditResult } from '@/domain/timetable/edit-error';
import { MAX_NAME_LENGTH } from '@/domain/timetable/limits';
import { type StartOptions, startTimetable } from '@/domain/timetable/new-timetable';

import { shortenText } from './import-text';
import { applyUpdate, planUpdate } from './update/update-plan';

/** Ignores letter case and the Unicode normalization form. */
export function isSameName(first: string, second: string): boolean {
  return first.normalize().toLowerCase() === second.normalize().toLowerCase();
}

/** Returns the first day of `draft` when it is still ahead, or else the end of the vacation of `previous`. */
export function findImportStartDate({ schedule }: TimetableDraft, previous: Timetable, today: IsoDate): IsoDate | null {
  const { startDate } = schedule.term;
  return startDate !== null && startDate > today ? startDate : (previous.schedule.vacation?.resumeDate ?? null);
}

export function addOwnTimetable(
  data: AppData,
  draft: TimetableDraft,
  options: StartOptions,
  now: Date,
): EditResult<AppData> {
  return startTimetable(data, draft, { ...options, baseline: draft.schedule }, now);
}

/** Stores `draft` in `timetable`, which has no classes. Its label, dates and periods stay where `draft` has none. */
export function fillTimetable(data: AppData, timetable: Timetable, draft: TimetableDraft): EditResult<AppData> {
  return applyUpdate(data, planUpdate({ ...timetable, baseline: EMPTY_SCHEDULE }, draft), []);
}

/** When an imported timetable has the same name and `label`, the new label gets a number, as in `Child (2)`. */
function getUniqueLabel({ timetables }: AppData, name: string, label: string | null): string | null {
  const usedTitles = timetables
    .filter((other) => other.kind === 'imported' && isSameName(other.name, name))
    .map(getTimetableTitle);
  let uniqueLabel = label;
  for (let number = 2; usedTitles.includes(uniqueLabel ?? name); number++) {
    const suffix = ` (${number})`;
    uniqueLabel = shortenText(label ?? name, MAX_NAME_LENGTH - suffix.length) + suffix;
  }
  return uniqueLabel;
}

/** Returns the latest timetable with classes that has `label` and another name than `draft`: that person's earlier term. */
export function findLabeledTerm(
  { timetables }: AppData,
  draft: TimetableDraft,
  label: string | null,
): Timetable | undefined {
  return timetables
    .filter((other) => label !== null && other.label === label && other.schedule.sessions.length > 0)
    .filter(({ name }) => !isSameName(name, draft.name))
    .at(-1);
}

/** Without `options`, the timetable does not remind until the user turns that on. */
export function addImportedTimetable(
  data: AppData,
  draft: TimetableDraft,
  label: string | null,
  now: Date,
  options: StartOptions = { startDate: null, previousTimetableId: null, isReminded: false },
): EditResult<AppData> {
  const fields = {
    kind: 'imported',
    label: getUniqueLabel(data, draft.name, label),
    baseline: draft.schedule,
  } as const;
  return startTimetable(data, draft, { ...options, ...fields }, now);
}
