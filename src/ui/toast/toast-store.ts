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

export type ToastStore = {
  state: StoreApi<{ toasts: Toast[] }>;
  showToast: (options: ToastOptions) => void;
  closeToast: (toast: Toast) => void;
  cancelTimers: () => void;
};

export function createToastStore(): ToastStore {
  const state = createStore<{ toasts: Toast[] }>(() => ({ toasts: [] }));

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

  function cancelTimers(): void {
    for (const { timer } of state.getState().toasts) clearTimeout(timer);
  }

  return { state, showToast, closeToast, cancelTimers };
}
