import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasClassesAhead, listRemindedTimetables } from '@/domain/reminders/reminder-settings';
import { useAppState, useToday } from '@/store/hooks';
import { useReminderStatus } from '@/store/use-reminder-status';
import { ListRow } from '@/ui/ListRow';
import { useLocalizer } from '@/ui/use-localizer';
import { useOpenAppSettings } from '@/ui/use-open-app-settings';

export function ReminderStatusRow(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useLocalizer();
  const openAppSettings = useOpenAppSettings();
  const { notificationPermission, endDate, hasFailed } = useReminderStatus();
  const today = useToday();
  const data = useAppState((state) => state.data);

  function describeStatus(): string {
    if (notificationPermission === 'denied') return t('settings.reminders.denied');
    if (hasFailed) return t('settings.reminders.failed');
    const timetables = listRemindedTimetables(data);
    if (timetables.length === 0) return t('settings.reminders.off');
    const hasClasses = timetables.some((timetable) => hasClassesAhead(timetable, today));
    return t(hasClasses ? 'settings.reminders.on' : 'settings.reminders.noClasses');
  }

  return (
    <ListRow
      icon={Bell}
      title={t('settings.reminders.title')}
      description={endDate ? t('settings.reminders.endDate', { date: formatDate(endDate, 'short', today) }) : undefined}
      value={describeStatus()}
      onPress={openAppSettings}
    />
  );
}
