import { addCalendarDays, countDaysInRange, getCalendarDate, getWeekStart } from "./dates";

it.each([
  ["2026-03-10T23:30:00Z", "Europe/Rome", "2026-03-11"],
  ["2026-03-10T22:30:00Z", "Europe/Rome", "2026-03-10"],
  ["2026-07-10T22:30:00Z", "Europe/Rome", "2026-07-11"],
  ["2026-01-01T02:00:00Z", "America/New_York", "2025-12-31"],
])("%s in %s falls on %s", (instant, timeZone, expected) => {
  expect(getCalendarDate(instant, timeZone)).toBe(expected);
});

it.each([
  ["2026-12-31", 1, "2027-01-01"],
  ["2028-03-01", -1, "2028-02-29"],
  ["2026-11-01", 1, "2026-11-02"],
])("%s plus %d days is %s", (date, dayCount, expected) => {
  expect(addCalendarDays(date, dayCount)).toBe(expected);
});

it.each(["2026-03-09", "2026-03-15"])("the week of %s starts on Monday 2026-03-09", (date) => {
  expect(getWeekStart(date)).toBe("2026-03-09");
});

it("counts both ends of a range that spans a daylight-saving change", () => {
  expect(countDaysInRange({ from: "2026-03-01", to: "2026-05-31" })).toBe(92);
});
