import type { Scheduler } from '@/platform/scheduler';

import type { AppStore } from './app-store';

/** Plans again after each notification event. Android runs the handler without `App`, so it loads the data itself. */
export function registerReminderEventHandler(store: AppStore, scheduler: Scheduler): void {
  scheduler.setEventHandler(async () => {
    await store.loadState();
    await store.reminders.syncReminders();
  });
}
