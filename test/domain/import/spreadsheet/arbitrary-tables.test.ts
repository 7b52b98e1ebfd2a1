import fc from 'fast-check';

import { isScheduleConsistent } from '@/domain/schedule/consistency';

import { importLines, TODAY } from './import-table';

const HEADERS = [
  ',Mon,Tue,Wed',
  'Time,Week,Mon,Tue',
  ',Day 1,Day 2,Mon',
  'Time,Day,Subject,Weeks',
  'Period,Date,Subject,Room',
];
const LABELS = ['9:00-9:50', '10:00', '1', '2', ''];
const CELLS = [
  '',
  'Art',
  'Art (B12)',
  'Art\nABC',
  'Wk B: Art',
  'Art (weeks 1-8)',
  'Mon',
  'Day 2',
  'A',
  'odd',
  '〃',
  'Lunch',
  '2027-03-02',
];
const ANSWERS = {
  group: { kind: 'all' },
  partRoles: {},
  firstWeekDate: TODAY,
  rotationIndex: 1,
  periods: [540, 600].map((startMin) => ({ startMin, durationMin: 50 })),
  durationMin: 50,
};

test('any table gives a consistent schedule, a question or an error', () => {
  const cell = fc.constantFrom(...CELLS);
  const row = fc.tuple(fc.constantFrom(...LABELS), cell, cell, cell).map((cells) => `"${cells.join('","')}"`);
  const property = fc.property(fc.constantFrom(...HEADERS), fc.array(row, { maxLength: 4 }), (header, rows) => {
    const { schedule, question, error } = importLines([header, ...rows], ANSWERS);

    expect(schedule ? isScheduleConsistent(schedule) : (question ?? error)).toBeTruthy();
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
