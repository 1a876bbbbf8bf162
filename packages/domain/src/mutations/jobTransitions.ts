import { CodedError } from "../protocol/errors";
import type { Job, JobStatus } from "../records/job";
import type { Site } from "../records/site";
import { getSiteAfterApproval, revertMeterState } from "../rules/meterState";
import { canApproveJob, canReopenJob, isJobClosed } from "../rules/statusFlow";
import { getReferencedRecord } from "./context";
import type { MutationContext } from "./context";
import { reviseSite } from "./effects";
import type { PayloadOf } from "./mutation";

interface JobTransition {
  job: Job;
  changedSites: Site[];
}

function startJob(job: Job): JobTransition | null {
  return isJobClosed(job.status)
    ? null
    : { job: { ...job, status: "in_progress" }, changedSites: [] };
}

function approveJob(job: Job, context: MutationContext): JobTransition | null {
  if (!canApproveJob(job.status) || job.reportId === null) {
    return null;
  }
  const site = getReferencedRecord(context, "site", job.siteId);
  const report = getReferencedRecord(context, "report", job.reportId);
  return {
    job: { ...job, status: "approved" },
    changedSites: reviseSite(site, getSiteAfterApproval(site, report), context),
  };
}

function reopenJob(job: Job, reopenNote: string, context: MutationContext): JobTransition | null {
  if (!canReopenJob(job.status)) {
    return null;
  }
  const site = getReferencedRecord(context, "site", job.siteId);
  return {
    job: {
      ...job,
      status: "reopened",
      visitNumber: job.visitNumber + 1,
      reportId: null,
      reopenNote,
    },
    changedSites: reviseSite(site, revertMeterState(site, job.reportId), context),
  };
}

/** Planned and unassigned are not requests: they follow from the assignment. */
export function isTransitionRequest(status: JobStatus | undefined): status is JobStatus {
  return status !== undefined && status !== "planned" && status !== "unassigned";
}

/** Applies the payload's Start, Approve or Reopen. Returns null if the job's visit or status no longer permits it. */
export function transitionJob(
  job: Job,
  { status, visitNumber = job.visitNumber, reopenNote }: PayloadOf<"job">,
  context: MutationContext,
): JobTransition | null {
  if (!isTransitionRequest(status)) {
    return { job, changedSites: [] };
  }
  const isCurrentVisit = visitNumber === job.visitNumber;
  switch (status) {
    case "in_progress":
      return isCurrentVisit ? startJob(job) : null;
    case "approved":
      return isCurrentVisit ? approveJob(job, context) : null;
    case "reopened":
      if (!reopenNote) {
        throw new CodedError("invalid_request", "Status reopened requires a reopenNote");
      }
      return isCurrentVisit ? reopenJob(job, reopenNote, context) : null;
    default:
      throw new CodedError("invalid_request", `Status ${status} can only follow from a report`);
  }
}
