import type { ReactElement } from "react";
import { PixelRatio, Platform, View } from "react-native";
import { Marker } from "react-native-maps";
import type { MapMarker } from "../../shared/map/MapMarker";
import { MarkerGraphic } from "../../shared/map/MarkerGraphic";
import { getMarkerLayout } from "../../shared/map/markerLayout";
import { toLatLng } from "./nativeGeometry";

/** On Android, react-native-maps 1.27 can clip a marker to a bitmap of 100 physical pixels. */
const MAX_GRAPHIC_SIZE = Platform.OS === "android" ? Math.floor(100 / PixelRatio.get()) : Infinity;

interface NativeMapMarkerProps {
  marker: MapMarker;
  onPress?: (marker: MapMarker) => void;
}

export function NativeMapMarker({ marker, onPress }: NativeMapMarkerProps): ReactElement {
  const layout = getMarkerLayout(marker);
  const size = Math.min(layout.size, MAX_GRAPHIC_SIZE);

  return (
    <Marker
      identifier={marker.id}
      coordinate={toLatLng(marker.coordinates)}
      anchor={{ x: 0.5, y: layout.anchorY }}
      zIndex={layout.zIndex}
      accessibilityLabel={marker.accessibilityLabel}
      onPress={() => onPress?.(marker)}
    >
      <View collapsable={false} style={{ width: size, height: size }}>
        <MarkerGraphic marker={marker} size={size} />
      </View>
    </Marker>
  );
}
