import { expect } from '@playwright/test';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';

import { getControl, openApp, pressControl, test as appTest, waitForSheet } from './support/app';

const BLOCK_NAME_PATTERN = /day \d\d:\d\d–\d\d:\d\d/;

/** `sender` is a second phone: a browser context that shares no storage with `page`. */
const test = appTest.extend({
  sender: async ({ browser }, runTest) => {
    const context = await browser.newContext({ deviceScaleFactor: 2 });
    await runTest(await context.newPage());
    await context.close();
  },
});

async function shareLink(sender) {
  await pressControl(sender, 'Send');
  await pressControl(sender, /^Share link/);
  const link = await sender.getByLabel('Shared text').inputValue();
  await pressControl(sender, 'Done');
  await pressControl(sender, 'Back');
  return { link, fragment: link.split('#')[1] };
}

async function listBlockNames(page, role = 'button') {
  const blocks = page.getByRole(role, { name: BLOCK_NAME_PATTERN }).filter({ hasText: /./ });
  await blocks.first().waitFor();
  return blocks.evaluateAll((elements) => elements.map((element) => element.ariaLabel));
}

async function switchTimetable(page, title) {
  await pressControl(page, /switch or edit/);
  const sheet = await waitForSheet(page, 'Timetables');
  await pressControl(sheet, new RegExp(`^${title}`), 'radio');
  await expect(sheet).toBeHidden();
}

async function saveSeparateTimetable(page, label) {
  await page.getByLabel('Whose timetable is this?').fill(label);
  await pressControl(page, 'Save as separate timetable');
}

function readStorage(page) {
  return page.evaluate(() =>
    Object.fromEntries(Object.entries(localStorage).filter(([key]) => key.startsWith('storage.'))),
  );
}

test('acceptance check 9: a link opened on a second phone becomes a separate timetable', async ({ page, sender }) => {
  await openApp(sender, { sample: 'school' });
  const sentBlocks = await listBlockNames(sender);
  const { fragment } = await shareLink(sender);

  await openApp(page, { sample: 'university', fragment });
  expect(await listBlockNames(page, 'img')).toEqual(sentBlocks);
  await saveSeparateTimetable(page, 'Child');

  await switchTimetable(page, 'Fall 2027');
  await expect(getControl(page, /^Film Studies/)).toBeVisible();
  await switchTimetable(page, 'Child');
  expect(await listBlockNames(page)).toEqual(sentBlocks);
});

test('acceptance check 12: a corrupted link shows the error and changes no data', async ({ page, sender }) => {
  await openApp(sender, { sample: 'school' });
  const { fragment } = await shareLink(sender);
  await openApp(page, { sample: 'university' });
  const storedData = await readStorage(page);

  await page.goto(`/#${fragment.slice(0, 100)}AAAA${fragment.slice(104)}`);

  await expect(page.getByText("This link can't be read.")).toBeVisible();
  expect(await readStorage(page)).toEqual(storedData);
});

for (const colorScheme of ['light', 'dark']) {
  test(`an independent decoder reads the link from a ${colorScheme} screenshot of the QR code`, async ({ sender }) => {
    await sender.emulateMedia({ colorScheme });
    await openApp(sender, { sample: 'two-week' });
    const { link } = await shareLink(sender);

    await pressControl(sender, 'Send');
    await pressControl(sender, /^QR code/);
    await getControl(sender, /^QR code for/, 'img')
      .locator('svg')
      .waitFor();
    const { data, width, height } = PNG.sync.read(await sender.screenshot());

    expect(jsQR(data, width, height)?.data).toBe(link);
  });
}

test('one of two children with the same term name is updated without a change to the other', async ({
  page,
  sender,
}) => {
  await openApp(sender, { sample: 'parent' });
  await switchTimetable(sender, 'Older child');
  const olderBlocks = await listBlockNames(sender);
  await openApp(page, await shareLink(sender));
  await saveSeparateTimetable(page, 'Older');
  await switchTimetable(sender, 'Younger child');
  await page.goto(`/#${(await shareLink(sender)).fragment}`);
  await pressControl(page, 'Keep both');
  await saveSeparateTimetable(page, 'Younger');

  const [deletedBlock, ...remainingBlocks] = await listBlockNames(sender);
  await pressControl(sender, deletedBlock);
  await pressControl(sender, 'Delete');
  await page.goto(`/#${(await shareLink(sender)).fragment}`);
  await pressControl(page, 'Replace “Younger”');

  expect(await listBlockNames(page)).toEqual(remainingBlocks);
  await switchTimetable(page, 'Older');
  expect(await listBlockNames(page)).toEqual(olderBlocks);
});

test('a link is saved from a sheet on a small phone with 200% text', async ({ page, sender }) => {
  await openApp(sender, { sample: 'school' });
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, { ...(await shareLink(sender)), device: { fontScale: 2 } });

  await pressControl(page, 'Continue');
  await saveSeparateTimetable(await waitForSheet(page, 'Save'), 'Child');

  await expect(getControl(page, /^Child, Spring 2027/)).toBeVisible();
});
