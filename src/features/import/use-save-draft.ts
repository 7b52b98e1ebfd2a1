import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { replaceTimetable, undoReplacement } from '@/domain/import/replace-timetable';
import {
  addImportedTimetable,
  addOwnTimetable,
  hasOwnSessions,
  listReplaceableTimetables,
} from '@/domain/import/save-draft';
import type { TimetableDraft } from '@/domain/timetable-draft';
import { getTimetableTitle } from '@/domain/timetable-edits';
import { useAdapters } from '@/platform/adapters-context';
import { useAppStore } from '@/store/hooks';

import type { SaveQuestion } from './SaveDialog';
import { useCommitImport } from './use-commit-import';

type DraftSaver = {
  saveAsOwn: (draft: TimetableDraft) => void;
  saveAsImported: (draft: TimetableDraft, label: string | null) => void;
  /** Set when a save waits for the user's choice. */
  question: SaveQuestion | null;
  dismissQuestion: () => void;
  isSaved: boolean;
};

export function useSaveDraft(): DraftSaver {
  const { t } = useTranslation();
  const { clock } = useAdapters();
  const { state } = useAppStore();
  const { commitImport, isSaved } = useCommitImport();
  const [question, setQuestion] = useState<SaveQuestion | null>(null);

  function saveAsOwn(draft: TimetableDraft): void {
    const addDraft = (movesReminders: boolean): void =>
      commitImport((data) => addOwnTimetable(data, draft, movesReminders, clock.getNow()));
    if (!hasOwnSessions(state.getState().data)) return addDraft(true);
    setQuestion({
      title: t('linkImport.moveReminders.title'),
      message: t('linkImport.moveReminders.message'),
      answers: [
        { label: t('timetables.moveReminders'), variant: 'primary', onPress: () => addDraft(true) },
        { label: t('linkImport.moveReminders.decline'), onPress: () => addDraft(false) },
      ],
    });
  }

  function saveAsImported(draft: TimetableDraft, label: string | null): void {
    const addDraft = (): void => commitImport((data) => addImportedTimetable(data, draft, label, clock.getNow()));
    const replaceWithDraft = (timetableId: string): void =>
      commitImport(
        (data) => ({ ok: true, value: replaceTimetable(data, timetableId, draft) }),
        (data, previousData) => undoReplacement(data, previousData, timetableId),
      );
    const replaceAnswers = listReplaceableTimetables(state.getState().data, draft.name).map((timetable) => ({
      label: t('linkImport.sameName.replace', { title: getTimetableTitle(timetable) }),
      onPress: () => replaceWithDraft(timetable.id),
    }));
    if (replaceAnswers.length === 0) return addDraft();
    setQuestion({
      title: t('linkImport.sameName.title', { name: draft.name }),
      message: t('linkImport.sameName.message'),
      answers: [...replaceAnswers, { label: t('linkImport.sameName.keepBoth'), variant: 'primary', onPress: addDraft }],
    });
  }

  return {
    saveAsOwn,
    saveAsImported,
    question: isSaved ? null : question,
    dismissQuestion: () => setQuestion(null),
    isSaved,
  };
}
