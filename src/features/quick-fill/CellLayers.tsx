import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DayType } from '@/domain/schedule/recurrence';
import { computeCellLayout } from '@/domain/timetable/quick-fill/cell-layout';
import type { Slot } from '@/domain/timetable/quick-fill/slots';
import type { SubjectPreset } from '@/domain/timetable/quick-fill/subject-presets';
import { useActiveSchedule, useToday } from '@/store/hooks';
import { useLocalizer } from '@/ui/use-localizer';
import { ClassBlock } from '@/ui/week-grid/ClassBlock';

import { PeriodCellLayer } from './PeriodCellLayer';

export type FillProps = {
  presets: SubjectPreset[];
  selectedPreset: SubjectPreset | undefined;
  onPressCell: (slot: Slot) => void;
};

type CellLayersProps = FillProps & { days: DayType[]; columnNames: string[] };

/** The only part of the grid that subscribes to the schedule, and so the only one that a tap renders again. */
export function CellLayers({ days, columnNames, presets, selectedPreset, onPressCell }: CellLayersProps): ReactElement {
  const schedule = useActiveSchedule();
  const today = useToday();
  const localizer = useLocalizer();
  const { cells, blocks } = computeCellLayout(schedule, days, today, localizer);
  // The subjects of `blocks` would change, and fit the text of every block again, with each subject's first class.
  const subjects = presets.map(({ subject }) => subject);
  return (
    <>
      {/* Each cell names its own classes for screen readers. */}
      <View aria-hidden style={StyleSheet.absoluteFill}>
        {blocks.map((block) => (
          <ClassBlock key={`${block.left} ${block.top}`} block={block} columnName="" subjects={subjects} />
        ))}
      </View>
      <PeriodCellLayer
        schedule={schedule}
        cells={cells}
        columnNames={columnNames}
        selectedPreset={selectedPreset}
        onPressCell={onPressCell}
      />
    </>
  );
}
