import type { ReactElement } from 'react';

import type { Schedule } from '@/domain/schedule';

// SKELETON
export function VacationBanner(_props: { schedule: Schedule }): ReactElement | null {
  return null;
}
