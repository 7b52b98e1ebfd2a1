import { buildSchedule } from '@/domain/schedule/schedule';
import { createDefaultSettings, createInitialData } from '@/domain/timetable/app-data';
import { createI18n } from '@/i18n/create-i18n';
import { createLocalizer } from '@/i18n/create-localizer';

/** A Wednesday. */
export const NOW = new Date('2027-03-10T11:32');
export const TIMETABLE_ID = 'timetable-1';

/** Converts `09:30` to 570. */
export function parseTime(time) {
  const [hour, minute] = time.split(':').map(Number);
  return hour * 60 + minute;
}

/** Math on Monday, 09:00–09:50, in Room 3. */
export function buildSessionDraft(overrides = {}) {
  return {
    subject: 'Math',
    location: 'Room 3',
    teacher: '',
    weekday: 1,
    startMin: 540,
    durationMin: 50,
    color: '#86CBFA',
    note: '',
    rotationWeek: null,
    excludedDates: [],
    ...overrides,
  };
}

let sessionCount = 0;

export function buildSession(overrides = {}) {
  return buildSessionDraft({
    id: `session-${++sessionCount}`,
    timetableId: TIMETABLE_ID,
    deletedAt: null,
    ...overrides,
  });
}

export function buildTimetable(overrides = {}) {
  return { ...createInitialData('Spring', NOW).timetables[0], id: TIMETABLE_ID, ...overrides };
}

export function buildData({ timetables = [buildTimetable()], settings = {}, ...overrides } = {}) {
  return {
    ...createInitialData('Spring', NOW),
    timetables,
    settings: { ...createDefaultSettings(timetables), ...settings },
    ...overrides,
  };
}

export function buildTestSchedule({ sessions = [], vacations = [], ...timetableFields } = {}) {
  return buildSchedule({ timetables: [buildTimetable(timetableFields)], sessions, vacations }, TIMETABLE_ID);
}

export function buildLocalizer({ languageTag = 'en', uses24HourClock = true } = {}) {
  return createLocalizer(createI18n(languageTag), { languageTag, uses24HourClock });
}
