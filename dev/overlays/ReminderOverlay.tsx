import '../reminders.css';

import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { AppIcon } from '@/ui/AppIcon';

import { displayedReminder } from '../stand-ins/scheduler';

/** Stands in for the system's notification banner. */
export function ReminderOverlay(): ReactElement | null {
  const reminder = useStore(displayedReminder);
  if (!reminder) return null;
  return (
    <div className="reminder-banner" role="alert" aria-label="Notification">
      <AppIcon size={38} />
      <p>
        <strong>{reminder.title}</strong>
        <span>{reminder.body}</span>
      </p>
      <button aria-label="Dismiss notification" onClick={() => displayedReminder.setState(null, true)}>
        <X size={14} />
      </button>
    </div>
  );
}
