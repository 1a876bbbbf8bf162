import { getAddressKeys, sortByKey } from "@meterway/domain";
import type { Job, Site } from "@meterway/domain";

export interface JobEntry {
  job: Job;
  site: Site;
  streetKey: string;
  sortKey: string;
}

type SitesById = ReadonlyMap<string, Site>;

function buildSortedEntries(jobs: readonly Job[], sites: SitesById): JobEntry[] {
  const entries = jobs.flatMap((job) => {
    const site = sites.get(job.siteId);
    if (!site) {
      return [];
    }
    const { streetKey, sortKey } = getAddressKeys(site.address);
    return [{ job, site, streetKey, sortKey: `${sortKey} ${job.id}` }];
  });
  return sortByKey(entries, (entry) => entry.sortKey);
}

/** Skips the lists' common start and end, so that a single edit hashes a single job. */
function diffJobs(
  previous: readonly Job[],
  next: readonly Job[],
): { removed: Set<Job>; added: Job[] } {
  let start = 0;
  let previousEnd = previous.length;
  let nextEnd = next.length;
  while (start < nextEnd && previous[start] === next[start]) {
    start++;
  }
  while (
    previousEnd > start &&
    nextEnd > start &&
    previous[previousEnd - 1] === next[nextEnd - 1]
  ) {
    previousEnd--;
    nextEnd--;
  }
  const removed = new Set(previous.slice(start, previousEnd));
  const added = next.slice(start, nextEnd).filter((job) => !removed.delete(job));
  return { removed, added };
}

function findInsertionIndex(entries: readonly JobEntry[], sortKey: string): number {
  let low = 0;
  let high = entries.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if ((entries[middle]?.sortKey ?? "") < sortKey) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

function mergeEntries(entries: readonly JobEntry[], additions: readonly JobEntry[]): JobEntry[] {
  const mergedEntries: JobEntry[] = [];
  let index = 0;
  for (const addition of additions) {
    const insertionIndex = findInsertionIndex(entries, addition.sortKey);
    entries.slice(index, insertionIndex).forEach((entry) => mergedEntries.push(entry));
    mergedEntries.push(addition);
    index = insertionIndex;
  }
  return mergedEntries.concat(entries.slice(index));
}

/**
 * Returns a function that pairs jobs with their sites and sorts them by address. It keeps its last
 * result, and parses and sorts only the jobs whose record or site has changed since.
 */
export function createAddressSorter(): (jobs: readonly Job[], sites: SitesById) => JobEntry[] {
  let previousJobs: readonly Job[] = [];
  let previousSites: SitesById | undefined;
  let entries: JobEntry[] = [];

  return (jobs, sites) => {
    const { removed, added } = diffJobs(previousJobs, jobs);
    let keptEntries = entries.filter((entry) => !removed.has(entry.job));
    if (sites !== previousSites) {
      const hasCurrentSite = (entry: JobEntry): boolean =>
        entry.site === sites.get(entry.job.siteId);
      keptEntries.filter((entry) => !hasCurrentSite(entry)).forEach(({ job }) => added.push(job));
      keptEntries = keptEntries.filter(hasCurrentSite);
    }
    entries = mergeEntries(keptEntries, buildSortedEntries(added, sites));
    previousJobs = jobs;
    previousSites = sites;
    return entries;
  };
}
