import type { JobType } from "../records/job";
import type { MediaKind } from "../records/media";
import type { Reading } from "../records/reading";
import type { Outcome, ReportContent } from "../records/report";
import { parseReadingValue } from "./parseReadingValue";
import type { DraftReading, ReportDraft } from "./reportDraft";

interface FilledRow {
  /** The row's index in the draft, where blank rows count too. */
  rowIndex: number;
  /** `value` is NaN unless the row's text is a valid reading. */
  reading: Reading;
  isUnparsable: boolean;
}

export function listFilledRows(rows: DraftReading[]): FilledRow[] {
  return rows.flatMap(({ register, valueText, unit }, rowIndex) => {
    const parsed = parseReadingValue(valueText);
    if (parsed.status === "blank") {
      return [];
    }
    const value = parsed.status === "valid" ? parsed.value : NaN;
    const reading = { register: register.trim(), value, unit: unit.trim() };
    return [{ rowIndex, reading, isUnparsable: parsed.status === "invalid" }];
  });
}

/** Whether a report with `outcome` has a serial and readings. */
export function hasMeterFields(outcome: Outcome): boolean {
  return outcome !== "not_accessible" && outcome !== "meter_missing";
}

export function hasInstalledMeterFields(outcome: Outcome, jobType: JobType): boolean {
  return outcome === "done" && jobType === "replacement";
}

function listReadings(rows: DraftReading[]): Reading[] {
  return listFilledRows(rows).map(({ reading }) => reading);
}

function listMediaIds(draft: ReportDraft, kind: MediaKind): string[] {
  return draft.media.filter((media) => media.kind === kind).map(({ id }) => id);
}

/** Leaves out the fields that the outcome hides. The draft keeps them, in case the outcome changes back. */
export function buildReportContent(draft: ReportDraft, jobType: JobType): ReportContent {
  const { outcome } = draft;
  return {
    outcome,
    scannedSerial: hasMeterFields(outcome) ? draft.scannedSerial.trim() : "",
    readings: hasMeterFields(outcome) ? listReadings(draft.readings) : [],
    installedMeter: hasInstalledMeterFields(outcome, jobType)
      ? { serial: draft.installedSerial.trim(), readings: listReadings(draft.installedReadings) }
      : null,
    noAccessReason: outcome === "not_accessible" ? draft.noAccessReason : null,
    accessHint: draft.accessHint.trim() || null,
    notes: draft.notes.trim(),
    photoIds: listMediaIds(draft, "photo"),
    attachmentIds: listMediaIds(draft, "file"),
  };
}
