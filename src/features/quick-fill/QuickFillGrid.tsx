import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DayType } from '@/domain/schedule/recurrence';
import type { Schedule } from '@/domain/schedule/types';
import { describePatternColumn } from '@/domain/text/rotation-text';
import { computeCellLayout } from '@/domain/timetable/quick-fill/cell-layout';
import type { Slot } from '@/domain/timetable/quick-fill/slots';
import type { SubjectPreset } from '@/domain/timetable/quick-fill/subject-presets';
import { useToday } from '@/store/hooks';
import { useLocalizer } from '@/ui/use-localizer';
import { useScaledWidth } from '@/ui/use-scaled-width';
import { ClassLayer } from '@/ui/week-grid/ClassLayer';
import { ColumnHeading } from '@/ui/week-grid/ColumnHeading';
import { WeekGrid } from '@/ui/week-grid/WeekGrid';

import { PeriodCellLayer } from './PeriodCellLayer';

/** The screen width per column, at the default text size, that a heading such as `Wed` needs. */
const MIN_WIDTH_FOR_SHORT_HEADING = 40;

export type QuickFillGridProps = {
  schedule: Schedule;
  days: DayType[];
  selectedPreset: SubjectPreset | undefined;
  onPressCell: (slot: Slot) => void;
};

export function QuickFillGrid({ schedule, days, selectedPreset, onPressCell }: QuickFillGridProps): ReactElement {
  const localizer = useLocalizer();
  const today = useToday();
  const headingStyle = useScaledWidth() / days.length < MIN_WIDTH_FOR_SHORT_HEADING ? 'narrow' : 'short';
  const layout = computeCellLayout(schedule, days, today, localizer);
  const columnNames = days.map((day) => describePatternColumn(schedule, day, 'long', localizer));
  const headings = days.map((day, index) => (
    <ColumnHeading
      key={index}
      label={describePatternColumn(schedule, day, headingStyle, localizer)}
      accessibleName={columnNames[index]!}
    />
  ));

  return (
    <WeekGrid layout={layout} headings={headings}>
      {/* Each cell names its own classes for screen readers. */}
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <ClassLayer blocks={layout.blocks} columnNames={columnNames} />
      </View>
      <PeriodCellLayer
        schedule={schedule}
        cells={layout.cells}
        columnNames={columnNames}
        selectedPreset={selectedPreset}
        onPressCell={onPressCell}
      />
    </WeekGrid>
  );
}
