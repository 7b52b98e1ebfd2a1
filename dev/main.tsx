import './react-native-web-patches';

import { createRoot } from 'react-dom/client';

import { App } from '@/app/App';
import { createAppStore } from '@/store/app-store';
import { registerReminderEventHandler } from '@/store/reminder-events';

import { deviceState } from './device-state';
import { ReminderOverlay } from './overlays/ReminderOverlay';
import { ShareSheetOverlay } from './overlays/ShareSheetOverlay';
import { Panel } from './panel/Panel';
import { loadSampleFromUrl } from './samples/load-sample';
import { createStandIns } from './stand-ins/adapters';
import { applyFontScale } from './text-size';

const adapters = createStandIns();
await loadSampleFromUrl(adapters);
applyFontScale(deviceState.getState().fontScale);
const store = createAppStore(adapters);
registerReminderEventHandler(store, adapters.scheduler);

createRoot(document.getElementById('root')!).render(
  <>
    <main className="device">
      <App store={store} adapters={adapters} />
      <ReminderOverlay />
      <ShareSheetOverlay />
    </main>
    <Panel />
  </>,
);
