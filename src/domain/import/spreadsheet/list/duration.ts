import { MINUTES_PER_HOUR } from '@/domain/time/minutes';

/** A bare number below this is in hours. */
const MIN_BARE_MINUTES = 10;

/** Returns the minutes of `1:30`, `1 h 30`, `1.5 hours`, `90 min` or `90`. */
export function parseDuration(text: string): number | undefined {
  const [, hours, minutes] = /^(\d\d?) ?(?::|h[a-z]*) ?(\d\d)(?::00| ?m[a-z]*)?$/i.exec(text) ?? [];
  if (hours) return Number(hours) * MINUTES_PER_HOUR + Number(minutes);
  const [, number, unit] = /^(\d+(?:[.,]\d+)?) ?(\p{L}*)\.?$/u.exec(text) ?? [];
  if (!number) return undefined;
  const value = Number(number.replace(',', '.'));
  const isMinutes = unit ? /^[m분分]/i.test(unit) : value >= MIN_BARE_MINUTES;
  return Math.round(isMinutes ? value : value * MINUTES_PER_HOUR);
}
