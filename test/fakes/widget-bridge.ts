/** `snapshot` is the last one written. */
export function createFakeWidgetBridge() {
  const bridge = {
    snapshot: null,
    writeSnapshot: jest.fn(async (snapshot) => void (bridge.snapshot = snapshot)),
    waitForIdle: jest.fn(async () => {}),
    waitForDebounce: jest.fn(async () => {}),
  };
  return bridge;
}
