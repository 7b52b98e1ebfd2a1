import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { joinText } from '@/domain/text/join-text';

import { WIDE_CONTENT_WIDTH } from './appearance';
import type { PreviewProps } from './preview-props';
import { PreviewBlock } from './PreviewBlock';
import { WidgetHeader } from './WidgetHeader';
import { WidgetText } from './WidgetText';

const BAR_SIZE = { width: WIDE_CONTENT_WIDTH, height: 48 };

export function TimelineWidget({ preview }: PreviewProps): ReactElement {
  const { entry, labels, timetable, timer } = preview;
  const nextTemplate = entry.nextTemplateIndex === null ? undefined : timetable.templates[entry.nextTemplateIndex];
  const { rangeText, ticks } = nextTemplate ?? preview.template;
  const rows = nextTemplate ? preview.boardRows : preview.rows;

  return (
    <>
      <WidgetHeader heading={timer ? labels.today : entry.heading} detail={joinText([timetable.label, rangeText])} />
      <View style={styles.summary}>
        <WidgetText isBold size={17} style={styles.headline}>
          {entry.headline}
        </WidgetText>
        <WidgetText isBold size={14}>
          {timer ? timer.phrase : joinText([entry.dayText, entry.timeText], ' ')}
        </WidgetText>
      </View>
      <View style={BAR_SIZE}>
        {rows.map(({ row, status }) => (
          <PreviewBlock
            key={row.sessionId}
            block={{ ...row, top: 0, height: 1 }}
            parentSize={BAR_SIZE}
            isMuted={status === 'done'}
            isCurrent={status === 'current'}
          />
        ))}
      </View>
      <View style={styles.axis}>
        {ticks.map(({ text, left }) => (
          <WidgetText key={left} size={10.5} style={[styles.tick, { left: left * BAR_SIZE.width }]}>
            {text}
          </WidgetText>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  headline: { flex: 1 },
  axis: { height: 13 },
  tick: { position: 'absolute' },
});
