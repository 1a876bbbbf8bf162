import path from "node:path";
import { runner } from "node-pg-migrate";
import type { Pool } from "pg";
import type { Logger } from "pino";

const MIGRATIONS_DIRECTORY = path.join(__dirname, "../../migrations");

/** Applies the pending migrations. Servers that start together take turns. */
export async function migrateDatabase(pool: Pool, logger: Logger): Promise<void> {
  const client = await pool.connect().catch((error: unknown) => {
    throw new Error("Cannot connect to the database at DATABASE_URL", { cause: error });
  });
  try {
    // The library's own lock fails instead of waiting.
    await client.query("SELECT pg_advisory_lock(hashtext('meterway_migrations'))");
    const migrations = await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: "up",
      migrationsTable: "migrations",
      noLock: true,
      singleTransaction: true,
      log: (message) => logger.debug(message),
    });
    for (const { name } of migrations) {
      logger.info({ migration: name }, "Applied migration");
    }
  } finally {
    // Closing the connection releases the lock.
    client.release(true);
  }
}
