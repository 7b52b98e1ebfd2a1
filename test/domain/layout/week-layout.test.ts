import { buildBellSchedule, buildLocalizer, buildSchedule, buildSession, parseTime } from '@test/support/builders';
import fc from 'fast-check';

import { enlargeShortBlocks } from '@/domain/layout/short-blocks';
import { computeWeekLayout, getBlockCaption, getRowLabel } from '@/domain/layout/week-layout';
import { resolvePattern } from '@/domain/schedule/resolve-pattern';

const USUAL_BELLS = buildBellSchedule(['09:00-09:50', '10:00-10:50', '11:00-11:50', '13:00-13:50']);
const LATE_MONDAY = buildBellSchedule(['10:30-11:10', '11:10-11:50', '12:40-13:20', null], {
  id: 'late',
  weekdays: [1],
});
const localizer = buildLocalizer();

function buildClass(time, durationMin = 50, weekday = 1) {
  return buildSession({ startMin: parseTime(time), durationMin, weekday });
}

function layOutWeek(sessions, bellSchedules, options) {
  const schedule = buildSchedule({ sessions, bellSchedules });
  return computeWeekLayout(schedule, resolvePattern(schedule, '2027-03-10')[0].columns, options);
}

function listRowKinds(...parameters) {
  return layOutWeek(...parameters).rows.map(({ kind }) => kind);
}

function listPairs(items) {
  return items.flatMap((first, index) => items.slice(index + 1).map((second) => [first, second]));
}

function areBlocksOverlapping([first, second]) {
  const getOverlap = (start, size) =>
    Math.min(first[start] + first[size], second[start] + second[size]) - Math.max(first[start], second[start]);
  return getOverlap('left', 'width') > 1e-9 && getOverlap('top', 'height') > 1e-9;
}

describe('hour rows', () => {
  const listHours = (sessions) =>
    layOutWeek(sessions, []).rows.map((row) => (row.kind === 'break' ? 'break' : row.startMin / 60));

  test('cover a school day for a single class', () => {
    expect(listHours([buildClass('14:00')])).toEqual([9, 10, 11, 12, 13, 14, 15]);
  });

  test('grow to a 06:30 class', () => {
    expect(listHours([buildClass('06:30')])[0]).toBe(6);
  });

  test('collapse the empty hours before a 21:00 class', () => {
    expect(listHours([buildClass('09:00', 300), buildClass('21:00', 90)])).toEqual([
      9,
      10,
      11,
      12,
      13,
      'break',
      21,
      22,
    ]);
  });

  test('pad the morning of a timetable with an early and a late class', () => {
    expect(listHours([buildClass('08:00'), buildClass('21:00')])).toEqual([8, 9, 10, 11, 12, 13, 'break', 21]);
  });

  test('keep a single empty hour', () => {
    expect(listRowKinds([buildClass('09:00'), buildClass('11:00')], [])).not.toContain('break');
  });

  test('position a block in proportion to its minutes', () => {
    const [block] = layOutWeek([buildClass('09:30', 90)], []).blocks;

    expect(block).toMatchObject({ top: expect.closeTo(0.5 / 7), height: expect.closeTo(1.5 / 7) });
  });
});

describe('period rows', () => {
  test('a double period spans two rows', () => {
    expect(layOutWeek([buildClass('10:00', 110)], [USUAL_BELLS]).blocks[0]).toMatchObject({ top: 0.25, height: 0.5 });
  });

  test('a single period does not stretch over the whole grid', () => {
    expect(layOutWeek([buildClass('09:00')], [buildBellSchedule(['09:00-09:50'])]).blocks[0].height).toBe(0.25);
  });

  test('a club at lunch gets its own row', () => {
    expect(listRowKinds([buildClass('12:10', 30)], [USUAL_BELLS])).toEqual([
      'period',
      'period',
      'period',
      'extra',
      'period',
    ]);
  });

  test('an evening class gets a row after a break', () => {
    expect(listRowKinds([buildClass('19:00', 90)], [USUAL_BELLS]).slice(-2)).toEqual(['break', 'extra']);
  });

  test('a class that overruns its period by five minutes adds no row', () => {
    expect(listRowKinds([buildClass('09:00', 55)], [USUAL_BELLS])).toHaveLength(4);
  });
});

describe('the lunch gap', () => {
  test('is a break between its periods', () => {
    expect(listRowKinds([buildClass('09:00')], [USUAL_BELLS], { showsLunchGap: true })).toEqual([
      'period',
      'period',
      'period',
      'break',
      'period',
    ]);
  });

  test('is absent when all gaps are equally long', () => {
    const bells = buildBellSchedule(['09:00-10:00', '10:30-11:30', '12:00-13:00']);

    expect(listRowKinds([buildClass('09:00')], [bells], { showsLunchGap: true })).not.toContain('break');
  });
});

describe('a day with other bell times', () => {
  const BELLS = [USUAL_BELLS, LATE_MONDAY];

  test('keeps a class in the row of its period', () => {
    expect(layOutWeek([buildSession({ periods: [1] })], BELLS).blocks[0]).toMatchObject({ top: 0.25, height: 0.25 });
  });

  test('prints its times in its blocks only', () => {
    const { blocks } = layOutWeek([buildSession({ periods: [0] }), buildSession({ periods: [0], weekday: 2 })], BELLS);

    expect(blocks.map((block) => getBlockCaption(block, localizer))).toEqual(['10:30', '']);
  });

  test('lines a club up with the same club on other days', () => {
    const [monday, tuesday] = layOutWeek([buildClass('08:00', 45), buildClass('08:00', 45, 2)], BELLS).blocks;

    expect(monday).toMatchObject({ top: tuesday.top, height: tuesday.height });
  });

  test('stacks two clubs before a late start above the first period', () => {
    const sessions = [buildClass('08:10', 40), buildClass('09:30'), buildSession({ periods: [0] })];

    expect(layOutWeek(sessions, BELLS).blocks.map(({ width }) => width)).toEqual([0.2, 0.2, 0.2]);
  });

  test('labels no row with a time at which nothing starts', () => {
    expect(getRowLabel(layOutWeek([buildClass('09:30')], BELLS).rows[0], localizer)).toEqual({});
  });

  test('gives hour rows and period numbers when a period in the middle is not held', () => {
    const blockDay = buildBellSchedule(['09:00-10:30', null, '10:40-12:10', null], { id: 'block', weekdays: [1] });
    const { rows, blocks } = layOutWeek([buildSession({ periods: [2] })], [USUAL_BELLS, blockDay]);

    expect([rows[0].kind, getBlockCaption(blocks[0], localizer)]).toEqual(['hour', 'P3 · 10:40']);
  });

  test('draws a club beside the period that it collides with', () => {
    const { blocks } = layOutWeek([buildSession({ periods: [2] }), buildClass('12:10', 45)], BELLS);

    expect(blocks).toMatchObject([
      { left: 0, width: 0.1 },
      { left: 0.1, width: 0.1 },
    ]);
  });
});

describe('enlargeShortBlocks', () => {
  const HOUR = 1 / 7;
  const listHourSpans = ({ blocks }) =>
    blocks.map(({ top, height }) => [top, top + height].map((edge) => Math.round((edge / HOUR) * 100) / 100));

  test('takes the height of a homeroom from the empty time before it', () => {
    const layout = layOutWeek([buildClass('08:40', 20), buildClass('09:00', 60)], []);

    expect(listHourSpans(enlargeShortBlocks(layout, HOUR / 2))).toEqual([
      [0.5, 1],
      [1, 2],
    ]);
  });

  test('takes height from the next class when no time is empty', () => {
    const layout = layOutWeek([buildClass('09:00', 60), buildClass('10:00', 6), buildClass('10:06', 114)], []);

    expect(listHourSpans(enlargeShortBlocks(layout, HOUR / 2))).toEqual([
      [0, 1],
      [1, 1.5],
      [1.5, 3],
    ]);
  });

  test('takes the preferred height from empty time only', () => {
    const layout = layOutWeek([buildClass('09:00', 30), buildClass('09:45', 30)], []);

    expect(listHourSpans(enlargeShortBlocks(layout, HOUR / 2, () => HOUR))).toEqual([
      [0, 0.75],
      [0.75, 1.75],
    ]);
  });
});

describe('any week', () => {
  const session = fc
    .record({ startMin: fc.integer({ min: 0, max: 1435 }), durationMin: fc.integer({ min: 5, max: 300 }) })
    .map(({ startMin, durationMin }) =>
      buildSession({ startMin, durationMin: Math.min(durationMin, 1440 - startMin) }),
    );
  const anyLayout = fc
    .tuple(fc.array(session), fc.constantFrom([], [USUAL_BELLS], [USUAL_BELLS, LATE_MONDAY]))
    .map(([sessions, bellSchedules]) => layOutWeek(sessions, bellSchedules));
  const checkLayouts = (check) => fc.assert(fc.property(anyLayout, check), { seed: 1, numRuns: 500 });

  test('has blocks of positive height within the grid', () => {
    checkLayouts(({ blocks }) => {
      expect(blocks.filter(({ top, height }) => !(top >= 0 && height > 0 && top + height < 1 + 1e-9))).toEqual([]);
    });
  });

  test('has no block that covers another', () => {
    checkLayouts(({ blocks }) => {
      expect(listPairs(blocks).filter(areBlocksOverlapping)).toEqual([]);
    });
  });

  test('has enlarged blocks that stay within the grid and apart', () => {
    checkLayouts((layout) => {
      const { blocks } = enlargeShortBlocks(layout, 0.08, () => 0.15);
      expect(
        blocks.filter(({ top, height }) => top < -1e-9 || height < 0.08 - 1e-9 || top + height > 1 + 1e-9),
      ).toEqual([]);
      expect(listPairs(blocks).filter(areBlocksOverlapping)).toEqual([]);
    });
  });
});
