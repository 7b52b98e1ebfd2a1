import { isReadableAfterEdit } from '@/domain/formats/storage/readability';
import { isGrowingPastLimit } from '@/domain/formats/storage/section-text';
import { getLocalDate } from '@/domain/time/date';
import { type AppData, getTimetable } from '@/domain/timetable/app-data';
import type { EditError, EditOutcome, EditResult } from '@/domain/timetable/edit-error';
import { revertEdit } from '@/domain/timetable/revert-edit';
import { type ScheduleEdit, updateSchedule } from '@/domain/timetable/schedule-edits';
import { updateHandovers } from '@/domain/timetable/timetable-edits';

import type { StateStore } from './app-state';

export type EditActions = {
  /** Applies a domain function that cannot be refused, such as a setting, a deletion or a restore of released data. */
  applyEdit: (edit: (data: AppData) => AppData) => void;
  /** Applies a domain function that can reject its input or outgrow storage. Returns the error, or null on success. */
  tryEdit: (edit: (data: AppData) => EditResult<AppData>) => EditError | null;
  /** Applies `edit` to one schedule, within its limits. */
  editSchedule: (timetableId: string, edit: ScheduleEdit) => EditOutcome;
};

export function createEditActions(state: StateStore): EditActions {
  const getData = (): AppData => state.getState().data;

  function tryEdit(edit: (data: AppData) => EditResult<AppData>): EditError | null {
    const { data, now } = state.getState();
    const result = edit(data);
    if (!result.ok) return result.error;
    if (!isReadableAfterEdit(result.value, data)) return { code: 'outOfRange' };
    if (isGrowingPastLimit(result.value, data)) return { code: 'storageFull' };
    state.setState({ data: updateHandovers(result.value, data, getLocalDate(now)) });
    return null;
  }

  function editSchedule(timetableId: string, edit: ScheduleEdit): EditOutcome {
    const previousData = getData();
    const error = tryEdit((data) => updateSchedule(data, timetableId, edit));
    if (error) return { ok: false, error };
    const before = getTimetable(previousData, timetableId).schedule;
    const after = getTimetable(getData(), timetableId).schedule;
    const undoEdit = (): EditError | null =>
      tryEdit((data) => updateSchedule(data, timetableId, (current) => revertEdit({ before, after, current })));
    return { ok: true, value: { undoEdit } };
  }

  return { applyEdit: (edit) => state.setState({ data: edit(getData()) }), tryEdit, editSchedule };
}
