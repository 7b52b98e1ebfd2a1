import { type ReactElement, useRef, useState } from 'react';

import type { IsoDate } from '@/domain/time/date';
import { Sheet, type SheetRef } from '@/ui/sheet/Sheet';
import { Text } from '@/ui/Text';
import { TextButton } from '@/ui/TextButton';

import { MonthCalendar, type MonthCalendarProps } from './MonthCalendar';

type DateSheetProps = Pick<MonthCalendarProps, 'today' | 'initialDate' | 'minDate' | 'maxDate'> & {
  title: string;
  description?: string;
  /** The date that is selected when the sheet opens. */
  value: IsoDate | null;
  /** Adds an action with this label, which chooses null. */
  clearLabel?: string;
  /** Called after the sheet has slid out, with the chosen date. A dismissed sheet passes `value`. */
  onClose: (date: IsoDate | null) => void;
};

/** Chooses one date with one tap. */
export function DateSheet({
  title,
  description,
  value,
  clearLabel,
  onClose,
  ...calendarProps
}: DateSheetProps): ReactElement {
  const sheetRef = useRef<SheetRef>(null);
  const [selectedDate, setSelectedDate] = useState(value);

  function selectDate(date: IsoDate | null): void {
    setSelectedDate(date);
    sheetRef.current?.close();
  }

  return (
    <Sheet
      ref={sheetRef}
      title={title}
      action={
        clearLabel !== undefined && value !== null && <TextButton label={clearLabel} onPress={() => selectDate(null)} />
      }
      onClose={() => onClose(selectedDate)}
    >
      {description !== undefined && (
        <Text variant="label" color="textSecondary">
          {description}
        </Text>
      )}
      <MonthCalendar {...calendarProps} selection={selectedDate} onSelectDate={selectDate} />
    </Sheet>
  );
}
