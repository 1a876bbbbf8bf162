import { hasCoordinates, isAccuracyPoor } from "./coordinates";

it.each([
  [30, false],
  [30.1, true],
  [null, true],
])("isAccuracyPoor(%s) is %s", (accuracyM, expected) => {
  expect(isAccuracyPoor(accuracyM)).toBe(expected);
});

it("treats latitude and longitude 0 as coordinates", () => {
  expect(hasCoordinates({ lat: 0, lng: 0 })).toBe(true);
});
