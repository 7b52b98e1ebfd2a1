import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CalendarCog from 'lucide-react-native/icons/calendar-cog';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type ChangedDay, listChangedDays } from '@/domain/schedule/changed-days';
import { describeChangedDay } from '@/domain/text/school-year-text';
import { useAppNavigation } from '@/navigation/routes';
import { useActiveSchedule, useToday } from '@/store/hooks';
import { ListRow } from '@/ui/ListRow';
import { useLocalizer } from '@/ui/use-localizer';

import { CollapsedList, Section } from './Section';

type ChangedDaysSectionProps = { showsAll: boolean; onPickDate: () => void };

export function ChangedDaysSection({ showsAll, onPickDate }: ChangedDaysSectionProps): ReactElement {
  const { t } = useTranslation();
  const localizer = useLocalizer();
  const navigation = useAppNavigation();
  const today = useToday();
  const changedDays = listChangedDays(useActiveSchedule());

  function renderDay(changedDay: ChangedDay): ReactElement {
    const { date, sourceDate } = changedDay.day;
    const ownDayIcon = changedDay.bellSchedule ? Clock : CalendarCog;
    return (
      <ListRow
        key={date}
        icon={sourceDate ? ArrowLeftRight : ownDayIcon}
        title={localizer.formatDate(date, 'short', today)}
        description={describeChangedDay(changedDay, today, localizer)}
        onPress={() => navigation.navigate('Day', { date })}
      />
    );
  }

  return (
    <Section
      title={t('schoolYear.changedDays.title')}
      hint={changedDays.length === 0 && t('schoolYear.changedDays.hint')}
      addAction={{ label: t('schoolYear.changedDays.add'), onPress: onPickDate }}
    >
      <CollapsedList
        items={changedDays}
        isUpcoming={({ day }) => day.date >= today}
        showsAll={showsAll}
        renderItem={renderDay}
      />
    </Section>
  );
}
