import { useEffect, useImperativeHandle, useRef, useState } from "react";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import MapView, { Circle, PROVIDER_GOOGLE } from "react-native-maps";
import type { MapPressEvent, Region } from "react-native-maps";
import { useTheme } from "react-native-paper";
import { useReducedMotion } from "react-native-reanimated";
import { MARKER_COLORS } from "../../shared/theme/mapColors";
import { getAppearanceKey } from "../../shared/map/markerLayout";
import { DARK_MAP_STYLE, LIGHT_MAP_STYLE } from "./googleMapStyles";
import type { MapViewProps } from "./MapProvider";
import { fromLatLng, fromNativeRegion, toLatLng, toNativeRegion } from "./nativeGeometry";
import { NativeMapMarker } from "./NativeMapMarker";
import { useAppendOnlyOrder } from "./useAppendOnlyOrder";

const ANIMATION_DURATION_MS = 350;

export function NativeMapView({
  ref,
  style,
  accessibilityLabel,
  initialRegion,
  markers,
  accuracyCircle,
  bottomInset = 0,
  isInteractive = true,
  onRegionChange,
  onMarkerPress,
  onPress,
}: MapViewProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const theme = useTheme();
  const orderedMarkers = useAppendOnlyOrder(markers);
  const durationMs = useReducedMotion() ? 0 : ANIMATION_DURATION_MS;
  const [isReady, setIsReady] = useState(false);
  const [targetRegion, setTargetRegion] = useState<Region | null>(null);

  useImperativeHandle(
    ref,
    () => ({ animateToRegion: (region) => setTargetRegion(toNativeRegion(region)) }),
    [],
  );

  // The native map drops a camera command that arrives before it is ready.
  useEffect(() => {
    if (isReady && targetRegion) {
      mapRef.current?.animateToRegion(targetRegion, durationMs);
    }
  }, [isReady, targetRegion, durationMs]);

  function handlePress({ nativeEvent }: MapPressEvent): void {
    // A press on a marker also reaches the map.
    if (nativeEvent.action !== "marker-press") {
      onPress?.(fromLatLng(nativeEvent.coordinate));
    }
  }

  return (
    <View style={[style, !isInteractive && styles.inert]}>
      <MapView
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        accessibilityLabel={accessibilityLabel}
        provider={PROVIDER_GOOGLE}
        customMapStyle={theme.dark ? DARK_MAP_STYLE : LIGHT_MAP_STYLE}
        initialRegion={toNativeRegion(initialRegion)}
        // Android crashes if the padding changes before the map is ready.
        mapPadding={isReady ? { top: 0, right: 0, bottom: bottomInset, left: 0 } : undefined}
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        rotateEnabled={false}
        pitchEnabled={false}
        moveOnMarkerPress={false}
        // Android's toolbar would navigate to the coordinates of an approximate pin.
        toolbarEnabled={false}
        onMapReady={() => setIsReady(true)}
        onRegionChangeComplete={(region) => onRegionChange?.(fromNativeRegion(region))}
        onPress={handlePress}
      >
        {accuracyCircle && (
          <Circle
            center={toLatLng(accuracyCircle.center)}
            radius={accuracyCircle.radiusM}
            fillColor={MARKER_COLORS.accuracyCircle}
            strokeColor={MARKER_COLORS.accuracyCircle}
          />
        )}
        {/* Android stops redrawing a marker's bitmap, so a new appearance needs a new key. */}
        {orderedMarkers.map((marker) => (
          <NativeMapMarker key={getAppearanceKey(marker)} marker={marker} onPress={onMarkerPress} />
        ))}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  inert: { pointerEvents: "none" },
});
