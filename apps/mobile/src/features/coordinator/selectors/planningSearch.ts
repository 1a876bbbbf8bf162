import { createJobMatcher, isJobOverdue, needsAssignment } from "@meterway/domain";
import type { CalendarDate, Job, JobType, User } from "@meterway/domain";
import { createAssigneeMatcher } from "./assigneeFilter";
import type { JobEntry } from "./planningSort";

/** A null filter matches every job. */
export interface SearchFilters {
  query: string;
  category: "unassigned" | "overdue" | null;
  contractId: string | null;
  /** The id of a crew or of a technician. */
  assignedTo: string | null;
  type: JobType | null;
}

export interface StreetItem {
  streetKey: string;
  entries: [JobEntry, ...JobEntry[]];
}

interface SearchContext {
  today: CalendarDate;
  users: ReadonlyMap<string, User>;
}

interface SearchResults {
  jobs: Job[];
  /** Each street, followed by its jobs. */
  items: (StreetItem | JobEntry)[];
}

export const NO_FILTERS: SearchFilters = {
  query: "",
  category: null,
  contractId: null,
  assignedTo: null,
  type: null,
};

/** `entries` must be sorted by address. The results keep their order. */
export function searchJobs(
  entries: readonly JobEntry[],
  { query, category, contractId, assignedTo, type }: SearchFilters,
  { today, users }: SearchContext,
): SearchResults {
  const matchesQuery = createJobMatcher(query);
  const matchesAssignee = createAssigneeMatcher(assignedTo, users);
  const matches = entries.filter(
    ({ job, site }) =>
      (category !== "unassigned" || needsAssignment(job)) &&
      (category !== "overdue" || isJobOverdue(job, today)) &&
      (contractId === null || job.contractId === contractId) &&
      matchesAssignee(job) &&
      (type === null || job.type === type) &&
      (query === "" || matchesQuery(job, site)),
  );
  const items: SearchResults["items"] = [];
  let street: StreetItem | undefined;
  for (const entry of matches) {
    if (street?.streetKey === entry.streetKey) {
      street.entries.push(entry);
    } else {
      street = { streetKey: entry.streetKey, entries: [entry] };
      items.push(street);
    }
    items.push(entry);
  }
  return { jobs: matches.map(({ job }) => job), items };
}
