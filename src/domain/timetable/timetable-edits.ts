import { isScheduleConsistent } from '@/domain/schedule/consistency';
import { addDays, getEarliestDate, getLatestDate, type IsoDate } from '@/domain/time/date';

import {
  type AppData,
  createTimetable,
  findTimetable,
  getTimetable,
  type Handover,
  type Timetable,
  type TimetableDraft,
} from './app-data';
import type { EditResult } from './edit-error';
import { MAX_TIMETABLE_COUNT } from './limits';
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

/** Leaves a last day that is not `fromDate`, because the user has chosen that one since. */
function moveTermEnd(data: AppData, timetableId: string, fromDate: IsoDate | null, endDate: IsoDate | null): AppData {
  const schedule = findTimetable(data, timetableId)?.schedule;
  if (!schedule || schedule.term.endDate !== fromDate) return data;
  const editedSchedule = { ...schedule, term: { ...schedule.term, endDate } };
  return isScheduleConsistent(editedSchedule) ? updateTimetable(data, timetableId, { schedule: editedSchedule }) : data;
}

export function applyHandover(data: AppData, { timetableId, originalEndDate, endDate }: Handover): AppData {
  return moveTermEnd(data, timetableId, originalEndDate, endDate);
}

/** Returns the handover up to the first day of `timetable`. Taking it back later would restart an old term's reminders. */
function findOpenHandover({ handover }: Timetable, today: IsoDate): Handover | null {
  return handover && today <= addDays(handover.endDate, 1) ? handover : null;
}

function moveHandover(data: AppData, timetable: Timetable, today: IsoDate): AppData {
  const handover = findOpenHandover(timetable, today);
  if (!handover) return data;
  const firstDate = getLatestDate(today, timetable.schedule.term.startDate);
  const endDate = getEarliestDate(addDays(firstDate, -1), handover.originalEndDate);
  const movedData = moveTermEnd(data, handover.timetableId, handover.endDate, endDate);
  return movedData === data ? data : updateTimetable(movedData, timetable.id, { handover: { ...handover, endDate } });
}

/** Moves the open handover of each term whose first day has changed, so that no date has both terms or neither. */
export function updateHandovers(data: AppData, previousData: AppData, today: IsoDate): AppData {
  return data.timetables
    .filter(({ id, schedule }) => {
      const previous = findTimetable(previousData, id);
      return previous !== undefined && previous.schedule.term.startDate !== schedule.term.startDate;
    })
    .reduce((editedData, timetable) => moveHandover(editedData, timetable, today), data);
}

/** Removes the timetable and takes back its open handover. If it was active, the one used before it becomes active. */
export function deleteTimetable(data: AppData, timetableId: string, today: IsoDate): EditResult<AppData> {
  const timetable = findTimetable(data, timetableId);
  if (!timetable) return { ok: false, error: { code: 'timetableNotFound' } };
  const timetables = data.timetables.filter((other) => other !== timetable);
  if (timetables.length === 0) return { ok: false, error: { code: 'lastTimetable' } };
  const remainingData = removeDanglingIds({ ...data, timetables });
  const handover = findOpenHandover(timetable, today);
  if (!handover) return { ok: true, value: remainingData };
  return {
    ok: true,
    value: moveTermEnd(remainingData, handover.timetableId, handover.endDate, handover.originalEndDate),
  };
}

/** Copies the deleted timetable from `previousData` back into `data`, and keeps every other edit made since. */
export function restoreTimetable(
  data: AppData,
  previousData: AppData,
  timetableId: string,
  today: IsoDate,
): EditResult<AppData> {
  if (findTimetable(data, timetableId)) return { ok: true, value: data };
  if (data.timetables.length >= MAX_TIMETABLE_COUNT) return { ok: false, error: { code: 'tooManyTimetables' } };
  const timetable = getTimetable(previousData, timetableId);
  const index = previousData.timetables.indexOf(timetable);
  const { activeTimetableId, remindTimetableIds } = previousData.settings;
  const handover = findOpenHandover(timetable, today);
  const { timetables } = handover ? applyHandover(data, handover) : data;
  const restoredData = {
    ...setTimetableReminded(data, timetableId, remindTimetableIds.includes(timetableId)),
    timetables: [...timetables.slice(0, index), timetable, ...timetables.slice(index)],
  };
  const wasActive = activeTimetableId === timetableId;
  return { ok: true, value: wasActive ? activateTimetable(restoredData, timetableId) : restoredData };
}
