import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_NAME_LENGTH } from '@/domain/timetable/limits';
import type { ScreenProps } from '@/navigation/routes';
import { useToday } from '@/store/hooks';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { TextField } from '@/ui/TextField';
import { MAX_CONTENT_WIDTH, PAGE_MARGIN } from '@/ui/theme/tokens';
import { useFontScale } from '@/ui/use-font-scale';
import { DraftWeek } from '@/ui/week-grid/DraftWeek';

import { CandidateList } from './CandidateList';
import { NoticeList } from './NoticeList';
import { PreviewFrame } from './PreviewFrame';
import { useDraftReview } from './use-draft-review';

/** The timetable that was read from a file, where the user names it and chooses its classes. */
export function ImportPreviewScreen({ route }: ScreenProps<'ImportPreview'>): ReactElement {
  const { draft, notices } = route.params;
  const { t } = useTranslation();
  const today = useToday();
  const isTextEnlarged = useFontScale() > 1;
  const review = useDraftReview(draft, notices);
  const [tab, setTab] = useState<'week' | 'classes' | 'notices'>('week');

  const selectedCount = review.selectedDraft.sessions.length;
  const shortenedCount = notices.filter(({ reason }) => reason === 'textShortened').length;
  const leftOutCount = draft.sessions.length + notices.length - shortenedCount - selectedCount;
  const noticeLabel =
    leftOutCount === 0 && shortenedCount > 0
      ? t('linkImport.review.shortened', { total: shortenedCount })
      : t('linkImport.review.leftOut', { total: leftOutCount });
  const tabs = [
    { value: 'week', label: t('linkImport.review.week') },
    {
      value: 'classes',
      label: t(`linkImport.review.${isTextEnlarged ? 'classes' : 'classesWithCount'}`, { total: selectedCount }),
    },
    { value: 'notices', label: noticeLabel },
  ] as const;

  return (
    <PreviewFrame
      draft={review.editedDraft}
      defaultKind="own"
      validateDraft={review.validateDraft}
      isDraftEdited={review.isEdited}
    >
      <View style={styles.heading}>
        <TextField
          size="large"
          label={t('timetables.name')}
          placeholder={t('timetables.namePlaceholder')}
          returnKeyType="done"
          maxLength={MAX_NAME_LENGTH}
          value={review.name}
          onChangeText={review.setName}
          error={review.nameError}
        />
        <SegmentedControl accessibleName={t('linkImport.review.tabs')} options={tabs} value={tab} onChange={setTab} />
      </View>
      {tab === 'week' && <DraftWeek draft={review.selectedDraft} today={today} />}
      {tab === 'classes' && <CandidateList candidates={review.candidates} onToggle={review.toggleSelection} />}
      {tab === 'notices' && (
        <NoticeList notices={notices} candidates={review.candidates} onSelect={review.toggleSelection} />
      )}
    </PreviewFrame>
  );
}

const styles = StyleSheet.create({
  heading: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: 12,
    paddingHorizontal: PAGE_MARGIN,
    paddingBottom: 6,
  },
});
