import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/platform/adapters-context';
import { useAppStore } from '@/store/hooks';
import { useReminderStatus } from '@/store/use-reminder-status';
import { Banner } from '@/ui/Banner';
import { useOpenAppSettings } from '@/ui/use-open-app-settings';

/** Shows the most serious reason why reminders are missing or late, with its remedy. */
export function ReminderWarning(): ReactElement | null {
  const { t } = useTranslation();
  const { scheduler } = useAdapters();
  const { syncAll } = useAppStore();
  const openAppSettings = useOpenAppSettings();
  const { notificationPermission, canScheduleExactAlarms, hasFailed } = useReminderStatus();

  if (notificationPermission === 'denied') {
    const action = { label: t('common.openSettings'), onPress: openAppSettings };
    return <Banner icon={BellOff} message={t('reminders.permissionDenied')} action={action} />;
  }
  if (hasFailed) {
    return <Banner message={t('errors.jobs.reminders')} action={{ label: t('common.tryAgain'), onPress: syncAll }} />;
  }
  if (!canScheduleExactAlarms) {
    const action = {
      label: t('settings.reminders.allowAlarms'),
      onPress: () => scheduler.openAlarmSettings().catch(openAppSettings),
    };
    return <Banner icon={AlarmClock} message={t('settings.reminders.inexact')} action={action} />;
  }
  return null;
}
