import { isDraftUntouched } from "@meterway/domain";
import { millisecondsInDay } from "date-fns/constants";
import type { ChangeSet } from "./ChangeSet";
import type { LocalStore } from "./LocalStore";
import { deleteUnreferencedFiles } from "./mediaFiles";
import type { RootState } from "./reduxStore";
import { TABLE_NAMES } from "./schema";
import type { TableName, TableRows, Tables } from "./schema";
import { selectUnsentUploads } from "./selectors/syncStatus";
import { removeJobs } from "./serverRecords";

export const SENT_ITEM_RETENTION_MS = 3 * millisecondsInDay;
export const NOTICE_RETENTION_MS = 7 * millisecondsInDay;
const UNTOUCHED_DRAFT_RETENTION_MS = millisecondsInDay;
const CONFLICT_RETENTION_MS = 30 * millisecondsInDay;

export function removeMatchingRows<Name extends TableName>(
  changes: ChangeSet,
  tables: Tables,
  table: Name,
  isMatch: (row: TableRows[Name], key: string) => boolean,
): void {
  tables[table].forEach((row, key) => {
    if (isMatch(row, key)) {
      changes.removeRow(table, key);
    }
  });
}

function removeExpiredRows(changes: ChangeSet, { tables }: RootState, nowMs: number): void {
  const getAgeMs = (timestamp: string): number => nowMs - Date.parse(timestamp);
  removeMatchingRows(
    changes,
    tables,
    "conflict",
    ({ createdAt }) => getAgeMs(createdAt) > CONFLICT_RETENTION_MS,
  );
  removeMatchingRows(
    changes,
    tables,
    "notice",
    ({ createdAt }) => getAgeMs(createdAt) > NOTICE_RETENTION_MS,
  );
  removeMatchingRows(
    changes,
    tables,
    "draft",
    (draft) =>
      tables.removedJob.has(draft.jobId) &&
      isDraftUntouched(draft) &&
      getAgeMs(draft.startedAt) > UNTOUCHED_DRAFT_RETENTION_MS,
  );
}

function removeExpiredSentItems(changes: ChangeSet, state: RootState, nowMs: number): void {
  const uploadingReportIds = new Set(selectUnsentUploads(state).map((upload) => upload.reportId));
  state.tables.sentItem.forEach(({ item, acknowledgedAtMs }, sequence) => {
    const isExpired = nowMs - acknowledgedAtMs > SENT_ITEM_RETENTION_MS;
    if (isExpired && !state.tables.outbox.has(sequence) && !uploadingReportIds.has(item.entityId)) {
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
  removeMatchingRows(changes, tables, "site", ({ id }) => !referencedIds.has(id));
  removeMatchingRows(changes, tables, "report", ({ id }) => !referencedIds.has(id));
  removeMatchingRows(changes, tables, "media", ({ reportId }) => !referencedIds.has(reportId));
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

/** Removes everything except the retained items and files, which a restore may need. */
export async function eraseStore(store: LocalStore): Promise<void> {
  // The cursor goes first, so that an interrupted erasure is followed by a full sync.
  await store.runTransaction((changes, { values }) => {
    changes.setValues({ pullProgress: { ...values.pullProgress, cursor: null, lastSyncAt: null } });
  });
  await store.runTransaction((changes, { tables }) => {
    for (const table of TABLE_NAMES.filter((name) => name !== "sentItem" && name !== "upload")) {
      removeMatchingRows(changes, tables, table, () => true);
    }
    removeMatchingRows(changes, tables, "upload", (upload) => upload.remotePath === null);
  });
  await deleteUnreferencedFiles(store);
}
