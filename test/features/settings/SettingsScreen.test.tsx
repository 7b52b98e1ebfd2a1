import { createFakeAdapters } from '@test/fakes/adapters';
import { allowLoggedErrors } from '@test/fakes/error-log';
import { buildData, buildSession, TIMETABLE_ID } from '@test/support/builders';
import { buildSchoolWeek, formatReminderTime } from '@test/support/reminder-builders';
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

async function returnWithPermission({ scheduler, appLifecycle }, notificationPermission) {
  scheduler.notificationPermission = notificationPermission;
  await act(async () => appLifecycle.emitForeground());
}

test('reschedules with the chosen lead time', async () => {
  const { scheduler } = await openSettings();

  await pressControl('15 min', 'radio');

  expect(formatReminderTime(scheduler.reminders[0])).toBe('2027-03-10T11:45');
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

test('adds a summary before each school day', async () => {
  const { scheduler } = await openSettings();

  await pressControl(/^Evening summary/, 'switch');

  expect(scheduler.reminders.filter(({ title }) => title === 'Tomorrow')).toHaveLength(5);
});

test.each([
  ['without classes', {}],
  ['after the term', { sessions: [buildSession()], term: { startDate: null, endDate: '2027-03-09' } }],
])('does not say On %s', async (_name, fields) => {
  await openSettings({ data: buildData(fields) });

  expect(screen.getByRole('button', { name: /^Reminders/ })).toHaveTextContent(/No classes ahead$/);
});

test('shows the date that a finite plan reaches', async () => {
  await openSettings({ data: setVacation(SCHOOL_DATA, TIMETABLE_ID, '2027-03-10', '2027-04-05') });

  expect(screen.getByText(/^Scheduled until Thu 15 April/)).toBeOnTheScreen();
});

test('retries after a failure of the scheduler', async () => {
  allowLoggedErrors();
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
    const adapters = await openSettings({ notificationPermission: 'denied' });
    expect(screen.getByText('Off (permission)')).toBeOnTheScreen();

    await returnWithPermission(adapters, 'granted');

    expect(screen.getByText('On')).toBeOnTheScreen();
    expect(adapters.scheduler.reminders).toHaveLength(35);
  });

  test('warns on home after the reminders were turned off and on', async () => {
    const adapters = await openSettings();
    await pressControl(/^Spring/, 'switch');
    await pressControl(/^Spring/, 'switch');
    await pressControl('Back');

    await returnWithPermission(adapters, 'denied');

    expect(screen.getByText('Notifications are off.')).toBeOnTheScreen();
  });

  test('warns on home of a second denial after the first warning was dismissed', async () => {
    const adapters = await renderHome({ notificationPermission: 'denied' });
    await pressControl('Dismiss');

    await returnWithPermission(adapters, 'granted');
    await returnWithPermission(adapters, 'denied');

    expect(screen.getByText('Notifications are off.')).toBeOnTheScreen();
  });

  test('links to the alarm settings when alarms are inexact', async () => {
    const { scheduler } = await openSettings({ canScheduleExactAlarms: false });

    await pressControl('Allow alarms');

    expect(scheduler.openAlarmSettings).toHaveBeenCalled();
  });
});

describe('offer on home for a timetable without reminders', () => {
  const OFFER_TEXT = 'Get class reminders?';
  const data = buildData({
    label: 'Child',
    sessions: [buildSession()],
    settings: { remindTimetableIds: [] },
  });

  test('turns its reminders on', async () => {
    const { scheduler } = await renderHome({ data });

    await pressControl('Turn on');

    expect(scheduler.reminders).toMatchObject([{ body: 'Child · Starts at 09:00 · Room 3' }]);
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
