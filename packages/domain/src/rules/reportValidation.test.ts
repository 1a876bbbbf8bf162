import { buildReading, buildReport } from "../../../../test/support/builders";
import type { JobType } from "../records/job";
import type { Report } from "../records/report";
import { validateReport } from "./reportValidation";

function listIssueCodes(fields: Partial<Report>, jobType: JobType = "reading") {
  return validateReport(buildReport(fields), jobType).map(({ code }) => code);
}

it.each<[string, Partial<Report>]>([
  ["serial_required", { scannedSerial: " " }],
  ["serial_required", { installedMeter: { serial: "", readings: [] } }],
  ["reading_required", { readings: [] }],
  ["reading_out_of_range", { readings: [buildReading({ value: -1 })] }],
  ["reading_out_of_range", { readings: [buildReading({ value: 1e9 + 1 })] }],
  [
    "duplicate_register",
    { readings: [buildReading({ register: "F1" }), buildReading({ register: "f1 " })] },
  ],
  ["note_required", { scannedSerial: "99999999", notes: " " }],
])("reports %s for %j", (code, fields) => {
  expect(listIssueCodes(fields)).toEqual([code]);
});

it.each<[string, Partial<Report>]>([
  ["a reading of 0", { readings: [buildReading({ value: 0 })] }],
  ["a reading of MAX_READING_VALUE", { readings: [buildReading({ value: 1e9 })] }],
  [
    "no access without a serial or reading",
    { outcome: "not_accessible", scannedSerial: "", readings: [] },
  ],
  ["a mismatch with a note", { scannedSerial: "99999999", notes: "Replaced by the owner" }],
  [
    "a serial that differs in case and spaces",
    { scannedSerial: "ab 123 456", expectedSerial: "AB123456" },
  ],
  ["any serial when none is expected", { expectedSerial: null }],
])("accepts %s", (_description, fields) => {
  expect(listIssueCodes(fields)).toEqual([]);
});

it.each(["inspection", "repair"] as const)("requires no reading for job type %s", (jobType) => {
  expect(listIssueCodes({ readings: [] }, jobType)).toEqual([]);
});
