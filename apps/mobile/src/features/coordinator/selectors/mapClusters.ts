import { groupByKey } from "@meterway/domain";
import type { Coordinates } from "@meterway/domain";
import Supercluster from "supercluster";
import {
  createRegionAtZoom,
  getBoundingBox,
  getZoomLevel,
  TILE_SIZE,
} from "../../../shared/map/region";
import type { BoundingBox, MapRegion } from "../../../shared/map/region";
import type { MapPin } from "./mapFilters";

export const MAX_MARKER_COUNT = 200;
/** With this few jobs in view, only those at one point are clustered, so that statuses show. */
export const MAX_UNCLUSTERED_PIN_COUNT = 30;
/** Pins that still overlap at this level, about 10 m apart, count as one point. */
const MAX_ZOOM_LEVEL = 19;
/** In points, like `CELL_WIDTH`. */
const CLUSTER_RADIUS = 48;
const CELL_WIDTH = 24;
/** Includes the markers just outside the view, which a short pan reveals. */
const OVERSCAN_FACTOR = 1.3;
const WORLD: BoundingBox = [-180, -90, 180, 90];

/** The pins in one cell of a grid. */
type Cell = [MapPin, ...MapPin[]];

interface MapViewport {
  region: MapRegion;
  /** In points. */
  width: number;
}

interface PinCluster {
  id: string;
  coordinates: Coordinates;
  count: number;
  cells: Cell[];
}

export interface VisiblePins {
  singlePins: MapPin[];
  clusters: PinCluster[];
}

function groupIntoCells(pins: readonly MapPin[], zoomLevel: number): Cell[] {
  const columnCount = Math.ceil((TILE_SIZE * 2 ** zoomLevel) / CELL_WIDTH);
  const cellsPerDegree = columnCount / 360;
  const cells = groupByKey(
    pins,
    ({ site }) =>
      Math.floor(site.lat * cellsPerDegree) * columnCount + Math.floor(site.lng * cellsPerDegree),
  );
  return [...cells.values()];
}

/**
 * A lone pin is a cluster with a `count` of 1. Supercluster gets one point for each grid cell and
 * one zoom level, because an index of every pin and level would be rebuilt whenever a pin moves.
 */
function clusterPins(pins: readonly MapPin[], zoomLevel: number): PinCluster[] {
  const index = new Supercluster<{ cells: [Cell, ...Cell[]] }, { cells: [Cell, ...Cell[]] }>({
    extent: TILE_SIZE,
    radius: CLUSTER_RADIUS,
    minZoom: zoomLevel,
    maxZoom: zoomLevel,
    reduce(cluster, { cells }) {
      cluster.cells = [...cluster.cells, ...cells];
    },
  });
  index.load(
    groupIntoCells(pins, zoomLevel).map((cell) => ({
      type: "Feature",
      geometry: { type: "Point", coordinates: [cell[0].site.lng, cell[0].site.lat] },
      properties: { cells: [cell] },
    })),
  );
  return index.getClusters(WORLD, zoomLevel).map(({ geometry, properties: { cells } }) => {
    const [lng = 0, lat = 0] = geometry.coordinates;
    const count = cells.reduce((sum, cell) => sum + cell.length, 0);
    return { id: `cluster-${cells[0][0].job.id}`, coordinates: { lat, lng }, count, cells };
  });
}

function getClusterZoomLevel({ region, width }: MapViewport): number {
  return Math.max(0, Math.min(getZoomLevel(region, width), MAX_ZOOM_LEVEL));
}

export function listClusterPins(cluster: PinCluster): MapPin[] {
  return cluster.cells.flat();
}

/** Above `MAX_MARKER_COUNT` markers it clusters more coarsely, so that no job is left out. */
export function listVisiblePins(pins: readonly MapPin[], viewport: MapViewport): VisiblePins {
  const { region } = viewport;
  const [west, south, east, north] = getBoundingBox({
    ...region,
    latDelta: region.latDelta * OVERSCAN_FACTOR,
    lngDelta: region.lngDelta * OVERSCAN_FACTOR,
  });
  const pinsInView = pins.filter(
    ({ site: { lat, lng } }) => south <= lat && lat <= north && west <= lng && lng <= east,
  );
  let zoomLevel =
    pinsInView.length > MAX_UNCLUSTERED_PIN_COUNT ? getClusterZoomLevel(viewport) : MAX_ZOOM_LEVEL;
  let clusters = clusterPins(pinsInView, zoomLevel);
  while (clusters.length > MAX_MARKER_COUNT && zoomLevel > 0) {
    zoomLevel -= 1;
    clusters = clusterPins(pinsInView, zoomLevel);
  }
  return {
    singlePins: clusters.filter(({ count }) => count === 1).flatMap(listClusterPins),
    clusters: clusters.filter(({ count }) => count > 1),
  };
}

/** Returns the region in which `cluster` splits, or null if its pins share one point. */
export function getExpansionRegion(cluster: PinCluster, viewport: MapViewport): MapRegion | null {
  const pins = listClusterPins(cluster);
  for (
    let zoomLevel = getClusterZoomLevel(viewport) + 1;
    zoomLevel <= MAX_ZOOM_LEVEL;
    zoomLevel++
  ) {
    if (clusterPins(pins, zoomLevel).length > 1) {
      return createRegionAtZoom(cluster.coordinates, zoomLevel, viewport.width);
    }
  }
  return null;
}
