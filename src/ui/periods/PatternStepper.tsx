import type { ReactElement } from 'react';

import { listHeldPeriods } from '@/domain/schedule/session-time';
import type { PeriodPattern } from '@/domain/timetable/periods/period-pattern';
import { changePattern, getLunchIndex, type PeriodSetup } from '@/domain/timetable/periods/period-setup';
import { Stepper } from '@/ui/Stepper';
import { useLocalizer } from '@/ui/use-localizer';

type PatternStepperProps = {
  field: keyof PeriodPattern;
  step: number;
  setup: PeriodSetup;
  onChange: (setup: PeriodSetup) => void;
  onPressValue?: () => void;
};

export function PatternStepper({ field, step, setup, onChange, onPressValue }: PatternStepperProps): ReactElement {
  const { translate, formatTime } = useLocalizer();
  const heldPeriods = listHeldPeriods(setup.periods);
  const value = field === 'lunchIndex' ? getLunchIndex(setup) : setup.pattern[field];
  const maxValue = field === 'lunchIndex' ? heldPeriods.length - 1 : Infinity;
  const labelKey = field === 'periodCount' && !setup.isUsual ? 'lastPeriod' : field;
  const formatPeriod = (index: number): string => translate('common.period', { number: setup.firstNumber + index });

  function formatValue(): string {
    switch (labelKey) {
      case 'startMin':
        return formatTime(value);
      case 'periodCount':
        return String(value);
      case 'lastPeriod':
        return value > 0 ? formatPeriod(value - 1) : translate('periods.notHeld');
      case 'lunchIndex':
        return value > 0 ? formatPeriod(heldPeriods[value - 1]!.index) : translate('periods.noLunch');
      default:
        return translate('calendar.minutes', { minutes: value });
    }
  }

  function getChangedSetup(nextValue: number): PeriodSetup | null {
    return nextValue >= 0 && nextValue <= maxValue ? changePattern(setup, { [field]: nextValue }) : null;
  }

  return (
    <Stepper
      label={translate(`periods.pattern.${labelKey}`)}
      value={value}
      valueText={formatValue()}
      step={step}
      isAllowed={(nextValue) => getChangedSetup(nextValue) !== null}
      onChange={(nextValue) => onChange(getChangedSetup(nextValue) ?? setup)}
      onPressValue={onPressValue}
    />
  );
}
