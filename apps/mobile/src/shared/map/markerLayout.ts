import type { MapMarker } from "./MapMarker";

interface MarkerLayout {
  /** The edge of the square graphic, in points. */
  size: number;
  /** The point that lies on the coordinates, as a fraction of the height from the top. */
  anchorY: number;
  zIndex: number;
}

const PIN_TIP_Y = 0.94;

export function getMarkerLayout(marker: MapMarker): MarkerLayout {
  switch (marker.kind) {
    case "ownPosition":
      return { size: 32, anchorY: 0.5, zIndex: 1 };
    case "job":
      return marker.isSelected
        ? { size: 62, anchorY: PIN_TIP_Y, zIndex: 5 }
        : { size: 44, anchorY: PIN_TIP_Y, zIndex: 2 };
    case "cluster":
      return { size: 44, anchorY: 0.5, zIndex: 3 };
    case "technician":
      return { size: 48, anchorY: 0.5, zIndex: 4 };
  }
}

/** Changes whenever the marker's graphic does, but not when the marker only moves. */
export function getAppearanceKey(marker: MapMarker): string {
  const { coordinates, accessibilityLabel, ...appearance } = marker;
  return JSON.stringify(appearance);
}
