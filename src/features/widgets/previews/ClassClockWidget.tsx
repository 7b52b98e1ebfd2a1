import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Svg } from 'react-native-svg';

import { useColors } from '@/ui/theme/use-colors';

import { WIDGET_SIZES } from './appearance';
import { Arc } from './Arc';
import type { PreviewProps } from './preview-props';
import { FittedWidgetText, WidgetText } from './WidgetText';

const RING = { center: WIDGET_SIZES.small.width / 2, radius: 62, thickness: 11 };
const CURRENT_THICKNESS = 17;
const CENTER_WIDTH = 76;
const DIAL_NUMERALS = [
  { text: '12', translateX: 0, translateY: -46 },
  { text: '3', translateX: 47, translateY: 0 },
  { text: '6', translateX: 0, translateY: 46 },
  { text: '9', translateX: -47, translateY: 0 },
];

export function ClassClockWidget({ preview: { entry, rows, timer, timetable } }: PreviewProps): ReactElement {
  const colors = useColors();
  // Classes 12 hours apart share an arc, so the soonest is drawn last.
  const arcs = [...rows.slice(0, entry.doneCount), ...rows.slice(entry.doneCount).reverse()];
  const captions = [timetable.label, entry.dayText].filter(Boolean);

  return (
    <View style={[StyleSheet.absoluteFill, styles.dial]}>
      <Svg {...WIDGET_SIZES.small} style={StyleSheet.absoluteFill}>
        <Arc {...RING} color={colors.surface} />
        {arcs.map(({ row, status }) => (
          <Arc
            key={row.sessionId}
            {...RING}
            startAngle={row.startAngle}
            sweepAngle={row.sweepAngle}
            color={row.color}
            thickness={status === 'current' ? CURRENT_THICKNESS : RING.thickness}
          />
        ))}
      </Svg>
      {DIAL_NUMERALS.map(({ text, translateX, translateY }) => (
        <WidgetText key={text} size={9} style={[styles.numeral, { transform: [{ translateX }, { translateY }] }]}>
          {text}
        </WidgetText>
      ))}
      {captions.map((caption, index) => (
        <WidgetText key={index} isBold size={9.5} color="accent" style={styles.caption}>
          {caption}
        </WidgetText>
      ))}
      <FittedWidgetText
        text={timer ? timer.digits : entry.timeText}
        width={CENTER_WIDTH}
        height={27}
        maxFontSize={22}
        minFontSize={12}
      />
      <WidgetText
        isBold
        size={10.5}
        color="textSecondary"
        numberOfLines={captions.length > 1 ? 1 : 2}
        style={styles.caption}
      >
        {entry.title}
      </WidgetText>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { alignItems: 'center', justifyContent: 'center' },
  numeral: { position: 'absolute' },
  caption: { maxWidth: CENTER_WIDTH, textAlign: 'center' },
});
