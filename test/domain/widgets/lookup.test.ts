import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { WIDGET_CASES } from '@test/fixtures/widget-cases';
import { buildCaseSnapshots } from '@test/fixtures/widget-snapshots';

import { findNextChangeMs, findWidgetState } from '@/domain/widgets/lookup';

const CASE_FILE_PATH = join(__dirname, '../../fixtures/widget-cases.generated.json');

function createOffsetGetter(timeZone) {
  // The Swedish format, `2027-03-10 11:32:00`, parses as a date.
  const formatter = new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'medium' });
  return (instantMs) => Date.parse(`${formatter.format(instantMs)}Z`) - instantMs;
}

function summarizeState({ timetable, dateText, entry, rows, boardRows, week }) {
  return {
    timetableId: timetable.id,
    dateText,
    phase: entry.phase,
    heading: entry.heading,
    title: entry.title,
    timeText: entry.timeText,
    dayText: entry.dayText,
    rowStatuses: rows.map(({ status }) => status),
    boardSubjects: boardRows.map(({ row }) => row.subject),
    boardStatusTexts: boardRows.map(({ statusText }) => statusText),
    weekHeading: week.heading,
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

test.each(WIDGET_CASES.map(({ name }, index) => [name, index]))('%s', (_name, index) => {
  const {
    snapshot: snapshotName,
    timetableId,
    timeZone,
    instantMs,
    expected,
    nextChangeMs,
  } = committedContent.cases[index];
  const snapshot = committedContent.snapshots[snapshotName];
  const query = { timetableId, instantMs, getOffsetMs: createOffsetGetter(timeZone) };

  const state = findWidgetState(snapshot, query);

  expect(state && summarizeState(state)).toEqual(expected);
  expect(findNextChangeMs(snapshot, query)).toBe(nextChangeMs);
});
