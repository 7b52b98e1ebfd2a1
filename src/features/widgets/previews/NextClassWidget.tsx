import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII } from '@/ui/theme/tokens';
import { useColors } from '@/ui/theme/use-colors';

import { SMALL_CONTENT_WIDTH } from './appearance';
import type { PreviewProps } from './preview-props';
import { WidgetHeader } from './WidgetHeader';
import { FittedWidgetText, WidgetText } from './WidgetText';

export function NextClassWidget({ preview: { entry, timetable, timer } }: PreviewProps): ReactElement {
  const colors = useColors();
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
        <WidgetText isBold size={26}>
          {timer && (
            <WidgetText size={13} style={styles.affix}>
              {timer.prefix}
            </WidgetText>
          )}
          {timer ? timer.digits : entry.timeText}
          {timer && (
            <WidgetText size={13} style={styles.affix}>
              {timer.suffix}
            </WidgetText>
          )}
        </WidgetText>
        {timer && (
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
  // A nested text's line height applies to its whole line.
  affix: { lineHeight: 31 },
  bar: { height: 4, borderRadius: RADII.pill },
  track: { marginBottom: 3 },
});
