import { buildLocalizer } from '@test/support/builders';

import { resolveTable } from '@/domain/import/spreadsheet/resolve-table';
import { createSpreadsheetTimetable } from '@/domain/import/spreadsheet/spreadsheet-timetable';
import { readDelimitedText } from '@/domain/import/spreadsheet/table/delimited-text';
import { runSteps } from '@/domain/import/steps';
import { resolveDay } from '@/domain/schedule/resolve-day';
import { getUsualPeriods } from '@/domain/schedule/session-time';
import { addDays, WEEKDAYS } from '@/domain/time/date';

/** A Monday. */
export const TODAY = '2027-03-01';

const { formatTimeRange, formatWeekday } = buildLocalizer();
const EMPTY_CELLS_ARE_FREE = { continuedSlotCounts: {} };

/** Returns the classes of the week of `monday`, each as `Mon 09:00–09:50 Math`. */
export function listClasses(schedule, monday = TODAY) {
  return WEEKDAYS.flatMap((weekday) =>
    resolveDay(schedule, addDays(monday, weekday - 1)).occurrences.map(
      (occurrence) => `${formatWeekday(weekday, 'short')} ${formatTimeRange(occurrence)} ${occurrence.subject}`,
    ),
  );
}

/** Returns the `error`, the open `question` or the timetable of a table that has been read. */
export function importTable(table, answers = {}) {
  if (!table.ok) return { error: table.error };
  const { value: content, question, error } = resolveTable(table.value, { ...EMPTY_CELLS_ARE_FREE, ...answers }, TODAY);
  if (!content) return { question, error };
  const result = runSteps(
    createSpreadsheetTimetable(content, { title: null, fileName: null, defaultName: 'Imported' }, TODAY),
  );
  if (!result.ok) return { error: result.error };

  const {
    draft: { schedule },
    notices,
  } = result.value;
  return {
    schedule,
    notices,
    sessions: schedule.sessions,
    locations: schedule.sessions.map(({ location }) => location).sort(),
    classes: listClasses(schedule),
    periods: getUsualPeriods(schedule).map(formatTimeRange),
    unusedTexts: notices.filter(({ reason }) => reason === 'unusedText').map(({ title }) => title),
  };
}

export function importLines(lines, answers) {
  return importTable(readDelimitedText(lines.join('\n')), answers);
}
