import type { Slot } from '@/domain/import/spreadsheet/entry';

import { resolveEndMin, resolveStartMin } from './clock-time';
import type { TimeLabel } from './time-label';

export function uses24HourClock(labels: readonly TimeLabel[]): boolean {
  return labels.some(({ times }) => times.some(({ is24HourTime }) => is24HourTime));
}

/** Converts the times of `label` to minutes. On a 24-hour clock, 9:00 after 14:00 is out of order and not the evening. */
export function resolveSlot(
  { span, times: [start, end] }: TimeLabel,
  is24HourClock: boolean,
  previousStartMin = 0,
): Slot {
  if (!start) return { span };
  const isLiteral = is24HourClock && start.hasLeadingZero;
  const startMin = isLiteral ? start.minute : resolveStartMin(start, end, is24HourClock ? 0 : previousStartMin);
  return { span, startMin, endMin: end && resolveEndMin(end, startMin) };
}
