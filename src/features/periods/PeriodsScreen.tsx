import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import type { ScreenProps } from '@/navigation/routes';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { DiscardGuard } from '@/ui/DiscardGuard';
import { PeriodForm } from '@/ui/periods/PeriodForm';
import { PeriodFormSheets } from '@/ui/periods/PeriodFormSheets';
import { Screen } from '@/ui/screen/Screen';
import { ScreenBody, ScreenFooter } from '@/ui/screen/ScreenContent';
import { ScreenHeader } from '@/ui/screen/ScreenHeader';
import { SwitchRow } from '@/ui/SwitchRow';
import { CompactText } from '@/ui/Text';
import { useSubmitOnce } from '@/ui/use-submit-once';

import { RotationFields } from './RotationFields';
import { useScheduleForm } from './use-schedule-form';

export function PeriodsScreen({ navigation, route }: ScreenProps<'Periods'>): ReactElement {
  const { t } = useTranslation();
  const continuesToQuickFill = route.params?.continuesToQuickFill ?? false;
  const form = useScheduleForm(continuesToQuickFill);
  const submitOnce = useSubmitOnce();

  // The screen leaves one render after the save, when `DiscardGuard` no longer blocks it.
  useEffect(() => {
    if (!form.isSaved) return;
    if (continuesToQuickFill) navigation.replace('QuickFill');
    else navigation.goBack();
  }, [form.isSaved, continuesToQuickFill, navigation]);

  const footer = (
    <ScreenFooter>
      {form.errorMessage !== null && <Banner message={form.errorMessage} />}
      {form.errorMessage === null && form.movedSessionCount > 0 && (
        <CompactText variant="caption" color="textSecondary" align="center">
          {t('periods.movedClasses', { count: form.movedSessionCount })}
        </CompactText>
      )}
      <Button
        label={t(continuesToQuickFill ? 'periods.continue' : 'common.save')}
        onPress={() => submitOnce(form.saveForm)}
      />
    </ScreenFooter>
  );

  return (
    <>
      <Screen header={<ScreenHeader title={t('timetables.periods')} />} footer={footer}>
        <ScreenBody>
          <RotationFields setup={form.rotation} sessions={form.sessions} onChange={form.setRotation} />
          <Divider />
          {!continuesToQuickFill && (
            <SwitchRow
              title={t('periods.switch.title')}
              description={t(form.usesPeriods ? 'periods.switch.on' : 'periods.switch.off')}
              isOn={form.usesPeriods}
              onChange={form.setUsesPeriods}
            />
          )}
          {form.usesPeriods && <PeriodForm form={form.periodForm} />}
        </ScreenBody>
      </Screen>
      <PeriodFormSheets form={form.periodForm} />
      <DiscardGuard hasUnsavedChanges={form.hasChanges && !form.isSaved} />
    </>
  );
}
