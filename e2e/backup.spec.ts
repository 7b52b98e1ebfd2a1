import { expect } from '@playwright/test';

import { openApp, pressControl, test, waitForSheet } from './support/app';

function readStoredData(page) {
  return page.evaluate(() => {
    const entries = Object.entries(localStorage).filter(([key]) => key.startsWith('storage.'));
    return Object.fromEntries(entries.map(([key, value]) => [key, JSON.parse(value)]));
  });
}

test('backup, wipe and restore gives identical data', async ({ page }) => {
  await openApp(page, { sample: 'parent' });
  await pressControl(page, 'Settings');
  await pressControl(page, 'Back up and restore');
  const expectedData = await readStoredData(page);
  const [download] = await Promise.all([page.waitForEvent('download'), pressControl(page, 'Create backup file')]);

  await page.evaluate(() => localStorage.clear());
  await page.reload();
  await expect(page.getByText('No classes yet')).toBeVisible();

  await pressControl(page, 'Settings');
  await pressControl(page, 'Back up and restore');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), pressControl(page, 'Choose backup file')]);
  await chooser.setFiles(await download.path());
  await pressControl(await waitForSheet(page, 'Restore this backup?'), 'Restore');

  await expect.poll(() => readStoredData(page)).toEqual(expectedData);
});
