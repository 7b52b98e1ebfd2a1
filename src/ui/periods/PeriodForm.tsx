import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';

import { getLunchIndex, MINUTE_STEP, type PeriodPattern } from '@/domain/timetable/periods/period-pattern';
import { changePattern } from '@/domain/timetable/periods/period-setup';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';

import { PatternStepper } from './PatternStepper';
import { PeriodList } from './PeriodList';
import type { PeriodFormState } from './use-period-form';

/** The generator and its periods, for a `ScreenBody`. Render `PeriodFormSheets` after the `Screen`. */
export function PeriodForm({ form: { setup, setSetup, setOpenSheet } }: { form: PeriodFormState }): ReactElement {
  const { t } = useTranslation();
  const extendedSetup = changePattern(setup, { periodCount: setup.periods.length + 1 });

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
    <>
      <View>
        {renderMinuteStepper('startMin')}
        {renderMinuteStepper('durationMin')}
        {renderMinuteStepper('breakMin')}
        {renderCountStepper('periodCount')}
        {renderCountStepper('lunchIndex')}
        {getLunchIndex(setup.pattern) > 0 && renderMinuteStepper('lunchMin')}
      </View>
      <Divider />
      <View>
        <Text variant="caption" color="textSecondary">
          {t('periods.listHint')}
        </Text>
        <PeriodList setup={setup} onPressPeriod={(index) => setOpenSheet({ kind: 'period', index })} />
        {extendedSetup && (
          <Button variant="text" icon={Plus} label={t('periods.add')} onPress={() => setSetup(extendedSetup)} />
        )}
      </View>
    </>
  );
}
