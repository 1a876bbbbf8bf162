import { parseReadingValue } from "./parseReadingValue";

it.each([
  ["1234,5", 1234.5],
  ["1234.5", 1234.5],
  ["05042", 5042],
  [" 12 345 ", 12345],
  ["1\u00a0234,5", 1234.5],
  ["1.234,5", 1234.5],
  ["1,234,567.5", 1234567.5],
  ["1.234", 1.234],
  ["1,234", 1.234],
  ["1234,", 1234],
  [",5", 0.5],
  ["0", 0],
  ["1000000000", 1e9],
])("parses %j as %d", (text, value) => {
  expect(parseReadingValue(text)).toEqual({ status: "valid", value });
});

it.each(["", "  "])("treats %j as blank", (text) => {
  expect(parseReadingValue(text)).toEqual({ status: "blank" });
});

it.each(["12a", "1e3", "0x10", ",", "-", "1.234.567", "12.34,5", "1,,5", "Infinity"])(
  "rejects %j as invalid",
  (text) => {
    expect(parseReadingValue(text)).toEqual({ status: "invalid" });
  },
);

it.each(["-1", "-0,5", "1000000000,1"])("rejects %j as out of range", (text) => {
  expect(parseReadingValue(text)).toEqual({ status: "out_of_range" });
});
