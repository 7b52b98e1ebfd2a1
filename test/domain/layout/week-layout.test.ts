import { buildSessionDraft, parseTime } from '@test/support/builders';
import fc from 'fast-check';

import { listFreeCells } from '@/domain/layout/free-cells';
import { computeWeekLayout } from '@/domain/layout/week-layout';

const PERIODS = ['09:00', '10:00', '11:00', '13:00'].map((time) => ({ startMin: parseTime(time), durationMin: 50 }));

function buildClass(time, durationMin = 50, weekday = 1) {
  return buildSessionDraft({ startMin: parseTime(time), durationMin, weekday });
}

function listRowKinds(sessions, periods) {
  return computeWeekLayout(sessions, periods).rows.map(({ kind }) => kind);
}

describe('columns', () => {
  test.each([
    [1, [1, 2, 3, 4, 5]],
    [6, [1, 2, 3, 4, 5, 6]],
    [7, [1, 2, 3, 4, 5, 7]],
  ])('a class on weekday %i gives the columns %j', (weekday, expected) => {
    const { columns } = computeWeekLayout([buildClass('09:00', 50, weekday)], []);

    expect(columns.map((column) => column.weekday)).toEqual(expected);
  });
});

describe('hour rows', () => {
  const listHours = (sessions) =>
    computeWeekLayout(sessions, []).rows.map((row) => (row.kind === 'break' ? 'break' : row.startMin / 60));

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
    const [block] = computeWeekLayout([buildClass('09:30', 90)], []).blocks;

    expect(block).toMatchObject({ top: expect.closeTo(0.5 / 7), height: expect.closeTo(1.5 / 7) });
  });
});

describe('period rows', () => {
  test('a double period spans two rows', () => {
    expect(computeWeekLayout([buildClass('10:00', 110)], PERIODS).blocks[0]).toMatchObject({ top: 0.25, height: 0.5 });
  });

  test('a single period does not stretch over the whole grid', () => {
    expect(computeWeekLayout([buildClass('09:00')], PERIODS.slice(0, 1)).blocks[0].height).toBe(0.25);
  });

  test('a club at lunch gets its own row', () => {
    expect(listRowKinds([buildClass('12:10', 30)], PERIODS)).toEqual(['period', 'period', 'period', 'extra', 'period']);
  });

  test('an evening class gets a row after a break', () => {
    expect(listRowKinds([buildClass('19:00', 90)], PERIODS).slice(-2)).toEqual(['break', 'extra']);
  });

  test('a class that overruns its period by five minutes adds no row', () => {
    expect(listRowKinds([buildClass('09:00', 55)], PERIODS)).toHaveLength(PERIODS.length);
  });
});

test('every block has a positive height within the grid', () => {
  const session = fc
    .record({ startMin: fc.integer({ min: 0, max: 1435 }), durationMin: fc.integer({ min: 5, max: 300 }) })
    .map(({ startMin, durationMin }) =>
      buildSessionDraft({ startMin, durationMin: Math.min(durationMin, 1440 - startMin) }),
    );

  fc.assert(
    fc.property(fc.array(session), fc.subarray(PERIODS), (sessions, periods) => {
      const { blocks } = computeWeekLayout(sessions, periods);
      expect(blocks.filter(({ top, height }) => !(top >= 0 && height > 0 && top + height < 1 + 1e-9))).toEqual([]);
    }),
    { seed: 1, numRuns: 500 },
  );
});

describe('listFreeCells', () => {
  const listMondaySlots = (sessions, periods) =>
    listFreeCells(computeWeekLayout(sessions, periods))
      .map(({ slot }) => slot)
      .filter(({ weekday }) => weekday === 1);

  test('starts a partly occupied hour at the end of its class', () => {
    expect(listMondaySlots([buildClass('09:00', 75)], [])[0].startMin).toBe(parseTime('10:15'));
  });

  test('gives a free period its length', () => {
    expect(listMondaySlots([buildClass('09:00')], PERIODS)[0]).toEqual({ weekday: 1, ...PERIODS[1] });
  });
});
