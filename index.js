import './src/platform/native/polyfills';

import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { App } from './src/app/App';
import { createNativeAdapters } from './src/platform/native/adapters';
import { createAppStore } from './src/store/app-store';
import { registerReminderEventHandler } from './src/store/reminder-events';

const adapters = createNativeAdapters();
const store = createAppStore(adapters);
registerReminderEventHandler(store, adapters.scheduler);

function Root() {
  return <App store={store} adapters={adapters} />;
}

AppRegistry.registerComponent(appName, () => Root);
