import type { StoreApi } from 'zustand/vanilla';

import type { Localizer } from '@/domain/text/localizer';
import { type AppData, getActiveTimetable } from '@/domain/timetable/app-data';

type BackgroundJob = 'storage' | 'reminders' | 'widgets';

export type AppState = {
  data: AppData;
  /** While `unreadable`, `data` is a placeholder that must not replace the stored data. */
  loadStatus: 'loading' | 'loaded' | 'unreadable';
  /** True from a failed write until `data` has been written. */
  hasUnsavedData: boolean;
  /** True from the detection of damaged storage until the user restores, deletes or dismisses its recovery copy. */
  hasPendingRecovery: boolean;
  /** The background jobs whose failure the user has not been shown yet. */
  failedJobs: BackgroundJob[];
  /** Updated at the start of each minute and on return to the foreground. */
  now: Date;
  localizer: Localizer;
};

export type StateStore = StoreApi<AppState>;

/** Returns false while `data` only stands in for the user's timetables, whose reminders and widgets must stay. */
export function canReplaceOutputs({ data, loadStatus, hasPendingRecovery }: AppState): boolean {
  const isAwaitingRecovery =
    hasPendingRecovery && data.timetables.every(({ schedule }) => schedule.sessions.length === 0);
  // Turning reminders off, or starting a vacation, is meant for the lost timetable too.
  const hasPausedReminders = data.settings.leadMin === 0 || getActiveTimetable(data).schedule.vacation !== null;
  return loadStatus === 'loaded' && (!isAwaitingRecovery || hasPausedReminders);
}

export function reportFailure(state: StateStore, job: BackgroundJob): void {
  state.setState(({ failedJobs }) => ({ failedJobs: [...new Set([...failedJobs, job])] }));
}
