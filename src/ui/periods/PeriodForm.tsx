import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';

import { changePattern } from '@/domain/periods/period-setup';
import { Button } from '@/ui/Button';
import { TimeSheet } from '@/ui/pickers/TimeSheet';
import { Text } from '@/ui/Text';
import { useShowToast } from '@/ui/toast/ToastProvider';

import { PatternFields } from './PatternFields';
import { PeriodList } from './PeriodList';
import { PeriodSheet } from './PeriodSheet';
import type { PeriodFormState } from './use-period-form';

/** The generator and its periods, for a `ScreenBody`. Render `PeriodFormSheets` after the `Screen`. */
export function PeriodForm({ form: { setup, setSetup, setOpenSheet } }: { form: PeriodFormState }): ReactElement {
  const { t } = useTranslation();
  const extendedSetup = changePattern(setup, { periodCount: setup.periods.length + 1 });
  return (
    <>
      <PatternFields setup={setup} onChange={setSetup} onPickStart={() => setOpenSheet({ kind: 'firstStart' })} />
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

export function PeriodFormSheets({ form }: { form: PeriodFormState }): ReactElement | null {
  const { setup, setSetup, openSheet, setOpenSheet } = form;
  const { t } = useTranslation();
  const showToast = useShowToast();

  function applyFirstStart(startMin: number): void {
    const changedSetup = changePattern(setup, { startMin });
    if (changedSetup) setSetup(changedSetup);
    else showToast({ message: t('periods.errors.outsideDay') });
    setOpenSheet(null);
  }

  if (!openSheet) return null;
  return openSheet.kind === 'period' ? (
    <PeriodSheet setup={setup} index={openSheet.index} onChange={setSetup} onClose={() => setOpenSheet(null)} />
  ) : (
    <TimeSheet title={t('periods.pattern.startMin')} initialMinute={setup.pattern.startMin} onClose={applyFirstStart} />
  );
}
