import { type ReactElement, useRef, useState } from 'react';

import { resolveDay } from '@/domain/schedule/resolve-day';
import type { Schedule } from '@/domain/schedule/types';
import { addDays, getMonday, type IsoDate } from '@/domain/time/date';
import { useToday } from '@/store/hooks';
import { Chip } from '@/ui/Chip';
import { ChipGroup } from '@/ui/ChipGroup';
import { MonthCalendar } from '@/ui/pickers/MonthCalendar';
import { Sheet, type SheetRef } from '@/ui/sheet/Sheet';
import { Text } from '@/ui/Text';
import { useLocalizer } from '@/ui/use-localizer';

/** The days from Monday to Saturday and to Sunday. */
const WEEKEND_OFFSETS = [5, 6];

type FollowDaySheetProps = {
  schedule: Schedule;
  date: IsoDate;
  onSelect: (targetDate: IsoDate, sourceDate: IsoDate) => void;
  onClose: () => void;
};

/** Chooses the date whose classes `date` takes. It also offers that weekend, which has no heading until it has a class. */
export function FollowDaySheet({ schedule, date, onSelect, onClose }: FollowDaySheetProps): ReactElement {
  const { translate, formatDate } = useLocalizer();
  const today = useToday();
  const sheetRef = useRef<SheetRef>(null);
  const [targetDate, setTargetDate] = useState(date);
  const currentSourceDate = resolveDay(schedule, targetDate).sourceDate;
  const weekendDates = WEEKEND_OFFSETS.map((offset) => addDays(getMonday(date), offset));

  function selectSourceDate(sourceDate: IsoDate): void {
    if (sourceDate !== currentSourceDate) onSelect(targetDate, sourceDate);
    sheetRef.current?.close();
  }

  return (
    <Sheet ref={sheetRef} title={translate('day.follow.title')} onClose={onClose}>
      <ChipGroup label={translate('day.follow.target')}>
        {(weekendDates.includes(date) ? weekendDates : [date, ...weekendDates]).map((option) => (
          <Chip
            key={option}
            label={formatDate(option, 'short')}
            isSelected={option === targetDate}
            onPress={() => setTargetDate(option)}
          />
        ))}
      </ChipGroup>
      <Text variant="caption" color="textSecondary">
        {translate('day.follow.source')}
      </Text>
      <MonthCalendar today={today} selection={currentSourceDate} initialDate={date} onSelectDate={selectSourceDate} />
    </Sheet>
  );
}
