import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useCompactFontScale } from './use-font-scale';

/** Returns the screen width divided by the compact font scale, for comparison with a width at the default text size. */
export function useScaledWidth(): number {
  return useSafeAreaFrame().width / useCompactFontScale();
}
