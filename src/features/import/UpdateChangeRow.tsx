import CalendarRange from 'lucide-react-native/icons/calendar-range';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ChangeRow } from '@/domain/import/update/session-changes';
import { joinText } from '@/domain/text/join-text';
import { ClassSummary, ReplacedText } from '@/ui/ClassSummary';
import { Icon } from '@/ui/Icon';
import { Tag } from '@/ui/Tag';
import { Text } from '@/ui/Text';
import { useCompactFontScale, useIsLargeText } from '@/ui/use-font-scale';

/** Fits `오전 10:00` at the default text size. */
const PLACEMENT_WIDTH = 62;

export function UpdateChangeRow({ change }: { change: ChangeRow }): ReactElement {
  const { status, dayText, timeText, title, previousText, text, color } = change;
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const placementWidth = PLACEMENT_WIDTH * useCompactFontScale();
  const isRemoved = status === 'removed';
  const statusText = t(`update.status.${status}`);
  const spokenPreviousText = previousText && t('update.previously', { text: previousText });

  return (
    <View
      accessible
      role="group"
      aria-label={joinText([statusText, title, dayText, timeText, text, spokenPreviousText], ', ')}
      style={styles.row}
    >
      {!isLargeText && (
        <View style={{ width: placementWidth }}>
          {color === null ? (
            <Icon icon={CalendarRange} color="textSecondary" size={20} />
          ) : (
            <>
              <Text variant="captionBold">{dayText}</Text>
              <Text variant="caption" color="textSecondary">
                {timeText}
              </Text>
            </>
          )}
        </View>
      )}
      <ClassSummary
        overline={isLargeText ? joinText([statusText, joinText([dayText, timeText], ' ')]) : undefined}
        title={title}
        color={color}
        isStruckThrough={isRemoved}
      >
        <View style={styles.details}>
          {previousText !== '' && <ReplacedText text={previousText} />}
          {text !== '' && (
            <Text variant="caption" color="textSecondary" style={styles.detail}>
              {text}
            </Text>
          )}
        </View>
      </ClassSummary>
      {!isLargeText && <Tag label={statusText} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 7 },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 5 },
  detail: { flexShrink: 1 },
});
