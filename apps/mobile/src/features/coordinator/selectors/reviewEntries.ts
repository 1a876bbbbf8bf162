import {
  createJobMatcher,
  listReportFlags,
  NO_ACCESS_REASONS,
  OUTCOMES,
  REPORT_FLAGS,
} from "@meterway/domain";
import type { Job, Report, Site } from "@meterway/domain";
import { createSelector, weakMapMemoize } from "@reduxjs/toolkit";
import { createSearchMatcher } from "../../../shared/format/text";
import { selectJobs, selectReportsById, selectSitesById, selectUsers } from "../../../store";
import type { RootState } from "../../../store";

export const REVIEW_STATUSES = ["completed", "failed", "approved"] as const;
const REVIEW_TAGS = [
  ...NO_ACCESS_REASONS,
  ...OUTCOMES,
  "flagged",
  ...REPORT_FLAGS,
  "second_report",
] as const;

export type ReviewStatus = (typeof REVIEW_STATUSES)[number];
/** A value by which the list can be filtered: a flag, any flag, or the cause of a failure. */
export type ReviewTag = (typeof REVIEW_TAGS)[number];

/** A closed job with its current report. */
export interface ReviewEntry {
  job: Job;
  site: Site;
  report: Report;
  tags: ReviewTag[];
  closedAtMs: number;
}

export interface ReviewFilter {
  status: ReviewStatus;
  tag: ReviewTag | null;
  query: string;
}

interface TagCount {
  tag: ReviewTag;
  entryCount: number;
}

function listTags(report: Report, flags: ReviewTag[]): ReviewTag[] {
  const flagTags: ReviewTag[] = flags.length > 0 ? ["flagged", ...flags] : [];
  return report.outcome === "done"
    ? flagTags
    : [report.noAccessReason ?? report.outcome, ...flagTags];
}

/** The ids of the reports whose visit has another report, such as a crew mate's. */
export const selectDuplicatedReportIds = createSelector([selectReportsById], (reports) => {
  const reportIdsByVisit = new Map<string, string[]>();
  for (const { id, jobId, visitNumber } of reports.values()) {
    const visitKey = `${jobId}/${visitNumber}`;
    reportIdsByVisit.set(visitKey, [...(reportIdsByVisit.get(visitKey) ?? []), id]);
  }
  return new Set([...reportIdsByVisit.values()].filter((ids) => ids.length > 1).flat());
});

export const selectClosedJobsByStatus = createSelector(
  [selectJobs],
  (jobs): Record<ReviewStatus, Job[]> => ({
    completed: jobs.filter(({ status }) => status === "completed"),
    failed: jobs.filter(({ status }) => status === "failed"),
    approved: jobs.filter(({ status }) => status === "approved"),
  }),
);

/** Memoized by job, so that a decision builds no other job's entry again. */
const selectEntryBuilder = createSelector(
  [
    selectSitesById,
    selectReportsById,
    selectDuplicatedReportIds,
    (state: RootState) => state.tables.media,
  ],
  (sites, reports, duplicatedReportIds, receivedMedia) =>
    weakMapMemoize((job: Job): ReviewEntry | null => {
      const report = reports.get(job.reportId ?? "");
      const site = sites.get(job.siteId);
      if (!report || !site) {
        return null;
      }
      const flags = listReportFlags(report, receivedMedia);
      const isDuplicated = duplicatedReportIds.has(report.id);
      const tags = listTags(report, isDuplicated ? [...flags, "second_report"] : flags);
      return { job, site, report, tags, closedAtMs: Date.parse(report.closedAt) };
    }),
);

/** Undecided reports are oldest first, so that new reports join the end of the list. */
const selectReviewEntries = createSelector(
  [
    selectClosedJobsByStatus,
    selectEntryBuilder,
    (_state: RootState, { status }: ReviewFilter) => status,
  ],
  (jobsByStatus, buildEntry, status) => {
    const entries = jobsByStatus[status]
      .map((job) => buildEntry(job))
      .filter((entry) => entry !== null)
      .sort((first, second) => first.closedAtMs - second.closedAtMs);
    return status === "approved" ? entries.reverse() : entries;
  },
);

const selectSearchResults = createSelector(
  [selectReviewEntries, (_state: RootState, { query }: ReviewFilter) => query, selectUsers],
  (entries, query, users) => {
    const matchesJob = createJobMatcher(query);
    const matchesName = createSearchMatcher(query);
    const authorIds = new Set(
      users.filter(({ displayName }) => matchesName(displayName)).map(({ id }) => id),
    );
    return entries.filter(
      ({ job, site, report }) => authorIds.has(report.authorId) || matchesJob(job, site),
    );
  },
);

function selectFilterTag(_state: RootState, filter: ReviewFilter): ReviewTag | null {
  return filter.tag;
}

export const selectFilteredReviewEntries = createSelector(
  [selectSearchResults, selectFilterTag],
  (entries, tag) => entries.filter(({ tags }) => tag === null || tags.includes(tag)),
);

/** The tags that occur in the search results. The filter's own tag stays, so that it can be cleared. */
export const selectReviewTagCounts = createSelector(
  [selectSearchResults, selectFilterTag],
  (entries, filterTag): TagCount[] => {
    const entryTags = entries.flatMap(({ tags }) => tags);
    return REVIEW_TAGS.map((tag) => ({
      tag,
      entryCount: entryTags.filter((entryTag) => entryTag === tag).length,
    })).filter(({ tag, entryCount }) => entryCount > 0 || tag === filterTag);
  },
);
