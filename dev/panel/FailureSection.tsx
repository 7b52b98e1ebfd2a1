import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { deviceState, FAILURE_NAMES, type FailureName } from '../device-state';

function setFailing(name: FailureName, isFailing: boolean): void {
  const otherNames = deviceState.getState().failures.filter((other) => other !== name);
  deviceState.setState({ failures: isFailing ? [...otherNames, name] : otherNames });
}

export function FailureSection(): ReactElement {
  const { failures } = useStore(deviceState);
  return (
    <section>
      <h2>Simulated failures</h2>
      <div className="columns">
        {FAILURE_NAMES.map((name) => (
          <label key={name}>
            {name}
            <input
              type="checkbox"
              checked={failures.includes(name)}
              onChange={(event) => setFailing(name, event.target.checked)}
            />
          </label>
        ))}
      </div>
    </section>
  );
}
