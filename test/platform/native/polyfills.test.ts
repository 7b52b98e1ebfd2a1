import { buildLink } from '@test/support/links';

import { decodeShareLink } from '@/domain/formats/link/decode-share-link';

test('decodes a link on an engine that has no TextDecoder', () => {
  const link = buildLink({ name: 'Frühling 1학기 🧪' });
  Object.assign(globalThis, { TextDecoder: undefined, HermesInternal: {} });

  require('@/platform/native/polyfills');

  expect(decodeShareLink(link).value.name).toBe('Frühling 1학기 🧪');
});
