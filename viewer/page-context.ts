import type { Localizer } from '@/domain/text/localizer';
import { MILLISECONDS_PER_MINUTE } from '@/domain/time/minutes';

/** `signal` aborts when another link replaces the page. */
export type PageContext = { localizer: Localizer; signal: AbortSignal };

/** Calls `onMinute` at once, at the start of each minute and when the tab is shown again, until `signal` aborts. */
export function watchClock(signal: AbortSignal, onMinute: (now: Date) => void): void {
  let timer: number | undefined;

  function handleTick(): void {
    const now = new Date();
    clearTimeout(timer);
    timer = window.setTimeout(handleTick, MILLISECONDS_PER_MINUTE - (now.getTime() % MILLISECONDS_PER_MINUTE));
    onMinute(now);
  }

  handleTick();
  document.addEventListener('visibilitychange', handleTick, { signal });
  signal.addEventListener('abort', () => clearTimeout(timer));
}
