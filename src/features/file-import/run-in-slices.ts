import type { Steps } from '@/domain/import/steps';

type Listeners<Value> = {
  onProgress: (progress: number) => void;
  onComplete: (value: Value) => void;
  onError: () => void;
};

/** Shorter than a frame, so that a slice does not delay touch handling. */
const SLICE_DURATION_MS = 12;

/** Runs `steps` in timer callbacks, and returns a function that cancels the remaining steps. */
export function runInSlices<Value>(steps: Steps<Value>, listeners: Listeners<Value>): () => void {
  let timerId = setTimeout(runSlice, 0);

  function runSlice(): void {
    const deadline = Date.now() + SLICE_DURATION_MS;
    let step: IteratorResult<number, Value>;
    try {
      do step = steps.next();
      while (!step.done && Date.now() < deadline);
    } catch {
      return listeners.onError();
    }
    if (step.done) return listeners.onComplete(step.value);
    listeners.onProgress(step.value);
    timerId = setTimeout(runSlice, 0);
  }

  return () => clearTimeout(timerId);
}
