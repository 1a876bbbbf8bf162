import type { MapMarker } from "../../../../shared/map/MapMarker";
import { getMarkerLayout } from "../../../../shared/map/markerLayout";
import { getLongitudeScale } from "../../../../shared/map/region";

/** In points, east and north. */
interface Offset {
  x: number;
  y: number;
}

/** In points, between the centres of a cluster and any other marker. */
export const MIN_MARKER_DISTANCE = 42;
const MOVE_DISTANCES = [12, 24, 36, 48];
const DIRECTION_COUNT = 12;
const NEIGHBOR_DISTANCE = MIN_MARKER_DISTANCE + Math.max(...MOVE_DISTANCES);
const NO_MOVE: Offset = { x: 0, y: 0 };

/** A sideways move counts double, because a phone has less room at its sides. */
function getMoveCost({ x, y }: Offset): number {
  return Math.hypot(2 * x, y);
}

const MOVES: Offset[] = [
  NO_MOVE,
  ...MOVE_DISTANCES.flatMap((distance) =>
    Array.from({ length: DIRECTION_COUNT }, (_, index) => {
      const angle = (2 * Math.PI * index) / DIRECTION_COUNT;
      return { x: distance * Math.sin(angle), y: -distance * Math.cos(angle) };
    }),
  ),
].sort((first, second) => getMoveCost(first) - getMoveCost(second));

function addOffsets(first: Offset, second: Offset): Offset {
  return { x: first.x + second.x, y: first.y + second.y };
}

function isWithinDistance(first: Offset, second: Offset, distance: number): boolean {
  return Math.hypot(first.x - second.x, first.y - second.y) < distance;
}

/** Returns `NO_MOVE` if no move is needed, or if none clears all `obstacles`. */
function findCheapestMove(center: Offset, obstacles: Offset[]): Offset {
  const neighbors = obstacles.filter((other) => isWithinDistance(center, other, NEIGHBOR_DISTANCE));
  const isFree = (point: Offset): boolean =>
    !neighbors.some((other) => isWithinDistance(point, other, MIN_MARKER_DISTANCE));
  return MOVES.find((move) => isFree(addOffsets(center, move))) ?? NO_MOVE;
}

/**
 * Moves each cluster clear of the other markers, because technicians usually stand among their own
 * jobs. `degreesPerPoint` is the map's scale, in degrees of longitude.
 */
export function uncoverClusters(markers: MapMarker[], degreesPerPoint: number): MapMarker[] {
  const latDegreesPerPoint = degreesPerPoint * getLongitudeScale(markers[0]?.coordinates.lat ?? 0);

  function getCenter(marker: MapMarker): Offset {
    const { size, anchorY } = getMarkerLayout(marker);
    const { lat, lng } = marker.coordinates;
    return { x: lng / degreesPerPoint, y: lat / latDegreesPerPoint + (anchorY - 0.5) * size };
  }

  const obstacles = markers.filter(({ kind }) => kind !== "cluster").map(getCenter);
  return markers.map((marker) => {
    if (marker.kind !== "cluster") {
      return marker;
    }
    const center = getCenter(marker);
    const move = findCheapestMove(center, obstacles);
    const { x, y } = addOffsets(center, move);
    obstacles.push({ x, y });
    return move === NO_MOVE
      ? marker
      : { ...marker, coordinates: { lat: y * latDegreesPerPoint, lng: x * degreesPerPoint } };
  });
}
