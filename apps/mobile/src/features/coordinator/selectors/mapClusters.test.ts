import { buildJob, buildSite } from "../../../../../../test/support/builders";
import { createRegionAround } from "../../../shared/map/region";
import { getExpansionRegion, listVisiblePins, MAX_MARKER_COUNT } from "./mapClusters";
import type { MapPin } from "./mapFilters";

const CENTER = { lat: 45, lng: 9 };

function buildPin(lat = CENTER.lat, lng = CENTER.lng): MapPin {
  return { job: buildJob(), site: { ...buildSite(), lat, lng } };
}

function clusterPins(pins: MapPin[], spanM: number, width = 390) {
  const region = createRegionAround(CENTER, spanM);
  return listVisiblePins(pins, { region, width });
}

it("leaves out pins far outside the region", () => {
  const nearPin = buildPin();

  expect(clusterPins([nearPin, buildPin(46)], 500).singlePins).toEqual([nearPin]);
});

it("keeps the pins of one point clustered at any zoom level", () => {
  expect(clusterPins([buildPin(), buildPin()], 5).clusters).toMatchObject([{ count: 2 }]);
});

it("shows a few close pins one by one", () => {
  expect(clusterPins([buildPin(45), buildPin(45.001)], 5000).singlePins).toHaveLength(2);
});

it("stays within MAX_MARKER_COUNT without losing a job", () => {
  const offsets = Array.from({ length: 30 }, (_, index) => (index - 15) / 1000);
  const pins = offsets.flatMap((north) => offsets.map((east) => buildPin(45 + north, 9 + east)));

  const { singlePins, clusters } = clusterPins(pins, 4000, 2400);

  expect(singlePins.length + clusters.length).toBeLessThanOrEqual(MAX_MARKER_COUNT);
  expect(clusters.reduce((sum, { count }) => sum + count, singlePins.length)).toBe(pins.length);
});

it("splits a cluster in its expansion region", () => {
  const pins = Array.from({ length: 40 }, (_, index) => buildPin(45 + (index % 2) / 1000));
  const viewport = { region: createRegionAround(CENTER, 50_000), width: 390 };
  const [cluster] = listVisiblePins(pins, viewport).clusters;

  const region = getExpansionRegion(cluster, viewport);

  expect(listVisiblePins(pins, { region, width: 390 }).clusters).toMatchObject([
    { count: 20 },
    { count: 20 },
  ]);
});

it("keeps a cluster's id and position after a pan", () => {
  const pins = [buildPin(), buildPin()];
  const region = createRegionAround({ lat: 45.001, lng: 9.001 }, 500);

  expect(listVisiblePins(pins, { region, width: 390 })).toEqual(clusterPins(pins, 500));
});
