import { useCallback, useMemo, useState } from 'react';
import { createStore, useStore } from 'zustand';

import { type Candidate, listCandidates, listSelectedSessions, toggleCandidate } from '@/domain/import/draft-review';
import { nameSchema } from '@/domain/schemas';
import { describeSessionError } from '@/domain/session-text';
import type { ImportNotice, TimetableDraft } from '@/domain/timetable-draft';
import { useShowToast } from '@/ui/toast/ToastProvider';
import { useLocalizer } from '@/ui/use-localizer';

type DraftReview = {
  name: string;
  setName: (name: string) => void;
  nameError: string | null;
  candidates: Candidate[];
  /** Its identity is stable, so that a toggle re-renders only the rows that changed. */
  toggleSelection: (candidate: Candidate) => void;
  /** The original draft with the selected sessions. */
  selectedDraft: TimetableDraft;
  isEdited: boolean;
  /** Returns the draft to save, or shows why it cannot be saved and returns null. */
  validateDraft: () => TimetableDraft | null;
};

export function useDraftReview(draft: TimetableDraft, notices: ImportNotice[]): DraftReview {
  const localizer = useLocalizer();
  const showToast = useShowToast();
  const [name, setName] = useState(draft.name);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [selection] = useState(() => createStore(() => ({ candidates: listCandidates(draft, notices) })));
  const { candidates } = useStore(selection);
  const selectedDraft = useMemo(() => ({ ...draft, sessions: listSelectedSessions(candidates) }), [draft, candidates]);
  const parsedName = nameSchema.safeParse(name);

  const toggleSelection = useCallback(
    (candidate: Candidate) => {
      const result = toggleCandidate(selection.getState().candidates, candidate);
      if (result.ok) selection.setState({ candidates: result.value });
      else showToast({ message: describeSessionError(result.error, localizer) });
    },
    [selection, showToast, localizer],
  );

  function validateDraft(): TimetableDraft | null {
    setIsSubmitted(true);
    if (selectedDraft.sessions.length === 0) {
      showToast({ message: localizer.translate('linkImport.preview.noneSelected') });
      return null;
    }
    return parsedName.success ? { ...selectedDraft, name: parsedName.data } : null;
  }

  return {
    name,
    setName,
    nameError: isSubmitted && !parsedName.success ? localizer.translate('errors.nameRequired') : null,
    candidates,
    toggleSelection,
    selectedDraft,
    isEdited: name !== draft.name || candidates !== selection.getInitialState().candidates,
    validateDraft,
  };
}
