import { groupByKey } from './group-by-key';

/** Returns the groups of `items` from the largest to the smallest. Groups of one size keep their order. */
export function groupByFrequency<Item>(items: readonly Item[], getKey: (item: Item) => unknown): [Item, ...Item[]][] {
  return [...groupByKey(items, getKey).values()].sort((first, second) => second.length - first.length);
}

/** Returns the first of the `items` that have the most frequent key. `items` must not be empty. */
export function findMostFrequent<Item>(items: readonly Item[], getKey: (item: Item) => unknown): Item {
  return groupByFrequency(items, getKey)[0]![0];
}

/** Returns true when more than half of `items` satisfy `isMatch`. */
export function isMajority<Item>(items: readonly Item[], isMatch: (item: Item) => boolean): boolean {
  return items.filter(isMatch).length > items.length / 2;
}
