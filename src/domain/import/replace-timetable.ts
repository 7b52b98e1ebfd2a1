import { buildSchedule, listSessions } from '@/domain/schedule/schedule';
import type { ClassSession } from '@/domain/schedule/types';
import type { AppData, TimetableDraft } from '@/domain/timetable/app-data';
import { listDaysOff, updateDaysOff } from '@/domain/timetable/days-off';
import { createSession } from '@/domain/timetable/session-edits';
import { updateSettings } from '@/domain/timetable/settings-edits';
import { updateTimetable } from '@/domain/timetable/timetable-edits';

type TimetableContent = Omit<TimetableDraft, 'sessions'> & { sessions: ClassSession[] };

/** Gives `timetableId` the content of `draft` and makes it active. Its label, reminders and vacation stay. */
export function replaceTimetable(data: AppData, timetableId: string, draft: TimetableDraft): AppData {
  const sessions = draft.sessions.map((session) => createSession(session, timetableId));
  const replacedData = setTimetableContent(data, timetableId, { ...draft, sessions });
  return updateSettings(replacedData, { activeTimetableId: timetableId });
}

/** Copies the replaced content from `previousData` back into `data`, and keeps every other edit made since. */
export function undoReplacement(data: AppData, previousData: AppData, timetableId: string): AppData {
  if (!data.timetables.some(({ id }) => id === timetableId)) return data;
  const sessions = listSessions(previousData, timetableId);
  const schedule = buildSchedule(previousData, timetableId);
  const content = { ...schedule.timetable, excludedDateRanges: listDaysOff(schedule), sessions };
  return setTimetableContent(data, timetableId, content);
}

function setTimetableContent(data: AppData, timetableId: string, content: TimetableContent): AppData {
  const { name, periods, weekRotation } = content;
  const editedData = updateTimetable(data, timetableId, { name, periods, weekRotation });
  return {
    ...updateDaysOff(editedData, timetableId, () => content.excludedDateRanges),
    sessions: [...data.sessions.filter((session) => session.timetableId !== timetableId), ...content.sessions],
  };
}
