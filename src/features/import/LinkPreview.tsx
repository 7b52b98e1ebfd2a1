import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { summarizeSessions } from '@/domain/import/draft-summary';
import type { TimetableDraft } from '@/domain/timetable/app-data';
import { useToday } from '@/store/hooks';
import { CompactText } from '@/ui/Text';
import { useLocalizer } from '@/ui/use-localizer';
import { DraftWeek } from '@/ui/week-grid/DraftWeek';

import { PreviewFrame } from './PreviewFrame';

export function LinkPreview({ draft }: { draft: TimetableDraft }): ReactElement {
  const localizer = useLocalizer();
  const today = useToday();
  return (
    <PreviewFrame draft={draft} defaultKind="imported">
      <View style={styles.heading}>
        <CompactText role="heading" variant="title" numberOfLines={2}>
          {draft.name}
        </CompactText>
        <CompactText variant="caption" color="textSecondary">
          {summarizeSessions(draft.schedule.sessions, localizer)}
        </CompactText>
      </View>
      <DraftWeek draft={draft} today={today} />
    </PreviewFrame>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: 16, paddingVertical: 4 },
});
