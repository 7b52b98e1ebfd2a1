import { expect } from '@playwright/test';

import { getControl, pressControl, waitForSheet } from './app';

/** Sets `time`, as `09:35`, in the open time sheet named `title`. */
async function pickTime(page, title, time) {
  const sheet = await waitForSheet(page, title);
  const minute = Number(time.slice(3));
  await pressControl(sheet, `${time.slice(0, 2)}:00`, 'radio');
  await pressControl(getControl(sheet, 'Minute', 'group'), `${minute - (minute % 10)} min`, 'radio');
  await pressControl(getControl(sheet, 'Exact minute', 'group'), `${minute} min`, 'radio');
  await pressControl(sheet, 'Done');
  await expect(sheet).toBeHidden();
}

export async function openEditor(page) {
  await pressControl(page, 'Add class');
  return waitForSheet(page, 'Add class');
}

/** Opens the editor and fills it in without saving. */
export async function fillClass(page, { subject, location = '', teacher = '', weekdays, start, end }) {
  const editor = await openEditor(page);
  await editor.getByLabel('Subject').fill(subject);
  await editor.getByLabel('Location').fill(location);
  await editor.getByLabel('Teacher').fill(teacher);
  for (const weekday of weekdays) await pressControl(editor, weekday, 'checkbox');
  if (start) {
    await pressControl(editor, /^Other start time/);
    await pickTime(page, 'Start time', start);
  }
  if (end) {
    await pressControl(editor, /^End time/);
    await pickTime(page, 'End time', end);
  }
  return editor;
}

export async function addClass(page, fields) {
  const editor = await fillClass(page, fields);
  await pressControl(editor, 'Save');
  await expect(editor).toBeHidden();
}

export async function deleteClass(page, blockName) {
  await pressControl(page, blockName);
  const editor = await waitForSheet(page, 'Edit class');
  await pressControl(editor, 'Delete');
  await expect(editor).toBeHidden();
}
