import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getEveningBefore } from '@/domain/reminders/evening-reminders';
import { isTimetableReminded } from '@/domain/reminders/reminder-settings';
import type { Vacation } from '@/domain/schedule/types';
import { getLocalDate } from '@/domain/time/date';
import { getMinuteOfDay } from '@/domain/time/minutes';
import { useAppNavigation } from '@/navigation/routes';
import { useAppState } from '@/store/hooks';
import { useReminderStatus } from '@/store/use-reminder-status';
import { ListRow } from '@/ui/ListRow';
import { useLocalizer } from '@/ui/use-localizer';

export function EveningReminderRow({ vacation }: { vacation: Vacation }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDate, formatTime } = useLocalizer();
  const { notificationPermission } = useReminderStatus();
  const instant = getEveningBefore(vacation.resumeDate);
  const hasPassed = useAppState((state) => instant <= state.now);
  const isReminded = useAppState(({ data: { settings } }) => isTimetableReminded(settings, settings.activeTimetableId));

  if (hasPassed) return null;
  if (!isReminded || notificationPermission === 'denied') {
    return (
      <ListRow
        icon={BellOff}
        title={t('vacation.reminder.offTitle')}
        description={t('vacation.reminder.offDescription')}
        onPress={() => navigation.navigate('Settings')}
      />
    );
  }
  const description = t('vacation.reminder.time', {
    date: formatDate(getLocalDate(instant), 'full'),
    time: formatTime(getMinuteOfDay(instant)),
  });
  return <ListRow icon={Bell} title={t('vacation.reminder.title')} description={description} />;
}
