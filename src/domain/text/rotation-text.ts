import type { PatternColumn, Schedule } from '@/domain/schedule/types';

import type { Localizer } from './localizer';

const LETTERS = 'ABCD';

/** Returns `A` for a week or one of two days, and `3` for a day of a longer rotation. */
export function getRotationSymbol({ rotation }: Schedule, index: number): string {
  return rotation?.unit === 'day' && rotation.length > 2 ? String(index + 1) : LETTERS.charAt(index);
}

/** Returns `Week A`, or null unless `index` is a week of a rotation by week. */
export function describeRotationWeek(
  schedule: Schedule,
  index: number | null,
  { translate }: Localizer,
): string | null {
  if (index === null || schedule.rotation?.unit !== 'week') return null;
  return translate('common.rotationWeek', { letter: getRotationSymbol(schedule, index) });
}

/** Returns `Day A` or `Day 3`, or null unless `index` is a day of a rotation by day. */
export function describeRotationDay(schedule: Schedule, index: number | null, { translate }: Localizer): string | null {
  if (index === null || schedule.rotation?.unit !== 'day') return null;
  return translate('common.rotationDay', { symbol: getRotationSymbol(schedule, index) });
}

/** Returns `Week A`, `Day A` or `Day 3`, or null without an index. */
export function describeRotationIndex(schedule: Schedule, index: number | null, localizer: Localizer): string | null {
  return describeRotationWeek(schedule, index, localizer) ?? describeRotationDay(schedule, index, localizer);
}

/** Returns the heading of a pattern column: `Monday`, `Mon` or `M`; `Day 3`, or `3` when `narrow`. */
export function describePatternColumn(
  schedule: Schedule,
  { weekday, rotationIndex }: Pick<PatternColumn, 'weekday' | 'rotationIndex'>,
  style: 'long' | 'short' | 'narrow',
  localizer: Localizer,
): string {
  if (weekday !== null) return localizer.formatWeekday(weekday, style);
  if (style === 'narrow' && rotationIndex !== null) return getRotationSymbol(schedule, rotationIndex);
  return describeRotationDay(schedule, rotationIndex, localizer) ?? '';
}
