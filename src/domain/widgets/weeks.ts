import { getBlockTextColor } from '@/domain/layout/color';
import { getOpeningMonday, listDatedColumns } from '@/domain/layout/dated-week';
import { computeWeekLayout } from '@/domain/layout/week-layout';
import type { Schedule } from '@/domain/schedule/types';
import { getMonday, getWeekday, type IsoDate } from '@/domain/time/date';

import type { BuildContext } from './build-context';
import { createInternTable } from './intern-table';
import type { WidgetGrid, WidgetWeek } from './snapshot-format';

/** `weekIndexes` has one element per day of `context`. */
export function buildWeeks(
  schedule: Schedule,
  { dates, localizer }: BuildContext,
): { weekIndexes: number[]; weeks: WidgetWeek[]; grids: WidgetGrid[] } {
  const grids = createInternTable<WidgetGrid>();
  const weeks = createInternTable<WidgetWeek>();

  function buildWeek(monday: IsoDate, heading: string): WidgetWeek {
    const { columns, blocks } = computeWeekLayout(schedule, listDatedColumns(schedule, monday));
    const grid = {
      columns: columns.map(({ day, left, width }) => ({
        weekday: getWeekday(day.date),
        text: localizer.formatWeekday(getWeekday(day.date), 'short'),
        left,
        width,
      })),
      blocks: blocks.map(({ occurrence: { sessionId, subject, color }, left, top, width, height }) => ({
        sessionId,
        subject,
        color,
        textColor: getBlockTextColor(color),
        left,
        top,
        width,
        height,
      })),
    };
    return {
      gridIndex: grids.intern(JSON.stringify(grid), () => grid),
      heading,
      spokenText: heading,
      cancelledBlockIndexes: blocks.flatMap(({ occurrence }, index) =>
        occurrence.status === 'cancelled' ? index : [],
      ),
    };
  }

  const weekIndexes = dates.map((date) => {
    const monday = getOpeningMonday(schedule, date, 0);
    const heading = localizer.translate(monday === getMonday(date) ? 'widgets.thisWeek' : 'widgets.nextWeek');
    return weeks.intern(monday + heading, () => buildWeek(monday, heading));
  });
  return { weekIndexes, weeks: weeks.values, grids: grids.values };
}
