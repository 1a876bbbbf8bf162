import { getDistance } from "geolib";

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface OptionalCoordinates {
  lat: number | null;
  lng: number | null;
}

/** "Meter is here" asks for confirmation when the fix is less accurate than this. */
export const MAX_EXACT_ACCURACY_M = 30;

export function hasCoordinates<T extends OptionalCoordinates>(value: T): value is T & Coordinates {
  return value.lat !== null && value.lng !== null;
}

export function computeDistanceM(from: Coordinates, to: Coordinates): number {
  return getDistance({ lat: from.lat, lng: from.lng }, { lat: to.lat, lng: to.lng });
}

/** An unknown accuracy counts as poor. */
export function isAccuracyPoor(accuracyM: number | null): boolean {
  return accuracyM === null || accuracyM > MAX_EXACT_ACCURACY_M;
}
