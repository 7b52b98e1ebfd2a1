import { isScheduleConsistent } from '@/domain/schedule/consistency';
import type { Schedule } from '@/domain/schedule/types';

import { type AppData, findTimetable } from './app-data';
import type { EditResult } from './edit-error';
import { findExceededLimit } from './limits';
import { updateTimetable } from './timetable-edits';

/** An edit that cannot refuse its input returns the schedule itself. */
export type ScheduleEdit = (schedule: Schedule) => Schedule | EditResult<Schedule>;

/** Applies `edits` in order, and stops at the first that refuses. */
export function applyScheduleEdits(schedule: Schedule, edits: readonly ScheduleEdit[]): EditResult<Schedule> {
  let editedSchedule = schedule;
  for (const edit of edits) {
    const result = edit(editedSchedule);
    if ('ok' in result && !result.ok) return result;
    editedSchedule = 'ok' in result ? result.value : result;
  }
  return { ok: true, value: editedSchedule };
}

/** Applies `edit` to one timetable. The limits and the consistency of every schedule edit are checked here. */
export function updateSchedule(data: AppData, timetableId: string, edit: ScheduleEdit): EditResult<AppData> {
  const previous = findTimetable(data, timetableId)?.schedule;
  if (!previous) return { ok: false, error: { code: 'timetableNotFound' } };
  const result = applyScheduleEdits(previous, [edit]);
  if (!result.ok) return result;
  const schedule = result.value;
  if (schedule === previous) return { ok: true, value: data };
  const limit = findExceededLimit(schedule, previous);
  if (limit) return { ok: false, error: { code: 'limitExceeded', limit } };
  if (!isScheduleConsistent(schedule)) return { ok: false, error: { code: 'conflict' } };
  return { ok: true, value: updateTimetable(data, timetableId, { schedule }) };
}
