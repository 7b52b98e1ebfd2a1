import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getUpcomingRotationIndex } from '@/domain/schedule/rotation';
import { getReferenceDate, setRotationIndex } from '@/domain/timetable/rotation-edits';
import { useActiveSchedule, useToday } from '@/store/hooks';
import { ListRow } from '@/ui/ListRow';
import { DateSheet } from '@/ui/pickers/DateSheet';
import { RotationChips } from '@/ui/RotationChips';
import { Sheet, type SheetRef } from '@/ui/sheet/Sheet';
import { useLocalizer } from '@/ui/use-localizer';

import { useScheduleEdit } from './use-schedule-edit';

/** Sets which week or day of the rotation a date is. */
export function RotationDateSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useLocalizer();
  const today = useToday();
  const schedule = useActiveSchedule();
  const editSchedule = useScheduleEdit();
  const sheetRef = useRef<SheetRef>(null);
  const [date, setDate] = useState(getReferenceDate(schedule, today));
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const currentIndex = getUpcomingRotationIndex(schedule, date) ?? 0;
  const dateText = formatDate(date, 'short', today);

  function selectIndex(index: number): void {
    if (index !== currentIndex)
      editSchedule((current) => setRotationIndex(current, date, index), t('schoolYear.rotation.changed'));
    sheetRef.current?.close();
  }

  return (
    <>
      <Sheet
        ref={sheetRef}
        title={t(`schoolYear.rotation.${schedule.rotation?.unit ?? 'week'}.which`)}
        onClose={onClose}
      >
        <ListRow
          icon={CalendarDays}
          title={t('schoolYear.rotation.date')}
          value={dateText}
          onPress={() => setIsCalendarOpen(true)}
        />
        <RotationChips
          schedule={schedule}
          label={t('schoolYear.rotation.dateIs', { date: dateText })}
          selectedIndexes={[currentIndex]}
          onPress={selectIndex}
        />
      </Sheet>
      {isCalendarOpen && (
        <DateSheet
          title={t('schoolYear.rotation.date')}
          today={today}
          value={date}
          onClose={(pickedDate) => {
            setDate(pickedDate ?? date);
            setIsCalendarOpen(false);
          }}
        />
      )}
    </>
  );
}
