import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import type { GridRect } from '@/domain/layout/week-layout';
import { useColors } from '@/ui/theme/use-colors';
import { getRectStyle } from '@/ui/week-grid/grid-context';

type GridTargetProps = GridRect & {
  /** Without it, screen readers and Android's hardware keyboard skip the target. */
  accessibleName?: string;
  onPress: () => void;
};

/** An area of the grid that is visible only while it is pressed. */
export function GridTarget({ left, top, width, height, accessibleName, onPress }: GridTargetProps): ReactElement {
  const colors = useColors();
  // The React Compiler does not memoize a callback that is created for each element of a list.
  const handlePress = useLatestCallback(onPress);
  const isHidden = accessibleName === undefined;
  return (
    <Pressable
      role={isHidden ? undefined : 'button'}
      aria-label={accessibleName}
      aria-hidden={isHidden}
      tabIndex={isHidden ? -1 : undefined}
      onPress={handlePress}
      style={({ pressed }) => [
        getRectStyle({ left, top, width, height }),
        pressed && { backgroundColor: colors.accentSurface },
      ]}
    />
  );
}
