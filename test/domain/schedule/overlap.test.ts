import { buildSessionDraft } from '@test/support/builders';
import fc from 'fast-check';

import { findOverlappingSession, hasOverlap } from '@/domain/schedule/overlap';

const MATH = buildSessionDraft();

test('returns the session that the candidate starts within', () => {
  expect(findOverlappingSession({ ...MATH, startMin: 570 }, [MATH])).toBe(MATH);
});

test('returns undefined when the candidate starts at the end minute of another session', () => {
  expect(findOverlappingSession({ ...MATH, startMin: 590 }, [MATH])).toBeUndefined();
});

test('returns undefined on another weekday', () => {
  expect(findOverlappingSession({ ...MATH, weekday: 2 }, [MATH])).toBeUndefined();
});

test.each([
  ['A', 'B', false],
  ['A', 'A', true],
  ['B', null, true],
])('weeks %s and %s at the same time overlap: %s', (firstWeek, secondWeek, expected) => {
  expect(hasOverlap([firstWeek, secondWeek].map((rotationWeek) => ({ ...MATH, rotationWeek })))).toBe(expected);
});

test('hasOverlap agrees with a comparison of every pair', () => {
  const slot = fc.record({
    weekday: fc.integer({ min: 1, max: 2 }),
    startMin: fc.integer({ min: 0, max: 1100 }),
    durationMin: fc.integer({ min: 5, max: 300 }),
    rotationWeek: fc.constantFrom('A', 'B', null),
  });

  fc.assert(
    fc.property(fc.array(slot, { maxLength: 7 }), (slots) => {
      const expected = slots.some((candidate, index) => findOverlappingSession(candidate, slots.slice(index + 1)));
      expect(hasOverlap(slots)).toBe(expected);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
