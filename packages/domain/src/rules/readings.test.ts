import { buildReading } from "../../../../test/support/builders";
import { compareReading, compareReadings } from "./readings";

it.each([
  [5000, 4000, "lower_reading"],
  [5000, 5000, null],
  [5000, 6200, null],
  [5000, 50420, "high_reading"],
  [42, 450, "high_reading"],
  [0, 120, null],
])("from %d to %d sets flag %s", (previousValue, value, flag) => {
  expect(compareReading(buildReading({ value }), buildReading({ value: previousValue })).flag).toBe(
    flag,
  );
});

it("computes consumption without floating-point error", () => {
  expect(
    compareReading(buildReading({ value: 1234.3 }), buildReading({ value: 1234.1 })).consumption,
  ).toBe(0.2);
});

it("pairs registers by name, ignoring order and case", () => {
  const previous = [
    buildReading({ register: "F1", value: 10 }),
    buildReading({ register: "F2", value: 20 }),
  ];
  expect(compareReadings([buildReading({ register: "f2", value: 25 })], previous)).toMatchObject([
    { consumption: 5 },
  ]);
});

it("pairs single registers whatever their names", () => {
  expect(compareReadings([buildReading({ register: "Total" })], [buildReading()])).toHaveLength(1);
});
