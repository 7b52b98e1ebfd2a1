import { shallow } from 'zustand/shallow';

/** Resolves when the result of `listValues` has not changed during one `waitForDebounce`. */
export async function waitUntilStable(
  listValues: () => unknown[],
  waitForDebounce: () => Promise<void>,
): Promise<void> {
  let values: unknown[];
  do {
    values = listValues();
    await waitForDebounce();
  } while (!shallow(values, listValues()));
}
