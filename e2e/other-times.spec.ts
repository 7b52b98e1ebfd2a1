import { expect } from '@playwright/test';

import { openApp, pressControl, test, waitForSheet } from './support/app';
import { startTapCounter } from './support/tap-counter';

/** Returns the time range of each class that home shows on `weekday`. */
function listClassTimes(page, weekday) {
  return page
    .getByRole('button', { name: new RegExp(`, ${weekday} \\d\\d:\\d\\d–`) })
    .evaluateAll((blocks) => blocks.map((block) => /\d\d:\d\d–\d\d:\d\d/.exec(block.ariaLabel)[0]));
}

test('gives a filled week an evenly spaced late Wednesday in at most 15 taps', async ({ page }) => {
  await openApp(page, { sample: 'school' });
  const takeTapCount = await startTapCounter(page);

  await pressControl(page, /switch or edit timetables/);
  await pressControl(await waitForSheet(page, 'Timetables'), /^Periods/);
  await pressControl(page, 'Add other times');
  await pressControl(page, 'Wednesday', 'checkbox');
  await pressControl(page, /^Fill in evenly/);
  const sheet = await waitForSheet(page, 'Fill in evenly');
  await pressControl(sheet, '10:30', 'radio');
  for (const field of ['Period length', 'Period length', 'Break', 'Lunch after', 'Lunch length', 'Lunch length'])
    await pressControl(sheet, `Decrease ${field}`);
  await pressControl(sheet, 'Use these times');
  await pressControl(page, 'Save');
  const tapCount = await takeTapCount();

  test.info().annotations.push({ type: 'taps', description: String(tapCount) });
  await expect
    .poll(() => listClassTimes(page, 'Wednesday'))
    .toEqual(['10:30–11:10', '11:15–11:55', '12:00–12:40', '13:20–14:00', '14:05–15:30']);
  expect(tapCount).toBeLessThanOrEqual(15);
});

test('gives tomorrow a two-hour delay in at most 5 taps', async ({ page }) => {
  await openApp(page, { sample: 'school' });
  const takeTapCount = await startTapCounter(page);

  await pressControl(page, 'Thursday 11 March');
  await pressControl(await waitForSheet(page, 'Thursday 11 March'), 'Other times');
  const sheet = await waitForSheet(page, 'Other times');
  await pressControl(sheet, '2 h later', 'checkbox');
  await pressControl(sheet, 'Save');
  const tapCount = await takeTapCount();

  test.info().annotations.push({ type: 'taps', description: String(tapCount) });
  await expect.poll(async () => (await listClassTimes(page, 'Thursday'))[0]).toBe('11:00–11:50');
  expect(tapCount).toBeLessThanOrEqual(5);
});
