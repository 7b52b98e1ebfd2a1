import { createFakeAdapters } from '@test/fakes/adapters';
import { buildData, buildSession, buildTimetable } from '@test/support/builders';
import { advanceTime, pressControl, renderApp } from '@test/support/render-app';
import { act, screen } from '@testing-library/react-native';

import * as blockText from '@/domain/layout/block-text';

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
    const fitBlockText = jest.spyOn(blockText, 'fitBlockText');
    const { adapters } = await renderApp({ data: buildData({ sessions: [CHEMISTRY] }) });
    expect(fitBlockText).toHaveBeenCalled();
    fitBlockText.mockClear();

    adapters.clock.now = new Date('2027-03-10T11:51');
    await advanceTime(60_000);

    expect(fitBlockText).not.toHaveBeenCalled();
  });

  test('moves the today marker at midnight', async () => {
    const adapters = createFakeAdapters({ now: new Date('2027-03-10T23:59') });
    await renderApp({ data: buildData({ sessions: [CHEMISTRY] }), adapters });

    adapters.clock.now = new Date('2027-03-11T00:00');
    await advanceTime(60_000);

    expect(screen.getByLabelText('Thursday, today')).toBeOnTheScreen();
  });

  test('reads the clock on return to the foreground', async () => {
    const { adapters } = await renderApp({ data: buildData({ sessions: [CHEMISTRY] }) });

    adapters.clock.now = new Date('2027-03-10T18:00');
    await act(async () => adapters.appLifecycle.emitForeground());

    expect(screen.getByText('Done for today')).toBeOnTheScreen();
  });
});

test('marks a class on a day off in this week', async () => {
  const timetable = buildTimetable({ excludedDateRanges: [{ startDate: '2027-03-10', endDate: '2027-03-10' }] });
  await renderApp({ data: buildData({ timetables: [timetable], sessions: [CHEMISTRY] }) });

  expect(screen.getByRole('button', { name: /^Chemistry.*not this week$/ })).toBeOnTheScreen();
});

describe('A/B weeks', () => {
  const data = buildData({
    timetables: [buildTimetable({ weekRotation: { anchorDate: '2027-03-08', pausesOverBreaks: false } })],
    sessions: [
      buildSession({ subject: 'Art', rotationWeek: 'A' }),
      buildSession({ subject: 'Biology', rotationWeek: 'B' }),
    ],
  });

  test('has no week selector without a rotation', async () => {
    await renderApp({ data: buildData({ sessions: [CHEMISTRY] }) });

    expect(screen.queryByLabelText('Week shown')).toBeNull();
  });

  test('shows only the classes of the current week', async () => {
    await renderApp({ data });

    expect(screen.getByText('Art')).toBeOnTheScreen();
    expect(screen.queryByText('Biology')).toBeNull();
  });

  test('shows the other week on request', async () => {
    await renderApp({ data });

    await pressControl('Week B', 'radio');

    expect(screen.getByText('Biology')).toBeOnTheScreen();
  });

  test('corrects the current week in one tap', async () => {
    await renderApp({ data });

    await pressControl('Not week A?');

    expect(screen.getByRole('radio', { name: 'B · this week' })).toBeChecked();
  });
});

test('does not mark classes as cancelled when the whole week is off', async () => {
  const excludedDateRanges = [{ startDate: '2027-03-08', endDate: '2027-04-04' }];
  await renderApp({
    data: buildData({ timetables: [buildTimetable({ excludedDateRanges })], sessions: [buildSession()] }),
  });
  expect(screen.getByRole('button', { name: /^Math, Monday/ })).not.toHaveAccessibleName(/not this week/);
});
