import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII } from '@/ui/theme/tokens';
import { useColors } from '@/ui/theme/use-colors';

import { WIDE_CONTENT_WIDTH } from './appearance';
import type { PreviewProps } from './preview-props';
import { PreviewBlock } from './PreviewBlock';
import { WidgetHeader } from './WidgetHeader';
import { WidgetText } from './WidgetText';

const GRID_SIZE = { width: WIDE_CONTENT_WIDTH, height: 276 };

export function WeekWidget({ preview: { week, grid, rows, template, timetable } }: PreviewProps): ReactElement {
  const colors = useColors();
  const currentRow = rows.find(({ status }) => status === 'current')?.row;

  return (
    <>
      <WidgetHeader heading={week.heading} detail={timetable.title} />
      <View style={styles.columns}>
        {grid.columns.map(({ weekday, text }) => {
          const isToday = weekday === template.weekday;
          return (
            <View key={weekday} style={[styles.weekday, isToday && { backgroundColor: colors.accent }]}>
              <WidgetText isBold={isToday} color={isToday ? 'onAccent' : 'textSecondary'}>
                {text}
              </WidgetText>
            </View>
          );
        })}
      </View>
      <View style={GRID_SIZE}>
        {grid.blocks.map((block, index) => (
          <PreviewBlock
            key={block.sessionId}
            block={block}
            parentSize={GRID_SIZE}
            isMuted={week.cancelledBlockIndexes.includes(index)}
            isCurrent={block.sessionId === currentRow?.sessionId}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', justifyContent: 'space-around' },
  weekday: { width: 42, height: 21, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
