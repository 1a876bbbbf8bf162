import { applyMutation, CodedError, ENTITY_NAMES, hasValues, RecordSet } from "@meterway/domain";
import type { EntityName, EntityRecords, Mutation, RecordReader } from "@meterway/domain";
import { mergeRows } from "./reduxStore";
import type { Overlay, RootState } from "./reduxStore";
import { selectCurrentUser } from "./selectors/account";
import { getEntityRows, selectRecord } from "./selectors/records";
import { selectPendingItems } from "./selectors/syncStatus";

export const EMPTY_OVERLAY: Overlay = {
  user: new Map(),
  crew: new Map(),
  contract: new Map(),
  site: new Map(),
  job: new Map(),
  report: new Map(),
};

/** Applies mutations on top of a state's records and overlay, without changing that state. */
export class OverlayBuilder implements RecordReader {
  private readonly state: RootState;
  private readonly changedRecords = new RecordSet();

  constructor(state: RootState) {
    this.state = state;
  }

  getRecord<Entity extends EntityName>(
    entity: Entity,
    id: string,
  ): EntityRecords[Entity] | undefined {
    return this.changedRecords.getRecord(entity, id) ?? selectRecord(this.state, entity, id);
  }

  listRecords<Entity extends EntityName>(entity: Entity): EntityRecords[Entity][] {
    const serverRows = getEntityRows(this.state.tables, entity);
    return [...mergeRows(serverRows, this.buildRows(entity, this.state.overlay)).values()];
  }

  /** Throws the domain's `CodedError` if the mutation is refused. */
  addMutation(mutation: Mutation, queuedAt: string): void {
    const { changes } = applyMutation(mutation, {
      actor: selectCurrentUser(this.state),
      now: queuedAt,
      today: this.state.status.today,
      records: this,
      wasAssignedToActor: () => true,
      isEmailUsedByOtherCompany: () => false,
    });
    this.changedRecords.putRecords(changes);
  }

  /** A record that equals its counterpart in `previousOverlay` keeps that object's identity. */
  buildOverlay(previousOverlay: Overlay): Overlay {
    return Object.fromEntries(
      ENTITY_NAMES.map((entity) => [entity, this.buildRows(entity, previousOverlay)]),
    ) as Overlay;
  }

  private buildRows<Entity extends EntityName>(
    entity: Entity,
    previousOverlay: Overlay,
  ): ReadonlyMap<string, EntityRecords[Entity]> {
    const previousRows = getEntityRows(previousOverlay, entity);
    const changedRows = new Map<string, EntityRecords[Entity]>();
    for (const record of this.changedRecords.listRecords(entity)) {
      const previous = previousRows.get(record.id);
      changedRows.set(record.id, previous && hasValues(previous, record) ? previous : record);
    }
    return mergeRows(getEntityRows(this.state.overlay, entity), changedRows);
  }
}

/** Replays the pending items on the server's records. */
export function rebuildOverlay(state: RootState): Overlay {
  const builder = new OverlayBuilder({ ...state, overlay: EMPTY_OVERLAY });
  for (const item of selectPendingItems(state)) {
    try {
      builder.addMutation(item, item.queuedAt);
    } catch (error) {
      // An item that no longer fits the records stays queued: only the server rejects items.
      if (!(error instanceof CodedError)) {
        throw error;
      }
    }
  }
  return builder.buildOverlay(state.overlay);
}
