import { ENTITY_NAMES, getCalendarDate } from "@meterway/domain";
import { Mutex } from "async-mutex";
import type { CoreServices } from "../platform/CoreServices";
import type { KeyValueDatabase } from "../platform/storage/KeyValueStorage";
import { AppError, throwStorageError } from "../shared/api";
import { ChangeSet } from "./ChangeSet";
import { advanceClock } from "./clock";
import { EMPTY_OVERLAY, rebuildOverlay } from "./overlay";
import { loadDatabase, writeChanges } from "./persistence";
import { applyChanges, createReduxStore, transactionCommitted } from "./reduxStore";
import type { AppStore, Overlay, RootState } from "./reduxStore";
import type { Account, StoredData, StoredValues } from "./schema";
import { statusChanged } from "./statusSlice";
import type { RuntimeStatus } from "./statusSlice";

export type StoreServices = Pick<CoreServices, "storage" | "device" | "files">;

/** Records writes in `changes`. It may return the new overlay, which is otherwise rebuilt. */
type Transaction = (
  changes: ChangeSet,
  state: RootState,
) => Overlay | void | Promise<Overlay | void>;

const OVERLAY_INPUT_TABLES = [...ENTITY_NAMES, "outbox"] as const;

export function getUserDatabaseName(userId: string): string {
  return `meterway-user-${userId}`;
}

function buildInitialValues(account: Account, timeMs: number): StoredValues {
  return {
    account,
    pullProgress: { cursor: null, syncEpoch: null, lastSyncAt: null },
    restoredAtMs: null,
    clock: { offsetMs: 0, timeMs, lastContactAtMs: timeMs },
    shift: null,
    isShiftSent: true,
    lastPositionAtMs: null,
    outboxSequence: 0,
  };
}

/** One user's database, and the Redux store that mirrors it. */
export class LocalStore {
  readonly redux: AppStore;
  readonly services: StoreServices;
  private readonly database: KeyValueDatabase;
  private readonly writeQueue = new Mutex();
  private isClosed = false;

  /** Rejects with `storage_failed` if the database cannot be read in full. */
  static async open(services: StoreServices, account: Account): Promise<LocalStore> {
    const database = services.storage.openDatabase(getUserDatabaseName(account.user.id));
    const { tables, values } = await loadDatabase(database).catch(throwStorageError);
    const initialValues = buildInitialValues(account, services.device.getTimeMs());
    return new LocalStore(services, database, { tables, values: { ...initialValues, ...values } });
  }

  private constructor(services: StoreServices, database: KeyValueDatabase, data: StoredData) {
    this.services = services;
    this.database = database;
    this.redux = createReduxStore({ ...data, overlay: EMPTY_OVERLAY });
    this.updateToday();
    const overlay = rebuildOverlay(this.getState());
    this.redux.dispatch(transactionCommitted({ ...data, overlay }));
  }

  getState(): RootState {
    return this.redux.getState();
  }

  /** The device's time, corrected by the server's. */
  getTimeMs(): number {
    return advanceClock(this.getState().values.clock, this.services.device.getTimeMs()).timeMs;
  }

  getTimestamp(): string {
    return new Date(this.getTimeMs()).toISOString();
  }

  setStatus(status: Partial<RuntimeStatus>): void {
    this.redux.dispatch(statusChanged(status));
  }

  updateToday(): void {
    const { timeZone } = this.getState().values.account.company;
    this.setStatus({ today: getCalendarDate(this.getTimeMs(), timeZone) });
  }

  /** Transactions run one at a time. The state changes only after the write is on disk. */
  runTransaction(transaction: Transaction): Promise<void> {
    return this.writeQueue.runExclusive(async () => {
      if (this.isClosed) {
        throw new AppError("storage_failed", "The store is closed");
      }
      const state = this.getState();
      const changes = new ChangeSet();
      const providedOverlay = await transaction(changes, state);
      if (changes.isEmpty()) {
        return;
      }
      const tables = applyChanges(state.tables, changes);
      const values = { ...state.values, ...changes.values };
      const isOverlayStale = OVERLAY_INPUT_TABLES.some((table) => changes.getRows(table));
      const overlay =
        providedOverlay ??
        (isOverlayStale ? rebuildOverlay({ ...state, tables, values }) : state.overlay);

      await writeChanges(this.database, changes).catch(throwStorageError);
      this.redux.dispatch(transactionCommitted({ tables, values, overlay }));
    });
  }

  waitForWrites(): Promise<void> {
    return this.writeQueue.waitForUnlock();
  }

  /** Finishes the queued transactions and refuses later ones. */
  close(): Promise<void> {
    return this.writeQueue.runExclusive(() => {
      this.isClosed = true;
    });
  }
}
