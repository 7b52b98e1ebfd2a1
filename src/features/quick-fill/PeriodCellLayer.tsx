import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import type { GridRect } from '@/domain/layout/week-layout';
import type { WeeklySlot } from '@/domain/schedule/overlap';
import { joinText } from '@/domain/text/join-text';
import { hasPresetInSlot } from '@/domain/timetable/quick-fill/cell-tap';
import type { PeriodCell } from '@/domain/timetable/quick-fill/period-cells';
import type { SubjectPreset } from '@/domain/timetable/quick-fill/subject-presets';
import { Icon } from '@/ui/Icon';
import { RADII } from '@/ui/theme/tokens';
import { useColors } from '@/ui/theme/use-colors';
import { useLocalizer } from '@/ui/use-localizer';
import { getRectStyle } from '@/ui/week-grid/grid-context';

/** Every prop is a primitive or stable, so that a tap re-renders only the cells that it changes. */
type CellProps = GridRect &
  WeeklySlot & { periodNumber: number; contentText: string; isChecked: boolean; onPress: (slot: WeeklySlot) => void };

const Cell = memo(function Cell(props: CellProps): ReactElement {
  const { weekday, startMin, durationMin, rotationWeek, periodNumber, contentText, isChecked, onPress, ...rect } =
    props;
  const { t } = useTranslation();
  const colors = useColors();
  const { formatWeekday } = useLocalizer();
  const nameParts = [formatWeekday(weekday, 'long'), t('common.period', { number: periodNumber }), contentText];
  return (
    <Pressable
      role="checkbox"
      aria-label={joinText(nameParts, ', ')}
      aria-checked={isChecked}
      onPress={() => onPress({ weekday, startMin, durationMin, rotationWeek })}
      style={({ pressed }) => [
        getRectStyle(rect),
        styles.cell,
        pressed && [styles.pressed, { backgroundColor: colors.accent }],
      ]}
    >
      {contentText === '' && <Icon icon={Plus} color="control" size={16} />}
    </Pressable>
  );
});

type PeriodCellLayerProps = {
  cells: PeriodCell[];
  selectedPreset: SubjectPreset | undefined;
  onPressCell: (slot: WeeklySlot) => void;
};

/** Makes each period of each day a checkbox for `selectedPreset`. */
export function PeriodCellLayer({ cells, selectedPreset, onPressCell }: PeriodCellLayerProps): ReactElement[] {
  return cells.map(({ rect, slot, periodNumber, sessions }) => (
    <Cell
      key={`${slot.weekday}-${periodNumber}`}
      {...rect}
      {...slot}
      periodNumber={periodNumber}
      contentText={joinText(
        sessions.flatMap(({ subject, location }) => [subject, location]),
        ', ',
      )}
      isChecked={selectedPreset !== undefined && hasPresetInSlot(sessions, slot, selectedPreset)}
      onPress={onPressCell}
    />
  ));
}

const styles = StyleSheet.create({
  cell: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.block },
  pressed: { opacity: 0.25 },
});
