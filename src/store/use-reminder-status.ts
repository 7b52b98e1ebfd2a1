import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useAppStore } from './hooks';
import type { ReminderStatus } from './reminder-sync';

export function useReminderStatus(): ReminderStatus {
  return useStore(
    useAppStore().reminders.status,
    useShallow((status) => status),
  );
}
