import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CompactText } from './Text';
import { RADII } from './theme/tokens';
import { useColors } from './theme/use-colors';

/** A word or two of status, such as `Week A` or `Changed`. */
export function Tag({ label }: { label: string }): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.tag, { backgroundColor: colors.accentSurface }]}>
      <CompactText variant="smallBold" color="accent" numberOfLines={1}>
        {label}
      </CompactText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { paddingHorizontal: 9, paddingVertical: 3, borderRadius: RADII.pill },
});
