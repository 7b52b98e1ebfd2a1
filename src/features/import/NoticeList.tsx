import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Candidate } from '@/domain/import/draft-review';
import { describeSlot } from '@/domain/import/draft-summary';
import { listNoticeRows, type NoticeRow } from '@/domain/import/notice-rows';
import { describeEditError } from '@/domain/text/edit-error-text';
import { joinText } from '@/domain/text/join-text';
import { describeSession } from '@/domain/text/session-text';
import { MAX_DURATION_MIN, MIN_DURATION_MIN } from '@/domain/timetable/limits';
import type { ImportNotice } from '@/domain/timetable/timetable-draft';
import { Chip } from '@/ui/Chip';
import { EmptyState } from '@/ui/EmptyState';
import { ListRow } from '@/ui/ListRow';
import { Text } from '@/ui/Text';
import { CHIP_INSET } from '@/ui/theme/tokens';
import { useIsLargeText } from '@/ui/use-font-scale';
import { useLocalizer } from '@/ui/use-localizer';

import { ReviewList } from './ReviewList';

type SelectProps = { onSelect: (candidate: Candidate) => void };

function NoticeItem({ row, onSelect }: SelectProps & { row: NoticeRow }): ReactElement {
  const { t } = useTranslation();
  const localizer = useLocalizer();
  const isLargeText = useIsLargeText();

  if (row.kind === 'heading') {
    return (
      <Text role="heading" variant="captionBold" color="accent" style={styles.heading}>
        {t(`linkImport.review.reasons.${row.key}`, { min: MIN_DURATION_MIN, max: MAX_DURATION_MIN })}
      </Text>
    );
  }
  if (row.kind === 'title') return <Text style={styles.title}>{row.title || t('linkImport.review.untitled')}</Text>;

  const { candidate, conflict } = row;
  const label = t(conflict ? 'linkImport.review.useInstead' : 'linkImport.review.include');
  const accessibleName = joinText([label, describeSession(candidate.session, localizer)], ': ');
  const conflictText = conflict && describeEditError({ code: 'overlap', session: conflict }, localizer);
  const action = (
    <View style={styles.action}>
      <Chip role="button" label={label} accessibleName={accessibleName} onPress={() => onSelect(candidate)} />
    </View>
  );
  return (
    <>
      <ListRow
        title={candidate.session.subject}
        description={joinText([describeSlot(candidate.session, localizer), conflictText], '\n')}
        trailing={!isLargeText && action}
      />
      {isLargeText && action}
    </>
  );
}

type NoticeListProps = SelectProps & { notices: ImportNotice[]; candidates: Candidate[] };

export function NoticeList({ notices, candidates, onSelect }: NoticeListProps): ReactElement {
  const { t } = useTranslation();
  const rows = useMemo(() => listNoticeRows(notices, candidates), [notices, candidates]);
  if (rows.length > 0) {
    return <ReviewList data={rows} renderItem={({ item }) => <NoticeItem row={item} onSelect={onSelect} />} />;
  }
  return (
    <EmptyState
      icon={CircleCheck}
      title={t('linkImport.review.complete.title')}
      message={t('linkImport.review.complete.message')}
    />
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: 16 },
  title: { paddingVertical: 6 },
  action: { flexDirection: 'row', marginHorizontal: -CHIP_INSET },
});
