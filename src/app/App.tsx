import { type ReactElement, useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import type { Adapters } from '@/platform/adapters';
import { AdaptersContext } from '@/platform/adapters-context';
import type { AppStore } from '@/store/app-store';
import { AppStoreContext } from '@/store/hooks';
import { ThemeProvider } from '@/ui/theme/ThemeProvider';
import { ToastProvider } from '@/ui/toast/ToastProvider';
import { LocalizerContext } from '@/ui/use-localizer';

import { ErrorBoundary } from './ErrorBoundary';
import { LaunchScreen } from './LaunchScreen';
import { Navigator } from './Navigator';

type AppProps = { store: AppStore; adapters: Adapters };

export function App({ store, adapters }: AppProps): ReactElement {
  const localizer = useStore(store.state, (state) => state.localizer);
  const isLoading = useStore(store.state, (state) => state.loadStatus === 'loading');

  useEffect(() => {
    void store.syncAll();
    return store.watchDevice();
  }, [store]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AdaptersContext value={adapters}>
          <AppStoreContext value={store}>
            <I18nextProvider i18n={store.i18n}>
              <LocalizerContext value={localizer}>
                <ToastProvider>
                  <ThemeProvider>
                    <ErrorBoundary>{isLoading ? <LaunchScreen /> : <Navigator />}</ErrorBoundary>
                  </ThemeProvider>
                </ToastProvider>
              </LocalizerContext>
            </I18nextProvider>
          </AppStoreContext>
        </AdaptersContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
