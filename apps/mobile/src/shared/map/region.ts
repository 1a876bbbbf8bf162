import type { Coordinates } from "@meterway/domain";

/** A centre and the spans, in degrees, of the area around it. */
export interface MapRegion extends Coordinates {
  latDelta: number;
  lngDelta: number;
}

export type BoundingBox = [west: number, south: number, east: number, north: number];

export const METERS_PER_LATITUDE_DEGREE = 111_320;
const STREET_LEVEL_SPAN_M = 300;
/** Controls cover a map's top and bottom, but not its sides. */
const FIT_PADDING_FACTORS = { lat: 1.4, lng: 1.25 };
export const TILE_SIZE = 256;

/** Returns the length of a degree of longitude at `lat`, relative to a degree of latitude. */
export function getLongitudeScale(lat: number): number {
  return Math.cos((lat * Math.PI) / 180);
}

export function createRegionAround(center: Coordinates, spanM = STREET_LEVEL_SPAN_M): MapRegion {
  const { lat, lng } = center;
  const latDelta = spanM / METERS_PER_LATITUDE_DEGREE;
  return { lat, lng, latDelta, lngDelta: latDelta / getLongitudeScale(lat) };
}

/** Returns a padded region that holds all `points`, or null if there are none. */
export function fitRegion(points: readonly Coordinates[]): MapRegion | null {
  if (points.length === 0) {
    return null;
  }
  let [west, south, east, north] = [180, 90, -180, -90];
  for (const { lat, lng } of points) {
    west = Math.min(west, lng);
    south = Math.min(south, lat);
    east = Math.max(east, lng);
    north = Math.max(north, lat);
  }
  const minimum = createRegionAround({ lat: (south + north) / 2, lng: (west + east) / 2 });
  return {
    ...minimum,
    latDelta: Math.min(170, Math.max(minimum.latDelta, (north - south) * FIT_PADDING_FACTORS.lat)),
    lngDelta: Math.min(350, Math.max(minimum.lngDelta, (east - west) * FIT_PADDING_FACTORS.lng)),
  };
}

export function getBoundingBox({ lat, lng, latDelta, lngDelta }: MapRegion): BoundingBox {
  return [lng - lngDelta / 2, lat - latDelta / 2, lng + lngDelta / 2, lat + latDelta / 2];
}

/** Returns the Web Mercator zoom level at which `region` fills a view `viewWidth` points wide. */
export function getZoomLevel(region: MapRegion, viewWidth: number): number {
  return Math.round(Math.log2((360 * viewWidth) / (TILE_SIZE * region.lngDelta)));
}

/** The inverse of `getZoomLevel`. */
export function createRegionAtZoom(
  { lat, lng }: Coordinates,
  zoomLevel: number,
  viewWidth: number,
): MapRegion {
  const lngDelta = (360 * viewWidth) / (TILE_SIZE * 2 ** zoomLevel);
  // Half as high as wide, so that the width decides the fit in a landscape view too.
  return { lat, lng, latDelta: (lngDelta * getLongitudeScale(lat)) / 2, lngDelta };
}
