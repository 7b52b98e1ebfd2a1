import { useCallback, useLayoutEffect, useRef } from 'react';

/** Returns a function with a stable identity that calls the `callback` of the latest render. */
export function useLatestCallback(callback: () => void): () => void {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback(() => callbackRef.current(), []);
}
