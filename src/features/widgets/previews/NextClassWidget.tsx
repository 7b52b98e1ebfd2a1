import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAdapters } from '@/platform/adapters-context';
import { RADII } from '@/ui/theme/tokens';
import { useColors } from '@/ui/theme/use-colors';

import { SMALL_CONTENT_WIDTH } from './appearance';
import type { PreviewProps } from './preview-props';
import { WidgetHeader } from './WidgetHeader';
import { FittedWidgetText, WidgetText } from './WidgetText';

const TIMER_WIDTH = 102;

export function NextClassWidget({ preview: { entry, timetable, timer } }: PreviewProps): ReactElement {
  const colors = useColors();
  // An Android widget cannot animate a bar, so it prints the time that the countdown runs to.
  const hasProgressBar = useAdapters().deviceInfo.platform === 'ios';
  return (
    <>
      <View style={styles.group}>
        <WidgetHeader heading={entry.heading} detail={timetable.label ?? entry.periodText} />
        <FittedWidgetText
          text={entry.title}
          width={SMALL_CONTENT_WIDTH}
          height={30}
          maxFontSize={18}
          minFontSize={12}
        />
        <WidgetText>{entry.subtitle}</WidgetText>
      </View>
      <View style={styles.group}>
        <View style={styles.timer}>
          {timer?.prefix ? <WidgetText size={13}>{timer.prefix.trim()}</WidgetText> : null}
          <FittedWidgetText
            text={timer ? timer.digits : entry.timeText}
            width={timer ? TIMER_WIDTH : SMALL_CONTENT_WIDTH}
            height={32}
            maxFontSize={26}
            minFontSize={18}
          />
          {timer?.suffix ? <WidgetText size={13}>{timer.suffix.trim()}</WidgetText> : null}
        </View>
        {timer && !hasProgressBar && (
          <WidgetText isBold size={11.5} color="accent">
            {entry.timeText}
          </WidgetText>
        )}
        {timer && hasProgressBar && (
          <View style={[styles.bar, styles.track, { backgroundColor: colors.line }]}>
            <View style={[styles.bar, { width: `${timer.progress * 100}%`, backgroundColor: colors.accent }]} />
          </View>
        )}
        <WidgetText size={11.5}>{timer ? entry.footer : entry.dayText}</WidgetText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: 2 },
  timer: { flexDirection: 'row', alignItems: 'baseline', gap: 4 },
  bar: { height: 4, borderRadius: RADII.pill },
  track: { marginBottom: 3 },
});
