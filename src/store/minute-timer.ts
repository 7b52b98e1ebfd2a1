import { MILLISECONDS_PER_MINUTE } from '@/domain/time/minutes';
import type { Clock } from '@/platform/clock';

/** Calls `onMinute` at the start of each minute of `clock`. Returns a function that stops the timer. */
export function startMinuteTimer(clock: Clock, onMinute: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;

  function scheduleNextCall(): void {
    const delayMs = MILLISECONDS_PER_MINUTE - (clock.getNow().getTime() % MILLISECONDS_PER_MINUTE);
    timer = setTimeout(() => {
      scheduleNextCall();
      onMinute();
    }, delayMs);
  }

  scheduleNextCall();
  return () => clearTimeout(timer);
}
