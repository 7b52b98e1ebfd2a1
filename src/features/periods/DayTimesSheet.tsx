import { type ReactElement, useRef, useState } from 'react';

import { describeDayTimes, getDayTimes, setDayTimes } from '@/domain/timetable/periods/day-times';
import type { ScreenProps } from '@/navigation/routes';
import { useActiveTimetable, useAppStore, useToday } from '@/store/hooks';
import { Button } from '@/ui/Button';
import { Sheet, type SheetRef } from '@/ui/sheet/Sheet';
import { Text } from '@/ui/Text';
import { useShowToast } from '@/ui/toast/ToastProvider';
import { useEditToast } from '@/ui/toast/use-edit-toast';
import { useLocalizer } from '@/ui/use-localizer';

import { DayTimesFields } from './DayTimesFields';

/** The active timetable must have periods. */
export function DayTimesSheet({ navigation, route }: ScreenProps<'DayTimes'>): ReactElement {
  const { date } = route.params;
  const localizer = useLocalizer();
  const { translate, formatDate } = localizer;
  const today = useToday();
  const { editSchedule } = useAppStore();
  const showEditToast = useEditToast();
  const showToast = useShowToast();
  const sheetRef = useRef<SheetRef>(null);
  const { id: timetableId, schedule } = useActiveTimetable();
  // The choices stay as they are while the sheet slides out after a save.
  const [initialSchedule] = useState(schedule);
  const [times, setTimes] = useState(() => getDayTimes(schedule, date));

  function saveTimes(): void {
    // The Undo of an earlier edit, whose toast is above this sheet, can remove the chosen bell schedule.
    if (!schedule.bellSchedules.includes(times.base)) return showToast({ message: translate('errors.conflict') });
    const edited = setDayTimes(schedule, date, times, localizer);
    if (edited !== schedule) {
      const outcome = editSchedule(timetableId, () => edited);
      const name = describeDayTimes(times, localizer) || translate('periods.day.usualTimes');
      showEditToast(outcome, translate('periods.day.saved', { date: formatDate(date, 'short', today), name }));
      if (!outcome.ok) return;
    }
    sheetRef.current?.close();
  }

  return (
    <Sheet
      ref={sheetRef}
      title={translate('day.otherTimes')}
      footer={<Button label={translate('common.save')} onPress={saveTimes} />}
      onClose={navigation.goBack}
    >
      <Text variant="label" color="textSecondary">
        {translate('periods.day.message', { date: formatDate(date, 'full', today) })}
      </Text>
      <DayTimesFields
        schedule={initialSchedule}
        times={times}
        onChange={setTimes}
        onCreate={() => navigation.replace('Periods', { newTimesDate: date })}
      />
    </Sheet>
  );
}
