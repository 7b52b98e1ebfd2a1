import { getTimetable } from '@/domain/schedule/schedule';
import type { Localizer } from '@/domain/text/localizer';
import { joinText } from '@/domain/text/session-text';
import type { AppData } from '@/domain/timetable/app-data';
import type { ClassSession } from '@/domain/timetable/schemas';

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
