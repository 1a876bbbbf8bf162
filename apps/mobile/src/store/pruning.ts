import { isDraftUntouched } from "@meterway/domain";
import { millisecondsInDay } from "date-fns/constants";
import type { ChangeSet } from "./ChangeSet";
import type { LocalStore } from "./LocalStore";
import { deleteUnreferencedFiles } from "./mediaFiles";
import type { RootState } from "./reduxStore";
import type { Tables } from "./schema";
import { removeJobs } from "./serverRecords";

export const SENT_ITEM_RETENTION_MS = 3 * millisecondsInDay;
export const NOTICE_RETENTION_MS = 7 * millisecondsInDay;
const UNTOUCHED_DRAFT_RETENTION_MS = millisecondsInDay;
const CONFLICT_RETENTION_MS = 30 * millisecondsInDay;

function removeExpiredRows(changes: ChangeSet, { tables }: RootState, nowMs: number): void {
  const getAgeMs = (timestamp: string): number => nowMs - Date.parse(timestamp);
  changes.removeMatchingRows(
    tables,
    "conflict",
    ({ createdAt }) => getAgeMs(createdAt) > CONFLICT_RETENTION_MS,
  );
  changes.removeMatchingRows(
    tables,
    "notice",
    ({ createdAt }) => getAgeMs(createdAt) > NOTICE_RETENTION_MS,
  );
  changes.removeMatchingRows(
    tables,
    "draft",
    (draft) =>
      tables.removedJob.has(draft.jobId) &&
      isDraftUntouched(draft) &&
      getAgeMs(draft.startedAt) > UNTOUCHED_DRAFT_RETENTION_MS,
  );
}

/** A report and its files expire together, a retention period after the last of them was sent. */
function removeExpiredSentItems(changes: ChangeSet, { tables }: RootState, nowMs: number): void {
  const isExpired = (sentAtMs: number): boolean => nowMs - sentAtMs > SENT_ITEM_RETENTION_MS;
  const retainedReportIds = new Set(
    [...tables.upload.values()]
      .filter(({ remotePath, uploadedAtMs = 0 }) => remotePath === null || !isExpired(uploadedAtMs))
      .map(({ reportId }) => reportId),
  );
  tables.sentItem.forEach(({ item, acknowledgedAtMs }, sequence) => {
    const isInUse = tables.outbox.has(sequence) || retainedReportIds.has(item.entityId);
    if (isExpired(acknowledgedAtMs) && !isInUse) {
      changes.removeRow("sentItem", sequence);
      item.draft?.media.forEach(({ id }) => changes.removeRow("upload", id));
    }
  });
}

function removeOrphans(changes: ChangeSet, tables: Tables, pinnedIds: ReadonlySet<string>): void {
  const referencedIds = new Set(pinnedIds);
  tables.job.forEach((job) => referencedIds.add(job.siteId));
  tables.outbox.forEach((item) => {
    referencedIds.add(item.entityId);
    if (item.entity === "job" && item.payload.siteId) {
      referencedIds.add(item.payload.siteId);
    }
  });
  tables.report.forEach((report) => {
    if (tables.job.has(report.jobId)) {
      referencedIds.add(report.id);
    }
  });
  changes.removeMatchingRows(tables, "site", ({ id }) => !referencedIds.has(id));
  changes.removeMatchingRows(tables, "report", ({ id }) => !referencedIds.has(id));
  changes.removeMatchingRows(tables, "media", ({ reportId }) => !referencedIds.has(reportId));
}

/**
 * Call it only after a complete pull: by then every site has its job, and a restored server has
 * been noticed before a retained item expires. Records in `pinnedIds` stay without a job.
 */
export async function pruneStore(store: LocalStore, pinnedIds: ReadonlySet<string>): Promise<void> {
  const uploadsBefore = store.getState().tables.upload;
  await store.runTransaction((changes, state) => {
    removeExpiredRows(changes, state, store.getTimeMs());
    removeExpiredSentItems(changes, state, store.getTimeMs());
    removeJobs(changes, state, state.tables.removedJob.keys());
  });
  await store.runTransaction((changes, { tables }) => removeOrphans(changes, tables, pinnedIds));
  if (store.getState().tables.upload !== uploadsBefore) {
    await deleteUnreferencedFiles(store);
  }
}
