import type { ReactElement } from 'react';

import { Screen } from '@/ui/screen/Screen';
import { ScreenHeader } from '@/ui/screen/ScreenHeader';

// SKELETON
export function ShareImageScreen(): ReactElement {
  return <Screen header={<ScreenHeader />} />;
}
