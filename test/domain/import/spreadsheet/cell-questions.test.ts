import { importLines } from './import-table';

const buildGrid = (...cells) => [',Mon,Tue,Wed', `9:00-9:50,${cells.map((cell) => `"${cell}"`).join()}`];

/** Gives `roles` to the unknown parts, in order. */
function answerParts(lines, ...roles) {
  const unknownParts = importLines(lines)
    .question.examples.flat()
    .filter(({ role }) => role === null);
  return importLines(lines, {
    partRoles: Object.fromEntries(unknownParts.map(({ key }, index) => [key, roles[index]])),
  });
}

describe('a part that is not plainly a room', () => {
  test.each(['Maths\nABC', 'Maths (ABC)', '국어\n가나호', '국어\n가나실', 'Calculus (MAT 101)', 'Maths\nMS Lab'])(
    'is a question in %j',
    (cell) => {
      expect(importLines(buildGrid(cell)).question.examples).toMatchObject([[{ role: 'subject' }, { role: null }]]);
    },
  );

  test('is one question for all cells of the same shape', () => {
    expect(importLines(buildGrid('Maths\nABC', 'Art\nDEF')).question.examples).toMatchObject([
      [{ text: 'Maths' }, { text: 'ABC', otherTexts: ['DEF'] }],
    ]);
  });

  test.each([
    ['teacher', { subject: 'Maths', teacher: 'ABC', location: 'B12' }],
    ['location', { subject: 'Maths', teacher: '', location: 'ABC, B12' }],
    ['subject', { subject: 'Maths (ABC)', teacher: '', location: 'B12' }],
    ['note', { subject: 'Maths', note: 'ABC', location: 'B12' }],
  ])('can be the %s', (role, expected) => {
    expect(answerParts(buildGrid('Maths (ABC)\nB12'), role).sessions).toMatchObject([expected]);
  });

  test('can be a second class', () => {
    expect(answerParts(buildGrid('Ballet\nJudo'), 'class').notices).toMatchObject([
      { reason: 'overlap', session: { subject: 'Judo' } },
    ]);
  });

  test('is listed when the user leaves it out', () => {
    expect(answerParts(buildGrid('Maths\nABC'), 'unused').unusedTexts).toEqual(['ABC']);
  });

  test('does not change a plain room at the same position', () => {
    expect(answerParts(buildGrid('Maths\nABC', 'Art\nB12'), 'teacher').sessions[1]).toMatchObject({
      location: 'B12',
      teacher: '',
    });
  });
});

describe('two classes in a cell', () => {
  test('keep their own times', () => {
    expect(importLines(buildGrid('9:00-9:20 Spelling\n9:20-9:50 Reading')).classes).toEqual([
      'Mon 09:00–09:20 Spelling',
      'Mon 09:20–09:50 Reading',
    ]);
  });

  test.each(['French (L1)\nGerman (L2)', 'French\nL1\n\nGerman\nL2'])('are a choice in %j', (cell) => {
    expect(importLines(buildGrid(cell))).toMatchObject({
      sessions: [{ subject: 'French', location: 'L1' }],
      notices: [{ reason: 'overlap', session: { subject: 'German', location: 'L2' } }],
    });
  });
});

test('imports a class with its own time from a row without a label', () => {
  expect(importLines([',Mon,Tue', '8:30,,', ',Ballet 8:45-10:30,', '9:00,,']).classes).toEqual([
    'Mon 08:45–10:30 Ballet',
  ]);
});

test('shortens a cell of 100,000 combining marks', () => {
  const [{ subject }] = importLines(buildGrid(`Maths${'\u0301\u0316'.repeat(50_000)}`)).sessions;

  expect(subject.length).toBeLessThanOrEqual(40);
});

describe('an empty cell below a class', () => {
  const LINES = [',Mon,Tue', '9:00-9:50,Art,Math', '10:00-10:50,,Music'];
  const UNANSWERED = { continuedSlotCounts: undefined };

  test('is a question', () => {
    expect(importLines(LINES, UNANSWERED).question).toMatchObject({
      kind: 'emptyCells',
      candidates: [{ entryIndex: 0 }],
    });
  });

  test('can continue that class', () => {
    expect(importLines(LINES, { continuedSlotCounts: { 0: 1 } }).classes).toContain('Mon 10:00–10:50 Art');
  });

  test.each([
    ['it is marked as free', ['10:00-10:50,-,Music']],
    ['a break precedes it', ['9:50-10:00,Break,Break', '10:00-10:50,,Music']],
    ['the grid writes a double period twice', ['10:00-10:50,,Math']],
  ])('is no question when %s', (_, rows) => {
    expect(importLines([...LINES.slice(0, 2), ...rows], UNANSWERED).classes).toHaveLength(3);
  });
});
