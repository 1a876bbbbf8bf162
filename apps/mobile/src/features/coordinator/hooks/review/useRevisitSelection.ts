import type { Job } from "@meterway/domain";
import { useCallback, useState } from "react";
import { useAppSelector } from "../../../../connected/runtime";
import { useBackButton } from "../../../../shared/navigation";
import { selectClosedJobsByStatus } from "../../selectors/reviewEntries";
import { toggleValues } from "../toggleValues";

export interface RevisitSelection {
  /** Null outside selection mode. */
  jobIds: ReadonlySet<string> | null;
  /** The selected jobs whose status is still failed. */
  jobs: Job[];
  setJobIds: (jobIds: ReadonlySet<string> | null) => void;
  toggleJob: (jobId: string) => void;
}

export function useRevisitSelection(): RevisitSelection {
  const [jobIds, setJobIds] = useState<ReadonlySet<string> | null>(null);
  const { failed: failedJobs } = useAppSelector(selectClosedJobsByStatus);
  const jobs = failedJobs.filter(({ id }) => jobIds?.has(id));

  const toggleJob = useCallback((jobId: string) => {
    setJobIds((previousIds) => toggleValues(previousIds ?? [], [jobId]));
  }, []);

  useBackButton(jobIds !== null, () => setJobIds(null));

  return { jobIds, jobs, setJobIds, toggleJob };
}
