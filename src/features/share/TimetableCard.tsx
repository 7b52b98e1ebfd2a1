import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getSharedSchedule } from '@/domain/formats/link/shared-schedule';
import type { TimetableDraft } from '@/domain/timetable/app-data';
import { useToday } from '@/store/hooks';
import { CompactText } from '@/ui/Text';
import { RADII } from '@/ui/theme/tokens';
import { useColors } from '@/ui/theme/use-colors';
import { DraftWeek } from '@/ui/week-grid/DraftWeek';

/** Shows what the recipient will see. */
export function TimetableCard({ draft }: { draft: TimetableDraft }): ReactElement {
  const colors = useColors();
  const today = useToday();
  return (
    <View style={[styles.backdrop, { backgroundColor: colors.surface }]}>
      <View style={[styles.card, { backgroundColor: colors.background }]}>
        <CompactText role="heading" variant="heading" numberOfLines={1} style={styles.name}>
          {draft.name}
        </CompactText>
        <DraftWeek draft={{ name: draft.name, schedule: getSharedSchedule(draft.schedule) }} today={today} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', paddingHorizontal: 12, paddingVertical: 14 },
  card: { flex: 1, width: '100%', maxWidth: 860, paddingBottom: 4, borderRadius: RADII.card, overflow: 'hidden' },
  name: { paddingHorizontal: 14, paddingTop: 12, paddingBottom: 4 },
});
