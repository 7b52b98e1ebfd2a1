import { deflateSync } from 'node:zlib';

import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { openApp, pressControl, test } from './support/app';

const LINK_PAYLOAD = { v: 1, n: 'Spring 2027', s: [[1, 540, 50, 'Art', 'Studio', '#86CBFA']] };
const LINK = `weekglass://import#${deflateSync(JSON.stringify(LINK_PAYLOAD)).toString('base64url')}`;

const selectOption =
  (name, role = 'radio') =>
  (page) =>
    pressControl(page, name, role);
const closeSheet = async (page) => {
  const sheetCount = await page.locator('[role=dialog]').count();
  await page.keyboard.press('Escape');
  await expect(page.locator('[role=dialog]')).toHaveCount(sheetCount - 1);
};
const importText = (text) => async (page) => {
  await page.getByRole('textbox').fill(text);
  await pressControl(page, 'Continue');
};
const storeRecoveryCopy = (page) =>
  page.evaluate(() => localStorage.setItem('storage.recovery.2027-03-01T09:00:00.000Z', '{"sessions":"[{"}'));
const openBackupFile = async (page) => {
  const [download] = await Promise.all([page.waitForEvent('download'), pressControl(page, 'Create backup file')]);
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), pressControl(page, 'Choose backup file')]);
  await chooser.setFiles(await download.path());
};

/** Each view is a text that it shows, then the steps from the previous view. A step is a button name or a function. */
const VIEW_GROUPS = {
  'first launch and setup': {
    views: [
      ['No classes yet'],
      ['Nothing to send yet', 'Send'],
      ['Periods a day', 'Back', 'Fill in school periods'],
      ['Move later periods too', /^Period 2/],
      ['Start filling', closeSheet, 'Continue'],
    ],
  },
  'home and editing': {
    sample: 'two-week',
    views: [
      ['Notifications are off.'],
      ['Edit class', /^Math, Monday/],
      ['Exact minute', /^Other start time/],
      ['Only you see this note', closeSheet, 'Note'],
      [/^Use for every/, closeSheet, 'Colour'],
      [/^Overlaps/, closeSheet, selectOption('Period 2'), 'Save'],
      ['Discard your changes?', (page) => page.keyboard.press('Escape')],
      ['Math deleted', 'Keep editing', 'Delete'],
      ['Timetables', /switch or edit/],
      ['Create', 'New timetable'],
      ['Rename timetable', closeSheet, 'Edit', /^Rename/],
      ['Show weekend', closeSheet, 'Quick fill'],
      [/^This also changes/, 'Edit subject'],
    ],
  },
  'dated weeks': {
    sample: 'day-rotation',
    views: [
      ['15–19 March', 'Next week'],
      ['Add once', /^Thursday 18 March/],
      ['Day to change', 'Follow a day'],
      [/^Which day is/, closeSheet, /^Day \d$/],
      ['No school on Fri 19 March', closeSheet, /^Friday 19 March/, 'No school'],
      ['Restore classes', 'No school, Friday'],
      ['Start later', closeSheet, /^Thursday 18 March/, 'Other times'],
      ['Note for this date', closeSheet, /Thursday 09:00–/, selectOption('Only 18 March')],
      ['Days in the rotation', closeSheet, /switch or edit/, /^School year/],
    ],
  },
  'vacation and settings': {
    sample: 'university',
    views: [
      [/^Back on/, 'Vacation', selectOption('Monday 22 March', 'checkbox')],
      ['The timetable repeats', /^School year/],
      ['Add 1 day', 'Add days off', selectOption('Friday 26 March', 'checkbox')],
      ['Fri 26 March', 'Add 1 day'],
      ['Minutes before class', 'Back', 'Back', 'Settings'],
      ['Seven widgets', /^Widgets/],
      ['Repeat classes until', 'Back', 'Export to calendar'],
      ['Open-source licences', 'Back', /^Privacy/],
      [/^Source code/, /^Pretendard/],
      ['Create backup file', closeSheet, 'Back', storeRecoveryCopy, 'Back up and restore'],
      ['Restore this backup?', openBackupFile],
      ['Recovery copy', closeSheet, /^1 March 2027/],
    ],
  },
  'wallpaper and sending': {
    sample: 'university',
    views: [
      ['Big text', 'Make lock screen'],
      ['Strength', selectOption('Material')],
      ['Choose a photo', selectOption('Photo')],
      ['This phone', selectOption('Device')],
      ['Saved to Photos', 'Save to Photos'],
      ['Share link', closeSheet, 'Back', 'Send'],
      [/^Scan with/, /^QR code/],
      ['Save to Photos', 'Close', /^Image/],
    ],
  },
  importing: {
    sample: 'parent',
    views: [
      ['Choose a file', /switch or edit/, 'Import a timetable'],
      [/^Point the camera/, /^Scan a QR code/],
      ["This link can't be read.", 'Back', importText(LINK.slice(0, -8))],
      ['When are your periods?', 'Back', importText('Period\tMon\tTue\n1\tArt\tMusic')],
      ['Use as my own', 'Continue'],
      ['In the new version', (page) => page.goto(`/${new URL(LINK).hash}`)],
      ['Whose timetable is this?', 'Keep both'],
    ],
  },
};

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .include('main')
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    // Only a browser needs a tab stop to scroll a read-only grid by keyboard.
    .disableRules('scrollable-region-focusable')
    .analyze();
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`));
}

for (const colorScheme of ['light', 'dark']) {
  for (const [groupName, { sample, views }] of Object.entries(VIEW_GROUPS)) {
    test(`axe finds no serious violation in ${groupName}, in ${colorScheme} mode`, async ({ page }) => {
      // Without Reduce Motion, axe could measure the contrast of a view that is fading in.
      await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
      await openApp(page, { sample, device: { notificationPermission: 'denied' } });

      for (const [text, ...steps] of views) {
        for (const step of steps) await (typeof step === 'function' ? step(page) : pressControl(page, step));
        await page.getByText(text, { exact: true }).filter({ visible: true }).last().waitFor();

        expect.soft(await listSeriousViolations(page), `the view with ${text}`).toEqual([]);
      }
    });
  }
}
