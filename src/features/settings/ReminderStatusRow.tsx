import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isTimetableReminded } from '@/domain/reminders/reminder-settings';
import { useAppState } from '@/store/hooks';
import { useReminderStatus } from '@/store/use-reminder-status';
import { ListRow } from '@/ui/ListRow';
import { useLocalizer } from '@/ui/use-localizer';
import { useOpenAppSettings } from '@/ui/use-open-app-settings';

export function ReminderStatusRow(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useLocalizer();
  const openAppSettings = useOpenAppSettings();
  const { notificationPermission, endDate, hasFailed } = useReminderStatus();
  const isOn = useAppState(({ data }) => data.timetables.some(({ id }) => isTimetableReminded(data.settings, id)));

  function describeStatus(): string {
    if (notificationPermission === 'denied') return t('settings.reminders.denied');
    if (hasFailed) return t('settings.reminders.failed');
    return t(isOn ? 'settings.reminders.on' : 'settings.reminders.off');
  }

  return (
    <ListRow
      icon={Bell}
      title={t('settings.reminders.title')}
      description={endDate ? t('settings.reminders.endDate', { date: formatDate(endDate, 'short') }) : undefined}
      value={describeStatus()}
      onPress={openAppSettings}
    />
  );
}
