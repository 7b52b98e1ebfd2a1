import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { truncateText } from '@/domain/layout/wrap-text';
import { joinText } from '@/domain/text/join-text';
import type { WidgetRow } from '@/domain/widgets/snapshot-format';
import { BLOCK_INSET, MIN_BLOCK_FONT_SIZE } from '@/domain/widgets/week-blocks';

import { WIDE_CONTENT_WIDTH } from './appearance';
import { TimerPhrase } from './LiveText';
import type { PreviewProps } from './preview-props';
import { PreviewBlock } from './PreviewBlock';
import { WidgetHeader } from './WidgetHeader';
import { WidgetTag } from './WidgetTag';
import { WidgetText } from './WidgetText';

const BAR_SIZE = { width: WIDE_CONTENT_WIDTH, height: 48 };

/** Like the system, this cuts a word that is wider than its block instead of hyphenating it. Korean wraps instead. */
function truncateWords({ subject, width }: WidgetRow): string {
  const maxWidthEm = (width * BAR_SIZE.width - BLOCK_INSET.width) / MIN_BLOCK_FONT_SIZE;
  return subject.replace(/[a-z\u00c0-\u052f]+/gi, (word) => truncateText(word, maxWidthEm, 'bold'));
}

export function TimelineWidget({ preview }: PreviewProps): ReactElement {
  const { entry, labels, contextText, scheduleTemplate } = preview;
  const { rangeText, ticks } = scheduleTemplate;
  const rows = preview.scheduleRows.filter(({ row }) => !row.isCancelled);

  return (
    <>
      <WidgetHeader
        heading={entry.countdown ? labels.today : entry.heading}
        detail={joinText([contextText, rangeText])}
      />
      <View style={styles.summary}>
        <WidgetTag text={entry.tagText} />
        <WidgetText isBold size={17} style={styles.headline}>
          {joinText([entry.title, entry.subtitle])}
        </WidgetText>
        <WidgetText isBold size={14}>
          {entry.countdown ? <TimerPhrase preview={preview} /> : joinText([entry.dayText, entry.timeText], ' ')}
        </WidgetText>
      </View>
      <View style={BAR_SIZE}>
        {rows.map(({ row, status }, index) => (
          <PreviewBlock
            key={index}
            block={{
              ...row,
              title: truncateWords(row),
              style: status === 'done' ? 'muted' : 'filled',
              caption: '',
              isMarked: row.tagText !== '' || row.note !== '',
            }}
            parentSize={BAR_SIZE}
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
  summary: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  headline: { flex: 1 },
  axis: { height: 13 },
  tick: { position: 'absolute' },
});
