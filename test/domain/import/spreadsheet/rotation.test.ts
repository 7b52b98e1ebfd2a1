import { importLines, listClasses } from './import-table';

const NEXT_MONDAY = '2027-03-08';
const TIME = '9:00-9:50';

const listSubjects = (schedule, monday) => listClasses(schedule, monday).map((text) => text.split(' ').at(-1));

test.each([
  ['a week column', ['Week,Time,Mon,Tue', `A,${TIME},Art,Math`, `B,${TIME},Music,Math`]],
  ['a numbered week column', ['Week,Time,Mon,Tue', `1,${TIME},Art,Math`, `2,${TIME},Music,Math`]],
  ['a letter in each heading', [',Mon A,Tue A,Mon B,Tue B', `${TIME},Art,Math,Music,Math`]],
  ['titles side by side', [',Week 1,,Week 2,', ',Mon,Tue,Mon,Tue', `${TIME},Art,Math,Music,Math`]],
  [
    'repeated labels side by side',
    ['Week A,,,Week B,,', 'Time,Mon,Tue,Time,Mon,Tue', `${TIME},Art,Math,${TIME},Music,Math`],
  ],
  ['one grid below the other', ['A-Woche', ',Mo,Di', `${TIME},Art,Math`, 'B-Woche', ',Mo,Di', `${TIME},Music,Math`]],
  ['the week in each corner', ['Week A,Mon,Tue', `${TIME},Art,Math`, 'Week B,Mon,Tue', `${TIME},Music,Math`]],
  ['two columns for each weekday', [',Mon,,Tue,', ',Week A,Week B,Week A,Week B', `${TIME},Art,Music,Math,Math`]],
  ['a week before each class of a cell', [',Mon,Tue', `${TIME},"Wk A: Art (A1)\nWk B: Music",Math`]],
  ['a week after each class of a cell', [',Mon,Tue', `${TIME},Art (odd weeks) / Music (even weeks),Math`]],
])('reads two weeks from %s', (_, lines) => {
  const { schedule, notices } = importLines(lines, { rotationIndex: 0 });

  expect([listSubjects(schedule), listSubjects(schedule, NEXT_MONDAY)]).toEqual([
    ['Art', 'Math'],
    ['Music', 'Math'],
  ]);
  expect(notices).toEqual([]);
});

test('starts with the week that the user names', () => {
  const { schedule } = importLines([',Mon A,Tue A,Mon B,Tue B', `${TIME},Art,,Music,`], { rotationIndex: 1 });

  expect(listSubjects(schedule)).toEqual(['Music']);
});

test.each([',Day 1,Day 2,Day 3', ',A Day,B Day,C Day', ',1일차,2일차,3일차'])(
  'reads a rotation by day from %s',
  (header) => {
    const { schedule } = importLines([header, `${TIME},Art,Math,Music`], { rotationIndex: 1 });

    expect(listSubjects(schedule)).toEqual(['Math', 'Music', 'Art', 'Math', 'Music']);
  },
);

test('counts a last rotation day that has no class', () => {
  expect(importLines([',Day 1,Day 2,Day 3', `${TIME},Art,Math,`]).question.rotation.length).toBe(3);
});

test('refuses a rotation of more than 12 days', () => {
  expect(importLines([',Day 12,Day 13', `${TIME},Art,Math`]).error).toEqual({ code: 'tooManyRotationDays' });
});

test('keeps the dates of a grid with several dated weeks', () => {
  const { schedule } = importLines([
    ',Mon 1 March,Tue 2 March',
    `${TIME},Art,Math`,
    ',Mon 8 March,Tue 9 March',
    `${TIME},Music,Math`,
  ]);

  expect(listSubjects(schedule, NEXT_MONDAY)).toEqual(['Music', 'Math']);
});

describe('two grids without week names', () => {
  const LINES = ['Class 7a', ',Mon,Tue', `${TIME},Art,`, 'Class 7b', ',Mon,Tue', `${TIME},Music,`];

  test('are a question', () => {
    expect(importLines(LINES).question.groups).toEqual([
      { name: 'Class 7a', subjects: ['Art'] },
      { name: 'Class 7b', subjects: ['Music'] },
    ]);
  });

  test('give the chosen one, and list the other as unused', () => {
    expect(importLines(LINES, { group: { kind: 'single', name: 'Class 7b' } })).toMatchObject({
      classes: ['Mon 09:00–09:50 Music'],
      unusedTexts: ['Class 7a'],
    });
  });

  test('can alternate', () => {
    const { schedule } = importLines(LINES, { group: { kind: 'alternating' }, rotationIndex: 0 });

    expect(listSubjects(schedule, NEXT_MONDAY)).toEqual(['Music']);
  });
});

test('takes two named columns of a weekday for two timetables', () => {
  const { question } = importLines([',Mon,,Tue,', ',Older,Younger,Older,Younger', `${TIME},Ballet,Judo,Chess,`]);

  expect(question.groups.map(({ name }) => name)).toEqual(['Older', 'Younger']);
});
