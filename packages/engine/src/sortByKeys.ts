/** Returns a stably sorted copy, ascending by the first key that differs. `false` sorts first. */
export function sortByKeys<Item>(
  items: readonly Item[],
  getKeys: (item: Item) => (number | boolean)[],
): Item[] {
  return items
    .map((item) => ({ item, keys: getKeys(item).map(Number) }))
    .sort((first, second) => {
      const differences = first.keys.map((key, index) => key - (second.keys[index] ?? 0));
      return differences.find((difference) => difference !== 0) ?? 0;
    })
    .map(({ item }) => item);
}
