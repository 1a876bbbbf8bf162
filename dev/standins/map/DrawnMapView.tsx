import { useEffect, useEffectEvent, useImperativeHandle, useState } from "react";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { GestureResponderEvent, LayoutChangeEvent } from "react-native";
import type { MapViewProps } from "../../../apps/mobile/src/platform/map/MapProvider";
import { DrawnMapMarker } from "./DrawnMapMarker";
import { TownDrawing } from "./TownDrawing";
import { createViewport, getVisibleRegion, toCoordinates, toViewPoint } from "./viewport";
import type { Point, Size, Viewport } from "./viewport";

/** Applies until the first layout event, which Jest never sends. */
const DEFAULT_SIZE: Size = { width: 390, height: 640 };
const MAX_TAP_DISTANCE = 5;
const MIN_METERS_PER_POINT = 0.1;
const MAX_METERS_PER_POINT = 20_000;

interface Drag {
  startPoint: Point;
  startViewport: Viewport;
}

function getDragOffset({ startPoint }: Drag, { nativeEvent }: GestureResponderEvent): Point {
  return { x: nativeEvent.pageX - startPoint.x, y: nativeEvent.pageY - startPoint.y };
}

/** A map of an invented town, for the browser preview and for Jest. */
export function DrawnMapView({
  ref,
  style,
  accessibilityLabel,
  initialRegion,
  markers,
  accuracyCircle,
  isInteractive = true,
  onRegionChange,
  onMarkerPress,
  onPress,
}: MapViewProps): ReactElement {
  const [size, setSize] = useState(DEFAULT_SIZE);
  const [region, setRegion] = useState(initialRegion);
  const [drag, setDrag] = useState<Drag | null>(null);
  const viewport = createViewport(region, size);

  useImperativeHandle(ref, () => ({ animateToRegion: setRegion }), []);

  const reportRegion = useEffectEvent(() => onRegionChange?.(getVisibleRegion(viewport)));
  useEffect(() => {
    if (!drag) {
      reportRegion();
    }
  }, [drag, region, size]);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that is hidden behind another has no size.
    if (layout.width > 0 && layout.height > 0) {
      setSize(layout);
    }
  }

  function handleGrant({ nativeEvent }: GestureResponderEvent): void {
    setDrag({
      startPoint: { x: nativeEvent.pageX, y: nativeEvent.pageY },
      startViewport: viewport,
    });
  }

  function handleMove(event: GestureResponderEvent): void {
    if (drag) {
      setRegion(getVisibleRegion(drag.startViewport, getDragOffset(drag, event)));
    }
  }

  function handleRelease(event: GestureResponderEvent): void {
    const offset = drag ? getDragOffset(drag, event) : { x: 0, y: 0 };
    if (Math.hypot(offset.x, offset.y) <= MAX_TAP_DISTANCE) {
      const { locationX, locationY } = event.nativeEvent;
      onPress?.(toCoordinates(viewport, { x: locationX, y: locationY }));
    }
    setDrag(null);
  }

  function handleWheel({ deltaY }: { deltaY: number }): void {
    const requestedScale = viewport.metersPerPoint * 2 ** (deltaY / 300);
    const metersPerPoint = Math.min(
      MAX_METERS_PER_POINT,
      Math.max(MIN_METERS_PER_POINT, requestedScale),
    );
    setRegion(getVisibleRegion({ ...viewport, metersPerPoint }));
  }

  // react-native-web forwards `onWheel`, which React Native's prop types do not declare.
  const browserProps = { onWheel: handleWheel };

  return (
    <View
      {...browserProps}
      testID="map"
      aria-label={accessibilityLabel}
      onLayout={handleLayout}
      style={[styles.container, style, !isInteractive && styles.inert]}
    >
      <View
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => isInteractive}
        onResponderGrant={handleGrant}
        onResponderMove={handleMove}
        onResponderRelease={handleRelease}
        onResponderTerminate={() => setDrag(null)}
      >
        <TownDrawing viewport={viewport} accuracyCircle={accuracyCircle} />
      </View>
      {markers.map((marker) => (
        <DrawnMapMarker
          key={marker.id}
          marker={marker}
          point={toViewPoint(viewport, marker.coordinates)}
          onPress={onMarkerPress}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: "hidden", userSelect: "none" },
  inert: { pointerEvents: "none" },
});
