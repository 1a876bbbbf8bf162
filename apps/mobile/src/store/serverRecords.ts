import { hasValues } from "@meterway/domain";
import type { PullResponse } from "@meterway/domain";
import type { ChangeSet } from "./ChangeSet";
import type { RootState } from "./reduxStore";
import type { ServerRows } from "./schema";
import { selectSyncStatesById } from "./selectors/syncStatus";

/** The reply field that holds each table's records. */
const REPLY_FIELDS = {
  user: "users",
  crew: "crews",
  contract: "contracts",
  site: "sites",
  job: "jobs",
  report: "reports",
  media: "media",
  conflict: "conflicts",
  contractProgress: "contractProgress",
} as const satisfies Record<keyof ServerRows, keyof PullResponse>;

type ServerTableName = keyof ServerRows;
type ServerRow = ServerRows[ServerTableName];

/** Records as a reply lists them. */
export type ServerRecords = Partial<Pick<PullResponse, (typeof REPLY_FIELDS)[ServerTableName]>>;

export function visitRecords(
  records: ServerRecords,
  visit: (table: ServerTableName, key: string, row: ServerRow) => void,
): void {
  for (const table of Object.keys(REPLY_FIELDS) as ServerTableName[]) {
    for (const row of records[REPLY_FIELDS[table]] ?? []) {
      visit(table, "id" in row ? row.id : row.contractId, row);
    }
  }
}

function putRecords(
  changes: ChangeSet,
  { tables }: RootState,
  records: ServerRecords,
  canReplace: (stored: ServerRow, received: ServerRow) => boolean,
): void {
  visitRecords(records, (table, key, row) => {
    const stored = tables[table].get(key);
    if (!stored || (canReplace(stored, row) && !hasValues(stored, row))) {
      changes.putRow(table, key, row);
    }
  });
}

function getVersion(row: ServerRow): number {
  return "version" in row ? row.version : 0;
}

/** For records fetched outside a sync, which a push or pull may have overtaken. */
export function mergeRecords(changes: ChangeSet, state: RootState, records: ServerRecords): void {
  putRecords(changes, state, records, (stored, row) => getVersion(row) >= getVersion(stored));
}

/** Pushes and pulls take turns, so each reply is the newest, also when a restore has lowered versions. */
export function replaceRecords(changes: ChangeSet, state: RootState, records: ServerRecords): void {
  putRecords(changes, state, records, () => true);
}

export function hasUnsentWork(state: RootState, jobId: string): boolean {
  return state.tables.draft.has(jobId) || selectSyncStatesById(state).has(jobId);
}

/** A job with unsent work is only marked; it goes once that work is acknowledged or discarded. */
export function removeJobs(changes: ChangeSet, state: RootState, jobIds: Iterable<string>): void {
  for (const jobId of jobIds) {
    if (hasUnsentWork(state, jobId)) {
      if (!state.tables.removedJob.has(jobId)) {
        changes.putRow("removedJob", jobId, true);
      }
    } else {
      // A job that the state lacks can still be on disk, from a large write that failed.
      changes.removeRow("job", jobId);
      changes.removeRow("removedJob", jobId);
    }
  }
}
