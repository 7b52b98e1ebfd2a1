import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import type { GridRect } from '@/domain/layout/week-layout';
import type { Schedule } from '@/domain/schedule/types';
import { joinText } from '@/domain/text/join-text';
import { describeCellSession, describeUnheldCell, type PlacedCell } from '@/domain/timetable/quick-fill/cell-layout';
import { hasPresetInSlot, type Slot } from '@/domain/timetable/quick-fill/slots';
import type { SubjectPreset } from '@/domain/timetable/quick-fill/subject-presets';
import { Icon } from '@/ui/Icon';
import { CompactText } from '@/ui/Text';
import { RADII } from '@/ui/theme/tokens';
import { useColors } from '@/ui/theme/use-colors';
import { useLocalizer } from '@/ui/use-localizer';
import { getRectStyle } from '@/ui/week-grid/grid-context';

type CellProps = GridRect &
  Slot & {
    columnName: string;
    periodNumber: number;
    contentText: string;
    isHeld: boolean;
    isHeldOnSomeDates: boolean;
    /** The period's start, on a day with other times than the rows show. */
    shownStartMin: number | null;
    isChecked: boolean;
    onPress: (slot: Slot) => void;
  };

/** The React Compiler does not memoize the elements of a list, and a tap changes one cell of up to 192. */
const Cell = memo(function Cell(props: CellProps): ReactElement {
  const { weekday, rotationIndex, periodIndex, contentText, isHeld, shownStartMin, onPress } = props;
  const colors = useColors();
  const localizer = useLocalizer();
  const expectsClass = isHeld || props.isHeldOnSomeDates;
  const isEmpty = contentText === '';
  const timeText = shownStartMin === null ? '' : localizer.formatShortTime(shownStartMin);
  const caption = isEmpty && !isHeld ? describeUnheldCell(props, localizer) : timeText;
  const periodName = localizer.translate('common.period', { number: props.periodNumber });
  return (
    <Pressable
      role="checkbox"
      aria-label={joinText([props.columnName, periodName, caption, contentText], ', ')}
      aria-checked={props.isChecked}
      onPress={() => onPress({ weekday, rotationIndex, periodIndex })}
      style={({ pressed }) => [
        getRectStyle(props),
        styles.cell,
        isEmpty && !expectsClass && { backgroundColor: colors.surface },
        pressed && [styles.pressed, { backgroundColor: colors.accent }],
      ]}
    >
      {isEmpty && caption !== '' && (
        <CompactText variant="small" color="textSecondary" align="center">
          {caption}
        </CompactText>
      )}
      {isEmpty && expectsClass && <Icon icon={Plus} color="control" size={16} />}
    </Pressable>
  );
});

type PeriodCellLayerProps = {
  schedule: Schedule;
  cells: PlacedCell[];
  columnNames: string[];
  selectedPreset: SubjectPreset | undefined;
  onPressCell: (slot: Slot) => void;
};

/** Makes each period of each day a checkbox for `selectedPreset`. */
export function PeriodCellLayer({
  schedule,
  cells,
  columnNames,
  selectedPreset,
  onPressCell,
}: PeriodCellLayerProps): ReactElement[] {
  const localizer = useLocalizer();
  return cells.map((cell) => (
    <Cell
      key={`${cell.columnIndex} ${cell.slot.periodIndex}`}
      {...cell.rect}
      {...cell.slot}
      columnName={columnNames[cell.columnIndex] ?? ''}
      periodNumber={schedule.firstPeriodNumber + cell.slot.periodIndex}
      contentText={joinText(
        cell.sessions.flatMap((session) => [session.subject, describeCellSession(schedule, cell, session, localizer)]),
        ', ',
      )}
      isHeld={cell.range !== null}
      isHeldOnSomeDates={cell.isHeldOnSomeDates}
      shownStartMin={cell.showsTime && cell.range ? cell.range.startMin : null}
      isChecked={selectedPreset !== undefined && hasPresetInSlot(schedule, cell, selectedPreset)}
      onPress={onPressCell}
    />
  ));
}

const styles = StyleSheet.create({
  cell: { alignItems: 'center', justifyContent: 'center' },
  pressed: { opacity: 0.25, borderRadius: RADII.block },
});
