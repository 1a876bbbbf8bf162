import type { ReactElement } from "react";
import { View } from "react-native";
import { Marker } from "react-native-maps";
import type { MapMarker } from "../../shared/map/MapMarker";
import { MarkerGraphic } from "../../shared/map/MarkerGraphic";
import { getMarkerLayout } from "../../shared/map/markerLayout";
import { toLatLng } from "./nativeGeometry";

interface NativeMapMarkerProps {
  marker: MapMarker;
  onPress?: (marker: MapMarker) => void;
}

export function NativeMapMarker({ marker, onPress }: NativeMapMarkerProps): ReactElement {
  const { size, anchorY, zIndex } = getMarkerLayout(marker);

  return (
    <Marker
      identifier={marker.id}
      coordinate={toLatLng(marker.coordinates)}
      anchor={{ x: 0.5, y: anchorY }}
      zIndex={zIndex}
      accessibilityLabel={marker.accessibilityLabel}
      onPress={() => onPress?.(marker)}
    >
      {/* Android sizes the bitmap by the first native child, and clips what exceeds it. */}
      <View collapsable={false} style={{ width: size, height: size }}>
        <MarkerGraphic marker={marker} size={size} />
      </View>
    </Marker>
  );
}
