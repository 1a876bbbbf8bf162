import { CodedError } from "../protocol/errors";
import type { ConflictDetails, ConflictKind } from "../records/conflict";
import { JOB_TYPES } from "../records/job";
import type { Job, JobType } from "../records/job";
import { reportContentSchema } from "../records/report";
import type { Report, ReportFields } from "../records/report";
import type { Site } from "../records/site";
import { hasValues } from "../rules/fieldConflicts";
import { getSiteAfterReport, replaceLastVisit, revertMeterState } from "../rules/meterState";
import { validateReport } from "../rules/reportValidation";
import { assessReport } from "../rules/reviewFlags";
import { getStatusForOutcome, isMoreAdvanced } from "../rules/statusFlow";
import { getReferencedRecord } from "./context";
import type { MutationContext } from "./context";
import { buildJobConflict, reviseJob, reviseSite } from "./effects";
import type { MutationEffects } from "./effects";
import { isClientReferenceTaken } from "./jobEdits";
import { findReassignmentConflicts } from "./jobMutations";
import type { MutationOf } from "./mutation";

interface Visit {
  job: Job;
  site: Site;
  report: Report;
}

/** The job's date and type as the technician saw them, which the office may have changed since. */
function getSeenJob(mutation: MutationOf<"report">, job: Job): Pick<Job, "plannedDate" | "type"> {
  const { plannedDate, type } = mutation.previousValues ?? {};
  return {
    plannedDate: typeof plannedDate === "string" ? plannedDate : job.plannedDate,
    type: JOB_TYPES.find((jobType) => jobType === type) ?? job.type,
  };
}

function assertReportValid(fields: ReportFields, jobType: JobType): void {
  const messages = validateReport(fields, jobType).map(({ field, code }) => `${field}: ${code}`);
  if (fields.installedMeter && jobType !== "replacement") {
    messages.push(`installedMeter: job type is ${jobType}; expected replacement`);
  }
  const mediaIds = [...fields.photoIds, ...fields.attachmentIds];
  if (new Set(mediaIds).size < mediaIds.length) {
    messages.push("photoIds, attachmentIds: an id is listed twice");
  }
  if (messages.length > 0) {
    throw new CodedError("invalid_report", messages.join("; "));
  }
}

function buildVisit(mutation: MutationOf<"report">, context: MutationContext): Visit {
  const job = getReferencedRecord(context, "job", mutation.payload.jobId);
  const site = getReferencedRecord(context, "site", job.siteId);
  const { visitNumber = job.visitNumber } = mutation.payload;
  const fields: ReportFields = {
    startedAt: mutation.payload.closedAt,
    expectedSerial: site.meterSerial,
    previousReadings: site.lastReadings,
    ...mutation.payload,
    // A report is ahead of its job only if a restore has lost the Reopen.
    visitNumber: Math.min(visitNumber, job.visitNumber + 1),
  };

  assertReportValid(fields, getSeenJob(mutation, job).type);
  const report: Report = {
    ...fields,
    ...assessReport(fields, site, context.now),
    id: mutation.entityId,
    companyId: context.actor.companyId,
    authorId: context.actor.id,
    receivedAt: context.now,
    version: 1,
  };
  return { job, site, report };
}

/** A restored job gives up its client reference if a newer job has taken it. */
function restoreJob(job: Job, context: MutationContext): Job {
  const clientReference = isClientReferenceTaken(job, context) ? null : job.clientReference;
  return { ...job, clientReference, deletedAt: null };
}

function findReportConflicts(
  mutation: MutationOf<"report">,
  { job, report }: Visit,
): ConflictDetails[] {
  const seenJob = getSeenJob(mutation, job);
  const isSameVisit = report.visitNumber === job.visitNumber;
  const checks: [ConflictKind, boolean][] = [
    ["job_restored", job.deletedAt !== null],
    ["job_moved", isSameVisit && seenJob.plannedDate !== job.plannedDate],
    ["job_type_changed", seenJob.type !== job.type],
    ["duplicate_report", isSameVisit && job.reportId !== null],
    ["visit_mismatch", !isSameVisit],
  ];
  return checks.filter(([, isFound]) => isFound).map(([kind]) => buildJobConflict(kind, job));
}

/** A closed report is always stored. It decides the job's status only if that advances the job. */
function closeReport(mutation: MutationOf<"report">, context: MutationContext): MutationEffects {
  const visit = buildVisit(mutation, context);
  const { job, site, report } = visit;
  const progress = { status: getStatusForOutcome(report.outcome), visitNumber: report.visitNumber };
  const isCurrentReport = job.status !== "approved" && isMoreAdvanced(progress, job);

  const liveJob = job.deletedAt === null ? job : restoreJob(job, context);
  const updatedJob = isCurrentReport ? { ...liveJob, ...progress, reportId: report.id } : liveJob;
  // A report that supersedes the job's earlier one replaces it as the last visit, whichever closed first.
  const isLastVisit = job.reportId !== null && site.lastVisit?.unapprovedReportId === job.reportId;
  const visitedSite = isLastVisit ? replaceLastVisit(site, report) : site;
  const updatedSite = isCurrentReport ? getSiteAfterReport(visitedSite, report) : site;
  return {
    changes: {
      report: [report],
      job: reviseJob(job, updatedJob, context),
      site: reviseSite(site, updatedSite, context),
    },
    conflicts: [
      ...findReportConflicts(mutation, visit),
      ...findReassignmentConflicts(job, context),
    ],
  };
}

/** The author's latest content wins for as long as the report awaits review with the same outcome. */
function amendReport(
  storedReport: Report,
  mutation: MutationOf<"report">,
  context: MutationContext,
): MutationEffects {
  if (storedReport.authorId !== context.actor.id || storedReport.jobId !== mutation.payload.jobId) {
    throw new CodedError("forbidden", `Report ${storedReport.id} has another author or jobId`);
  }
  const content = reportContentSchema.parse(mutation.payload);
  if (hasValues(storedReport, content)) {
    return { changes: {}, conflicts: [] };
  }

  const visit = buildVisit({ ...mutation, payload: { ...storedReport, ...content } }, context);
  const { job, site } = visit;
  const isAwaitingReview = job.reportId === storedReport.id && job.status !== "approved";
  if (!isAwaitingReview || content.outcome !== storedReport.outcome) {
    throw new CodedError(
      "report_locked",
      `Report ${storedReport.id} can change only while it awaits review, and never its outcome`,
    );
  }
  // The stored closedAt is already corrected, so a second assessment cannot find the wrong clock.
  const clockFlags = storedReport.reviewFlags.filter((flag) => flag === "wrong_clock");
  const reviewFlags = [...new Set([...visit.report.reviewFlags, ...clockFlags])];
  const { receivedAt, version } = storedReport;
  const report = { ...visit.report, reviewFlags, receivedAt, version: version + 1 };
  const updatedSite = getSiteAfterReport(revertMeterState(site, report.id), report);
  return {
    changes: { report: [report], site: reviseSite(site, updatedSite, context) },
    conflicts: [],
  };
}

export function upsertReport(
  mutation: MutationOf<"report">,
  context: MutationContext,
): MutationEffects {
  const storedReport = context.records.getRecord("report", mutation.entityId);
  return storedReport
    ? amendReport(storedReport, mutation, context)
    : closeReport(mutation, context);
}
