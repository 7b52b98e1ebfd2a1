import TreePalm from 'lucide-react-native/icons/tree-palm';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import type { DatedColumn } from '@/domain/layout/dated-week';
import { type DayOffPanel, fitPanelLabel, listDayOffPanels, PANEL_ICON_SIZE } from '@/domain/layout/day-off-panels';
import type { WeekLayout } from '@/domain/layout/week-layout';
import { describeClosure } from '@/domain/text/day-text';
import { joinText } from '@/domain/text/join-text';
import { getWeekday, type IsoDate } from '@/domain/time/date';
import { Icon } from '@/ui/Icon';
import { RADII } from '@/ui/theme/tokens';
import { useColors } from '@/ui/theme/use-colors';
import { useCompactFontScale } from '@/ui/use-font-scale';
import { useLocalizer } from '@/ui/use-localizer';

import { FittedLines } from './FittedLines';
import { getRectStyle, useGridSize } from './grid-context';

type DayOffLayerProps = {
  layout: WeekLayout<DatedColumn>;
  /** Without it the days off are read-only. */
  onPressDate?: (date: IsoDate) => void;
};

function Panel({ panel, onPressDate }: { panel: DayOffPanel } & Pick<DayOffLayerProps, 'onPressDate'>): ReactElement {
  const colors = useColors();
  const localizer = useLocalizer();
  const name = describeClosure(panel.closure, localizer);
  const label = fitPanelLabel(name, panel, useGridSize(), useCompactFontScale());
  return (
    <>
      <View style={getRectStyle(panel.rect)}>
        <View style={[styles.panel, { backgroundColor: colors.surface }]}>
          {panel.dates.map((date) => (
            <Pressable
              key={date}
              role={onPressDate ? 'button' : 'img'}
              aria-label={joinText([name, localizer.formatWeekday(getWeekday(date), 'long')], ', ')}
              disabled={!onPressDate}
              onPress={() => onPressDate?.(date)}
              style={({ pressed }) => [styles.date, pressed && { backgroundColor: colors.line }]}
            />
          ))}
        </View>
      </View>
      <View aria-hidden style={[getRectStyle(panel.labelRect), styles.label]}>
        {label.lines.length > 0 && <Icon icon={TreePalm} color="textSecondary" size={PANEL_ICON_SIZE} />}
        <FittedLines text={label} weight="bold" color={colors.textSecondary} />
      </View>
    </>
  );
}

export function DayOffLayer({ layout, onPressDate }: DayOffLayerProps): ReactElement[] {
  return listDayOffPanels(layout).map((panel) => (
    <Panel key={panel.dates[0]} panel={panel} onPressDate={onPressDate} />
  ));
}

const styles = StyleSheet.create({
  panel: { flex: 1, flexDirection: 'row', margin: 1.5, borderRadius: RADII.block, overflow: 'hidden' },
  date: { flex: 1 },
  label: { alignItems: 'center', justifyContent: 'center', gap: 4, pointerEvents: 'none' },
});
