import { setImmediate } from "node:timers/promises";

export const BATCH_SIZE = 1000;

/** Lets the event loop serve other requests before each batch. */
export async function* iterateBatches<Item>(items: Item[]): AsyncGenerator<Item[]> {
  for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
    await setImmediate();
    yield items.slice(startIndex, startIndex + BATCH_SIZE);
  }
}

export async function forEachInBatches<Item>(
  items: Item[],
  visitItem: (item: Item) => void,
): Promise<void> {
  for await (const batch of iterateBatches(items)) {
    batch.forEach(visitItem);
  }
}

export async function mapInBatches<Item, Result>(
  items: Item[],
  mapItem: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  await forEachInBatches(items, (item) => results.push(mapItem(item)));
  return results;
}
