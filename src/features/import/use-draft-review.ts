import { useCallback, useMemo, useState } from 'react';

import { type Candidate, listCandidates, listSelectedSessions, toggleCandidate } from '@/domain/import/draft-review';
import { describeEditError } from '@/domain/text/edit-error-text';
import type { TimetableDraft } from '@/domain/timetable/app-data';
import { MAX_SESSION_COUNT } from '@/domain/timetable/limits';
import { nameSchema } from '@/domain/timetable/schemas';
import type { ImportNotice } from '@/domain/timetable/timetable-draft';
import { useShowToast } from '@/ui/toast/ToastProvider';
import { useLocalizer } from '@/ui/use-localizer';

type DraftReview = {
  name: string;
  setName: (name: string) => void;
  nameError: string | null;
  candidates: Candidate[];
  /** Its identity is stable, so that a toggle re-renders only the rows that changed. */
  toggleSelection: (candidate: Candidate) => void;
  /** The original draft with the selected sessions. Typing a name does not change it. */
  selectedDraft: TimetableDraft;
  /** `selectedDraft` with the typed name. */
  editedDraft: TimetableDraft;
  isEdited: boolean;
  /** Returns true when `editedDraft` can be saved. Otherwise it shows the reason. */
  validateDraft: () => boolean;
};

export function useDraftReview(draft: TimetableDraft, notices: ImportNotice[]): DraftReview {
  const localizer = useLocalizer();
  const showToast = useShowToast();
  const [name, setName] = useState(draft.name);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [initialCandidates] = useState(() => listCandidates(draft, notices));
  const [candidates, setCandidates] = useState(initialCandidates);
  const toggleSelection = useCallback(
    (target: Candidate) => setCandidates((current) => toggleCandidate(current, target)),
    [],
  );
  const selectedDraft = useMemo(() => ({ ...draft, sessions: listSelectedSessions(candidates) }), [draft, candidates]);
  const parsedName = nameSchema.safeParse(name);

  function getSelectionError(): string | null {
    const selectedCount = selectedDraft.sessions.length;
    if (selectedCount === 0) return localizer.translate('linkImport.preview.noneSelected');
    return selectedCount > MAX_SESSION_COUNT ? describeEditError({ code: 'tooManySessions' }, localizer) : null;
  }

  function validateDraft(): boolean {
    setIsSubmitted(true);
    const message = getSelectionError();
    if (message !== null) showToast({ message });
    return message === null && parsedName.success;
  }

  return {
    name,
    setName,
    nameError: isSubmitted && !parsedName.success ? localizer.translate('errors.nameRequired') : null,
    candidates,
    toggleSelection,
    selectedDraft,
    editedDraft: { ...selectedDraft, name: parsedName.data ?? draft.name },
    isEdited: name !== draft.name || candidates !== initialCandidates,
    validateDraft,
  };
}
