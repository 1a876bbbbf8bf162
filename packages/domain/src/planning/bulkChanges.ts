import type { Mutation } from "../mutations/mutation";
import type { Job } from "../records/job";
import { canDeleteJob, hasAssignment } from "../rules/statusFlow";
import type { CalendarDate } from "../values/dates";
import { buildJobEditMutations, buildSequenceMutations, getNextOrder } from "./orderMutations";
import { groupByKey } from "./sorting";
import { canMoveJob, compareRouteOrder, getWorkdayKey } from "./workday";
import type { Workday } from "./workday";

export interface BulkChange {
  /** One per changed job. */
  mutations: Mutation[];
  /** Jobs whose status forbids the change. */
  skippedJobs: Job[];
}

/** Assigned jobs keep the order of their routes. The others follow in the given sequence. */
function sortForMove(jobs: readonly Job[]): Job[] {
  const unassignedJobs = jobs.filter((job) => !hasAssignment(job));
  return [...jobs.filter(hasAssignment).sort(compareRouteOrder), ...unassignedJobs];
}

/**
 * Assigns or moves `jobs` to the end of `workday`. Jobs that are already there stay as they are.
 * `allJobs` must include the present jobs of `workday`.
 */
export function buildAssignChange(
  jobs: readonly Job[],
  workday: Workday,
  allJobs: readonly Job[],
): BulkChange {
  const workdayKey = getWorkdayKey(workday);
  const movedJobs = jobs.filter((job) => canMoveJob(job) && getWorkdayKey(job) !== workdayKey);
  const { plannedDate, crewId, assigneeId } = workday;
  return {
    mutations: buildSequenceMutations(sortForMove(movedJobs), {
      changes: { plannedDate, crewId, assigneeId },
      firstOrder: getNextOrder(allJobs, workday),
    }),
    skippedJobs: jobs.filter((job) => !canMoveJob(job)),
  };
}

/** Like `buildAssignChange`, but each job keeps its crew or technician. */
export function buildRescheduleChange(
  jobs: readonly Job[],
  plannedDate: CalendarDate,
  allJobs: readonly Job[],
): BulkChange {
  const movedJobs = jobs.filter((job) => canMoveJob(job) && job.plannedDate !== plannedDate);
  const dateJobs = allJobs.filter((job) => job.plannedDate === plannedDate);
  const groups = groupByKey(sortForMove(movedJobs), (job) =>
    getWorkdayKey({ ...job, plannedDate }),
  );
  return {
    mutations: [...groups.values()].flatMap((group) =>
      buildSequenceMutations(group, {
        changes: { plannedDate },
        firstOrder: getNextOrder(dateJobs, { ...group[0], plannedDate }),
      }),
    ),
    skippedJobs: jobs.filter((job) => !canMoveJob(job)),
  };
}

export function buildUnassignChange(jobs: readonly Job[]): BulkChange {
  return {
    mutations: jobs
      .filter(canMoveJob)
      .flatMap((job) => buildJobEditMutations(job, { crewId: null, assigneeId: null })),
    skippedJobs: jobs.filter((job) => !canMoveJob(job)),
  };
}

export function buildDeleteChange(jobs: readonly Job[]): BulkChange {
  return {
    mutations: jobs
      .filter((job) => canDeleteJob(job.status))
      .map((job) => ({ entity: "job", entityId: job.id, op: "delete", payload: {} })),
    skippedJobs: jobs.filter((job) => !canDeleteJob(job.status)),
  };
}

/** Returns the mutations that revert the job edits in `mutations`. A deletion has no inverse. */
export function buildUndoMutations(mutations: readonly Mutation[]): Mutation[] {
  return [...mutations]
    .reverse()
    .flatMap((mutation) =>
      mutation.entity === "job" && mutation.previousValues
        ? [{ ...mutation, payload: mutation.previousValues, previousValues: mutation.payload }]
        : [],
    );
}
