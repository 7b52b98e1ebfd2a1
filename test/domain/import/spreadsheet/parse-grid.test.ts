import { importGrid } from './import-grid';

const HEADER = 'Time,Monday,Tuesday';
const BODY = ['09:00-09:50,Math,Art', '10:00-10:50,,Music'];
const GRID = [HEADER, ...BODY];

test('imports one class per cell', () => {
  expect(importGrid(GRID).classes).toEqual(['Mon 09:00–09:50 Math', 'Tue 09:00–09:50 Art', 'Tue 10:00–10:50 Music']);
});

describe('the result equals that of the clean grid', () => {
  test.each([
    ['tabs', GRID.map((line) => line.replaceAll(',', '\t'))],
    ['a sep line and semicolons', ['sep=;', ...GRID.map((line) => line.replaceAll(',', ';'))]],
    ['a byte-order mark and CRLF', [`\uFEFF${GRID.join('\r\n')}`]],
    ['title rows', ['Class 2; spring; 2027', 'Week of,Monday 8 March', '', ...GRID]],
    ['empty rows', [',,', HEADER, '', BODY[0], ' , , ', BODY[1], ',,']],
    ['empty columns', GRID.map((line) => `,${line.replaceAll(',', ',,')},`)],
    ['padding', GRID.map((line) => line.replaceAll(',', ' ,\u00A0'))],
    ['a footer', [...GRID, 'Printed 14:32', 'Updated 2027-03-08']],
    ['rows out of order', [HEADER, BODY[1], BODY[0]]],
    ['a dash for a free period', [HEADER, BODY[0], '10:00-10:50,–,Music']],
    ['a formula result for a free period', [HEADER, BODY[0], '10:00-10:50,0,Music']],
    ['spaces before quoted cells', GRID.map((line) => `"${line.replaceAll(',', '", "')}"`)],
    ['no corner cell', ['Monday,Tuesday', ...BODY]],
    ['no corner cells above two label columns', ['Mon,Tue', ...BODY.map((line, index) => `${index + 1},${line}`)]],
    ['more trailing empty rows than the row limit', [...GRID, ...Array(1000).fill(',,')]],
    ['more trailing empty columns than the column limit', GRID.map((line) => line + ','.repeat(200))],
    ['each time below its period', [HEADER, '1교시,Math,Art', '09:00~09:50,,', '2교시,,Music', '10:00~10:50,,']],
    ['start and end columns', ['Start,End,Mon,Tue', '9:00,9:50,Math,Art', '10:00,10:50,,Music']],
    ['a period and a time column', ['교시,시간,월,화', '1,09:00~09:50,Math,Art', '2,10:00~10:50,,Music']],
    ['the weekdays down the side', ['Day,9:00-9:50,10:00-10:50', 'Mon,Math,', 'Tue,Art,Music']],
  ])('with %s', (_, lines) => {
    expect(importGrid(lines)).toEqual(importGrid(GRID));
  });

  test.each([
    ',MONDAY,tuesday',
    'Time,Mon.,Tues.',
    '시간,월요일,화요일',
    '시간,월 요 일,화 요 일',
    ',Mon 8/3,Tue 9/3',
    ',Monday 8th March 2027,"Tuesday, March 9th"',
    ',3월 8일 (월),3월 9일 (화)',
    ',3/8(월),3/9(화)',
    ',월 (Mon),화 (Tue)',
  ])('with the header %s', (header) => {
    expect(importGrid([header, ...BODY])).toEqual(importGrid(GRID));
  });
});

test.each([
  [',Sun,Mon,Sat', [7, 1, 6]],
  [',금,수,일', [5, 3, 7]],
  [',M,T,W,T,F', [1, 2, 3, 4, 5]],
  [',S,M,T,W,Th,F,S', [7, 1, 2, 3, 4, 5, 6]],
])('takes the weekday order from the header %s', (header, expected) => {
  const { sessions } = importGrid([header, `9:00-9:50${',Math'.repeat(expected.length)}`]);

  expect(sessions.map(({ weekday }) => weekday)).toEqual(expected);
});

test('does not read a constant year group column as hours', () => {
  const lines = ['Year,Time,Mon,Tue', ...BODY.map((line) => `9,${line}`)];

  expect(importGrid(lines).classes).toEqual(importGrid(GRID).classes);
});

describe('cells', () => {
  test.each([
    ['Chemistry\nLab 2', { subject: 'Chemistry', location: 'Lab 2' }],
    ['Chemistry (Lab 2)', { subject: 'Chemistry', location: 'Lab 2' }],
    ['화학\n(과학실)', { subject: '화학', location: '과학실' }],
    ['Maths (Higher)\nB12', { subject: 'Maths (Higher)', location: 'B12' }],
    ['Art\nMs Lee\nStudio', { subject: 'Art', location: 'Studio', teacher: 'Ms Lee' }],
    ['Lab\n9:15-11:00\n301-302', { startMin: 555, durationMin: 105, location: '301-302' }],
    ['9:15-11:00\nLab (B2)', { subject: 'Lab', location: 'B2', startMin: 555, durationMin: 105 }],
    ['9:15-11:00 Lab', { subject: 'Lab', startMin: 555, durationMin: 105 }],
    ['Lab 9:15 AM - 11:00 AM', { subject: 'Lab', startMin: 555, durationMin: 105 }],
    ['Lab (9:15-11:00)\nB2', { subject: 'Lab', location: 'B2', startMin: 555, durationMin: 105 }],
    ['=1+1', { subject: '=1+1' }],
    ['Breakdance', { subject: 'Breakdance' }],
  ])('parses %j', (cell, expected) => {
    expect(importGrid([HEADER, `9:00-9:50,"${cell}"`]).sessions).toMatchObject([expected]);
  });

  test('imports a class with its own time once when it is repeated in each row', () => {
    const lines = [HEADER, '11:00-12:00,Lab (11:00-1:00)', '12:00-1:00,Lab (11:00-1:00)'];

    expect(importGrid(lines).classes).toEqual(['Mon 11:00–13:00 Lab']);
  });

  test('does not take one-letter Korean subjects for a second header', () => {
    expect(importGrid([',월,화,수,목,금', '9:00-9:50,수,화,일,국,영']).classes).toHaveLength(5);
  });

  test('repeats the cell above for a ditto mark', () => {
    expect(importGrid([HEADER, '9:00-9:50,Math', '10:00-10:50,〃']).classes[1]).toBe('Mon 10:00–10:50 Math');
  });

  test.each([
    ['no label', [BODY[0], ',R1,R2', BODY[1], ',,R3']],
    ['the label Room', [BODY[0], 'Room,R1,R2', BODY[1], 'Room,,R3']],
    ['the time of the period', ['1,Math,Art', '9:00-9:50,R1,R2', '2,,Music', '10:00-10:50,,R3']],
  ])('takes the rooms from a second row that has %s', (_, rows) => {
    const { sessions } = importGrid([HEADER, ...rows]);

    expect(sessions.map(({ location }) => location)).toEqual(['R1', 'R2', 'R3']);
  });

  test('takes the rooms from the second column of a merged weekday cell', () => {
    const { sessions } = importGrid([',Mon,,Tue,', '9:00-9:50,Math,204,Art,305']);

    expect(sessions.map(({ location }) => location)).toEqual(['204', '305']);
  });
});

describe('breaks', () => {
  test.each([
    '9:50-10:00,Break,,,,',
    '9:50-10:00,Lunch,Lunch,Lunch,Lunch,Lunch',
    '9:50-10:00,L,U,N,C,H',
    'Break 9:50-10:00,,,,,',
    '점심시간,,,,,',
    ',점 심 시 간 (12:30~13:30),,,,',
  ])('the row %s is neither a class nor a period', (row) => {
    expect(importGrid([',Mon,Tue,Wed,Thu,Fri', BODY[0], row, BODY[1]])).toEqual(importGrid(GRID));
  });

  test('imports a club in the lunch row', () => {
    expect(importGrid([...GRID, 'Lunch 12:00-12:40,,Choir']).classes.at(-1)).toBe('Tue 12:00–12:40 Choir');
  });
});

describe('notices', () => {
  test.each([
    ['a row without a time', [HEADER, BODY[0], 'Assembly,Hall,Hall', BODY[1]], 'Assembly · Hall'],
    ['a footer under a weekday', [...GRID, ',,Bring your kit'], 'Bring your kit'],
    ['a column that is not a weekday', [`${HEADER},Notes`, `${BODY[0]},Test week`], 'Notes · Test week'],
  ])('lists %s', (_, lines, title) => {
    expect(importGrid(lines).notices).toEqual([{ reason: 'unreadable', title }]);
  });

  test('lists an overlapping class', () => {
    expect(importGrid([...GRID, '9:30-9:55,Drama']).notices).toMatchObject([
      { reason: 'overlap', session: { subject: 'Drama' } },
    ]);
  });
});

test.each([
  [{ code: 'empty' }, [' ']],
  [{ code: 'noWeekdays' }, ['Zeit,Montag,Dienstag', ...BODY]],
  [{ code: 'weekdaysInColumn' }, ['Day,Start,Subject', 'Mon,9:00,Math', 'Tue,9:00,Art']],
  [{ code: 'noTimes' }, ['Mon,Tue', 'Math,Art']],
  [{ code: 'invalidLabel', rowNumber: 2, value: '0.375' }, [HEADER, '0.375,Art']],
  [{ code: 'noClasses' }, [HEADER, '9:00-9:50,,']],
  [{ code: 'noValidClasses', value: 'Work' }, [HEADER, '9:00-17:00,Work']],
  [{ code: 'unknownWeekday', rowNumber: 1, value: 'Teusday' }, [',Mon,Teusday,Wed', ...BODY]],
  [{ code: 'repeatedWeekday', rowNumber: 1, value: 'Mon' }, [',Mon,Tue,Mon', ...BODY]],
  [{ code: 'repeatedWeekday', rowNumber: 4, value: 'Mon' }, [',Mon,Tue,Wed', BODY[0], '', ',Mon,Tue,Wed', BODY[0]]],
  [{ code: 'repeatedWeekday', rowNumber: 1, value: 'Mon B' }, [',Mon A,Tue A,Mon B,Tue B', ...BODY]],
  [{ code: 'extraCell', rowNumber: 2, value: 'Art' }, [HEADER, '9:00-9:50,Math, Room 1,Art']],
  [{ code: 'invalidLabel', rowNumber: 5, value: '11:70-12:00' }, [...GRID, '', '11:70-12:00,Art']],
  [{ code: 'invalidLabel', rowNumber: 4, value: '11.5' }, [...GRID, '11.5,Art']],
  [{ code: 'endBeforeStart', rowNumber: 2, value: '10:00-09:00' }, [HEADER, '10:00-09:00,Art']],
  [{ code: 'missingTime', rowNumber: 3, value: 'P2' }, [HEADER, 'P1 9:00-9:50,Art', 'P2,Art']],
  [{ code: 'periodTooHigh', rowNumber: 2, value: 'P17' }, [HEADER, 'P17,Art']],
  [{ code: 'invalidQuotes', rowNumber: 2 }, [HEADER, '9:00-9:50,"Math,Art', BODY[1]]],
  [{ code: 'invalidQuotes', rowNumber: 3 }, ['\tMon\tTue', '1\tMath\tArt', '2\t"\tMusic', '3\tDrama\t"']],
  [{ code: 'tooLarge' }, [HEADER, ...Array(301).fill(BODY[0])]],
])('fails with %j', (expected, lines) => {
  expect(importGrid(lines).error).toEqual(expected);
});
