import { buildSession } from '@test/support/builders';
import { getWidgetState } from '@test/support/widget-state';

const TWO_CLASSES = [
  buildSession({ startMin: 690, durationMin: 30 }),
  buildSession({ startMin: 840, durationMin: 60 }),
];

async function layOutMonday(sessions) {
  const { rows, template } = await getWidgetState({ sessions }, '2027-03-15T07:00');
  return { rows: rows.map(({ row }) => row), ticks: template.ticks };
}

test('the timeline runs from the full hour before the first class to the end of the last', async () => {
  const { rows, ticks } = await layOutMonday(TWO_CLASSES);

  expect(rows).toMatchObject([
    { left: 0.125, width: 0.125 },
    { left: 0.75, width: 0.25 },
  ]);
  expect(ticks.map(({ text, left }) => `${text}@${left}`)).toEqual(['11@0', '12@0.25', '13@0.5', '14@0.75']);
});

test('a long day has a tick every second hour', async () => {
  const { ticks } = await layOutMonday([buildSession({ startMin: 480 }), buildSession({ startMin: 1200 })]);

  expect(ticks.map(({ text }) => text)).toEqual(['8', '10', '12', '14', '16', '18', '20']);
});

test('arcs follow a 12-hour dial', async () => {
  expect((await layOutMonday(TWO_CLASSES)).rows).toMatchObject([
    { startAngle: 345, sweepAngle: 15 },
    { startAngle: 60, sweepAngle: 30 },
  ]);
});

test('colliding classes share the height of the timeline', async () => {
  const { rows } = await layOutMonday([buildSession(), buildSession({ date: '2027-03-15', startMin: 560 })]);

  expect(rows).toMatchObject([
    { top: 0, height: 0.5 },
    { top: 0.5, height: 0.5 },
  ]);
});
