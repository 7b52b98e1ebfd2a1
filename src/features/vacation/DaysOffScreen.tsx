import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listUpcomingDaysOff } from '@/domain/days-off';
import { getTimetableTitle } from '@/domain/timetable-edits';
import { useActiveSchedule, useToday } from '@/store/hooks';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/screen/Screen';
import { ScreenBody, ScreenFooter } from '@/ui/screen/ScreenContent';
import { ScreenHeader } from '@/ui/screen/ScreenHeader';
import { Text } from '@/ui/Text';

import { AddDaysOffSheet } from './AddDaysOffSheet';
import { DaysOffRow } from './DaysOffRow';

export function DaysOffScreen(): ReactElement {
  const { t } = useTranslation();
  const schedule = useActiveSchedule();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { timetable } = schedule;
  const ranges = listUpcomingDaysOff(schedule, useToday());
  const addButton = <Button icon={Plus} label={t('vacation.daysOff.add')} onPress={() => setIsSheetOpen(true)} />;

  return (
    <>
      <Screen
        header={<ScreenHeader title={t('vacation.daysOff.title')} />}
        footer={ranges.length > 0 && <ScreenFooter>{addButton}</ScreenFooter>}
      >
        {ranges.length > 0 ? (
          <ScreenBody>
            <Text variant="label" color="textSecondary">
              {t('vacation.daysOff.description', { name: getTimetableTitle(timetable) })}
            </Text>
            {ranges.map((range, index) => (
              <DaysOffRow key={index} timetableId={timetable.id} range={range} />
            ))}
          </ScreenBody>
        ) : (
          <EmptyState
            icon={CalendarOff}
            title={t('vacation.daysOff.emptyTitle')}
            message={t('vacation.daysOff.emptyMessage')}
          >
            {addButton}
          </EmptyState>
        )}
      </Screen>
      {isSheetOpen && <AddDaysOffSheet timetableId={timetable.id} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
