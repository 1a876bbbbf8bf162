import { comparePlannedOrder, isAssignedTo } from "@meterway/domain";
import type { CalendarDate, Media, MediaKind, Report } from "@meterway/domain";
import { createSelector } from "@reduxjs/toolkit";
import type { RootState } from "../reduxStore";
import { selectCurrentUser } from "./account";
import { selectJobs, selectReportById, selectReports } from "./records";

export interface ReportMedia {
  id: string;
  kind: MediaKind;
  /** `missing` is a file that another phone has not uploaded yet. */
  availability: "uploaded" | "local" | "missing";
  file: Pick<Media, "name" | "mime" | "bytes"> | null;
}

/** The user's jobs of every day, and those that the office took away while they hold unsent work. */
export const selectOwnJobs = createSelector(
  [selectJobs, selectCurrentUser, (state: RootState) => state.tables.removedJob],
  (jobs, user, removedJobs) =>
    jobs.filter((job) => isAssignedTo(job, user) || removedJobs.has(job.id)),
);

/** In planned order. */
export const selectOwnJobsByDate = createSelector(
  [selectOwnJobs, (_state: RootState, date: CalendarDate) => date],
  (jobs, date) => jobs.filter((job) => job.plannedDate === date).sort(comparePlannedOrder),
);

/** The latest visit first. */
export const selectReportsByJobId = createSelector(
  [selectReports, (_state: RootState, jobId: string) => jobId],
  (reports, jobId): Report[] =>
    reports
      .filter((report) => report.jobId === jobId)
      .sort(
        (first, second) =>
          second.visitNumber - first.visitNumber ||
          Date.parse(second.closedAt) - Date.parse(first.closedAt),
      ),
);

/** Every file that the report lists: its photos, then its attachments. */
export const selectMediaByReportId = createSelector(
  [
    selectReportById,
    (state: RootState) => state.tables.media,
    (state: RootState) => state.tables.upload,
  ],
  (report, serverMedia, uploads): ReportMedia[] => {
    const describeMedia = (id: string, kind: MediaKind): ReportMedia => {
      const file = serverMedia.get(id) ?? uploads.get(id);
      if (!file) {
        return { id, kind, availability: "missing", file: null };
      }
      return { id, kind, availability: file.remotePath === null ? "local" : "uploaded", file };
    };
    return [
      ...(report?.photoIds ?? []).map((id) => describeMedia(id, "photo")),
      ...(report?.attachmentIds ?? []).map((id) => describeMedia(id, "file")),
    ];
  },
);
