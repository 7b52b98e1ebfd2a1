import type { StoreApi } from 'zustand/vanilla';

import type { Localizer } from '@/domain/text/localizer';
import type { AppData } from '@/domain/timetable/app-data';

type BackgroundJob = 'storage' | 'reminders' | 'widgets';

export type AppState = {
  data: AppData;
  /** While `unreadable`, `data` is a placeholder that must not replace the stored data, reminders or widgets. */
  loadStatus: 'loading' | 'loaded' | 'unreadable';
  /** The background jobs whose failure the user has not been shown yet. */
  failedJobs: BackgroundJob[];
  /** Updated at the start of each minute and on return to the foreground. */
  now: Date;
  localizer: Localizer;
};

export type StateStore = StoreApi<AppState>;

export function reportFailure(state: StateStore, job: BackgroundJob): void {
  state.setState(({ failedJobs }) => ({ failedJobs: [...new Set([...failedJobs, job])] }));
}
