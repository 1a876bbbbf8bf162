import type { JobType } from "../records/job";
import { readingValueSchema } from "../records/reading";
import type { Reading } from "../records/reading";
import type { ReportFields } from "../records/report";
import { normalizeRegisterName } from "./readings";
import { compareSerials } from "./serialMatch";

export interface ReportIssue {
  code:
    | "serial_required"
    | "reading_required"
    | "reading_out_of_range"
    | "duplicate_register"
    | "note_required";
  field: "scannedSerial" | "readings" | "installedSerial" | "installedReadings" | "notes";
  /** Set when the issue concerns one reading of `field`. */
  readingIndex?: number;
}

type ValidatedReportFields = Pick<
  ReportFields,
  "outcome" | "scannedSerial" | "expectedSerial" | "readings" | "installedMeter" | "notes"
>;

export function validateReadings(
  readings: Reading[],
  field: "readings" | "installedReadings",
): ReportIssue[] {
  const registerNames = readings.map(({ register }) => normalizeRegisterName(register));
  return readings.flatMap((reading, readingIndex): ReportIssue[] => {
    if (!readingValueSchema.safeParse(reading.value).success) {
      return [{ code: "reading_out_of_range", field, readingIndex }];
    }
    if (registerNames.indexOf(normalizeRegisterName(reading.register)) < readingIndex) {
      return [{ code: "duplicate_register", field, readingIndex }];
    }
    return [];
  });
}

/** Returns what prevents closing `report`, in the order of the editor's fields. */
export function validateReport(report: ValidatedReportFields, jobType: JobType): ReportIssue[] {
  const issues: ReportIssue[] = [];
  const isDone = report.outcome === "done";

  if (isDone && report.scannedSerial.trim() === "") {
    issues.push({ code: "serial_required", field: "scannedSerial" });
  }
  if (isDone && jobType === "reading" && report.readings.length === 0) {
    issues.push({ code: "reading_required", field: "readings" });
  }
  issues.push(...validateReadings(report.readings, "readings"));

  if (report.installedMeter) {
    if (report.installedMeter.serial.trim() === "") {
      issues.push({ code: "serial_required", field: "installedSerial" });
    }
    issues.push(...validateReadings(report.installedMeter.readings, "installedReadings"));
  }

  const isMismatch = compareSerials(report.scannedSerial, report.expectedSerial) === "mismatch";
  if (isMismatch && report.notes.trim() === "") {
    issues.push({ code: "note_required", field: "notes" });
  }
  return issues;
}
