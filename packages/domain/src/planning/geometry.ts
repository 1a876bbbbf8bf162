import type { Coordinates } from "../values/coordinates";

/** A position on a plane. */
export interface Point {
  x: number;
  y: number;
}

const METERS_PER_DEGREE = 111_320;

/** Projects to metres east and north of `origin`. Accurate enough within one service area. */
export function projectCoordinates({ lat, lng }: Coordinates, origin: Coordinates): Point {
  const degreesEast = ((lng - origin.lng + 540) % 360) - 180;
  return {
    x: degreesEast * METERS_PER_DEGREE * Math.cos((origin.lat * Math.PI) / 180),
    y: (lat - origin.lat) * METERS_PER_DEGREE,
  };
}

export function computeSquaredDistance(from: Point, to: Point): number {
  const deltaX = from.x - to.x;
  const deltaY = from.y - to.y;
  return deltaX * deltaX + deltaY * deltaY;
}

/** `points` must not be empty. */
export function computeCentroid(points: readonly Point[]): Point {
  return {
    x: points.reduce((sum, point) => sum + point.x, 0) / points.length,
    y: points.reduce((sum, point) => sum + point.y, 0) / points.length,
  };
}

/** Returns the axis along which `points` vary most. */
export function findWidestAxis(points: readonly Point[]): keyof Point {
  const centroid = computeCentroid(points);
  const computeSpread = (axis: keyof Point): number =>
    points.reduce((sum, point) => sum + Math.abs(point[axis] - centroid[axis]), 0);
  return computeSpread("x") >= computeSpread("y") ? "x" : "y";
}
