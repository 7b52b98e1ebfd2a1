import { buildSessionDraft } from '@test/support/builders';
import { BASE_URL, buildDraft, buildLink } from '@test/support/links';
import fc from 'fast-check';

import { decodeShareLink } from '@/domain/formats/link/decode-share-link';

const SEED = 20270310;

test('decodes each of 10,000 mutated links to an error or to the original timetable', () => {
  const subjects = ['Math', '국어', 'Chemistry', 'World History', 'Art'];
  const draft = buildDraft({
    sessions: subjects.map((subject, index) => buildSessionDraft({ subject, weekday: index + 1 })),
  });
  const link = buildLink(draft.schedule);
  const mutationArbitrary = fc.record({
    index: fc.integer({ min: BASE_URL.length, max: link.length }),
    deleteCount: fc.constantFrom(0, 1, 1, 2, 4, link.length),
    insertedText: fc.stringMatching(/^[\w\-%# ]{0,4}$/),
  });

  const property = fc.property(mutationArbitrary, ({ index, deleteCount, insertedText }) => {
    const result = decodeShareLink(link.slice(0, index) + insertedText + link.slice(index + deleteCount));
    if (result.ok) expect(result.value).toMatchObject(draft);
  });

  fc.assert(property, { seed: SEED, numRuns: 10_000 });
});
