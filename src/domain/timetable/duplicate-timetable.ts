import type { Result } from '@/domain/common/result';
import { buildSchedule } from '@/domain/schedule/schedule';

import type { AppData } from './app-data';
import { createDuplicateDraft } from './timetable-draft';
import { addTimetable, type TimetableError } from './timetable-edits';

/** Adds an own copy of `sourceId` and makes it active. */
export function duplicateTimetable(
  data: AppData,
  sourceId: string,
  name: string,
  now: Date,
): Result<AppData, TimetableError> {
  const result = addTimetable(data, createDuplicateDraft(data, sourceId, name), { kind: 'own', label: null }, now);
  const { vacation } = buildSchedule(data, sourceId);
  if (!result.ok || !vacation) return result;
  // Without its own vacation, the copy would treat the vacation's entry in `excludedDateRanges` as days off.
  const vacations = [...data.vacations, { ...vacation, timetableId: result.value.settings.activeTimetableId }];
  return { ok: true, value: { ...result.value, vacations } };
}
