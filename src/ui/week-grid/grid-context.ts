import { createContext, useContext } from 'react';
import type { ViewStyle } from 'react-native';

import type { Size } from '@/domain/layout/fit-text';
import type { GridRect } from '@/domain/layout/week-layout';

/** The size of the grid's body in points. */
export const GridSizeContext = createContext<Size | null>(null);

export function useGridSize(): Size {
  const size = useContext(GridSizeContext);
  if (!size) throw new Error('useGridSize must be called by a layer of WeekGrid');
  return size;
}

/** Returns the style that positions a view at a `GridRect` within a layer. */
export function getRectStyle({ left, top, width, height }: GridRect): ViewStyle {
  return {
    position: 'absolute',
    left: `${left * 100}%`,
    top: `${top * 100}%`,
    width: `${width * 100}%`,
    height: `${height * 100}%`,
  };
}
