import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ColorsContext, useColors } from '@/ui/theme/use-colors';

import { WIDGET_PADDING } from './appearance';
import { isNotice, type WidgetKind, WIDGETS } from './catalog';
import { NoticeWidget } from './NoticeWidget';
import type { PreviewProps } from './preview-props';

/** One widget at its size on a home screen. */
export function Widget({ kind, preview }: PreviewProps & { kind: WidgetKind }): ReactElement {
  const themeColors = useColors();
  const { size, Content, colors = themeColors } = WIDGETS[kind];
  return (
    <ColorsContext value={colors}>
      <View style={[styles.frame, size, { backgroundColor: colors.background }]}>
        {isNotice(preview) ? <NoticeWidget preview={preview} height={size.height} /> : <Content preview={preview} />}
      </View>
    </ColorsContext>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'space-between', padding: WIDGET_PADDING, borderRadius: 22, overflow: 'hidden' },
});
