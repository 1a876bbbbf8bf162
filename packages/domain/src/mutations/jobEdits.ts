import { CodedError } from "../protocol/errors";
import type { ConflictDetails } from "../records/conflict";
import type { Job, JobFields } from "../records/job";
import { mergeFields } from "../rules/fieldConflicts";
import type { PreviousValues } from "../rules/fieldConflicts";
import { getStatusAfterAssignment, isJobClosed } from "../rules/statusFlow";
import { getReferencedRecord } from "./context";
import type { MutationContext } from "./context";
import { buildJobConflict } from "./effects";

interface JobEditResult {
  job: Job;
  conflicts: ConflictDetails[];
}

export function buildNewJob(
  id: string,
  fields: Pick<JobFields, "contractId" | "siteId" | "type"> & Partial<JobFields>,
  context: Pick<MutationContext, "actor" | "now" | "today">,
): Job {
  const job: Job = {
    id,
    companyId: context.actor.companyId,
    version: 1,
    plannedDate: context.today,
    crewId: null,
    assigneeId: null,
    order: 0,
    instructions: "",
    clientReference: null,
    ...fields,
    status: "unassigned",
    visitNumber: 1,
    reopenNote: null,
    reportId: null,
    deletedAt: null,
    updatedAt: context.now,
  };
  return { ...job, status: getStatusAfterAssignment(job) };
}

export function isClientReferenceTaken(job: Job, context: MutationContext): boolean {
  return (
    job.clientReference !== null &&
    context.records
      .listRecords("job")
      .some(
        (otherJob) =>
          otherJob.clientReference === job.clientReference &&
          otherJob.contractId === job.contractId &&
          otherJob.id !== job.id &&
          otherJob.deletedAt === null,
      )
  );
}

/** Checks the references and the uniqueness that `changedFields` can affect in `job`. */
export function assertJobFieldsValid(
  job: Job,
  changedFields: Partial<JobFields>,
  context: MutationContext,
): void {
  const { contractId, siteId, crewId, assigneeId, clientReference } = changedFields;
  if (contractId && getReferencedRecord(context, "contract", contractId).status === "closed") {
    throw new CodedError("contract_closed", `Contract ${contractId} is closed and takes no jobs`);
  }
  if (siteId) {
    getReferencedRecord(context, "site", siteId);
  }
  if (crewId) {
    getReferencedRecord(context, "crew", crewId);
  }
  if (assigneeId) {
    getReferencedRecord(context, "user", assigneeId);
  }
  if ((contractId ?? clientReference) && isClientReferenceTaken(job, context)) {
    throw new CodedError(
      "duplicate_client_reference",
      `clientReference ${String(job.clientReference)} already exists in contract ${job.contractId}`,
    );
  }
}

/** Merges `fields` into `job`. A closed job stays with the day and the people that closed it. */
export function editJob(
  job: Job,
  edit: { fields: Partial<JobFields>; previousValues?: PreviousValues },
  context: MutationContext,
): JobEditResult {
  const merge = mergeFields<JobFields>(job, edit.fields, edit.previousValues);
  if (merge.acceptedFields.siteId) {
    // A report closed offline would otherwise update the wrong meter.
    throw new CodedError("invalid_request", `siteId of job ${job.id} cannot change`);
  }
  const conflicts = merge.fieldConflicts.map((values) =>
    buildJobConflict("field_changed", job, values),
  );
  const editedJob = { ...job, ...merge.acceptedFields };
  assertJobFieldsValid(editedJob, merge.acceptedFields, context);

  const { plannedDate, crewId, assigneeId, order } = job;
  const isMoved =
    editedJob.plannedDate !== plannedDate ||
    editedJob.crewId !== crewId ||
    editedJob.assigneeId !== assigneeId;
  if (isMoved && isJobClosed(job.status)) {
    return {
      job: { ...editedJob, plannedDate, crewId, assigneeId, order },
      conflicts: [...conflicts, buildJobConflict("job_already_closed", job)],
    };
  }
  return { job: { ...editedJob, status: getStatusAfterAssignment(editedJob) }, conflicts };
}
