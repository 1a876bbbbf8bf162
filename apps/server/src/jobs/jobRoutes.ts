import { CodedError, idSchema, parseInput } from "@meterway/domain";
import { Router } from "express";
import { ACCESS_POLICIES, getCaller, requireAccess } from "../auth/authentication";
import type { ServerContext } from "../context";
import { jobsTable } from "../records/tables";
import { selectJobRelations } from "./jobRelations";

export function createJobRouter(context: ServerContext): Router {
  const requireOffice = requireAccess(context, ACCESS_POLICIES.office);

  return Router().get("/jobs/:id", requireOffice, async (request, response) => {
    const { companyId } = getCaller(response).user;
    const jobId = parseInput(idSchema, request.params.id);
    const jobs = await jobsTable.selectByIds(context.pool, companyId, [jobId]);
    if (jobs[0]?.deletedAt !== null) {
      throw new CodedError("not_found", `No job with id ${jobId} exists in the company`);
    }
    response.json({ jobs, ...(await selectJobRelations(context.pool, companyId, jobs)) });
  });
}
