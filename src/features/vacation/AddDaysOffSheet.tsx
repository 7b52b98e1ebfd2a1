import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { countRangeDays, type DateRange } from '@/domain/time/date';
import { extendSelection } from '@/domain/time/month-calendar';
import { addDaysOff } from '@/domain/timetable/days-off';
import { useAppStore, useToday } from '@/store/hooks';
import { Button } from '@/ui/Button';
import { MonthCalendar } from '@/ui/pickers/MonthCalendar';
import { Sheet, type SheetRef } from '@/ui/sheet/Sheet';
import { Text } from '@/ui/Text';

export function AddDaysOffSheet({ timetableId, onClose }: { timetableId: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { editSchedule } = useAppStore();
  const today = useToday();
  const sheetRef = useRef<SheetRef>(null);
  const [range, setRange] = useState<DateRange | null>(null);

  function saveRange(): void {
    if (range) editSchedule(timetableId, (schedule) => addDaysOff(schedule, { ...range, name: '' }));
    sheetRef.current?.close();
  }

  const label = range ? t('vacation.daysOff.addCount', { count: countRangeDays(range) }) : t('vacation.daysOff.add');
  return (
    <Sheet
      ref={sheetRef}
      title={t('vacation.daysOff.add')}
      footer={<Button label={label} isDisabled={range === null} onPress={saveRange} />}
      hasUnsavedChanges={range !== null}
      onClose={onClose}
    >
      <Text variant="label" color="textSecondary">
        {t('vacation.daysOff.chooseStart')}
      </Text>
      <MonthCalendar selection={range} today={today} onSelectDate={(date) => setRange(extendSelection(range, date))} />
    </Sheet>
  );
}
