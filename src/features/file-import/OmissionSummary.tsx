import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { groupByKey } from '@/domain/common/group-by-key';
import type { TitleNotice } from '@/domain/import/notice-list';
import { MIN_DURATION_MIN } from '@/domain/timetable/limits';
import { Text } from '@/ui/Text';
import { RADII } from '@/ui/theme/tokens';
import { useColors } from '@/ui/theme/use-colors';

/** Shows each reason in `notices` with the first event that it applies to. */
export function OmissionSummary({ notices }: { notices: TitleNotice[] }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const groups = [...groupByKey(notices, ({ reason }) => reason).values()];

  return (
    <View style={[styles.card, { backgroundColor: colors.surface }]}>
      {groups.map((group) => {
        const [notice] = group;
        const title = notice.title || t('importReview.untitled');
        return (
          <View key={notice.reason} accessible>
            <Text variant="captionBold">{t(`importReview.reasons.${notice.reason}`, { min: MIN_DURATION_MIN })}</Text>
            <Text variant="caption" color="textSecondary">
              {group.length > 1 ? t('fileImport.moreTitles', { title, total: group.length - 1 }) : title}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, padding: 16, marginBottom: 6, borderRadius: RADII.card },
});
