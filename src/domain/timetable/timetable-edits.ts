import { createId } from '@/domain/common/id';
import type { Result } from '@/domain/common/result';
import { findAnchorDate } from '@/domain/schedule/rotation';
import { buildSchedule, getTimetable, listSessions } from '@/domain/schedule/schedule';
import type { Localizer } from '@/domain/text/localizer';
import { joinText } from '@/domain/text/session-text';
import type { IsoDate } from '@/domain/time/date';

import type { AppData } from './app-data';
import { MAX_TIMETABLE_COUNT } from './limits';
import type { RotationWeek, Timetable } from './schemas';
import { createSession } from './session-edits';
import { setTimetableReminded, updateSettings } from './settings-edits';
import type { TimetableDraft } from './timetable-draft';

export type TimetableError = 'tooManyTimetables' | 'lastTimetable';

export function describeTimetableError(error: TimetableError, translate: Localizer['translate']): string {
  return translate(`errors.${error}`, { max: MAX_TIMETABLE_COUNT });
}

export function getTimetableTitle(timetable: Timetable): string {
  return timetable.label ?? timetable.name;
}

/** Returns the line below a timetable's title: `31 classes`, or `Spring 2027 · 31 classes` when it has a label. */
export function describeTimetable(data: AppData, timetable: Timetable, translate: Localizer['translate']): string {
  const classCount = translate('common.classCount', { count: listSessions(data, timetable.id).length });
  return joinText([timetable.label && timetable.name, classCount]);
}

export function updateTimetable(data: AppData, timetableId: string, changes: Partial<Omit<Timetable, 'id'>>): AppData {
  const timetables = data.timetables.map((timetable) =>
    timetable.id === timetableId ? { ...timetable, ...changes } : timetable,
  );
  return { ...data, timetables };
}

/** Stores the valid `draft` as a new timetable and makes it active. */
export function addTimetable(
  data: AppData,
  { sessions, ...fields }: TimetableDraft,
  owner: Pick<Timetable, 'kind' | 'label'>,
  now: Date,
): Result<AppData, TimetableError> {
  if (data.timetables.length >= MAX_TIMETABLE_COUNT) return { ok: false, error: 'tooManyTimetables' };
  const id = createId();
  const value = {
    ...updateSettings(data, { activeTimetableId: id }),
    timetables: [...data.timetables, { ...fields, ...owner, id, createdAt: now.toISOString() }],
    sessions: [...data.sessions, ...sessions.map((session) => createSession(session, id))],
  };
  return { ok: true, value };
}

/** Removes the timetable with its sessions, vacation and reminder setting. */
export function deleteTimetable(data: AppData, timetableId: string): Result<AppData, TimetableError> {
  const timetables = data.timetables.filter(({ id }) => id !== timetableId);
  const activeTimetable = timetables.find(({ id }) => id === data.settings.activeTimetableId) ?? timetables[0];
  if (!activeTimetable) return { ok: false, error: 'lastTimetable' };
  const remainingData = {
    ...setTimetableReminded(data, timetableId, false),
    timetables,
    sessions: data.sessions.filter((session) => session.timetableId !== timetableId),
    vacations: data.vacations.filter((vacation) => vacation.timetableId !== timetableId),
  };
  return { ok: true, value: updateSettings(remainingData, { activeTimetableId: activeTimetable.id }) };
}

/** Copies the deleted timetable from `previousData` back into `data`, and keeps every other edit made since. */
export function restoreTimetable(
  data: AppData,
  previousData: AppData,
  timetableId: string,
): Result<AppData, TimetableError> {
  if (data.timetables.some(({ id }) => id === timetableId)) return { ok: true, value: data };
  if (data.timetables.length >= MAX_TIMETABLE_COUNT) return { ok: false, error: 'tooManyTimetables' };
  const timetable = getTimetable(previousData, timetableId);
  const index = previousData.timetables.indexOf(timetable);
  const { activeTimetableId, remindTimetableIds } = previousData.settings;
  const restoredData = {
    ...setTimetableReminded(data, timetableId, remindTimetableIds.includes(timetableId)),
    timetables: [...data.timetables.slice(0, index), timetable, ...data.timetables.slice(index)],
    sessions: [...data.sessions, ...listSessions(previousData, timetableId)],
    vacations: [...data.vacations, ...previousData.vacations.filter((entry) => entry.timetableId === timetableId)],
  };
  const wasActive = activeTimetableId === timetableId;
  return { ok: true, value: wasActive ? updateSettings(restoredData, { activeTimetableId }) : restoredData };
}

/** Moves the rotation's anchor so that the week of `date` is `rotationWeek`. */
export function setRotationWeek(
  data: AppData,
  timetableId: string,
  date: IsoDate,
  rotationWeek: RotationWeek,
): AppData {
  const weekRotation = data.timetables.find(({ id }) => id === timetableId)?.weekRotation;
  if (!weekRotation) return data;
  const anchorDate = findAnchorDate(buildSchedule(data, timetableId).pausedMondays, date, rotationWeek);
  return updateTimetable(data, timetableId, { weekRotation: { ...weekRotation, anchorDate } });
}
