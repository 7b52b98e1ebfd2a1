import { useState } from 'react';
import { createStore, type StoreApi } from 'zustand';

import { describeEditError } from '@/domain/text/edit-error-text';
import type { EditError } from '@/domain/timetable/edit-error';
import type { ScheduleEdit } from '@/domain/timetable/schedule-edits';
import { useAdapters } from '@/platform/adapters-context';
import { useAppState, useAppStore } from '@/store/hooks';
import { useShowToast } from '@/ui/toast/ToastProvider';
import { useLocalizer } from '@/ui/use-localizer';

type EditOptions = { message: string | null; onUndo?: () => void };
type HistoryEntry = EditOptions & { undoEdit: () => EditError | null };

/** `recentEntry` is the last edit while its message is shown. */
type HistoryState = { entries: HistoryEntry[]; recentEntry: HistoryEntry | null };
export type HistoryStore = StoreApi<HistoryState>;

type EditHistory = {
  /** A store, so that an edit renders only the components that read it. */
  historyStore: HistoryStore;
  /** Returns false, and shows why, when the store refuses `edit`. */
  commitEdit: (edit: ScheduleEdit, options: EditOptions) => boolean;
  undoLastEdit: () => void;
};

function createHistoryStore(): HistoryStore {
  return createStore<HistoryState>(() => ({ entries: [], recentEntry: null }));
}

/** Stores each edit of the active timetable at once, and can undo them in reverse order while the screen is open. */
export function useEditHistory(): EditHistory {
  const { editSchedule } = useAppStore();
  const timetableId = useAppState(({ data }) => data.settings.activeTimetableId);
  const { haptics } = useAdapters();
  const localizer = useLocalizer();
  const showToast = useShowToast();
  const [historyStore] = useState(createHistoryStore);

  function commitEdit(edit: ScheduleEdit, options: EditOptions): boolean {
    const outcome = editSchedule(timetableId, edit);
    if (!outcome.ok) {
      showToast({ message: describeEditError(outcome.error, localizer) });
      return false;
    }
    haptics.playLightImpact();
    const entry = { ...options, ...outcome.value };
    historyStore.setState(({ entries }) => ({
      entries: [...entries, entry],
      recentEntry: entry.message === null ? null : entry,
    }));
    return true;
  }

  function undoLastEdit(): void {
    const { entries } = historyStore.getState();
    const error = entries.at(-1)?.undoEdit();
    if (error) return showToast({ message: describeEditError(error, localizer) });
    haptics.playLightImpact();
    entries.at(-1)?.onUndo?.();
    historyStore.setState({ entries: entries.slice(0, -1), recentEntry: null });
  }

  return { historyStore, commitEdit, undoLastEdit };
}
