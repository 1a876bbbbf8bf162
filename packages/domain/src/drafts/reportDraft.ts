import type { Media } from "../records/media";
import type { Reading } from "../records/reading";
import type { NoAccessReason, Outcome, Report } from "../records/report";

export interface DraftReading {
  register: string;
  /** Kept as typed. It becomes a number when the report is closed. */
  valueText: string;
  unit: string;
}

export interface DraftMedia extends Pick<Media, "id" | "kind" | "name" | "mime" | "bytes"> {
  /** Relative to the app's document directory. */
  localUri: string;
}

/** An unfinished report. It stays on the phone until it is closed, and `id` becomes the report's id. */
export interface ReportDraft {
  id: string;
  jobId: string;
  visitNumber: number;
  startedAt: string;
  expectedSerial: string | null;
  previousReadings: Reading[];
  outcome: Outcome;
  noAccessReason: NoAccessReason | null;
  scannedSerial: string;
  readings: DraftReading[];
  installedSerial: string;
  installedReadings: DraftReading[];
  notes: string;
  accessHint: string;
  media: DraftMedia[];
  /** When and where a rejected report was closed. Its correction may be made later and elsewhere. */
  firstClosing?: Pick<Report, "closedAt" | "lat" | "lng" | "accuracyM">;
}
