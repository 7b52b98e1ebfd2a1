import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getBlockTextColor } from '@/domain/layout/color';
import { ListRow } from '@/ui/ListRow';
import { RADII } from '@/ui/theme/tokens';
import { useColors } from '@/ui/theme/use-colors';

/** `color` fills the box when it is ticked. */
type CheckboxRowProps = { title: string; description: string; color: string; isChecked: boolean; onPress: () => void };

export function CheckboxRow({ color, isChecked, ...rowProps }: CheckboxRowProps): ReactElement {
  const colors = useColors();
  const boxStyle = isChecked ? { backgroundColor: color } : { borderWidth: 1.5, borderColor: colors.textSecondary };
  return (
    <ListRow
      {...rowProps}
      role="checkbox"
      isChecked={isChecked}
      trailing={
        <View aria-hidden style={[styles.box, boxStyle]}>
          {isChecked && <Check color={getBlockTextColor(color)} size={17} strokeWidth={2.6} />}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  box: { width: 24, height: 24, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.block },
});
