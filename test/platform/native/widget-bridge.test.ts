import NativeWeekglass from '@/platform/native/specs/NativeWeekglass';
import { createWidgetBridge } from '@/platform/native/widget-bridge';

jest.mock('@/platform/native/specs/NativeWeekglass', () => ({ writeWidgetSnapshot: jest.fn(async () => {}) }));

test('passes the snapshot to the native module as JSON', async () => {
  await createWidgetBridge().writeSnapshot({ timetableName: '1학기' });

  expect(NativeWeekglass.writeWidgetSnapshot).toHaveBeenCalledWith('{"timetableName":"1학기"}');
});

test('rejects when the native write fails', async () => {
  NativeWeekglass.writeWidgetSnapshot.mockRejectedValueOnce(new Error('Disk full'));

  await expect(createWidgetBridge().writeSnapshot({})).rejects.toThrow('Disk full');
});

test('waitForIdle resolves through an idle callback while timers are paused', async () => {
  jest.useFakeTimers();
  globalThis.requestIdleCallback = jest.fn();

  const idlePromise = createWidgetBridge().waitForIdle();
  requestIdleCallback.mock.lastCall[0]({ didTimeout: false });

  await expect(idlePromise).resolves.toBeUndefined();
});
