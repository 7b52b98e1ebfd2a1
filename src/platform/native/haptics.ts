import { trigger } from 'react-native-haptic-feedback';

import type { Haptics } from '@/platform/haptics';

export function createHaptics(): Haptics {
  return { playLightImpact: () => trigger('impactLight') };
}
