import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { computeWeekLayout } from '@/domain/layout/week-layout';
import type { WeeklySlot } from '@/domain/schedule/overlap';
import { filterByRotationWeek } from '@/domain/schedule/rotation';
import type { Schedule } from '@/domain/schedule/types';
import { MONDAY_TO_FRIDAY, WEEKDAYS } from '@/domain/time/date';
import { listPeriodCells } from '@/domain/timetable/quick-fill/period-cells';
import type { SubjectPreset } from '@/domain/timetable/quick-fill/subject-presets';
import type { RotationWeek } from '@/domain/timetable/schemas';
import { ClassLayer } from '@/ui/week-grid/ClassLayer';
import { WeekGrid } from '@/ui/week-grid/WeekGrid';

import { AlternatingClassLayer } from './AlternatingClassLayer';
import { PeriodCellLayer } from './PeriodCellLayer';

type QuickFillGridProps = {
  schedule: Schedule;
  rotationWeek: RotationWeek | null;
  showsWeekend: boolean;
  selectedPreset: SubjectPreset | undefined;
  onPressCell: (slot: WeeklySlot) => void;
};

export function QuickFillGrid({
  schedule,
  rotationWeek,
  showsWeekend,
  selectedPreset,
  onPressCell,
}: QuickFillGridProps): ReactElement {
  const { sessions, timetable } = schedule;
  const weekdays = showsWeekend ? WEEKDAYS : MONDAY_TO_FRIDAY;
  const layout = useMemo(
    () => computeWeekLayout(filterByRotationWeek(sessions, rotationWeek), timetable.periods, weekdays),
    [sessions, rotationWeek, timetable.periods, weekdays],
  );
  const cells = useMemo(() => listPeriodCells(layout, sessions, rotationWeek), [layout, sessions, rotationWeek]);

  return (
    <WeekGrid layout={layout}>
      {/* Each cell names its own classes for screen readers. */}
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <ClassLayer blocks={layout.blocks} />
        {rotationWeek === null && <AlternatingClassLayer cells={cells} />}
      </View>
      <PeriodCellLayer cells={cells} selectedPreset={selectedPreset} onPressCell={onPressCell} />
    </WeekGrid>
  );
}
