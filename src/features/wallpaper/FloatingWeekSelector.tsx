import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ROTATION_WEEKS, type RotationWeek } from '@/domain/timetable/schemas';
import { RADII } from '@/ui/theme/tokens';
import { useColors } from '@/ui/theme/use-colors';
import { WeekSelector } from '@/ui/WeekSelector';

type FloatingWeekSelectorProps = { value: RotationWeek; onChange: (rotationWeek: RotationWeek) => void };

/** Overlays a corner of the preview, so that it takes no height from it. */
export function FloatingWeekSelector(selectorProps: FloatingWeekSelectorProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={[styles.frame, { borderColor: colors.line }]}>
      <WeekSelector isCompact accessibleName={t('shareImage.week')} weeks={ROTATION_WEEKS} {...selectorProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    right: 6,
    bottom: 14,
    borderWidth: 1,
    borderRadius: RADII.button + 1,
    boxShadow: '0 2px 8px rgba(0, 0, 0, 0.12)',
  },
});
