import type { KeyObject } from "node:crypto";
import type { Pool } from "pg";
import type { Logger } from "pino";
import type { ServerConfig } from "./config";
import type { Realtime } from "./realtime/createRealtime";

/** What a write needs. Command-line tools have no sockets, and so no `realtime`. */
export interface DatabaseContext {
  pool: Pool;
  getNow: () => Date;
  realtime?: Realtime;
}

/** What verifying a token needs. */
export interface AuthenticationContext extends DatabaseContext {
  signingKey: KeyObject;
}

export interface ServerContext extends AuthenticationContext {
  config: ServerConfig;
  logger: Logger;
  realtime: Realtime;
}
