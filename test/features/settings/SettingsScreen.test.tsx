import { createFakeAdapters } from '@test/fakes/adapters';
import { buildData, buildSession, buildTimetable, TIMETABLE_ID } from '@test/support/builders';
import { buildSchoolWeek } from '@test/support/reminder-builders';
import { advanceTime, pressControl, renderApp } from '@test/support/render-app';
import { act, screen } from '@testing-library/react-native';

import { setVacation } from '@/domain/timetable/vacation';

const SCHOOL_DATA = buildData({ sessions: buildSchoolWeek() });

async function renderHome({ data = SCHOOL_DATA, ...schedulerFields } = {}) {
  const adapters = createFakeAdapters();
  Object.assign(adapters.scheduler, schedulerFields);
  await renderApp({ data, adapters });
  return adapters;
}

async function openSettings(options) {
  const adapters = await renderHome(options);
  await pressControl('Settings');
  return adapters;
}

test('reschedules with the chosen lead time', async () => {
  const { scheduler } = await openSettings();

  await pressControl('15 min', 'radio');

  expect(new Date(scheduler.reminders[0].timestamp)).toEqual(new Date('2027-03-10T11:45'));
});

test.each([
  ['Off', 'radio'],
  [/^Spring/, 'switch'],
])('turns reminders off with the %s %s', async (name, role) => {
  const { scheduler } = await openSettings();

  await pressControl(name, role);

  expect(scheduler.reminders).toEqual([]);
  expect(screen.getByRole('button', { name: /^Reminders/ })).toHaveTextContent(/Off$/);
});

test('limits reminders to the first class of each day', async () => {
  const { scheduler } = await openSettings();

  await pressControl('First class of the day only', 'switch');

  expect(scheduler.reminders).toHaveLength(5);
});

test('shows the date that a finite plan reaches', async () => {
  await openSettings({ data: setVacation(SCHOOL_DATA, TIMETABLE_ID, '2027-03-10', '2027-04-05') });

  expect(screen.getByText(/^Scheduled until Thu 15 April/)).toBeOnTheScreen();
});

test('retries after a failure of the scheduler', async () => {
  const { scheduler } = await openSettings({ isFailing: true });
  await advanceTime(5000);
  expect(screen.getByText('Not scheduled')).toBeOnTheScreen();

  scheduler.isFailing = false;
  await pressControl('Try again');

  expect(screen.getByText('On')).toBeOnTheScreen();
});

test('shows the version on the privacy screen', async () => {
  await openSettings();
  await pressControl(/^Privacy and licences/);
  expect(screen.getByText('Weekglass 1.2.3')).toBeOnTheScreen();
});

test('opens the terms of a licence from the privacy screen', async () => {
  await openSettings();
  await pressControl(/^Privacy and licences/);

  await pressControl(/^Pretendard/);

  expect(screen.getByText(/^SIL OPEN FONT LICENSE/)).toBeOnTheScreen();
});

describe('permissions', () => {
  test.each([
    ['home', renderHome],
    ['Settings', openSettings],
  ])('links from %s to the system settings when notifications are denied', async (_name, openScreen) => {
    const { deviceInfo } = await openScreen({ notificationPermission: 'denied' });

    await pressControl('Open Settings');

    expect(deviceInfo.openAppSettings).toHaveBeenCalled();
  });

  test('applies a permission that was granted in the system settings on return', async () => {
    const { scheduler, appLifecycle } = await openSettings({ notificationPermission: 'denied' });
    expect(screen.getByText('Off (permission)')).toBeOnTheScreen();

    scheduler.notificationPermission = 'granted';
    await act(async () => appLifecycle.emitForeground());

    expect(screen.getByText('On')).toBeOnTheScreen();
    expect(scheduler.reminders).toHaveLength(35);
  });

  test('links to the alarm settings when alarms are inexact', async () => {
    const { scheduler } = await openSettings({ canScheduleExactAlarms: false });

    await pressControl('Allow alarms');

    expect(scheduler.openAlarmSettings).toHaveBeenCalled();
  });
});

describe('offer on home for an imported timetable', () => {
  const OFFER_TEXT = 'Get class reminders?';
  const data = buildData({
    timetables: [buildTimetable({ kind: 'imported', label: 'Child' })],
    sessions: [buildSession()],
    settings: { remindTimetableIds: [] },
  });

  test('turns its reminders on', async () => {
    const { scheduler } = await renderHome({ data });

    await pressControl('Turn on');

    expect(scheduler.reminders).toMatchObject([{ body: 'Child · Room 3' }]);
    expect(screen.getByText('Reminders are on for Child')).toBeOnTheScreen();
  });

  test('stays dismissed after a restart', async () => {
    const adapters = await renderHome({ data });
    expect(screen.getByText(OFFER_TEXT)).toBeOnTheScreen();

    await pressControl('Dismiss');
    screen.unmount();
    await renderApp({ adapters });

    expect(screen.queryByText(OFFER_TEXT)).toBeNull();
  });

  test('does not return after the reminders are turned off in Settings', async () => {
    await openSettings({ data });

    await pressControl(/^Child/, 'switch');
    await pressControl(/^Child/, 'switch');
    await pressControl('Back');

    expect(screen.queryByText(OFFER_TEXT)).toBeNull();
  });
});
