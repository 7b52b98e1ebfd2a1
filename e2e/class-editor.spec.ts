import { expect } from '@playwright/test';

import { dragSheetDown, getControl, openApp, pressControl, test, waitForSheet } from './support/app';
import { addClass, deleteClass, fillClass, openEditor } from './support/class-editor';

const MATH = { subject: 'Math', location: 'Room 3', weekdays: ['Monday'] };
const MATH_BLOCK = 'Math, Monday 09:00–09:50, Room 3';

test.beforeEach(({ page }) => openApp(page));

test('acceptance check 1: a fresh install shows the empty home and asks for no sign-in', async ({ page }) => {
  await expect(page.getByText('No classes yet')).toBeVisible();
  await expect(getControl(page, 'Add class')).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);
});

test('acceptance check 2: an added class is in the grid and its start time becomes a chip', async ({ page }) => {
  await addClass(page, { ...MATH, start: '09:00', end: '09:50' });

  await expect(getControl(page, MATH_BLOCK)).toBeVisible();
  await expect(getControl(await openEditor(page), '09:00', 'radio')).toBeVisible();
});

test('acceptance check 3: the Saturday column exists only while it holds a class', async ({ page }) => {
  await addClass(page, { subject: 'Swimming', weekdays: ['Saturday'] });
  await expect(getControl(page, /^Saturday \d/)).toBeVisible();
  await addClass(page, MATH);

  await deleteClass(page, /^Swimming/);

  await expect(getControl(page, 'Undo')).toBeHidden();
  await expect(getControl(page, /^Friday \d/)).toBeVisible();
  await expect(getControl(page, /^Saturday \d/)).toBeHidden();
});

test('acceptance check 4: Undo restores a deleted class with all its fields', async ({ page }) => {
  const readSessions = () => page.evaluate(() => JSON.parse(localStorage.getItem('storage.sessions')));
  await addClass(page, { ...MATH, teacher: 'Head of maths' });
  const expectedSessions = await readSessions();
  await deleteClass(page, MATH_BLOCK);

  await pressControl(page, 'Undo');

  await expect(getControl(page, MATH_BLOCK)).toBeVisible();
  expect(await readSessions()).toEqual(expectedSessions);
});

test('acceptance check 5: an overlapping class is refused with a message', async ({ page }) => {
  await addClass(page, MATH);
  const editor = await fillClass(page, { subject: 'English', weekdays: ['Monday'], start: '09:30' });

  await pressControl(editor, 'Save');

  await expect(editor.getByRole('alert')).toHaveText('Overlaps Math 09:00–09:50.');
  await expect(editor.getByRole('alert')).toBeInViewport();
});

test('a class is still there after a reload', async ({ page }) => {
  await addClass(page, { ...MATH, start: '13:47', end: '15:02' });

  await page.reload();

  await expect(getControl(page, 'Math, Monday 13:47–15:02, Room 3')).toBeVisible();
});

test('an end time before the start is reported before Save is pressed', async ({ page }) => {
  const editor = await fillClass(page, { ...MATH, end: '08:00' });

  await expect(editor.getByRole('alert')).toHaveText('The end time has to be after the start.');
});

test('a tap just below a 15-minute class opens that class', async ({ page }) => {
  await addClass(page, { ...MATH, end: '09:15' });
  const { x, y, width, height } = await getControl(page, /^Math, Monday/).boundingBox();

  await page.mouse.click(x + width / 2, y + height + 5);

  await waitForSheet(page, 'Edit class');
});

test('dragging an untouched editor down closes it', async ({ page }) => {
  const editor = await openEditor(page);

  await dragSheetDown(page, editor);

  await expect(editor).toBeHidden();
});

test('dragging the editor down keeps typed text unless the user discards it', async ({ page }) => {
  const editor = await fillClass(page, MATH);

  await dragSheetDown(page, editor);
  await pressControl(page, 'Keep editing');

  await waitForSheet(page, 'Add class');
  await expect(editor.getByLabel('Subject')).toHaveValue('Math');
});

test('dragging the note sheet down keeps the note', async ({ page }) => {
  const editor = await openEditor(page);
  await pressControl(editor, 'Note');
  const noteSheet = await waitForSheet(page, 'Note');
  await noteSheet.getByRole('textbox').fill('Bring workbook');

  await dragSheetDown(page, noteSheet);

  await expect(editor.getByText('Bring workbook')).toBeVisible();
});

test('the back button closes only the top sheet', async ({ page }) => {
  await pressControl(await openEditor(page), 'Colour');
  const colorSheet = await waitForSheet(page, 'Colour');

  await page.keyboard.press('Escape');

  await expect(colorSheet).toBeHidden();
  await waitForSheet(page, 'Add class');
});

test('Save stays in view when a tablet rotates under the open editor', async ({ page }) => {
  await page.setViewportSize({ width: 600, height: 960 });
  const editor = await openEditor(page);

  await page.setViewportSize({ width: 960, height: 520 });

  await expect(getControl(editor, 'Save')).toBeInViewport({ ratio: 0.99 });
});
