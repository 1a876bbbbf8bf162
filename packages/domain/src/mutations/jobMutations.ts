import { CodedError } from "../protocol/errors";
import type { ConflictDetails } from "../records/conflict";
import { JOB_STATUSES } from "../records/job";
import type { Job, JobFields } from "../records/job";
import { isAssignedTo } from "../rules/scope";
import { canDeleteJob, isJobClosed, isMoreAdvanced } from "../rules/statusFlow";
import { getRequiredField } from "./context";
import type { MutationContext } from "./context";
import { buildJobConflict, reviseJob } from "./effects";
import type { MutationEffects } from "./effects";
import { assertJobFieldsValid, buildNewJob, editJob } from "./jobEdits";
import { isTransitionRequest, transitionJob } from "./jobTransitions";
import type { MutationOf, PayloadOf } from "./mutation";

function getEditedFields(payload: PayloadOf<"job">): Partial<JobFields> {
  const { status, visitNumber, reopenNote, ...fields } = payload;
  return fields;
}

function createJob(mutation: MutationOf<"job">, context: MutationContext): MutationEffects {
  const fields = {
    ...getEditedFields(mutation.payload),
    contractId: getRequiredField(mutation, "contractId"),
    siteId: getRequiredField(mutation, "siteId"),
    type: getRequiredField(mutation, "type"),
  };
  const { status } = mutation.payload;
  if (isTransitionRequest(status)) {
    throw new CodedError("invalid_request", `A new job cannot have status ${status}`);
  }
  const job = buildNewJob(mutation.entityId, fields, context);
  assertJobFieldsValid(job, fields, context);
  return { changes: { job: [job] }, conflicts: [] };
}

/** Logs that a technician worked on a job that is no longer theirs. */
export function findReassignmentConflicts(job: Job, { actor }: MutationContext): ConflictDetails[] {
  const isReassigned = actor.role === "technician" && !isAssignedTo(job, actor);
  return isReassigned ? [buildJobConflict("job_reassigned", job)] : [];
}

/** A reviewer is ahead of the job only if a restore has lost its report. The item must wait for that. */
function assertReviewedReportExists(
  { payload, previousValues }: MutationOf<"job">,
  job: Job,
): void {
  const { visitNumber = job.visitNumber } = payload;
  const status = JOB_STATUSES.find((jobStatus) => jobStatus === previousValues?.status);
  if (status && isJobClosed(status) && isMoreAdvanced({ status, visitNumber }, job)) {
    throw new CodedError(
      "invalid_reference",
      `Job ${job.id} has no report that gave visit ${visitNumber} the status ${status}`,
    );
  }
}

export function upsertJob(mutation: MutationOf<"job">, context: MutationContext): MutationEffects {
  const { entityId, payload, previousValues } = mutation;
  const job = context.records.getRecord("job", entityId);
  if (!job) {
    return createJob(mutation, context);
  }
  if (job.deletedAt !== null) {
    return { changes: {}, conflicts: [buildJobConflict("job_deleted", job)] };
  }

  const transition = transitionJob(job, payload, context);
  if (!transition) {
    assertReviewedReportExists(mutation, job);
    const values = { field: "status", keptValue: job.status, discardedValue: payload.status };
    return { changes: {}, conflicts: [buildJobConflict("status_outdated", job, values)] };
  }

  const fields = getEditedFields(payload);
  if (payload.status === "reopened") {
    // The date puts the job back inside the technician's scope.
    fields.plannedDate ??= context.today;
  }
  const edit = editJob(transition.job, { fields, previousValues }, context);
  return {
    changes: { job: reviseJob(job, edit.job, context), site: transition.changedSites },
    conflicts: [...edit.conflicts, ...findReassignmentConflicts(job, context)],
  };
}

export function deleteJob(mutation: MutationOf<"job">, context: MutationContext): MutationEffects {
  const job = context.records.getRecord("job", mutation.entityId);
  if (!job) {
    throw new CodedError("not_found", `No job with id ${mutation.entityId} exists in the company`);
  }
  if (!canDeleteJob(job.status)) {
    throw new CodedError(
      "job_not_deletable",
      `Job ${job.id} has status ${job.status}; only unassigned and planned jobs can be deleted`,
    );
  }
  const deletedJob = { ...job, deletedAt: job.deletedAt ?? context.now };
  return { changes: { job: reviseJob(job, deletedJob, context) }, conflicts: [] };
}
