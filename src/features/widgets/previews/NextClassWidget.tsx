import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { joinText } from '@/domain/text/join-text';
import { useAdapters } from '@/platform/adapters-context';
import { RADII } from '@/ui/theme/tokens';
import { useColors } from '@/ui/theme/use-colors';

import { SMALL_CONTENT_WIDTH } from './appearance';
import type { PreviewProps } from './preview-props';
import { useTimer } from './use-timer';
import { WidgetHeader } from './WidgetHeader';
import { WidgetTag } from './WidgetTag';
import { FittedWidgetText, WidgetText } from './WidgetText';

const TIMER_WIDTH = 102;

function LargeTime({ preview }: PreviewProps): ReactElement {
  const timer = useTimer(preview);
  return (
    <FittedWidgetText
      text={timer ? timer.digits : preview.entry.timeText}
      width={timer ? TIMER_WIDTH : SMALL_CONTENT_WIDTH}
      height={32}
      maxFontSize={26}
      minFontSize={18}
    />
  );
}

function ProgressFill({ preview }: PreviewProps): ReactElement {
  const colors = useColors();
  const progress = useTimer(preview)?.progress ?? 0;
  return <View style={[styles.bar, { width: `${progress * 100}%`, backgroundColor: colors.accent }]} />;
}

export function NextClassWidget({ preview }: PreviewProps): ReactElement {
  const { entry, contextText, timetable, scheduleTemplate } = preview;
  const { countdown } = entry;
  const colors = useColors();
  // An Android widget cannot animate a bar, so it prints the time that the countdown runs to.
  const hasProgressBar = useAdapters().deviceInfo.platform === 'ios';
  const periodText = countdown && entry.periodText;
  return (
    <>
      <View style={styles.group}>
        <WidgetHeader heading={entry.heading} detail={countdown ? contextText || periodText : timetable.label} />
        <FittedWidgetText
          text={entry.title}
          width={SMALL_CONTENT_WIDTH}
          height={30}
          maxFontSize={18}
          minFontSize={12}
        />
        <View style={styles.subtitle}>
          <WidgetTag text={entry.tagText} />
          <WidgetText style={styles.subtitleText}>
            {joinText([entry.subtitle, entry.note, contextText && periodText])}
          </WidgetText>
        </View>
      </View>
      <View style={styles.group}>
        <View style={styles.timer}>
          {countdown?.prefix ? <WidgetText size={13}>{countdown.prefix.trim()}</WidgetText> : null}
          <LargeTime preview={preview} />
          {countdown?.suffix ? <WidgetText size={13}>{countdown.suffix.trim()}</WidgetText> : null}
        </View>
        {countdown && !hasProgressBar && (
          <WidgetText isBold size={11.5} color="accent">
            {entry.timeText}
          </WidgetText>
        )}
        {countdown && hasProgressBar && (
          <View style={[styles.bar, styles.track, { backgroundColor: colors.line }]}>
            <ProgressFill preview={preview} />
          </View>
        )}
        <WidgetText size={11.5}>
          {countdown ? entry.footer : joinText([entry.dayText, scheduleTemplate.rotationText])}
        </WidgetText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: 2 },
  subtitle: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  subtitleText: { flex: 1 },
  timer: { flexDirection: 'row', alignItems: 'baseline', gap: 4 },
  bar: { height: 4, borderRadius: RADII.pill },
  track: { marginBottom: 3 },
});
