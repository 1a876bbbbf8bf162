import type { RequestHandler } from "express";
import type { Logger } from "pino";
import { pinoHttp } from "pino-http";
import type { StdSerializedResults } from "pino-http";

/** Some mail clients percent-encode the question mark of a link. */
const QUERY_START_PATTERN = /\?|%3F/i;

/** Logs no header, body or query string, since those hold tokens, passwords and link signatures. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp({
    logger,
    serializers: {
      req: ({ id, method, url }: StdSerializedResults["req"]) => ({
        id,
        method,
        path: url.split(QUERY_START_PATTERN)[0],
      }),
      res: ({ statusCode }: StdSerializedResults["res"]) => ({ statusCode }),
    },
  });
}
