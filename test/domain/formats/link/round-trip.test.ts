import { buildSessionDraft } from '@test/support/builders';
import { BASE_URL, buildDraft, buildLink } from '@test/support/links';
import fc from 'fast-check';

import { decodeShareLink } from '@/domain/formats/link/decode-share-link';
import { findOverlappingSession } from '@/domain/schedule/overlap';
import { addDays } from '@/domain/time/date';

const SEED = 20270310;

function createTextArbitrary(maxLength) {
  return fc.string({ unit: 'binary', maxLength, size: 'max' }).map((text) => text.trim());
}

const sessionArbitrary = fc
  .record({
    weekday: fc.integer({ min: 1, max: 7 }),
    startMin: fc.nat(1435),
    durationMin: fc.integer({ min: 5, max: 300 }),
    subject: createTextArbitrary(40).filter(Boolean),
    location: createTextArbitrary(40),
    color: fc.stringMatching(/^#[0-9a-fA-F]{6}$/),
    rotationWeek: fc.constantFrom(null, 'A', 'B'),
  })
  .filter(({ startMin, durationMin }) => startMin + durationMin <= 1440)
  .map(buildSessionDraft);

const dateRangeArbitrary = fc.tuple(fc.nat(700), fc.nat(60)).map(([offset, dayCount]) => ({
  startDate: addDays('2027-01-01', offset),
  endDate: addDays('2027-01-01', offset + dayCount),
}));

const draftArbitrary = fc
  .record({
    name: createTextArbitrary(30).filter(Boolean),
    sessions: fc.array(sessionArbitrary, { maxLength: 40, size: 'max' }),
    periods: fc
      .array(fc.integer({ min: 5, max: 90 }), { maxLength: 16, size: 'max' })
      .map((durations) => durations.map((durationMin, index) => ({ startMin: index * 90, durationMin }))),
    weekRotation: fc.option(
      fc.record({
        anchorDate: fc.nat(100).map((week) => addDays('2027-01-04', week * 7)),
        pausesOverBreaks: fc.boolean(),
      }),
    ),
    excludedDateRanges: fc.array(dateRangeArbitrary),
  })
  .map((draft) => ({
    ...draft,
    sessions: draft.sessions
      .map((session) => (draft.weekRotation ? session : { ...session, rotationWeek: null }))
      .filter((session, index, sessions) => !findOverlappingSession(session, sessions.slice(0, index))),
  }));

test('round-trips the shared fields of any valid timetable', () => {
  const property = fc.property(draftArbitrary, (draft) => {
    expect(decodeShareLink(buildLink(draft))).toEqual({ ok: true, value: draft });
  });

  fc.assert(property, { seed: SEED, numRuns: 200 });
});

test('decodes each of 10,000 mutated links to an error or to the original timetable', () => {
  const subjects = ['Math', '국어', 'Chemistry', 'World History', 'Art'];
  const draft = buildDraft({
    sessions: subjects.map((subject, index) => buildSessionDraft({ subject, weekday: index + 1 })),
  });
  const link = buildLink(draft);
  const mutationArbitrary = fc.record({
    index: fc.integer({ min: BASE_URL.length, max: link.length }),
    deleteCount: fc.constantFrom(0, 1, 1, 2, 4, link.length),
    insertedText: fc.stringMatching(/^[\w\-%# ]{0,4}$/),
  });

  const property = fc.property(mutationArbitrary, ({ index, deleteCount, insertedText }) => {
    const result = decodeShareLink(link.slice(0, index) + insertedText + link.slice(index + deleteCount));
    if (result.ok) expect(result.value).toEqual(draft);
  });

  fc.assert(property, { seed: SEED, numRuns: 10_000 });
});
