import { getLocalDate } from '@/domain/date';
import { getDayStatus } from '@/domain/day-status';
import { listOccurrences } from '@/domain/occurrences';
import type { Schedule } from '@/domain/schedule';
import type { ClassSession } from '@/domain/schemas';
import { getMinuteOfDay } from '@/domain/time';
import { useAppState } from '@/store/hooks';

/** Returns today's first session that has not ended. The caller re-renders when that changes, not each minute. */
export function useCurrentOrNextSession(schedule: Schedule): ClassSession | undefined {
  return useAppState(({ now }) => {
    const status = getDayStatus(listOccurrences(schedule, getLocalDate(now)), getMinuteOfDay(now));
    if (status.phase === 'inClass') return status.current;
    return 'next' in status ? status.next : undefined;
  });
}
