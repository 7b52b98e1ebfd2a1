import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_NAME_LENGTH } from '@/domain/timetable/limits';
import { findUnfilledTimetable } from '@/domain/timetable/new-timetable';
import { nameSchema } from '@/domain/timetable/schemas';
import type { ScreenProps } from '@/navigation/routes';
import { useAppState, useToday } from '@/store/hooks';
import { DateSheet } from '@/ui/pickers/DateSheet';
import { TextField } from '@/ui/TextField';
import { useShowToast } from '@/ui/toast/ToastProvider';

import { PreviewFrame } from './PreviewFrame';
import { ReviewSection } from './ReviewList';
import { ReviewTabs } from './ReviewTabs';
import { useDraftReview } from './use-draft-review';

/** The timetable that was read from a file, where the user names it and chooses its classes. */
export function ImportPreviewScreen({ route }: ScreenProps<'ImportPreview'>): ReactElement {
  const imported = route.params;
  const { t } = useTranslation();
  const today = useToday();
  const showToast = useShowToast();
  const review = useDraftReview(imported);
  const { selectedDraft } = review;
  const initialName = useAppState(({ data }) => findUnfilledTimetable(data)?.name) ?? selectedDraft.name;
  const [name, setName] = useState(initialName);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isChoosingEndDate, setIsChoosingEndDate] = useState(false);
  const validName = nameSchema.safeParse(name).data;

  function validateDraft(): boolean {
    setIsSubmitted(true);
    const hasSessions = selectedDraft.schedule.sessions.length > 0;
    if (!hasSessions) showToast({ message: t('importReview.noneSelected') });
    return hasSessions && validName !== undefined;
  }

  return (
    <>
      <PreviewFrame
        draft={{ ...selectedDraft, name: validName ?? selectedDraft.name }}
        defaultKind="own"
        validateDraft={validateDraft}
        isDraftEdited={review.isEdited || name !== initialName}
      >
        <ReviewSection>
          <TextField
            size="large"
            label={t('timetables.name')}
            placeholder={t('timetables.namePlaceholder')}
            returnKeyType="done"
            maxLength={MAX_NAME_LENGTH}
            value={name}
            onChangeText={setName}
            error={isSubmitted && validName === undefined ? t('errors.nameRequired') : null}
          />
        </ReviewSection>
        <ReviewTabs imported={imported} review={review} onChooseEndDate={() => setIsChoosingEndDate(true)} />
      </PreviewFrame>
      {isChoosingEndDate && (
        <DateSheet
          title={t('importReview.lastDay.title')}
          today={today}
          value={selectedDraft.schedule.term.endDate}
          minDate={imported.repeatsAfterDate}
          clearLabel={t('importReview.lastDay.clear')}
          onClose={(endDate) => {
            review.setEndDate(endDate);
            setIsChoosingEndDate(false);
          }}
        />
      )}
    </>
  );
}
