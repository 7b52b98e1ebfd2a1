import type { ReactElement } from 'react';

import { SAMPLES } from '../samples/samples';
import { ClockSection } from './ClockSection';
import { DeviceSection } from './DeviceSection';
import { FailureSection } from './FailureSection';
import { ReminderSection } from './ReminderSection';
import { SavedImageSection } from './SavedImageSection';

function resetInstallation(): void {
  localStorage.clear();
  location.assign('/');
}

export function Panel(): ReactElement {
  return (
    <aside className="panel" aria-label="Preview controls">
      <section>
        <h2>Sample data</h2>
        <div className="buttons">
          {Object.keys(SAMPLES).map((name) => (
            <button key={name} onClick={() => location.assign(`/?sample=${name}`)}>
              {name}
            </button>
          ))}
          <button onClick={resetInstallation}>fresh install</button>
        </div>
      </section>
      <ClockSection />
      <ReminderSection />
      <SavedImageSection />
      <DeviceSection />
      <FailureSection />
    </aside>
  );
}
