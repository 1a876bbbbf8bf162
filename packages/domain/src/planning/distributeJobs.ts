import type { CalendarDate } from "../values/dates";
import { fillClusters } from "./clustering";
import type { Cluster } from "./clustering";
import { computeCentroid } from "./geometry";
import type { Point } from "./geometry";
import { listPoints, sortByAddress } from "./jobLocations";
import type { JobLocation } from "./jobLocations";
import { sortByKey } from "./sorting";

/** One crew's day while it is being filled. */
export interface DayDraft {
  crewId: string;
  plannedDate: CalendarDate;
  existing: JobLocation[];
  added: JobLocation[];
  /** The number of jobs to add. */
  quota: number;
}

interface JobPoint extends Point {
  location: JobLocation;
}

function getRemainingQuota(day: DayDraft): number {
  return day.quota - day.added.length;
}

/** A job with no coordinates takes those of another job in its building, else on its street. */
function estimatePoints(pending: JobLocation[], days: DayDraft[]): JobPoint[] {
  const pointsByKey = new Map<string, Point>();
  for (const { point, keys } of [...pending, ...days.flatMap((day) => day.existing)]) {
    if (point) {
      pointsByKey.set(keys.buildingKey, point).set(keys.streetKey, point);
    }
  }
  return pending.flatMap((location) => {
    const { buildingKey, streetKey } = location.keys;
    const point = location.point ?? pointsByKey.get(buildingKey) ?? pointsByKey.get(streetKey);
    return point ? [{ x: point.x, y: point.y, location }] : [];
  });
}

function addByDistance(days: DayDraft[], points: JobPoint[]): void {
  const clusters = days.map((day): Cluster<JobPoint> & { day: DayDraft } => {
    const existingPoints = listPoints(day.existing);
    const anchor = existingPoints.length > 0 ? computeCentroid(existingPoints) : null;
    return { day, anchor, size: 0, members: [] };
  });
  let pointCount = points.length;
  for (const cluster of sortByKey(clusters, ({ anchor }) => (anchor ? 0 : 1))) {
    cluster.size = Math.min(getRemainingQuota(cluster.day), pointCount);
    pointCount -= cluster.size;
  }
  // Consecutive clusters get adjacent areas, so sorting by crew keeps a crew in one district.
  const sizedClusters = clusters.filter(({ size }) => size > 0);
  fillClusters(
    sortByKey(sizedClusters, ({ day }) => day.crewId),
    points,
  );
  for (const { day, members } of clusters) {
    day.added.push(...members.map(({ location }) => location));
  }
}

/** Adds jobs to days that already visit their street. Returns the other jobs. */
function addToVisitedStreets(days: DayDraft[], locations: JobLocation[]): JobLocation[] {
  const daysByStreet = new Map<string, Set<DayDraft>>();
  for (const day of days) {
    for (const { keys } of day.existing) {
      daysByStreet.set(
        keys.streetKey,
        (daysByStreet.get(keys.streetKey) ?? new Set<DayDraft>()).add(day),
      );
    }
  }
  const otherLocations: JobLocation[] = [];
  for (const location of locations) {
    const streetDays = [...(daysByStreet.get(location.keys.streetKey) ?? [])];
    const day = streetDays.find((streetDay) => getRemainingQuota(streetDay) > 0);
    (day?.added ?? otherLocations).push(location);
  }
  return otherLocations;
}

/** Fills each day's quota from `pending`: by distance where possible, else street by street. */
export function distributeJobs(days: DayDraft[], pending: JobLocation[]): void {
  const points = estimatePoints(sortByAddress(pending), days);
  const located = new Set(points.map(({ location }) => location));
  const unlocated = sortByAddress(pending.filter((location) => !located.has(location)));

  const queue = addToVisitedStreets(days, unlocated);
  addByDistance(days, points);
  for (const day of days) {
    day.added.push(...queue.splice(0, getRemainingQuota(day)));
  }
}
