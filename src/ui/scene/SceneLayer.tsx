import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import type { Size } from '@/domain/layout/fit-text';

/** One SVG that fills its parent. A phone redraws a whole SVG on any change, so each independent part is a layer. */
export function SceneLayer({ size, children }: PropsWithChildren<{ size: Size }>): ReactElement {
  // `Svg` truncates a numeric width and height to whole points, which would leave a gap at fractional pixel ratios.
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${size.width} ${size.height}`} preserveAspectRatio="none">
        {children}
      </Svg>
    </View>
  );
}
