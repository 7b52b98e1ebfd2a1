import { findOverlappedIndex, type PeriodSetup } from '@/domain/timetable/periods/period-setup';

import type { Localizer } from './localizer';

/** Returns `Overlaps period 3` for the period at `index`, or null when it overlaps none. */
export function describePeriodOverlap(setup: PeriodSetup, index: number, { translate }: Localizer): string | null {
  const otherIndex = findOverlappedIndex(setup.periods, index);
  return otherIndex === null ? null : translate('periods.overlap', { number: setup.firstNumber + otherIndex });
}

/** Returns why `setup` cannot be stored, or null when it can. */
export function describeSetupError({ periods, firstNumber }: PeriodSetup, { translate }: Localizer): string | null {
  for (const index of periods.keys()) {
    const otherIndex = findOverlappedIndex(periods, index);
    if (otherIndex !== null)
      return translate('periods.errors.overlap', { first: firstNumber + index, second: firstNumber + otherIndex });
  }
  return null;
}
