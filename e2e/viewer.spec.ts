import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { getControl, openApp, pressControl } from './support/app';
import { encodeFragment, test } from './support/built-viewer';

const MATH = [1, 540, 50, 'Math', 'Room 3', '#86CBFA'];
const PAYLOAD = { v: 1, n: 'Spring', s: [MATH] };
const ROTATION_PAYLOAD = {
  ...PAYLOAD,
  s: [
    [...MATH, 'A'],
    [1, 540, 50, 'Art', '', '#102030', 'B'],
  ],
  p: [
    [540, 50],
    [600, 50],
  ],
  r: ['2027-03-01', false],
};

/** Version 2, with three rotation days. Math has a test in another room on the 8th and a late start on the 11th. */
const DATED_PAYLOAD = {
  v: 2,
  n: 'Spring',
  s: [
    ['Math', 'Room 3', '#86CBFA', [0, 0], null, null, null, 0, null, null, null, null, [['2027-03-08', true, 'Hall']]],
  ],
  t: [],
  r: ['day', 3, [1, 2, 3, 4, 5], false, [['2027-03-08', 0]]],
  b: [
    ['', [], [[540, 50]]],
    ['Late start', [], [[630, 40]]],
  ],
  f: 1,
  h: false,
  x: [['2027-03-12', '2027-03-12', 'Staff day']],
  d: [['2027-03-11', '1']],
};

function getBlocks(page) {
  return page.getByRole('button', { name: /day \d\d:\d\d–/ });
}

function listBlockNames(page) {
  return getBlocks(page).evaluateAll((blocks) => blocks.map((block) => block.ariaLabel));
}

async function openViewer(page, builtViewer, payload = PAYLOAD) {
  await page.clock.install({ time: new Date('2027-03-08T09:20+01:00') });
  await page.goto(`${builtViewer.url}#${encodeFragment(payload)}`, { waitUntil: 'domcontentloaded' });
}

async function listRequestedUrls(page, builtViewer, payload) {
  const urls = new Set();
  page.on('request', (request) => urls.add(request.url()));
  await openViewer(page, builtViewer, payload);
  // Fonts and images are requested at the first layout, which also fills the blocks.
  await expect(getBlocks(page).first()).not.toBeEmpty();
  await page.evaluate(() => document.fonts.ready);
  return [...urls].sort();
}

test('acceptance check 10: a computer shows the classes of a link copied in the app', async ({ page, browser }) => {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await openApp(page, { sample: 'school' });
  const expectedNames = await listBlockNames(page);
  await pressControl(page, 'Send');
  await pressControl(page, 'Copy');
  await expect(page.getByText('Link copied').last()).toBeVisible();
  const link = await page.evaluate(() => navigator.clipboard.readText());

  const desktopPage = await browser.newPage({ viewport: { width: 1280, height: 800 }, hasTouch: false });
  await desktopPage.goto(link);

  await expect(getBlocks(desktopPage).first()).toBeVisible();
  expect(await listBlockNames(desktopPage)).toEqual(expectedNames);
  await desktopPage.close();
});

test('ships under 100 kB of gzipped script', ({ builtViewer: { outputDirectory } }) => {
  const scriptPaths = readdirSync(outputDirectory, { recursive: true }).filter((path) => path.endsWith('.js'));

  expect(scriptPaths).toHaveLength(1);
  expect(gzipSync(readFileSync(join(outputDirectory, scriptPaths[0]))).length).toBeLessThan(100_000);
});

test('is under 700 kB in all, before compression', ({ builtViewer: { outputDirectory } }) => {
  const paths = readdirSync(outputDirectory, { recursive: true });

  const byteCount = paths.reduce((sum, path) => sum + statSync(join(outputDirectory, path)).size, 0);

  expect(byteCount).toBeLessThan(700_000);
});

test('makes the same requests for any timetable', async ({ context, builtViewer }) => {
  const koreanPayload = { v: 1, n: '1학기', s: [[1, 540, 50, '수학 똠 Ω 数 🙂', '과학실', '#86CBFA']] };
  const expectedUrls = await listRequestedUrls(await context.newPage(), builtViewer, PAYLOAD);

  for (const payload of [koreanPayload, DATED_PAYLOAD])
    expect(await listRequestedUrls(await context.newPage(), builtViewer, payload)).toEqual(expectedUrls);
});

test('requests only files in its own directory', async ({ page, builtViewer }) => {
  const urls = await listRequestedUrls(page, builtViewer, PAYLOAD);

  expect(urls).toContainEqual(expect.stringContaining('.woff2'));
  expect(urls.filter((url) => !url.startsWith(builtViewer.url))).toEqual([]);
});

test('runs under a strict content security policy without a violation', async ({ page, builtViewer }) => {
  await page.addInitScript(() => {
    window.violations = [];
    document.addEventListener('securitypolicyviolation', (event) => window.violations.push(event.violatedDirective));
  });

  await openViewer(page, builtViewer);
  await getBlocks(page).click();

  const policy = await page.locator('meta[http-equiv="Content-Security-Policy"]').getAttribute('content');
  expect(policy).toContain("default-src 'none'");
  expect(policy).not.toMatch(/unsafe|[*:]/);
  expect(await page.evaluate(() => window.violations)).toEqual([]);
});

test('shows markup in a name, subject and room as text', async ({ page, builtViewer }) => {
  const [name, subject, room] = ['<i>Spring</i>', '<img src=x>', '$t(common.close) &amp;'];

  await openViewer(page, builtViewer, { v: 1, n: name, s: [[1, 540, 50, subject, room, '#86CBFA']] });

  await expect(page.getByRole('heading')).toHaveText([name, '8–12 March', 'Subjects', subject]);
  await expect(page.getByRole('listitem')).toContainText(room);
  await expect(page.locator('img, i')).toHaveCount(0);
});

test('loads both fonts', async ({ page, builtViewer }) => {
  await openViewer(page, builtViewer);

  await expect
    .poll(() => page.evaluate(() => [...document.fonts].map(({ status }) => status)))
    .toEqual(['loaded', 'loaded']);
});

test('draws text while the fonts are still loading', async ({ page, builtViewer }) => {
  await page.route('**/*.woff2', () => {});

  await openViewer(page, builtViewer);

  await expect(getBlocks(page).getByText('Math')).toBeVisible();
  const fontStates = await page.evaluate(() => [...document.fonts].map((font) => `${font.status} ${font.display}`));
  expect(fontStates).toEqual(['loading swap', 'loading swap']);
});

test('opens the full text of a subject that is truncated at 320 px', async ({ page, builtViewer }) => {
  const subject = 'Introduction to Electromagnetism';
  await page.setViewportSize({ width: 320, height: 568 });
  await openViewer(page, builtViewer, { ...PAYLOAD, s: [MATH.with(3, subject)] });
  await expect(getBlocks(page)).toContainText('…');

  await getBlocks(page).click();

  await expect(page.getByRole('dialog').getByText(subject)).toBeInViewport({ ratio: 1 });
});

test('numbers the period rows', async ({ page, builtViewer }) => {
  await openViewer(page, builtViewer, ROTATION_PAYLOAD);

  await expect(page.locator('.row-label:visible')).toHaveText(['1 09:00', '2 10:00'], { useInnerText: true });
});

test('opens on the current A/B week and can show the other', async ({ page, builtViewer }) => {
  await openViewer(page, builtViewer, ROTATION_PAYLOAD);
  await expect(page.getByText('Week B', { exact: true })).toBeVisible();
  await expect(getBlocks(page)).toHaveText(['Art']);

  await pressControl(page, 'Next week');

  await expect(getBlocks(page)).toHaveText([/^Math/]);
});

test('returns from another week to today', async ({ page, builtViewer }) => {
  await openViewer(page, builtViewer);
  await pressControl(page, 'Previous week');
  await expect(getControl(page, '1–5 March', 'heading')).toBeVisible();

  await pressControl(page, 'Today');

  await expect(getControl(page, '8–12 March', 'heading')).toBeVisible();
});

test('opens a term that has not started on its first week', async ({ page, builtViewer }) => {
  await openViewer(page, builtViewer, { ...DATED_PAYLOAD, t: ['2027-04-05'] });

  await expect(getControl(page, '5–9 April', 'heading')).toBeVisible();
});

test("shows a date's room, test and real time", async ({ page, builtViewer }) => {
  await openViewer(page, builtViewer, DATED_PAYLOAD);

  await expect(getBlocks(page)).toHaveText(['Math Hall Test', '10:30 Math Room 3'], { useInnerText: true });
});

test('heads each date with its rotation day', async ({ page, builtViewer }) => {
  await openViewer(page, builtViewer, DATED_PAYLOAD);

  await expect(page.locator('.day-caption')).toHaveText(['Day 1', 'Day 2', 'Day 3', 'Day 1']);
});

test('names a day off', async ({ page, builtViewer }) => {
  await openViewer(page, builtViewer, DATED_PAYLOAD);

  await expect(page.getByText('Staff day')).toBeVisible();
});

test('prints both A/B weeks', async ({ page, builtViewer }) => {
  await openViewer(page, builtViewer, ROTATION_PAYLOAD);

  await page.emulateMedia({ media: 'print' });

  await expect(getBlocks(page)).toHaveText(['Art', /^Math/]);
});

test('prints in light colours in dark mode', async ({ page, builtViewer }) => {
  await openViewer(page, builtViewer, ROTATION_PAYLOAD);

  await page.emulateMedia({ media: 'print', colorScheme: 'dark' });

  await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(255, 255, 255)');
});

test('counts down the class in progress', async ({ page, builtViewer }) => {
  await openViewer(page, builtViewer);

  await page.clock.fastForward('10:00');

  await expect(page.getByText('20 min left')).toBeVisible();
});

test('passes the same fragment to the app', async ({ page, builtViewer }) => {
  await openViewer(page, builtViewer);

  const expectedUrl = `weekglass://import#${encodeFragment(PAYLOAD)}`;
  await expect(getControl(page, 'Open in the app', 'link')).toHaveAttribute('href', expectedUrl);
});

test('follows the fragment from missing to cut off to valid', async ({ page, builtViewer }) => {
  const title = page.getByRole('heading', { level: 1 });
  await page.goto(builtViewer.url);
  await expect(title).toHaveText('No timetable in this link');

  await page.goto(`${builtViewer.url}#${encodeFragment(PAYLOAD).slice(0, 20)}`);
  await expect(title).toHaveText("This link can't be read.");

  await page.goto(`${builtViewer.url}#${encodeFragment(PAYLOAD)}`);
  await expect(title).toHaveText('Spring');
});

test('treats an empty fragment as a link that was cut off', async ({ page, builtViewer }) => {
  await page.goto(`${builtViewer.url}#`);

  await expect(page.getByRole('heading')).toHaveText("This link can't be read.");
});

test('offers the app even without a timetable', async ({ page, builtViewer }) => {
  await page.goto(builtViewer.url);

  await pressControl(page, 'Get the app');

  await expect(page.getByRole('dialog')).toContainText(/App Store|Google Play/);
});

for (const colorScheme of ['light', 'dark']) {
  for (const [state, payload] of Object.entries({ timetable: DATED_PAYLOAD, error: { ...PAYLOAD, v: 3 } })) {
    test(`has no accessibility violation on the ${colorScheme} ${state} page`, async ({ page, builtViewer }) => {
      await page.emulateMedia({ colorScheme });
      await openViewer(page, builtViewer, payload);

      // Preloading makes axe fetch the style sheet, which the content security policy refuses.
      const { violations } = await new AxeBuilder({ page }).options({ preload: false }).analyze();

      expect(violations).toEqual([]);
    });
  }
}

test.describe('in an American browser', () => {
  test.use({ locale: 'en-US' });

  test('puts the month first', async ({ page, builtViewer }) => {
    await openViewer(page, builtViewer);

    await expect(getControl(page, 'March 8–12', 'heading')).toBeVisible();
  });
});

test.describe('in a Korean browser', () => {
  test.use({ locale: 'ko-KR' });

  test('uses Korean and the 12-hour clock', async ({ page, builtViewer }) => {
    await openViewer(page, builtViewer);

    await expect(getControl(page, 'Math, 월요일 오전 9:00–오전 9:50, Room 3')).toBeVisible();
    await expect(page.locator('html')).toHaveAttribute('lang', 'ko-KR');
  });
});
