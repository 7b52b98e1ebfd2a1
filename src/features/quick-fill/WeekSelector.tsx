import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ROTATION_WEEKS, type RotationWeek } from '@/domain/schemas';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { MAX_CONTENT_WIDTH } from '@/ui/theme/tokens';

/** A null value fills both weeks. */
type WeekSelectorProps = { value: RotationWeek | null; onChange: (value: RotationWeek | null) => void };

export function WeekSelector({ value, onChange }: WeekSelectorProps): ReactElement {
  const { t } = useTranslation();
  const options = [...ROTATION_WEEKS, null].map((letter) => ({
    value: letter,
    label: letter ? t('common.rotationWeek', { letter }) : t('common.everyWeek'),
  }));
  return (
    <View style={styles.selector}>
      <SegmentedControl
        accessibleName={t('quickFill.weekSelector')}
        options={options}
        value={value}
        onChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  selector: { maxWidth: MAX_CONTENT_WIDTH, paddingHorizontal: 12, paddingVertical: 2 },
});
