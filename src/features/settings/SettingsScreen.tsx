import Archive from 'lucide-react-native/icons/archive';
import Calendar from 'lucide-react-native/icons/calendar';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';

import { areRemindersOn } from '@/domain/reminders/reminder-settings';
import type { ScreenProps } from '@/navigation/routes';
import { useAppState } from '@/store/hooks';
import { ListRow } from '@/ui/ListRow';
import { Screen } from '@/ui/screen/Screen';
import { ScreenBody } from '@/ui/screen/ScreenContent';
import { ScreenHeader } from '@/ui/screen/ScreenHeader';

import { AppVersion } from './AppVersion';
import { RemindedTimetableList } from './RemindedTimetableList';
import { ReminderOptions } from './ReminderOptions';
import { ReminderWarning } from './ReminderWarning';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const hasTimetableList = useAppState((state) => areRemindersOn(state.data.settings));

  return (
    <Screen header={<ScreenHeader title={t('home.settings')} />}>
      <ScreenBody>
        <ReminderWarning />
        <ReminderOptions />
        <Divider />
        {hasTimetableList && (
          <>
            <RemindedTimetableList />
            <Divider />
          </>
        )}
        <View>
          <ListRow
            icon={LayoutGrid}
            title={t('settings.widgets')}
            description={t('settings.widgetsDescription')}
            onPress={() => navigation.navigate('WidgetHelp')}
          />
          <ListRow
            icon={Calendar}
            title={t('settings.calendarExport')}
            onPress={() => navigation.navigate('CalendarExport')}
          />
          <ListRow icon={Archive} title={t('settings.backup')} onPress={() => navigation.navigate('Backup')} />
          <ListRow
            icon={ShieldCheck}
            title={t('settings.privacy.title')}
            description={t('settings.privacy.summary')}
            onPress={() => navigation.navigate('Privacy')}
          />
        </View>
        <AppVersion />
      </ScreenBody>
    </Screen>
  );
}
