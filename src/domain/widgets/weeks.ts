import { addDays, DAYS_PER_WEEK, getMonday, type IsoDate, WEEKDAYS } from '@/domain/date';
import { computeWeekLayout } from '@/domain/layout/week-layout';
import { filterByRotationWeek, getRotationWeek } from '@/domain/rotation';
import type { Schedule } from '@/domain/schedule';
import type { ClassSession, RotationWeek } from '@/domain/schemas';
import { joinText } from '@/domain/session-text';

import type { BuildContext } from './build-context';
import { roundFraction } from './fraction';
import { createInternTable } from './memoize';
import type { WidgetGrid, WidgetWeek } from './snapshot-format';

const FRIDAY = 5;

function buildGrid(schedule: Schedule, rotationWeek: RotationWeek | null, context: BuildContext): WidgetGrid {
  const layout = computeWeekLayout(filterByRotationWeek(schedule.sessions, rotationWeek), schedule.timetable.periods);
  return {
    columns: layout.columns.map(({ weekday, left, width }) => ({
      weekday,
      text: context.localizer.formatWeekday(weekday, 'short'),
      left: roundFraction(left),
      width: roundFraction(width),
    })),
    blocks: layout.blocks.map(({ session, left, top, width, height }) => ({
      sessionId: session.id,
      subject: session.subject,
      color: session.color,
      textColor: context.getTextColor(session.color),
      left: roundFraction(left),
      top: roundFraction(top),
      width: roundFraction(width),
      height: roundFraction(height),
    })),
  };
}

/** `weekIndexes` has one element per day of `context`. A weekend day after the last class day shows the next week. */
export function buildWeeks(
  schedule: Schedule,
  getOccurrences: (date: IsoDate) => ClassSession[],
  context: BuildContext,
): { weekIndexes: number[]; weeks: WidgetWeek[]; grids: WidgetGrid[] } {
  const { translate } = context.localizer;
  const grids = createInternTable<WidgetGrid>();
  const weeks = createInternTable<WidgetWeek>();

  function internWeek(monday: IsoDate, title: string): number {
    const letter = getRotationWeek(schedule, monday);
    const gridIndex = grids.intern(String(letter), () => buildGrid(schedule, letter, context));
    const sessionIds = WEEKDAYS.flatMap((weekday) => getOccurrences(addDays(monday, weekday - 1))).map(({ id }) => id);
    return weeks.intern([title, gridIndex, sessionIds].join(), () => {
      const heading = joinText([title, letter && translate('common.rotationWeek', { letter })]);
      const occurringIds = new Set(sessionIds);
      const { blocks } = grids.values[gridIndex]!;
      return {
        gridIndex,
        heading,
        spokenText: `${heading}, ${translate('common.classCount', { count: sessionIds.length })}.`,
        cancelledBlockIndexes: blocks.flatMap(({ sessionId }, index) => (occurringIds.has(sessionId) ? [] : index)),
      };
    });
  }

  const lastWeekday = Math.max(FRIDAY, ...schedule.sessions.map(({ weekday }) => weekday));
  let weekIndex = 0;
  const weekIndexes = context.days.map(({ date, weekday }, dayIndex) => {
    const isWeekChanging = dayIndex === 0 || weekday === 1 || weekday === lastWeekday + 1;
    if (isWeekChanging) {
      weekIndex =
        weekday > lastWeekday
          ? internWeek(addDays(getMonday(date), DAYS_PER_WEEK), translate('widgets.nextWeek'))
          : internWeek(getMonday(date), translate('widgets.thisWeek'));
    }
    return weekIndex;
  });
  return { weekIndexes, weeks: weeks.values, grids: grids.values };
}
