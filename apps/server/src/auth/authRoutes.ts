import {
  parseInput,
  passwordUpdateRequestSchema,
  refreshRequestSchema,
  signInRequestSchema,
} from "@meterway/domain";
import { Router } from "express";
import type { ServerContext } from "../context";
import { parseSmallJsonBody } from "../http/bodyParsers";
import { endShift } from "../positions/shifts";
import { createAttemptLimiter } from "./attemptLimiter";
import { ACCESS_POLICIES, authorizeCaller, getCaller, requireAccess } from "./authentication";
import { updateOwnPassword } from "./passwordUpdates";
import { deleteSession, extendSession, findCallerByRefreshToken } from "./sessionQueries";
import { signIn } from "./signIn";
import { signAccessToken } from "./tokens";

export function createAuthRouter(context: ServerContext): Router {
  const router = Router();
  const limitAttempts = createAttemptLimiter(context.pool);
  const { activeUser, activeOrRecentlyDisabledUser } = ACCESS_POLICIES;

  router.post("/auth/login", parseSmallJsonBody, async (request, response) => {
    const credentials = parseInput(signInRequestSchema, request.body);
    const attempt = { email: credentials.email, address: request.ip ?? "" };
    response.json(await limitAttempts(attempt, () => signIn(context, credentials)));
  });

  router.post("/auth/refresh", parseSmallJsonBody, async (request, response) => {
    const { refreshToken } = parseInput(refreshRequestSchema, request.body);
    const { sessionId, user } = authorizeCaller(
      await findCallerByRefreshToken(context, refreshToken),
      activeOrRecentlyDisabledUser,
      context.getNow(),
    );
    await extendSession(context, sessionId);
    response.json({ accessToken: signAccessToken(context, sessionId, user) });
  });

  router.post(
    "/auth/logout",
    requireAccess(context, activeOrRecentlyDisabledUser),
    async (_request, response) => {
      const { sessionId, user } = getCaller(response);
      await deleteSession(context.pool, sessionId);
      await endShift(context, user);
      await context.realtime.revalidateSockets(user.id);
      response.status(204).end();
    },
  );

  router.post(
    "/auth/password",
    requireAccess(context, activeUser),
    parseSmallJsonBody,
    async (request, response) => {
      const caller = getCaller(response);
      const passwords = parseInput(passwordUpdateRequestSchema, request.body);
      const attempt = { email: caller.user.email, address: request.ip ?? "" };
      await limitAttempts(attempt, () => updateOwnPassword(context, caller, passwords));
      response.status(204).end();
    },
  );

  return router;
}
