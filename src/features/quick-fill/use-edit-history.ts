import { useEffect, useRef, useState } from 'react';

import { describeEditError } from '@/domain/text/edit-error-text';
import type { EditError } from '@/domain/timetable/edit-error';
import type { ScheduleEdit } from '@/domain/timetable/schedule-edits';
import { useAdapters } from '@/platform/adapters-context';
import { useAppState, useAppStore } from '@/store/hooks';
import { useShowToast } from '@/ui/toast/ToastProvider';
import { useLocalizer } from '@/ui/use-localizer';

const MESSAGE_DURATION_MS = 2500;

type EditOptions = { message: string | null; onUndo?: () => void };
type HistoryEntry = EditOptions & { undoEdit: () => EditError | null };

type EditHistory = {
  /** The message of the last edit, for a few seconds after it. */
  recentMessage: string | null;
  canUndo: boolean;
  /** Returns false, and shows why, when the store refuses `edit`. */
  commitEdit: (edit: ScheduleEdit, options: EditOptions) => boolean;
  undoLastEdit: () => void;
};

/** Stores each edit of the active timetable at once, and can undo them in reverse order while the screen is open. */
export function useEditHistory(): EditHistory {
  const { editSchedule } = useAppStore();
  const timetableId = useAppState(({ data }) => data.settings.activeTimetableId);
  const { haptics } = useAdapters();
  const localizer = useLocalizer();
  const showToast = useShowToast();
  const entriesRef = useRef<HistoryEntry[]>([]);
  const [canUndo, setCanUndo] = useState(false);
  const [recentEntry, setRecentEntry] = useState<EditOptions | null>(null);

  useEffect(() => {
    if (!recentEntry) return;
    const timer = setTimeout(() => setRecentEntry(null), MESSAGE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [recentEntry]);

  function commitEdit(edit: ScheduleEdit, options: EditOptions): boolean {
    const outcome = editSchedule(timetableId, edit);
    if (!outcome.ok) {
      showToast({ message: describeEditError(outcome.error, localizer) });
      return false;
    }
    haptics.playLightImpact();
    entriesRef.current.push({ ...options, ...outcome.value });
    setCanUndo(true);
    setRecentEntry(options.message === null ? null : options);
    return true;
  }

  function undoLastEdit(): void {
    const error = entriesRef.current.at(-1)?.undoEdit();
    if (error) return showToast({ message: describeEditError(error, localizer) });
    haptics.playLightImpact();
    entriesRef.current.pop()?.onUndo?.();
    setCanUndo(entriesRef.current.length > 0);
    setRecentEntry(null);
  }

  return { recentMessage: recentEntry?.message ?? null, canUndo, commitEdit, undoLastEdit };
}
