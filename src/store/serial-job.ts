/**
 * Wraps `runJob` so that it runs asynchronously and never concurrently with itself. Requests made before a run starts
 * share that run, so the last run always starts after the last request. `runJob` must handle its own errors.
 */
export function createSerialJob(runJob: () => Promise<void>): () => Promise<void> {
  let lastRun = Promise.resolve();
  let isQueued = false;

  return function requestRun() {
    if (!isQueued) {
      isQueued = true;
      lastRun = lastRun.then(() => {
        isQueued = false;
        return runJob();
      });
    }
    return lastRun;
  };
}
