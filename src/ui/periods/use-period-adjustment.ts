import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { TimeRange } from '@/domain/time/minutes';
import { MAX_DURATION_MIN, MIN_DURATION_MIN } from '@/domain/timetable/limits';
import { adjustPeriod, listLaterIndexes, suggestPeriodTime } from '@/domain/timetable/periods/period-changes';
import type { PeriodSetup } from '@/domain/timetable/periods/period-setup';
import { timeRangeSchema } from '@/domain/timetable/schemas';

type Adjustment = TimeRange & { isHeld: boolean; shiftsLaterPeriods: boolean };

type PeriodAdjustment = {
  values: Adjustment;
  hasLaterPeriods: boolean;
  errorMessage: string | null;
  isAllowed: (changes: Partial<Adjustment>) => boolean;
  setValues: (changes: Partial<Adjustment>) => void;
};

/** Applies each change to the periods as they were on mount, so that reverting it also restores the shifted periods. */
export function usePeriodAdjustment(
  setup: PeriodSetup,
  index: number,
  onChange: (setup: PeriodSetup) => void,
): PeriodAdjustment {
  const { t } = useTranslation();
  const [initialSetup] = useState(setup);
  const [values, setAllValues] = useState({
    ...suggestPeriodTime(setup, index),
    isHeld: setup.periods[index] !== null,
    // By default, no time that the user has entered moves.
    shiftsLaterPeriods: index >= setup.lastEnteredIndex,
  });
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function getAdjustedSetup(changes: Partial<Adjustment>): PeriodSetup | null {
    const { isHeld, shiftsLaterPeriods, ...range } = { ...values, ...changes };
    return adjustPeriod(initialSetup, index, isHeld ? range : null, shiftsLaterPeriods);
  }

  function describeError({ isHeld, durationMin }: Adjustment): string {
    if (!isHeld) return t('periods.errors.noneHeld');
    return timeRangeSchema.shape.durationMin.safeParse(durationMin).success
      ? t('periods.errors.outsideDay')
      : t('periods.errors.invalidDuration', { min: MIN_DURATION_MIN, max: MAX_DURATION_MIN });
  }

  function setValues(changes: Partial<Adjustment>): void {
    const adjustedSetup = getAdjustedSetup(changes);
    if (!adjustedSetup) return setErrorMessage(describeError({ ...values, ...changes }));
    setErrorMessage(null);
    setAllValues({ ...values, ...changes });
    onChange(adjustedSetup);
  }

  return {
    values,
    hasLaterPeriods: listLaterIndexes(initialSetup.periods, index).length > 0,
    errorMessage,
    isAllowed: (changes) => getAdjustedSetup(changes) !== null,
    setValues,
  };
}
