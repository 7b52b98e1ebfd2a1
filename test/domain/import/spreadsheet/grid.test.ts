import { importLines } from './import-table';

const HEADER = 'Time,Monday,Tuesday';
const BODY = ['09:00-09:50,Math,Art', '10:00-10:50,,Music'];
const GRID = [HEADER, ...BODY];
const EXPECTED = {
  classes: ['Mon 09:00–09:50 Math', 'Tue 09:00–09:50 Art', 'Tue 10:00–10:50 Music'],
  periods: ['09:00–09:50', '10:00–10:50'],
};

test('imports one class per cell', () => {
  expect(importLines(GRID)).toMatchObject({ ...EXPECTED, notices: [] });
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
    [
      'an empty row before each time',
      [HEADER, '第1节,Math,Art', '', '9:00~9:50,,', '第2节,,Music', '', '10:00~10:50,,'],
    ],
    ['start and end columns', ['Start,End,Mon,Tue', '9:00,9:50,Math,Art', '10:00,10:50,,Music']],
    ['a period and a time column', ['교시,시간,월,화', '1,09:00~09:50,Math,Art', '2,10:00~10:50,,Music']],
    ['the times after the weekdays', ['Mon,Tue,Time', 'Math,Art,9:00-9:50', ',Music,10:00-10:50']],
    ['the times on both sides', GRID.map((line) => `${line},${line.split(',')[0]}`)],
    ['times as fractions of a day', ['Start,End,Mon,Tue', '0.375,0.409722,Math,Art', '0.416667,0.451389,,Music']],
    ['a row of dates below the weekdays', [HEADER, ',2027-03-08,2027-03-09', ...BODY]],
    ['the weekdays down the side', ['Day,9:00-9:50,10:00-10:50', 'Mon,Math,', 'Tue,Art,Music']],
  ])('with %s', (_, lines) => {
    expect(importLines(lines)).toMatchObject(EXPECTED);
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
    'Zeit,Montag,Dienstag',
    'Zeit,Mo 8.3.,Di 9.3.',
    'Heure,lundi 8 mars,mar. 9 mars',
    'Hora,Lunes,Martes',
    '時間,月曜日,火曜',
    '时间,周一,星期二',
  ])('with the header %s', (header) => {
    expect(importLines([header, ...BODY])).toMatchObject(EXPECTED);
  });
});

test.each([
  [',Sun,Mon,Sat', [7, 1, 6]],
  [',금,수,일', [5, 3, 7]],
  [',Mo,Di,Do', [1, 2, 4]],
  [',Lu,Mié,Do', [1, 3, 7]],
  [',L,M,X,J,V', [1, 2, 3, 4, 5]],
  [',M,T,W,T,F', [1, 2, 3, 4, 5]],
  [',S,M,T,W,Th,F,S', [7, 1, 2, 3, 4, 5, 6]],
])('takes the weekday order from the header %s', (header, expected) => {
  const { sessions } = importLines([header, `9:00-9:50${',Math'.repeat(expected.length)}`]);

  expect(sessions.map(({ recurrence }) => recurrence.weekday)).toEqual(expected);
});

test('does not read a constant year group column as hours', () => {
  const lines = ['Year,Time,Mon,Tue', ...BODY.map((line) => `9,${line}`)];

  expect(importLines(lines).classes).toEqual(importLines(GRID).classes);
});

describe('cells', () => {
  test.each([
    ['Chemistry\nLab 2', { subject: 'Chemistry', location: 'Lab 2' }],
    ['Chemistry (Lab 2)', { subject: 'Chemistry', location: 'Lab 2' }],
    ['화학\n(과학실)', { subject: '화학', location: '과학실' }],
    ['Maths\nMS 12', { location: 'MS 12', teacher: '' }],
    ['Maths (Mr Hall, B12)', { subject: 'Maths', location: 'B12', teacher: 'Mr Hall' }],
    ['Maths · Raum: Anbau', { subject: 'Maths', location: 'Anbau' }],
    ['Maths - Dr Lee (B12)', { subject: 'Maths', location: 'B12', teacher: 'Dr Lee' }],
    ['English (2)', { subject: 'English (2)', location: '' }],
    ['Art\nMs Lee\nStudio', { subject: 'Art', location: 'Studio', teacher: 'Ms Lee' }],
    ['Lab\n9:15-11:00\n301-302', { time: { startMin: 555, durationMin: 105 }, location: '301-302' }],
    ['9:15-11:00\nLab (B2)', { subject: 'Lab', location: 'B2', time: { startMin: 555, durationMin: 105 } }],
    ['9:15-11:00 Lab', { subject: 'Lab', time: { startMin: 555, durationMin: 105 } }],
    ['Lab 9:15 AM - 11:00 AM', { subject: 'Lab', time: { startMin: 555, durationMin: 105 } }],
    ['Lab (9:15-11:00)\nB2', { subject: 'Lab', location: 'B2', time: { startMin: 555, durationMin: 105 } }],
    ['=1+1', { subject: '=1+1' }],
    ['Breakdance', { subject: 'Breakdance' }],
  ])('parses %j', (cell, expected) => {
    expect(importLines([HEADER, `9:00-9:50,"${cell}"`]).sessions).toMatchObject([expected]);
  });

  test('imports a class with its own time once when it is repeated in each row', () => {
    const lines = [HEADER, '11:00-12:00,Lab (11:00-1:00)', '12:00-1:00,Lab (11:00-1:00)'];

    expect(importLines(lines).classes).toEqual(['Mon 11:00–13:00 Lab']);
  });

  test('does not take one-letter Korean subjects for a second header', () => {
    expect(importLines([',월,화,수,목,금', '9:00-9:50,수,화,일,국,영']).classes).toHaveLength(5);
  });

  test('repeats the cell above for a ditto mark', () => {
    expect(importLines([HEADER, '9:00-9:50,Math', '10:00-10:50,〃']).classes[1]).toBe('Mon 10:00–10:50 Math');
  });

  test.each([
    ['no label', [BODY[0], ',R1,R2', BODY[1], ',,R3']],
    ['the label Room', [BODY[0], 'Room,R1,R2', BODY[1], 'Room,,R3']],
    ['the time of the period', ['1,Math,Art', '9:00-9:50,R1,R2', '2,,Music', '10:00-10:50,,R3']],
  ])('takes the rooms from a second row that has %s', (_, rows) => {
    const { sessions } = importLines([HEADER, ...rows]);

    expect(sessions.map(({ location }) => location)).toEqual(['R1', 'R2', 'R3']);
  });

  test('takes the rooms from the second column of a merged weekday cell', () => {
    const { sessions } = importLines([',Mon,,Tue,', '9:00-9:50,Math,204,Art,305']);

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
    expect(importLines([',Mon,Tue,Wed,Thu,Fri', BODY[0], row, BODY[1]])).toMatchObject(EXPECTED);
  });

  test('imports a club in the lunch row', () => {
    expect(importLines([...GRID, 'Lunch 12:00-12:40,,Choir']).classes.at(-1)).toBe('Tue 12:00–12:40 Choir');
  });
});

describe('notices', () => {
  test.each([
    ['a row without a time', [HEADER, BODY[0], 'Assembly,Hall,Hall', BODY[1]], 'Assembly · Hall'],
    ['a title', ['Spring term', ...GRID], 'Spring term'],
    ['a name in the corner', ['7b,Mon,Tue', ...BODY], '7b'],
    ['a name beside a time', [...GRID, 'Clubs 15:00-16:00,Chess'], 'Clubs 15:00-16:00'],
    ['a legend', [...GRID, 'BIO 011,ART 012'], 'BIO 011 · ART 012'],
    ['a footer under a weekday', [...GRID, ',,Bring your kit'], 'Bring your kit'],
    ['a column that is not a weekday', [`${HEADER},Notes`, `${BODY[0]},Test week`], 'Notes · Test week'],
  ])('lists %s', (_, lines, title) => {
    expect(importLines(lines).unusedTexts).toEqual([title]);
  });

  test('lists an overlapping class', () => {
    expect(importLines([...GRID, '9:30-9:55,Drama']).notices).toMatchObject([
      { reason: 'overlap', session: { subject: 'Drama' } },
    ]);
  });
});

test.each([
  [{ code: 'empty' }, [' ']],
  [{ code: 'noWeekdays' }, ['Aika,Maanantai,Tiistai', ...BODY]],
  [{ code: 'noTimes' }, ['Mon,Tue', 'Math,Art']],
  [{ code: 'noClasses' }, [HEADER, '9:00-9:50,,']],
  [{ code: 'noValidClasses', value: 'Work' }, [HEADER, '9:00-9:02,Work']],
  [{ code: 'unknownWeekday', rowNumber: 1, value: 'Teusday' }, [',Mon,Teusday,Wed', ...BODY]],
  [{ code: 'extraCell', rowNumber: 2, value: 'Art' }, [HEADER, '9:00-9:50,Math, Room 1,Art']],
  [{ code: 'invalidLabel', rowNumber: 5, value: '11:70-12:00' }, [...GRID, '', '11:70-12:00,Art']],
  [{ code: 'invalidLabel', rowNumber: 4, value: '11.5' }, [...GRID, '11.5,Art']],
  [{ code: 'endBeforeStart', rowNumber: 2, value: '10:00-09:00' }, [HEADER, '10:00-09:00,Art']],
  [{ code: 'missingTime', rowNumber: 3, value: 'P2' }, [HEADER, 'P1 9:00-9:50,Art', 'P2,Art']],
  [{ code: 'periodTooHigh', rowNumber: 2, value: 'P17' }, [HEADER, 'P17,Art']],
  [{ code: 'invalidQuotes', rowNumber: 2 }, [HEADER, '9:00-9:50,"Math,Art', BODY[1]]],
  [{ code: 'invalidQuotes', rowNumber: 3 }, ['\tMon\tTue', '1\tMath\tArt', '2\t"\tMusic', '3\tDrama\t"']],
  [
    { code: 'invalidLabel', rowNumber: 1, value: '10:70-11:00' },
    [',9:00-9:50,10:70-11:00', 'Mon,Math,Art', 'Tue,Art,Math'],
  ],
  [{ code: 'tooManyRows' }, [HEADER, ...Array(5000).fill(BODY[0])]],
  [{ code: 'tooManyColumns' }, [HEADER + ',x'.repeat(200)]],
  [{ code: 'tooMuchText' }, [HEADER, 'x'.repeat(1_000_000)]],
  [{ code: 'invalidLabel', rowNumber: 2, value: '5' }, ['ECTS,Mon,Tue', '5,VL,', '4,,VL']],
  [{ code: 'markup' }, ['<html><table><tr><td>Mon, Tue']],
])('fails with %j', (expected, lines) => {
  expect(importLines(lines).error).toEqual(expected);
});
