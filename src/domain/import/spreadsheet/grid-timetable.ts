import type { Result } from '@/domain/common/result';
import type { ClassCandidate } from '@/domain/import/class-candidate';
import { createImportedTimetable, type ImportedTimetable, type NameSources } from '@/domain/import/imported-timetable';
import { createNoticeList } from '@/domain/import/notice-list';
import { getEndMin, type TimeRange } from '@/domain/time/minutes';
import { MAX_DURATION_MIN, MAX_PERIOD_COUNT } from '@/domain/timetable/limits';

import { resolveEndMin, resolveNearestMin } from './clock-time';
import type { GridError } from './grid-error';
import type { ParsedGrid } from './parse-grid';
import { listTimedRows, type TimedRow } from './row-times';

/** Unnumbered rows that are all this short are a time axis, on which one class fills several rows. */
const MAX_AXIS_ROW_MIN = 30;

/** Returns the rows as periods that keep the grid's numbering, or no periods when that is impossible. */
function listPeriods(rows: readonly TimedRow[]): TimeRange[] {
  const isNumbered = rows.some(({ span }) => span);
  const periodRows = rows
    .filter(({ span, isBreak }) => (isNumbered ? span && span.first > 0 && span.first === span.last : !isBreak))
    .filter((row, index, sortedRows) => row.startMin !== sortedRows[index - 1]?.startMin);
  const periods = periodRows.map(({ startMin, durationMin }) => ({ startMin, durationMin }));
  const arePeriods = isNumbered
    ? periodRows.every(({ span }, index) => span?.first === index + 1)
    : periods.some(({ durationMin }) => durationMin > MAX_AXIS_ROW_MIN);
  return arePeriods && periods.length <= MAX_PERIOD_COUNT ? periods : [];
}

function listCandidates(row: TimedRow): ClassCandidate[] {
  return row.classes.map(({ times: [start, end], ...fields }) => {
    const range: TimeRange = { startMin: row.startMin, durationMin: row.durationMin };
    if (start && end) {
      range.startMin = resolveNearestMin(start, row.startMin);
      range.durationMin = resolveEndMin(end, range.startMin) - range.startMin;
    }
    return { ...fields, ...range };
  });
}

/** Joins a class that is repeated in consecutive rows. `candidates` must be in time order. */
function mergeAdjacentCandidates(candidates: readonly ClassCandidate[]): ClassCandidate[] {
  const mergedCandidates: ClassCandidate[] = [];
  for (const candidate of candidates) {
    const previousCandidate = mergedCandidates.filter(({ weekday }) => weekday === candidate.weekday).at(-1);
    const continuesPrevious =
      previousCandidate &&
      (['subject', 'location', 'teacher'] as const).every((field) => previousCandidate[field] === candidate[field]) &&
      getEndMin(previousCandidate) === candidate.startMin &&
      previousCandidate.durationMin + candidate.durationMin <= MAX_DURATION_MIN;
    if (continuesPrevious) previousCandidate.durationMin += candidate.durationMin;
    else mergedCandidates.push({ ...candidate });
  }
  return mergedCandidates;
}

/** Converts a `grid` for which `findMissingInput` returns null. */
export function createGridTimetable(
  grid: ParsedGrid,
  names: Omit<NameSources, 'title'>,
): Result<ImportedTimetable, GridError> {
  const rows = listTimedRows(grid);
  const periods = listPeriods(rows);
  const cellCandidates = rows.flatMap(listCandidates);
  const candidates = periods.length > 0 ? cellCandidates : mergeAdjacentCandidates(cellCandidates);
  const noticeList = createNoticeList();
  for (const text of grid.omittedTexts) noticeList.addNotice('unreadable', text);
  const result = createImportedTimetable({ ...names, title: null, periods, candidates }, noticeList);
  if (result.ok) return result;
  if (result.error.code === 'tooManyClasses') return { ok: false, error: result.error };
  return { ok: false, error: { code: 'noValidClasses', value: candidates[0]?.subject ?? '' } };
}
