import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MINUTE_STEP, type PeriodPattern } from '@/domain/timetable/periods/period-pattern';
import { getLunchIndex } from '@/domain/timetable/periods/period-setup';

import { PatternStepper } from './PatternStepper';
import type { PeriodFormState } from './use-period-form';

export function PatternFields({ form: { setup, setSetup, setOpenSheet } }: { form: PeriodFormState }): ReactElement {
  const renderCountStepper = (field: keyof PeriodPattern): ReactElement => (
    <PatternStepper field={field} step={1} setup={setup} onChange={setSetup} />
  );
  const renderMinuteStepper = (field: keyof PeriodPattern): ReactElement => (
    <PatternStepper
      field={field}
      step={MINUTE_STEP}
      setup={setup}
      onChange={setSetup}
      onPressValue={() => setOpenSheet({ kind: 'pattern', field })}
    />
  );

  return (
    <View>
      {renderMinuteStepper('startMin')}
      {renderMinuteStepper('durationMin')}
      {renderMinuteStepper('breakMin')}
      {renderCountStepper('periodCount')}
      {renderCountStepper('lunchIndex')}
      {getLunchIndex(setup) > 0 && renderMinuteStepper('lunchMin')}
    </View>
  );
}
