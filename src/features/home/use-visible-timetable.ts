import { useNavigationState } from '@react-navigation/native';
import { useState } from 'react';

import type { Timetable } from '@/domain/timetable/app-data';
import { isSheetRoute } from '@/navigation/routes';
import { useActiveTimetable } from '@/store/hooks';

/**
 * Returns the active timetable as it was when home was last in view, so that edits on another screen do not re-render
 * the grid. The navigator's `freezeOnBlur` exempts the screen directly below the top one.
 */
export function useVisibleTimetable(): Timetable {
  const timetable = useActiveTimetable();
  const isInView = useNavigationState(({ routes }) => routes.slice(1).every(isSheetRoute));
  const [visibleTimetable, setVisibleTimetable] = useState(timetable);
  if (isInView && visibleTimetable !== timetable) setVisibleTimetable(timetable);
  return visibleTimetable;
}
