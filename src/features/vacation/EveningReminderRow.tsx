import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getEveningBefore } from '@/domain/reminders/evening-reminders';
import { isTimetableReminded } from '@/domain/reminders/reminder-settings';
import { findCountdownDate } from '@/domain/schedule/term-status';
import type { Vacation } from '@/domain/schedule/types';
import { readWallClock, splitWallClockMinute } from '@/domain/time/wall-clock';
import { useAppNavigation } from '@/navigation/routes';
import { useActiveTimetable, useAppState, useToday } from '@/store/hooks';
import { useReminderStatus } from '@/store/use-reminder-status';
import { ListRow } from '@/ui/ListRow';
import { useLocalizer } from '@/ui/use-localizer';

/** Gives the time of the reminder before the end of the active timetable's `vacation`, or the reason why none comes. */
export function EveningReminderRow({ vacation: { resumeDate } }: { vacation: Vacation }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDate, formatTime } = useLocalizer();
  const { notificationPermission, hasFailed } = useReminderStatus();
  const today = useToday();
  const { id, schedule } = useActiveTimetable();
  // A term that starts after the vacation postpones the reminder.
  const wallClockMinute = getEveningBefore(findCountdownDate(schedule, resumeDate) ?? resumeDate);
  const hasPassed = useAppState((state) => wallClockMinute <= readWallClock(state.now));
  const isReminded = useAppState((state) => isTimetableReminded(state.data.settings, id));

  function findOffReason(): string | null {
    if (!isReminded) return t('vacation.reminder.offDescription');
    if (notificationPermission === 'denied') return t('reminders.permissionDenied');
    return hasFailed ? t('errors.jobs.reminders') : null;
  }

  if (hasPassed) return null;
  const offReason = findOffReason();
  if (offReason !== null) {
    return (
      <ListRow
        icon={BellOff}
        title={t('vacation.reminder.offTitle')}
        description={offReason}
        onPress={() => navigation.navigate('Settings')}
      />
    );
  }
  const { date, minute } = splitWallClockMinute(wallClockMinute);
  const description = t('vacation.reminder.time', { date: formatDate(date, 'full', today), time: formatTime(minute) });
  return <ListRow icon={Bell} title={t('vacation.reminder.title')} description={description} />;
}
