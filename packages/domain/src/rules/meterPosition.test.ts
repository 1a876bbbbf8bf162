import { findMeterPositionWarning } from "./meterPosition";

const SITE_COORDINATES = { lat: 45.46, lng: 9.19 };
const DISTANT_COORDINATES = { lat: 45.47, lng: 9.19 };

it.each([
  [30, null],
  [31, "poor_accuracy"],
  [null, "poor_accuracy"],
])("gives a fix with accuracyM %s the warning %s", (accuracyM, expected) => {
  const site = { ...SITE_COORDINATES, precision: "approximate" } as const;

  expect(findMeterPositionWarning(site, { ...SITE_COORDINATES, accuracyM })).toBe(expected);
});

it.each([
  ["exact", "far_from_meter"],
  ["approximate", null],
] as const)("gives a fix far from an %s site the warning %s", (precision, expected) => {
  const site = { ...SITE_COORDINATES, precision };

  expect(findMeterPositionWarning(site, { ...DISTANT_COORDINATES, accuracyM: 5 })).toBe(expected);
});
