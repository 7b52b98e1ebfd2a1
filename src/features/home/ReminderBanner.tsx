import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  applyReminderChoice,
  areRemindersOn,
  dismissReminderBanner,
  hasClassesAhead,
  isTimetableReminded,
} from '@/domain/reminders/reminder-settings';
import { getTimetableTitle } from '@/domain/text/timetable-text';
import type { Timetable } from '@/domain/timetable/app-data';
import { useAppState, useAppStore, useToday } from '@/store/hooks';
import { useReminderStatus } from '@/store/use-reminder-status';
import { Banner } from '@/ui/Banner';
import { useShowToast } from '@/ui/toast/ToastProvider';
import { useOpenAppSettings } from '@/ui/use-open-app-settings';

/** Reports a denied permission for a reminded timetable, or offers reminders for one that has none. */
export function ReminderBanner({ timetable }: { timetable: Timetable }): ReactElement | null {
  const { t } = useTranslation();
  const { applyEdit, reminders } = useAppStore();
  const today = useToday();
  const showToast = useShowToast();
  const openAppSettings = useOpenAppSettings();
  const settings = useAppState((state) => state.data.settings);
  const { notificationPermission } = useReminderStatus();

  function dismissBanner(): void {
    applyEdit((data) => dismissReminderBanner(data, timetable.id));
  }

  async function enableReminders(): Promise<void> {
    applyEdit((data) => applyReminderChoice(data, timetable.id, true));
    await reminders.syncReminders();
    const status = reminders.status.getState();
    if (status.notificationPermission !== 'granted' || status.hasFailed) return;
    showToast({ message: t('reminders.turnedOn', { name: getTimetableTitle(timetable) }) });
  }

  const isDismissed = settings.dismissedReminderBannerIds.includes(timetable.id);
  if (isDismissed || !areRemindersOn(settings) || !hasClassesAhead(timetable, today)) return null;

  const isReminded = isTimetableReminded(settings, timetable.id);
  if (isReminded && notificationPermission === 'denied') {
    const action = { label: t('common.openSettings'), onPress: openAppSettings };
    return (
      <Banner icon={BellOff} message={t('reminders.permissionDenied')} action={action} onDismiss={dismissBanner} />
    );
  }
  if (!isReminded) {
    const action = { label: t('reminders.turnOn'), onPress: enableReminders };
    return (
      <Banner tone="accent" icon={Bell} message={t('reminders.offer')} action={action} onDismiss={dismissBanner} />
    );
  }
  return null;
}
