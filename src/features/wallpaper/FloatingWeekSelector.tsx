import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RotationWeek } from '@/domain/schemas';
import { WeekSelector } from '@/ui/scene/WeekSelector';
import { RADII } from '@/ui/theme/tokens';
import { useColors } from '@/ui/theme/use-colors';

type FloatingWeekSelectorProps = { value: RotationWeek; onChange: (rotationWeek: RotationWeek) => void };

/** Sits in the corner of the preview, so that it takes no height from it. */
export function FloatingWeekSelector(selectorProps: FloatingWeekSelectorProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.frame, { borderColor: colors.line }]}>
      <WeekSelector isCompact {...selectorProps} />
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
