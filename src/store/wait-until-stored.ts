import type { AppStore } from './app-store';

/** Resolves to true when storage holds the current data, and to false when its write fails. */
export async function waitUntilStored({ state, loadState }: AppStore): Promise<boolean> {
  let hasFailed = false;
  // A screen clears a failure as soon as it has shown it, so the final state does not tell.
  const unsubscribe = state.subscribe(({ failedJobs }) => (hasFailed ||= failedJobs.includes('storage')));
  await loadState();
  unsubscribe();
  return !hasFailed;
}
