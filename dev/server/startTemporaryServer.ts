import { randomBytes } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import type { ServerConfig } from "../../apps/server/src/config";
import { startServer } from "../../apps/server/src/startServer";
import type { RunningServer, ServerDependencies } from "../../apps/server/src/startServer";
import { createTemporaryDatabase } from "../database/databases";

export interface TemporaryServer extends RunningServer {
  url: string;
}

/** Starts the real server on loopback, with a database and a media directory that `stop` deletes. */
export async function startTemporaryServer(
  dependencies: Partial<ServerDependencies> = {},
): Promise<TemporaryServer> {
  const database = await createTemporaryDatabase();
  const config: ServerConfig = {
    databaseUrl: database.url,
    host: "127.0.0.1",
    port: 0,
    publicUrl: "",
    tokenSecret: randomBytes(32).toString("hex"),
    mediaDirectory: await mkdtemp(path.join(tmpdir(), "meterway-media-")),
    trustedProxyCount: 0,
    logLevel: "error",
  };
  const server = await startServer(config, dependencies);
  // The port is known only now.
  config.publicUrl = `http://127.0.0.1:${server.port}`;

  async function stop(): Promise<void> {
    await server.stop();
    await database.drop();
    await rm(config.mediaDirectory, { recursive: true });
  }
  return { ...server, url: config.publicUrl, stop };
}
