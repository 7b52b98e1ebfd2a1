import { type RefObject, useLayoutEffect, useState } from 'react';
import type { View } from 'react-native';

import type { Size } from '@/domain/layout/fit-text';

/**
 * Returns the size of `viewRef`, which is null in the first render, and the handler for its `onLayout` prop. The first
 * measurement is in a layout effect, which precedes the first frame, whereas `onLayout` follows it.
 */
export function useMeasuredSize(viewRef: RefObject<View | null>): [Size | null, () => void] {
  const [size, setSize] = useState<Size | null>(null);

  function measureView(): void {
    viewRef.current?.measure((_x, _y, width, height) => {
      // A screen that is covered by another one can report an empty layout.
      if (!width) return;
      setSize((previous) => (previous?.width === width && previous.height === height ? previous : { width, height }));
    });
  }

  useLayoutEffect(() => {
    if (!size) measureView();
  });
  return [size, measureView];
}
