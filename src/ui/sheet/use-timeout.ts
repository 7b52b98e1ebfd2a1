import { useEffect, useRef } from 'react';
import useLatestCallback from 'use-latest-callback';

/** Returns a function that runs its callback after `delayMs`, unless it is called again or the component unmounts. */
export function useTimeout(delayMs: number): (callback: () => void) => void {
  const timeoutRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timeoutRef.current), []);
  return useLatestCallback((callback: () => void) => {
    clearTimeout(timeoutRef.current);
    timeoutRef.current = setTimeout(callback, delayMs);
  });
}
