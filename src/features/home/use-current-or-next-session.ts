import { getDayStatus } from '@/domain/schedule/day-status';
import { listOccurrences } from '@/domain/schedule/occurrences';
import type { ClassSession, Schedule } from '@/domain/schedule/types';
import { getLocalDate } from '@/domain/time/date';
import { getMinuteOfDay } from '@/domain/time/minutes';
import { useAppState } from '@/store/hooks';

/** Returns today's first session that has not ended. The caller re-renders when that changes, not each minute. */
export function useCurrentOrNextSession(schedule: Schedule): ClassSession | undefined {
  return useAppState(({ now }) => {
    const status = getDayStatus(listOccurrences(schedule, getLocalDate(now)), getMinuteOfDay(now));
    if (status.phase === 'inClass') return status.current;
    return 'next' in status ? status.next : undefined;
  });
}
