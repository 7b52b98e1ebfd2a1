import { addImportedTimetable, addOwnTimetable, fillTimetable } from '@/domain/import/save-draft';
import { applyUpdate, type Removal, type UpdatePlan } from '@/domain/import/update/update-plan';
import type { Timetable, TimetableDraft } from '@/domain/timetable/app-data';
import type { StartOptions } from '@/domain/timetable/new-timetable';
import { useAdapters } from '@/platform/adapters-context';

import { useCommitImport } from './use-commit-import';

type DraftSaver = {
  saveAsOwn: (options?: StartOptions) => void;
  saveInto: (timetable: Timetable, name: string) => void;
  saveAsImported: (label: string | null, options?: StartOptions) => void;
  saveAsUpdate: (plan: UpdatePlan, keptRemovals: Removal[]) => void;
  isSaved: boolean;
};

const FIRST_TERM_OPTIONS: StartOptions = { startDate: null, previousTimetableId: null, isReminded: true };

export function useSaveDraft(draft: TimetableDraft): DraftSaver {
  const { clock } = useAdapters();
  const { commitImport, isSaved } = useCommitImport();
  return {
    saveAsOwn: (options) =>
      commitImport((data) => addOwnTimetable(data, draft, options ?? FIRST_TERM_OPTIONS, clock.getNow())),
    saveInto: (timetable, name) => commitImport((data) => fillTimetable(data, timetable, { ...draft, name })),
    saveAsImported: (label, options) =>
      commitImport((data) => addImportedTimetable(data, draft, label, clock.getNow(), options)),
    saveAsUpdate: (plan, keptRemovals) => commitImport((data) => applyUpdate(data, plan, keptRemovals)),
    isSaved,
  };
}
