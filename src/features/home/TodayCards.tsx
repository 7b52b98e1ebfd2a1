import type { ReactElement } from 'react';

import { resolveDay } from '@/domain/schedule/resolve-day';
import { isTermOver } from '@/domain/schedule/term-status';
import type { Schedule } from '@/domain/schedule/types';
import { describeVacation } from '@/domain/text/vacation-text';
import { useAppNavigation } from '@/navigation/routes';
import { useToday } from '@/store/hooks';
import { useLocalizer } from '@/ui/use-localizer';
import { VacationCard } from '@/ui/VacationCard';

import { StatusCard } from './StatusCard';
import { TermOverCard } from './TermOverCard';

/** The countdown to school, the end of the term, or the current class. An exam in a vacation shows with the countdown. */
export function TodayCards({ schedule }: { schedule: Schedule }): ReactElement {
  const navigation = useAppNavigation();
  const localizer = useLocalizer();
  const today = useToday();
  const { closure, occurrences } = resolveDay(schedule, today);
  const countdown = describeVacation(schedule, today, localizer);
  const isOver = isTermOver(schedule, today);
  const isTermRunning = schedule.sessions.length > 0 && !countdown && !isOver;

  return (
    <>
      {countdown && !isOver && (
        <VacationCard
          {...countdown}
          onPress={() => navigation.navigate(closure?.reason === 'vacation' ? 'Vacation' : 'SchoolYear')}
        />
      )}
      {isOver && <TermOverCard title={countdown?.title ?? localizer.translate('common.termOver')} />}
      {(isTermRunning || occurrences.length > 0) && <StatusCard schedule={schedule} />}
    </>
  );
}
