import type { EntityName } from "@meterway/domain";
import { combineReducers, configureStore, createAction } from "@reduxjs/toolkit";
import type { Reducer, Store } from "@reduxjs/toolkit";
import type { ChangeSet } from "./ChangeSet";
import { positionsSlice } from "./positionsSlice";
import { TABLE_NAMES } from "./schema";
import type { StoredData, Tables } from "./schema";
import { statusSlice } from "./statusSlice";
import type { RuntimeStatus } from "./statusSlice";

/** The records that pending outbox items create or change. They hide the server's records. */
export type Overlay = Pick<Tables, EntityName>;

export interface RootState extends StoredData {
  overlay: Overlay;
  status: RuntimeStatus;
  positions: ReturnType<typeof positionsSlice.reducer>;
}

export type AppStore = Store<RootState>;

interface Commit {
  tables: Tables;
  values: RootState["values"];
  overlay: Overlay;
}

export const transactionCommitted = createAction<Commit>("store/transactionCommitted");

/** Returns `rows` with `changes` applied. A null change removes its row. */
export function mergeRows<Row>(
  rows: ReadonlyMap<string, Row>,
  changes: ReadonlyMap<string, Row | null> | undefined,
): ReadonlyMap<string, Row> {
  if (!changes?.size) {
    return rows;
  }
  const mergedRows = new Map(rows);
  changes.forEach((row, key) => (row === null ? mergedRows.delete(key) : mergedRows.set(key, row)));
  return mergedRows;
}

/** Unchanged tables and rows keep their identity. */
export function applyChanges(tables: Tables, changes: ChangeSet): Tables {
  return Object.fromEntries(
    TABLE_NAMES.map((name) => [name, mergeRows<unknown>(tables[name], changes.getRows(name))]),
  ) as Tables;
}

/** A plain reducer, because Immer would draft and freeze tens of thousands of records. */
function createCommitReducer<Key extends keyof Commit>(
  key: Key,
  initial: Commit,
): Reducer<Commit[Key]> {
  return (state = initial[key], action) =>
    transactionCommitted.match(action) ? action.payload[key] : state;
}

export function createReduxStore(initial: Commit): AppStore {
  const reducer = combineReducers({
    tables: createCommitReducer("tables", initial),
    values: createCommitReducer("values", initial),
    overlay: createCommitReducer("overlay", initial),
    status: statusSlice.reducer,
    positions: positionsSlice.reducer,
  });
  return configureStore({
    reducer,
    // Both development checks would visit every record on every action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }),
    devTools: false,
  });
}
