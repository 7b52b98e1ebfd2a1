import type { ReactElement } from 'react';

import type { Schedule } from '@/domain/schedule';

// SKELETON
export function WallpaperBanner(_props: { schedule: Schedule }): ReactElement | null {
  return null;
}
