import CalendarRange from 'lucide-react-native/icons/calendar-range';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';

import { getTimetableTitle } from '@/domain/text/timetable-text';
import { describeVacation } from '@/domain/text/vacation-text';
import { addDays } from '@/domain/time/date';
import { endVacation, setVacation, suggestResumeDate } from '@/domain/timetable/vacation';
import type { ScreenProps } from '@/navigation/routes';
import { useActiveTimetable, useAppStore, useToday } from '@/store/hooks';
import { ListRow } from '@/ui/ListRow';
import { MonthCalendar } from '@/ui/pickers/MonthCalendar';
import { Screen } from '@/ui/screen/Screen';
import { ScreenBody } from '@/ui/screen/ScreenContent';
import { ScreenHeader } from '@/ui/screen/ScreenHeader';
import { SwitchRow } from '@/ui/SwitchRow';
import { Text } from '@/ui/Text';
import { useAnnouncement } from '@/ui/use-announcement';
import { useLocalizer } from '@/ui/use-localizer';
import { VacationCard } from '@/ui/VacationCard';

import { EveningReminderRow } from './EveningReminderRow';

export function VacationScreen({ navigation }: ScreenProps<'Vacation'>): ReactElement {
  const { t } = useTranslation();
  const { applyEdit } = useAppStore();
  const today = useToday();
  const timetable = useActiveTimetable();
  /** A new key remounts the calendar on the month of the date that the switch has chosen. */
  const [calendarKey, setCalendarKey] = useState(0);
  const { vacation } = timetable.schedule;
  const summary = describeVacation(timetable.schedule, today, useLocalizer());
  useAnnouncement(summary?.title);

  function toggleVacation(isOn: boolean): void {
    if (!isOn) return applyEdit((data) => endVacation(data, timetable.id, today));
    applyEdit((data) => setVacation(data, timetable.id, today, suggestResumeDate(timetable, today)));
    setCalendarKey(calendarKey + 1);
  }

  return (
    <Screen header={<ScreenHeader title={t('home.vacation')} />}>
      <ScreenBody>
        {summary ? (
          <VacationCard {...summary} />
        ) : (
          <VacationCard tone="neutral" title={t('vacation.off.title')} description={t('vacation.off.description')} />
        )}
        <SwitchRow
          title={t('vacation.mode')}
          description={t('vacation.modeDescription', { name: getTimetableTitle(timetable) })}
          isOn={vacation !== null}
          onChange={toggleVacation}
        />
        <Divider />
        <View role="group" aria-label={t('vacation.schoolStarts')}>
          <Text variant="caption" color="textSecondary">
            {t('vacation.schoolStarts')}
          </Text>
          <MonthCalendar
            key={calendarKey}
            today={today}
            selection={vacation?.resumeDate ?? null}
            minDate={addDays(today, 1)}
            onSelectDate={(date) => applyEdit((data) => setVacation(data, timetable.id, today, date))}
          />
        </View>
        <Divider />
        <View>
          {vacation && <EveningReminderRow vacation={vacation} />}
          <ListRow
            icon={CalendarRange}
            title={t('schoolYear.title')}
            description={t('vacation.schoolYearHint')}
            onPress={() => navigation.navigate('SchoolYear')}
          />
        </View>
      </ScreenBody>
    </Screen>
  );
}
