import { useBottomTabBarHeight } from "@react-navigation/bottom-tabs";
import { useEffect, useEffectEvent, useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useAppSelector } from "../../../../connected/runtime";
import { useServices } from "../../../../platform/ServicesProvider";
import type { MapMarker } from "../../../../shared/map/MapMarker";
import { createRegionAround, fitRegion } from "../../../../shared/map/region";
import type { MapRegion } from "../../../../shared/map/region";
import { useBackButton } from "../../../../shared/navigation";
import { sizes } from "../../../../shared/theme";
import { Banner, Card, useIsWindowShort } from "../../../../shared/ui";
import { selectIsOffline } from "../../../../store";
import { uncoverClusters } from "../../hooks/map/uncoverClusters";
import { useClusteredPins } from "../../hooks/map/useClusteredPins";
import { useEmptyMapContent } from "../../hooks/map/useEmptyMapContent";
import { useMapMarkers } from "../../hooks/map/useMapMarkers";
import type { MapTechnician } from "../../hooks/map/useMapTechnicians";
import type { MapJobs } from "../../selectors/mapFilters";
import { JobSummaryCard } from "./JobSummaryCard";
import { MapFilterChips } from "./MapFilterChips";
import type { MapFilterChipsProps } from "./MapFilterChips";
import { MapJobsSheet } from "./MapJobsSheet";
import { MapOverlay } from "./MapOverlay";
import { MapToolbar } from "./MapToolbar";
import { TechnicianRow } from "./TechnicianRow";

export interface MapContentProps extends MapJobs, MapFilterChipsProps {
  technicians: readonly MapTechnician[];
  onClearFilters: () => void;
}

function computeFullRegion(
  pins: MapJobs["pins"],
  technicians: readonly MapTechnician[],
): MapRegion {
  const region = fitRegion([
    ...pins.map(({ site }) => site),
    ...technicians.map(({ position }) => position),
  ]);
  if (!region) {
    throw new Error("JobMap requires at least one pin or technician");
  }
  return region;
}

export function JobMap({
  pins,
  unmappedEntries,
  technicians,
  filters,
  onOpenSheet,
  onClearFilters,
}: MapContentProps): ReactElement {
  const { t } = useTranslation(["map", "common"]);
  const { map } = useServices();
  const tabBarHeight = useBottomTabBarHeight();
  const isWindowShort = useIsWindowShort();
  const isOffline = useAppSelector(selectIsOffline);
  const emptyContent = useEmptyMapContent(onClearFilters);
  const [initialRegion] = useState(() => computeFullRegion(pins, technicians));
  const { mapRef, visiblePins, degreesPerPoint, listedPins, setRegion, openCluster, closeList } =
    useClusteredPins(pins, initialRegion);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const markers = useMapMarkers(visiblePins, technicians, selectedId);
  const selectedPin = pins.find(({ job }) => job.id === selectedId);
  const selectedTechnician = technicians.find(({ user }) => user.id === selectedId);

  const clearSelection = (): void => setSelectedId(null);
  useBackButton(selectedPin !== undefined || selectedTechnician !== undefined, clearSelection);

  function fitAll(): void {
    mapRef.current?.animateToRegion(computeFullRegion(pins, technicians));
  }

  function showTechnician({ user, position }: MapTechnician): void {
    setSelectedId(user.id);
    mapRef.current?.animateToRegion(createRegionAround(position));
  }

  function handleMarkerPress({ kind, id }: MapMarker): void {
    const technician = technicians.find(({ user }) => user.id === id);
    if (technician) {
      showTechnician(technician);
    } else if (kind === "cluster") {
      openCluster(id);
    } else {
      setSelectedId(id);
    }
  }

  // New filters move the map. A sync or a new position does not.
  const handleFiltersChange = useEffectEvent(fitAll);
  useEffect(() => handleFiltersChange(), [filters]);

  return (
    <>
      <map.View
        ref={mapRef}
        accessibilityLabel={t("mapLabel")}
        initialRegion={initialRegion}
        markers={uncoverClusters(markers, degreesPerPoint)}
        bottomInset={tabBarHeight + sizes.touchTarget}
        onRegionChange={setRegion}
        onMarkerPress={handleMarkerPress}
        onPress={clearSelection}
        style={styles.map}
      />
      <MapOverlay
        header={
          <>
            <MapFilterChips filters={filters} onOpenSheet={onOpenSheet} />
            {isOffline && <Banner tone="info" icon="cloud-off" message={t("offline")} />}
            {pins.length + unmappedEntries.length === 0 && (
              <Banner tone="info" message={emptyContent.title} action={emptyContent.action} />
            )}
          </>
        }
      >
        {!(selectedPin && isWindowShort) && (
          <MapToolbar
            unmappedEntries={unmappedEntries}
            technicians={technicians}
            onShowTechnician={showTechnician}
            onFitAll={fitAll}
          />
        )}
        {selectedPin && <JobSummaryCard {...selectedPin} />}
        {selectedTechnician && (
          <Card aria-live="polite">
            <TechnicianRow technician={selectedTechnician} variant="plain" />
          </Card>
        )}
      </MapOverlay>
      {listedPins.length > 0 && (
        <MapJobsSheet
          title={t("jobsHere", { count: listedPins.length })}
          entries={listedPins}
          onClose={closeList}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});
