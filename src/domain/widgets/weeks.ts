import { getBlockTextColor } from '@/domain/layout/color';
import { computeWeekLayout } from '@/domain/layout/week-layout';
import { filterByRotationWeek, getRotationWeek } from '@/domain/schedule/rotation';
import type { ClassSession, Schedule } from '@/domain/schedule/types';
import { joinText } from '@/domain/text/join-text';
import { addDays, DAYS_PER_WEEK, getMonday, getWeekday, type IsoDate, WEEKDAYS } from '@/domain/time/date';
import type { RotationWeek } from '@/domain/timetable/schemas';

import type { BuildContext } from './build-context';
import { roundFraction } from './fraction';
import { createInternTable } from './intern-table';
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
      textColor: getBlockTextColor(session.color),
      left: roundFraction(left),
      top: roundFraction(top),
      width: roundFraction(width),
      height: roundFraction(height),
    })),
  };
}

function listCancelledBlockIndexes({ blocks }: WidgetGrid, occurrencesByDay: ClassSession[][]): number[] {
  if (occurrencesByDay.reduce((count, sessions) => count + sessions.length, 0) === blocks.length) return [];
  const occurringIds = new Set(occurrencesByDay.flat().map(({ id }) => id));
  return blocks.flatMap(({ sessionId }, index) => (occurringIds.has(sessionId) ? [] : index));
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
    const cancelledBlockIndexes = listCancelledBlockIndexes(
      grids.values[gridIndex]!,
      WEEKDAYS.map((weekday) => getOccurrences(addDays(monday, weekday - 1))),
    );
    return weeks.intern(`${title},${gridIndex},${cancelledBlockIndexes.join()}`, () => {
      const heading = joinText([title, letter && translate('common.rotationWeek', { letter })]);
      const count = grids.values[gridIndex]!.blocks.length - cancelledBlockIndexes.length;
      return {
        gridIndex,
        heading,
        spokenText: `${heading}, ${translate('common.classCount', { count })}.`,
        cancelledBlockIndexes,
      };
    });
  }

  const lastWeekday = Math.max(FRIDAY, ...schedule.sessions.map(({ weekday }) => weekday));
  let weekIndex = 0;
  const weekIndexes = context.dates.map((date, dayIndex) => {
    const weekday = getWeekday(date);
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
