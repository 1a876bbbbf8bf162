import { useMemo, useState } from "react";
import type { ReactElement } from "react";
import { useServices } from "../../../platform/ServicesProvider";
import { fitRegion } from "../../../shared/map/region";
import { JobMap } from "../components/map/JobMap";
import { MapListFallback } from "../components/map/MapListFallback";
import { useMapJobs } from "../hooks/map/useMapJobs";
import { useMapTechnicians } from "../hooks/map/useMapTechnicians";
import { DEFAULT_MAP_FILTERS } from "../selectors/mapFilters";

export function MapScreen(): ReactElement {
  const { map } = useServices();
  const [filters, setFilters] = useState(DEFAULT_MAP_FILTERS);
  const { pins, unmappedEntries } = useMapJobs(filters);
  const technicians = useMapTechnicians(filters.assignedTo);
  const fullRegion = useMemo(
    () =>
      fitRegion([...pins.map(({ site }) => site), ...technicians.map(({ position }) => position)]),
    [pins, technicians],
  );
  const contentProps = { pins, unmappedEntries, technicians, filters, onFiltersChange: setFilters };

  return map.isAvailable && fullRegion ? (
    <JobMap {...contentProps} fullRegion={fullRegion} />
  ) : (
    <MapListFallback {...contentProps} />
  );
}
