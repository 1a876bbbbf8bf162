import type { Pool, PoolClient } from "pg";
import type { Logger } from "pino";
import { createPool } from "../db/pool";

/** One connection listens; the others publish. */
const ADAPTER_CONNECTION_COUNT = 3;

/** The part of `Pool` that the adapter calls. It uses `connect` only for its LISTEN connection. */
export type AdapterPool = Pick<Pool, "query" | "connect" | "end">;

/**
 * The adapter never releases a dropped LISTEN connection, can reconnect twice after one drop, and
 * keeps reconnecting if it is closed while it connects. This pool allows it one LISTEN connection
 * and none after `end`. `onListening` runs each time that connection is ready.
 */
export function createAdapterPool(
  databaseUrl: string,
  logger: Logger,
  onListening: () => void,
): AdapterPool {
  const pool = createPool(databaseUrl, logger, ADAPTER_CONNECTION_COUNT);
  let listeningClient: PoolClient | undefined;
  let isConnecting = false;

  function releaseListeningClient(): void {
    listeningClient?.release(true);
    listeningClient = undefined;
  }

  async function connect(): Promise<PoolClient> {
    if (!hasEnded() && !isConnecting && !listeningClient) {
      isConnecting = true;
      listeningClient = await pool.connect().finally(() => {
        isConnecting = false;
      });
      if (!hasEnded()) {
        return listeningClient.once("end", releaseListeningClient).once("drain", onListening);
      }
      releaseListeningClient();
    }
    // Never settles, because the adapter would retry a rejection.
    return new Promise(() => undefined);
  }

  function hasEnded(): boolean {
    return pool.ending;
  }

  function end(): Promise<void> {
    releaseListeningClient();
    return pool.end();
  }

  // The adapter releases an established connection itself when it closes.
  pool.on("release", (_error, client) => {
    if (client === listeningClient) {
      listeningClient = undefined;
    }
  });

  return { query: pool.query.bind(pool), connect, end };
}
