import { sortByKey } from "@meterway/domain";

function mergeSorted<Item>(
  items: readonly Item[],
  additions: readonly Item[],
  getKey: (item: Item) => string,
): Item[] {
  const merged: Item[] = [];
  let additionIndex = 0;
  items.forEach((item) => {
    let addition = additions[additionIndex];
    while (addition !== undefined && getKey(addition) < getKey(item)) {
      merged.push(addition);
      additionIndex++;
      addition = additions[additionIndex];
    }
    merged.push(item);
  });
  return merged.concat(additions.slice(additionIndex));
}

/**
 * Returns a sort function that reuses its previous result and sorts only the items that are new.
 * Items are compared by identity, so the key of an item must never change.
 */
export function createIncrementalSorter<Item>(
  getKey: (item: Item) => string,
): (items: readonly Item[]) => Item[] {
  let sortedItems: Item[] = [];
  return (items) => {
    const newItems = new Set(items);
    const keptItems = sortedItems.filter((item) => newItems.delete(item));
    sortedItems = mergeSorted(keptItems, sortByKey([...newItems], getKey), getKey);
    return sortedItems;
  };
}
