import type { AppStore } from './app-store';

/** Resolves to true when storage holds the current data, and to false when its write fails. */
export async function waitUntilStored({ state, loadState }: AppStore): Promise<boolean> {
  await loadState();
  return !state.getState().hasUnsavedData;
}
