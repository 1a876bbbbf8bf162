import type { Pool, PoolClient } from "pg";
import type { Logger } from "pino";
import { createPool } from "../db/pool";

/** One connection listens; the others publish. */
const ADAPTER_CONNECTION_COUNT = 3;

/** The adapter never releases a dropped LISTEN connection, which would use up the pool one restart at a time. */
export function createAdapterPool(databaseUrl: string, logger: Logger): Pool {
  const pool = createPool(databaseUrl, logger, ADAPTER_CONNECTION_COUNT);
  const acquiredClients = new Set<PoolClient>();
  pool.on("acquire", (client) => acquiredClients.add(client));
  pool.on("release", (_error, client) => acquiredClients.delete(client));
  pool.on("connect", (client) => {
    client.on("end", () => {
      if (acquiredClients.has(client)) {
        client.release(true);
      }
    });
  });
  return pool;
}
