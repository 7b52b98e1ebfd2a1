import { expect } from '@playwright/test';

import { getControl, openApp, pressControl, test } from './support/app';
import { addClass } from './support/class-editor';

function listPendingReminders(page) {
  return page.evaluate(() => JSON.parse(localStorage.getItem('dev.reminders') ?? '[]'));
}

test('acceptance check 6: a class in 12 minutes reminds within 2 minutes, with its subject and location', async ({
  page,
}) => {
  await page.clock.setFixedTime('2027-03-10T11:32+01:00');
  await openApp(page);
  await pressControl(page, 'Settings');
  await pressControl(page, '10 min', 'radio');
  await pressControl(page, 'Back');
  await addClass(page, { subject: 'Math', location: 'Room 3', weekdays: ['Wednesday'], start: '11:44' });
  const notification = page.getByRole('alert', { name: 'Notification' });
  await expect.poll(() => listPendingReminders(page)).toHaveLength(1);
  await expect(notification).toBeHidden();

  await page.clock.setFixedTime('2027-03-10T11:34+01:00');

  await expect(notification).toHaveText(/Math.*Room 3/);
});

test('acceptance check 7: a vacation of 3 days leaves only the reminder at 19:00 on its last day', async ({ page }) => {
  await openApp(page, { sample: 'school', time: '2027-03-09T08:00' });

  await pressControl(page, 'Vacation');
  await pressControl(page, /^Vacation mode/, 'switch');
  await pressControl(page, 'Friday 12 March', 'checkbox');
  await pressControl(page, 'Back');

  await expect(getControl(page, /^D-3 until school/)).toBeVisible();
  await expect
    .poll(async () => (await listPendingReminders(page)).slice(0, 2))
    .toMatchObject([
      {
        title: 'School starts tomorrow',
        body: 'Tap to see the timetable.',
        timestamp: Date.parse('2027-03-11T19:00+01:00'),
        repeatsWeekly: false,
      },
      { timestamp: Date.parse('2027-03-12T08:50+01:00') },
    ]);
});

test('a permission granted in the system settings schedules the reminders on return', async ({ page }) => {
  await openApp(page, { sample: 'school', device: { notificationPermission: 'denied' } });
  await pressControl(page, 'Settings');
  await expect(page.getByText('Off (permission)')).toBeVisible();

  await pressControl(page, 'Open Settings');

  await expect(getControl(page, 'Reminders On')).toBeVisible();
  await expect.poll(() => listPendingReminders(page)).not.toEqual([]);
});

test('the evening summary has a line for each child, and opens the timetable of the first', async ({ page }) => {
  await page.clock.setFixedTime('2027-03-10T18:58+01:00');
  await openApp(page, { sample: 'parent', time: '2027-03-10T18:58' });
  await pressControl(page, 'Settings');
  await pressControl(page, /^Younger child/, 'switch');
  await pressControl(page, /^Evening summary/, 'switch');
  await expect.poll(async () => (await listPendingReminders(page))[0]).toMatchObject({ title: 'Tomorrow' });

  await page.clock.setFixedTime('2027-03-10T19:00+01:00');
  await expect(page.getByRole('alert', { name: 'Notification' })).toHaveText(/Older child · .*\sYounger child · /);
  await pressControl(page, 'Open notification');

  await expect(getControl(page, /^Older child/)).toBeVisible();
});
