import { useState } from 'react';

import { getRotationWeek } from '@/domain/schedule/rotation';
import type { Schedule } from '@/domain/schedule/types';
import type { IsoDate } from '@/domain/time/date';
import type { RotationWeek } from '@/domain/timetable/schemas';

/** Returns the week that a scene shows, and its setter. It starts as the current week and is null without a rotation. */
export function useChosenWeek(schedule: Schedule, today: IsoDate): [RotationWeek | null, (week: RotationWeek) => void] {
  const [chosenWeek, setChosenWeek] = useState<RotationWeek | null>(null);
  const currentWeek = getRotationWeek(schedule, today);
  return [currentWeek && (chosenWeek ?? currentWeek), setChosenWeek];
}
