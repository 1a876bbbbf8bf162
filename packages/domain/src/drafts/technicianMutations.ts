import type { MutationOf } from "../mutations/mutation";
import type { Job } from "../records/job";
import type { Site, SiteFields } from "../records/site";
import { buildEdit } from "../rules/fieldConflicts";
import type { Coordinates } from "../values/coordinates";
import { buildReportContent } from "./draftContent";
import type { ReportDraft } from "./reportDraft";

interface CloseOptions {
  /** Must pass `validateDraft`. */
  draft: ReportDraft;
  job: Pick<Job, "plannedDate" | "type">;
  /** Absent if location is denied or unavailable. */
  fix?: (Coordinates & { accuracyM: number | null }) | null;
  closedAt: string;
}

export function buildCloseMutation({
  draft,
  job,
  fix,
  closedAt,
}: CloseOptions): MutationOf<"report"> {
  return {
    entity: "report",
    entityId: draft.id,
    op: "upsert",
    payload: {
      ...buildReportContent(draft, job.type),
      jobId: draft.jobId,
      visitNumber: draft.visitNumber,
      lat: fix?.lat ?? null,
      lng: fix?.lng ?? null,
      accuracyM: fix?.accuracyM ?? null,
      closedAt,
      ...draft.firstClosing,
      startedAt: draft.startedAt,
      expectedSerial: draft.expectedSerial,
      previousReadings: draft.previousReadings,
    },
    previousValues: { plannedDate: job.plannedDate, type: job.type },
  };
}

/** Returns the draft in which the report that `mutation` closed is corrected. */
export function buildCorrectionDraft(
  draft: ReportDraft,
  mutation: MutationOf<"report">,
): ReportDraft {
  const { closedAt, lat, lng, accuracyM } = mutation.payload;
  return { ...draft, firstClosing: { closedAt, lat, lng, accuracyM } };
}

export function buildStartMutation(job: Pick<Job, "id" | "visitNumber">): MutationOf<"job"> {
  return {
    entity: "job",
    entityId: job.id,
    op: "upsert",
    payload: { status: "in_progress", visitNumber: job.visitNumber },
  };
}

function buildSiteMutation(site: Site, changes: Partial<SiteFields>): MutationOf<"site"> {
  return {
    entity: "site",
    entityId: site.id,
    op: "upsert",
    ...buildEdit<SiteFields>(site, changes),
  };
}

export function buildMeterIsHereMutation(
  site: Site,
  { lat, lng }: Coordinates,
): MutationOf<"site"> {
  return buildSiteMutation(site, { lat, lng, precision: "exact" });
}

export function buildSerialCorrectionMutation(site: Site, meterSerial: string): MutationOf<"site"> {
  return buildSiteMutation(site, { meterSerial: meterSerial.trim() });
}
