import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Svg } from 'react-native-svg';

import { joinText } from '@/domain/text/join-text';
import { RADII } from '@/ui/theme/tokens';
import { ColorsContext } from '@/ui/theme/use-colors';
import { useLocalizer } from '@/ui/use-localizer';

import { LOCK_SCREEN_COLORS } from './appearance';
import { Arc } from './Arc';
import { Backdrop } from './Backdrop';
import type { PreviewProps } from './preview-props';
import { FittedWidgetText, WidgetText } from './WidgetText';

const CIRCLE_SIZE = 58;
const RING = { center: CIRCLE_SIZE / 2, radius: 26.5, thickness: 5 };

/** The inline, rectangular and circular lock-screen families around the system clock. */
export function IosLockScene({
  preview: { entry, labels, minute, rows, timer, timetable },
}: PreviewProps): ReactElement {
  const { formatShortTime } = useLocalizer();
  return (
    <ColorsContext value={LOCK_SCREEN_COLORS}>
      <Backdrop>
        <View style={styles.content}>
          <WidgetText isBold size={14}>
            {entry.inlineText}
          </WidgetText>
          <WidgetText isBold size={66}>
            {formatShortTime(minute)}
          </WidgetText>
          <View style={styles.accessories}>
            <View style={styles.rectangle}>
              <WidgetText isBold size={15}>
                {joinText([timetable.label, entry.title])}
              </WidgetText>
              <View style={styles.line}>
                <WidgetText size={14} color="text" style={styles.location}>
                  {entry.subtitle}
                </WidgetText>
                {timer && entry.subtitle !== '' && (
                  <WidgetText size={14} color="text" style={styles.separator}>
                    ·
                  </WidgetText>
                )}
                <View>
                  <WidgetText size={14} color="text">
                    {timer?.phrase}
                  </WidgetText>
                </View>
              </View>
              <WidgetText size={14}>{timer ? entry.footer : joinText([entry.dayText, entry.timeText], ' ')}</WidgetText>
            </View>
            {entry.phase !== 'vacation' && (
              <View style={styles.circle}>
                <WidgetText isBold size={21}>
                  {rows.length}
                </WidgetText>
                <WidgetText size={11} color="text">
                  {labels.countCaption}
                </WidgetText>
              </View>
            )}
            {timer && (
              <View style={styles.circle}>
                <Svg width={CIRCLE_SIZE} height={CIRCLE_SIZE} style={StyleSheet.absoluteFill}>
                  <Arc {...RING} color={LOCK_SCREEN_COLORS.surface} />
                  <Arc {...RING} sweepAngle={360 * (1 - timer.progress)} color={LOCK_SCREEN_COLORS.text} />
                </Svg>
                <FittedWidgetText text={timer.digits} width={42} height={16} maxFontSize={13} minFontSize={8} />
              </View>
            )}
          </View>
        </View>
      </Backdrop>
    </ColorsContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, alignItems: 'center', paddingHorizontal: 22 },
  accessories: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: 12 },
  rectangle: { flex: 1, gap: 1 },
  line: { flexDirection: 'row' },
  location: { flexShrink: 1 },
  separator: { flexShrink: 0, marginHorizontal: 3 },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: LOCK_SCREEN_COLORS.surface,
  },
});
