import { isDraftUntouched } from "@meterway/domain";
import type { Mutation } from "@meterway/domain";
import { createSelector } from "@reduxjs/toolkit";
import type { AppErrorCode } from "../../shared/api";
import type { RootState } from "../reduxStore";
import type { MediaUpload, RetryState } from "../schema";
import type { RuntimeStatus } from "../statusSlice";
import { listNewestFirst, selectDrafts, selectRecord } from "./records";

export type JobSyncState = "synced" | "pending" | "failed";
type UploadState = "pending" | "uploading" | "done" | "error";

export function getMutationJobId(mutation: Mutation): string | null {
  if (mutation.entity === "report") {
    return mutation.payload.jobId;
  }
  return mutation.entity === "job" ? mutation.entityId : null;
}

/** In queue order, rejected items included. */
export const selectOutboxItems = createSelector(
  [(state: RootState) => state.tables.outbox],
  (outbox) => [...outbox.values()].sort((first, second) => first.sequence - second.sequence),
);

export const selectPendingItems = createSelector([selectOutboxItems], (items) =>
  items.filter((item) => !item.isRejected),
);

function collectReportIds(items: Mutation[]): ReadonlySet<string> {
  return new Set(items.filter((item) => item.entity === "report").map((item) => item.entityId));
}

export const selectQueuedReportIds = createSelector([selectOutboxItems], collectReportIds);

export const selectSentReportIds = createSelector(
  [(state: RootState) => state.tables.sentItem],
  (sentItems) => collectReportIds([...sentItems.values()].map(({ item }) => item)),
);

/** The files that the server does not have yet, rejected ones included. */
export const selectUnsentUploads = createSelector(
  [(state: RootState) => state.tables.upload],
  (uploads) => [...uploads.values()].filter((upload) => upload.remotePath === null),
);

/** The unsent files whose report the server has acknowledged. */
export const selectSendableUploads = createSelector(
  [selectUnsentUploads, selectQueuedReportIds],
  (uploads, queuedReportIds) =>
    uploads.filter((upload) => !upload.isRejected && !queuedReportIds.has(upload.reportId)),
);

/** Derived, so that a killed app leaves no file stuck in `uploading`. */
export function selectUploadState(state: RootState, upload: MediaUpload): UploadState {
  if (upload.remotePath !== null) {
    return "done";
  }
  if (state.status.uploadingMediaId === upload.id) {
    return "uploading";
  }
  return upload.lastError ? "error" : "pending";
}

/** Outbox items and unsent files. */
export function selectUnsyncedCount(state: RootState): number {
  return state.tables.outbox.size + selectUnsentUploads(state).length;
}

/** The items and files that wait for the user's decision. */
export const selectRejectedCount = createSelector(
  [selectOutboxItems, selectUnsentUploads],
  (items, uploads) => [...items, ...uploads].filter((row) => row.isRejected).length,
);

export const selectEditedDrafts = createSelector([selectDrafts], (drafts) =>
  drafts.filter((draft) => !isDraftUntouched(draft)),
);

/** What signing out would lose: the unsynced count and the edited drafts. */
export function selectUnsyncedWorkCount(state: RootState): number {
  return selectUnsyncedCount(state) + selectEditedDrafts(state).length;
}

/** By the id of the job, or of the record for an item that has no job. Synced ids are absent. */
export const selectSyncStatesById = createSelector(
  [selectOutboxItems, selectUnsentUploads],
  (items, uploads): ReadonlyMap<string, JobSyncState> => {
    const states = new Map<string, JobSyncState>();
    const addState = (id: string, row: RetryState): void => {
      states.set(id, row.isRejected ? "failed" : (states.get(id) ?? "pending"));
    };
    items.forEach((item) => addState(getMutationJobId(item) ?? item.entityId, item));
    uploads.forEach((upload) => addState(upload.jobId, upload));
    return states;
  },
);

/** Covers the job, its reports, their files and its site. */
export function selectJobSyncState(state: RootState, jobId: string): JobSyncState {
  const states = selectSyncStatesById(state);
  const job = selectRecord(state, "job", jobId);
  const siteState = job && states.get(job.siteId);
  return siteState === "failed" ? siteState : (states.get(jobId) ?? siteState ?? "synced");
}

/** Whether the office took the job away, so that it stays only for its unsent work. */
export function selectIsJobRemoved(state: RootState, jobId: string): boolean {
  return state.tables.removedJob.has(jobId);
}

export const selectOfficeNotices = createSelector(
  [(state: RootState) => state.tables.notice],
  (notices) => listNewestFirst(notices),
);

export function selectConnection(state: RootState): RuntimeStatus["connection"] {
  return state.status.connection;
}

export function selectIsOffline(state: RootState): boolean {
  return state.status.connection === "offline";
}

export function selectSyncErrorCode(state: RootState): AppErrorCode | null {
  return state.status.syncErrorCode;
}

export function selectLastSyncAt(state: RootState): string | null {
  return state.values.pullProgress.lastSyncAt;
}

export function selectHasCompletedFirstPull(state: RootState): boolean {
  return selectLastSyncAt(state) !== null;
}
