import type { ClassSession } from '@/domain/schedule/types';
import { joinText } from '@/domain/text/join-text';
import type { Localizer } from '@/domain/text/localizer';
import { type AppData, getTimetable } from '@/domain/timetable/app-data';

import type { ReminderText } from './reminder';

/** Returns the text of one reminder for `sessions`. With several sessions, the body has a line for each. */
export function describeClasses(data: AppData, sessions: ClassSession[], localizer: Localizer): ReminderText {
  const lines = sessions.map(({ timetableId, subject, location, startMin }) =>
    joinText([
      getTimetable(data, timetableId).label,
      sessions.length > 1 ? subject : null,
      location || localizer.translate('reminders.startsAt', { time: localizer.formatTime(startMin) }),
    ]),
  );
  return { title: joinText([...new Set(sessions.map(({ subject }) => subject))]), body: lines.join('\n') };
}
