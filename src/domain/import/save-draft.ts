import type { Result } from '@/domain/common/result';
import { listSessions } from '@/domain/schedule/schedule';
import { getTimetableTitle } from '@/domain/text/timetable-text';
import type { AppData, Timetable, TimetableDraft } from '@/domain/timetable/app-data';
import { MAX_NAME_LENGTH } from '@/domain/timetable/limits';
import { moveRemindersToActiveTimetable } from '@/domain/timetable/settings-edits';
import { addTimetable, type TimetableError } from '@/domain/timetable/timetable-edits';

import { shortenText } from './import-text';

type SaveResult = Result<AppData, TimetableError>;

/** Ignores letter case and the Unicode normalization form. */
export function isSameName(first: string, second: string): boolean {
  return first.normalize().toLowerCase() === second.normalize().toLowerCase();
}

/** Returns the imported timetables that an import named `name` can replace. An own timetable is never replaced. */
export function listReplaceableTimetables(data: AppData, name: string): Timetable[] {
  return data.timetables.filter((timetable) => timetable.kind === 'imported' && isSameName(timetable.name, name));
}

/** Without own classes, moving reminders to a new timetable turns no reminder off. */
export function hasOwnSessions(data: AppData): boolean {
  return data.timetables.some(({ id, kind }) => kind === 'own' && listSessions(data, id).length > 0);
}

export function addOwnTimetable(data: AppData, draft: TimetableDraft, movesReminders: boolean, now: Date): SaveResult {
  const result = addTimetable(data, draft, { kind: 'own', label: null }, now);
  return result.ok && movesReminders ? { ok: true, value: moveRemindersToActiveTimetable(result.value) } : result;
}

/** When an imported timetable has the same name and `label`, the new label gets a number, as in `Child (2)`. */
export function addImportedTimetable(
  data: AppData,
  draft: TimetableDraft,
  label: string | null,
  now: Date,
): SaveResult {
  const usedTitles = listReplaceableTimetables(data, draft.name).map(getTimetableTitle);
  let uniqueLabel = label;
  for (let number = 2; usedTitles.includes(uniqueLabel ?? draft.name); number++) {
    const suffix = ` (${number})`;
    uniqueLabel = shortenText(label ?? draft.name, MAX_NAME_LENGTH - suffix.length) + suffix;
  }
  return addTimetable(data, draft, { kind: 'imported', label: uniqueLabel }, now);
}
