import { buildLocalizer } from '@test/support/builders';

import { createGridTimetable } from '@/domain/import/spreadsheet/grid-timetable';
import { parseGrid } from '@/domain/import/spreadsheet/parse-grid';
import { timetableDraftSchema } from '@/domain/timetable/timetable-draft';

const { formatTimeRange, formatWeekday } = buildLocalizer();

/** Imports `lines`. `completeGrid` supplies the times that the grid lacks. A class reads `Mon 09:00–09:50 Math`. */
export function importGrid(lines, completeGrid = (grid) => grid) {
  const parseResult = parseGrid(lines.join('\n'));
  if (!parseResult.ok) return { error: parseResult.error };
  const result = createGridTimetable(completeGrid(parseResult.value), { fileName: null, defaultName: 'Imported' });
  if (!result.ok) return { error: result.error };
  const { sessions, periods } = timetableDraftSchema.parse(result.value.draft);
  return {
    sessions,
    notices: result.value.notices,
    periods: periods.map(formatTimeRange),
    classes: sessions.map(
      (session) => `${formatWeekday(session.weekday, 'short')} ${formatTimeRange(session)} ${session.subject}`,
    ),
  };
}
