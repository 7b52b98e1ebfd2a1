import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { DEVICE_OPTIONS, deviceState } from '../device-state';

const SETTINGS = [
  { name: 'platform', label: 'Platform', needsReload: true },
  { name: 'screen', label: 'Screen pixels', needsReload: true },
  { name: 'fontScale', label: 'Text size', needsReload: true },
  { name: 'hourCycle', label: 'Hour cycle', needsReload: false },
  { name: 'notificationPermission', label: 'Notification permission', needsReload: false },
  { name: 'exactAlarmPermission', label: 'Exact alarm permission', needsReload: false },
  { name: 'photoPermission', label: 'Photo permission', needsReload: false },
  { name: 'cameraPermission', label: 'Camera permission', needsReload: false },
] as const;

function selectOption({ name, needsReload }: (typeof SETTINGS)[number], optionIndex: number): void {
  deviceState.setState({ [name]: DEVICE_OPTIONS[name][optionIndex] });
  if (needsReload) location.reload();
}

export function DeviceSection(): ReactElement {
  const state = useStore(deviceState);
  return (
    <section>
      <h2>Device</h2>
      {SETTINGS.map((setting) => (
        <label key={setting.name}>
          {setting.label}
          <select value={state[setting.name]} onChange={(event) => selectOption(setting, event.target.selectedIndex)}>
            {DEVICE_OPTIONS[setting.name].map((option) => (
              <option key={option}>{option}</option>
            ))}
          </select>
        </label>
      ))}
    </section>
  );
}
