import { useCallback, useMemo, useRef, useState } from "react";
import type { RefObject } from "react";
import { useWindowDimensions } from "react-native";
import type { MapHandle } from "../../../../platform/map/MapProvider";
import type { MapRegion } from "../../../../shared/map/region";
import { getExpansionRegion, listClusterPins, listVisiblePins } from "../../selectors/mapClusters";
import type { VisiblePins } from "../../selectors/mapClusters";
import type { MapPin } from "../../selectors/mapFilters";

interface ClusteredPins {
  mapRef: RefObject<MapHandle | null>;
  visiblePins: VisiblePins;
  /** The map's scale, in degrees of longitude. */
  degreesPerPoint: number;
  /** The pins of the opened cluster, if they share one point. */
  listedPins: MapPin[];
  setRegion: (region: MapRegion) => void;
  /** Zooms in on a cluster, or fills `listedPins` if no zoom level splits it. */
  openCluster: (markerId: string) => void;
  closeList: () => void;
}

/** Clusters `pins` for a map that is as wide as the window. */
export function useClusteredPins(pins: readonly MapPin[], initialRegion: MapRegion): ClusteredPins {
  const { width } = useWindowDimensions();
  const mapRef = useRef<MapHandle>(null);
  const [region, setRegion] = useState(initialRegion);
  const [listedJobIds, setListedJobIds] = useState<ReadonlySet<string> | null>(null);
  const visiblePins = useMemo(
    () => listVisiblePins(pins, { region, width }),
    [pins, region, width],
  );
  const listedPins = useMemo(
    () => (listedJobIds ? pins.filter(({ job }) => listedJobIds.has(job.id)) : []),
    [listedJobIds, pins],
  );
  const closeList = useCallback(() => setListedJobIds(null), []);

  function openCluster(markerId: string): void {
    const cluster = visiblePins.clusters.find(({ id }) => id === markerId);
    if (!cluster) {
      return;
    }
    const expansionRegion = getExpansionRegion(cluster, { region, width });
    if (expansionRegion) {
      mapRef.current?.animateToRegion(expansionRegion);
    } else {
      setListedJobIds(new Set(listClusterPins(cluster).map(({ job }) => job.id)));
    }
  }

  return {
    mapRef,
    visiblePins,
    degreesPerPoint: region.lngDelta / width,
    listedPins,
    setRegion,
    openCluster,
    closeList,
  };
}
