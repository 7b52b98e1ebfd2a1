import fc from 'fast-check';

import { fitBlockText, getTextHeight } from '@/domain/layout/block-text';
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

  test('breaks a word that is too wide at the minimum size before a syllable', () => {
    expect(fitText('Thermodynamics', OPTIONS)).toMatchObject({ lines: ['Thermody-', 'namics'], isTruncated: false });
  });

  test('leaves no lone letter after a break', () => {
    expect(fitText('Chemistry', { ...OPTIONS, width: 48.5 }).lines).toEqual(['Chemis-', 'try']);
  });

  test('breaks a word after its own punctuation', () => {
    expect(fitText('Design/Technik', OPTIONS).lines).toEqual(['Design/', 'Technik']);
  });

  test('ends in an ellipsis when no line is spare', () => {
    expect(fitText('Thermodynamics', { ...OPTIONS, height: 12 })).toMatchObject({
      lines: [expect.stringMatching(/^Thermo.*…$/)],
      fontSize: 10,
    });
  });

  test('breaks a long Hangul word between syllables', () => {
    expect(fitText('생명과학실험및실습', OPTIONS).lines.join('')).toBe('생명과학실험및실습');
  });

  test('never cuts a grapheme', () => {
    expect(fitText('👩‍🔬'.repeat(8), { ...OPTIONS, height: 24 }).lines).toEqual(['👩‍🔬', '👩‍🔬…']);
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

  test('gives the second line to the caption and the third to the room', () => {
    const listLineCounts = (height) =>
      Object.values(fitBlockText(LECTURE, { width: 60, height }, 1, { caption: '10:30' })).map(
        ({ lines }) => lines.length,
      );

    expect([12, 24, 36, 48].map(listLineCounts)).toEqual([
      [0, 1, 0],
      [1, 1, 0],
      [1, 1, 1],
      [1, 2, 1],
    ]);
  });

  test('keeps the time of a caption that is too wide', () => {
    const { caption } = fitBlockText(LECTURE, { width: 36, height: 48 }, 1, { caption: 'P3 · 10:30' });

    expect(caption.lines).toEqual(['10:30']);
  });

  test.each([
    [
      ['Introduction to Psychology', 'Math'],
      ['Introducti…', 'Math'],
    ],
    [
      ['Introduction to Psychology', 'Introduction to Sociology'],
      ['Intro. Psych.', 'Intro. Socio.'],
    ],
    [
      ['Organic Chemistry 1', 'Organic Chemistry 2'],
      ['Org. Che. 1', 'Org. Che. 2'],
    ],
    [
      ['생명과학실험및실습1', '생명과학실험및실습2'],
      ['생명과학…습1', '생명과학…습2'],
    ],
  ])('shortens %j to %j', (subjects, expected) => {
    const getLine = (subject) =>
      fitBlockText({ subject, location: '' }, { width: 60, height: 12 }, 1, { subjects }).subject.lines[0];

    expect(subjects.map(getLine)).toEqual(expected);
  });

  test('never gives two subjects the same text, whatever their boxes', () => {
    const subject = fc
      .array(fc.constantFrom('Introduction', ' to ', ' ', 'Psychology', 'Sociology', 'Lab', '1', '2', '실험'), {
        minLength: 1,
        maxLength: 6,
      })
      .map((parts) => `A${parts.join('')}`.replace(/ +/g, ' ').trim());
    const block = fc.record({
      subject,
      width: fc.integer({ min: 36, max: 90 }),
      height: fc.integer({ min: 12, max: 40 }),
    });

    fc.assert(
      fc.property(fc.uniqueArray(block, { selector: (item) => item.subject, minLength: 6 }), (blocks) => {
        const subjects = blocks.map((item) => item.subject);
        const texts = blocks.map((item) =>
          fitBlockText({ ...item, location: '' }, item, 1, { subjects }).subject.lines.join(' '),
        );
        expect(new Set(texts.filter(Boolean)).size).toBe(blocks.length);
      }),
      { seed: 1, numRuns: 200 },
    );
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
        const { caption, subject, location } = fitBlockText(session, { width, height }, 1.3, { caption: 'P3 · 10:30' });
        const lineWidths = [
          ...subject.lines.map((line) => measureText(line, 'bold') * subject.fontSize),
          ...caption.lines.map((line) => measureText(line, 'medium') * caption.fontSize),
          ...location.lines.map((line) => measureText(line, 'medium') * location.fontSize),
        ];
        expect(Math.max(0, ...lineWidths)).toBeLessThan(width + 0.01);
        expect(getTextHeight(caption) + getTextHeight(subject) + getTextHeight(location)).toBeLessThan(height + 0.01);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});
