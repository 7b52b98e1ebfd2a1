import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { deflateSync } from 'node:zlib';

import { test as appTest } from './app';

const SUBDIRECTORY = 'school/timetable/';

/** Adds `builtViewer`: a release build in a subdirectory of a static server, made once per worker. */
export const test = appTest.extend({
  builtViewer: [
    // Playwright requires a destructuring pattern here.
    // eslint-disable-next-line no-empty-pattern
    async ({}, runTests) => {
      const { build, preview } = await import('vite');
      const siteDirectory = await mkdtemp(join(tmpdir(), 'weekglass-viewer-'));
      const outputDirectory = join(siteDirectory, SUBDIRECTORY);
      await build({ configFile: 'viewer/vite.config.mts', logLevel: 'warn', build: { outDir: outputDirectory } });
      const server = await preview({
        configFile: false,
        appType: 'mpa',
        build: { outDir: siteDirectory },
        preview: { port: 0 },
      });
      await runTests({ url: server.resolvedUrls.local[0] + SUBDIRECTORY, outputDirectory });
      await server.close();
      await rm(siteDirectory, { recursive: true });
    },
    { scope: 'worker' },
  ],
});

/** Encodes with Node's zlib, independently of the app's encoder. */
export function encodeFragment(payload) {
  return deflateSync(JSON.stringify(payload)).toString('base64url');
}
