import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '@/domain/time/minutes';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { ChipGroup } from '@/ui/ChipGroup';
import { Sheet, type SheetRef } from '@/ui/sheet/Sheet';
import { CompactText } from '@/ui/Text';
import { useLocalizer } from '@/ui/use-localizer';

type TimeSheetProps = {
  title: string;
  initialMinute: number;
  /** Makes 00:00 the midnight that ends the day, which is minute 1440. */
  isEndTime?: boolean;
  /** Receives the chosen minute of the day, however the sheet was closed. */
  onClose: (minute: number) => void;
};

function listNumbers(first: number, count: number, step = 1): number[] {
  return Array.from({ length: count }, (_, index) => first + index * step);
}

/** Sets any minute in three taps: the hour, the ten minutes, and the exact minute. */
export function TimeSheet({ title, initialMinute, isEndTime, onClose }: TimeSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatHour, formatTime, uses24HourClock } = useLocalizer();
  const sheetRef = useRef<SheetRef>(null);
  const [hour, setHour] = useState(Math.floor((initialMinute % MINUTES_PER_DAY) / MINUTES_PER_HOUR));
  const [minute, setMinute] = useState(initialMinute % MINUTES_PER_HOUR);
  const minuteOfDay = hour * MINUTES_PER_HOUR + minute;
  const roundedMinute = minute - (minute % 10);

  const hourGroups = uses24HourClock
    ? [{ label: t('common.timePicker.hour'), options: listNumbers(0, 24) }]
    : [
        { label: t('calendar.am'), options: listNumbers(0, 12) },
        { label: t('calendar.pm'), options: listNumbers(12, 12) },
      ];
  const minuteGroups = [
    { label: t('common.timePicker.minute'), options: listNumbers(0, 6, 10), selected: roundedMinute, columnCount: 6 },
    {
      label: t('common.timePicker.exactMinute'),
      options: listNumbers(roundedMinute, 10),
      selected: minute,
      columnCount: 5,
    },
  ];

  return (
    <Sheet
      ref={sheetRef}
      title={title}
      action={
        <CompactText variant="title" color="accent">
          {formatTime(minuteOfDay)}
        </CompactText>
      }
      footer={<Button label={t('common.done')} onPress={() => sheetRef.current?.close()} />}
      onClose={() => onClose(isEndTime && minuteOfDay === 0 ? MINUTES_PER_DAY : minuteOfDay)}
    >
      {hourGroups.map(({ label, options }) => (
        <ChipGroup key={label} label={label}>
          {options.map((option) => (
            <Chip
              key={option}
              columnCount={6}
              label={formatHour(option * MINUTES_PER_HOUR)}
              accessibleName={formatTime(option * MINUTES_PER_HOUR)}
              isSelected={option === hour}
              onPress={() => setHour(option)}
            />
          ))}
        </ChipGroup>
      ))}
      {minuteGroups.map(({ label, options, selected, columnCount }) => (
        <ChipGroup key={label} label={label}>
          {options.map((option) => (
            <Chip
              key={option}
              columnCount={columnCount}
              label={`:${String(option).padStart(2, '0')}`}
              accessibleName={t('calendar.minutes', { minutes: option })}
              isSelected={option === selected}
              onPress={() => setMinute(option)}
            />
          ))}
        </ChipGroup>
      ))}
    </Sheet>
  );
}
