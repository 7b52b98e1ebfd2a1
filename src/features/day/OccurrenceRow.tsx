import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Occurrence } from '@/domain/schedule/types';
import { joinText } from '@/domain/text/join-text';
import { describeOccurrence, describeReplacedDetails, listOccurrenceTags } from '@/domain/text/occurrence-text';
import { getEndMin } from '@/domain/time/minutes';
import { ClassSummary, ReplacedText } from '@/ui/ClassSummary';
import { Tag } from '@/ui/Tag';
import { CompactText, Text } from '@/ui/Text';
import { PAGE_MARGIN } from '@/ui/theme/tokens';
import { Touchable } from '@/ui/Touchable';
import { useCompactFontScale, useIsLargeText } from '@/ui/use-font-scale';
import { useLocalizer } from '@/ui/use-localizer';

const TIME_COLUMN_WIDTHS = { hour24: 44, hour12: 72 };

function TimeColumn({ occurrence }: { occurrence: Occurrence }): ReactElement {
  const { formatTime, uses24HourClock } = useLocalizer();
  const minWidth = TIME_COLUMN_WIDTHS[uses24HourClock ? 'hour24' : 'hour12'] * useCompactFontScale();
  return (
    <View style={[styles.times, { minWidth }]}>
      <CompactText variant="labelBold">{formatTime(occurrence.startMin)}</CompactText>
      <CompactText variant="caption" color="textSecondary">
        {formatTime(getEndMin(occurrence))}
      </CompactText>
    </View>
  );
}

/** What the date replaces is struck through, before the location, teacher and notes. */
function DetailText({ occurrence }: { occurrence: Occurrence }): ReactElement | null {
  const localizer = useLocalizer();
  const { status, location, teacher, dateNote, note } = occurrence;
  const replacedText = describeReplacedDetails(occurrence, localizer);
  const details = joinText(
    status === 'cancelled'
      ? [localizer.translate('week.tags.cancelled'), dateNote]
      : [location, teacher, dateNote, note],
  );
  if (replacedText + details === '') return null;
  return (
    <Text variant="caption" color="textSecondary">
      {replacedText !== '' && (
        <>
          <ReplacedText text={replacedText} />{' '}
        </>
      )}
      {details}
    </Text>
  );
}

export function OccurrenceRow({ occurrence, onPress }: { occurrence: Occurrence; onPress: () => void }): ReactElement {
  const localizer = useLocalizer();
  const isStacked = useIsLargeText();
  const { subject, teacher, note, color } = occurrence;
  const isCancelled = occurrence.status === 'cancelled';
  const tags = !isCancelled && (
    <View style={styles.tags}>
      {listOccurrenceTags(occurrence, localizer).map((label) => (
        <Tag key={label} label={label} />
      ))}
    </View>
  );

  return (
    <Touchable
      aria-label={joinText([describeOccurrence(occurrence, '', localizer), teacher, note], ', ')}
      onPress={onPress}
      style={styles.row}
    >
      {!isStacked && <TimeColumn occurrence={occurrence} />}
      <ClassSummary title={subject} color={color} isStruckThrough={isCancelled}>
        {isStacked && <Text variant="caption">{localizer.formatTimeRange(occurrence)}</Text>}
        <DetailText occurrence={occurrence} />
        {isStacked && tags}
      </ClassSummary>
      {!isStacked && tags}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: 10,
    paddingVertical: 5,
    paddingHorizontal: PAGE_MARGIN,
    marginHorizontal: -PAGE_MARGIN,
  },
  times: { gap: 1, paddingTop: 1 },
  tags: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
