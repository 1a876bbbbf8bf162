import type { Point, Viewport } from "./viewport";

/** SVG paths in points, relative to the view's centre and before the grid's rotation. */
interface TownPaths {
  parks: string;
  streets: string;
  avenues: string;
  river: string;
}

export const GRID_ROTATION_DEGREES = -14;
const BLOCK_SIZE_M = 90;
const BLOCKS_PER_AVENUE = 4;
const MIN_STREET_SPACING = 24;
const MIN_PARK_SIZE = 10;
const PARK_SHARE = 0.06;
const RIVER_SEGMENT_LENGTH = 8;

/** Returns a number from 0 to 1 that depends only on the arguments. */
function hashCell(column: number, row: number): number {
  return Math.abs(Math.sin(column * 127.1 + row * 311.7 + 1) * 43_758.5453) % 1;
}

function getStreetOffsetM(index: number): number {
  return (index + hashCell(index, 0.5) * 0.4) * BLOCK_SIZE_M;
}

function getRiverOffsetM(distanceM: number): number {
  return 900 + 220 * Math.sin(distanceM / 620);
}

function rotateToGrid({ x, y }: Point): Point {
  const angle = (-GRID_ROTATION_DEGREES * Math.PI) / 180;
  return {
    x: x * Math.cos(angle) - y * Math.sin(angle),
    y: x * Math.sin(angle) + y * Math.cos(angle),
  };
}

/** Returns the multiples of `step` that cover the range from `start` to `end`. */
function listMultiples(start: number, end: number, step: number): number[] {
  const first = Math.floor(start / step) - 1;
  return Array.from(
    { length: Math.ceil(end / step) - first + 1 },
    (_, index) => (first + index) * step,
  );
}

export function buildTownPaths({ center, metersPerPoint, width, height }: Viewport): TownPaths {
  const origin = rotateToGrid(center);
  const radius = Math.hypot(width, height) / 2;
  const radiusM = radius * metersPerPoint;
  // Every second street is dropped each time the streets get too dense.
  const step =
    2 ** Math.max(0, Math.ceil(Math.log2((MIN_STREET_SPACING * metersPerPoint) / BLOCK_SIZE_M)));

  const getX = (column: number): number => (getStreetOffsetM(column) - origin.x) / metersPerPoint;
  const getY = (row: number): number => (getStreetOffsetM(row) - origin.y) / metersPerPoint;
  const listIndexes = (centerM: number, blockCount: number): number[] =>
    listMultiples(
      (centerM - radiusM) / BLOCK_SIZE_M,
      (centerM + radiusM) / BLOCK_SIZE_M,
      blockCount,
    );

  function drawGrid(blockCount: number): string {
    return [
      ...listIndexes(origin.x, blockCount).map((column) => `M${getX(column)} ${-radius}V${radius}`),
      ...listIndexes(origin.y, blockCount).map((row) => `M${-radius} ${getY(row)}H${radius}`),
    ].join("");
  }

  function drawParks(blockCount: number): string[] {
    return listIndexes(origin.x, blockCount).flatMap((column) =>
      listIndexes(origin.y, blockCount)
        .filter((row) => hashCell(column + blockCount, row) < PARK_SHARE)
        .map(
          (row) =>
            `M${getX(column)} ${getY(row)}H${getX(column + blockCount)}V${getY(row + blockCount)}H${getX(column)}Z`,
        ),
    );
  }

  const riverPoints = listMultiples(-radius, radius, RIVER_SEGMENT_LENGTH).map(
    (x) => `${x} ${(getRiverOffsetM(origin.x + x * metersPerPoint) - origin.y) / metersPerPoint}`,
  );
  const parkSizes = [1, BLOCKS_PER_AVENUE].filter(
    (blockCount) => (blockCount * BLOCK_SIZE_M) / metersPerPoint >= MIN_PARK_SIZE,
  );
  return {
    parks: parkSizes.flatMap(drawParks).join(""),
    streets: drawGrid(step),
    avenues: drawGrid(step * BLOCKS_PER_AVENUE),
    river: `M${riverPoints.join("L")}`,
  };
}
