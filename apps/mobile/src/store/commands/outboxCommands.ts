import { buildCorrectionDraft, CodedError, isDraftUntouched } from "@meterway/domain";
import type { Mutation } from "@meterway/domain";
import type { ChangeSet } from "../ChangeSet";
import type { LocalStore } from "../LocalStore";
import { deleteUnreferencedFiles } from "../mediaFiles";
import type { RootState } from "../reduxStore";
import { INITIAL_RETRY_STATE } from "../retryState";
import type { MediaUpload, SyncItem } from "../schema";
import { selectJobById } from "../selectors/records";
import { selectOutboxItems, selectUnsentUploads } from "../selectors/syncStatus";
import { enqueueMutations } from "./enqueue";

export interface OutboxCommands {
  /** Queues all of `mutations`, or none and rejects with the domain's `CodedError`. */
  submitMutations: (mutations: Mutation[]) => Promise<void>;
  /** Removes a rejected item, and a report's files with it. */
  discardItem: (itemId: string) => Promise<void>;
  /** Gives up a file whose upload has failed. */
  discardUpload: (mediaId: string) => Promise<void>;
  /** Turns a rejected report back into its job's draft, unless the job has a newer edited draft. */
  editRejectedReport: (itemId: string) => Promise<void>;
  dismissNotices: (noticeIds: string[]) => Promise<void>;
}

function getRejectedItem(state: RootState, itemId: string): SyncItem {
  const item = selectOutboxItems(state).find(({ id }) => id === itemId);
  if (!item?.isRejected) {
    throw new CodedError("not_found", `The outbox has no rejected item with id ${itemId}`);
  }
  return item;
}

function removeItem(changes: ChangeSet, item: SyncItem): void {
  changes.removeRow("outbox", item.sequence);
  changes.removeRow("sentItem", item.sequence);
  item.draft?.media.forEach(({ id }) => changes.removeRow("upload", id));
}

/** Makes the failed items and uploads that `isIncluded` selects due at once. */
export function resetRetryStates(
  store: LocalStore,
  isIncluded: (row: SyncItem | MediaUpload) => boolean,
): Promise<void> {
  const needsReset = (row: SyncItem | MediaUpload): boolean => row.attempts > 0 && isIncluded(row);
  return store.runTransaction((changes, state) => {
    for (const item of selectOutboxItems(state).filter(needsReset)) {
      changes.putRow("outbox", item.sequence, { ...item, ...INITIAL_RETRY_STATE });
    }
    for (const upload of selectUnsentUploads(state).filter(needsReset)) {
      changes.putRow("upload", upload.id, { ...upload, ...INITIAL_RETRY_STATE });
    }
  });
}

export function createOutboxCommands(store: LocalStore): OutboxCommands {
  return {
    submitMutations: (mutations) =>
      store.runTransaction((changes) => enqueueMutations(store, changes, mutations)),

    async discardItem(itemId) {
      await store.runTransaction((changes, state) =>
        removeItem(changes, getRejectedItem(state, itemId)),
      );
      await deleteUnreferencedFiles(store);
    },

    async discardUpload(mediaId) {
      await store.runTransaction((changes, state) => {
        if (!state.tables.upload.get(mediaId)?.lastError) {
          throw new CodedError("not_found", `No failed upload has id ${mediaId}`);
        }
        changes.removeRow("upload", mediaId);
      });
      await deleteUnreferencedFiles(store);
    },

    editRejectedReport: (itemId) =>
      store.runTransaction((changes, state) => {
        const item = getRejectedItem(state, itemId);
        if (item.entity !== "report" || !item.draft) {
          throw new CodedError("invalid_request", `Item ${itemId} was not closed from a draft`);
        }
        // No screen opens a draft without its job, which a report resent after a restore can lack.
        if (!selectJobById(state, item.draft.jobId)) {
          throw new CodedError("not_found", `Job ${item.draft.jobId} is not in the store`);
        }
        const newerDraft = state.tables.draft.get(item.draft.jobId);
        if (newerDraft && !isDraftUntouched(newerDraft)) {
          throw new CodedError("report_locked", `Job ${newerDraft.jobId} has a newer draft`);
        }
        removeItem(changes, item);
        changes.putRow("draft", item.draft.jobId, buildCorrectionDraft(item.draft, item));
      }),

    dismissNotices: (noticeIds) =>
      store.runTransaction((changes) => noticeIds.forEach((id) => changes.removeRow("notice", id))),
  };
}
