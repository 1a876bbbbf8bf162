import type { RequestHandler } from "express";
import type { Logger } from "pino";
import { pinoHttp } from "pino-http";
import type { StdSerializedResults } from "pino-http";

/** Logs no header, body or query string, since those hold tokens, passwords and link signatures. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp({
    logger,
    serializers: {
      req: ({ id, method, url }: StdSerializedResults["req"]) => ({
        id,
        method,
        path: url.split("?")[0],
      }),
      res: ({ statusCode }: StdSerializedResults["res"]) => ({ statusCode }),
    },
  });
}
