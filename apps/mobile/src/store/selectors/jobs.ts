import { compareRouteOrder, isAssignedTo } from "@meterway/domain";
import type { CalendarDate, Media, MediaKind, Report } from "@meterway/domain";
import { createSelector } from "@reduxjs/toolkit";
import type { RootState } from "../reduxStore";
import type { MediaUpload } from "../schema";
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

/** In planned order: each crew's route, then the user's own jobs. */
export const selectOwnJobsByDate = createSelector(
  [selectOwnJobs, (_state: RootState, date: CalendarDate) => date],
  (jobs, date) => jobs.filter((job) => job.plannedDate === date).sort(compareRouteOrder),
);

/** The reports of `jobId`, the latest visit first. */
export function listJobReports(reports: Report[], jobId: string): Report[] {
  return reports
    .filter((report) => report.jobId === jobId)
    .sort(
      (first, second) =>
        second.visitNumber - first.visitNumber ||
        Date.parse(second.closedAt) - Date.parse(first.closedAt),
    );
}

export const selectReportsByJobId = createSelector(
  [selectReports, (_state: RootState, jobId: string) => jobId],
  listJobReports,
);

/** Every file that `report` lists: its photos, then its attachments. */
export function listReportMedia(
  report: Report,
  findFile: (mediaId: string) => Media | MediaUpload | undefined,
): ReportMedia[] {
  const describeMedia = (id: string, kind: MediaKind): ReportMedia => {
    const file = findFile(id);
    if (!file) {
      return { id, kind, availability: "missing", file: null };
    }
    return { id, kind, availability: file.remotePath === null ? "local" : "uploaded", file };
  };
  return [
    ...report.photoIds.map((id) => describeMedia(id, "photo")),
    ...report.attachmentIds.map((id) => describeMedia(id, "file")),
  ];
}

export const selectMediaByReportId = createSelector(
  [
    selectReportById,
    (state: RootState) => state.tables.media,
    (state: RootState) => state.tables.upload,
  ],
  (report, serverMedia, uploads): ReportMedia[] =>
    report ? listReportMedia(report, (id) => serverMedia.get(id) ?? uploads.get(id)) : [],
);
