import { expect } from '@playwright/test';

import { getControl, openApp, pressControl, test, waitForSheet } from './support/app';
import { startTapCounter } from './support/tap-counter';

const WEEKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday'];
const PERIOD_NUMBERS = [1, 2, 3, 4, 5, 6, 7];
const SUBJECTS = [
  'Maths',
  'English',
  'Korean',
  'Chemistry',
  'Biology',
  'Physics',
  'History',
  'Geography',
  'Music',
  'Art',
  'PE',
];

/** Playwright scrolls without a pointer, so this adds the press of the swipe that brings a chip into view. */
async function selectSubject(page, subject) {
  const chip = getControl(page, subject, 'radio');
  const { x, width } = await chip.boundingBox();
  if (x + width > page.viewportSize().width) {
    await page.dispatchEvent('body', 'pointerdown');
    await chip.evaluate((element) => element.scrollIntoView({ inline: 'start', block: 'nearest' }));
  }
  await chip.click();
}

test('sets up periods in at most 10 taps, and fills 35 lessons of 11 subjects in at most 51', async ({ page }) => {
  test.slow();
  await openApp(page);
  const takeTapCount = await startTapCounter(page);

  await pressControl(page, 'Fill in school periods');
  await pressControl(page, 'First start, 09:00');
  const timeSheet = await waitForSheet(page, 'First start');
  await pressControl(timeSheet, '08:00', 'radio');
  await pressControl(getControl(timeSheet, 'Minute', 'group'), '30 min', 'radio');
  await pressControl(timeSheet, 'Done');
  await expect(timeSheet).toBeHidden();
  await pressControl(page, 'Decrease Period length');
  await pressControl(page, 'Decrease Break');
  await pressControl(page, 'Increase Lunch length');
  await pressControl(page, 'Increase Lunch length');
  await pressControl(page, 'Continue');
  const setupTapCount = await takeTapCount();

  const subjectSheet = await waitForSheet(page, 'Add subjects');
  for (const subject of SUBJECTS) {
    await page.keyboard.type(subject);
    await page.keyboard.press('Enter');
  }
  await pressControl(subjectSheet, 'Start filling');
  await expect(subjectSheet).toBeHidden();
  const cellNames = WEEKDAYS.flatMap((weekday) => PERIOD_NUMBERS.map((number) => `${weekday}, Period ${number}`));
  for (const [subjectIndex, subject] of SUBJECTS.entries()) {
    await selectSubject(page, subject);
    const subjectCellNames = cellNames.filter((_, index) => index % SUBJECTS.length === subjectIndex);
    for (const name of subjectCellNames) await pressControl(page, name, 'checkbox');
  }
  await pressControl(page, 'Done');
  const fillTapCount = await takeTapCount();

  test.info().annotations.push({ type: 'taps', description: `periods ${setupTapCount}, lessons ${fillTapCount}` });
  await expect(page.getByRole('button', { name: /^\w+, \w+day \d\d:\d\d–/ })).toHaveCount(35);
  await expect(getControl(page, 'English, Friday 14:25–15:10')).toBeVisible();
  expect(setupTapCount).toBeLessThanOrEqual(10);
  expect(fillTapCount).toBeGreaterThan(35);
  expect(fillTapCount).toBeLessThanOrEqual(51);
});

test('a new student sets up twelve rotation days from Periods, and fills the last on a 320 pt phone', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page);
  await pressControl(page, 'Fill in school periods');
  await pressControl(page, /^A\/B weeks or rotating days/);
  await pressControl(page, 'By days', 'radio');
  const increaseButton = getControl(page, 'Increase Days in the rotation');
  while (await increaseButton.isEnabled()) await increaseButton.click();
  await pressControl(page, 'Back');
  await pressControl(page, 'Continue');
  const subjectSheet = await waitForSheet(page, 'Add subjects');
  await page.keyboard.type('Maths');
  await pressControl(subjectSheet, 'Start filling');

  await pressControl(page, 'Days 7–12', 'radio');
  await pressControl(page, 'Day 12, Period 1', 'checkbox');

  const { width, height } = await getControl(page, 'Day 12, Period 1, Maths', 'checkbox').boundingBox();
  expect(Math.round(Math.min(width, height))).toBeGreaterThanOrEqual(44);
});
