import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { IsoDate } from '@/domain/time/date';
import { useToday } from '@/store/hooks';
import { Button } from '@/ui/Button';
import { DateSheet } from '@/ui/pickers/DateSheet';
import { MonthCalendar } from '@/ui/pickers/MonthCalendar';
import { Sheet, type SheetRef } from '@/ui/sheet/Sheet';

import { type PickerProps, useFormField } from './form-store';
import { FormError } from './FormError';
import { TimeFields } from './TimeFields';

export function ClassDateSheet({ onClose }: PickerProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [date, setDate] = useFormField('date');

  function applyDate(pickedDate: IsoDate | null): void {
    setDate(pickedDate ?? date);
    onClose();
  }

  return <DateSheet title={t('classEditor.date')} today={today} value={date} onClose={applyDate} />;
}

export function DateTimeSheet({ onClose }: PickerProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const sheetRef = useRef<SheetRef>(null);
  const [date, setDate] = useFormField('date');
  return (
    <Sheet
      ref={sheetRef}
      title={t('classEditor.dateAndTime')}
      footer={
        <>
          <FormError />
          <Button label={t('common.done')} onPress={() => sheetRef.current?.close()} />
        </>
      }
      onClose={onClose}
    >
      <TimeFields />
      <MonthCalendar today={today} selection={date} onSelectDate={setDate} />
    </Sheet>
  );
}
