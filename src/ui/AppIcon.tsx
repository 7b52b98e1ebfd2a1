import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { CLASS_PALETTE } from '@/domain/layout/color';

const BLOCKS = [
  { x: 18, y: 20, height: 36, fill: CLASS_PALETTE.mint },
  { x: 18, y: 60, height: 20, fill: CLASS_PALETTE.yellow },
  { x: 41, y: 20, height: 18, fill: CLASS_PALETTE.coral },
  { x: 41, y: 42, height: 38, fill: '#FFFFFF' },
  { x: 64, y: 30, height: 26, fill: CLASS_PALETTE.violet },
  { x: 64, y: 60, height: 20, fill: CLASS_PALETTE.blue },
];

/** The artwork of assets/icon.svg. */
export function AppIcon({ size }: { size: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Rect width={100} height={100} rx={23} fill="#0B6F6A" />
        {BLOCKS.map((block) => (
          <Rect key={block.fill} {...block} width={19} rx={5} />
        ))}
      </Svg>
    </View>
  );
}
