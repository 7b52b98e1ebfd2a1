/** A computation that yields its progress, from 0 to 1, after each short step, so that its caller can suspend it. */
export type Steps<Value> = Generator<number, Value, void>;

/** Runs `steps` as the part of a larger computation from `startProgress` to `endProgress`. */
export function* scaleProgress<Value>(steps: Steps<Value>, startProgress: number, endProgress: number): Steps<Value> {
  for (let step = steps.next(); ; step = steps.next()) {
    if (step.done) return step.value;
    yield startProgress + step.value * (endProgress - startProgress);
  }
}

/** Runs `steps` to the end without suspending them. */
export function runSteps<Value>(steps: Steps<Value>): Value {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}
