import '../reminders.css';

import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { deviceState } from '../device-state';
import { pendingReminders } from '../stand-ins/scheduler';

export function ReminderSection(): ReactElement {
  const reminders = useStore(pendingReminders);
  const [nextReminder] = reminders;
  return (
    <section>
      <h2>Pending reminders ({reminders.length})</h2>
      {nextReminder ? (
        <>
          <ul className="reminder-list" tabIndex={0}>
            {reminders.map(({ title, body, timestamp, repeatsWeekly }, index) => (
              <li key={index} title={body}>
                <time>{format(timestamp, 'EEE d MMM HH:mm')}</time>
                <span>{title}</span>
                {repeatsWeekly ? 'weekly' : 'once'}
              </li>
            ))}
          </ul>
          <button onClick={() => deviceState.setState({ clockOffsetMs: nextReminder.timestamp - Date.now() })}>
            move the clock to the next one
          </button>
        </>
      ) : (
        <p>None.</p>
      )}
    </section>
  );
}
