import { buildMonthGrid, getMonthStart } from "./monthGrid";

it("starts the grid on the Monday of the month's first week", () => {
  expect(buildMonthGrid("2027-01-20")[0]?.[0]).toBe("2026-12-28");
});

it("includes the last day of a month that spans six weeks", () => {
  expect(buildMonthGrid("2027-08-01").flat()).toContain("2027-08-31");
});

it("returns the previous month across a year boundary", () => {
  expect(getMonthStart("2027-01-31", -1)).toBe("2026-12-01");
});
