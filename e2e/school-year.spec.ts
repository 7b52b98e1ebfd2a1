import { expect } from '@playwright/test';

import { getControl, openApp, pressControl, test, waitForSheet } from './support/app';
import { startTapCounter } from './support/tap-counter';

const HOLIDAYS = [
  ['26 October', '30 October'],
  ['25 November', '27 November'],
  ['21 December', '1 January'],
  ['15 February', '19 February'],
  ['29 March', '9 April'],
  ['31 May', '4 June'],
];

async function pickDate(sheet, dayMonth) {
  const day = getControl(sheet, new RegExp(`day ${dayMonth}`), 'checkbox');
  if (!(await day.isVisible())) await pressControl(sheet, 'Next month');
  await day.click();
}

test('six holiday ranges take at most 36 taps from home', async ({ page }) => {
  await openApp(page, { sample: 'school', time: '2026-09-07T08:00' });
  const countTaps = await startTapCounter(page);

  await pressControl(page, 'Vacation');
  await pressControl(page, /^School year/);
  for (const bounds of HOLIDAYS) {
    await pressControl(page, 'Add days off');
    const sheet = await waitForSheet(page, 'Add days off');
    for (const dayMonth of bounds) await pickDate(sheet, dayMonth);
    await pressControl(sheet, /^Add \d+ days/);
    await expect(sheet).toBeHidden();
  }

  await expect(page.getByRole('button', { name: /\d+ days$/ })).toHaveCount(HOLIDAYS.length);
  expect(await countTaps()).toBeLessThanOrEqual(36);
});
