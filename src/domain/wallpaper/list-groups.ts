import type { Occurrence } from '@/domain/schedule/types';
import { describePatternColumn, describeRotationWeek } from '@/domain/text/rotation-text';

import type { SceneOptions } from './scene-timetable';

/** A text that is not shown is empty. */
export type ListRow = { periodNumber: string; time: string; subject: string; location: string; color: string };

/** The classes of one day. The first day of each week has a `weekName` when the list has several weeks. */
export type ListGroup = { weekName: string | null; dayName: string; rows: ListRow[]; omittedCount: number };

function createRow({ periodSpan, startMin, subject, location, color }: Occurrence, options: SceneOptions): ListRow {
  const { schedule, showsTimes, showsLocations, localizer } = options;
  return {
    periodNumber:
      periodSpan && !schedule.prefersHourRows ? String(periodSpan.firstIndex + schedule.firstPeriodNumber) : '',
    time: showsTimes ? localizer.formatTime(startMin) : '',
    subject,
    location: showsLocations ? location : '',
    color,
  };
}

/** Returns a group for each day that has a class. */
export function listGroups(options: SceneOptions): ListGroup[] {
  const { schedule, pages, localizer } = options;
  return pages.flatMap(({ rotationIndex, columns }) =>
    columns
      .filter(({ occurrences }) => occurrences.length > 0)
      .map((column, index) => ({
        weekName: pages.length > 1 && index === 0 ? describeRotationWeek(schedule, rotationIndex, localizer) : null,
        dayName: describePatternColumn(schedule, column, 'short', localizer),
        rows: column.occurrences.map((occurrence) => createRow(occurrence, options)),
        omittedCount: 0,
      })),
  );
}

/** Shortens `group` to `lineCount` lines, of which the last one counts the omitted classes. */
export function limitGroup(group: ListGroup, lineCount: number): ListGroup {
  if (group.rows.length <= lineCount) return group;
  return { ...group, rows: group.rows.slice(0, lineCount - 1), omittedCount: group.rows.length - lineCount + 1 };
}

export function countGroupLines({ rows, omittedCount }: ListGroup): number {
  return rows.length + Math.min(1, omittedCount);
}

/** A row without a time keeps its number. */
export function removePeriodNumbers(group: ListGroup): ListGroup {
  return { ...group, rows: group.rows.map((row) => (row.time === '' ? row : { ...row, periodNumber: '' })) };
}
