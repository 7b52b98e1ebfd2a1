import { buildData, buildSession, TIMETABLE_ID } from '@test/support/builders';
import { advanceTime, pressControl, renderApp } from '@test/support/render-app';
import { screen } from '@testing-library/react-native';

import { setVacation } from '@/domain/timetable/vacation';

const MATH_DATA = buildData({ sessions: [buildSession()] });
const VACATION_DATA = setVacation(MATH_DATA, TIMETABLE_ID, '2027-03-10', '2027-03-22');

async function openVacation(data = MATH_DATA) {
  const app = await renderApp({ data });
  await pressControl('Vacation');
  return app;
}

test('starts the vacation with one tap on a date', async () => {
  await openVacation();

  await pressControl('Monday 22 March', 'checkbox');

  expect(screen.getByRole('switch', { name: /^Vacation mode/ })).toBeChecked();
  expect(screen.getByText('Sunday 21 March at 19:00')).toBeOnTheScreen();
});

test('selects a suggested date when the switch is turned on', async () => {
  await openVacation();

  await pressControl(/^Vacation mode/, 'switch');

  expect(screen.getByRole('checkbox', { name: 'Monday 15 March' })).toBeChecked();
});

test('disables today', async () => {
  await openVacation();

  expect(screen.getByRole('checkbox', { name: 'Wednesday 10 March' })).toBeDisabled();
});

test('disables earlier months', async () => {
  await openVacation();

  expect(screen.getByRole('button', { name: 'Previous month' })).toBeDisabled();
});

test('restores the weekly reminder when the switch is turned off', async () => {
  const { adapters } = await openVacation(VACATION_DATA);

  await pressControl(/^Vacation mode/, 'switch');

  expect(adapters.scheduler.reminders).toMatchObject([{ title: 'Math', repeatsWeekly: true }]);
});

test('says that there is no evening reminder while reminders are off', async () => {
  await openVacation({ ...VACATION_DATA, settings: { ...MATH_DATA.settings, leadMin: 0 } });

  expect(screen.getByText('No reminder the evening before')).toBeOnTheScreen();
});

test('keeps the grid editable below the countdown on home', async () => {
  await renderApp({ data: VACATION_DATA });
  expect(screen.getByText('D-12 until school')).toBeOnTheScreen();

  await pressControl(/^Math, Monday/);

  expect(screen.getByDisplayValue('Math')).toBeOnTheScreen();
});

test('removes the countdown from home when resumeDate begins', async () => {
  const { adapters } = await renderApp({ data: VACATION_DATA });

  adapters.clock.now = new Date('2027-03-22T00:00');
  await advanceTime(60_000);

  expect(screen.queryByText(/until school/)).toBeNull();
});
