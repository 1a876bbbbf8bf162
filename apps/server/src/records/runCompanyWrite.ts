import { Mutex } from "async-mutex";
import type { PoolClient } from "pg";
import type { DatabaseContext } from "../context";
import type { WriteTarget } from "../db/RecordTable";
import { getOnlyRow } from "../db/rows";
import { runTransaction } from "../db/transactions";
import { selectChangeAudience } from "./changeAudience";

/** An open transaction that holds the company's write lock. */
export interface CompanyWrite extends WriteTarget {
  client: PoolClient;
  /** ISO timestamp. */
  now: string;
}

const mutexesByCompanyId = new Map<string, Mutex>();

/** Writes wait here without a connection, so that one busy company cannot exhaust the pool. */
function getCompanyMutex(companyId: string): Mutex {
  const mutex = mutexesByCompanyId.get(companyId) ?? new Mutex();
  mutexesByCompanyId.set(companyId, mutex);
  return mutex;
}

/** Locks the company's change counter until the transaction ends, and takes its next value. */
export async function beginCompanyWrite(
  context: DatabaseContext,
  client: PoolClient,
  companyId: string,
): Promise<CompanyWrite> {
  const result = await client.query<{ changeSeq: number }>(
    `UPDATE companies SET change_seq = change_seq + 1 WHERE id = $1
     RETURNING change_seq AS "changeSeq"`,
    [companyId],
  );
  return { client, companyId, ...getOnlyRow(result), now: context.getNow().toISOString() };
}

/** Runs every change to synced data: one writer per company at a time, then `job:changed` after the commit. */
export async function runCompanyWrite<Result>(
  context: DatabaseContext,
  companyId: string,
  body: (write: CompanyWrite) => Promise<Result>,
): Promise<Result> {
  const { result, audience } = await getCompanyMutex(companyId).runExclusive(() =>
    runTransaction(context.pool, async (client) => {
      const write = await beginCompanyWrite(context, client, companyId);
      return { result: await body(write), audience: await selectChangeAudience(write) };
    }),
  );
  if (audience.hasChanges) {
    context.realtime?.announceChange(companyId, audience.userIds);
  }
  return result;
}
