import { type PropsWithChildren, type ReactElement, useEffect, useMemo, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import type { GridRect, WeekLayout } from '@/domain/layout/week-layout';
import type { Weekday } from '@/domain/time/date';
import { MIN_TOUCH_SIZE } from '@/ui/theme/tokens';
import { useCompactFontScale } from '@/ui/use-font-scale';
import { useLayoutSize } from '@/ui/use-layout-size';

import { GridSizeContext } from './grid-context';
import { ColumnLines, RowAxis, WeekdayHeader } from './GridFrame';

const AXIS_WIDTH = 38;
const RIGHT_MARGIN = 4;
const REVEAL_MARGIN = 24;
/** A narrower column, at the default text size, has space for only the initial of its weekday. */
const MIN_WIDTH_FOR_SHORT_WEEKDAY = 34;

type WeekGridProps = PropsWithChildren<{
  layout: WeekLayout<unknown>;
  todayWeekday?: Weekday;
  /** The grid scrolls down to this rectangle when it lies below the first screenful. */
  revealedRect?: GridRect;
}>;

/** The axes and lines of a week. It fills its parent, and scrolls when rows would be too short. `children` are layers. */
export function WeekGrid({ layout, todayWeekday, revealedRect, children }: WeekGridProps): ReactElement {
  const frame = useSafeAreaFrame();
  const [viewportSize, handleLayout] = useLayoutSize();
  const fontScale = Math.max(1, useCompactFontScale());
  const axisWidth = Math.round(AXIS_WIDTH * fontScale);
  const minRowHeight = MIN_TOUCH_SIZE * fontScale;

  const width = (viewportSize ?? frame).width - axisWidth - RIGHT_MARGIN;
  const height = Math.max(viewportSize?.height ?? 0, layout.totalWeight * minRowHeight);
  const bodySize = useMemo(() => ({ width, height }), [width, height]);

  const scrollViewRef = useRef<ScrollView>(null);
  const revealedBottom = revealedRect ? (revealedRect.top + revealedRect.height) * height : 0;
  const scrollOffset = Math.round(revealedBottom - (viewportSize?.height ?? height));
  useEffect(() => {
    if (scrollOffset > 0) scrollViewRef.current?.scrollTo({ y: scrollOffset + REVEAL_MARGIN, animated: false });
  }, [scrollOffset]);

  return (
    <View style={styles.grid}>
      <View style={{ marginLeft: axisWidth, marginRight: RIGHT_MARGIN }}>
        <WeekdayHeader
          columns={layout.columns}
          todayWeekday={todayWeekday}
          weekdayFormat={width / layout.columns.length / fontScale < MIN_WIDTH_FOR_SHORT_WEEKDAY ? 'narrow' : 'short'}
        />
      </View>
      <ScrollView
        ref={scrollViewRef}
        nestedScrollEnabled
        onLayout={handleLayout}
        alwaysBounceVertical={false}
        tabIndex={0}
        style={styles.grid}
      >
        <View style={{ height }}>
          <RowAxis rows={layout.rows} axisWidth={axisWidth} />
          <View style={[styles.body, { left: axisWidth }]}>
            <ColumnLines columns={layout.columns} />
            <GridSizeContext value={bodySize}>{children}</GridSizeContext>
          </View>
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1 },
  body: { position: 'absolute', top: 0, bottom: 0, right: RIGHT_MARGIN },
});
