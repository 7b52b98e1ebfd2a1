import { buildData, NOW } from '@test/support/builders';
import { buildCalendar, buildEvent, buildWeeklyEvent } from '@test/support/calendar-files';
import { advanceTime, pressControl, renderApp } from '@test/support/render-app';
import { screen } from '@testing-library/react-native';

import { encodeBackup } from '@/domain/formats/backup/backup-file';

async function openImport() {
  const app = await renderApp();
  await pressControl('Import a timetable');
  return app;
}

async function chooseFile({ adapters }, text, buttonName = /Choose a file/) {
  adapters.filePicker.setFile('term.ics', text);
  await pressControl(buttonName);
  await advanceTime();
}

test('saves the classes of a calendar file through the preview', async () => {
  const app = await openImport();
  await chooseFile(app, buildCalendar(buildWeeklyEvent()));
  await pressControl('Use as my own');
  expect(app.getData().timetables.at(-1).schedule.sessions).toMatchObject([
    { subject: 'Math', location: 'Room 3', recurrence: { weekday: 1 }, time: { startMin: 540 } },
  ]);
});

test.each([
  ["Keep the calendar's times", 540],
  ['Convert to the time here', 600],
])('"%s" saves a class at 09:00 in London with startMin %i', async (buttonName, startMin) => {
  const app = await openImport();
  await chooseFile(app, buildCalendar(buildWeeklyEvent({ 'DTSTART;TZID=Europe/London': '20270301T090000' })));
  await pressControl(buttonName);
  await advanceTime();
  await pressControl('Use as my own');
  expect(app.getData().timetables.at(-1).schedule.sessions).toMatchObject([{ time: { startMin } }]);
});

test('names the cause when the only rule repeats every second', async () => {
  await chooseFile(await openImport(), buildCalendar(buildEvent({ RRULE: 'FREQ=SECONDLY' })));
  expect(screen.getByText('No classes in this calendar')).toBeOnTheScreen();
  expect(screen.getByText("Couldn't be read")).toBeOnTheScreen();
});

test('imports another file from the error state', async () => {
  const app = await openImport();
  await chooseFile(app, '<html>Sign in</html>');
  await chooseFile(app, buildCalendar(buildWeeklyEvent()), 'Choose another file');
  expect(screen.getByRole('img', { name: /^Math, Monday/ })).toBeOnTheScreen();
});

test('offers to restore a backup file without a second pick', async () => {
  await chooseFile(await openImport(), encodeBackup(buildData(), NOW).value);
  await pressControl('Open backup');
  expect(screen.getByText('Restore this backup?')).toBeOnTheScreen();
});

test.each([
  ['is too large', async () => ({ status: 'tooLarge' }), /larger than 10 MB/],
  [
    'is in a legacy encoding',
    async () => ({ status: 'picked', fileName: 'a.csv', bytes: Uint8Array.of(0xbc, 0xf6) }),
    /Choose the workbook .* or save the file as UTF-8/,
  ],
  ['cannot be opened', () => Promise.reject(new Error('EIO')), /Couldn't open this file/],
])('shows a message when the file %s', async (_, pickFile, expectedMessage) => {
  const { adapters } = await openImport();
  adapters.filePicker.pickFile.mockImplementation(pickFile);
  await pressControl(/Choose a file/);
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});
