import { useState } from "react";
import type { MapMarker } from "../../shared/map/MapMarker";
import { getAppearanceKey } from "../../shared/map/markerLayout";

/**
 * Returns the mounted markers in their previous order, followed by the new ones. On Android,
 * react-native-maps before 1.28.1 overwrites the child at the index of an insertion, and can then
 * never remove that child's pin from the map.
 */
export function useAppendOnlyOrder(markers: readonly MapMarker[]): MapMarker[] {
  const [previousKeys, setPreviousKeys] = useState<string[]>([]);
  const markersByKey = new Map(markers.map((marker) => [getAppearanceKey(marker), marker]));
  const mountedKeys = previousKeys.filter((key) => markersByKey.has(key));
  const keys = [...new Set([...mountedKeys, ...markersByKey.keys()])];

  if (mountedKeys.length !== previousKeys.length || mountedKeys.length !== keys.length) {
    setPreviousKeys(keys);
  }

  return keys.flatMap((key) => markersByKey.get(key) ?? []);
}
