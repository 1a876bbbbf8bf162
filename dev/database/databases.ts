import { randomBytes } from "node:crypto";
import { userInfo } from "node:os";
import { Client, escapeIdentifier } from "pg";

export interface TemporaryDatabase {
  url: string;
  drop: () => Promise<void>;
}

/** `DATABASE_URL`, or the database `meterway_dev` of the local server, as the current system user. */
export function getDevelopmentDatabaseUrl(): string {
  const userName = encodeURIComponent(process.env.PGUSER ?? userInfo().username);
  return process.env.DATABASE_URL ?? `postgres://${userName}@127.0.0.1:5432/meterway_dev`;
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.toString();
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Runs `command` on the maintenance database of the server that holds `databaseUrl`. */
async function runOnServer(
  databaseUrl: string,
  command: (client: Client) => Promise<unknown>,
): Promise<void> {
  const client = new Client(replaceDatabaseName(databaseUrl, "postgres"));
  await client.connect().catch((error: Error) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${error.message}). ` +
        "Start a PostgreSQL server, or set DATABASE_URL to one whose user may create databases.",
    );
  });
  try {
    await command(client);
  } finally {
    await client.end();
  }
}

export function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  return runOnServer(databaseUrl, async (client) => {
    const { rowCount } = await client.query("SELECT FROM pg_database WHERE datname = $1", [name]);
    if (rowCount === 0) {
      await client.query(`CREATE DATABASE ${escapeIdentifier(name)}`);
    }
  });
}

/** Creates an empty database on the development database's server. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `meterway_test_${randomBytes(8).toString("hex")}`;
  const url = replaceDatabaseName(getDevelopmentDatabaseUrl(), name);
  await createDatabaseIfMissing(url);
  return {
    url,
    drop: () => runOnServer(url, (client) => client.query(`DROP DATABASE ${name} WITH (FORCE)`)),
  };
}
