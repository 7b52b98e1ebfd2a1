import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type Entry, joinParts, type Slot } from '@/domain/import/spreadsheet/entry';
import { joinText } from '@/domain/text/join-text';
import { Chip } from '@/ui/Chip';
import { ChipGroup } from '@/ui/ChipGroup';
import { useLocalizer } from '@/ui/use-localizer';

import { summarizeTexts } from './summarize-texts';

type ClassLengthChipsProps = {
  entry: Entry;
  entryIndex: number;
  continuedSlotCount: number;
  onChange: (entryIndex: number, continuedSlotCount: number) => void;
};

/** Offers the class's own row, and each empty row below it, as its last. */
export function ClassLengthChips({
  entry,
  entryIndex,
  continuedSlotCount,
  onChange,
}: ClassLengthChipsProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime, formatWeekday } = useLocalizer();
  const { weekday, rotationDay, writtenDates, weeks, slot, emptySlots, parts } = entry;

  function describeEnd({ endMin }: Slot, index: number): string {
    return endMin === undefined
      ? t('spreadsheetImport.emptyCells.rowCount', { count: index + 1 })
      : t('spreadsheetImport.emptyCells.until', { time: formatTime(endMin) });
  }

  const startText = joinText(
    [
      weeks?.text,
      weekday && formatWeekday(weekday, 'short'),
      rotationDay === undefined ? writtenDates[0]?.text : t('common.rotationDay', { symbol: rotationDay + 1 }),
      slot.startMin === undefined ? t('common.period', { number: slot.span!.first }) : formatTime(slot.startMin),
    ],
    ' ',
  );
  return (
    <ChipGroup label={joinText([summarizeTexts([joinParts(parts, 'subject')]), startText])} layout="scroll">
      {[slot, ...emptySlots].map((lastSlot, index) => (
        <Chip
          key={index}
          label={describeEnd(lastSlot, index)}
          isSelected={index === continuedSlotCount}
          onPress={() => onChange(entryIndex, index)}
        />
      ))}
    </ChipGroup>
  );
}
