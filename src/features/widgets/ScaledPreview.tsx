import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Size } from '@/domain/layout/fit-text';
import { useLayoutSize } from '@/ui/use-layout-size';

type ScaledPreviewProps = PropsWithChildren<{ size: Size; accessibleName: string }>;

/** Lays out `children` at `size`, scales them to the available width, and presents them as one image. */
export function ScaledPreview({ size, accessibleName, children }: ScaledPreviewProps): ReactElement {
  const [layoutSize, handleLayout] = useLayoutSize();
  const scale = (layoutSize?.width ?? size.width) / size.width;
  return (
    <View
      accessible
      role="img"
      aria-label={accessibleName}
      onLayout={handleLayout}
      style={{ aspectRatio: size.width / size.height }}
    >
      <View aria-hidden style={[styles.content, size, { opacity: layoutSize ? 1 : 0, transform: [{ scale }] }]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { position: 'absolute', transformOrigin: 'left top' },
});
