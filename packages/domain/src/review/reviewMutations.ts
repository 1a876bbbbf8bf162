import type { z } from "zod";
import { MAX_NOTE_LENGTH } from "../limits";
import type { MutationOf } from "../mutations/mutation";
import { getNextOrder, ORDER_STEP } from "../planning/orderMutations";
import { groupByKey } from "../planning/sorting";
import { compareRouteOrder, getWorkdayKey } from "../planning/workday";
import type { Workday } from "../planning/workday";
import { jobFieldsSchema } from "../records/job";
import type { Job, JobFields } from "../records/job";
import { buildEdit } from "../rules/fieldConflicts";
import { createTextSchema } from "../values/fields";

export const reopenRequestSchema = jobFieldsSchema.pick({ plannedDate: true }).extend({
  note: createTextSchema(MAX_NOTE_LENGTH).min(1),
  /** Null keeps the job's assignment. */
  assignment: jobFieldsSchema.pick({ crewId: true, assigneeId: true }).nullable(),
});

export type ReopenRequest = z.infer<typeof reopenRequestSchema>;

export function buildApproveMutation(job: Job): MutationOf<"job"> {
  return {
    entity: "job",
    entityId: job.id,
    op: "upsert",
    payload: { status: "approved", visitNumber: job.visitNumber },
    previousValues: { status: job.status },
  };
}

/** Returns a completed job to the field, or plans the revisit of a failed one. */
export function buildReopenMutation(
  job: Job,
  { note, plannedDate, assignment }: ReopenRequest,
  order = job.order,
): MutationOf<"job"> {
  const edit = buildEdit<JobFields>(job, { ...assignment, order });
  return {
    entity: "job",
    entityId: job.id,
    op: "upsert",
    // `plannedDate` is sent even if unchanged, because a Reopen without it defaults to today.
    payload: {
      ...edit.payload,
      plannedDate,
      status: "reopened",
      visitNumber: job.visitNumber,
      reopenNote: note,
    },
    previousValues: { ...edit.previousValues, status: job.status },
  };
}

/** Reopens `jobs` at the end of their new workdays, whose present jobs `allJobs` must include. */
export function buildReopenMutations(
  jobs: readonly Job[],
  request: ReopenRequest,
  allJobs: readonly Job[],
): MutationOf<"job">[] {
  const { plannedDate, assignment } = request;
  const getNewWorkday = (job: Job): Workday => ({ ...(assignment ?? job), plannedDate });
  const sortedJobs = [...jobs].sort(compareRouteOrder);
  const groups = groupByKey(sortedJobs, (job) => getWorkdayKey(getNewWorkday(job)));
  return [...groups.values()].flatMap((group) => {
    const firstOrder = getNextOrder(allJobs, getNewWorkday(group[0]));
    return group.map((job, index) =>
      buildReopenMutation(job, request, firstOrder + index * ORDER_STEP),
    );
  });
}
