/** Returns each longest run of consecutive `items` that satisfy `isIncluded`. */
export function splitRuns<Item>(items: readonly Item[], isIncluded: (item: Item, index: number) => boolean): Item[][] {
  const runs: Item[][] = [[]];
  for (const [index, item] of items.entries()) {
    if (isIncluded(item, index)) runs.at(-1)!.push(item);
    else if (runs.at(-1)!.length > 0) runs.push([]);
  }
  return runs.filter(({ length }) => length > 0);
}
