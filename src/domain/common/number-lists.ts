/** Returns the ascending `values` with `value` added, or removed when it is present. */
export function toggleNumber<Value extends number>(values: readonly Value[], value: Value): Value[] {
  if (values.includes(value)) return values.filter((other) => other !== value);
  return [...values, value].sort((first, second) => first - second);
}

/** Returns 0 to `count` - 1. */
export function listIndexes(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index);
}

export function sortUniqueNumbers(values: readonly number[]): number[] {
  return [...new Set(values)].sort((first, second) => first - second);
}
