import { expect } from '@playwright/test';

import { openApp, pressControl, test } from './support/app';

function buildCalendar(events) {
  const components = events.map((lines) => ['BEGIN:VEVENT', ...lines, 'DURATION:PT50M', 'END:VEVENT'].join('\r\n'));
  return ['BEGIN:VCALENDAR', ...components, 'END:VCALENDAR'].join('\r\n');
}

const CALENDAR = buildCalendar([
  ['SUMMARY:Géologie', 'DTSTART:20270301T090000', 'RRULE:FREQ=WEEKLY;BYDAY=MO,TH'],
  ['SUMMARY:Field trip', 'DTSTART:20270312T080000'],
  ['SUMMARY:Lunch', 'DTSTART:20270301T120000', 'RRULE:FREQ=DAILY'],
]);

async function chooseFile(page, buffer) {
  await openApp(page);
  await pressControl(page, 'Import a timetable');
  const fileChooser = page.waitForEvent('filechooser');
  await pressControl(page, /Choose a file/);
  await (await fileChooser).setFiles({ name: 'Spring.ics', mimeType: 'text/calendar', buffer });
}

test('imports a calendar file and lists what it leaves out', async ({ page }) => {
  await chooseFile(page, Buffer.from(CALENDAR));
  await page.getByText('Left out (1)').click();
  await expect(page.getByText('Lunch')).toBeVisible();
  await pressControl(page, 'Use as my own');
  await expect(page.getByRole('button', { name: /^Géologie, (Monday|Thursday)/ })).toHaveCount(2);
  await expect(page.getByRole('button', { name: /^Field trip, Friday/ })).toBeVisible();
});

test('names the encoding when a file is not UTF-8', async ({ page }) => {
  await chooseFile(page, Buffer.from(CALENDAR, 'latin1'));
  await expect(page.getByText(/uses an old text encoding/)).toBeVisible();
});

test('refuses a file over the size limit', async ({ page }) => {
  await chooseFile(page, Buffer.alloc(10 * 1024 * 1024 + 1, 'a'));
  await expect(page.getByText(/larger than 10 MB/)).toBeVisible();
});
