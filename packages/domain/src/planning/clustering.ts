import { computeCentroid, computeSquaredDistance, findWidestAxis } from "./geometry";
import type { Point } from "./geometry";
import { selectSmallest, sortByKey } from "./sorting";

export interface Cluster<Member extends Point> {
  /** The number of members to receive; at least 1. */
  size: number;
  /** A fixed center. Without one, the center is the centroid of `members`. */
  anchor: Point | null;
  members: Member[];
}

const REFINEMENT_PASS_COUNT = 5;
const ADJACENT_CLUSTER_COUNT = 4;

function sumSizes(clusters: Cluster<Point>[]): number {
  return clusters.reduce((sum, cluster) => sum + cluster.size, 0);
}

/** Returns the `count` points around the most central one, so that a partial plan is compact. */
function selectCentralPoints<Member extends Point>(points: Member[], count: number): Member[] {
  if (count >= points.length) {
    return points;
  }
  const centroid = computeCentroid(points);
  const [center = centroid] = selectSmallest(points, 1, (point) =>
    computeSquaredDistance(point, centroid),
  );
  return sortByKey(points, (point) => computeSquaredDistance(point, center)).slice(0, count);
}

/** Halves `clusters` and splits `points` across their widest axis, recursively. */
function bisectPoints<Member extends Point>(points: Member[], clusters: Cluster<Member>[]): void {
  if (clusters.length <= 1) {
    clusters.forEach((cluster) => (cluster.members = points));
    return;
  }
  const axis = findWidestAxis(points);
  const sortedPoints = [...points].sort((first, second) => first[axis] - second[axis]);
  const lowerClusters = clusters.slice(0, Math.floor(clusters.length / 2));
  const splitIndex = sumSizes(lowerClusters);
  bisectPoints(sortedPoints.slice(0, splitIndex), lowerClusters);
  bisectPoints(sortedPoints.slice(splitIndex), clusters.slice(lowerClusters.length));
}

function getCenter(cluster: Cluster<Point>): Point {
  return cluster.anchor ?? computeCentroid(cluster.members);
}

/** Redistributes the members of two clusters to minimize squared distances, keeping both sizes. */
function exchangeMembers<Member extends Point>(
  first: Cluster<Member>,
  second: Cluster<Member>,
): void {
  const from = getCenter(first);
  const to = getCenter(second);
  const directionX = to.x - from.x;
  const directionY = to.y - from.y;
  const members = [...first.members, ...second.members].sort(
    (left, right) => (left.x - right.x) * directionX + (left.y - right.y) * directionY,
  );
  first.members = members.slice(0, first.size);
  second.members = members.slice(first.size);
}

function refineClusters<Member extends Point>(clusters: Cluster<Member>[]): void {
  const entries = clusters.map((cluster) => ({ cluster, center: getCenter(cluster) }));
  for (const { cluster, center } of entries) {
    const adjacentEntries = selectSmallest(entries, ADJACENT_CLUSTER_COUNT, (other) =>
      other.cluster === cluster ? Infinity : computeSquaredDistance(center, other.center),
    );
    adjacentEntries.forEach((other) => exchangeMembers(cluster, other.cluster));
  }
}

/**
 * Sets the `members` of each cluster to `size` nearby points (k-means with fixed sizes). Anchored
 * clusters choose first. The sizes must not add up to more than the number of `points`.
 */
export function fillClusters<Member extends Point>(
  clusters: Cluster<Member>[],
  points: Member[],
): void {
  const freePoints = new Set(points);
  for (const cluster of clusters) {
    const { anchor, size } = cluster;
    if (anchor) {
      cluster.members = selectSmallest([...freePoints], size, (point) =>
        computeSquaredDistance(point, anchor),
      );
      cluster.members.forEach((member) => freePoints.delete(member));
    }
  }
  const freeClusters = clusters.filter(({ anchor }) => !anchor);
  bisectPoints(selectCentralPoints([...freePoints], sumSizes(freeClusters)), freeClusters);
  for (let pass = 0; pass < REFINEMENT_PASS_COUNT; pass++) {
    refineClusters(clusters);
  }
}
