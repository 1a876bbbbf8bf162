import type { Coordinates } from "@meterway/domain";
import type { ComponentType, Ref } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import type { MapMarker } from "../../shared/map/MapMarker";
import type { MapRegion } from "../../shared/map/region";

export interface MapHandle {
  animateToRegion(region: MapRegion): void;
}

export interface MapViewProps {
  ref?: Ref<MapHandle>;
  /** Must give the view a size. */
  style?: StyleProp<ViewStyle>;
  accessibilityLabel?: string;
  /** Read once. Move the map afterwards through `ref`, or remount it with a `key`. */
  initialRegion: MapRegion;
  /** Every marker is a native view: cluster or cap them at a few hundred. */
  markers: readonly MapMarker[];
  accuracyCircle?: { center: Coordinates; radiusM: number };
  /** The height that other views cover. The Google logo, which must stay visible, moves above it. */
  bottomInset?: number;
  /** False for a mini map, which ignores all touches. The default is true. */
  isInteractive?: boolean;
  /** Reports the visible region when a movement ends. */
  onRegionChange?: (region: MapRegion) => void;
  onMarkerPress?: (marker: MapMarker) => void;
  onPress?: (coordinates: Coordinates) => void;
}

export interface MapProvider {
  /** False in a build without a Maps key. Mounting `View` would then crash the app on Android. */
  isAvailable: boolean;
  /** Follows the theme's light or dark mode. */
  View: ComponentType<MapViewProps>;
}
