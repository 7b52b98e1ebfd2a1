import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportedTimetable } from '@/domain/import/imported-timetable';
import { useToday } from '@/store/hooks';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { useFontScale } from '@/ui/use-font-scale';
import { DraftWeek } from '@/ui/week-grid/DraftWeek';

import { CandidateList } from './CandidateList';
import { NoticeList } from './NoticeList';
import { ChoiceBanner, RepeatBanner } from './ReviewBanners';
import { ReviewSection } from './ReviewList';
import type { DraftReview } from './use-draft-review';

type Tab = 'week' | 'classes' | 'notices';
type ReviewTabsProps = { imported: ImportedTimetable; review: DraftReview; onChooseEndDate: () => void };

/** The weeks of an imported file, its classes, and what was left out. */
export function ReviewTabs({ imported, review, onChooseEndDate }: ReviewTabsProps): ReactElement {
  const { draft, notices, repeatsAfterDate } = imported;
  const { selectedDraft, candidates, acceptedDaysOff } = review;
  const { t } = useTranslation();
  const today = useToday();
  const isTextEnlarged = useFontScale() > 1;
  const [tab, setTab] = useState<Tab>('week');
  const [hasSeenNotices, setHasSeenNotices] = useState(false);

  function showTab(nextTab: Tab): void {
    setTab(nextTab);
    if (nextTab === 'notices') setHasSeenNotices(true);
  }

  const selectedCount = candidates.filter(({ isSelected }) => isSelected).length;
  const shortenedCount = notices.filter(({ reason }) => reason === 'textShortened').length;
  const entryCount = candidates.length + notices.filter(({ reason }) => reason !== 'overlap').length - shortenedCount;
  const leftOutCount = entryCount - selectedCount - acceptedDaysOff.length;
  const noticeLabel =
    leftOutCount === 0 && shortenedCount > 0
      ? t('importReview.shortened', { total: shortenedCount })
      : t('importReview.leftOut', { total: leftOutCount });
  const tabs = [
    { value: 'week', label: t('importReview.week') },
    {
      value: 'classes',
      label: t(`importReview.${isTextEnlarged ? 'classes' : 'classesWithCount'}`, { total: selectedCount }),
    },
    { value: 'notices', label: noticeLabel },
  ] as const;

  return (
    <>
      <ReviewSection>
        <SegmentedControl accessibleName={t('importReview.tabs')} options={tabs} value={tab} onChange={showTab} />
        {tab === 'week' && !hasSeenNotices && <ChoiceBanner notices={notices} onPress={() => showTab('notices')} />}
        {tab === 'week' && repeatsAfterDate && (
          <RepeatBanner
            fileEndDate={repeatsAfterDate}
            endDate={selectedDraft.schedule.term.endDate}
            onPress={onChooseEndDate}
          />
        )}
      </ReviewSection>
      {tab === 'week' && <DraftWeek draft={selectedDraft} today={today} />}
      {tab === 'classes' && (
        <CandidateList schedule={draft.schedule} candidates={candidates} onToggle={review.toggleSession} />
      )}
      {tab === 'notices' && <NoticeList notices={notices} review={review} />}
    </>
  );
}
