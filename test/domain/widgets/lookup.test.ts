import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { WIDGET_CASES } from '@test/fixtures/widget-cases';
import { buildCaseSnapshots } from '@test/fixtures/widget-snapshots';

import { findWidgetState } from '@/domain/widgets/lookup';
import { selectVisibleRows } from '@/domain/widgets/row-states';
import { formatCount } from '@/domain/widgets/widget-state';

const CASE_FILE_PATH = join(__dirname, '../../fixtures/widget-cases.generated.json');

function createOffsetGetter(timeZone) {
  // The Swedish format, `2027-03-10 11:32:00`, parses as a date.
  const formatter = new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'medium' });
  return (instantMs) => Date.parse(`${formatter.format(instantMs)}Z`) - instantMs;
}

function summarizeState({ timetable, entry, rows, scheduleRows, boardRows, week, blocks, ...fields }) {
  const visible = selectVisibleRows(scheduleRows, 2);
  const moreText = formatCount(timetable.labels.moreCount, visible.hiddenCount);
  return {
    ...fields,
    timetableId: timetable.id,
    phase: entry.phase,
    heading: entry.heading,
    title: entry.title,
    timeText: entry.timeText,
    dayText: entry.dayText,
    rowStatuses: rows.map(({ status }) => status),
    boardSubjects: boardRows.map(({ row }) => row.subject),
    boardStatusTexts: boardRows.map(({ statusText }) => statusText),
    twoRowList: [...visible.rows.map(({ row }) => row.subject), moreText],
    weekHeading: week.heading,
    currentBlocks: blocks.filter(({ isCurrent }) => isCurrent).map(({ block }) => block.title),
  };
}

let currentContent;
let committedContent;

beforeAll(async () => {
  currentContent = { snapshots: await buildCaseSnapshots(), cases: WIDGET_CASES };
  if (process.env.UPDATE_WIDGET_CASES) writeFileSync(CASE_FILE_PATH, `${JSON.stringify(currentContent)}\n`);
  committedContent = JSON.parse(readFileSync(CASE_FILE_PATH, 'utf8'));
});

test('the case file is current (regenerate: UPDATE_WIDGET_CASES=1 npx jest test/domain/widgets/lookup)', () => {
  expect(committedContent).toEqual(currentContent);
});

test.each(WIDGET_CASES.filter(({ snapshot }) => snapshot !== 'version1'))('$name', (lookupCase) => {
  const { snapshot, timetableId, timeZone, instantMs, expected } = lookupCase;
  const query = { timetableId, instantMs, getOffsetMs: createOffsetGetter(timeZone) };

  const state = findWidgetState(committedContent.snapshots[snapshot], query);

  expect({ summary: state && summarizeState(state) }).toMatchObject({ summary: expected });
});
