import { createStore, type StoreApi } from 'zustand/vanilla';

/** Returns a store whose value is kept as plain JSON under `key` in `localStorage`. */
export function createLocalState<Value>(key: `dev.${string}`, defaultValue: Value): StoreApi<Value> {
  const storedJson = localStorage.getItem(key);
  const store = createStore<Value>(() => (storedJson === null ? defaultValue : JSON.parse(storedJson)));
  store.subscribe((value) => localStorage.setItem(key, JSON.stringify(value)));
  return store;
}
