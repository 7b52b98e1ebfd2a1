import CalendarRange from 'lucide-react-native/icons/calendar-range';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ChangeRow } from '@/domain/import/update/session-changes';
import { joinText } from '@/domain/text/join-text';
import { Icon } from '@/ui/Icon';
import { Tag } from '@/ui/Tag';
import { Text } from '@/ui/Text';
import { RADII } from '@/ui/theme/tokens';
import { useColors } from '@/ui/theme/use-colors';
import { useCompactFontScale, useIsLargeText } from '@/ui/use-font-scale';

/** Fits `오전 10:00` at the default text size. */
const PLACEMENT_WIDTH = 62;

export function UpdateChangeRow({ change }: { change: ChangeRow }): ReactElement {
  const { status, dayText, timeText, title, previousText, text, color } = change;
  const { t } = useTranslation();
  const colors = useColors();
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
      <View style={[styles.colorBar, { backgroundColor: color && !isRemoved ? color : colors.line }]} />
      <View style={styles.text}>
        {isLargeText && <Text variant="caption">{joinText([statusText, joinText([dayText, timeText], ' ')])}</Text>}
        <Text variant="bodyBold" color={isRemoved ? 'textSecondary' : 'text'} style={isRemoved && styles.struckThrough}>
          {title}
        </Text>
        <View style={styles.details}>
          {previousText !== '' && (
            <Text variant="caption" color="textSecondary" style={[styles.detail, styles.struckThrough]}>
              {previousText}
            </Text>
          )}
          {text !== '' && (
            <Text variant="caption" color="textSecondary" style={styles.detail}>
              {text}
            </Text>
          )}
        </View>
      </View>
      {!isLargeText && <Tag label={statusText} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 7 },
  colorBar: { width: 4, alignSelf: 'stretch', marginVertical: 3, borderRadius: RADII.pill },
  text: { flex: 1 },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 5 },
  detail: { flexShrink: 1 },
  struckThrough: { textDecorationLine: 'line-through' },
});
