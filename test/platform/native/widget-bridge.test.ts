import { AppState } from 'react-native';

import NativeWeekglass from '@/platform/native/specs/NativeWeekglass';
import { createWidgetBridge } from '@/platform/native/widget-bridge';
import { WIDGET_DEBOUNCE_MS } from '@/platform/widget-bridge';

jest.mock('@/platform/native/specs/NativeWeekglass', () => ({
  writeWidgetTimetable: jest.fn(async () => {}),
  writeWidgetIndex: jest.fn(async () => {}),
}));

const OWN = { id: 'own', title: '1학기', days: [] };
const CHILD = { id: 'child', title: 'Year 8', days: [] };

async function createWrittenBridge(timetables) {
  const bridge = createWidgetBridge();
  await bridge.writeSnapshot({ timetables });
  NativeWeekglass.writeWidgetTimetable.mockClear();
  return bridge;
}

describe('writeSnapshot', () => {
  test('writes an index with only the id and title of each timetable', async () => {
    await createWidgetBridge().writeSnapshot({ activeTimetableId: 'own', timetables: [OWN] });

    expect(NativeWeekglass.writeWidgetIndex).toHaveBeenLastCalledWith(
      '{"activeTimetableId":"own","timetables":[{"id":"own","title":"1학기"}]}',
      1,
    );
  });

  test('writes only the timetables that changed', async () => {
    const bridge = await createWrittenBridge([OWN]);

    await bridge.writeSnapshot({ timetables: [OWN, CHILD] });

    expect(NativeWeekglass.writeWidgetTimetable.mock.calls).toEqual([[1, JSON.stringify(CHILD)]]);
  });

  test('writes a timetable again when its deletion is undone', async () => {
    const bridge = await createWrittenBridge([OWN, CHILD]);
    await bridge.writeSnapshot({ timetables: [OWN] });

    await bridge.writeSnapshot({ timetables: [OWN, CHILD] });

    expect(NativeWeekglass.writeWidgetTimetable.mock.calls).toEqual([[1, JSON.stringify(CHILD)]]);
  });

  test('rewrites the position at which a write failed', async () => {
    const bridge = await createWrittenBridge([OWN]);
    NativeWeekglass.writeWidgetTimetable.mockRejectedValueOnce(new Error('Disk full'));
    await expect(bridge.writeSnapshot({ timetables: [CHILD] })).rejects.toThrow('Disk full');

    await bridge.writeSnapshot({ timetables: [OWN] });

    expect(NativeWeekglass.writeWidgetTimetable).toHaveBeenLastCalledWith(0, JSON.stringify(OWN));
  });
});

describe('waiting', () => {
  beforeEach(() => jest.useFakeTimers());

  function startDebounce(appState) {
    const onEnd = jest.fn();
    AppState.currentState = appState;
    void createWidgetBridge().waitForDebounce().then(onEnd);
    return onEnd;
  }

  test('waitForIdle resolves through an idle callback while timers are paused', async () => {
    globalThis.requestIdleCallback = jest.fn();

    const idlePromise = createWidgetBridge().waitForIdle();
    requestIdleCallback.mock.lastCall[0]({ didTimeout: false });

    await expect(idlePromise).resolves.toBeUndefined();
  });

  test.each([
    ['active', WIDGET_DEBOUNCE_MS - 1, 0],
    ['active', WIDGET_DEBOUNCE_MS, 1],
    ['background', 0, 1],
  ])('a debounce in an app that is %s has, after %i ms, ended %i times', async (appState, elapsedMs, expectedCount) => {
    const onEnd = startDebounce(appState);

    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(onEnd).toHaveBeenCalledTimes(expectedCount);
  });

  test('a debounce ends when the app leaves the foreground', async () => {
    const onEnd = startDebounce('active');

    AppState.addEventListener.mock.lastCall[1]('background');
    await jest.advanceTimersByTimeAsync(0);

    expect(onEnd).toHaveBeenCalled();
  });
});
