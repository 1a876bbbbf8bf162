import { useIsFocused } from "@react-navigation/native";
import { useMemo } from "react";
import { useAppSelector } from "../../../../connected/runtime";
import { selectJobs, selectSitesById, selectToday, selectUsersById } from "../../../../store";
import { filterMapJobs } from "../../selectors/mapFilters";
import type { MapFilters, MapJobs } from "../../selectors/mapFilters";

/** Ignores changes while the map is hidden, so that an edit elsewhere never waits for clustering. */
export function useMapJobs(filters: MapFilters): MapJobs {
  const isFocused = useIsFocused();
  const shouldKeepPrevious = (previous: unknown, next: unknown): boolean =>
    previous === next || !isFocused;
  const jobs = useAppSelector(selectJobs, shouldKeepPrevious);
  const sites = useAppSelector(selectSitesById, shouldKeepPrevious);
  const users = useAppSelector(selectUsersById);
  const today = useAppSelector(selectToday);
  return useMemo(
    () => filterMapJobs({ jobs, sites, users, today }, filters),
    [filters, jobs, sites, today, users],
  );
}
