import { expect } from '@playwright/test';

import { getControl, openApp, pressControl, test } from './support/app';
import { startTapCounter } from './support/tap-counter';

test.beforeEach(({ page }) => openApp(page, { sample: 'school' }));

test('cancelling one class takes 4 taps', async ({ page }) => {
  const countTaps = await startTapCounter(page);

  await pressControl(page, /^Math, Thursday/);
  await pressControl(page, 'Only 11 March', 'radio');
  await pressControl(page, 'Cancelled', 'switch');
  await pressControl(page, 'Save');

  await expect(getControl(page, /^Math, Thursday.*Cancelled/)).toBeVisible();
  expect(await countTaps()).toBe(4);
});

test('another room for one day takes 4 taps', async ({ page }) => {
  const countTaps = await startTapCounter(page);

  await pressControl(page, /^Math, Thursday/);
  await pressControl(page, 'Only 11 March', 'radio');
  await pressControl(page, 'Location', 'textbox');
  await page.getByLabel('Location').fill('Library');
  await pressControl(page, 'Save');

  await expect(getControl(page, /^Math, Thursday.*Library, Changed/)).toBeVisible();
  expect(await countTaps()).toBe(4);
});

test('a weekly class of a known subject takes 3 taps', async ({ page }) => {
  const countTaps = await startTapCounter(page);

  await pressControl(page, /^Free, Wednesday/);
  await pressControl(page, 'Math', 'radio');
  await pressControl(page, 'Save');

  await expect(getControl(page, 'Math, Wednesday 15:40–16:30, Room 3')).toBeVisible();
  expect(await countTaps()).toBe(3);
});

test('home follows a class to its new date, and back after Reset', async ({ page }) => {
  await pressControl(page, /^Math, Thursday/);
  await pressControl(page, 'Only 11 March', 'radio');
  await pressControl(page, /^Date and time/);
  await pressControl(page, 'Saturday 27 March', 'checkbox');
  await pressControl(page, 'Done');
  await pressControl(page, 'Save');

  await pressControl(page, /^Math, Saturday/);
  await pressControl(page, 'Reset');

  await expect(getControl(page, 'Thursday 11 March')).toBeInViewport();
  await expect(getControl(page, 'Math, Thursday 10:00–10:50, Room 3')).toBeInViewport();
});
