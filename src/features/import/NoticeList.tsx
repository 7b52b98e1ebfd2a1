import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ImportNotice } from '@/domain/import/notice-list';
import { listNoticeRows, type NoticeRow } from '@/domain/import/notice-rows';
import { describeNoticeDates } from '@/domain/import/notice-text';
import { MIN_DURATION_MIN } from '@/domain/timetable/limits';
import { useToday } from '@/store/hooks';
import { EmptyState } from '@/ui/EmptyState';
import { ListRow } from '@/ui/ListRow';
import { Text } from '@/ui/Text';
import { useColors } from '@/ui/theme/use-colors';
import { useLocalizer } from '@/ui/use-localizer';

import { CheckboxRow } from './CheckboxRow';
import { LeftOutClassRow } from './LeftOutClassRow';
import { ReviewList } from './ReviewList';
import type { DraftReview } from './use-draft-review';

function NoticeItem({ row, review }: { row: NoticeRow; review: DraftReview }): ReactElement {
  const { t } = useTranslation();
  const localizer = useLocalizer();
  const colors = useColors();
  const today = useToday();

  switch (row.kind) {
    case 'heading':
      return (
        <Text role="heading" variant="captionBold" color="accent" style={styles.heading}>
          {t(`importReview.reasons.${row.reason}`, { min: MIN_DURATION_MIN })}
        </Text>
      );
    case 'title':
      return (
        <ListRow
          title={row.notice.title || t('importReview.untitled')}
          description={describeNoticeDates(row.notice.dates, today, localizer) || undefined}
        />
      );
    case 'daysOff':
      return (
        <CheckboxRow
          title={row.daysOff.name || t('importReview.untitled')}
          description={localizer.formatDateRange(row.daysOff, today)}
          color={colors.accent}
          isChecked={review.acceptedDaysOff.includes(row.daysOff)}
          onPress={() => review.toggleDaysOff(row.daysOff)}
        />
      );
    case 'session':
      return (
        <LeftOutClassRow
          schedule={review.selectedDraft.schedule}
          session={row.session}
          sessions={row.sessions}
          conflict={row.conflict}
          onSelect={review.toggleSession}
        />
      );
  }
}

export function NoticeList({ notices, review }: { notices: ImportNotice[]; review: DraftReview }): ReactElement {
  const { t } = useTranslation();
  const rows = listNoticeRows(review.selectedDraft.schedule, notices, review.candidates);
  if (rows.length > 0)
    return <ReviewList data={rows} renderItem={({ item }) => <NoticeItem row={item} review={review} />} />;
  return (
    <EmptyState
      icon={CircleCheck}
      title={t('importReview.complete.title')}
      message={t('importReview.complete.message')}
    />
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: 16 },
});
