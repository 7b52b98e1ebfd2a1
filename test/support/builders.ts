import { EMPTY_SCHEDULE } from '@/domain/schedule/empty-schedule';
import { compareDates } from '@/domain/time/date';
import { createTimeRange } from '@/domain/time/minutes';
import { createTimetable } from '@/domain/timetable/app-data';
import { createDefaultSettings } from '@/domain/timetable/settings';
import { DEFAULT_WALLPAPER_CONFIG } from '@/domain/wallpaper/config';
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

/** Converts `09:00-09:50` to a `TimeRange`. */
export function parseTimeRange(text) {
  return createTimeRange(...text.split('-').map(parseTime));
}

function buildRecurrence({ weekday = 1, rotationIndexes = null, rotationIndex, dateRanges = null, date }) {
  if (date !== undefined) return { kind: 'singleDate', date };
  if (rotationIndex !== undefined) return { kind: 'rotationDay', rotationIndex, dateRanges };
  return { kind: 'weekday', weekday, rotationIndexes, dateRanges };
}

/**
 * Math on Monday, 09:00–09:50, in Room 3. `date` makes it a one-date class, `rotationIndex` a class of a rotation day,
 * and `periods`, as `[firstIndex, lastIndex]`, a class in periods.
 */
export function buildSessionDraft({
  weekday,
  rotationIndexes,
  rotationIndex,
  dateRanges,
  date,
  startMin = 540,
  durationMin = 50,
  periods,
  cancelledDates = [],
  overrides = [],
  ...fields
} = {}) {
  return {
    subject: 'Math',
    location: 'Room 3',
    teacher: '',
    color: '#86CBFA',
    note: '',
    recurrence: buildRecurrence({ weekday, rotationIndexes, rotationIndex, dateRanges, date }),
    time: periods
      ? { kind: 'periods', firstIndex: periods[0], lastIndex: periods.at(-1) }
      : { kind: 'clock', startMin, durationMin },
    overrides: [...cancelledDates.map((cancelledDate) => ({ date: cancelledDate, isCancelled: true })), ...overrides]
      .map((override) => ({ isCancelled: false, isTest: false, ...override }))
      .sort(compareDates),
    ...fields,
  };
}

let sessionCount = 0;

export function buildSession(fields = {}) {
  return buildSessionDraft({ id: `session-${++sessionCount}`, ...fields });
}

/** A/B weeks in which the week of `NOW` is week A. */
export function buildRotation(fields = {}) {
  const anchors = [{ date: '2027-03-08', index: 0 }];
  return { unit: 'week', length: 2, schoolWeekdays: [1, 2, 3, 4, 5], pausesOverBreaks: false, anchors, ...fields };
}

/** Each of `times` is like `09:00-09:50`, or null for a period that is not held. */
export function buildBellSchedule(times, fields = {}) {
  return { id: 'usual', name: '', weekdays: [], periods: times.map((time) => time && parseTimeRange(time)), ...fields };
}

export function buildDaysOff(startDate, endDate = startDate, name = '') {
  return { startDate, endDate, name };
}

export function buildSchedule(fields = {}) {
  return { ...EMPTY_SCHEDULE, ...fields };
}

/** Takes the fields of a timetable and those of its schedule. */
export function buildTimetable(fields = {}) {
  const pickFields = (isOfSchedule) =>
    Object.fromEntries(Object.entries(fields).filter(([name]) => name in EMPTY_SCHEDULE === isOfSchedule));
  const draft = { name: 'Spring', schedule: buildSchedule(pickFields(true)) };
  return { ...createTimetable(draft, NOW), id: TIMETABLE_ID, ...pickFields(false) };
}

/** Without `timetables`, the other fields describe the only timetable. */
export function buildData({ timetables, settings, wallpaper = DEFAULT_WALLPAPER_CONFIG, ...timetableFields } = {}) {
  timetables ??= [buildTimetable(timetableFields)];
  return { timetables, settings: { ...createDefaultSettings(timetables), ...settings }, wallpaper };
}

export function buildLocalizer({ languageTag = 'en', uses24HourClock = true } = {}) {
  return createLocalizer(createI18n(languageTag), { languageTag, uses24HourClock });
}
