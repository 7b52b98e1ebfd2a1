import type { ReactElement } from 'react';

import { Screen } from '@/ui/screen/Screen';
import { ScreenHeader } from '@/ui/screen/ScreenHeader';

// SKELETON
export function PrivacyScreen(): ReactElement {
  return <Screen header={<ScreenHeader />} />;
}
