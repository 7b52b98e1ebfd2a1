import { useCallback, useEffect, useState } from 'react';

import type { WeeklySlot } from '@/domain/schedule/overlap';
import { buildSchedule } from '@/domain/schedule/schedule';
import type { ClassSession } from '@/domain/schedule/types';
import { describeEditError } from '@/domain/text/edit-error-text';
import { type CellChange, planCellTap } from '@/domain/timetable/quick-fill/cell-tap';
import { applyChange, findSessionLosingDetails, invertChange } from '@/domain/timetable/quick-fill/session-change';
import {
  applyPresetEdit,
  type PresetEdit,
  savePresetEdit,
  type SubjectPreset,
} from '@/domain/timetable/quick-fill/subject-presets';
import { useAdapters } from '@/platform/adapters-context';
import { useAppStore } from '@/store/hooks';
import { useShowToast } from '@/ui/toast/ToastProvider';
import { useLocalizer } from '@/ui/use-localizer';

const RECENT_CHANGE_DURATION_MS = 2500;

/** A tap that waits for confirmation, because it deletes the note or teacher of `session`. */
type PendingTap = { change: CellChange; session: ClassSession };

type CellEdits = {
  /** The change of the last tap, for a few seconds after it. */
  recentChange: CellChange | null;
  canUndo: boolean;
  pendingTap: PendingTap | null;
  tapCell: (slot: WeeklySlot, preset: SubjectPreset) => void;
  resolvePendingTap: (isConfirmed: boolean) => void;
  undoLastChange: () => void;
  editSessions: (edit: PresetEdit) => void;
};

/** Stores each tap at once, and keeps the undo history for as long as the screen is open. */
export function useCellEdits(timetableId: string, presets: SubjectPreset[]): CellEdits {
  const { state, applyEdit, tryEdit } = useAppStore();
  const { haptics } = useAdapters();
  const localizer = useLocalizer();
  const showToast = useShowToast();
  const [history, setHistory] = useState<CellChange[]>([]);
  const [pendingTap, setPendingTap] = useState<PendingTap | null>(null);
  const [recentChange, setRecentChange] = useState<CellChange | null>(null);

  useEffect(() => {
    if (!recentChange) return;
    const timer = setTimeout(() => setRecentChange(null), RECENT_CHANGE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [recentChange]);

  const commitChange = useCallback(
    (change: CellChange, direction: 'apply' | 'undo') => {
      const isUndo = direction === 'undo';
      const error = tryEdit((data) => applyChange(data, isUndo ? invertChange(change) : change));
      if (error) return showToast({ message: describeEditError(error, localizer) });
      haptics.playLightImpact();
      setHistory((changes) => (isUndo ? changes.filter((other) => other !== change) : [...changes, change]));
      setRecentChange(isUndo ? null : change);
    },
    [tryEdit, showToast, localizer, haptics],
  );

  const tapCell = useCallback(
    (slot: WeeklySlot, preset: SubjectPreset) => {
      const change = planCellTap(buildSchedule(state.getState().data, timetableId), slot, preset);
      const session = findSessionLosingDetails(change, presets);
      if (session) setPendingTap({ change, session });
      else commitChange(change, 'apply');
    },
    [state, timetableId, presets, commitChange],
  );

  function resolvePendingTap(isConfirmed: boolean): void {
    if (pendingTap && isConfirmed) commitChange(pendingTap.change, 'apply');
    setPendingTap(null);
  }

  function undoLastChange(): void {
    const lastChange = history.at(-1);
    if (lastChange) commitChange(lastChange, 'undo');
  }

  /** The history is edited too, so that an undo does not restore a subject's previous name, room or colour. */
  function editSessions(edit: PresetEdit): void {
    const applyEditToSessions = (sessions: ClassSession[]): ClassSession[] =>
      sessions.map((item) => applyPresetEdit(item, edit));
    applyEdit((data) => savePresetEdit(data, timetableId, edit));
    setHistory(history.map((change) => ({ ...change, removed: applyEditToSessions(change.removed) })));
  }

  return {
    recentChange,
    canUndo: history.length > 0,
    pendingTap,
    tapCell,
    resolvePendingTap,
    undoLastChange,
    editSessions,
  };
}
