import {
  type AppData,
  createTimetable,
  findTimetable,
  getTimetable,
  type Timetable,
  type TimetableDraft,
} from './app-data';
import type { EditResult } from './edit-error';
import { MAX_TIMETABLE_COUNT } from './limits';
import { renewSessionIds } from './session-edits';
import { activateTimetable, removeDanglingIds, setTimetableReminded } from './settings-edits';

export function updateTimetable(data: AppData, timetableId: string, changes: Partial<Omit<Timetable, 'id'>>): AppData {
  const timetables = data.timetables.map((timetable) =>
    timetable.id === timetableId ? { ...timetable, ...changes } : timetable,
  );
  return { ...data, timetables };
}

/** Stores the valid `draft` as a new timetable and makes it active. */
export function addTimetable(
  data: AppData,
  draft: TimetableDraft,
  fields: Partial<Pick<Timetable, 'kind' | 'label' | 'baseline'>>,
  now: Date,
): EditResult<AppData> {
  if (data.timetables.length >= MAX_TIMETABLE_COUNT) return { ok: false, error: { code: 'tooManyTimetables' } };
  const timetable = { ...createTimetable(draft, now), ...fields };
  return { ok: true, value: activateTimetable({ ...data, timetables: [...data.timetables, timetable] }, timetable.id) };
}

/** Adds an own copy of `sourceId` and makes it active. */
export function duplicateTimetable(data: AppData, sourceId: string, name: string, now: Date): EditResult<AppData> {
  return addTimetable(data, { name, schedule: renewSessionIds(getTimetable(data, sourceId).schedule) }, {}, now);
}

/** Removes the timetable. If it was active, the one that was active before it takes over. */
export function deleteTimetable(data: AppData, timetableId: string): EditResult<AppData> {
  const timetables = data.timetables.filter(({ id }) => id !== timetableId);
  if (timetables.length === 0) return { ok: false, error: { code: 'lastTimetable' } };
  return { ok: true, value: removeDanglingIds({ ...data, timetables }) };
}

/** Copies the deleted timetable from `previousData` back into `data`, and keeps every other edit made since. */
export function restoreTimetable(data: AppData, previousData: AppData, timetableId: string): EditResult<AppData> {
  if (findTimetable(data, timetableId)) return { ok: true, value: data };
  if (data.timetables.length >= MAX_TIMETABLE_COUNT) return { ok: false, error: { code: 'tooManyTimetables' } };
  const timetable = getTimetable(previousData, timetableId);
  const index = previousData.timetables.indexOf(timetable);
  const { activeTimetableId, remindTimetableIds } = previousData.settings;
  const restoredData = {
    ...setTimetableReminded(data, timetableId, remindTimetableIds.includes(timetableId)),
    timetables: [...data.timetables.slice(0, index), timetable, ...data.timetables.slice(index)],
  };
  const wasActive = activeTimetableId === timetableId;
  return { ok: true, value: wasActive ? activateTimetable(restoredData, timetableId) : restoredData };
}
