import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Svg } from 'react-native-svg';

import { joinText } from '@/domain/text/join-text';
import { RADII } from '@/ui/theme/tokens';

import { LOCK_SCREEN_COLORS } from './appearance';
import { Arc } from './Arc';
import { TimerPhrase } from './LiveText';
import type { PreviewProps } from './preview-props';
import { useTimer } from './use-timer';
import { FittedWidgetText, WidgetText } from './WidgetText';

const CIRCLE_SIZE = 58;
const RING = { center: CIRCLE_SIZE / 2, radius: 27, thickness: 4 };

export function NextClassAccessory({ preview }: PreviewProps): ReactElement {
  const { entry, contextText } = preview;
  const detail = joinText([entry.tagText, entry.subtitle]);
  return (
    <View style={styles.rectangle}>
      <View style={styles.line}>
        <WidgetText isBold size={15} style={styles.title}>
          {entry.title}
        </WidgetText>
        <WidgetText style={styles.context}>{contextText}</WidgetText>
      </View>
      <View style={styles.line}>
        <WidgetText size={13} color="text" style={styles.detail}>
          {detail}
        </WidgetText>
        {entry.countdown && (
          <WidgetText size={13} color="text" style={styles.timer}>
            {detail && '\u00a0· '}
            <TimerPhrase preview={preview} />
          </WidgetText>
        )}
      </View>
      <WidgetText size={13}>
        {entry.countdown ? entry.footer : joinText([entry.dayText, entry.timeText], ' ')}
      </WidgetText>
    </View>
  );
}

export function ClassCountAccessory({ preview: { rows, template, labels } }: PreviewProps): ReactElement {
  return (
    <View style={styles.circle}>
      {template.rotationText !== '' && (
        <WidgetText isBold size={9} color="text">
          {template.rotationText}
        </WidgetText>
      )}
      <WidgetText isBold size={template.rotationText ? 17 : 21}>
        {rows.length}
      </WidgetText>
      <WidgetText size={10} color="text">
        {labels.countCaption}
      </WidgetText>
    </View>
  );
}

export function ClassClockAccessory({ preview }: PreviewProps): ReactElement | null {
  const timer = useTimer(preview);
  if (!timer) return null;
  return (
    <View style={styles.circle}>
      <Svg width={CIRCLE_SIZE} height={CIRCLE_SIZE} style={StyleSheet.absoluteFill}>
        <Arc {...RING} color={LOCK_SCREEN_COLORS.surface} />
        <Arc {...RING} sweepAngle={360 * (1 - timer.progress)} color={LOCK_SCREEN_COLORS.text} />
      </Svg>
      <WidgetText size={8.5} color="text">
        {preview.timerCaption}
      </WidgetText>
      <FittedWidgetText text={timer.digits} width={40} height={16} maxFontSize={13} minFontSize={8} />
    </View>
  );
}

const styles = StyleSheet.create({
  rectangle: { flex: 1, gap: 1 },
  line: { flexDirection: 'row', alignItems: 'baseline' },
  title: { flex: 1 },
  context: { maxWidth: '50%', marginLeft: 4 },
  detail: { flexShrink: 1 },
  timer: { flexShrink: 0 },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: LOCK_SCREEN_COLORS.surface,
  },
});
