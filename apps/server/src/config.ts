import path from "node:path";
import { parseInput } from "@meterway/domain";
import { z } from "zod";

const MIN_TOKEN_SECRET_LENGTH = 32;

const environmentSchema = z.object({
  DATABASE_URL: z.string().min(1),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  HOST: z.string().optional(),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }),
  TOKEN_SECRET: z.string().min(MIN_TOKEN_SECRET_LENGTH),
  MEDIA_DIRECTORY: z.string().min(1),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).default("info"),
});

export interface ServerConfig {
  databaseUrl: string;
  port: number;
  /** The interface to listen on; all of them if undefined. */
  host: string | undefined;
  /** The address in export links, without a trailing slash. */
  publicUrl: string;
  tokenSecret: string;
  /** An absolute path. */
  mediaDirectory: string;
  trustedProxyCount: number;
  logLevel: string;
}

export function readServerConfig(environment: NodeJS.ProcessEnv): ServerConfig {
  // An empty variable counts as unset; otherwise `PORT=` would select a random port.
  const entries = Object.entries(environment).filter(([, value]) => value !== "");
  const variables = parseInput(environmentSchema, Object.fromEntries(entries));
  return {
    databaseUrl: variables.DATABASE_URL,
    port: variables.PORT,
    host: variables.HOST,
    publicUrl: variables.PUBLIC_URL.replace(/\/+$/, ""),
    tokenSecret: variables.TOKEN_SECRET,
    mediaDirectory: path.resolve(variables.MEDIA_DIRECTORY),
    trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
    logLevel: variables.LOG_LEVEL,
  };
}

export function readDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseInput(environmentSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}
