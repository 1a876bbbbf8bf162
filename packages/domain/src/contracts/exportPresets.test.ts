import { getExportPresetRange } from "./exportPresets";

it.each([
  ["this_week", "2027-01-10", "2027-01-04", "2027-01-10"],
  ["this_month", "2027-01-08", "2027-01-01", "2027-01-08"],
  ["last_month", "2027-01-08", "2026-12-01", "2026-12-31"],
  ["last_month", "2028-03-31", "2028-02-01", "2028-02-29"],
] as const)("%s on %s runs from %s to %s", (preset, today, from, to) => {
  expect(getExportPresetRange(preset, today)).toEqual({ from, to });
});
