import { createContext, type ReactElement, useContext, useLayoutEffect, useRef } from 'react';
import { Image } from 'react-native-svg';

import type { Size } from '@/domain/layout/fit-text';

/** During an export, each photo adds a promise of its load event to this array. */
export const ImageLoadsContext = createContext<Promise<void>[] | null>(null);

/** A photo that covers the scene. */
export function ScenePhoto({ uri, size }: { uri: string; size: Size }): ReactElement {
  const imageLoads = useContext(ImageLoadsContext);
  const resolveLoadRef = useRef<() => void>(null);
  useLayoutEffect(() => {
    imageLoads?.push(new Promise((resolve) => (resolveLoadRef.current = resolve)));
  }, [imageLoads]);

  return <Image href={uri} {...size} preserveAspectRatio="xMidYMid slice" onLoad={() => resolveLoadRef.current?.()} />;
}
