import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ROTATION_WEEKS, type RotationWeek } from '@/domain/schemas';
import { SegmentedControl } from '@/ui/SegmentedControl';

type WeekSelectorProps = {
  value: RotationWeek;
  onChange: (rotationWeek: RotationWeek) => void;
  /** Shows only the letters. */
  isCompact?: boolean;
};

export function WeekSelector({ value, onChange, isCompact }: WeekSelectorProps): ReactElement {
  const { t } = useTranslation();
  const options = ROTATION_WEEKS.map((letter) => {
    const accessibleName = t('common.rotationWeek', { letter });
    return { value: letter, label: isCompact ? letter : accessibleName, accessibleName };
  });
  return <SegmentedControl accessibleName={t('shareImage.week')} options={options} value={value} onChange={onChange} />;
}
