import type { MapMarker } from "../../../../shared/map/MapMarker";
import { MIN_MARKER_DISTANCE, uncoverClusters } from "./uncoverClusters";

const DEGREES_PER_POINT = 0.001;

function buildMarker(kind: string, x: number) {
  return { kind, coordinates: { lat: 45, lng: x * DEGREES_PER_POINT } } as MapMarker;
}

it.each([
  ["moves a covered cluster aside", "cluster", 5, MIN_MARKER_DISTANCE],
  ["keeps the position of a visible cluster", "cluster", 50, 50],
  ["keeps the position of a covered pin", "job", 5, 5],
])("%s", (_description, kind, x, expectedX) => {
  const markers = [buildMarker(kind, x), buildMarker("technician", 0)];

  const [marker] = uncoverClusters(markers, DEGREES_PER_POINT);

  expect(marker.coordinates.lng / DEGREES_PER_POINT).toBeCloseTo(expectedX);
});
