import { createFakeAdapters } from '@test/fakes/adapters';
import { allowLoggedErrors } from '@test/fakes/error-log';
import { buildData, buildSession } from '@test/support/builders';
import { pressControl, renderApp } from '@test/support/render-app';
import { screen } from '@testing-library/react-native';

async function openVacation(dataFields, schedulerFields = {}) {
  const adapters = createFakeAdapters();
  Object.assign(adapters.scheduler, schedulerFields);
  const vacation = { startDate: '2027-03-10', resumeDate: '2027-03-22' };
  await renderApp({ data: buildData({ sessions: [buildSession()], vacation, ...dataFields }), adapters });
  await pressControl('Vacation');
}

test.each([
  [/Reminders are off for this timetable$/, { settings: { remindTimetableIds: [] } }, {}],
  [/Notifications are off\.$/, {}, { notificationPermission: 'denied' }],
  [/Couldn't schedule your reminders\.$/, {}, { isFailing: true }],
])('gives the reason %s for a missing reminder', async (expectedReason, dataFields, schedulerFields) => {
  allowLoggedErrors();
  await openVacation(dataFields, schedulerFields);

  expect(screen.getByRole('button', { name: /^No reminder the evening before/ })).toHaveTextContent(expectedReason);
});

test('gives the evening before a term that starts after the vacation', async () => {
  await openVacation({ term: { startDate: '2027-03-29', endDate: null } });

  expect(screen.getByText('Sunday 28 March at 19:00')).toBeOnTheScreen();
});

test('gives the year of an evening in another school year', async () => {
  await openVacation({ vacation: { startDate: '2027-03-10', resumeDate: '2028-09-04' } });

  expect(screen.getByText('Sunday 3 September 2028 at 19:00')).toBeOnTheScreen();
});
