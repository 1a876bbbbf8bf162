import { idSchema, parseInput, siteSearchQuerySchema } from "@meterway/domain";
import { Router } from "express";
import { ACCESS_POLICIES, getCaller, requireAccess } from "../auth/authentication";
import type { ServerContext } from "../context";
import { searchSites, selectSiteHistory } from "./siteQueries";

export function createSiteRouter(context: ServerContext): Router {
  const router = Router();
  const requireOffice = requireAccess(context, ACCESS_POLICIES.office);

  router.get("/sites", requireOffice, async (request, response) => {
    const { companyId } = getCaller(response).user;
    const { query } = parseInput(siteSearchQuerySchema, request.query);
    response.json({ sites: await searchSites(context.pool, companyId, query) });
  });

  router.get("/sites/:id/history", requireOffice, async (request, response) => {
    const { companyId } = getCaller(response).user;
    const siteId = parseInput(idSchema, request.params.id);
    response.json(await selectSiteHistory(context.pool, companyId, siteId));
  });

  return router;
}
