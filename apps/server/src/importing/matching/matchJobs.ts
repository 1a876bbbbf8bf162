import { forEachInBatches } from "../batches";
import type { ListedJob } from "../values/rowReader";
import type { CandidateJob, ManualJob } from "./candidateQueries";
import { getRowKey } from "./matchKeys";
import type { SiteMatch } from "./matchSites";
import { MultiMap } from "./MultiMap";

export interface JobMatches {
  /** The rows that have no job yet, in file order. */
  newRows: ListedJob[];
  /** The sites of the other rows' jobs. */
  claimedSiteIds: string[];
}

/** A row matches a job by client reference, or else takes one job that has its row key. */
export async function matchJobs(rows: ListedJob[], jobs: CandidateJob[]): Promise<JobMatches> {
  const listedReferences = new Set(rows.map((row) => row.clientReference));
  const byReference = new MultiMap<CandidateJob>();
  const withoutReference = new MultiMap<CandidateJob>();
  const withUnlistedReference = new MultiMap<CandidateJob>();
  await forEachInBatches(jobs, (job) => {
    if (job.clientReference === null) {
      withoutReference.addValue(job.rowKey, job);
    } else if (listedReferences.has(job.clientReference)) {
      byReference.addValue(job.clientReference, job);
    } else {
      withUnlistedReference.addValue(job.rowKey, job);
    }
  });

  const matches: JobMatches = { newRows: [], claimedSiteIds: [] };
  await forEachInBatches(rows, (row) => {
    const rowKey = getRowKey(row);
    const job =
      row.clientReference === null
        ? (withoutReference.takeValue(rowKey) ?? withUnlistedReference.takeValue(rowKey))
        : (byReference.takeValue(row.clientReference) ?? withoutReference.takeValue(rowKey));
    if (job) {
      matches.claimedSiteIds.push(job.siteId);
    } else {
      matches.newRows.push(row);
    }
  });
  return matches;
}

/** A job that was entered in the app has no row key, so it matches by site, type and date. */
export function excludeManualJobs(siteMatches: SiteMatch[], manualJobs: ManualJob[]): SiteMatch[] {
  const jobsBySiteId = new MultiMap<ManualJob>();
  manualJobs.forEach((job) => jobsBySiteId.addValue(job.siteId, job));
  return siteMatches.filter(
    ({ row, siteId }) =>
      !jobsBySiteId
        .getValues(siteId)
        .some(
          ({ type, plannedDate }) =>
            row.type === type && (row.plannedDate ?? plannedDate) === plannedDate,
        ),
  );
}
