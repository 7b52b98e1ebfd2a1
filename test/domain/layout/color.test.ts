import { buildSessionDraft } from '@test/support/builders';
import fc from 'fast-check';

import { CLASS_COLORS, getBlockTextColor, getContrastRatio } from '@/domain/layout/color';
import { pickNextColor } from '@/domain/timetable/subjects';

test.each(CLASS_COLORS)('text on %s has a contrast ratio of at least 7.5', (fill) => {
  expect(getContrastRatio(fill, getBlockTextColor(fill))).toBeGreaterThanOrEqual(7.5);
});

test('text on a dark fill is white', () => {
  expect(getBlockTextColor('#101010')).toBe('#FFFFFF');
});

test('text on any fill has a contrast ratio of at least 4.5', () => {
  const color = fc.nat(0xffffff).map((value) => `#${value.toString(16).padStart(6, '0')}`);

  fc.assert(
    fc.property(color, (fill) => {
      expect(getContrastRatio(fill, getBlockTextColor(fill))).toBeGreaterThanOrEqual(4.5);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('a new subject gets the first unused colour', () => {
  const sessions = [buildSessionDraft(), buildSessionDraft({ subject: 'Art', color: CLASS_COLORS[2] })];

  expect(pickNextColor(sessions)).toBe(CLASS_COLORS[1]);
});
