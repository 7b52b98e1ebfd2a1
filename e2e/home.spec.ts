import { expect } from '@playwright/test';

import { getControl, openApp, pressControl, test, waitForSheet } from './support/app';
import { startTapCounter } from './support/tap-counter';

const SWIPE_STEP_COUNT = 8;

/** Drags a finger across the grid from `fromX` to `toX`. Playwright's touchscreen can only tap. */
async function swipeGrid(page, fromX, toX) {
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, touchPoints) => session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await sendTouch('touchStart', [{ x: fromX, y: 450 }]);
  for (let step = 1; step <= SWIPE_STEP_COUNT; step++)
    await sendTouch('touchMove', [{ x: fromX + ((toX - fromX) * step) / SWIPE_STEP_COUNT, y: 450 }]);
  await sendTouch('touchEnd', []);
}

test('a swipe pages by one week in its direction, and leaves only that week mounted', async ({ page }) => {
  await openApp(page, { sample: 'school' });

  for (const [fromX, toX, expectedHeading] of [
    [340, 80, 'Monday 15 March'],
    [340, 80, 'Monday 22 March'],
    [80, 340, 'Monday 15 March'],
  ]) {
    await swipeGrid(page, fromX, toX);

    await expect(getControl(page, expectedHeading)).toBeInViewport({ ratio: 1 });
    await expect(page.getByText('Mon', { exact: true })).toHaveCount(1);
  }
});

test('the buttons page on from a swiped week', async ({ page }) => {
  await openApp(page, { sample: 'school' });
  await swipeGrid(page, 340, 80);

  await pressControl(page, 'Today');

  await expect(getControl(page, 'Monday 8 March')).toBeInViewport({ ratio: 1 });
});

test('seven periods with rotation days fit the safe area of a 393 × 852 phone', async ({ page }) => {
  await page.setViewportSize({ width: 393, height: 852 - 59 - 34 });
  await openApp(page, { sample: 'day-rotation' });

  await expect(getControl(page, /Thursday 09:00–/)).toBeInViewport({ ratio: 0.99 });
  await expect(getControl(page, /Thursday 15:40–/)).toBeInViewport({ ratio: 0.99 });
});

test('cancelling tomorrow takes 2 taps', async ({ page }) => {
  await openApp(page, { sample: 'school' });
  const countTaps = await startTapCounter(page);

  await pressControl(page, 'Thursday 11 March');
  await pressControl(await waitForSheet(page, 'Thursday 11 March'), 'No school');

  await expect(getControl(page, 'No school, Thursday')).toBeVisible();
  expect(await countTaps()).toBe(2);
});

test("correcting a date's rotation day takes 3 taps", async ({ page }) => {
  await openApp(page, { sample: 'day-rotation' });
  const countTaps = await startTapCounter(page);

  await pressControl(page, 'Thursday 11 March, Day 4');
  await pressControl(await waitForSheet(page, 'Thursday 11 March'), 'Day 4');
  await pressControl(await waitForSheet(page, /^Which day/), 'Day 6', 'radio');

  await expect(getControl(page, 'Thursday 11 March, Day 6')).toBeVisible();
  expect(await countTaps()).toBe(3);
});

test('a class added once is in no other week', async ({ page }) => {
  await openApp(page, { sample: 'school' });
  await pressControl(page, 'Friday 12 March');
  await pressControl(await waitForSheet(page, 'Friday 12 March'), 'Add once');
  const editor = await waitForSheet(page, 'Add once');
  await editor.getByLabel('Subject').fill('Careers talk');
  await pressControl(editor, 'Period 7', 'radio');
  await pressControl(editor, 'Save');
  await expect(getControl(page, 'Careers talk, Friday 15:40–16:30, Once')).toBeVisible();

  await pressControl(page, 'Next week');

  await expect(getControl(page, /^Careers talk/)).toBeHidden();
});
