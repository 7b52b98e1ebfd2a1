import '../reminders.css';

import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { AppIcon } from '@/ui/AppIcon';

import { displayedReminder, tapReminder } from '../stand-ins/scheduler';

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
      <button aria-label="Open notification" onClick={() => tapReminder(reminder)}>
        <ArrowUpRight size={14} />
      </button>
      <button aria-label="Dismiss notification" onClick={() => displayedReminder.setState(null, true)}>
        <X size={14} />
      </button>
    </div>
  );
}
