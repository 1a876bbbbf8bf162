import type { Pool, PoolClient } from "pg";

type TransactionBody<Result> = (client: PoolClient) => Promise<Result>;

/** Frees the locks of a server that has lost power or its network in mid-transaction. */
const BEGIN_WRITE = "BEGIN; SET LOCAL idle_in_transaction_session_timeout = '2min'";

/** A plan with many key lookups has a high estimated cost, and compiling it takes longer than it saves. */
const DISABLE_JIT = "SET LOCAL jit = off";

async function runInTransaction<Result>(
  pool: Pool,
  beginStatement: string,
  body: TransactionBody<Result>,
): Promise<Result> {
  const client = await pool.connect();
  let isConnectionBroken = false;
  try {
    await client.query(`${beginStatement}; ${DISABLE_JIT}`);
    const result = await body(client);
    await client.query("COMMIT");
    return result;
  } catch (error) {
    await client.query("ROLLBACK").catch(() => {
      isConnectionBroken = true;
    });
    throw error;
  } finally {
    client.release(isConnectionBroken);
  }
}

export function runTransaction<Result>(pool: Pool, body: TransactionBody<Result>): Promise<Result> {
  return runInTransaction(pool, BEGIN_WRITE, body);
}

/** Runs queries that all see the database at one instant. */
export function readSnapshot<Result>(pool: Pool, body: TransactionBody<Result>): Promise<Result> {
  return runInTransaction(pool, "BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY", body);
}
