import { HOURS_PER_DAY, MINUTES_PER_DAY, MINUTES_PER_HOUR } from '@/domain/time/minutes';

/** A time as it is written. An ambiguous time is before 12:00 and has no am or pm, so it may be 12 hours later. */
export type ClockTime = {
  minute: number;
  isAmbiguous: boolean;
  is24HourTime: boolean;
  hasLeadingZero: boolean;
  isBareNumber: boolean;
};

const NOON_HOUR = 12;
const HALF_DAY_MIN = NOON_HOUR * MINUTES_PER_HOUR;
/** An ambiguous time from 1:00 until this hour is in the afternoon, and a bare number below it is a period. */
export const EARLIEST_MORNING_HOUR = 6;

/** Rewrites Korean, Japanese, Chinese, Spanish and dotted spellings, so that `TIME_PATTERN` has one form to match. */
const SPELLING_REPLACEMENTS: [RegExp, string][] = [
  [/(\d)\s*[時时点點](?![間间])/g, '$1시'],
  [/半/g, '반'],
  [/分/g, '분'],
  [/([\dh])\s+a\s+(?=\d)/g, '$1-'],
  [/(\d)\s*시\s*반/g, '$1:30'],
  [/(\d)\s*시\s*(\d)\s*분/g, '$1:0$2'],
  [/(\d)\s*시\s*(\d\d)(?!\s*시)\s*분?/g, '$1:$2'],
  [/(\d)\s*시(?!간)/g, '$1:00'],
  [/(\d)\s*([ap])(?:\.?\s?m\b\.?|\b)/g, '$1$2m'],
  [/\b(?:12(?::00)?\s*)?noon\b|^12 ?m$|정오/g, '12pm'],
  [/(?:오전|午前|上午|早上|\bam)\s*(\d[\d:.]*)/g, '$1am'],
  [/(?:오후|午後|下午|晚上|\bpm)\s*(\d[\d:.]*)/g, '$1pm'],
  // A stated length, as in `09:00-09:50 (50 min)`, is not a time.
  [/\d+\s*(?:분|min(?:ute)?s?\b)/g, ''],
];
const TIME_PATTERN = /(\d{1,2}?)(?:[:.h](\d\d)(?::\d\d)?|(\d\d)|h\b)?(?![:.]?\d)([ap]m)?/g;
const FILLER_PATTERN = /\b(?:from|to|until|hr?s?|uhr|von|bis|de)\b|부터|까지|から|まで|[上下]午|晚上/g;
/** A spreadsheet stores a time as a fraction of a day, which shows in a cell without a time format. */
const DAY_FRACTION_PATTERN = /^\s*0[.,](?:\d{3,}|25|5|75)\s*$/;

/** Returns `09:50`. */
export function formatClockTime(minute: number): string {
  const fields = [Math.floor(minute / MINUTES_PER_HOUR), minute % MINUTES_PER_HOUR];
  return fields.map((field) => String(field).padStart(2, '0')).join(':');
}

function formatDayFraction(text: string): string {
  return formatClockTime(Math.round(Number(text.replace(',', '.')) * MINUTES_PER_DAY));
}

function createClockTime(match: RegExpMatchArray): ClockTime | null {
  const [text, hourText, separatedMinutes, compactMinutes, dayPeriod] = match;
  const hour = Number(hourText);
  const minutes = Number(separatedMinutes ?? compactMinutes ?? 0);
  const isTwelveHourTime = dayPeriod !== undefined && hour <= NOON_HOUR;
  const hourOfDay = isTwelveHourTime ? (hour % NOON_HOUR) + (dayPeriod === 'pm' ? NOON_HOUR : 0) : hour;
  if (minutes >= MINUTES_PER_HOUR || hourOfDay + minutes / MINUTES_PER_HOUR > HOURS_PER_DAY) return null;
  return {
    minute: hourOfDay * MINUTES_PER_HOUR + minutes,
    isAmbiguous: dayPeriod === undefined && hour > 0 && hour < NOON_HOUR,
    is24HourTime: hour > NOON_HOUR,
    hasLeadingZero: text.startsWith('0'),
    isBareNumber: /^\d+$/.test(text),
  };
}

/** Beside a complete range, a number such as the one in `1A (09:00-09:30)` names the row and is not a time. */
function selectTimeMatches(matches: RegExpMatchArray[]): RegExpMatchArray[] {
  const matchesWithMinutes = matches.filter(([, , separatedMinutes]) => separatedMinutes !== undefined);
  const [start, end, thirdMatch] = matchesWithMinutes;
  const isRange = start && end && !thirdMatch && matches.indexOf(end) === matches.indexOf(start) + 1;
  return isRange ? matchesWithMinutes : matches;
}

/** Returns the times in the folded `text` and its other words, or null when it has a number that is not a time. */
export function extractClockTimes(text: string): { times: ClockTime[]; words: string[] } | null {
  const normalizedText = SPELLING_REPLACEMENTS.reduce(
    (result, [from, to]) => result.replace(from, to),
    text.replace(DAY_FRACTION_PATTERN, formatDayFraction),
  );
  const times = selectTimeMatches([...normalizedText.matchAll(TIME_PATTERN)]).map(createClockTime);
  const remainder = normalizedText.replace(TIME_PATTERN, ' ').replace(FILLER_PATTERN, ' ');
  if (/\d/.test(remainder) || !times.every((time) => time !== null)) return null;
  return { times, words: remainder.match(/\p{L}+/gu) ?? [] };
}

/** Returns the minute of the day. An ambiguous `start` takes its half of the day from `end` or the previous row. */
export function resolveStartMin(start: ClockTime, end: ClockTime | undefined, previousStartMin: number): number {
  if (!start.isAmbiguous) return start.minute;
  const afternoonMin = start.minute + HALF_DAY_MIN;
  if (end && !end.isAmbiguous) return afternoonMin < (end.minute || MINUTES_PER_DAY) ? afternoonMin : start.minute;
  const followsAfternoonRow = previousStartMin >= HALF_DAY_MIN && afternoonMin >= previousStartMin;
  return followsAfternoonRow || start.minute < EARLIEST_MORNING_HOUR * MINUTES_PER_HOUR ? afternoonMin : start.minute;
}

/** Returns the reading of `time` that is nearest to `referenceMin`. */
export function resolveNearestMin(time: ClockTime, referenceMin: number): number {
  return time.isAmbiguous && referenceMin - time.minute > HALF_DAY_MIN / 2 ? time.minute + HALF_DAY_MIN : time.minute;
}

/** Returns the minute of the day, which is 1440 for midnight. It does not exceed `startMin` for a reversed range. */
export function resolveEndMin(end: ClockTime, startMin: number): number {
  const isAfternoon = startMin >= HALF_DAY_MIN || end.minute <= EARLIEST_MORNING_HOUR * MINUTES_PER_HOUR;
  return end.isAmbiguous && isAfternoon && end.minute <= startMin
    ? end.minute + HALF_DAY_MIN
    : end.minute || MINUTES_PER_DAY;
}
