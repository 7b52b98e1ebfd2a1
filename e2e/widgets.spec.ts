import { expect } from '@playwright/test';

import { getControl, openApp, test } from './support/app';
import { addClass } from './support/class-editor';

test('an added class reaches the widget snapshot', async ({ page }) => {
  await openApp(page);

  await addClass(page, { subject: 'Math', location: 'Room 3', weekdays: ['Monday'], start: '09:00', end: '09:50' });

  await expect
    .poll(() => page.evaluate(() => JSON.parse(localStorage.getItem('dev.widgetSnapshot')).sessions))
    .toMatchObject([{ subject: 'Math', location: 'Room 3', weekday: 1, startMin: 540, durationMin: 50 }]);
});

test('a failed widget update is shown with a retry', async ({ page }) => {
  await openApp(page, { sample: 'school', device: { failures: ['widgetBridge'] } });

  await expect(page.getByText("Couldn't update your widgets.").last()).toBeVisible();
  await expect(getControl(page, 'Try again')).toBeVisible();
});
