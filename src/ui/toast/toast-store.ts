import { createStore, type StoreApi } from 'zustand/vanilla';

const TOAST_DURATION_MS = 5000;

export type ToastOptions = {
  message: string;
  /** A toast replaces the visible one with the same `id`, which defaults to `message`. */
  id?: string;
  action?: { label: string; onPress: () => void };
  /** Called once when the toast times out, is replaced, or has had its action pressed. */
  onClose?: () => void;
};

export type Toast = ToastOptions & { id: string; timer: ReturnType<typeof setTimeout> };

type ToastState = {
  toasts: Toast[];
  /** The mounted hosts of the focused route, in mount order. The last one is on top and shows the toasts. */
  hostIds: string[];
};

export type ToastStore = {
  state: StoreApi<ToastState>;
  showToast: (options: ToastOptions) => void;
  closeToast: (toast: Toast) => void;
  /** Returns a function that unregisters the host. */
  registerHost: (hostId: string) => () => void;
  cancelTimers: () => void;
};

export function createToastStore(): ToastStore {
  const state = createStore<ToastState>(() => ({ toasts: [], hostIds: [] }));

  function closeToast(toast: Toast): void {
    const { toasts } = state.getState();
    if (!toasts.includes(toast)) return;
    clearTimeout(toast.timer);
    state.setState({ toasts: toasts.filter((other) => other !== toast) });
    toast.onClose?.();
  }

  function showToast(options: ToastOptions): void {
    const id = options.id ?? options.message;
    const replacedToast = state.getState().toasts.find((other) => other.id === id);
    if (replacedToast) closeToast(replacedToast);
    const toast: Toast = { ...options, id, timer: setTimeout(() => closeToast(toast), TOAST_DURATION_MS) };
    state.setState(({ toasts }) => ({ toasts: [...toasts, toast] }));
  }

  function registerHost(hostId: string): () => void {
    state.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
    return () => state.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
  }

  function cancelTimers(): void {
    for (const { timer } of state.getState().toasts) clearTimeout(timer);
  }

  return { state, showToast, closeToast, registerHost, cancelTimers };
}
