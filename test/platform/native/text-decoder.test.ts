import { readFileSync } from 'node:fs';
import { runInNewContext } from 'node:vm';

import { buildLink } from '@test/support/links';
import Blob from 'react-native/Libraries/Blob/Blob';
import { URL } from 'react-native/Libraries/Blob/URL';

import { decodeShareLink } from '@/domain/formats/link/decode-share-link';

// Without Buffer the polyfill tries a Blob and a synchronous request, and decodes by itself when the Blob throws.
test("decodes a link with the TextDecoder polyfill among React Native's globals", () => {
  const phoneGlobals = { window: {}, Blob, URL, XMLHttpRequest: jest.fn(), Uint8Array, ArrayBuffer };
  runInNewContext(readFileSync(require.resolve('fast-text-encoding'), 'utf8'), phoneGlobals);
  globalThis.TextDecoder = phoneGlobals.window.TextDecoder;

  expect(decodeShareLink(buildLink({ name: 'Frühling 1학기 🧪' })).value.name).toBe('Frühling 1학기 🧪');
  expect(phoneGlobals.XMLHttpRequest).not.toHaveBeenCalled();
});
