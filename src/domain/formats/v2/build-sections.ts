import type * as z from 'zod';

import { memoizeByIdentity } from '@/domain/common/memoize';
import { getUsualRange } from '@/domain/schedule/session-time';
import type { ClassSession } from '@/domain/schedule/types';
import type { AppData, Timetable } from '@/domain/timetable/app-data';

import { buildCalendarRecord } from './calendar-record';
import type {
  baselineRecordSchema,
  storedSessionRecordSchema,
  timetableRecordSchema,
  vacationRecordSchema,
} from './data-format';
import { buildSessionRecord } from './session-record';
import type { settingsRecordSchema } from './settings-record';
import type { wallpaperRecordSchema } from './wallpaper-record';

type SectionRecords = {
  timetables: z.infer<typeof timetableRecordSchema>[];
  sessions: z.infer<typeof storedSessionRecordSchema>[];
  settings: z.infer<typeof settingsRecordSchema>;
  vacations: z.infer<typeof vacationRecordSchema>[];
  wallpaper: z.infer<typeof wallpaperRecordSchema>;
  baselines: z.infer<typeof baselineRecordSchema>[];
};

/** Each edit stores its whole timetable, but shares the sessions that it does not change. */
const getSessionRecord = memoizeByIdentity(buildSessionRecord);

function buildStoredSessionRecord(
  { id, schedule }: Timetable,
  session: ClassSession,
  deletedAt: string | null,
): SectionRecords['sessions'][number] {
  return { ...getSessionRecord(session), ...getUsualRange(schedule, session.time), timetableId: id, deletedAt };
}

function listSessionRecords(timetable: Timetable): SectionRecords['sessions'] {
  return [
    ...timetable.schedule.sessions.map((session) => buildStoredSessionRecord(timetable, session, null)),
    ...timetable.deletedSessions.map(({ session, deletedAt }) =>
      buildStoredSessionRecord(timetable, session, deletedAt),
    ),
  ];
}

function listVacationRecords({ id: timetableId, schedule, lastResumeDate }: Timetable): SectionRecords['vacations'] {
  if (schedule.vacation) return [{ timetableId, enabled: true, ...schedule.vacation }];
  return lastResumeDate ? [{ timetableId, enabled: false, startDate: lastResumeDate, resumeDate: lastResumeDate }] : [];
}

function listBaselineRecords({ id: timetableId, baseline }: Timetable): SectionRecords['baselines'] {
  if (!baseline) return [];
  return [{ timetableId, ...buildCalendarRecord(baseline), sessions: baseline.sessions.map(getSessionRecord) }];
}

function listTimetableRecords({
  id,
  name,
  kind,
  label,
  createdAt,
  handover,
  schedule,
}: Timetable): SectionRecords['timetables'] {
  return [{ id, name, kind, label, createdAt, handover, ...buildCalendarRecord(schedule) }];
}

/** Each function returns what one timetable contributes to that section. */
export const RECORD_LISTERS = {
  timetables: listTimetableRecords,
  sessions: listSessionRecords,
  vacations: listVacationRecords,
  baselines: listBaselineRecords,
};

export function buildSections({ timetables, settings, wallpaper }: AppData): SectionRecords {
  return {
    timetables: timetables.flatMap(listTimetableRecords),
    sessions: timetables.flatMap(listSessionRecords),
    settings,
    vacations: timetables.flatMap(listVacationRecords),
    wallpaper,
    baselines: timetables.flatMap(listBaselineRecords),
  };
}
