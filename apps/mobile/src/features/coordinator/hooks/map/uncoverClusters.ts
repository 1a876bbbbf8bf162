import type { Coordinates } from "@meterway/domain";
import type { MapMarker } from "../../../../shared/map/MapMarker";
import { getLongitudeScale } from "../../../../shared/map/region";

/** In points, between the centres of a cluster and a technician. */
export const MIN_MARKER_DISTANCE = 36;

function moveAway(point: Coordinates, obstacle: Coordinates, degreesPerPoint: number): Coordinates {
  const longitudeScale = getLongitudeScale(point.lat);
  const east = point.lng - obstacle.lng;
  const north = (point.lat - obstacle.lat) / longitudeScale;
  const minDistance = MIN_MARKER_DISTANCE * degreesPerPoint;
  if (Math.hypot(east, north) >= minDistance) {
    return point;
  }
  const angle = Math.atan2(north, east);
  return {
    lat: obstacle.lat + Math.sin(angle) * minDistance * longitudeScale,
    lng: obstacle.lng + Math.cos(angle) * minDistance,
  };
}

/**
 * Moves each cluster out from under the technicians, who usually stand among their own jobs.
 * `degreesPerPoint` is the map's scale, in degrees of longitude.
 */
export function uncoverClusters(markers: MapMarker[], degreesPerPoint: number): MapMarker[] {
  const technicians = markers.filter(({ kind }) => kind === "technician");
  return markers.map((marker) => {
    if (marker.kind !== "cluster") {
      return marker;
    }
    const coordinates = technicians.reduce(
      (point, technician) => moveAway(point, technician.coordinates, degreesPerPoint),
      marker.coordinates,
    );
    return coordinates === marker.coordinates ? marker : { ...marker, coordinates };
  });
}
