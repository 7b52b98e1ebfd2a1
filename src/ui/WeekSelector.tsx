import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ROTATION_WEEKS, type RotationWeek } from '@/domain/timetable/schemas';

import { SegmentedControl } from './SegmentedControl';

/** Null stands for every week. */
export const WEEKS_WITH_EVERY_WEEK = [...ROTATION_WEEKS, null];

type WeekSelectorProps<Week> = {
  accessibleName: string;
  weeks: readonly Week[];
  value: Week;
  onChange: (week: Week) => void;
  /** The week that is marked as this week. */
  currentWeek?: RotationWeek | null;
  /** Shortens each week other than `currentWeek` to its letter. */
  isCompact?: boolean;
};

export function WeekSelector<Week extends RotationWeek | null>({
  weeks,
  currentWeek,
  isCompact,
  ...controlProps
}: WeekSelectorProps<Week>): ReactElement {
  const { t } = useTranslation();
  const options = weeks.map((value) => {
    const letter: RotationWeek | null = value;
    if (letter === null) return { value, label: t('common.everyWeek') };
    if (letter === currentWeek) return { value, label: t('home.rotation.currentWeek', { letter }) };
    const accessibleName = t('common.rotationWeek', { letter });
    return { value, label: isCompact ? letter : accessibleName, accessibleName };
  });
  return <SegmentedControl {...controlProps} options={options} />;
}
