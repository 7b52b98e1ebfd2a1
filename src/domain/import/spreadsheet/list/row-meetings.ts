import { memoize } from '@/domain/common/memoize';
import { fillEmptyTexts } from '@/domain/import/spreadsheet/table/table';
import {
  type BareNumberUnit,
  inferBareNumberUnit,
  parseTimeLabel,
} from '@/domain/import/spreadsheet/values/time-label';
import { WEEKDAYS } from '@/domain/time/date';

import type { ClassList, ColumnRole, ListColumn } from './class-list';
import { EMPTY_MEETING, type Meeting, mergeMeetings, parseMeetings } from './meeting';

/** A start precedes its end, as `mergeMeetings` requires. */
const MEETING_ROLES = ['day', 'period', 'time', 'end'] as const;

function parseCell(cell: string, role: ColumnRole, bareNumberUnit: BareNumberUnit): Meeting[] {
  if (role === 'day' && /^\d\d?$/.test(cell)) {
    const weekday = WEEKDAYS[Number(cell) - 1];
    return weekday ? [{ ...EMPTY_MEETING, weekdays: [weekday] }] : [];
  }
  // In a period column, `1/2` is not a date and `一` is not Monday.
  const label = role === 'period' ? parseTimeLabel(cell, 'period') : null;
  return label?.span && label.words.length === 0
    ? [{ ...EMPTY_MEETING, ...label }]
    : parseMeetings(cell, bareNumberUnit);
}

/** A list that never repeats a day in consecutive rows writes it only in the first row of that day. */
function fillDayColumn({ cells }: ListColumn): string[] {
  const days = cells.filter(Boolean);
  return days.length < 2 || days.some((day, index) => day === days[index - 1]) ? cells : fillEmptyTexts(cells);
}

/** The rows are in any order, so the lowest number decides between periods and hours. */
function inferListUnit(column: ListColumn | undefined): BareNumberUnit {
  const cells = [...new Set(column?.cells)].filter((cell) => /^\d/.test(cell));
  return inferBareNumberUnit(
    cells.sort((first, second) => parseInt(first) - parseInt(second)),
    column?.heading ?? '',
  );
}

export function hasDay({ weekdays, dates, rotationDay }: Meeting): boolean {
  const isSingleDate = new Set(dates.map(({ text }) => text)).size === 1;
  return dates.length <= 2 && (weekdays.length > 0 || rotationDay !== undefined || isSingleDate);
}

/** Combines the meetings of the cells of a row. The lines of several cells pair up in order. */
function pairMeetings(lists: readonly Meeting[][]): Meeting[] {
  // Cells that each have a weekday and a time are separate meetings.
  const isWhole = ([meeting]: Meeting[]): boolean =>
    meeting!.weekdays.length > 0 && (meeting!.times.length === 2 || meeting!.span !== undefined);
  const pairedLists = [lists.filter(isWhole).flat(), ...lists.filter((list) => !isWhole(list))].filter(
    ({ length }) => length > 0,
  );
  const meetingCount = Math.max(0, ...pairedLists.map(({ length }) => length));
  return Array.from({ length: meetingCount }, (_, index) =>
    mergeMeetings(pairedLists.map((list) => list[index] ?? list[0]!)),
  );
}

/** Returns a function that combines the day and time columns of a row. */
export function createMeetingReader(
  { columns }: ClassList,
  roles: readonly ColumnRole[],
): (rowIndex: number) => Meeting[] {
  const timeUnit = inferListUnit(columns[roles.indexOf('time')]);
  const readers = MEETING_ROLES.flatMap((role) =>
    columns
      .filter((_, index) => roles[index] === role)
      .map((column) => {
        const parseText = memoize((cell: string) => parseCell(cell, role, role === 'period' ? 'period' : timeUnit));
        const [firstMeeting] = parseText(column.cells.find(Boolean) ?? '');
        const hasOnlyDays =
          role === 'day' && !column.isWeekdayColumn && firstMeeting?.times.length === 0 && !firstMeeting.span;
        return { isEnd: role === 'end', parseText, cells: hasOnlyDays ? fillDayColumn(column) : column.cells };
      }),
  );

  return (rowIndex) => {
    const lists: Meeting[][] = [];
    for (const { isEnd, cells, parseText } of readers) {
      const cell = cells[rowIndex]!;
      const meetings = parseText(cell);
      const isEndWithoutStart =
        isEnd && meetings[0]?.times.length === 1 && lists.every(([meeting]) => meeting!.times.length === 0);
      if (meetings.length > 0 && !isEndWithoutStart) lists.push(meetings);
      else if (cell !== '') lists.push([{ ...EMPTY_MEETING, words: [cell] }]);
    }
    return pairMeetings(lists);
  };
}
