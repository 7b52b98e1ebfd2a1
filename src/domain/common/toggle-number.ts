/** Returns the ascending `values` with `value` added, or removed when it is present. */
export function toggleNumber<Value extends number>(values: readonly Value[], value: Value): Value[] {
  if (values.includes(value)) return values.filter((other) => other !== value);
  return [...values, value].sort((first, second) => first - second);
}
