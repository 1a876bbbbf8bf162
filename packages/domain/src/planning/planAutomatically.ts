import { z } from "zod";
import type { Mutation } from "../mutations/mutation";
import type { CalendarDate } from "../values/dates";
import { distributeJobs } from "./distributeJobs";
import type { DayDraft } from "./distributeJobs";
import { locateJobs, sortByPlannedOrder, toPlanningJob } from "./jobLocations";
import { buildSequenceMutations } from "./orderMutations";
import { MAX_ROUTE_JOB_COUNT, measureRouteM, orderRoute } from "./shortenRoute";
import { getWorkdayKey, needsAssignment } from "./workday";
import type { PlanningJob } from "./workday";

/** Far fewer than for a single route, because one plan orders hundreds of days. */
const PERTURBATION_COUNT_PER_DAY = 4;

export const jobsPerDaySchema = z.int().min(1).max(MAX_ROUTE_JOB_COUNT);

export interface AutomaticPlanRequest {
  /** The jobs to plan. Those that need no assignment are ignored. */
  unassignedJobs: readonly PlanningJob[];
  /** Jobs that are already assigned. Those of other crews and dates are ignored. */
  plannedJobs: readonly PlanningJob[];
  crewIds: readonly string[];
  dates: readonly CalendarDate[];
  /** The capacity of one crew on one date, including `plannedJobs`. */
  jobsPerDay: number;
}

export interface PlannedDay {
  crewId: string;
  plannedDate: CalendarDate;
  /** Existing and added jobs in route order, as they are before the mutations. */
  jobs: PlanningJob[];
  addedCount: number;
  distanceM: number;
}

export interface AutomaticPlan {
  /** Every requested day, by date and then in the order of `crewIds`. */
  days: PlannedDay[];
  addedCount: number;
  /** Jobs that exceed the capacity and stay unassigned. */
  remainingJobs: PlanningJob[];
  mutations: Mutation[];
}

/** Gives up to `jobCount` jobs to the least loaded crews of one date. Returns the number left. */
function allocateQuotas(days: DayDraft[], jobCount: number, jobsPerDay: number): number {
  let remainingCount = jobCount;
  for (let load = 1; load <= jobsPerDay && remainingCount > 0; load++) {
    for (const day of days) {
      if (day.existing.length < load && remainingCount > 0) {
        day.quota++;
        remainingCount--;
      }
    }
  }
  return remainingCount;
}

/** A day that receives no job keeps its order. */
function orderDay({ crewId, plannedDate, existing, added }: DayDraft): PlannedDay {
  const currentRoute = sortByPlannedOrder(existing);
  const route =
    added.length > 0
      ? orderRoute([...currentRoute, ...added], PERTURBATION_COUNT_PER_DAY)
      : currentRoute;
  return {
    crewId,
    plannedDate,
    jobs: route.map(toPlanningJob),
    addedCount: added.length,
    distanceM: measureRouteM(route),
  };
}

function buildDayMutations({ crewId, plannedDate, jobs }: PlannedDay): Mutation[] {
  return buildSequenceMutations(
    jobs.map(({ job }) => job),
    { changes: { crewId, plannedDate } },
  );
}

/**
 * Distributes jobs over crews and dates in compact groups, earliest date first, and orders each
 * day. The result does not depend on the order of the jobs in `request`.
 */
export function planAutomatically(request: AutomaticPlanRequest): AutomaticPlan {
  const { jobsPerDay } = request;
  if (!jobsPerDaySchema.safeParse(jobsPerDay).success) {
    throw new RangeError(
      `jobsPerDay is ${jobsPerDay}; it must be an integer from 1 to ${MAX_ROUTE_JOB_COUNT}`,
    );
  }
  const crewIds = [...new Set(request.crewIds)];
  const draftsByDate = [...new Set(request.dates)].sort().map((plannedDate) =>
    crewIds.map((crewId): DayDraft => ({
      crewId,
      plannedDate,
      existing: [],
      added: [],
      quota: 0,
    })),
  );
  const drafts = draftsByDate.flat();
  const draftsByKey = new Map(
    drafts.map((draft) => [getWorkdayKey({ ...draft, assigneeId: null }), draft]),
  );

  const locations = locateJobs([
    ...request.unassignedJobs.filter(({ job }) => needsAssignment(job)),
    ...request.plannedJobs.filter(
      ({ job }) => job.deletedAt === null && draftsByKey.has(getWorkdayKey(job)),
    ),
  ]);
  for (const location of locations) {
    draftsByKey.get(getWorkdayKey(location.job))?.existing.push(location);
  }
  const pending = locations.filter(({ job }) => needsAssignment(job));
  let pendingCount = pending.length;
  for (const dateDrafts of draftsByDate) {
    pendingCount = allocateQuotas(dateDrafts, pendingCount, jobsPerDay);
  }
  distributeJobs(drafts, pending);

  const added = new Set(drafts.flatMap((draft) => draft.added));
  const days = drafts.map(orderDay);
  return {
    days,
    addedCount: added.size,
    remainingJobs: pending.filter((location) => !added.has(location)).map(toPlanningJob),
    mutations: days.filter((day) => day.addedCount > 0).flatMap(buildDayMutations),
  };
}
