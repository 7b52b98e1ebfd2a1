import type { ReactElement } from 'react';

import { listRotationIndexes } from '@/domain/schedule/rotation';
import type { Schedule } from '@/domain/schedule/types';
import { getRotationSymbol } from '@/domain/text/rotation-text';

import { SegmentedControl } from './SegmentedControl';
import { useLocalizer } from './use-localizer';

/** More weeks than this have space for only the letter of each week. */
const MAX_FULL_LABEL_COUNT = 2;

type WeekSelectorProps = {
  /** Must have a rotation by week. */
  schedule: Schedule;
  accessibleName: string;
  /** A rotation index, or null for every week. */
  value: number | null;
  /** The label of the last segment, whose value is null. */
  everyWeekLabel: string;
  onChange: (rotationIndex: number | null) => void;
};

export function WeekSelector({ schedule, everyWeekLabel, ...controlProps }: WeekSelectorProps): ReactElement {
  const { translate } = useLocalizer();
  const weekIndexes = listRotationIndexes(schedule);
  const showsLetters = weekIndexes.length > MAX_FULL_LABEL_COUNT;
  const weekOptions = weekIndexes.map((index) => {
    const letter = getRotationSymbol(schedule, index);
    const accessibleName = translate('common.rotationWeek', { letter });
    return { value: index, label: showsLetters ? letter : accessibleName, accessibleName };
  });
  return (
    <SegmentedControl<number | null>
      {...controlProps}
      options={[...weekOptions, { value: null, label: everyWeekLabel }]}
    />
  );
}
