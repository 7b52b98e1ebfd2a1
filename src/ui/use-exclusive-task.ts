import { useRef } from 'react';

/** Returns a function that runs one task at a time. During a task, a call resolves to null and runs nothing. */
export function useExclusiveTask(): <Value>(runTask: () => Promise<Value>) => Promise<Value | null> {
  const isRunningRef = useRef(false);
  return async (runTask) => {
    if (isRunningRef.current) return null;
    isRunningRef.current = true;
    // The React Compiler skips a hook with a `finally` clause. `async` turns a synchronous throw into a rejection.
    const startTask: typeof runTask = async () => runTask();
    return startTask().finally(() => {
      isRunningRef.current = false;
    });
  };
}
