import { buildBellSchedule, buildRotation, buildSession, parseTimeRange } from '@test/support/builders';
import { buildDaySessions, buildPlan, buildTarget } from '@test/support/wallpaper';

import { MONDAY_TO_FRIDAY } from '@/domain/time/date';
import { findEdgeLimits } from '@/domain/wallpaper/wallpaper-plan';

const SMALL_PHONE = buildTarget('phone', 750, 1334, 2);
const USUAL_BELLS = buildBellSchedule(['09:00-09:50', '10:00-10:50', '12:00-12:50']);
const SCHOOL_DAY = {
  bellSchedules: [USUAL_BELLS],
  sessions: [0, 1, 2].map((index) => buildSession({ periods: [index] })),
};
const LECTURES = {
  sessions: [
    ['Introduction to Psychology', '08:00-08:50'],
    ['Introduction to Sociology', '11:00-11:50'],
    ['Organic Chemistry', '14:00-17:50'],
    ['Film Studies', '20:00-20:50'],
  ].map(([subject, time]) => buildSession({ subject, ...parseTimeRange(time) })),
};

const listTexts = (lines) => lines.map(({ text }) => text);
const layOutTimetable = (...parameters) => buildPlan(...parameters).layout.timetable;

describe('grid', () => {
  test('labels period rows with their numbers and start times', () => {
    expect(listTexts(layOutTimetable(SCHOOL_DAY).labels).join(' ')).toBe('Mon Tue Wed Thu Fri 1 09:00 2 10:00 3 12:00');
  });

  test('leaves a gap at lunch', () => {
    const [first, second, third] = layOutTimetable(SCHOOL_DAY).classes.map(({ rect }) => rect.y);

    expect(third - second).toBeGreaterThan(second - first + 4);
  });

  test('prints the times of a day with other bells in its blocks', () => {
    const lateMonday = buildBellSchedule(['10:30-11:00', null, null], { id: 'late', weekdays: [1] });
    const { classes } = layOutTimetable({ ...SCHOOL_DAY, bellSchedules: [USUAL_BELLS, lateMonday] });

    expect(listTexts(classes[0].detailLines)).toEqual(['10:30', 'Room 3']);
  });

  test('names a five-minute class', () => {
    const { classes } = layOutTimetable({ sessions: [buildSession({ durationMin: 5 })] }, { layout: 'grid' });

    expect(listTexts(classes[0].subjectLines)).toEqual(['Math']);
  });

  test('keeps every room of a long day on a small phone with big text', () => {
    const { classes } = layOutTimetable(LECTURES, { layout: 'grid', target: SMALL_PHONE, hasBigText: true });

    expect(classes.map(({ detailLines }) => detailLines.at(-1).text)).toEqual(Array(4).fill('Room 3'));
  });
});

describe('list', () => {
  test('is chosen when the grid would shorten names', () => {
    expect(layOutTimetable(LECTURES, { target: SMALL_PHONE }).kind).toBe('list');
  });

  test('is not chosen when the grid shows as much', () => {
    expect(layOutTimetable(SCHOOL_DAY).kind).toBe('grid');
  });

  test('has the subject, period, start time and room of a class', () => {
    const [{ subjectLines, detailLines }] = layOutTimetable(SCHOOL_DAY, { layout: 'list' }).classes;

    expect(listTexts([...subjectLines, ...detailLines])).toEqual(['Math', '1', '09:00', 'Room 3']);
  });

  test('counts the classes that it has no space for', () => {
    const { classes, labels, unnamedCount } = layOutTimetable(
      { sessions: buildDaySessions(34) },
      { layout: 'list', target: SMALL_PHONE },
    );

    expect([classes.length, unnamedCount, labels.at(-1).text]).toEqual([28, 6, '+6 more']);
  });
});

test.each(['grid', 'list'])('the %s has no time or room when both are switched off', (layout) => {
  const { labels, classes } = layOutTimetable(SCHOOL_DAY, { layout, showsTimes: false, showsLocations: false });

  expect(listTexts([...labels, ...classes.flatMap(({ detailLines }) => detailLines)]).join()).not.toMatch(/:|Room/);
});

describe('rotation', () => {
  test('has both weeks on one picture', () => {
    const { badges, classes } = layOutTimetable({ ...SCHOOL_DAY, rotation: buildRotation() });

    expect([badges.map(({ line }) => line.text), classes.length]).toEqual([['A', 'B'], 6]);
  });

  test('has only the current week when all weeks do not fit', () => {
    const sessions = MONDAY_TO_FRIDAY.flatMap((weekday) => buildDaySessions(8, { weekday }));

    expect(buildPlan({ sessions, rotation: buildRotation({ length: 4 }) }, { today: '2027-03-24' }).rotationIndex).toBe(
      2,
    );
  });

  describe('of eight days', () => {
    const sessions = Array.from({ length: 8 }, (_, rotationIndex) =>
      buildSession({ rotationIndex, subject: 'Environmental Systems and Societies', periods: [0] }),
    );
    const { labels } = layOutTimetable(
      { ...SCHOOL_DAY, sessions, rotation: buildRotation({ unit: 'day', length: 8 }) },
      { layout: 'grid', target: SMALL_PHONE },
    );
    const headings = labels.filter(({ text }) => text.startsWith('Day'));

    test('has a column for each day', () => {
      expect(listTexts(headings)).toEqual([1, 2, 3, 4, 5, 6, 7, 8].map((number) => `Day ${number}`));
    });

    test('takes two bands when its names need the width', () => {
      expect(new Set(headings.map(({ y }) => y)).size).toBe(2);
    });
  });
});

describe('edges', () => {
  const FULL_DAY = { sessions: buildDaySessions(12) };

  test('stop before a name would vanish', () => {
    const plan = buildPlan(FULL_DAY, { layout: 'grid', cardTopPercent: 45 });

    expect(findEdgeLimits(plan).cardBottomPercent).toEqual({ min: 73, max: 88 });
  });

  test('move apart when they were stored for a lighter timetable', () => {
    const { input } = buildPlan(FULL_DAY, { layout: 'grid', cardTopPercent: 45, cardBottomPercent: 65 });

    expect(input).toMatchObject({ cardTopPercent: 45, cardBottomPercent: 73 });
  });
});
