import { Pool, TypeOverrides, types } from "pg";
import type { PoolClient } from "pg";
import type { Logger } from "pino";

const CONNECTION_TIMEOUT_MS = 10_000;
const UUID_ARRAY_TYPE_ID = 2951;

/** A pool, or the client of an open transaction. */
export type Queryable = Pool | PoolClient;

/** Rearranges a UTC value such as `2027-03-01 08:00:00.5+00` as text, since `Date` costs a tenth of a pull. */
function parseTimestamp(text: string): string {
  if (!text.endsWith("+00")) {
    return new Date(text).toISOString();
  }
  const milliseconds = text.slice(20, -3).padEnd(3, "0").slice(0, 3);
  return `${text.slice(0, 10)}T${text.slice(11, 19)}.${milliseconds}Z`;
}

/** Rows arrive in the protocol's types: dates and timestamps as ISO strings, counts as numbers. */
function createTypeParsers(): TypeOverrides {
  const parsers = new TypeOverrides();
  parsers.setTypeParser(types.builtins.DATE, (text) => text);
  parsers.setTypeParser(types.builtins.TIMESTAMPTZ, parseTimestamp);
  parsers.setTypeParser(types.builtins.INT8, Number);
  parsers.setTypeParser(UUID_ARRAY_TYPE_ID, (text) => text.match(/[\da-f-]{36}/g) ?? []);
  return parsers;
}

export function createPool(databaseUrl: string, logger: Logger, maxConnectionCount = 10): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECTION_TIMEOUT_MS,
    max: maxConnectionCount,
    // Queries that are started together on one client are sent at once, and run in that order.
    pipeline: true,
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
