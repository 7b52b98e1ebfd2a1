import { type PropsWithChildren, type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Size } from '@/domain/layout/fit-text';
import type { GridRect, WeekLayout } from '@/domain/layout/week-layout';
import { MIN_TOUCH_SIZE } from '@/ui/theme/tokens';
import { useCompactFontScale } from '@/ui/use-font-scale';

import { GridSizeContext } from './grid-context';
import { ColumnLines, RowAxis } from './GridLines';
import { useMeasuredSize } from './use-measured-size';

const AXIS_WIDTH = 38;
const RIGHT_MARGIN = 4;

type GridBodyProps = PropsWithChildren<{
  layout: WeekLayout;
  /** The grid scrolls down to this rectangle when it lies below the first screenful. */
  revealedRect?: GridRect;
}>;

function useAxisScale(): number {
  return Math.max(1, useCompactFontScale());
}

function GridBody({ layout, revealedRect, viewport, children }: GridBodyProps & { viewport: Size }): ReactElement {
  const axisScale = useAxisScale();
  const axisWidth = AXIS_WIDTH * axisScale;
  const width = viewport.width - axisWidth - RIGHT_MARGIN;
  const height = Math.max(viewport.height, layout.totalWeight * MIN_TOUCH_SIZE * axisScale);

  const scrollViewRef = useRef<ScrollView>(null);
  const revealedBottom = revealedRect ? (revealedRect.top + revealedRect.height) * height : 0;
  const scrollOffset = Math.round(revealedBottom - viewport.height);
  useEffect(() => {
    if (scrollOffset > 0) scrollViewRef.current?.scrollTo({ y: scrollOffset + MIN_TOUCH_SIZE / 2, animated: false });
  }, [scrollOffset]);

  return (
    <ScrollView ref={scrollViewRef} nestedScrollEnabled alwaysBounceVertical={false}>
      <View style={{ height }}>
        <RowAxis rows={layout.rows} axisWidth={axisWidth} />
        <View style={[styles.layers, { left: axisWidth }]}>
          <ColumnLines columnCount={layout.columns.length} />
          <GridSizeContext value={{ width, height }}>{children}</GridSizeContext>
        </View>
      </View>
    </ScrollView>
  );
}

/**
 * The axes and lines of a week. It fills its parent, and scrolls when rows would be too short. `headings` has one
 * flexible element per column. `children` are layers, which mount once the grid's size is known.
 */
export function WeekGrid({ headings, ...bodyProps }: GridBodyProps & { headings: ReactNode }): ReactElement {
  const viewportRef = useRef<View>(null);
  const [viewport, handleLayout] = useMeasuredSize(viewportRef);
  const axisWidth = AXIS_WIDTH * useAxisScale();
  return (
    <View style={styles.fill}>
      <View style={[styles.headings, { marginLeft: axisWidth }]}>{headings}</View>
      <View ref={viewportRef} onLayout={handleLayout} style={styles.fill}>
        {viewport && <GridBody {...bodyProps} viewport={viewport} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  headings: { flexDirection: 'row', marginRight: RIGHT_MARGIN },
  layers: { position: 'absolute', top: 0, bottom: 0, right: RIGHT_MARGIN },
});
