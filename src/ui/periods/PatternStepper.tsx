import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MINUTE_STEP, type PeriodPattern } from '@/domain/periods/period-pattern';
import { changePattern, type PeriodSetup } from '@/domain/periods/period-setup';
import { Stepper } from '@/ui/Stepper';
import { useLocalizer } from '@/ui/use-localizer';

type PatternFieldsProps = { setup: PeriodSetup; onChange: (setup: PeriodSetup) => void; onPickStart: () => void };

export function PatternFields({ setup, onChange, onPickStart }: PatternFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useLocalizer();
  const { startMin, durationMin, breakMin, lunchMin, periodCount } = setup.pattern;
  const lunchIndex = setup.pattern.lunchIndex < periodCount ? setup.pattern.lunchIndex : 0;
  const values = { ...setup.pattern, lunchIndex };

  const formatMinutes = (minutes: number): string => t('calendar.minutes', { minutes });
  const lunchText =
    lunchIndex > 0 ? t('common.period', { number: setup.firstNumber + lunchIndex - 1 }) : t('periods.noLunch');

  function renderStepper(field: keyof PeriodPattern, valueText: string, step: number, max = Infinity): ReactElement {
    return (
      <Stepper
        label={t(`periods.pattern.${field}`)}
        value={values[field]}
        valueText={valueText}
        step={step}
        isAllowed={(value) => value >= 0 && value <= max && changePattern(setup, { [field]: value }) !== null}
        onChange={(value) => onChange(changePattern(setup, { [field]: value }) ?? setup)}
        onPressValue={field === 'startMin' ? onPickStart : undefined}
      />
    );
  }

  return (
    <View>
      {renderStepper('startMin', formatTime(startMin), MINUTE_STEP)}
      {renderStepper('durationMin', formatMinutes(durationMin), MINUTE_STEP)}
      {renderStepper('breakMin', formatMinutes(breakMin), MINUTE_STEP)}
      {renderStepper('periodCount', String(periodCount), 1)}
      {renderStepper('lunchIndex', lunchText, 1, periodCount - 1)}
      {lunchIndex > 0 && renderStepper('lunchMin', formatMinutes(lunchMin), MINUTE_STEP)}
    </View>
  );
}
