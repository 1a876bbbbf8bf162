import type { PullResponse } from "@meterway/domain";
import { millisecondsInDay } from "date-fns/constants";
import type { AppErrorCode } from "../shared/api";
import type { ChangeSet } from "../store/ChangeSet";
import type { RootState } from "../store/reduxStore";
import { INITIAL_RETRY_STATE } from "../store/retryState";
import type { SyncItem, Tables } from "../store/schema";
import { getMutationJobId } from "../store/selectors/syncStatus";

const RETRY_PERIOD_MS = 14 * millisecondsInDay;
/** A restored server answers with these until another phone has resent a record or an assignment. */
const MISSING_DEPENDENCY_CODES: AppErrorCode[] = ["forbidden", "not_found", "invalid_reference"];

function hasMissingDependency({ isRejected, lastError }: SyncItem): boolean {
  return isRejected && lastError !== null && MISSING_DEPENDENCY_CODES.includes(lastError.code);
}

/**
 * Queues the retained items and files for a restored server. An item keeps its id, so the server
 * skips one that it knows, and its sequence, so it precedes the items that were never sent.
 */
export function requeueSentItems(changes: ChangeSet, { tables }: RootState): void {
  const sentItems = [...tables.sentItem.values()].map(({ item }) => item);
  // The server has refused these for their outdated `syncEpoch`, which started a backoff.
  const pendingItems = [...tables.outbox.values()].filter((item) => !item.isRejected);
  for (const item of [...sentItems, ...pendingItems]) {
    changes.putRow("outbox", item.sequence, { ...item, ...INITIAL_RETRY_STATE });
  }
  tables.upload.forEach((upload, id) => {
    changes.putRow("upload", id, { ...upload, ...INITIAL_RETRY_STATE, remotePath: null });
  });
}

function hasNewReferenceRecord(page: PullResponse, tables: Tables): boolean {
  return (
    page.users.some(({ id }) => !tables.user.has(id)) ||
    page.crews.some(({ id }) => !tables.crew.has(id)) ||
    page.contracts.some(({ id }) => !tables.contract.has(id))
  );
}

/** After a restore, queues again the rejected items whose dependency may have come with `page`. */
export function retryDependentItems(
  changes: ChangeSet,
  { tables, values: { clock, restoredAtMs } }: RootState,
  page: PullResponse,
): void {
  if (restoredAtMs === null || clock.timeMs - restoredAtMs > RETRY_PERIOD_MS) {
    return;
  }
  const isEveryItemAffected = page.isFullSync || hasNewReferenceRecord(page, tables);
  const changedJobIds = new Set([...page.jobs.map(({ id }) => id), ...page.removedJobIds]);
  for (const item of [...tables.outbox.values()].filter(hasMissingDependency)) {
    const jobId = getMutationJobId(item);
    const isAffected = jobId === null ? changedJobIds.size > 0 : changedJobIds.has(jobId);
    if (isAffected || isEveryItemAffected) {
      changes.putRow("outbox", item.sequence, { ...item, ...INITIAL_RETRY_STATE });
    }
  }
}
