import type { WeeklySlot } from '@/domain/schedule/overlap';
import type { Weekday } from '@/domain/time/date';
import { getEndMin } from '@/domain/time/minutes';

import type { GridRect, WeekLayout } from './week-layout';

/** `slot.durationMin` is set only when the cell is a whole free period. */
type FreeCell = GridRect & { slot: { weekday: Weekday; startMin: number; durationMin?: number } };

/** The remainder of a row that is shorter than this is too small to tap. */
const MIN_FREE_DURATION_MIN = 20;

/** Returns each grid cell with free time. Its slot starts at the row's first minute that no class occupies. */
export function listFreeCells({ columns, rows, blocks }: WeekLayout<WeeklySlot>): FreeCell[] {
  return columns.flatMap(({ weekday, left, width }) => {
    const sessions = blocks.map(({ session }) => session).filter((session) => session.weekday === weekday);
    return rows.flatMap((row) => {
      let startMin = row.startMin;
      for (const session of sessions) {
        if (session.startMin <= startMin) startMin = Math.max(startMin, getEndMin(session));
      }
      if (row.kind === 'break' || getEndMin(row) - startMin < Math.min(MIN_FREE_DURATION_MIN, row.durationMin))
        return [];
      const durationMin = row.kind === 'period' && startMin === row.startMin ? row.durationMin : undefined;
      return [{ left, width, top: row.top, height: row.height, slot: { weekday, startMin, durationMin } }];
    });
  });
}
