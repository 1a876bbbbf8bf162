export function compareKeys<Key extends string | number>(first: Key, second: Key): number {
  if (first === second) {
    return 0;
  }
  return first < second ? -1 : 1;
}

/** Returns a stably sorted copy, calling `getKey` once per item. */
export function sortByKey<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string | number,
): Item[] {
  return items
    .map((item) => ({ item, key: getKey(item) }))
    .sort((first, second) => compareKeys(first.key, second.key))
    .map(({ item }) => item);
}

/** Returns the `count` items with the smallest keys, ascending. Faster than a sort for a small `count`. */
export function selectSmallest<Item>(
  items: readonly Item[],
  count: number,
  getKey: (item: Item) => number,
): Item[] {
  const selection: { item: Item; key: number }[] = [];
  let keyLimit = Infinity;
  items.forEach((item) => {
    const key = getKey(item);
    if (key < keyLimit) {
      const index = selection.findIndex((entry) => entry.key > key);
      selection.splice(index === -1 ? selection.length : index, 0, { item, key });
      selection.length = Math.min(selection.length, count);
      keyLimit = selection[count - 1]?.key ?? Infinity;
    }
  });
  return selection.map(({ item }) => item);
}

/** Groups and their items keep the order of `items`. Hermes has no `Map.groupBy`. */
export function groupByKey<Item, Key extends string | number>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, [Item, ...Item[]]> {
  const groups = new Map<Key, [Item, ...Item[]]>();
  items.forEach((item) => {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  });
  return groups;
}
