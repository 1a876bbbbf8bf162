import { canMoveJob } from "@meterway/domain";
import type { Job } from "@meterway/domain";
import { useCallback, useMemo, useState } from "react";
import { useBackButton } from "../../../../shared/navigation";
import { toggleValues } from "../toggleValues";

export interface JobSelection {
  /** The listed jobs that are not closed. */
  selectableJobs: Job[];
  /** In list order. A job that has left the list is not included. */
  selectedJobs: Job[];
  selectedIds: ReadonlySet<string>;
  /** Selects `jobs`, or deselects them if all are selected. */
  toggleJobs: (jobs: readonly Job[]) => void;
  clearSelection: () => void;
}

export function useJobSelection(listedJobs: readonly Job[]): JobSelection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
  const selectableJobs = useMemo(() => listedJobs.filter(canMoveJob), [listedJobs]);
  const selectedJobs = useMemo(
    () => selectableJobs.filter((job) => selectedIds.has(job.id)),
    [selectableJobs, selectedIds],
  );

  const toggleJobs = useCallback((jobs: readonly Job[]) => {
    const jobIds = jobs.map((job) => job.id);
    setSelectedIds((previousIds) => toggleValues(previousIds, jobIds));
  }, []);

  const clearSelection = (): void => setSelectedIds(new Set());
  useBackButton(selectedJobs.length > 0, clearSelection);

  return {
    selectableJobs,
    selectedJobs,
    selectedIds,
    toggleJobs,
    clearSelection,
  };
}
