import type { ReactElement } from "react";
import { Pressable } from "react-native";
import type { MapMarker } from "../../../apps/mobile/src/shared/map/MapMarker";
import { MarkerGraphic } from "../../../apps/mobile/src/shared/map/MarkerGraphic";
import { getMarkerLayout } from "../../../apps/mobile/src/shared/map/markerLayout";
import type { Point } from "./viewport";

interface DrawnMapMarkerProps {
  marker: MapMarker;
  point: Point;
  onPress?: (marker: MapMarker) => void;
}

export function DrawnMapMarker({ marker, point, onPress }: DrawnMapMarkerProps): ReactElement {
  const { size, anchorY, zIndex } = getMarkerLayout(marker);

  return (
    <Pressable
      role="button"
      aria-label={marker.accessibilityLabel}
      testID={marker.kind === "job" ? `${marker.precision}-pin` : `${marker.kind}-marker`}
      onPress={() => onPress?.(marker)}
      style={{
        position: "absolute",
        left: point.x - size / 2,
        top: point.y - size * anchorY,
        zIndex,
      }}
    >
      <MarkerGraphic marker={marker} size={size} />
    </Pressable>
  );
}
