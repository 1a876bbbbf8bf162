import { parseMutation } from "@meterway/domain";
import type { Mutation, RecordReader, ReportDraft } from "@meterway/domain";
import type { ChangeSet } from "../ChangeSet";
import type { LocalStore } from "../LocalStore";
import { OverlayBuilder } from "../overlay";
import type { Overlay } from "../reduxStore";
import { INITIAL_RETRY_STATE } from "../retryState";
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

/** Validates and queues `mutations`, and returns the overlay extended by them. Call it once in a transaction. */
export function enqueueMutations(
  store: LocalStore,
  changes: ChangeSet,
  mutations: Mutation[],
  draft?: ReportDraft,
): Overlay {
  const state = store.getState();
  const builder = new OverlayBuilder(state);
  const queuedAt = store.getTimestamp();
  let sequence = state.values.outboxSequence;
  for (const input of mutations) {
    const mutation = parseMutation(input);
    builder.addMutation(mutation, queuedAt);
    sequence += 1;
    changes.putRow("outbox", sequence, {
      ...mutation,
      ...INITIAL_RETRY_STATE,
      id: store.services.device.createId(),
      subject: getSubject(mutation, builder) ?? "",
      draft,
      sequence,
      queuedAt,
    });
  }
  changes.setValues({ outboxSequence: sequence });
  return builder.buildOverlay(state.overlay);
}
