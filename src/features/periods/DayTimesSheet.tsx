import { type ReactElement, useRef, useState } from 'react';

import { describeDayTimes, getDayTimes, setDayTimes } from '@/domain/timetable/periods/day-times';
import type { ScreenProps } from '@/navigation/routes';
import { useActiveTimetable, useAppStore, useToday } from '@/store/hooks';
import { Button } from '@/ui/Button';
import { Sheet, type SheetRef } from '@/ui/sheet/Sheet';
import { Text } from '@/ui/Text';
import { useEditToast } from '@/ui/toast/use-edit-toast';
import { useLocalizer } from '@/ui/use-localizer';

import { DayTimesFields } from './DayTimesFields';

export function DayTimesSheet({ navigation, route }: ScreenProps<'DayTimes'>): ReactElement {
  const { date } = route.params;
  const localizer = useLocalizer();
  const { translate, formatDate } = localizer;
  const today = useToday();
  const { editSchedule } = useAppStore();
  const showEditToast = useEditToast();
  const sheetRef = useRef<SheetRef>(null);
  const { id: timetableId, schedule } = useActiveTimetable();
  // The choices stay as they are while the sheet slides out after a save.
  const [initialSchedule] = useState(schedule);
  const [times, setTimes] = useState(() => (schedule.bellSchedules.length > 0 ? getDayTimes(schedule, date) : null));

  function saveTimes(): void {
    const edited = times && setDayTimes(schedule, date, times, localizer);
    if (edited && edited !== schedule) {
      const outcome = editSchedule(timetableId, () => edited);
      const name = describeDayTimes(times, localizer) || translate('periods.day.usualTimes');
      showEditToast(outcome, translate('periods.day.saved', { date: formatDate(date, 'short', today), name }));
      if (!outcome.ok) return;
    }
    sheetRef.current?.close();
  }

  const footer = times ? (
    <Button label={translate('common.save')} onPress={saveTimes} />
  ) : (
    <Button label={translate('periods.day.setUp')} onPress={() => navigation.replace('Periods')} />
  );
  return (
    <Sheet ref={sheetRef} title={translate('periods.other.title')} footer={footer} onClose={navigation.goBack}>
      <Text variant="label" color="textSecondary">
        {times
          ? translate('periods.day.message', { date: formatDate(date, 'full', today) })
          : translate('periods.day.noPeriods')}
      </Text>
      {times && (
        <DayTimesFields
          schedule={initialSchedule}
          times={times}
          onChange={setTimes}
          onCreate={() => navigation.replace('Periods', { newTimesDate: date })}
        />
      )}
    </Sheet>
  );
}
