import { addDays, getLocalInstant, type IsoDate } from '@/domain/time/date';
import { MINUTES_PER_HOUR } from '@/domain/time/minutes';

const EVENING_MINUTE = 19 * MINUTES_PER_HOUR;

export function getEveningBefore(date: IsoDate): Date {
  return getLocalInstant(addDays(date, -1), EVENING_MINUTE);
}
