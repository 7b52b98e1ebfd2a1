/** Caches `computeValue` by its argument. Nothing is evicted, so the number of distinct arguments must be small. */
export function memoize<Key, Value>(computeValue: (key: Key) => Value): (key: Key) => Value {
  const values = new Map<Key, Value>();
  return (key) => {
    let value = values.get(key);
    if (value === undefined) {
      value = computeValue(key);
      values.set(key, value);
    }
    return value;
  };
}
