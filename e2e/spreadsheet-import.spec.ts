import { expect } from '@playwright/test';

import { buildWorkbook } from '../test/support/workbook-files';
import { getControl, openApp, pressControl, test, waitForSheet } from './support/app';

async function chooseFile(page, name, content) {
  await openApp(page);
  await pressControl(page, 'Import a timetable');
  const fileChooser = page.waitForEvent('filechooser');
  await pressControl(page, /^Choose a file/);
  await (await fileChooser).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

function chooseGrid(page, lines) {
  return chooseFile(page, 'Spring.csv', lines.join('\r\n'));
}

test('imports a grid with time ranges', async ({ page }) => {
  await chooseGrid(page, ['Time;Mon;Tue', '9.00-9.45;Art (Studio);Music']);

  await pressControl(page, 'Use as my own');

  await expect(getControl(page, 'Art, Monday 09:00–09:45, Studio')).toBeVisible();
});

test('asks for the times of a grid with period numbers', async ({ page }) => {
  await chooseGrid(page, ['교시,월,화', '1교시,국어,수학', '2교시,영어,음악']);

  await pressControl(page, 'Decrease Period length');
  await pressControl(page, 'Continue');
  await pressControl(page, 'Use as my own');

  await expect(getControl(page, '영어, Monday 09:55–10:40')).toBeVisible();
});

test('asks for the class length of a grid with start times only', async ({ page }) => {
  await chooseGrid(page, [',Mon,Tue', '9am,Art,', '10am,-,Music']);

  await pressControl(page, 'Decrease Class length');
  await pressControl(page, 'Continue');
  await pressControl(page, 'Use as my own');

  await expect(getControl(page, 'Music, Tuesday 10:00–10:55')).toBeVisible();
});

test('names the row and the value of an invalid time', async ({ page }) => {
  await chooseGrid(page, [',Mon,Tue', '9:00-9:50,Art,', '10:00-10:70,,Music']);

  await expect(page.getByText('“10:00-10:70” in row 3 is not a time or a period.')).toBeVisible();
});

test('imports a workbook with a merged cell', async ({ page }) => {
  const rows = [['', 'Mon', 'Tue'], ['9:00-9:30', 'Art'], ['9:30-10:00']];
  await chooseFile(page, 'Spring.xlsx', buildWorkbook({ rows, merges: ['B2:B3'] }));

  await pressControl(page, 'Use as my own');

  await expect(getControl(page, 'Art, Monday 09:00–10:00')).toBeVisible();
});

test('asks which column is which in a list without headings', async ({ page }) => {
  await chooseFile(page, 'Spring.csv', 'Art,Mon,9:00-9:45,Annex\nMusic,Tue,9:00-9:45,Attic');

  await pressControl(page, /^Column 4/);
  await pressControl(await waitForSheet(page, 'Column 4'), 'Room', 'radio');
  await pressControl(page, 'Continue');
  await pressControl(page, 'Use as my own');

  await expect(getControl(page, 'Art, Monday 09:00–09:45, Annex')).toBeVisible();
});
