import compression from "compression";
import express from "express";
import type { Express } from "express";
import helmet from "helmet";
import { createAuthRouter } from "./auth/authRoutes";
import type { ServerContext } from "./context";
import { createContractRouter } from "./contracts/contractRoutes";
import { createExportRouter } from "./exporting/exportRoutes";
import { handleError, handleUnknownRoute } from "./http/errorHandler";
import { createHealthRouter } from "./http/healthRoutes";
import { createRequestLogger } from "./http/requestLogger";
import { createJobRouter } from "./jobs/jobRoutes";
import { createImportRouter } from "./importing/importRoutes";
import { createMediaRouter } from "./media/mediaRoutes";
import { createPositionRouter } from "./positions/positionRoutes";
import { createSiteRouter } from "./sites/siteRoutes";
import { createSyncRouter } from "./sync/syncRoutes";
import { createUserRouter } from "./users/userRoutes";

/** zlib waits for the event loop after each chunk of output, which is 16 kB by default. */
const COMPRESSION_CHUNK_BYTES = 256 * 1024;

export function createApp(context: ServerContext): Express {
  const app = express();
  app.set("trust proxy", context.config.trustedProxyCount);
  app.set("etag", false);

  app.use(createRequestLogger(context.logger));
  app.use(helmet());
  app.use(compression({ chunkSize: COMPRESSION_CHUNK_BYTES }));
  app.use((_request, response, next) => {
    response.set("Cache-Control", "no-store");
    next();
  });

  app.use(createSyncRouter(context));
  app.use(createHealthRouter(context));
  app.use(createAuthRouter(context));
  app.use(createUserRouter(context));
  app.use(createMediaRouter(context));
  app.use(createPositionRouter(context));
  app.use(createImportRouter(context));
  app.use(createJobRouter(context));
  app.use(createSiteRouter(context));
  app.use(createContractRouter(context));
  app.use(createExportRouter(context));

  app.use(handleUnknownRoute);
  app.use(handleError);
  return app;
}
