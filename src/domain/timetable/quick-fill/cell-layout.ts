import isEqual from 'fast-deep-equal';

import type { GridBlock, GridRect, GridRow, WeekLayout } from '@/domain/layout/week-layout';
import type { DayType } from '@/domain/schedule/recurrence';
import { listUsualOccurrences } from '@/domain/schedule/session-occurrences';
import { getUsualPeriods, getWeekdayPeriods } from '@/domain/schedule/session-time';
import type { RepeatingSession, Schedule } from '@/domain/schedule/types';
import type { Localizer } from '@/domain/text/localizer';
import { getRotationSymbol } from '@/domain/text/rotation-text';
import type { IsoDate } from '@/domain/time/date';

import { listPeriodCells, type PeriodCell } from './period-cells';
import { countWeeks, listWeekIndexes } from './slots';

export type PlacedCell = PeriodCell & { rect: GridRect; columnIndex: number; showsTime: boolean };

const MIN_ROW_COUNT = 4;
/** A row of the minimum height has space for the classes of this many weeks. */
const WEEKS_PER_ROW = 2;

/** A row is labelled with the first time that any bell schedule has for its period. */
function listRows(schedule: Schedule, weight: number, totalWeight: number): GridRow[] {
  return getUsualPeriods(schedule).map((_, periodIndex) => ({
    kind: 'period',
    startMin: 0,
    durationMin: 0,
    ...schedule.bellSchedules.find(({ periods }) => periods[periodIndex])?.periods[periodIndex],
    periodIndex,
    periodNumber: periodIndex + schedule.firstPeriodNumber,
    weight,
    top: (periodIndex * weight) / totalWeight,
    height: weight / totalWeight,
  }));
}

/** Returns the text of a cell whose day does not hold its period. */
export function describeUnheldCell(
  { isHeldOnSomeDates }: Pick<PeriodCell, 'isHeldOnSomeDates'>,
  { translate }: Localizer,
): string {
  return translate(isHeldOnSomeDates ? 'quickFill.someDates' : 'periods.notHeld');
}

/** Returns the second line: that the period is not held, the weeks in a cell of every week, or the location. */
export function describeCellSession(
  schedule: Schedule,
  cell: PeriodCell,
  session: RepeatingSession,
  localizer: Localizer,
): string {
  if (cell.range === null) return describeUnheldCell(cell, localizer);
  const weekIndexes = listWeekIndexes(schedule, session.recurrence);
  if (cell.slot.rotationIndex !== null || weekIndexes.length === countWeeks(schedule)) return session.location;
  const letter = weekIndexes.map((index) => getRotationSymbol(schedule, index)).join('/');
  return localizer.translate('common.rotationWeek', { letter });
}

/** Stacks the classes of `cell`. Each is cut to the cell's period, which is what a tap replaces. */
function listBlocks(schedule: Schedule, cell: PlacedCell, row: GridRow, localizer: Localizer): GridBlock[] {
  const { rect, range, sessions, columnIndex } = cell;
  const height = rect.height / sessions.length;
  return sessions.flatMap((session, index) => {
    const { startMin: periodStartMin, durationMin } = range ?? row;
    const startMin = session.time.kind === 'clock' ? Math.max(session.time.startMin, periodStartMin) : periodStartMin;
    return listUsualOccurrences({ ...session, time: { kind: 'clock', startMin, durationMin } }, []).map(
      (occurrence): GridBlock => ({
        ...rect,
        top: rect.top + index * height,
        height,
        columnIndex,
        showsTime: range !== null && (cell.showsTime || session.time.kind === 'clock'),
        periodNumber: null,
        occurrence: {
          ...occurrence,
          location: describeCellSession(schedule, cell, session, localizer),
          status: range ? 'usual' : 'suspended',
        },
      }),
    );
  });
}

/** Unlike `computeWeekLayout`, this has a row for each period index, whatever the times of each day are. */
export function computeEmptyLayout(schedule: Schedule, days: DayType[]): WeekLayout {
  const showsEveryWeek = days.some(({ rotationIndex }) => rotationIndex === null);
  const rowWeight = showsEveryWeek ? Math.max(1, countWeeks(schedule) / WEEKS_PER_ROW) : 1;
  const totalWeight = Math.max(MIN_ROW_COUNT, getUsualPeriods(schedule).length * rowWeight);
  const rows = listRows(schedule, rowWeight, totalWeight);
  const width = 1 / days.length;
  const columns = days.map((day, index) => ({
    periods: getWeekdayPeriods(schedule, day.weekday),
    occurrences: [],
    left: index * width,
    width,
  }));
  return { columns, rows, blocks: [], totalWeight };
}

/** Places the cells, and the classes that they have around `today`, on the empty layout. */
export function computeCellLayout(
  schedule: Schedule,
  days: DayType[],
  today: IsoDate,
  localizer: Localizer,
): { cells: PlacedCell[]; blocks: GridBlock[] } {
  const { columns, rows } = computeEmptyLayout(schedule, days);
  const cells = days.flatMap((day, columnIndex) => {
    const { left, width, periods } = columns[columnIndex]!;
    const showsTime = periods.some((period, index) => period && !isEqual(period, getUsualPeriods(schedule)[index]));
    return listPeriodCells(schedule, day, today).map((cell, rowIndex): PlacedCell => {
      const { top, height } = rows[rowIndex]!;
      return { ...cell, rect: { left, top, width, height }, columnIndex, showsTime };
    });
  });
  const blocks = cells.flatMap((cell) => listBlocks(schedule, cell, rows[cell.slot.periodIndex]!, localizer));
  return { cells, blocks };
}
