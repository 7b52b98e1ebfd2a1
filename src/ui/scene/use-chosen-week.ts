import { useState } from 'react';

import type { IsoDate } from '@/domain/date';
import { getRotationWeek } from '@/domain/rotation';
import type { Schedule } from '@/domain/schedule';
import type { RotationWeek } from '@/domain/schemas';

/** Returns the week that a scene shows, and its setter. It starts as the current week and is null without a rotation. */
export function useChosenWeek(schedule: Schedule, today: IsoDate): [RotationWeek | null, (week: RotationWeek) => void] {
  const [chosenWeek, setChosenWeek] = useState<RotationWeek | null>(null);
  const currentWeek = getRotationWeek(schedule, today);
  return [currentWeek && (chosenWeek ?? currentWeek), setChosenWeek];
}
