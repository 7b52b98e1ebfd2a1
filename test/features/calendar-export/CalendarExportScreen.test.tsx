import { buildData, buildSession } from '@test/support/builders';
import { pressControl, renderApp } from '@test/support/render-app';
import { screen } from '@testing-library/react-native';

async function openCalendarExport(dataFields = {}) {
  const app = await renderApp({ data: buildData({ sessions: [buildSession()], ...dataFields }) });
  await pressControl('Settings');
  await pressControl('Export to calendar');
  return app;
}

test('shares a calendar file that ends on the chosen date', async () => {
  const { adapters } = await openCalendarExport();

  await pressControl('Previous month');
  await pressControl('Monday 7 June', 'checkbox');
  await pressControl('Export file');

  expect(adapters.shareSheet.shareTextFile).toHaveBeenCalledWith({
    fileName: 'weekglass-2027-03-10.ics',
    mimeType: 'text/calendar',
    text: expect.stringContaining('COUNT=13;'),
  });
});

test('offers a whole term after a long vacation', async () => {
  const vacation = { startDate: '2027-03-01', resumeDate: '2027-09-06' };

  await openCalendarExport({ vacation });

  expect(screen.getByText('16 events')).toBeOnTheScreen();
});

test('ends with the term by default', async () => {
  await openCalendarExport({ term: { startDate: null, endDate: '2027-03-26' } });

  expect(screen.getByText('Today to 26 March 2027')).toBeOnTheScreen();
});

test('includes an exam after the end of the term', async () => {
  await openCalendarExport({
    term: { startDate: null, endDate: '2027-03-26' },
    sessions: [buildSession({ date: '2027-04-07' })],
  });

  expect(screen.getByText('Today to 7 April 2027')).toBeOnTheScreen();
});

test('says that there is nothing to export when the term is over', async () => {
  await openCalendarExport({ term: { startDate: null, endDate: '2027-03-05' } });

  expect(screen.getByText(/no classes left/)).toBeOnTheScreen();
});

test('does not export a range without classes', async () => {
  await openCalendarExport();

  for (let monthCount = 0; monthCount < 4; monthCount++) await pressControl('Previous month');
  await pressControl('Friday 12 March', 'checkbox');

  expect(screen.getByRole('button', { name: 'Export file' })).toBeDisabled();
  expect(screen.getByText(/no classes by that date/)).toBeOnTheScreen();
});

test('shows a failure of the share sheet', async () => {
  const { adapters } = await openCalendarExport();
  adapters.shareSheet.shareTextFile.mockRejectedValue(new Error('ENOSPC'));

  await pressControl('Export file');

  expect(screen.getByText(/Couldn't share the file/)).toBeOnTheScreen();
});

test('shows an empty state without classes', async () => {
  await openCalendarExport({ sessions: [] });

  expect(screen.getByText(/Add your classes first/)).toBeOnTheScreen();
});
