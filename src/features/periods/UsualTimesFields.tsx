import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';

import { useAppNavigation } from '@/navigation/routes';
import { ListRow } from '@/ui/ListRow';
import { PeriodForm } from '@/ui/periods/PeriodForm';
import type { PeriodFormState } from '@/ui/periods/use-period-form';
import { SwitchRow } from '@/ui/SwitchRow';

type UsualTimesFieldsProps = {
  form: PeriodFormState;
  prefersHourRows: boolean;
  onChangeHourRows: (prefersHourRows: boolean) => void;
};

export function UsualTimesFields({ form, prefersHourRows, onChangeHourRows }: UsualTimesFieldsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <>
      <PeriodForm form={form} />
      <Divider />
      <View>
        <ListRow
          title={t('periods.rotation.title')}
          description={t('periods.rotation.description')}
          onPress={() => navigation.navigate('SchoolYear')}
        />
        <SwitchRow
          title={t('periods.periodZero.title')}
          description={t('periods.periodZero.description')}
          isOn={form.setup.firstNumber === 0}
          onChange={(isOn) => form.setSetup({ ...form.setup, firstNumber: isOn ? 0 : 1 })}
        />
        <SwitchRow
          title={t('periods.hourRows.title')}
          description={t('periods.hourRows.description')}
          isOn={prefersHourRows}
          onChange={onChangeHourRows}
        />
      </View>
    </>
  );
}
