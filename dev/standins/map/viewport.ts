import type { Coordinates } from "@meterway/domain";
import {
  getLongitudeScale,
  METERS_PER_LATITUDE_DEGREE,
} from "../../../apps/mobile/src/shared/map/region";
import type { MapRegion } from "../../../apps/mobile/src/shared/map/region";

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** A view of the town's plane, whose axes run east and south from the town centre, in metres. */
export interface Viewport extends Size {
  center: Point;
  metersPerPoint: number;
}

export const TOWN_CENTER: Coordinates = { lat: 45.4642, lng: 9.19 };
const METERS_PER_LONGITUDE_DEGREE = METERS_PER_LATITUDE_DEGREE * getLongitudeScale(TOWN_CENTER.lat);

function toPlanePoint({ lat, lng }: Coordinates): Point {
  return {
    x: (lng - TOWN_CENTER.lng) * METERS_PER_LONGITUDE_DEGREE,
    y: (TOWN_CENTER.lat - lat) * METERS_PER_LATITUDE_DEGREE,
  };
}

export function createViewport(region: MapRegion, { width, height }: Size): Viewport {
  const metersPerPoint = Math.max(
    (region.lngDelta * METERS_PER_LONGITUDE_DEGREE) / width,
    (region.latDelta * METERS_PER_LATITUDE_DEGREE) / height,
  );
  return { width, height, metersPerPoint, center: toPlanePoint(region) };
}

export function toViewPoint(
  { center, metersPerPoint, width, height }: Viewport,
  coordinates: Coordinates,
): Point {
  const { x, y } = toPlanePoint(coordinates);
  return {
    x: width / 2 + (x - center.x) / metersPerPoint,
    y: height / 2 + (y - center.y) / metersPerPoint,
  };
}

export function toCoordinates(
  { center, metersPerPoint, width, height }: Viewport,
  { x, y }: Point,
): Coordinates {
  const eastM = center.x + (x - width / 2) * metersPerPoint;
  const southM = center.y + (y - height / 2) * metersPerPoint;
  return {
    lat: TOWN_CENTER.lat - southM / METERS_PER_LATITUDE_DEGREE,
    lng: TOWN_CENTER.lng + eastM / METERS_PER_LONGITUDE_DEGREE,
  };
}

/** Returns the region in view after the map was dragged by `offset` points. */
export function getVisibleRegion(viewport: Viewport, offset: Point = { x: 0, y: 0 }): MapRegion {
  const { width, height, metersPerPoint } = viewport;
  return {
    ...toCoordinates(viewport, { x: width / 2 - offset.x, y: height / 2 - offset.y }),
    latDelta: (height * metersPerPoint) / METERS_PER_LATITUDE_DEGREE,
    lngDelta: (width * metersPerPoint) / METERS_PER_LONGITUDE_DEGREE,
  };
}
