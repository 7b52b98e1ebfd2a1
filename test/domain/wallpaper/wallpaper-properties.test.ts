import { buildRotation, buildSession } from '@test/support/builders';
import { buildPlan, buildTarget } from '@test/support/wallpaper';
import fc from 'fast-check';

import { measureText } from '@/domain/layout/measure-text';
import { createUsualBellSchedules } from '@/domain/schedule/session-time';
import { CONFIG_RANGES } from '@/domain/wallpaper/config';
import { listPageOccurrences } from '@/domain/wallpaper/pages';

const SUBJECTS = [
  'Introduction to Psychology',
  'Introduction to Sociology',
  'Introduction to Psychology Lab',
  'Introduction to Quantum Electrodynamics!',
  'Mathematics 1',
  'Mathematics 2',
  'Wirtschaftswissenschaften',
  'Wirtschaftsinformatik',
  '생명과학실험및실습1',
  '생명과학실험및실습2',
  'PE',
];
const PERIODS = Array.from({ length: 12 }, (_, index) => ({ startMin: 480 + index * 60, durationMin: 50 }));
const ANCHOR_FRACTIONS = { start: 0, middle: 0.5, end: 1 };

const anyClass = fc.record({
  subject: fc.constantFrom(...SUBJECTS),
  location: fc.constantFrom('', '204', 'Engineering Building 1002'),
  gapMin: fc.constantFrom(0, 0, 10, 25),
  durationMin: fc.constantFrom(5, 20, 50, 60),
});

function buildDay(classes, weekday, isInPeriods) {
  let endMin = 420;
  return classes.map(({ gapMin, ...fields }, index) => {
    const startMin = endMin + gapMin;
    endMin = startMin + fields.durationMin;
    return buildSession({ ...fields, weekday, startMin, periods: isInPeriods ? [index] : undefined });
  });
}

const anyTimetable = fc
  .record({
    days: fc.array(fc.array(anyClass, { minLength: 1, maxLength: 12, size: 'max' }), { minLength: 1, maxLength: 7 }),
    axis: fc.constantFrom('hours', 'periods', 'clockTimesOnPeriods'),
    rotation: fc.constantFrom(null, null, buildRotation(), buildRotation({ length: 4 })),
  })
  .map(({ days, axis, rotation }) => ({
    rotation,
    bellSchedules: axis === 'hours' ? [] : createUsualBellSchedules(PERIODS),
    sessions: days.flatMap((classes, index) => buildDay(classes, index + 1, axis === 'periods')),
  }));

const anyChoices = fc.record({
  cardTopPercent: fc.integer(CONFIG_RANGES.cardTopPercent),
  cardBottomPercent: fc.integer(CONFIG_RANGES.cardBottomPercent),
  layout: fc.constantFrom('auto', 'grid'),
  hasBigText: fc.boolean(),
});

function isInside({ text, weight, fontSize, anchor, x, y }, rect) {
  const width = measureText(text, weight) * fontSize;
  const left = x - width * ANCHOR_FRACTIONS[anchor];
  const margins = [
    left - rect.x,
    rect.x + rect.width - left - width,
    y - 0.71 * fontSize - rect.y,
    rect.y + rect.height - y,
  ];
  return margins.every((margin) => margin > -1e-6);
}

function listClassLines({ subjectLines, detailLines }) {
  return [...subjectLines, ...detailLines];
}

function listLines({ timetable: { labels, classes, badges }, bigText }) {
  return [...bigText, ...labels, ...classes.flatMap(listClassLines), ...badges.map(({ line }) => line)];
}

describe.each([
  ['phone', 640, 1136, 2],
  ['phone', 750, 1334, 2],
  ['phone', 1080, 2400, 2.625],
  ['phone', 1179, 2556, 3],
  ['phone', 1290, 2796, 3],
  ['tabletPortrait', 2048, 2732, 2],
  ['tabletLandscape', 1640, 2360, 2],
])('with up to 12 classes a day and any edges, a %s of %i × %i pixels', (...display) => {
  const target = buildTarget(...display);
  const plans = fc
    .sample(fc.tuple(anyTimetable, anyChoices), { seed: display[1], numRuns: 40 })
    .map(([timetable, choices]) => buildPlan(timetable, { ...choices, target }));
  const layouts = plans.map(({ layout }) => layout);

  test('names every class', () => {
    const namedCounts = layouts.map(
      ({ timetable }) => timetable.classes.filter(({ subjectLines }) => subjectLines.length > 0).length,
    );

    expect(namedCounts).toEqual(plans.map(({ input }) => listPageOccurrences(input.pages).length));
  });

  test('gives no two subjects the same text', () => {
    const getText = ({ subjectLines }) => subjectLines.map(({ text }) => text).join(' ');
    const confusedClasses = layouts.flatMap(({ timetable: { classes } }) => {
      const subjectsByText = new Map(classes.map((item) => [getText(item), item.subject]));
      return classes.filter((item) => subjectsByText.get(getText(item)) !== item.subject);
    });

    expect(confusedClasses).toEqual([]);
  });

  test('has no text below 10 pt', () => {
    const pointsPerUnit = target.pixelSize.width / display[3] / target.size.width;

    expect(layouts.flatMap(listLines).filter(({ fontSize }) => fontSize * pointsPerUnit < 10 - 1e-6)).toEqual([]);
  });

  test('has all text inside the safe area', () => {
    const safeArea = { x: 0, y: 0.3 * target.size.height, width: target.size.width, height: 0.58 * target.size.height };

    expect(layouts.flatMap(listLines).filter((line) => !isInside(line, safeArea))).toEqual([]);
  });

  test("has each class's text inside its block or row", () => {
    const classes = layouts.flatMap(({ timetable }) => timetable.classes);

    expect(classes.filter((item) => !listClassLines(item).every((line) => isInside(line, item.rect)))).toEqual([]);
  });

  test('has each label inside a panel', () => {
    const strayLabels = layouts.flatMap(({ timetable: { labels, panels } }) =>
      labels.filter((line) => !panels.some((panel) => isInside(line, panel))),
    );

    expect(strayLabels).toEqual([]);
  });
});
