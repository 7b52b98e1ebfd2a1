import type { GridRect, WeekLayout } from '@/domain/layout/week-layout';
import type { WeeklySlot } from '@/domain/schedule/overlap';
import type { ClassSession } from '@/domain/schedule/types';
import type { RotationWeek } from '@/domain/timetable/schemas';

import { listSessionsInSlot } from './cell-tap';

export type PeriodCell = { rect: GridRect; slot: WeeklySlot; periodNumber: number; sessions: ClassSession[] };

/** Returns one cell per column and period row, with the sessions in it. A null `rotationWeek` covers both weeks. */
export function listPeriodCells(
  { columns, rows }: WeekLayout,
  sessions: readonly ClassSession[],
  rotationWeek: RotationWeek | null,
): PeriodCell[] {
  return columns.flatMap(({ weekday, left, width }) => {
    const daySessions = sessions.filter((session) => session.weekday === weekday);
    return rows.flatMap((row) => {
      if (row.kind !== 'period') return [];
      const { top, height, startMin, durationMin, periodNumber } = row;
      const slot = { weekday, startMin, durationMin, rotationWeek };
      return {
        rect: { left, top, width, height },
        slot,
        periodNumber,
        sessions: listSessionsInSlot(daySessions, slot),
      };
    });
  });
}
