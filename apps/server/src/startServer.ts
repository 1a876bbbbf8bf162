import { createSecretKey } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:http";
import type { RequestListener, Server } from "node:http";
import type { AddressInfo } from "node:net";
import { setTimeout as delay } from "node:timers/promises";
import { pino } from "pino";
import type { Logger } from "pino";
import type { ServerConfig } from "./config";
import type { ServerContext } from "./context";
import { createApp } from "./createApp";
import { migrateDatabase } from "./db/migrateDatabase";
import { createPool } from "./db/pool";
import { scheduleHousekeeping } from "./housekeeping/scheduleHousekeeping";
import { createRealtime } from "./realtime/createRealtime";
import { registerSocketHandlers } from "./realtime/socketHandlers";

const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_CHECK_INTERVAL_MS = 50;

/** Node's default of 5 minutes would cut a large attachment on a slow mobile network every time. */
const REQUEST_TIMEOUT_MS = 30 * 60_000;

/** Longer than a proxy's usual 60 s, so that the proxy never reuses a connection as it closes. */
const KEEP_ALIVE_TIMEOUT_MS = 75_000;

export interface ServerDependencies {
  logger: Logger;
  getNow: () => Date;
  createRequestListener: (context: ServerContext) => RequestListener;
}

export interface RunningServer {
  context: ServerContext;
  port: number;
  /** Lets running requests finish, for at most `SHUTDOWN_TIMEOUT_MS`, then closes every connection. */
  stop: () => Promise<void>;
}

async function closeConnections(context: ServerContext, httpServer: Server): Promise<void> {
  // A keep-alive connection would stay open after its running request has finished.
  const idleCheck = setInterval(() => httpServer.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  await Promise.race([
    // Socket.IO closes the HTTP server too.
    context.realtime.close().then(() => context.pool.end()),
    delay(SHUTDOWN_TIMEOUT_MS, undefined, { ref: false }),
  ]).finally(() => clearInterval(idleCheck));

  if (!context.pool.ended) {
    context.logger.warn({ timeoutMs: SHUTDOWN_TIMEOUT_MS }, "Shutdown timed out");
    httpServer.closeAllConnections();
  }
}

/** Migrates the database, then listens. */
export async function startServer(
  config: ServerConfig,
  {
    logger = pino({ level: config.logLevel }),
    getNow = () => new Date(),
    createRequestListener = createApp,
  }: Partial<ServerDependencies> = {},
): Promise<RunningServer> {
  const pool = createPool(config.databaseUrl, logger);
  await migrateDatabase(pool, logger);

  const realtime = createRealtime({ pool, getNow }, config.databaseUrl, logger);
  const signingKey = createSecretKey(config.tokenSecret, "utf8");
  const context: ServerContext = { config, logger, pool, getNow, realtime, signingKey };

  const httpServer = createServer(createRequestListener(context));
  httpServer.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  httpServer.requestTimeout = REQUEST_TIMEOUT_MS;
  registerSocketHandlers(context);
  realtime.socketServer.attach(httpServer);
  const cancelHousekeeping = scheduleHousekeeping(context);

  async function stop(): Promise<void> {
    cancelHousekeeping();
    await closeConnections(context, httpServer);
  }

  try {
    await once(httpServer.listen(config.port, config.host), "listening");
  } catch (error) {
    await stop();
    throw error;
  }
  return { context, port: (httpServer.address() as AddressInfo).port, stop };
}
