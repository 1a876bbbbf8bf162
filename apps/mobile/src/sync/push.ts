import { MAX_PUSH_BODY_BYTES, MAX_PUSH_ITEM_COUNT, pushResponseSchema } from "@meterway/domain";
import type { PushItem, PushResponse } from "@meterway/domain";
import { AppError, getErrorDetails } from "../shared/api";
import type { LocalStore } from "../store/LocalStore";
import { isAttemptDue, markFailed, markRejected } from "../store/retryState";
import type { SyncItem } from "../store/schema";
import { selectPendingItems } from "../store/selectors/syncStatus";
import { removeJobs, replaceRecords } from "../store/serverRecords";
import { addOfficeNotices } from "./notices";
import type { SyncContext } from "./SyncContext";

const PUSH_TIMEOUT_MS = 60_000;
/** UTF-8 needs at most this many bytes for one UTF-16 code unit. */
const MAX_BYTES_PER_CODE_UNIT = 3;

function toPushItem({ id, entity, entityId, op, payload, previousValues }: SyncItem): PushItem {
  return { id, entity, entityId, op, payload, previousValues } as PushItem;
}

/** Returns the longest prefix of `items` that fits in one request. */
function takeBatch(items: SyncItem[]): SyncItem[] {
  const batch: SyncItem[] = [];
  let byteCount = 0;
  for (const item of items.slice(0, MAX_PUSH_ITEM_COUNT)) {
    byteCount += JSON.stringify(toPushItem(item)).length * MAX_BYTES_PER_CODE_UNIT;
    if (byteCount > MAX_PUSH_BODY_BYTES && batch.length > 0) {
      break;
    }
    batch.push(item);
  }
  return batch;
}

/** An item leaves the outbox only on its own result. Rejects if the reply lacks one. */
async function storeResults(
  store: LocalStore,
  batch: SyncItem[],
  reply: PushResponse,
): Promise<void> {
  const resultsById = new Map(reply.results.map((result) => [result.id, result]));
  await store.runTransaction((changes, state) => {
    // A job in the reply may also carry an edit by the office, which the next pull no longer shows.
    addOfficeNotices(changes, state, { ...reply, removedJobIds: [], conflicts: [] });
    replaceRecords(changes, state, reply);
    removeJobs(changes, state, reply.removedJobIds);
    const acknowledgedAtMs = Date.parse(reply.serverTime);
    for (const item of batch) {
      const result = resultsById.get(item.id);
      if (result?.status === "rejected") {
        changes.putRow("outbox", item.sequence, markRejected(item, result.error));
      } else if (result) {
        changes.removeRow("outbox", item.sequence);
        changes.putRow("sentItem", item.sequence, { item, acknowledgedAtMs });
      }
    }
  });
  const unansweredItem = batch.find((item) => !resultsById.has(item.id));
  if (unansweredItem) {
    throw new AppError("invalid_response", `Push reply has no result for ${unansweredItem.id}`);
  }
}

function storeFailure(store: LocalStore, batch: SyncItem[], error: unknown): Promise<void> {
  return store.runTransaction((changes, state) => {
    const nowMs = store.getTimeMs();
    for (const { sequence } of batch) {
      const item = state.tables.outbox.get(String(sequence));
      if (item && !item.isRejected) {
        changes.putRow("outbox", sequence, markFailed(item, getErrorDetails(error), nowMs));
      }
    }
    return state.overlay;
  });
}

/** Sends the outbox from its start, in order, if any of its items is due. */
export async function pushOutbox({ store, api }: SyncContext, signal: AbortSignal): Promise<void> {
  const listItems = (): SyncItem[] => selectPendingItems(store.getState());
  if (!listItems().some((item) => isAttemptDue(item, store.getTimeMs()))) {
    return;
  }
  while (listItems().length > 0) {
    const batch = takeBatch(listItems());
    try {
      const reply = await api.request({
        method: "POST",
        path: "/sync/push",
        query: { syncEpoch: store.getState().values.pullProgress.syncEpoch },
        body: { items: batch.map(toPushItem) },
        schema: pushResponseSchema,
        timeoutMs: PUSH_TIMEOUT_MS,
        signal,
      });
      await storeResults(store, batch, reply);
    } catch (error) {
      if (!signal.aborted) {
        await storeFailure(store, batch, error);
      }
      throw error;
    }
  }
}
