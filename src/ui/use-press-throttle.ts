import { useRef } from 'react';

const DOUBLE_TAP_TIMEOUT_MS = 400;

/** Runs `action` unless it is the second tap of a double tap, which would hit the row that replaces a deleted one. */
export function usePressThrottle(): (action: () => void) => void {
  const lastRunTimeRef = useRef(-Infinity);
  return (action) => {
    if (Math.abs(Date.now() - lastRunTimeRef.current) < DOUBLE_TAP_TIMEOUT_MS) return;
    action();
    lastRunTimeRef.current = Date.now();
  };
}
