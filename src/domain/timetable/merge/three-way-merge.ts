import isEqual from 'fast-deep-equal';

/** `current` and `incoming` are two edited versions of `baseline`. */
export type MergeVersions<Value> = { baseline: Value; current: Value; incoming: Value };

export function selectVersions<Value, Field extends keyof Value>(
  { baseline, current, incoming }: MergeVersions<Value>,
  field: Field,
): MergeVersions<Value[Field]> {
  return { baseline: baseline[field], current: current[field], incoming: incoming[field] };
}

/** `incoming` wins when both versions have changed. */
export function mergeValue<Value>({ baseline, current, incoming }: MergeVersions<Value>): Value {
  return isEqual(baseline, incoming) ? current : incoming;
}

/** `current` wins when both versions have changed. */
export function mergePrivateValue<Value>({ baseline, current, incoming }: MergeVersions<Value>): Value {
  return isEqual(baseline, current) ? incoming : current;
}

/** Merges the elements that share a key. A version without that key passes undefined, and so does a removal. */
export function mergeLists<Item>(
  lists: MergeVersions<Item[]>,
  getKey: (item: Item) => string,
  mergeItem: (versions: MergeVersions<Item | undefined>) => Item | undefined = mergeValue,
): Item[] {
  const indexByKey = (items: Item[]): Map<string, Item> => new Map(items.map((item) => [getKey(item), item]));
  const [baseline, current, incoming] = [
    indexByKey(lists.baseline),
    indexByKey(lists.current),
    indexByKey(lists.incoming),
  ];
  return [...new Set([...incoming.keys(), ...current.keys()])].flatMap(
    (key) => mergeItem({ baseline: baseline.get(key), current: current.get(key), incoming: incoming.get(key) }) ?? [],
  );
}
