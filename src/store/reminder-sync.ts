import type { Adapters } from '@/platform/adapters';

import type { StateStore } from './app-state';

export type ReminderSync = { syncReminders: () => Promise<void> };

// SKELETON
export function createReminderSync(_state: StateStore, _adapters: Adapters): ReminderSync {
  return { syncReminders: async () => {} };
}
