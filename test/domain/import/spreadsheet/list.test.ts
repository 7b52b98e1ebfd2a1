import { importLines, listClasses } from './import-table';

const LIST = ['Day,Start,End,Subject,Room', 'Monday,09:00,10:00,Algebra,R1', 'Tuesday,13:15,14:15,Botany,R2'];
const EXPECTED = {
  classes: ['Mon 09:00–10:00 Algebra', 'Tue 13:15–14:15 Botany'],
  locations: ['R1', 'R2'],
};
const PERIODS = [540, 600, 660].map((startMin) => ({ startMin, durationMin: 50 }));

test('imports one class per row', () => {
  expect(importLines(LIST)).toMatchObject({ ...EXPECTED, notices: [] });
});

test.each([
  'day_of_week,StartTime,endtime,Course Name,Venue',
  '요일,시작 시간,종료 시간,과목명,강의실',
  'Wochentag,Beginn,Ende,Fach,Raum',
  'Jour,Début,Fin,Matière,Salle',
  'Día,Hora de inicio,Hora de fin,Asignatura,Aula',
  '曜日,開始時刻,終了時刻,科目名,教室',
  '星期,开始时间,结束时间,课程名称,上课地点',
])('recognises the headings %s', (header) => {
  expect(importLines([header, ...LIST.slice(1)])).toMatchObject(EXPECTED);
});

test.each([
  ['reversed columns', LIST.map((line) => line.split(',').reverse().join())],
  ['a title and a repeated header', ['My courses', '', LIST[0], LIST[1], LIST[0], LIST[2]]],
  ['a time range', ['Subject,Day,Time,Room', 'Algebra,Mon,9-10,R1', 'Botany,Tue,1:15-2:15,R2']],
  ['a length', ['Subject,Day,Start,Duration,Room', 'Algebra,Mon,9:00,60,R1', 'Botany,Tue,1:15 PM,1:00,R2']],
  ['weekday numbers', ['Subject,Day,Start,End,Room', 'Algebra,1,0900,1000,R1', 'Botany,2,1315,1415,R2']],
  [
    'dates with times',
    [
      'Title,Start,End,Location',
      'Algebra,2027-03-01T09:00,2027-03-01T10:00,R1',
      'Botany,2027-03-02 13:15,2027-03-02 14:15,R2',
    ],
  ],
  [
    'meeting patterns',
    ['Course\tMeeting Patterns', 'Algebra\tMon | 9:00 a.m. - 10:00 a.m. | R1', 'Botany\tT | 1:15 PM - 2:15 PM | R2'],
  ],
  ['times below weekdays', ['Materia,Lunes,Martes,Aula', 'Algebra,9:00-10:00,,R1', 'Botany,,13:15-14:15,R2']],
  ['ticks below weekdays', ['Course,Mon,Tue,Time,Room', 'Algebra,X,,9:00-10:00,R1', 'Botany,,X,13:15-14:15,R2']],
  ['a lunch row', [...LIST, 'Tuesday,12:00,13:00,Lunch,']],
])('gives the same result with %s', (_, lines) => {
  expect(importLines(lines)).toMatchObject(EXPECTED);
});

test.each([
  ['MWF', 'Mon Wed Fri'],
  ['TTh', 'Tue Thu'],
  ['TR', 'Tue Thu'],
  ['MoWe', 'Mon Wed'],
  ['Mon-Wed', 'Mon Tue Wed'],
  ['Mondays and Fridays', 'Mon Fri'],
  ['월수', 'Mon Wed'],
])('reads the days %s', (days, expected) => {
  const { classes } = importLines(['Course,Days,Time', `Algebra,${days},9:00-10:00`]);

  expect(classes.map((text) => text.slice(0, 3)).join(' ')).toBe(expected);
});

test('reads several days with their own periods and rooms from one cell', () => {
  expect(importLines(['과목명,강의시간', '대수,"월1,2(301) 수3(302)"'], { periods: PERIODS })).toMatchObject({
    classes: ['Mon 09:00–10:50 대수', 'Wed 11:00–11:50 대수'],
    sessions: [{ location: '301' }, { location: '302' }],
  });
});

test('pairs the meetings in one cell with the rooms in another', () => {
  const lines = ['课程名称,上课时间,教学地点', '代数,星期一第1-2节{1-6周};星期三第3节{1-5周(单)},东楼101;西楼202'];

  expect(importLines(lines, { periods: PERIODS, firstWeekDate: '2027-03-01' }).sessions).toMatchObject([
    { location: '东楼101', recurrence: { weekday: 1, dateRanges: null } },
    { location: '西楼202', recurrence: { weekday: 3, dateRanges: [{}, {}, {}] } },
  ]);
});

test('takes a missing day from the row above when each day is written once', () => {
  expect(importLines([...LIST, ',15:00,16:00,Drama,']).classes[2]).toBe('Tue 15:00–16:00 Drama');
});

test('names a class by its code when its title is empty', () => {
  const lines = ['Course code,Course title,Day,Time', 'MA1,Algebra,Mon,9:00-10:00', 'BO2,,Tue,9:00-10:00'];

  expect(importLines(lines).classes[1]).toBe('Tue 09:00–10:00 BO2');
});

test('prefers the name of a course to its code', () => {
  expect(importLines(['Course code,Course title,Day,Time', 'MA1,Algebra,Mon,9:00-10:00'])).toMatchObject({
    classes: ['Mon 09:00–10:00 Algebra'],
    unusedTexts: ['Course code · MA1'],
  });
});

test.each(['Friday,TBA,,Drama,', 'Friday,,10:00,Drama,', 'Friday,11:00,10:00,Drama,', 'Funday,9:00,10:00,Drama,'])(
  'lists the unreadable row %s',
  (row) => {
    expect(importLines([...LIST, row])).toMatchObject({ ...EXPECTED, unusedTexts: [expect.stringContaining('Drama')] });
  },
);

test('names a row that an unquoted comma has shifted', () => {
  expect(importLines([...LIST, 'Friday,9:00,10:00,Art, Design,R3']).error).toEqual({
    code: 'extraCell',
    rowNumber: 4,
    value: 'R3',
  });
});

describe('unknown headings', () => {
  const LINES = ['Algebra,Monday,09:00,10:00,R1', 'Botany,Tuesday,13:15,14:15,R2'];
  const ROLES = ['subject', 'day', 'time', 'end', 'location'];

  test.each([[LINES], [['Aine,Päivä,Alku,Loppu,Tila', ...LINES]]])('are a question with suggested roles', (lines) => {
    expect(importLines(lines).question).toMatchObject({ kind: 'columns', suggestedRoles: ROLES });
  });

  test('do not make a grid of a list that starts with a weekday', () => {
    expect(importLines(['Mon,3,Algebra', 'Tue,4,Botany']).question.kind).toBe('columns');
  });

  test('do not hide the weekdays below a title that names a group', () => {
    expect(importLines(['Spring,Grade ten,Draft', ...LINES]).question.suggestedRoles).toContain('day');
  });

  test('take the roles that the user gives', () => {
    expect(importLines(LINES, { columnRoles: ROLES })).toMatchObject(EXPECTED);
  });
});

describe('dates', () => {
  const buildList = (...dates) => ['Subject,Date,Time', ...dates.map((date) => `Algebra,"${date}",9:00-10:00`)];
  const TUESDAY_CLASS = ['Tue 09:00–10:00 Algebra'];

  test.each([
    '2027-03-02',
    '20270302',
    '2.3.2027',
    '2 March 2027',
    'Mar 2, 2027',
    '02-Mar-27',
    '2027년 3월 2일',
    'Tue 3/2/2027',
    '3월 2일',
  ])('reads %s', (date) => {
    expect(importLines(buildList(date)).classes).toEqual(TUESDAY_CLASS);
  });

  test('asks when day and month can be either way round', () => {
    expect(importLines(buildList('03/02/2027')).question.dates).toEqual({
      dayFirst: '2027-02-03',
      monthFirst: '2027-03-02',
    });
  });

  test('takes the order that the user gives', () => {
    expect(importLines(buildList('02/03/2027'), { dateOrder: 'dayFirst' }).classes).toEqual(TUESDAY_CLASS);
  });

  test('takes the order from a date that has only one reading', () => {
    expect(importLines(buildList('03/02/2027', '03/16/2027')).classes).toEqual(TUESDAY_CLASS);
  });

  test('lists a date that does not exist', () => {
    expect(importLines(buildList('2027-03-02', '2027-02-30')).unusedTexts).toEqual(['Algebra · 2027-02-30']);
  });

  test('makes one class of the meeting patterns before and after a break', () => {
    const patterns = ['2027-03-01 - 2027-03-19', '03/29/2027 - 04/30/2027'].map(
      (dates) => `${dates} | Mon | 9:00 - 10:00`,
    );

    expect(importLines(['Course\tMeeting Patterns', `Algebra\t"${patterns.join('\n\n')}"`]).schedule).toMatchObject({
      term: { startDate: '2027-03-01', endDate: '2027-04-30' },
      sessions: [{ recurrence: { dateRanges: [{ endDate: '2027-03-19' }, { startDate: '2027-03-29' }] } }],
    });
  });
});

describe('week numbers', () => {
  const buildList = (weeks) => ['Subject,Day,Time,Weeks', `Algebra,Mon,9:00-10:00,"${weeks}"`];
  const MONDAYS = ['2027-03-01', '2027-03-08', '2027-03-15', '2027-03-22', '2027-03-29', '2027-04-05'];

  test('ask for the date of the lowest week', () => {
    expect(importLines(buildList('3-13')).question).toEqual({ kind: 'firstWeek', weekNumber: 3, lastWeekNumber: 13 });
  });

  test.each([
    ['1-2, 5', [1, 1, 0, 0, 1, 0]],
    ['1-5周(单)', [1, 0, 1, 0, 1, 0]],
    ['1~5주', [1, 1, 1, 1, 1, 0]],
  ])('%s limits the dates of a class', (weeks, expectedCounts) => {
    const { schedule } = importLines(buildList(weeks), { firstWeekDate: '2027-03-03' });

    expect(MONDAYS.map((monday) => listClasses(schedule, monday).length)).toEqual(expectedCounts);
  });
});

describe('sections', () => {
  const buildList = (secondDay) => [
    'Section,Subject,Day,Time',
    'A,Algebra,Mon,9:00-10:00',
    `B,Botany,${secondDay},9:00-10:00`,
  ];

  test('that meet at the same time are a question', () => {
    expect(importLines(buildList('Mon')).question.kind).toBe('group');
  });

  test('that never meet at the same time are one timetable', () => {
    expect(importLines(buildList('Tue')).classes).toHaveLength(2);
  });
});
