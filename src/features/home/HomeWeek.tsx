import { type ReactElement, useCallback, useMemo, useState } from 'react';

import { computeWeekLayout } from '@/domain/layout/week-layout';
import { listOccurrences } from '@/domain/schedule/occurrences';
import { filterByRotationWeek, getRotationWeek } from '@/domain/schedule/rotation';
import type { ClassSession, Schedule } from '@/domain/schedule/types';
import { addDays, getMonday, getWeekday, isDateInRanges, WEEKDAYS } from '@/domain/time/date';
import type { RotationWeek } from '@/domain/timetable/schemas';
import { useAppNavigation } from '@/navigation/routes';
import { useToday } from '@/store/hooks';
import { ClassLayer } from '@/ui/week-grid/ClassLayer';
import { WeekGrid } from '@/ui/week-grid/WeekGrid';

import { CurrentClassLayer } from './CurrentClassLayer';
import { FreeCellLayer } from './FreeCellLayer';
import { RotationBar } from './RotationBar';
import { ShortClassTargetLayer } from './ShortClassTargetLayer';
import { useCurrentOrNextSession } from './use-current-or-next-session';

export function HomeWeek({ schedule }: { schedule: Schedule }): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();
  /** Null follows the current week. */
  const [chosenWeek, setChosenWeek] = useState<RotationWeek | null>(null);
  const currentWeek = getRotationWeek(schedule, today);
  const shownWeek = currentWeek && (chosenWeek ?? currentWeek);
  const isCurrentWeekShown = shownWeek === currentWeek;

  const layout = useMemo(
    () => computeWeekLayout(filterByRotationWeek(schedule.sessions, shownWeek), schedule.timetable.periods),
    [schedule, shownWeek],
  );
  const currentOrNextSession = useCurrentOrNextSession(schedule);
  const currentOrNextBlock = layout.blocks.find(
    ({ session }) => isCurrentWeekShown && session === currentOrNextSession,
  );
  const weekOccurrences = useMemo(
    () => new Set(WEEKDAYS.flatMap((weekday) => listOccurrences(schedule, addDays(getMonday(today), weekday - 1)))),
    [schedule, today],
  );
  const editSession = useCallback(
    (session: ClassSession) => navigation.navigate('ClassEditor', { sessionId: session.id }),
    [navigation],
  );

  // During a vacation or a whole week off, the grid is where the next term is planned, so it keeps its colours.
  const isWholeWeekOff = WEEKDAYS.every((weekday) =>
    isDateInRanges(addDays(getMonday(today), weekday - 1), schedule.excludedDateRanges),
  );
  const isCancelled = (session: ClassSession): boolean =>
    isCurrentWeekShown && !schedule.vacation && !isWholeWeekOff && !weekOccurrences.has(session);

  return (
    <>
      {currentWeek && shownWeek && (
        <RotationBar
          timetableId={schedule.timetable.id}
          currentWeek={currentWeek}
          shownWeek={shownWeek}
          onShowWeek={setChosenWeek}
        />
      )}
      <WeekGrid
        layout={layout}
        todayWeekday={isCurrentWeekShown ? getWeekday(today) : undefined}
        revealedRect={currentOrNextBlock}
      >
        <FreeCellLayer layout={layout} rotationWeek={shownWeek} />
        <ShortClassTargetLayer blocks={layout.blocks} onPressSession={editSession} />
        <ClassLayer blocks={layout.blocks} onPressSession={editSession} isCancelled={isCancelled} />
        {currentOrNextBlock && <CurrentClassLayer block={currentOrNextBlock} />}
      </WeekGrid>
    </>
  );
}
