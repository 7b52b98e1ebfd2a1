import { createFakeAdapters } from '@test/fakes/adapters';
import { buildData, buildSession, TIMETABLE_ID } from '@test/support/builders';
import { advanceTime, pressControl, renderApp } from '@test/support/render-app';
import { act, screen } from '@testing-library/react-native';

import * as blockContent from '@/domain/layout/block-content';

const CHEMISTRY = buildSession({ subject: 'Chemistry', location: 'Lab 2', weekday: 3, startMin: 660 });

test('names a block by its subject, day, time and location', async () => {
  await renderApp({ data: buildData({ sessions: [buildSession()] }) });

  expect(screen.getByRole('button', { name: 'Math, Monday 09:00–09:50, Room 3' })).toBeOnTheScreen();
});

test('uses the 12-hour clock when the device does', async () => {
  await renderApp({
    data: buildData({ sessions: [CHEMISTRY] }),
    adapters: createFakeAdapters({ uses24HourClock: false }),
  });

  expect(screen.getByText('ends 11:50 AM')).toBeOnTheScreen();
});

test('marks each hour row as AM or PM on a 12-hour clock', async () => {
  await renderApp({
    data: buildData({ sessions: [buildSession({ startMin: 1260 })] }),
    adapters: createFakeAdapters({ uses24HourClock: false }),
  });

  expect(screen.getAllByText('PM', { includeHiddenElements: true })).not.toHaveLength(0);
});

test('puts the day period before the hour in Korean', async () => {
  await renderApp({
    data: buildData({ sessions: [buildSession()] }),
    adapters: createFakeAdapters({ languageTag: 'ko-KR', uses24HourClock: false }),
  });

  const labels = screen.getAllByText(/^(오전|9)$/, { includeHiddenElements: true });
  expect(labels.slice(0, 2).map(({ children }) => children[0])).toEqual(['오전', '9']);
});

test('follows a language change on return to the foreground', async () => {
  const { adapters } = await renderApp({ data: buildData({ sessions: [CHEMISTRY] }) });

  adapters.deviceInfo.getLocale = () => ({ languageTag: 'ko-KR', uses24HourClock: true });
  await act(async () => adapters.appLifecycle.emitForeground());

  expect(screen.getByText('18분 남음')).toBeOnTheScreen();
  expect(screen.getByText('수업 추가')).toBeOnTheScreen();
});

describe('clock', () => {
  test('counts down each minute', async () => {
    const { adapters } = await renderApp({ data: buildData({ sessions: [CHEMISTRY] }) });

    adapters.clock.now = new Date('2027-03-10T11:33');
    await advanceTime(60_000);

    expect(screen.getByText('17 min left')).toBeOnTheScreen();
  });

  test('does not render the blocks again when the minute changes', async () => {
    const fitBlockContent = jest.spyOn(blockContent, 'fitBlockContent');
    const { adapters } = await renderApp({ data: buildData({ sessions: [CHEMISTRY] }) });
    expect(fitBlockContent).toHaveBeenCalled();
    fitBlockContent.mockClear();

    adapters.clock.now = new Date('2027-03-10T11:51');
    await advanceTime(60_000);

    expect(fitBlockContent).not.toHaveBeenCalled();
  });

  test('moves the today marker at midnight', async () => {
    const adapters = createFakeAdapters({ now: new Date('2027-03-10T23:59') });
    await renderApp({ data: buildData({ sessions: [buildSession({ weekday: 5 })] }), adapters });

    adapters.clock.now = new Date('2027-03-11T00:00');
    await advanceTime(60_000);

    expect(screen.getByLabelText('Thursday 11 March, today')).toBeOnTheScreen();
  });

  test('reads the clock on return to the foreground', async () => {
    const { adapters } = await renderApp({ data: buildData({ sessions: [CHEMISTRY] }) });

    adapters.clock.now = new Date('2027-03-10T18:00');
    await act(async () => adapters.appLifecycle.emitForeground());

    expect(screen.getByText('Done for today')).toBeOnTheScreen();
  });
});

describe('edits', () => {
  const data = buildData({ sessions: [buildSession(), CHEMISTRY] });
  const moveMath = (schedule) => ({
    ...schedule,
    sessions: schedule.sessions.with(0, { ...schedule.sessions[0], location: 'Hall' }),
  });

  test('render only the block that changed', async () => {
    const { store } = await renderApp({ data });
    const fitBlockContent = jest.spyOn(blockContent, 'fitBlockContent').mockClear();

    await act(async () => store.editSchedule(TIMETABLE_ID, moveMath));

    expect(fitBlockContent).toHaveBeenCalledTimes(1);
  });

  test('render no block until home is in view again', async () => {
    const { store } = await renderApp({ data });
    await pressControl('Settings');
    const fitBlockContent = jest.spyOn(blockContent, 'fitBlockContent').mockClear();

    await act(async () => store.editSchedule(TIMETABLE_ID, moveMath));
    expect(fitBlockContent).not.toHaveBeenCalled();

    await pressControl('Back');
    expect(screen.getByText('Hall')).toBeOnTheScreen();
  });
});

test('renders each block once at launch', async () => {
  const fitBlockContent = jest.spyOn(blockContent, 'fitBlockContent').mockClear();

  await renderApp({ data: buildData({ sessions: [buildSession(), CHEMISTRY] }) });

  expect(fitBlockContent).toHaveBeenCalledTimes(2);
});
