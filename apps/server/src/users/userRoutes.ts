import { idSchema, newUserRequestSchema, parseInput } from "@meterway/domain";
import { Router } from "express";
import { ACCESS_POLICIES, getCaller, requireAccess } from "../auth/authentication";
import { resetPassword } from "../auth/passwordUpdates";
import { deleteUserSessions } from "../auth/sessionQueries";
import type { ServerContext } from "../context";
import { parseSmallJsonBody } from "../http/bodyParsers";
import { endShift } from "../positions/shifts";
import { createUser } from "./createUser";
import { getUser, listUserActivity } from "./userQueries";

export function createUserRouter(context: ServerContext): Router {
  const router = Router();
  const requireAdmin = requireAccess(context, ACCESS_POLICIES.admin);

  router.post("/users", requireAdmin, parseSmallJsonBody, async (request, response) => {
    const { companyId } = getCaller(response).user;
    const fields = parseInput(newUserRequestSchema, request.body);
    response.status(201).json(await createUser(context, companyId, fields));
  });

  router.get("/users/activity", requireAdmin, async (_request, response) => {
    const { companyId } = getCaller(response).user;
    response.json({ activity: await listUserActivity(context.pool, companyId) });
  });

  router.post("/users/:id/password-reset", requireAdmin, async (request, response) => {
    const { companyId } = getCaller(response).user;
    const id = parseInput(idSchema, request.params.id);
    response.json(await resetPassword(context, { id, companyId }));
  });

  router.delete("/users/:id/sessions", requireAdmin, async (request, response) => {
    const { companyId } = getCaller(response).user;
    const user = await getUser(context.pool, companyId, parseInput(idSchema, request.params.id));
    await deleteUserSessions(context.pool, user.id);
    await endShift(context, user);
    await context.realtime.revalidateSockets(user.id);
    response.status(204).end();
  });

  return router;
}
