/** The outcome of an operation that can reject user input. Programming errors throw instead. */
export type Result<Value, Failure> = { ok: true; value: Value } | { ok: false; error: Failure };
