import { createIncrementalSorter } from "./planningSort";

it.each([
  ["additions at the start, middle and end", ["e", "b", "c", "d", "a"], ["a", "b", "c", "d", "e"]],
  ["a removal", ["d"], ["d"]],
  ["a full replacement", ["z", "y"], ["y", "z"]],
])("keeps the order after %s", (_name, items, expected) => {
  const sortItems = createIncrementalSorter((item: string) => item);
  sortItems(["d", "b"]);

  expect(sortItems(items)).toEqual(expected);
});
