/** Returns each longest run of consecutive `items` that satisfy `isIncluded`. */
export function splitRuns<Item>(items: readonly Item[], isIncluded: (item: Item) => boolean): Item[][] {
  const runs: Item[][] = [[]];
  for (const item of items) {
    if (isIncluded(item)) runs.at(-1)!.push(item);
    else if (runs.at(-1)!.length > 0) runs.push([]);
  }
  return runs.filter(({ length }) => length > 0);
}
