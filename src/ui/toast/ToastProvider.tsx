import { createContext, type PropsWithChildren, type ReactElement, useContext, useEffect, useState } from 'react';

import { createToastStore, type ToastOptions, type ToastStore } from './toast-store';

const ToastContext = createContext<ToastStore | null>(null);

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [store] = useState(createToastStore);
  useEffect(() => store.cancelTimers, [store]);
  return <ToastContext value={store}>{children}</ToastContext>;
}

export function useToastStore(): ToastStore {
  const store = useContext(ToastContext);
  if (!store) throw new Error('useToastStore must be called below a ToastProvider');
  return store;
}

/** The toast outlives the calling screen, so it can be shown just before navigating back. */
export function useShowToast(): (options: ToastOptions) => void {
  return useToastStore().showToast;
}
