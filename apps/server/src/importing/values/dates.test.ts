import { DATE_NOTATION } from "./dates";

it.each([
  "2027-04-03",
  "2027/4/3",
  "2027.04.03",
  "20270403",
  "2027-04-03T08:30:00",
  "03/04/2027",
  "3-4-27",
  "03/04/2027 8:30 AM",
  "3 Apr 2027",
  "03-Apr-27",
  "Saturday, April 3rd, 2027",
  "3 aprile 2027",
  "3. April 2027",
  "3 avr. 2027",
  46480,
])("reads %p as 3 April 2027", (cell) => {
  expect(DATE_NOTATION.parseCell(cell, "day_first")).toBe("2027-04-03");
});

it("reads a date with points day first under either order", () => {
  expect(DATE_NOTATION.parseCell("03.04.2027", "month_first")).toBe("2027-04-03");
});

it.each(["31/04/2027", "03/04", "3 jui 2027", "1970-01-01", "soon", 12])("rejects %p", (cell) => {
  expect(DATE_NOTATION.parseCell(cell, "day_first")).toBeNull();
});
