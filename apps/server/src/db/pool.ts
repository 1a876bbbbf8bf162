import { Pool, TypeOverrides, types } from "pg";
import type { PoolClient } from "pg";
import type { Logger } from "pino";

const CONNECTION_TIMEOUT_MS = 10_000;

/** A pool, or the client of an open transaction. */
export type Queryable = Pool | PoolClient;

/** Rows arrive in the protocol's types: dates and timestamps as ISO strings, counts as numbers. */
function createTypeParsers(): TypeOverrides {
  const parsers = new TypeOverrides();
  parsers.setTypeParser(types.builtins.DATE, (text) => text);
  parsers.setTypeParser(types.builtins.TIMESTAMPTZ, (text) => new Date(text).toISOString());
  parsers.setTypeParser(types.builtins.INT8, Number);
  return parsers;
}

export function createPool(databaseUrl: string, logger: Logger, maxConnectionCount = 10): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECTION_TIMEOUT_MS,
    max: maxConnectionCount,
    types: createTypeParsers(),
  });
  // Without both listeners, a dropped connection is an uncaught exception.
  pool.on("error", () => logger.debug("Removed an idle database connection"));
  pool.on("connect", (client) => {
    client.on("error", (error) =>
      logger.warn({ reason: error.message }, "Database connection lost"),
    );
  });
  return pool;
}
