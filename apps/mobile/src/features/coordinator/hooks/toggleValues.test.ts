import { toggleValues } from "./toggleValues";

it("appends the values that are missing", () => {
  expect([...toggleValues([3, 1], [1, 2])]).toEqual([3, 1, 2]);
});

it("removes the values if all are present", () => {
  expect([...toggleValues([3, 1, 2], [1, 2])]).toEqual([3]);
});
