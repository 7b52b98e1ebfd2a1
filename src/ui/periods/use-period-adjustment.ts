import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_DURATION_MIN, MIN_DURATION_MIN } from '@/domain/timetable/limits';
import { adjustPeriod, type PeriodSetup } from '@/domain/timetable/periods/period-setup';
import { type Period, timeRangeSchema } from '@/domain/timetable/schemas';

type Adjustment = Period & { shiftsLaterPeriods: boolean };

type PeriodAdjustment = {
  values: Adjustment;
  /** The number of other periods that the adjustment has moved. */
  movedPeriodCount: number;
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
  const { startMin, durationMin } = initialSetup.periods[index]!;
  // A new day is entered from top to bottom. Stored periods have classes, so by default only one of them changes.
  const isNewDay = initialSetup.periods.every(({ original }) => original === null);
  const [values, setAllValues] = useState({ startMin, durationMin, shiftsLaterPeriods: isNewDay });
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function getAdjustedSetup(changes: Partial<Adjustment>): PeriodSetup | null {
    const { shiftsLaterPeriods, ...range } = { ...values, ...changes };
    return adjustPeriod(initialSetup, index, range, shiftsLaterPeriods);
  }

  function describeError(adjustment: Adjustment): string {
    return timeRangeSchema.shape.durationMin.safeParse(adjustment.durationMin).success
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

  const movedPeriods = getAdjustedSetup({})?.periods.filter(
    (period, otherIndex) => otherIndex !== index && period.startMin !== initialSetup.periods[otherIndex]?.startMin,
  );
  return {
    values,
    movedPeriodCount: movedPeriods?.length ?? 0,
    errorMessage,
    isAllowed: (changes) => getAdjustedSetup(changes) !== null,
    setValues,
  };
}
