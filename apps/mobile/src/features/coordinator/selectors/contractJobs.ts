import { createJobMatcher } from "@meterway/domain";
import type { Contract, ContractJobsQuery, Job, JobStatus, OfficeScope } from "@meterway/domain";
import { createSelector } from "@reduxjs/toolkit";
import { selectContractProgress, selectSyncScope } from "../../../store";
import type { RootState } from "../../../store";
import { selectJobEntries } from "./planningEntries";
import type { JobEntry } from "./planningEntries";

export type ContractJobEntry = Pick<JobEntry, "job" | "site">;

export interface ContractJobFilter {
  /** Null matches every status. */
  status: JobStatus | null;
  query: string;
}

export const EMPTY_JOB_FILTER: ContractJobFilter = { status: null, query: "" };

/** The contract's jobs on the phone, by address. */
export const selectContractEntries = createSelector(
  [selectJobEntries, (_state: RootState, contractId: string) => contractId],
  (entries, contractId) => entries.filter(({ job }) => job.contractId === contractId),
);

export function filterContractEntries(
  entries: readonly ContractJobEntry[],
  { status, query }: ContractJobFilter,
): ContractJobEntry[] {
  const matchesQuery = createJobMatcher(query);
  return entries.filter(
    ({ job, site }) => (status === null || job.status === status) && matchesQuery(job, site),
  );
}

/** The server pages by planned date, then id, both descending. */
function isPagedLater(job: Job, other: Job): boolean {
  return job.plannedDate === other.plannedDate
    ? job.id < other.id
    : job.plannedDate < other.plannedDate;
}

/**
 * Returns the query of the first page that can hold jobs outside the sync scope, or null if no job
 * of `status` can be outside it. `syncedJobs` are the contract's jobs as the server last sent them.
 */
export function buildHistoryQuery(
  contract: Contract,
  syncedJobs: Job[],
  status: JobStatus | null,
  { historyStart }: OfficeScope,
): ContractJobsQuery | null {
  const isOpen = contract.status === "open";
  if (isOpen && status !== null && status !== "approved") {
    return null;
  }
  let lastRecentJob: Job | undefined;
  for (const job of syncedJobs) {
    if (job.plannedDate >= historyStart && (!lastRecentJob || isPagedLater(job, lastRecentJob))) {
      lastRecentJob = job;
    }
  }
  return { after: lastRecentJob?.id, status: isOpen ? "approved" : (status ?? undefined) };
}

/** Null if the phone holds every job of the contract that has `status`. */
export const selectHistoryQuery = createSelector(
  [
    (state: RootState) => state.tables.job,
    selectSyncScope,
    (state: RootState, contract: Contract) => selectContractProgress(state, contract.id),
    (_state: RootState, contract: Contract) => contract,
    (_state: RootState, _contract: Contract, status: JobStatus | null) => status,
  ],
  (serverJobs, scope, progress, contract, status) => {
    const syncedJobs = [...serverJobs.values()].filter(
      (job) => job.contractId === contract.id && job.deletedAt === null,
    );
    const hasHistory = (progress?.totalCount ?? 0) > syncedJobs.length;
    return hasHistory && scope.kind === "office"
      ? buildHistoryQuery(contract, syncedJobs, status, scope)
      : null;
  },
);
