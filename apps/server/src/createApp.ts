import compression from "compression";
import express from "express";
import type { Express } from "express";
import helmet from "helmet";
import { createAuthRouter } from "./auth/authRoutes";
import type { ServerContext } from "./context";
import { handleError, handleUnknownRoute } from "./http/errorHandler";
import { createHealthRouter } from "./http/healthRoutes";
import { createRequestLogger } from "./http/requestLogger";
import { createMediaRouter } from "./media/mediaRoutes";
import { createPositionRouter } from "./positions/positionRoutes";
import { createSyncRouter } from "./sync/syncRoutes";
import { createUserRouter } from "./users/userRoutes";

export function createApp(context: ServerContext): Express {
  const app = express();
  app.set("trust proxy", context.config.trustedProxyCount);
  app.set("etag", false);

  app.use(createRequestLogger(context.logger));
  app.use(helmet());
  app.use(compression());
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

  app.use(handleUnknownRoute);
  app.use(handleError);
  return app;
}
