import type { MapMarker } from "../../../../shared/map/MapMarker";
import { MIN_MARKER_DISTANCE, uncoverClusters } from "./uncoverClusters";

const DEGREES_PER_POINT = 0.001;

function buildMarker(kind: string, x: number) {
  return { kind, coordinates: { lat: 0, lng: x * DEGREES_PER_POINT } } as MapMarker;
}

function measureDistance({ coordinates: first }: MapMarker, { coordinates: second }: MapMarker) {
  return Math.hypot(first.lat - second.lat, first.lng - second.lng) / DEGREES_PER_POINT;
}

const technician = buildMarker("technician", 0);

it("moves a cluster out from under a technician", () => {
  const [cluster] = uncoverClusters([buildMarker("cluster", 5), technician], DEGREES_PER_POINT);

  expect(measureDistance(cluster, technician)).toBeGreaterThanOrEqual(MIN_MARKER_DISTANCE);
});

it("keeps a moved cluster clear of its neighbor", () => {
  const markers = [buildMarker("cluster", 10), buildMarker("cluster", 60), technician];

  const [first, second] = uncoverClusters(markers, DEGREES_PER_POINT);

  expect(measureDistance(first, second)).toBeGreaterThanOrEqual(MIN_MARKER_DISTANCE);
});

it.each([
  ["a visible cluster", buildMarker("cluster", 50)],
  ["a covered pin", buildMarker("job", 5)],
])("keeps the position of %s", (_description, marker) => {
  expect(uncoverClusters([marker, technician], DEGREES_PER_POINT)[0]).toBe(marker);
});
