import { useNavigation } from '@react-navigation/native';
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useContext,
  useEffect,
  useId,
  useState,
} from 'react';
import { Portal } from 'react-native-paper';
import { createStore, type StoreApi, useStore } from 'zustand';

import { DoubleTapGuard } from './DoubleTapGuard';

type OverlayState = {
  /** The open sheets and dialogs of one route, from the bottom to the top. */
  overlayIds: string[];
  lastEvent: 'open' | 'close' | null;
};
type OverlayStore = StoreApi<OverlayState>;

const OverlayContext = createContext<OverlayStore | null>(null);

function useOverlayStore(): OverlayStore {
  const store = useContext(OverlayContext);
  if (!store) throw new Error('useOverlayStore must be called below an OverlayHost');
  return store;
}

/** Each route hosts its own sheets and dialogs, because a native modal covers those of the app's root view. */
export function OverlayHost({ children }: PropsWithChildren): ReactElement {
  const navigation = useNavigation();
  const [store] = useState(() => createStore<OverlayState>(() => ({ overlayIds: [], lastEvent: null })));
  const { overlayIds, lastEvent } = useStore(store);
  const hasOverlay = overlayIds.length > 0;

  // On iOS a back swipe across a sheet or dialog would remove the whole route.
  useEffect(() => {
    if (!hasOverlay) return;
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation, hasOverlay]);

  return (
    <OverlayContext value={store}>
      <Portal.Host>{children}</Portal.Host>
      {lastEvent && <DoubleTapGuard key={overlayIds.join()} after={lastEvent} />}
    </OverlayContext>
  );
}

/** Returns true while a sheet or dialog is open in the caller's route. */
export function useHasOverlay(): boolean {
  return useStore(useOverlayStore(), ({ overlayIds }) => overlayIds.length > 0);
}

/** Registers the caller as an overlay while it is mounted. `isCovered` is true while a later one is above it. */
export function useOverlay(): { isCovered: boolean } {
  const store = useOverlayStore();
  const overlayId = useId();

  useEffect(() => {
    store.setState(({ overlayIds }) => ({ overlayIds: [...overlayIds, overlayId], lastEvent: 'open' }));
    return () =>
      store.setState(({ overlayIds }) => ({
        overlayIds: overlayIds.filter((id) => id !== overlayId),
        lastEvent: 'close',
      }));
  }, [store, overlayId]);

  return { isCovered: useStore(store, ({ overlayIds }) => overlayIds.slice(0, -1).includes(overlayId)) };
}
