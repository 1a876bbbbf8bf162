import { canMoveJob, jobRecordsSchema } from "@meterway/domain";
import type { Job, JobRecords, Mutation, Report, Site } from "@meterway/domain";
import { useEffect, useMemo } from "react";
import { useOnlineQuery } from "../../../../connected/requests/useOnlineQuery";
import type { OnlineQuery } from "../../../../connected/requests/useOnlineQuery";
import { useAppSelector, useCommands } from "../../../../connected/runtime";
import type { ApiRequest } from "../../../../shared/api";
import { ignoreError } from "../../../../shared/api";
import {
  listJobReports,
  listReportMedia,
  selectRecord,
  selectReportsByJobId,
  selectSiteById,
} from "../../../../store";
import type { ReportMedia } from "../../../../store";

export interface LoadedJobRecords {
  status: "ready";
  job: Job;
  site: Site;
  /** The latest visit first. */
  reports: Report[];
  listMedia: (report: Report) => ReportMedia[];
  /** Like the command of that name, but first stores the records that came from the server. */
  submitMutations: (mutations: Mutation[]) => Promise<void>;
}

export interface UnavailableJobRecords extends Omit<OnlineQuery<JobRecords>, "data"> {
  status: "unavailable";
}

/** A job with its records: from the store, or from the server if it is outside the sync scope. */
export function useJobRecords(jobId: string): LoadedJobRecords | UnavailableJobRecords {
  const commands = useCommands();
  const storedJob = useAppSelector((state) => selectRecord(state, "job", jobId));
  const isStored = storedJob !== undefined;
  const request = useMemo<ApiRequest<JobRecords> | null>(
    () => (isStored ? null : { method: "GET", path: `/jobs/${jobId}`, schema: jobRecordsSchema }),
    [isStored, jobId],
  );
  const query = useOnlineQuery(request);
  const fetchedRecords = query.data;

  const job = storedJob ?? fetchedRecords?.jobs[0];
  const storedSite = useAppSelector((state) => selectSiteById(state, job?.siteId));
  const storedReports = useAppSelector((state) => selectReportsByJobId(state, jobId));
  const storedMedia = useAppSelector((state) => state.tables.media);
  const site = storedSite ?? fetchedRecords?.sites[0];

  // Planning's actions edit the store, so an open job of a closed contract is stored as it arrives.
  useEffect(() => {
    if (fetchedRecords?.jobs.some(canMoveJob)) {
      commands.cacheRecords(fetchedRecords).catch(ignoreError);
    }
  }, [commands, fetchedRecords]);

  if (job?.deletedAt !== null || !site) {
    return { ...query, status: "unavailable" };
  }
  return {
    status: "ready",
    job,
    site,
    reports: fetchedRecords ? listJobReports(fetchedRecords.reports, jobId) : storedReports,
    listMedia: (report) =>
      listReportMedia(
        report,
        (mediaId) =>
          storedMedia.get(mediaId) ?? fetchedRecords?.media.find(({ id }) => id === mediaId),
      ),
    submitMutations: async (mutations) => {
      if (fetchedRecords) {
        await commands.cacheRecords(fetchedRecords);
      }
      await commands.submitMutations(mutations);
    },
  };
}
