import type { PropsWithChildren, ReactElement } from 'react';

import { listRotationIndexes } from '@/domain/schedule/rotation';
import type { Schedule } from '@/domain/schedule/types';
import { describeRotationIndex, getRotationSymbol } from '@/domain/text/rotation-text';

import { Chip } from './Chip';
import { ChipGroup } from './ChipGroup';
import { useLocalizer } from './use-localizer';

/** A longer rotation shows only its numbers, in equal columns. */
const MAX_NAMED_CHIP_COUNT = 4;
const MAX_COLUMN_COUNT = 6;

type RotationChipsProps = PropsWithChildren<{
  schedule: Schedule;
  label: string;
  role?: 'checkbox' | 'radio';
  selectedIndexes: readonly number[];
  onPress: (index: number) => void;
}>;

/** One chip for each week or day of the rotation, followed by `children`. */
export function RotationChips({
  schedule,
  label,
  role,
  selectedIndexes,
  onPress,
  children,
}: RotationChipsProps): ReactElement {
  const localizer = useLocalizer();
  const indexes = listRotationIndexes(schedule);
  const isNamed = indexes.length <= MAX_NAMED_CHIP_COUNT;
  const lineCount = Math.ceil(indexes.length / MAX_COLUMN_COUNT);
  return (
    <ChipGroup label={label}>
      {indexes.map((index) => {
        const name = describeRotationIndex(schedule, index, localizer) ?? '';
        return (
          <Chip
            key={index}
            role={role}
            columnCount={isNamed ? undefined : Math.ceil(indexes.length / lineCount)}
            label={isNamed ? name : getRotationSymbol(schedule, index)}
            accessibleName={name}
            isSelected={selectedIndexes.includes(index)}
            onPress={() => onPress(index)}
          />
        );
      })}
      {children}
    </ChipGroup>
  );
}
