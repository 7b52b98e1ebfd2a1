type Cache<Key, Value> = { get: (key: Key) => Value | undefined; set: (key: Key, value: Value) => unknown };

function memoizeIn<Key, Value>(cache: Cache<Key, Value>, computeValue: (key: Key) => Value): (key: Key) => Value {
  return (key) => {
    let value = cache.get(key);
    if (value === undefined) {
      value = computeValue(key);
      cache.set(key, value);
    }
    return value;
  };
}

/** Caches `computeValue` by its argument. Nothing is evicted, so the number of distinct arguments must be small. */
export function memoize<Key, Value>(computeValue: (key: Key) => Value): (key: Key) => Value {
  return memoizeIn(new Map<Key, Value>(), computeValue);
}

/** Caches `computeValue` for as long as its immutable argument is reachable. */
export function memoizeByIdentity<Key extends object, Value>(computeValue: (key: Key) => Value): (key: Key) => Value {
  return memoizeIn(new WeakMap<Key, Value>(), computeValue);
}

/** Caches `computeValue` for all arguments with the same `getKey`. Nothing is evicted. */
export function memoizeByKey<Argument, Value>(
  computeValue: (argument: Argument) => Value,
  getKey: (argument: Argument) => string,
): (argument: Argument) => Value {
  const cache = new Map<string, Value>();
  return (argument) => {
    const key = getKey(argument);
    if (!cache.has(key)) cache.set(key, computeValue(argument));
    return cache.get(key)!;
  };
}
