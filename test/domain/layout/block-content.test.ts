import { buildLocalizer, buildSchedule, buildSession } from '@test/support/builders';

import { fitBlockContent, getBlockColors, listLegibleBlocks } from '@/domain/layout/block-content';
import { CLASS_COLORS, getContrastRatio } from '@/domain/layout/color';
import { listDatedColumns } from '@/domain/layout/dated-week';
import { computeWeekLayout } from '@/domain/layout/week-layout';
import { DARK_COLORS, LIGHT_COLORS } from '@/ui/theme/tokens';

const MONDAY = '2027-03-08';
const GRID_SIZE = { width: 351, height: 450 };
const localizer = buildLocalizer();

function fitContent(sessionFields, override = {}) {
  const schedule = buildSchedule({
    sessions: [buildSession({ ...sessionFields, overrides: [{ date: MONDAY, ...override }] })],
  });
  const [block] = listLegibleBlocks(computeWeekLayout(schedule, listDatedColumns(schedule, MONDAY)), GRID_SIZE.height);
  return fitBlockContent(block, { gridSize: GRID_SIZE, fontScale: 1, localizer });
}

test.each([
  ['a usual class', {}, {}, []],
  ['another room', {}, { location: 'Library' }, ['changed']],
  ['a dated note', {}, { note: 'Bring a ruler' }, ['note']],
  ['a one-date class', { date: MONDAY }, {}, ['added']],
])('marks %s', (_, sessionFields, override, expectedMarks) => {
  expect(fitContent(sessionFields, override).marks).toEqual(expectedMarks);
});

test.each([
  ['a one-date class', { date: MONDAY, startMin: 615 }, {}],
  ['a class at another time', {}, { time: { kind: 'clock', startMin: 615, durationMin: 50 } }],
])('prints the start of %s', (_, sessionFields, override) => {
  expect(fitContent(sessionFields, override).caption.lines).toEqual(['10:15']);
});

test('labels a test', () => {
  expect(fitContent({}, { isTest: true })).toMatchObject({ testLabel: { lines: ['Test'] }, marks: [] });
});

test('marks a test with an icon when its block has no space for the label', () => {
  expect(fitContent({ durationMin: 10 }, { isTest: true })).toMatchObject({ testLabel: null, marks: ['test'] });
});

test('replaces the room of a cancelled class', () => {
  expect(fitContent({}, { isCancelled: true }).location.lines).toEqual(['Cancelled']);
});

test('names a class of five minutes and its room', () => {
  expect(fitContent({ durationMin: 5 })).toMatchObject({
    subject: { lines: ['Math'] },
    location: { lines: ['Room 3'] },
  });
});

test.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('faded text has a contrast of 4.5 in %s mode', (_, colors) => {
  const blockColors = CLASS_COLORS.map((color) => getBlockColors({ status: 'suspended', color }, colors));

  expect(blockColors.filter(({ fill, text }) => getContrastRatio(fill, text) < 4.5)).toEqual([]);
});
