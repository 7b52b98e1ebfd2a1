import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Size } from '@/domain/layout/fit-text';
import { MAX_CONTENT_WIDTH } from '@/ui/theme/tokens';
import { useColors } from '@/ui/theme/use-colors';
import { useLayoutSize } from '@/ui/use-layout-size';

const PADDING = 14;

type ScenePreviewProps = PropsWithChildren<{
  accessibleName: string;
  size: Size;
  /** In scene units. */
  cornerRadius: number;
  renderScene: (viewSize: Size) => ReactNode;
}>;

/** Shows a scene as large as its parent allows. `children` are banners, which float above it and do not resize it. */
export function ScenePreview({
  accessibleName,
  size,
  cornerRadius,
  renderScene,
  children,
}: ScenePreviewProps): ReactElement {
  const colors = useColors();
  const [availableSize, handleLayout] = useLayoutSize();
  const scale = availableSize ? Math.min(availableSize.width / size.width, availableSize.height / size.height) : 0;
  const viewSize = { width: Math.floor(size.width * scale), height: Math.floor(size.height * scale) };

  return (
    <View style={[styles.preview, { backgroundColor: colors.surface }]}>
      <View accessible role="img" aria-label={accessibleName} onLayout={handleLayout} style={styles.viewport}>
        {viewSize.width > 0 && viewSize.height > 0 && (
          <View aria-hidden style={[styles.scene, viewSize, { borderRadius: cornerRadius * scale }]}>
            {renderScene(viewSize)}
          </View>
        )}
      </View>
      <View style={styles.banners}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1, alignItems: 'center' },
  viewport: { position: 'absolute', inset: PADDING, alignItems: 'center', justifyContent: 'center' },
  scene: { overflow: 'hidden', boxShadow: '0 2px 12px rgba(0, 0, 0, 0.14)' },
  banners: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, gap: 6, padding: 8, pointerEvents: 'box-none' },
});
