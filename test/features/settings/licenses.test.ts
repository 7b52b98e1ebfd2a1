import { notices, terms } from '@/features/settings/licenses.generated.json';

import { dependencies } from '../../../package.json';

test('lists the font and each runtime dependency, as `npm run generate:licenses` writes them', () => {
  expect(notices.map(({ name }) => name)).toEqual(['Pretendard', ...Object.keys(dependencies)]);
});

test('holds the terms of exactly the licences in use', () => {
  expect(new Set(Object.keys(terms))).toEqual(new Set(notices.flatMap(({ licenseIds }) => licenseIds)));
});
