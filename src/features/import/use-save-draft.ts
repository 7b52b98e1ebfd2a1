import { useState } from 'react';

import { replaceTimetable, undoReplacement } from '@/domain/import/replace-timetable';
import {
  addImportedTimetable,
  addOwnTimetable,
  hasOwnSessions,
  listReplaceableTimetables,
} from '@/domain/import/save-draft';
import type { Timetable, TimetableDraft } from '@/domain/timetable/app-data';
import { useAdapters } from '@/platform/adapters-context';
import { useAppStore } from '@/store/hooks';

import { useCommitImport } from './use-commit-import';

type DraftSaver = {
  /** Saves the draft, or opens the dialog whose answer the save needs. */
  requestSave: (kind: Timetable['kind']) => void;
  dialogName: 'moveReminders' | 'sameName' | null;
  closeDialog: () => void;
  saveAsOwn: (movesReminders: boolean) => void;
  saveAsImported: () => void;
  saveAsReplacement: (timetableId: string) => void;
  isSaved: boolean;
};

export function useSaveDraft(draft: TimetableDraft, label: string | null): DraftSaver {
  const { clock } = useAdapters();
  const { state } = useAppStore();
  const { commitImport, isSaved } = useCommitImport();
  const [dialogName, setDialogName] = useState<DraftSaver['dialogName']>(null);
  const closeDialog = (): void => setDialogName(null);

  function saveAsOwn(movesReminders: boolean): void {
    closeDialog();
    commitImport((data) => addOwnTimetable(data, draft, movesReminders, clock.getNow()));
  }

  function saveAsImported(): void {
    closeDialog();
    commitImport((data) => addImportedTimetable(data, draft, label, clock.getNow()));
  }

  function saveAsReplacement(timetableId: string): void {
    closeDialog();
    commitImport(
      (data) => ({ ok: true, value: replaceTimetable(data, timetableId, draft) }),
      (data, previousData) => undoReplacement(data, previousData, timetableId),
    );
  }

  function requestSave(kind: Timetable['kind']): void {
    const { data } = state.getState();
    if (kind === 'own') return hasOwnSessions(data) ? setDialogName('moveReminders') : saveAsOwn(true);
    return listReplaceableTimetables(data, draft.name).length > 0 ? setDialogName('sameName') : saveAsImported();
  }

  return {
    requestSave,
    // The second press of a double tap finds the timetable that the first one saved.
    dialogName: isSaved ? null : dialogName,
    closeDialog,
    saveAsOwn,
    saveAsImported,
    saveAsReplacement,
    isSaved,
  };
}
