import type { Mutation } from "../mutations/mutation";
import { isJobClosed } from "../rules/statusFlow";
import { computeSquaredDistance } from "./geometry";
import {
  groupIntoStops,
  listPoints,
  locateJobs,
  sortByPlannedOrder,
  toPlanningJob,
} from "./jobLocations";
import type { JobLocation, RouteStop } from "./jobLocations";
import { optimizePath } from "./optimizePath";
import { buildOrderMutations } from "./orderMutations";
import { selectSmallest } from "./sorting";
import type { PlanningJob } from "./workday";

/** The time to order a route grows with the square of its length. */
export const MAX_ROUTE_JOB_COUNT = 1000;

interface ShortenedRoute {
  jobs: PlanningJob[];
  distanceBeforeM: number;
  distanceAfterM: number;
  /** Empty if the order is unchanged. */
  mutations: Mutation[];
}

function isMovable({ job }: JobLocation): boolean {
  return job.status !== "in_progress" && !isJobClosed(job.status);
}

/** Returns the straight-line length in whole metres, skipping jobs with no coordinates. */
export function measureRouteM(route: readonly JobLocation[]): number {
  const legLengths = listPoints(route).map((point, index, points) =>
    Math.sqrt(computeSquaredDistance(point, points[index + 1] ?? point)),
  );
  return Math.round(legLengths.reduce((sum, length) => sum + length, 0));
}

/** Returns an order that is no longer than `route`. Started and closed jobs keep their index. */
export function orderRoute(route: JobLocation[], perturbationCount?: number): JobLocation[] {
  const movableFlags = route.map(isMovable);
  const { stops, unlocated } = groupIntoStops(route.filter(isMovable));
  const optimizedStops = optimizePath(stops, {
    start: listPoints(route.slice(0, movableFlags.indexOf(true))).at(-1),
    end: listPoints(route.slice(movableFlags.lastIndexOf(true) + 1)).at(0),
    perturbationCount,
  });

  const buildRoute = (orderedStops: RouteStop[]): JobLocation[] => {
    const queue = [...orderedStops.flatMap((stop) => stop.locations), ...unlocated];
    return route.map((location, index) =>
      movableFlags[index] ? (queue.shift() ?? location) : location,
    );
  };
  // The optimizer does not see fixed jobs in mid-route, so either direction may be the shorter one.
  // The earliest candidate wins a tie, so that stops are not reordered for no gain.
  const candidates = [stops, optimizedStops, [...optimizedStops].reverse()].map(buildRoute);
  return selectSmallest([...candidates, route], 1, measureRouteM)[0] ?? route;
}

/**
 * Orders one workday by straight-line distance. Jobs at one address stay together, and jobs with no
 * coordinates follow by address. Throws above `MAX_ROUTE_JOB_COUNT` jobs.
 */
export function shortenRoute(workdayJobs: readonly PlanningJob[]): ShortenedRoute {
  if (workdayJobs.length > MAX_ROUTE_JOB_COUNT) {
    throw new RangeError(
      `workdayJobs has ${workdayJobs.length} jobs; the maximum is ${MAX_ROUTE_JOB_COUNT}`,
    );
  }
  const currentRoute = sortByPlannedOrder(locateJobs(workdayJobs));
  const route = orderRoute(currentRoute);
  return {
    jobs: route.map(toPlanningJob),
    distanceBeforeM: measureRouteM(currentRoute),
    distanceAfterM: measureRouteM(route),
    mutations: buildOrderMutations(route.map(({ job }) => job)),
  };
}
