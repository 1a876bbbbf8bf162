import type { Job } from "@meterway/domain";
import type { ListedJob } from "../values/rowReader";
import type { IdFactory } from "./derivedIds";
import { getRowKey, getSiteKey, getUnidentifiedKey } from "./matchKeys";
import { MultiMap } from "./MultiMap";
import { SiteIndex } from "./SiteIndex";
import type { IndexedSite } from "./SiteIndex";

/** A job of the contract that is not deleted. `rowKey` is null unless an import created it. */
export type ExistingJob = Pick<Job, "siteId" | "type" | "plannedDate" | "clientReference"> & {
  rowKey: string | null;
};

export interface NewRow {
  row: ListedJob;
  /** The id of an existing site, or a new id. */
  siteId: string;
}

/** A row matches a job by client reference, or else takes one job that has its row key. */
function createJobMatcher(
  rows: ListedJob[],
  jobs: ExistingJob[],
): (row: ListedJob) => ExistingJob | undefined {
  const listedReferences = new Set(rows.map((row) => row.clientReference));
  const byReference = new MultiMap<ExistingJob>();
  const withoutReference = new MultiMap<ExistingJob>();
  const withUnlistedReference = new MultiMap<ExistingJob>();
  for (const job of jobs) {
    if (job.clientReference === null) {
      withoutReference.addValue(job.rowKey, job);
    } else if (listedReferences.has(job.clientReference)) {
      byReference.addValue(job.clientReference, job);
    } else {
      withUnlistedReference.addValue(job.rowKey, job);
    }
  }
  return (row) => {
    const rowKey = getRowKey(row);
    return row.clientReference === null
      ? (withoutReference.takeValue(rowKey) ?? withUnlistedReference.takeValue(rowKey))
      : (byReference.takeValue(row.clientReference) ?? withoutReference.takeValue(rowKey));
  };
}

/** A job that was entered in the app has no row key, so it matches by site, type and date. */
function excludeManualJobs(newRows: NewRow[], jobs: ExistingJob[]): NewRow[] {
  const manualJobsBySiteId = new MultiMap<ExistingJob>();
  for (const job of jobs) {
    if (job.rowKey === null && job.clientReference === null) {
      manualJobsBySiteId.addValue(job.siteId, job);
    }
  }
  return newRows.filter(
    ({ row, siteId }) =>
      !manualJobsBySiteId
        .getValues(siteId)
        .some(
          ({ type, plannedDate }) =>
            row.type === type && (row.plannedDate ?? plannedDate) === plannedDate,
        ),
  );
}

/** Returns the rows that have no job yet, in file order, each with its site. */
export function matchRows(
  rows: ListedJob[],
  jobs: ExistingJob[],
  sites: IndexedSite[],
  createSiteId: IdFactory,
): NewRow[] {
  const siteIndex = new SiteIndex();
  sites.forEach((site) => siteIndex.addSite(site));

  const takeJob = createJobMatcher(rows, jobs);
  const identifiedRows: ListedJob[] = [];
  const unidentifiedRows: ListedJob[] = [];
  for (const row of rows) {
    const job = takeJob(row);
    if (job) {
      siteIndex.claimSite(job.siteId);
    } else {
      (getSiteKey(row) === null ? unidentifiedRows : identifiedRows).push(row);
    }
  }

  // Rows that identify their meter choose first, so that a bare address cannot take their site.
  const newRows = [...identifiedRows, ...unidentifiedRows].map((row) => {
    let site = siteIndex.findSite(row);
    if (!site) {
      const { address, supplyPointId, meterSerial, accessNotes } = row;
      const id = createSiteId(getSiteKey(row) ?? getUnidentifiedKey(row));
      site = { id, address, supplyPointId, meterSerial, accessNotes };
      siteIndex.addSite(site);
    }
    siteIndex.claimSite(site.id);
    return { row, siteId: site.id };
  });
  return excludeManualJobs(newRows, jobs).sort(
    (first, second) => first.row.rowNumber - second.row.rowNumber,
  );
}
