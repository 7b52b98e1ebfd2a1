import { getMinuteOfDay } from '@/domain/time/minutes';
import { findEntryIndex } from '@/domain/widgets/lookup';
import { buildSingleDayTimetable, type SampleTime } from '@/domain/widgets/previews';
import { createWidgetState } from '@/domain/widgets/widget-state';
import { useActiveTimetable, useAppState, useToday } from '@/store/hooks';
import { useLocalizer } from '@/ui/use-localizer';

import type { WidgetPreview } from './previews/preview-props';

/**
 * Returns the active timetable's widgets at `sampleTime`, or else now. It re-renders at a class boundary, not every
 * minute. The result is undefined for a day that exceeds the snapshot's size limit.
 */
export function useWidgetPreview(sampleTime: SampleTime | undefined): WidgetPreview | undefined {
  const source = useActiveTimetable();
  const today = useToday();
  const localizer = useLocalizer();
  const fixedMinute = sampleTime?.minute;
  const timetable = buildSingleDayTimetable(source, sampleTime?.date ?? today, localizer);
  const entryIndex = useAppState(({ now }) => findEntryIndex(timetable, 0, fixedMinute ?? getMinuteOfDay(now)));
  if (entryIndex === undefined) return undefined;
  return { ...createWidgetState(timetable, { dayIndex: 0, entryIndex }), fixedMinute };
}
