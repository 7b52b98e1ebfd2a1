import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '@/ui/AppIcon';
import { useColors } from '@/ui/theme/use-colors';

/** Continues the native launch screen until storage has been read. */
export function LaunchScreen(): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <AppIcon size={96} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
