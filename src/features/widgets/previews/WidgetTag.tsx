import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useColors } from '@/ui/theme/use-colors';

import { WidgetText } from './WidgetText';

/** `Test` or `Changed`. It takes no space when `text` is empty. */
export function WidgetTag({ text }: { text: string }): ReactElement | null {
  const colors = useColors();
  if (text === '') return null;
  return (
    <WidgetText isBold size={10} color="onAccent" style={[styles.tag, { backgroundColor: colors.accent }]}>
      {text}
    </WidgetText>
  );
}

const styles = StyleSheet.create({
  tag: { flexShrink: 0, paddingHorizontal: 6, paddingVertical: 1.5, borderRadius: 8, overflow: 'hidden' },
});
