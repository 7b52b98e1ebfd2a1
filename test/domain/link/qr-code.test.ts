import fc from 'fast-check';
import jsQR from 'jsqr';

import { encodeBase64Url } from '@/domain/link/base64url';
import { buildQrCode, MAX_QR_TEXT_LENGTH } from '@/domain/link/qr-code';

const PIXELS_PER_MODULE = 3;
const QUIET_ZONE_MODULE_COUNT = 4;

function createLink(length) {
  const [bytes] = fc.sample(fc.noBias(fc.uint8Array({ minLength: length, maxLength: length })), {
    seed: 1,
    numRuns: 1,
  });
  return `weekglass://import#${encodeBase64Url(bytes)}`.slice(0, length);
}

function scanQrCode({ moduleCount, path }) {
  const getPixel = (module) => (Number(module) + QUIET_ZONE_MODULE_COUNT) * PIXELS_PER_MODULE;
  const size = getPixel(moduleCount + QUIET_ZONE_MODULE_COUNT);
  const pixels = new Uint8ClampedArray(size * size * 4).fill(255);
  for (const [, startColumn, row, endColumn] of path.matchAll(/M(\d+) (\d+)\.5H(\d+)/g)) {
    for (let y = getPixel(row); y < getPixel(row) + PIXELS_PER_MODULE; y++) {
      pixels.fill(0, (y * size + getPixel(startColumn)) * 4, (y * size + getPixel(endColumn)) * 4);
    }
  }
  return jsQR(pixels, size, size)?.data;
}

test.each([80, 700, MAX_QR_TEXT_LENGTH])('a scanner reads back a link of %i characters', (length) => {
  const link = createLink(length);

  expect(scanQrCode(buildQrCode(link))).toBe(link);
});

test('the longest link has 137 modules a side', () => {
  expect(buildQrCode(createLink(MAX_QR_TEXT_LENGTH)).moduleCount).toBe(137);
});
