import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getTimetableTitle } from '@/domain/text/timetable-text';
import type { DateRange } from '@/domain/time/date';
import { removeDaysOff } from '@/domain/timetable/days-off';
import { useActiveTimetable, useAppStore, useToday } from '@/store/hooks';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/screen/Screen';
import { ScreenBody, ScreenFooter } from '@/ui/screen/ScreenContent';
import { ScreenHeader } from '@/ui/screen/ScreenHeader';
import { Text } from '@/ui/Text';
import { useEditToast } from '@/ui/toast/use-edit-toast';
import { usePressThrottle } from '@/ui/use-press-throttle';

import { AddDaysOffSheet } from './AddDaysOffSheet';
import { DaysOffRow } from './DaysOffRow';

export function DaysOffScreen(): ReactElement {
  const { t } = useTranslation();
  const { editSchedule } = useAppStore();
  const showEditToast = useEditToast();
  const throttlePress = usePressThrottle();
  const today = useToday();
  const timetable = useActiveTimetable();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const ranges = timetable.schedule.daysOff.filter(({ endDate }) => endDate >= today);

  function deleteRange(range: DateRange, datesText: string): void {
    showEditToast(
      editSchedule(timetable.id, (schedule) => removeDaysOff(schedule, range)),
      t('common.deleted', { name: datesText }),
    );
  }

  return (
    <>
      <Screen
        header={<ScreenHeader title={t('vacation.daysOff.title')} />}
        footer={
          <ScreenFooter>
            <Button icon={Plus} label={t('vacation.daysOff.add')} onPress={() => setIsSheetOpen(true)} />
          </ScreenFooter>
        }
      >
        {ranges.length > 0 ? (
          <ScreenBody>
            <Text variant="label" color="textSecondary">
              {t('vacation.daysOff.description', { name: getTimetableTitle(timetable) })}
            </Text>
            {ranges.map((range, index) => (
              <DaysOffRow
                key={index}
                range={range}
                onDelete={(datesText) => throttlePress(() => deleteRange(range, datesText))}
              />
            ))}
          </ScreenBody>
        ) : (
          <EmptyState
            icon={CalendarOff}
            title={t('vacation.daysOff.emptyTitle')}
            message={t('vacation.daysOff.emptyMessage')}
          />
        )}
      </Screen>
      {isSheetOpen && <AddDaysOffSheet timetableId={timetable.id} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
