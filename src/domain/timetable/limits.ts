import type { Schedule } from '@/domain/schedule/types';

export const MAX_TIMETABLE_COUNT = 20;
export const MAX_PERIOD_COUNT = 16;

export const ROTATION_LENGTH_RANGES = { week: { min: 2, max: 4 }, day: { min: 2, max: 12 } } as const;

/** The most of each kind that one timetable accepts. `datedChanges` are one-date classes and occurrence overrides. */
export const SCHEDULE_LIMITS = {
  repeatingSessions: 300,
  datedChanges: 2000,
  bellSchedules: 24,
  daysOff: 400,
  dayOverrides: 400,
  rotationAnchors: 400,
} as const;

export type ScheduleLimitName = keyof typeof SCHEDULE_LIMITS;

export const MAX_NAME_LENGTH = 30;
export const MAX_SUBJECT_LENGTH = 40;
export const MAX_LOCATION_LENGTH = 40;
export const MAX_TEACHER_LENGTH = 30;
export const MAX_NOTE_LENGTH = 500;

export const MIN_DURATION_MIN = 5;
export const MAX_DURATION_MIN = 300;

export const MAX_LINK_FRAGMENT_LENGTH = 16 * 1024;
export const MAX_LINK_PAYLOAD_BYTES = 256 * 1024;
export const BYTES_PER_MEBIBYTE = 1024 * 1024;
export const MAX_IMPORT_FILE_BYTES = 10 * BYTES_PER_MEBIBYTE;

function countEntries(schedule: Schedule): Record<ScheduleLimitName, number> {
  const { sessions } = schedule;
  const singleDateCount = sessions.filter(({ recurrence }) => recurrence.kind === 'singleDate').length;
  const overrideCount = sessions.reduce((count, { overrides }) => count + overrides.length, 0);
  return {
    repeatingSessions: sessions.length - singleDateCount,
    datedChanges: singleDateCount + overrideCount,
    bellSchedules: schedule.bellSchedules.length,
    daysOff: schedule.daysOff.length,
    dayOverrides: schedule.dayOverrides.length,
    rotationAnchors: schedule.rotation?.anchors.length ?? 0,
  };
}

/** Returns a limit that `schedule` exceeds. Released data can already be past one, so only growth from `previous` counts. */
export function findExceededLimit(schedule: Schedule, previous?: Schedule): ScheduleLimitName | null {
  const counts = countEntries(schedule);
  const names = Object.keys(SCHEDULE_LIMITS) as ScheduleLimitName[];
  const hasGrown = (name: ScheduleLimitName): boolean => !previous || counts[name] > countEntries(previous)[name];
  return names.find((name) => counts[name] > SCHEDULE_LIMITS[name] && hasGrown(name)) ?? null;
}
