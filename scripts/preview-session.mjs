import { chromium } from '@playwright/test';
import { createServer } from 'vite';

import { findChromium } from './find-chromium.js';

/** A time at which each sample has a class in progress. */
const SAMPLE_TIME = '2027-03-10T11:32';
const PAGE_OPTIONS = { viewport: { width: 393, height: 852 }, deviceScaleFactor: 2, hasTouch: true };

/** Starts the preview and a browser, calls `runSession` with `{ server, openSample }`, then stops both. */
export async function runWithPreview(runSession) {
  const server = await createServer({ configFile: 'dev/vite.config.mts', logLevel: 'warn', server: { port: 0 } });
  await server.listen();
  const browser = await chromium.launch({ executablePath: findChromium() });

  async function openSample(sample, { platform, locale, colorScheme }) {
    const page = await browser.newPage({ ...PAGE_OPTIONS, locale, colorScheme });
    page.setDefaultTimeout(120_000);
    const deviceState = { platform, clockOffsetMs: new Date(SAMPLE_TIME).getTime() - Date.now() };
    await page.addInitScript(
      (json) => globalThis.localStorage.setItem('dev.device', json),
      JSON.stringify(deviceState),
    );
    await page.goto(`${server.resolvedUrls.local[0]}?sample=${sample}`);
    return page;
  }

  try {
    await runSession({ server, openSample });
  } finally {
    await browser.close();
    await server.close();
  }
}
