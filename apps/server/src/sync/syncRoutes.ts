import { MAX_PUSH_BODY_BYTES, parseInput, pushRequestSchema } from "@meterway/domain";
import { Router } from "express";
import { z } from "zod";
import { ACCESS_POLICIES, getCaller, requireAccess } from "../auth/authentication";
import type { ServerContext } from "../context";
import { createJsonParser } from "../http/bodyParsers";
import { recordSyncTime } from "../users/userQueries";
import { decodeCursor } from "./cursor";
import { pullChanges } from "./pullChanges";
import { pushItems } from "./pushItems";

const pullQuerySchema = z.object({ since: z.string().optional() });

export function createSyncRouter(context: ServerContext): Router {
  const router = Router();

  router.post(
    "/sync/push",
    requireAccess(context, ACCESS_POLICIES.activeOrRecentlyDisabledUser),
    createJsonParser(MAX_PUSH_BODY_BYTES),
    async (request, response) => {
      const { items } = parseInput(pushRequestSchema, request.body);
      response.json(await pushItems(context, getCaller(response), items));
    },
  );

  router.get(
    "/sync/pull",
    requireAccess(context, ACCESS_POLICIES.activeUser),
    async (request, response) => {
      const caller = getCaller(response);
      const { since } = parseInput(pullQuerySchema, request.query);
      const changes = await pullChanges(context, caller, since ? decodeCursor(since) : undefined);
      await recordSyncTime(context, caller);
      response.json(changes);
    },
  );

  return router;
}
