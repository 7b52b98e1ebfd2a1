import { AppState } from 'react-native';

import { createAppLifecycle } from '@/platform/native/app-lifecycle';

test.each([
  ['active', 1],
  ['inactive', 0],
  ['background', 0],
])('a change to the %s state calls the listener %i times', (status, expectedCallCount) => {
  const listener = jest.fn();
  createAppLifecycle().subscribeToForeground(listener);
  const [, emitChange] = AppState.addEventListener.mock.lastCall;

  emitChange(status);

  expect(listener).toHaveBeenCalledTimes(expectedCallCount);
});

test('unsubscribing removes the native listener', () => {
  const remove = jest.fn();
  AppState.addEventListener.mockReturnValueOnce({ remove });
  const unsubscribe = createAppLifecycle().subscribeToForeground(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalled();
});
