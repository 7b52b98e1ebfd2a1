import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { IsoDate } from '@/domain/time/date';
import type { BellDraft } from '@/domain/timetable/periods/periods-draft';
import { useToday } from '@/store/hooks';
import { Button } from '@/ui/Button';
import { MonthCalendar } from '@/ui/pickers/MonthCalendar';
import { Sheet, type SheetRef } from '@/ui/sheet/Sheet';
import { CompactText, Text } from '@/ui/Text';

type BellDatesSheetProps = { bellDraft: BellDraft; onChange: (dates: IsoDate[]) => void; onClose: () => void };

export function BellDatesSheet({ bellDraft, onChange, onClose }: BellDatesSheetProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const sheetRef = useRef<SheetRef>(null);
  // The dates apply on closing, so that a mistaken tap does not take a date from another bell schedule.
  const [dates, setDates] = useState(bellDraft.dates);

  function toggleDate(date: IsoDate): void {
    setDates((previous) =>
      previous.includes(date) ? previous.filter((other) => other !== date) : [...previous, date].sort(),
    );
  }

  function handleClose(): void {
    onChange(dates);
    onClose();
  }

  return (
    <Sheet
      ref={sheetRef}
      title={bellDraft.name}
      action={
        <CompactText aria-live="polite" variant="bodyBold" color="accent">
          {dates.length > 0 ? t('periods.other.dateCount', { count: dates.length }) : ''}
        </CompactText>
      }
      footer={<Button label={t('common.done')} onPress={() => sheetRef.current?.close()} />}
      onClose={handleClose}
    >
      <Text variant="caption" color="textSecondary">
        {t('periods.other.datesHint')}
      </Text>
      <MonthCalendar today={today} initialDate={today} selection={dates} onSelectDate={toggleDate} />
    </Sheet>
  );
}
