import { useState } from "react";
import type { ReactElement } from "react";
import { useServices } from "../../../platform/ServicesProvider";
import { JobMap } from "../components/map/JobMap";
import { MapFilterSheets } from "../components/map/MapFilterSheets";
import type { FilterSheetName } from "../components/map/MapFilterSheets";
import { MapListFallback } from "../components/map/MapListFallback";
import { useMapJobs } from "../hooks/map/useMapJobs";
import { useMapTechnicians } from "../hooks/map/useMapTechnicians";
import { DEFAULT_MAP_FILTERS, NO_MAP_FILTERS } from "../selectors/mapFilters";

export function MapScreen(): ReactElement {
  const { map } = useServices();
  const [filters, setFilters] = useState(DEFAULT_MAP_FILTERS);
  const [openSheet, setOpenSheet] = useState<FilterSheetName | null>(null);
  const { pins, unmappedEntries } = useMapJobs(filters);
  const technicians = useMapTechnicians(filters.assignedTo);
  const contentProps = {
    pins,
    unmappedEntries,
    technicians,
    filters,
    onOpenSheet: setOpenSheet,
    onClearFilters: () => setFilters(NO_MAP_FILTERS),
  };

  // The sheets stay open when a sync replaces the list with the map.
  return (
    <>
      {map.isAvailable && pins.length + technicians.length > 0 ? (
        <JobMap {...contentProps} />
      ) : (
        <MapListFallback {...contentProps} />
      )}
      <MapFilterSheets
        filters={filters}
        openSheet={openSheet}
        onFiltersChange={setFilters}
        onSheetChange={setOpenSheet}
      />
    </>
  );
}
