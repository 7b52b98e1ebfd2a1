import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { deviceState } from '../device-state';

function setClock(timestamp: number): void {
  if (!Number.isNaN(timestamp)) deviceState.setState({ clockOffsetMs: timestamp - Date.now() });
}

export function ClockSection(): ReactElement {
  const { clockOffsetMs } = useStore(deviceState);
  return (
    <section>
      <h2>Clock</h2>
      <div className="buttons">
        <input
          type="datetime-local"
          aria-label="Device time"
          value={format(Date.now() + clockOffsetMs, "yyyy-MM-dd'T'HH:mm")}
          onChange={(event) => setClock(new Date(event.target.value).getTime())}
        />
        <button onClick={() => deviceState.setState({ clockOffsetMs: 0 })}>real time</button>
      </div>
    </section>
  );
}
