import type { Mutation } from "../mutations/mutation";
import type { Job, JobFields } from "../records/job";
import { buildEdit } from "../rules/fieldConflicts";
import { canMoveJob, comparePlannedOrder, listWorkdayJobs } from "./workday";
import type { Workday } from "./workday";

/** The gap between consecutive `order` values, so that a job can move between two others alone. */
export const ORDER_STEP = 1024;

/** Returns the mutation that applies `changes`, or none if `job` already has these values. */
export function buildJobEditMutations(job: Job, changes: Partial<JobFields>): Mutation[] {
  const edit = buildEdit<JobFields>(job, changes);
  const hasChanges = Object.keys(edit.payload).length > 0;
  return hasChanges ? [{ entity: "job", entityId: job.id, op: "upsert", ...edit }] : [];
}

/** Returns the `order` that appends a job to `workday`. */
export function getNextOrder(allJobs: readonly Job[], workday: Workday): number {
  return (listWorkdayJobs(allJobs, workday).at(-1)?.order ?? 0) + ORDER_STEP;
}

/** Numbers `orderedJobs` from `firstOrder`, and applies `changes` to each of them. */
export function buildSequenceMutations(
  orderedJobs: readonly Job[],
  { changes, firstOrder = ORDER_STEP }: { changes?: Partial<Workday>; firstOrder?: number } = {},
): Mutation[] {
  return orderedJobs.flatMap((job, index) =>
    buildJobEditMutations(job, { ...changes, order: firstOrder + index * ORDER_STEP }),
  );
}

/**
 * Stores the sequence of `orderedJobs`, which are all jobs of one workday. Distinct `order` values
 * are reused, so that a job that keeps its index gets no mutation.
 */
export function buildOrderMutations(orderedJobs: readonly Job[]): Mutation[] {
  const currentJobs = [...orderedJobs].sort(comparePlannedOrder);
  if (currentJobs.every((job, index) => job === orderedJobs[index])) {
    return [];
  }
  const orders = currentJobs.map((job) => job.order);
  if (new Set(orders).size < orders.length) {
    return buildSequenceMutations(orderedJobs);
  }
  return orderedJobs.flatMap((job, index) => buildJobEditMutations(job, { order: orders[index] }));
}

/** Moves one of `workdayJobs` to `targetIndex` of the planned order. A closed job is not moved. */
export function buildMoveToIndexMutations(
  workdayJobs: readonly Job[],
  jobId: string,
  targetIndex: number,
): Mutation[] {
  const jobs = [...workdayJobs].sort(comparePlannedOrder);
  const currentIndex = jobs.findIndex(({ id }) => id === jobId);
  const index = Math.max(0, Math.min(targetIndex, jobs.length - 1));
  const job = jobs[currentIndex];
  if (!job || !canMoveJob(job) || index === currentIndex) {
    return [];
  }
  jobs.splice(currentIndex, 1);
  jobs.splice(index, 0, job);

  const order = findOrderBetween(jobs[index - 1]?.order, jobs[index + 1]?.order);
  return order === null ? buildOrderMutations(jobs) : buildJobEditMutations(job, { order });
}

function findOrderBetween(previous: number | undefined, next: number | undefined): number | null {
  if (previous === undefined) {
    return (next ?? 0) - ORDER_STEP;
  }
  if (next === undefined) {
    return previous + ORDER_STEP;
  }
  return next - previous > 1 ? Math.floor((previous + next) / 2) : null;
}
