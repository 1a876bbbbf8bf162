import { NUMBER_NOTATION, parseDegrees } from "./numbers";

it.each([
  ["00120", 120, 120],
  ["1234.5", 1234.5, null],
  ["1234,5", null, 1234.5],
  ["1,234.5", 1234.5, null],
  ["1.234,5", null, 1234.5],
  ["1\u202F234,5", null, 1234.5],
  ["1'234.5", 1234.5, null],
  ["1.234.567", null, 1234567],
  ["0.234", 0.234, null],
  ["1,234", 1234, 1.234],
  ["1.2.3", null, null],
  ["", null, null],
])(
  "reads %p as %p with a decimal point and %p with a decimal comma",
  (text, withPoint, withComma) => {
    expect(NUMBER_NOTATION.parseCell(text, "point")).toBe(withPoint);
    expect(NUMBER_NOTATION.parseCell(text, "comma")).toBe(withComma);
  },
);

it.each([
  ["45,438", 45.438],
  ["−1.08", -1.08],
  ["1.08° W", -1.08],
  ["45°26'18\"", undefined],
])("reads the degrees %p as %p", (text, expected) => {
  expect(parseDegrees(text)).toBe(expected);
});
