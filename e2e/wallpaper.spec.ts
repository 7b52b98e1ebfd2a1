import { expect } from '@playwright/test';
import { PNG } from 'pngjs';

import { getContrastRatio } from '@/domain/layout/color';

import { getControl, openApp, pressControl, test, waitForSheet } from './support/app';
import { getCoverage, listPixels } from './support/png';
import { choosePhoto, dragSlider, saveImage } from './support/wallpaper';

const getGreen = () => [0, 160, 0];
const isGreen = ({ r, g, b }) => r < 6 && Math.abs(g - 160) < 6 && b < 6;
const isWhite = ({ r, g, b }) => Math.min(r, g, b) > 245;

async function openBuilder(page, options) {
  await openApp(page, { sample: 'school', ...options });
  await pressControl(page, 'Make lock screen');
}

test('acceptance check 8: Big text under clear glass over a photo is saved at the size of the device', async ({
  page,
}) => {
  await openBuilder(page);
  await pressControl(page, 'Big text', 'radio');
  await pressControl(page, 'Material', 'radio');
  await pressControl(page, 'Clear', 'radio');
  await choosePhoto(page, getGreen);

  const png = await saveImage(page);

  expect([png.width, png.height]).toEqual([1179, 2556]);
  expect(getCoverage(png, { bottom: 0.3 }, isGreen)).toBe(1);
  // The white name is above the card, and continues as grey under the tinted glass.
  expect(getCoverage(png, { top: 0.35, bottom: 0.39 }, isWhite)).toBeGreaterThan(0.4);
  expect(getCoverage(png, { top: 0.44, bottom: 0.54 }, ({ r }) => r > 50 && r < 110)).toBeGreaterThan(0.3);
  await expect(await waitForSheet(page, 'Saved to Photos')).toContainText(/Open Photos.*Tap Share.*Use as Wallpaper/);
});

for (const [screen, deviceName, expectedSize] of [
  ['750x1334', 'This phone', '750x1334'],
  ['1080x2400', 'This phone', '1080x2400'],
  ['1290x2796', 'This phone', '1290x2796'],
  ['1179x2556', 'Tablet portrait', '2048x2732'],
  ['1640x2360', 'Tablet landscape', '2360x1640'],
]) {
  test(`a ${expectedSize} wallpaper with the largest card has only the photo outside the safe area`, async ({
    page,
  }) => {
    await openBuilder(page, { sample: 'two-week', device: { screen } });
    await pressControl(page, 'Big text', 'radio');
    await pressControl(page, 'Device', 'radio');
    await pressControl(page, deviceName, 'radio');
    await expect(await dragSlider(page, 'Top edge', 1)).toHaveAttribute('aria-valuenow', '30');
    await expect(await dragSlider(page, 'Bottom edge', 392)).toHaveAttribute('aria-valuenow', '88');
    await choosePhoto(page, getGreen);

    const png = await saveImage(page);

    expect(`${png.width}x${png.height}`).toBe(expectedSize);
    expect(getCoverage(png, { bottom: 0.3 }, isGreen)).toBe(1);
    expect(getCoverage(png, { top: 0.88 }, isGreen)).toBe(1);
    expect(getCoverage(png, { top: 0.3, bottom: 0.88 }, isGreen)).toBeLessThan(0.4);
  });
}

/** Uncovers what is behind each text on the card. Returns its colour, and its region in fractions of the picture. */
function hideCardTexts(page) {
  const layer = page.getByRole('img', { name: /^Lock screen preview/ }).locator('svg', { hasText: 'Coding' });
  return layer.locator('text').evaluateAll((texts) =>
    texts.map((text) => {
      const { width, height } = text.ownerSVGElement.viewBox.baseVal;
      const box = text.getBBox();
      const baseline = text.getStartPositionOfChar(0).y;
      const fontSize = parseFloat(getComputedStyle(text).fontSize);
      text.style.opacity = '0';
      const region = {
        left: box.x / width,
        right: (box.x + box.width) / width,
        top: (baseline - 0.71 * fontSize) / height,
        bottom: (baseline + 0.15 * fontSize) / height,
      };
      return { color: text.getAttribute('fill'), region };
    }),
  );
}

for (const [photoName, getColor] of Object.entries({
  white: () => [255, 255, 255],
  black: () => [0, 0, 0],
  busy: (x, y) => [x & 2, y & 2, (x + y) & 4].map((bit) => (bit ? 255 : 0)),
})) {
  test(`all text has a contrast of 4.5 on the weakest glass of every theme over a ${photoName} photo`, async ({
    page,
  }) => {
    await page.setViewportSize({ width: 430, height: 1240 });
    await openBuilder(page);
    await choosePhoto(page, getColor);

    for (const themeName of ['Glass', 'Flat', 'Mono', 'Pastel', 'Big text']) {
      for (const name of ['Theme', themeName, 'Material', 'Glass', 'Clear']) await pressControl(page, name, 'radio');
      await expect(await dragSlider(page, 'Strength', 1)).toHaveAttribute('aria-valuenow', '0');
      const texts = await hideCardTexts(page);
      const png = PNG.sync.read(
        await page
          .getByRole('img', { name: /^Lock screen preview/ })
          .locator('svg')
          .first()
          .screenshot(),
      );

      const contrasts = texts.flatMap(({ color, region }) =>
        listPixels(png, region).map((pixel) => getContrastRatio(pixel, color)),
      );
      expect(contrasts.length).toBeGreaterThan(1000);
      expect(Math.min(...contrasts), themeName).toBeGreaterThanOrEqual(4.5);
    }
  });
}

test('the theme and the photo survive a restart', async ({ page }) => {
  await openBuilder(page);
  await pressControl(page, 'Mono', 'radio');
  await choosePhoto(page, getGreen);

  await page.goto('/');
  await pressControl(page, 'Make lock screen');

  await expect(getControl(page, 'Mono', 'radio')).toBeChecked();
  await expect(page.locator('image').first()).toBeVisible();
  expect(getCoverage(await saveImage(page), { bottom: 0.3 }, isGreen)).toBe(1);
});

test('the timetable-only image has colour blocks on white, also in dark mode', async ({ page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await openApp(page, { sample: 'school' });
  await pressControl(page, 'Send');
  await pressControl(page, /^Image/);

  const png = await saveImage(page);

  expect(getCoverage(png, { top: 0.98 }, isWhite)).toBe(1);
  expect(getCoverage(png, { left: 0.15, top: 0.2, bottom: 0.8 }, isWhite)).toBeLessThan(0.3);
});
