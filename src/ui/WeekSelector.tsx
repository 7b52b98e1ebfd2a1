import type { ReactElement } from 'react';

import { listRotationIndexes } from '@/domain/schedule/rotation';
import type { Schedule } from '@/domain/schedule/types';
import { getRotationSymbol } from '@/domain/text/rotation-text';

import { SegmentedControl } from './SegmentedControl';
import { useLocalizer } from './use-localizer';

/** More segments than this have space for only the letter of each week. */
const MAX_FULL_LABEL_COUNT = 3;

type WeekSelectorProps = {
  /** Must have a rotation by week. */
  schedule: Schedule;
  accessibleName: string;
  /** A rotation index, or null for every week. */
  value: number | null;
  onChange: (rotationIndex: number) => void;
  /** Adds a last segment for every week. */
  onSelectEveryWeek?: () => void;
  /** Shortens each week to its letter. */
  isCompact?: boolean;
};

export function WeekSelector({
  schedule,
  onChange,
  onSelectEveryWeek,
  isCompact,
  ...controlProps
}: WeekSelectorProps): ReactElement {
  const { translate } = useLocalizer();
  const weekIndexes = listRotationIndexes(schedule);
  const everyWeekOptions = onSelectEveryWeek ? [{ value: null, label: translate('common.everyWeek') }] : [];
  const showsLetters = isCompact || weekIndexes.length + everyWeekOptions.length > MAX_FULL_LABEL_COUNT;
  const weekOptions = weekIndexes.map((index) => {
    const letter = getRotationSymbol(schedule, index);
    const accessibleName = translate('common.rotationWeek', { letter });
    return { value: index, label: showsLetters ? letter : accessibleName, accessibleName };
  });
  return (
    <SegmentedControl<number | null>
      {...controlProps}
      options={[...weekOptions, ...everyWeekOptions]}
      onChange={(index) => (index === null ? onSelectEveryWeek?.() : onChange(index))}
    />
  );
}
