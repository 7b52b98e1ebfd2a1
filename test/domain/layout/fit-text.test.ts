import fc from 'fast-check';

import { fitBlockText } from '@/domain/layout/block-text';
import { fitText } from '@/domain/layout/fit-text';
import { measureText } from '@/domain/layout/measure-text';

const OPTIONS = { width: 60, height: 48, weight: 'bold', maxFontSize: 12, minFontSize: 10 };

describe('fitText', () => {
  test('wraps between words before it shrinks', () => {
    expect(fitText('World History', OPTIONS)).toMatchObject({ lines: ['World', 'History'], fontSize: 12 });
  });

  test('shrinks a wide word instead of breaking it', () => {
    expect(fitText('Technology', OPTIONS)).toMatchObject({ lines: ['Technology'], fontSize: 10.5 });
  });

  test('ends in an ellipsis at the minimum size', () => {
    expect(fitText('Thermodynamics', OPTIONS)).toMatchObject({
      lines: [expect.stringMatching(/^Thermo.*…$/)],
      fontSize: 10,
    });
  });

  test('breaks a long Hangul word between syllables', () => {
    expect(fitText('생명과학실험및실습', OPTIONS).lines.join('')).toBe('생명과학실험및실습');
  });

  test('never cuts a grapheme', () => {
    expect(fitText('👩‍🔬'.repeat(8), OPTIONS).lines).toEqual(['👩‍🔬…']);
  });
});

describe('fitBlockText', () => {
  const LECTURE = { subject: 'Introduction to the Theory of Computing', location: 'Room 3' };

  test('keeps the room below a long subject', () => {
    expect(fitBlockText(LECTURE, { width: 60, height: 30 }).location.lines).toEqual(['Room 3']);
  });

  test('shows only the subject in a block of one line', () => {
    expect(fitBlockText(LECTURE, { width: 60, height: 16 })).toMatchObject({
      subject: { lines: [expect.any(String)] },
      location: { lines: [] },
    });
  });

  test('shows no text in a block below one line', () => {
    expect(fitBlockText(LECTURE, { width: 60, height: 8 }).subject.lines).toEqual([]);
  });

  test('keeps the room number of a long location', () => {
    const { location } = fitBlockText(
      { subject: 'Math', location: 'Engineering Building 1002' },
      { width: 62, height: 28 },
    );

    expect(location.lines).toEqual([expect.stringMatching(/^Eng.*… 1002$/)]);
  });

  test('never exceeds the box', () => {
    const text = fc.oneof(
      fc.string({ maxLength: 40, size: 'max' }),
      fc.string({ unit: 'grapheme' }),
      fc.stringMatching(/^[가-힣 1]{1,20}$/),
    );
    const box = fc.record({ width: fc.integer({ min: 1, max: 200 }), height: fc.integer({ min: 1, max: 120 }) });

    fc.assert(
      fc.property(fc.record({ subject: text, location: text }), box, (session, { width, height }) => {
        const { subject, location } = fitBlockText(session, { width, height });
        const lineWidths = [
          ...subject.lines.map((line) => measureText(line, 'bold') * subject.fontSize),
          ...location.lines.map((line) => measureText(line, 'medium') * location.fontSize),
        ];
        expect(Math.max(0, ...lineWidths)).toBeLessThan(width + 0.01);
        expect(subject.lines.length * subject.lineHeight + location.lines.length * location.lineHeight).toBeLessThan(
          height + 0.01,
        );
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});
