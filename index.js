import './src/platform/native/polyfills';

import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { App } from './src/app/App';
import { createNativeAdapters } from './src/platform/native/adapters';
import { createAppStore } from './src/store/app-store';

const adapters = createNativeAdapters();
const store = createAppStore(adapters);

function Root() {
  return <App store={store} adapters={adapters} />;
}

AppRegistry.registerComponent(appName, () => Root);
