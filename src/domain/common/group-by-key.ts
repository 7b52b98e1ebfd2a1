type Groups<Key, Item> = Map<Key, [Item, ...Item[]]>;

export function addToGroup<Key, Item>(groups: Groups<Key, Item>, key: Key, item: Item): void {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}

/** `Map.groupBy`, which Hermes lacks. */
export function groupByKey<Key, Item>(items: readonly Item[], getKey: (item: Item) => Key): Groups<Key, Item> {
  const groups: Groups<Key, Item> = new Map();
  for (const item of items) addToGroup(groups, getKey(item), item);
  return groups;
}
