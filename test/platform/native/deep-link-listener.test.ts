import { AppState, Linking } from 'react-native';

import { createDeepLinkListener } from '@/platform/native/deep-link-listener';

const LAUNCH_URL = 'weekglass://import#launch';

async function subscribeListener(adapter = createDeepLinkListener()) {
  const listener = jest.fn();
  const unsubscribe = adapter.subscribeToLinks(listener);
  await new Promise(setImmediate);
  return { adapter, listener, unsubscribe };
}

beforeEach(() => {
  AppState.currentState = 'active';
  Linking.getInitialURL.mockResolvedValue(LAUNCH_URL);
  Linking.addEventListener.mockReturnValue({ remove: jest.fn() });
});

test('delivers the launch URL, then each later URL', async () => {
  const { listener } = await subscribeListener();

  Linking.addEventListener.mock.lastCall[1]({ url: 'weekglass://' });

  expect(listener.mock.calls).toEqual([[LAUNCH_URL], ['weekglass://']]);
});

test('delivers nothing for a plain launch', async () => {
  Linking.getInitialURL.mockResolvedValue(null);

  expect((await subscribeListener()).listener).not.toHaveBeenCalled();
});

test('does not repeat the launch URL for a later subscriber', async () => {
  const { adapter, unsubscribe } = await subscribeListener();
  unsubscribe();

  expect((await subscribeListener(adapter)).listener).not.toHaveBeenCalled();
});

test('delivers the launch URL of a new Android activity', async () => {
  const { adapter, unsubscribe } = await subscribeListener();
  AppState.currentState = 'background';
  unsubscribe();

  expect((await subscribeListener(adapter)).listener).toHaveBeenCalledWith(LAUNCH_URL);
});

test('reports a launch URL that cannot be read', async () => {
  Linking.getInitialURL.mockRejectedValue(new Error('Could not get the initial URL'));
  const onError = jest.fn();

  createDeepLinkListener().subscribeToLinks(jest.fn(), onError);
  await new Promise(setImmediate);

  expect(onError).toHaveBeenCalled();
});
