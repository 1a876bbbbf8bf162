import { parseMutation } from "@meterway/domain";
import type { Mutation, RecordReader, ReportDraft } from "@meterway/domain";
import type { ChangeSet } from "../ChangeSet";
import type { LocalStore } from "../LocalStore";
import { OverlayBuilder } from "../overlay";
import type { Overlay } from "../reduxStore";
import { INITIAL_RETRY_STATE } from "../retryState";
import type { QueuedChange } from "../schema";
import { getMutationJobId } from "../selectors/syncStatus";

function getSubject(mutation: Mutation, records: RecordReader): string | undefined {
  const id = getMutationJobId(mutation) ?? mutation.entityId;
  switch (mutation.entity) {
    case "user":
      return records.getRecord("user", id)?.displayName;
    case "crew":
      return records.getRecord("crew", id)?.name;
    case "contract":
      return records.getRecord("contract", id)?.code;
    case "site":
      return records.getRecord("site", id)?.address;
    case "job":
    case "report": {
      const job = records.getRecord("job", id);
      return job && records.getRecord("site", job.siteId)?.address;
    }
  }
}

/** Adds items to the end of the outbox. Call it once in a transaction. */
export function appendToOutbox(
  store: LocalStore,
  changes: ChangeSet,
  queuedChanges: QueuedChange[],
  queuedAt = store.getTimestamp(),
): void {
  let sequence = store.getState().values.outboxSequence;
  for (const change of queuedChanges) {
    sequence += 1;
    changes.putRow("outbox", sequence, { ...change, ...INITIAL_RETRY_STATE, sequence, queuedAt });
  }
  changes.setValues({ outboxSequence: sequence });
}

/** Validates and queues `mutations`, and returns the overlay extended by them. */
export function enqueueMutations(
  store: LocalStore,
  changes: ChangeSet,
  mutations: Mutation[],
  draft?: ReportDraft,
): Overlay {
  const state = store.getState();
  const builder = new OverlayBuilder(state);
  const queuedAt = store.getTimestamp();
  const queuedChanges = mutations.map((input): QueuedChange => {
    const mutation = parseMutation(input);
    builder.addMutation(mutation, queuedAt);
    const subject = getSubject(mutation, builder) ?? "";
    return { ...mutation, id: store.services.device.createId(), subject, draft };
  });
  appendToOutbox(store, changes, queuedChanges, queuedAt);
  return builder.buildOverlay(state.overlay);
}
