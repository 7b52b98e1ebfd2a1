import { runInSlices } from '@/features/file-import/run-in-slices';

jest.useFakeTimers();

/** Each step takes 20 ms on the fake clock, which is longer than a slice. */
function* createSlowSteps(getResult = () => 'result') {
  for (const progress of [0.25, 0.75]) {
    jest.setSystemTime(Date.now() + 20);
    yield progress;
  }
  return getResult();
}

function createListeners() {
  return { onProgress: jest.fn(), onComplete: jest.fn(), onError: jest.fn() };
}

test('reports the progress after each slice, then the result', () => {
  const listeners = createListeners();
  runInSlices(createSlowSteps(), listeners);
  jest.runAllTimers();
  expect(listeners.onProgress.mock.calls).toEqual([[0.25], [0.75]]);
  expect(listeners.onComplete.mock.calls).toEqual([['result']]);
});

test('runs no further slice after it is cancelled', () => {
  const listeners = createListeners();
  const cancelSteps = runInSlices(createSlowSteps(), listeners);
  jest.runOnlyPendingTimers();
  cancelSteps();
  jest.runAllTimers();
  expect(listeners.onProgress.mock.calls).toEqual([[0.25]]);
});

test('reports a step that throws', () => {
  const listeners = createListeners();
  runInSlices(
    createSlowSteps(() => JSON.parse('invalid')),
    listeners,
  );
  jest.runAllTimers();
  expect(listeners.onError).toHaveBeenCalledTimes(1);
});
