import { pino } from "pino";
import { readDatabaseUrl } from "../config";
import type { DatabaseContext } from "../context";
import { migrateDatabase } from "../db/migrateDatabase";
import { createPool } from "../db/pool";

/** Runs `command` on the migrated database at `DATABASE_URL`. */
export async function runWithDatabase<Result>(
  command: (context: DatabaseContext) => Promise<Result>,
): Promise<Result> {
  const logger = pino({ level: "warn" }, process.stderr);
  const pool = createPool(readDatabaseUrl(process.env), logger);
  try {
    await migrateDatabase(pool, logger);
    return await command({ pool, getNow: () => new Date() });
  } finally {
    await pool.end();
  }
}
