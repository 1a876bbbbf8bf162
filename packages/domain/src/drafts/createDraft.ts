import isEqual from "fast-deep-equal";
import type { Job } from "../records/job";
import type { Reading } from "../records/reading";
import type { Site } from "../records/site";
import { hasValues } from "../rules/fieldConflicts";
import type { DraftReading, ReportDraft } from "./reportDraft";

interface DraftOptions {
  id: string;
  job: Pick<Job, "id" | "type" | "visitNumber">;
  site: Pick<Site, "meterSerial" | "lastReadings">;
  startedAt: string;
}

const INITIAL_VALUES = {
  outcome: "done",
  noAccessReason: null,
  scannedSerial: "",
  installedSerial: "",
  notes: "",
  accessHint: "",
} satisfies Partial<ReportDraft>;

function createBlankReading(): DraftReading {
  return { register: "", valueText: "", unit: "" };
}

/** Values are never prefilled, so that the last reading cannot be submitted as a new one. */
function createReadingRows(previousReadings: Reading[]): DraftReading[] {
  return previousReadings.length === 0
    ? [createBlankReading()]
    : previousReadings.map(({ register, unit }) => ({ register, valueText: "", unit }));
}

/** The fields that tie a draft to the job's current visit. */
export function getVisitFields({
  job,
  site,
  startedAt,
}: Omit<DraftOptions, "id">): Pick<
  ReportDraft,
  "visitNumber" | "startedAt" | "expectedSerial" | "previousReadings" | "firstClosing"
> {
  return {
    visitNumber: job.visitNumber,
    startedAt,
    expectedSerial: site.meterSerial,
    previousReadings: site.lastReadings,
    firstClosing: undefined,
  };
}

export function createDraft({ id, job, site, startedAt }: DraftOptions): ReportDraft {
  return {
    ...INITIAL_VALUES,
    ...getVisitFields({ job, site, startedAt }),
    id,
    jobId: job.id,
    readings: createReadingRows(site.lastReadings),
    installedReadings: job.type === "replacement" ? createReadingRows(site.lastReadings) : [],
    media: [],
  };
}

/** Whether `draft` holds only what `createDraft` put there, so that discarding it loses nothing. */
export function isDraftUntouched(draft: ReportDraft): boolean {
  const initialRows = createReadingRows(draft.previousReadings);
  return (
    hasValues(draft, INITIAL_VALUES) &&
    draft.media.length === 0 &&
    [draft.readings, draft.installedReadings].every(
      (rows) => rows.length === 0 || isEqual(rows, initialRows),
    )
  );
}
