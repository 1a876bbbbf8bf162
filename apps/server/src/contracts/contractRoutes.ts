import { contractJobsQuerySchema, idSchema, parseInput } from "@meterway/domain";
import { Router } from "express";
import { ACCESS_POLICIES, getCaller, requireAccess } from "../auth/authentication";
import type { ServerContext } from "../context";
import { getContract, selectContractJobs } from "./contractQueries";

export function createContractRouter(context: ServerContext): Router {
  const requireOffice = requireAccess(context, ACCESS_POLICIES.office);

  return Router().get("/contracts/:id/jobs", requireOffice, async (request, response) => {
    const { companyId } = getCaller(response).user;
    const contractId = parseInput(idSchema, request.params.id);
    const query = parseInput(contractJobsQuerySchema, request.query);
    const contract = await getContract(context.pool, companyId, contractId);
    response.json(await selectContractJobs(context.pool, contract, query));
  });
}
