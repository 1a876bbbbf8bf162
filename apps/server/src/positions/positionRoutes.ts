import { parseInput, shiftRequestSchema } from "@meterway/domain";
import { Router } from "express";
import { ACCESS_POLICIES, getCaller, requireAccess } from "../auth/authentication";
import type { ServerContext } from "../context";
import { parseSmallJsonBody } from "../http/bodyParsers";
import { listPositions, recordPosition } from "./positions";
import { endShift, startShift } from "./shifts";

export function createPositionRouter(context: ServerContext): Router {
  const router = Router();
  const requireTechnician = requireAccess(context, ACCESS_POLICIES.technician);
  const requireOffice = requireAccess(context, ACCESS_POLICIES.office);

  router.put("/shift", requireTechnician, parseSmallJsonBody, async (request, response) => {
    const caller = getCaller(response);
    const { onShift } = parseInput(shiftRequestSchema, request.body);
    await (onShift ? startShift(context, caller) : endShift(context, caller.user));
    response.status(204).end();
  });

  router.post("/positions", requireTechnician, parseSmallJsonBody, async (request, response) => {
    await recordPosition(context, getCaller(response), request.body);
    response.status(204).end();
  });

  router.get("/positions", requireOffice, async (_request, response) => {
    response.json({ positions: await listPositions(context, getCaller(response)) });
  });

  return router;
}
