import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';
import { PNG } from 'pngjs';

import { getControl, pressControl } from './app';
import { createPngFile } from './png';

export async function choosePhoto(page, getColor) {
  await pressControl(page, 'Photo', 'radio');
  const fileChooser = page.waitForEvent('filechooser');
  await pressControl(page, 'Choose a photo');
  await (await fileChooser).setFiles(createPngFile(getColor));
  await expect(getControl(page, 'Replace')).toBeVisible();
}

export async function saveImage(page) {
  const download = page.waitForEvent('download');
  await pressControl(page, 'Save to Photos');
  return PNG.sync.read(await readFile(await (await download).path()));
}

/** Drags the slider named `name` to the horizontal page position `x`. */
export async function dragSlider(page, name, x) {
  const slider = page.getByRole('slider', { name });
  const { y, height } = await slider.boundingBox();
  await slider.hover();
  await page.mouse.down();
  await page.mouse.move(x, y + height / 2, { steps: 3 });
  await page.mouse.up();
  return slider;
}
