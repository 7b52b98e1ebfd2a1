import { useRef } from 'react';

/** Returns a function that runs one task at a time. During a task, a call resolves to null and runs nothing. */
export function useExclusiveTask(): <Value>(runTask: () => Promise<Value>) => Promise<Value | null> {
  const isRunningRef = useRef(false);
  return async (runTask) => {
    if (isRunningRef.current) return null;
    isRunningRef.current = true;
    try {
      return await runTask();
    } finally {
      isRunningRef.current = false;
    }
  };
}
