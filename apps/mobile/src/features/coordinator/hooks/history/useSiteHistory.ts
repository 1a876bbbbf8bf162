import { buildConsumptionSeries } from "@meterway/domain";
import type { ConsumptionSeries, Job, JobRecords, Report, Site } from "@meterway/domain";
import { useMemo } from "react";
import type { OnlineQuery } from "../../../../connected/requests/useOnlineQuery";
import { useAppSelector } from "../../../../connected/runtime";
import { selectJobs, selectReports, selectSiteById } from "../../../../store";
import { useSiteRecords } from "../sites/useSiteRecords";

interface SiteVisit {
  job: Job;
  report: Report;
}

/** With an `errorCode`, it holds only the stored records. */
export interface SiteHistory extends Omit<OnlineQuery<JobRecords>, "data"> {
  site: Site | undefined;
  /** Newest first. */
  visits: SiteVisit[];
  consumptionSeries: ConsumptionSeries[];
}

/** A stored record wins a tie, because it includes the changes that are still in the outbox. */
function mergeLatestVersions<Row extends Job | Report>(
  storedRows: Row[],
  fetchedRows: Row[] = [],
): Row[] {
  const rows = [...fetchedRows, ...storedRows].sort(
    (first, second) => first.version - second.version,
  );
  return [...new Map(rows.map((row) => [row.id, row])).values()];
}

function listVisits(jobs: Job[], reports: Report[]): SiteVisit[] {
  return jobs
    .flatMap((job) =>
      reports.filter(({ jobId }) => jobId === job.id).map((report) => ({ job, report })),
    )
    .sort(
      (first, second) => Date.parse(second.report.closedAt) - Date.parse(first.report.closedAt),
    );
}

export function useSiteHistory(siteId: string): SiteHistory {
  const { data: fetchedRecords, ...query } = useSiteRecords(siteId);
  const storedSite = useAppSelector((state) => selectSiteById(state, siteId));
  const storedJobs = useAppSelector(selectJobs);
  const storedReports = useAppSelector(selectReports);

  const history = useMemo(() => {
    const jobs = mergeLatestVersions(
      storedJobs.filter((job) => job.siteId === siteId),
      fetchedRecords?.jobs,
    );
    const jobIds = new Set(jobs.map(({ id }) => id));
    const reports = mergeLatestVersions(
      storedReports.filter(({ jobId }) => jobIds.has(jobId)),
      fetchedRecords?.reports,
    );
    return {
      visits: listVisits(jobs, reports),
      consumptionSeries: buildConsumptionSeries(jobs, reports),
    };
  }, [fetchedRecords, siteId, storedJobs, storedReports]);

  return { ...query, ...history, site: storedSite ?? fetchedRecords?.sites[0] };
}
