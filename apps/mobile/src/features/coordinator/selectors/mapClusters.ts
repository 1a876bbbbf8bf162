import type { Coordinates } from "@meterway/domain";
import { lruMemoize } from "@reduxjs/toolkit";
import Supercluster from "supercluster";
import { createRegionAtZoom, getBoundingBox, getZoomLevel } from "../../../shared/map/region";
import type { MapRegion } from "../../../shared/map/region";
import type { MapPin } from "./mapFilters";

export const MAX_MARKER_COUNT = 200;
/** With this few jobs in view, only those at one point are clustered, so that statuses show. */
export const MAX_UNCLUSTERED_PIN_COUNT = 30;
/** Pins that still overlap at this level, about 10 m apart, count as one point. */
const MAX_ZOOM_LEVEL = 19;
/** With the map's tile size as `extent`, `radius` is in points. Small nodes index faster. */
const CLUSTER_OPTIONS = { extent: 256, radius: 48, nodeSize: 16, maxZoom: MAX_ZOOM_LEVEL };
/** Includes the markers just outside the view, which a short pan reveals. */
const OVERSCAN_FACTOR = 1.3;

/** Holds positions only. A pin's status and precision are read from the current pins. */
export type ClusterIndex = Supercluster<{ pinIndex: number }, object>;

export interface MapViewport {
  region: MapRegion;
  /** In points. */
  width: number;
}

export interface PinCluster {
  id: number;
  coordinates: Coordinates;
  count: number;
}

export interface VisiblePins {
  singlePins: MapPin[];
  clusters: PinCluster[];
}

function buildClusterIndex(pins: readonly MapPin[]): ClusterIndex {
  const index: ClusterIndex = new Supercluster(CLUSTER_OPTIONS);
  return index.load(
    pins.map(({ site }, pinIndex) => ({
      type: "Feature",
      geometry: { type: "Point", coordinates: [site.lng, site.lat] },
      properties: { pinIndex },
    })),
  );
}

function hasSamePositions(first: readonly MapPin[], second: readonly MapPin[]): boolean {
  return (
    first.length === second.length &&
    first.every(({ site }, pinIndex) => {
      const otherSite = second[pinIndex]?.site;
      return site.lat === otherSite?.lat && site.lng === otherSite.lng;
    })
  );
}

/** Returns a function that indexes pins again only when one is added, removed or moved. */
export function createClusterIndexer(): (pins: readonly MapPin[]) => ClusterIndex {
  return lruMemoize(buildClusterIndex, hasSamePositions);
}

/** Above `MAX_MARKER_COUNT` markers it clusters more coarsely, so that no job is left out. */
export function listVisiblePins(
  index: ClusterIndex,
  pins: readonly MapPin[],
  { region, width }: MapViewport,
): VisiblePins {
  const boundingBox = getBoundingBox({
    ...region,
    latDelta: region.latDelta * OVERSCAN_FACTOR,
    lngDelta: region.lngDelta * OVERSCAN_FACTOR,
  });
  let zoomLevel = Math.min(getZoomLevel(region, width), MAX_ZOOM_LEVEL);
  let features = index.getClusters(boundingBox, zoomLevel);
  const pinCount = features.reduce(
    (sum, { properties }) => sum + ("cluster" in properties ? properties.point_count : 1),
    0,
  );
  if (pinCount <= MAX_UNCLUSTERED_PIN_COUNT) {
    features = index.getClusters(boundingBox, MAX_ZOOM_LEVEL);
  }
  while (features.length > MAX_MARKER_COUNT && zoomLevel > 0) {
    zoomLevel -= 1;
    features = index.getClusters(boundingBox, zoomLevel);
  }

  return {
    singlePins: features.flatMap(({ properties }) =>
      "pinIndex" in properties ? (pins[properties.pinIndex] ?? []) : [],
    ),
    clusters: features.flatMap(({ properties, geometry }) => {
      const [lng = 0, lat = 0] = geometry.coordinates;
      return "cluster" in properties
        ? { id: properties.cluster_id, coordinates: { lat, lng }, count: properties.point_count }
        : [];
    }),
  };
}

/** Returns the region in which `cluster` splits, or null if its pins share one point. */
export function getExpansionRegion(
  index: ClusterIndex,
  cluster: PinCluster,
  { region, width }: MapViewport,
): MapRegion | null {
  const expansionLevel = index.getClusterExpansionZoom(cluster.id);
  // The marker limit can keep a cluster beyond its expansion level.
  const zoomLevel = Math.max(expansionLevel, getZoomLevel(region, width) + 1);
  return zoomLevel > MAX_ZOOM_LEVEL
    ? null
    : createRegionAtZoom(cluster.coordinates, zoomLevel, width);
}

export function listClusterPins(
  index: ClusterIndex,
  pins: readonly MapPin[],
  cluster: PinCluster,
): MapPin[] {
  return index
    .getLeaves(cluster.id, cluster.count)
    .flatMap(({ properties }) => pins[properties.pinIndex] ?? []);
}
