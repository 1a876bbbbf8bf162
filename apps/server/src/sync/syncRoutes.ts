import { CodedError, MAX_PUSH_BODY_BYTES, parseInput, pushRequestSchema } from "@meterway/domain";
import { Router } from "express";
import { z } from "zod";
import { ACCESS_POLICIES, getCaller, requireAccess } from "../auth/authentication";
import type { Caller } from "../auth/sessionQueries";
import type { ServerContext } from "../context";
import { createJsonParser } from "../http/bodyParsers";
import { encodeJsonBody, sendJsonBody } from "../http/jsonBody";
import { recordSyncTime } from "../users/userQueries";
import { decodeCursor } from "./cursor";
import { pullChanges } from "./pullChanges";
import { pushItems } from "./pushItems";

const pullQuerySchema = z.object({ since: z.string().optional() });
const pushQuerySchema = z.object({ syncEpoch: z.string().optional() });

/** After a restore, a phone must resend its older items first. A disabled user cannot pull to learn that. */
function assertEpochCurrent(caller: Caller, syncEpoch = caller.syncEpoch): void {
  if (syncEpoch !== caller.syncEpoch && caller.user.active) {
    throw new CodedError("invalid_request", "syncEpoch is from before a restore; pull first");
  }
}

export function createSyncRouter(context: ServerContext): Router {
  const router = Router();

  router.post(
    "/sync/push",
    requireAccess(context, ACCESS_POLICIES.activeOrRecentlyDisabledUser),
    createJsonParser(MAX_PUSH_BODY_BYTES),
    async (request, response) => {
      const caller = getCaller(response);
      assertEpochCurrent(caller, parseInput(pushQuerySchema, request.query).syncEpoch);
      const { items } = parseInput(pushRequestSchema, request.body);
      const body = await pushItems(context, caller, items, (reply) =>
        encodeJsonBody(request, reply),
      );
      sendJsonBody(response, body);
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
