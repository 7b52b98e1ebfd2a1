import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Svg } from 'react-native-svg';

import { joinText } from '@/domain/text/join-text';
import { useColors } from '@/ui/theme/use-colors';

import { WIDGET_SIZES } from './appearance';
import { Arc } from './Arc';
import type { PreviewProps } from './preview-props';
import { useTimer } from './use-timer';
import { FittedWidgetText, WidgetText } from './WidgetText';

const RING = { center: WIDGET_SIZES.small.width / 2, radius: 62, thickness: 11 };
const CURRENT_THICKNESS = 17;
const CENTER_WIDTH = 76;
const DRAWING_ORDER = ['done', 'later', 'next', 'ongoing', 'current'];
const DIAL_NUMERALS = [
  { text: '12', translateX: 0, translateY: -46 },
  { text: '3', translateX: 47, translateY: 0 },
  { text: '6', translateX: 0, translateY: 46 },
  { text: '9', translateX: -47, translateY: 0 },
];

function LargeTime({ preview }: PreviewProps): ReactElement {
  const text = useTimer(preview)?.digits ?? preview.entry.timeText;
  return <FittedWidgetText text={text} width={CENTER_WIDTH} height={27} maxFontSize={22} minFontSize={12} />;
}

export function ClassClockWidget({ preview }: PreviewProps): ReactElement {
  const { entry, rows, contextText, timerCaption } = preview;
  const colors = useColors();
  // Classes 12 hours apart share an arc, so the soonest is drawn last.
  const arcs = DRAWING_ORDER.flatMap((drawnStatus) => rows.filter(({ status }) => status === drawnStatus).reverse());
  const detail = joinText([entry.tagText, contextText]);

  return (
    <View style={[StyleSheet.absoluteFill, styles.dial]}>
      <Svg {...WIDGET_SIZES.small} style={StyleSheet.absoluteFill}>
        <Arc {...RING} color={colors.surface} />
        {arcs.map(({ row, status }, index) => (
          <Arc
            key={index}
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
      {detail !== '' && (
        <WidgetText size={9.5} style={styles.caption}>
          {detail}
        </WidgetText>
      )}
      <WidgetText isBold size={9.5} color="accent" style={styles.caption}>
        {timerCaption || entry.dayText}
      </WidgetText>
      <LargeTime preview={preview} />
      <WidgetText isBold size={10.5} color="textSecondary" numberOfLines={detail ? 1 : 2} style={styles.caption}>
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
