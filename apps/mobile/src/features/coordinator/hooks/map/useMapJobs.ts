import { useMemo } from "react";
import { useAppSelector } from "../../../../connected/runtime";
import { selectJobs, selectSitesById, selectToday, selectUsersById } from "../../../../store";
import { filterMapJobs } from "../../selectors/mapFilters";
import type { MapFilters, MapJobs } from "../../selectors/mapFilters";

export function useMapJobs(filters: MapFilters): MapJobs {
  const jobs = useAppSelector(selectJobs);
  const sites = useAppSelector(selectSitesById);
  const users = useAppSelector(selectUsersById);
  const today = useAppSelector(selectToday);
  return useMemo(
    () => filterMapJobs({ jobs, sites, users, today }, filters),
    [filters, jobs, sites, today, users],
  );
}
