import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getLunchIndex, type PeriodPattern } from '@/domain/timetable/periods/period-pattern';
import { changePattern, type PeriodSetup } from '@/domain/timetable/periods/period-setup';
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
  const { t } = useTranslation();
  const { formatTime } = useLocalizer();
  const { pattern, firstNumber } = setup;
  const value = field === 'lunchIndex' ? getLunchIndex(pattern) : pattern[field];
  const maxValue = field === 'lunchIndex' ? pattern.periodCount - 1 : Infinity;

  function formatValue(): string {
    switch (field) {
      case 'startMin':
        return formatTime(value);
      case 'periodCount':
        return String(value);
      case 'lunchIndex':
        return value > 0 ? t('common.period', { number: firstNumber + value - 1 }) : t('periods.noLunch');
      default:
        return t('calendar.minutes', { minutes: value });
    }
  }

  function getChangedSetup(nextValue: number): PeriodSetup | null {
    return nextValue >= 0 && nextValue <= maxValue ? changePattern(setup, { [field]: nextValue }) : null;
  }

  return (
    <Stepper
      label={t(`periods.pattern.${field}`)}
      value={value}
      valueText={formatValue()}
      step={step}
      isAllowed={(nextValue) => getChangedSetup(nextValue) !== null}
      onChange={(nextValue) => onChange(getChangedSetup(nextValue) ?? setup)}
      onPressValue={onPressValue}
    />
  );
}
