import { TEST_NOW, buildReading, buildReport, buildSite } from "../../../../test/support/builders";
import type { Report } from "../records/report";
import { assessReport } from "./reviewFlags";

const exactSite = buildSite({ precision: "exact" });
const LATITUDE_500_M_NORTH = 45.4429;

function assessFields(fields: Partial<Report>, site = exactSite) {
  return assessReport(buildReport(fields), site, TEST_NOW);
}

it("flags nothing in a routine report", () => {
  expect(assessFields({})).toMatchObject({ serialMatch: true, reviewFlags: [] });
});

it.each<[string, Partial<Report>]>([
  ["serial_mismatch", { scannedSerial: "4626O789" }],
  ["serial_mismatch", { scannedSerial: "46-260789" }],
  ["lower_reading", { previousReadings: [buildReading({ value: 6000 })] }],
  ["high_reading", { previousReadings: [buildReading({ value: 500 })] }],
  ["no_position", { lat: null, lng: null }],
  ["far_from_meter", { lat: LATITUDE_500_M_NORTH }],
  ["wrong_clock", { closedAt: "1970-01-01T00:10:00Z" }],
  ["wrong_clock", { closedAt: "2036-01-01T00:00:00Z" }],
])("sets %s for %j", (flag, fields) => {
  expect(assessFields(fields).reviewFlags).toEqual([flag]);
});

it("does not measure the distance to an approximate site", () => {
  expect(assessFields({ lat: LATITUDE_500_M_NORTH }, buildSite())).toMatchObject({
    reviewFlags: [],
    distanceFromMeterM: null,
  });
});

it("allows for the accuracy of the fix", () => {
  expect(assessFields({ lat: LATITUDE_500_M_NORTH, accuracyM: 600 }).reviewFlags).toEqual([]);
});

it("does not compare the installed meter with the removed one", () => {
  const installedMeter = { serial: "99999999", readings: [buildReading({ value: 0 })] };
  expect(assessFields({ installedMeter, previousReadings: [buildReading()] }).reviewFlags).toEqual(
    [],
  );
});

it("replaces the times of a wrong clock by receivedAt", () => {
  expect(
    assessFields({ startedAt: "1970-01-01T00:05:00Z", closedAt: "1970-01-01T00:10:00Z" }),
  ).toMatchObject({ startedAt: TEST_NOW, closedAt: TEST_NOW });
});

it("converts closedAt to UTC", () => {
  expect(assessFields({ closedAt: "2026-03-11T10:58:00+01:00" }).closedAt).toBe(
    "2026-03-11T09:58:00.000Z",
  );
});
