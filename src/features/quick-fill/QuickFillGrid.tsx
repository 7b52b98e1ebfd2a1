import type { ReactElement } from 'react';

import type { DayType } from '@/domain/schedule/recurrence';
import type { Schedule } from '@/domain/schedule/types';
import { describePatternColumn } from '@/domain/text/rotation-text';
import { computeEmptyLayout } from '@/domain/timetable/quick-fill/cell-layout';
import { useLocalizer } from '@/ui/use-localizer';
import { useScaledWidth } from '@/ui/use-scaled-width';
import { ColumnHeading } from '@/ui/week-grid/ColumnHeading';
import { WeekGrid } from '@/ui/week-grid/WeekGrid';

import { CellLayers, type FillProps } from './CellLayers';

/** The screen width per column, at the default text size, that a heading such as `Wed` needs. */
const MIN_WIDTH_FOR_SHORT_HEADING = 40;

type QuickFillGridProps = FillProps & { schedule: Schedule; days: DayType[] };

export function QuickFillGrid({ schedule, days, ...fillProps }: QuickFillGridProps): ReactElement {
  const localizer = useLocalizer();
  const headingStyle = useScaledWidth() / days.length < MIN_WIDTH_FOR_SHORT_HEADING ? 'narrow' : 'short';
  const columnNames = days.map((day) => describePatternColumn(schedule, day, 'long', localizer));
  const headings = days.map((day, index) => (
    <ColumnHeading
      key={index}
      label={describePatternColumn(schedule, day, headingStyle, localizer)}
      accessibleName={columnNames[index]!}
    />
  ));

  return (
    <WeekGrid layout={computeEmptyLayout(schedule, days)} headings={headings}>
      <CellLayers days={days} columnNames={columnNames} {...fillProps} />
    </WeekGrid>
  );
}
