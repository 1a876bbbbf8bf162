import { getAddressKeys, needsAssignment } from "@meterway/domain";
import type { Job, Site } from "@meterway/domain";
import { createSelector } from "@reduxjs/toolkit";
import { selectJobs, selectSitesById } from "../../../store";
import type { RootState } from "../../../store";
import { createIncrementalSorter } from "./planningSort";

export interface JobEntry {
  job: Job;
  site: Site;
  streetKey: string;
  sortKey: string;
}

/** Records are immutable, so an address is parsed again only when its job or site changes. */
const entryCache = new WeakMap<Job, JobEntry>();

function getJobEntry(job: Job, site: Site | undefined): JobEntry | undefined {
  if (!site) {
    return undefined;
  }
  let entry = entryCache.get(job);
  if (entry?.site !== site) {
    const { streetKey, sortKey } = getAddressKeys(site.address);
    entry = { job, site, streetKey, sortKey: `${sortKey} ${job.id}` };
    entryCache.set(job, entry);
  }
  return entry;
}

function createEntrySelector(
  selectSourceJobs: (state: RootState) => Job[],
): (state: RootState) => JobEntry[] {
  const sortEntries = createIncrementalSorter((entry: JobEntry) => entry.sortKey);
  return createSelector([selectSourceJobs, selectSitesById], (jobs, sites) =>
    sortEntries(
      jobs
        .map((job) => getJobEntry(job, sites.get(job.siteId)))
        .filter((entry) => entry !== undefined),
    ),
  );
}

/** Every job with its site, by address. */
export const selectJobEntries = createEntrySelector(selectJobs);

/** The open jobs that have no crew or technician, whatever their date, by address. */
export const selectUnassignedEntries = createEntrySelector(
  createSelector([selectJobs], (jobs) => jobs.filter(needsAssignment)),
);
