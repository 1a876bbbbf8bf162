import { hasCoordinates } from "../values/coordinates";
import { getAddressKeys } from "./address";
import type { AddressKeys } from "./address";
import { computeSquaredDistance, projectCoordinates } from "./geometry";
import type { Point } from "./geometry";
import { sortByKey } from "./sorting";
import { comparePlannedOrder } from "./workday";
import type { PlanningJob } from "./workday";

/** A job with the derived values that routing and grouping read many times. */
export interface JobLocation extends PlanningJob {
  keys: AddressKeys;
  point: Point | null;
}

/** Jobs that are visited together. */
export interface RouteStop extends Point {
  locations: JobLocation[];
}

/** Equal addresses that are farther apart, such as a road with no house numbers, are separate stops. */
const MAX_BUILDING_RADIUS_M = 150;

/** Sorts by job id, so that neither the projection nor any tie depends on the order of `jobs`. */
export function locateJobs(jobs: readonly PlanningJob[]): JobLocation[] {
  const sortedJobs = sortByKey(jobs, ({ job }) => job.id);
  const origin = sortedJobs.map(({ site }) => site).find(hasCoordinates);
  return sortedJobs.map(({ job, site }) => ({
    job,
    site,
    keys: getAddressKeys(site.address),
    point: origin && hasCoordinates(site) ? projectCoordinates(site, origin) : null,
  }));
}

export function toPlanningJob({ job, site }: JobLocation): PlanningJob {
  return { job, site };
}

export function sortByAddress(locations: readonly JobLocation[]): JobLocation[] {
  return sortByKey(locations, ({ keys }) => keys.sortKey);
}

export function sortByPlannedOrder(locations: readonly JobLocation[]): JobLocation[] {
  return [...locations].sort((first, second) => comparePlannedOrder(first.job, second.job));
}

/** Meters at one address keep their order, which at first is that of the client's list. */
function sortForVisiting(locations: readonly JobLocation[]): JobLocation[] {
  return sortByAddress(sortByPlannedOrder(locations));
}

export function listPoints(locations: readonly JobLocation[]): Point[] {
  return locations.map(({ point }) => point).filter((point) => point !== null);
}

/**
 * Merges the jobs of one building or one point into a stop, in order of first appearance.
 * `unlocated` holds, by address, the jobs of buildings that have no coordinates at all.
 */
export function groupIntoStops(locations: readonly JobLocation[]): {
  stops: RouteStop[];
  unlocated: JobLocation[];
} {
  const stopsByPoint = new Map<string, RouteStop>();
  const stopsByBuilding = new Map<string, RouteStop>();
  for (const location of locations) {
    const { point, keys } = location;
    if (!point) {
      continue;
    }
    let stop = stopsByBuilding.get(keys.buildingKey);
    if (!stop || computeSquaredDistance(stop, point) > MAX_BUILDING_RADIUS_M ** 2) {
      const pointKey = `${Math.round(point.x)},${Math.round(point.y)}`;
      stop = stopsByPoint.get(pointKey) ?? { x: point.x, y: point.y, locations: [] };
      stopsByPoint.set(pointKey, stop);
      stopsByBuilding.set(keys.buildingKey, stop);
    }
    stop.locations.push(location);
  }

  const unlocated: JobLocation[] = [];
  for (const location of locations.filter(({ point }) => !point)) {
    (stopsByBuilding.get(location.keys.buildingKey)?.locations ?? unlocated).push(location);
  }
  const stops = [...stopsByPoint.values()];
  for (const stop of stops) {
    stop.locations = sortForVisiting(stop.locations);
  }
  return { stops, unlocated: sortForVisiting(unlocated) };
}
