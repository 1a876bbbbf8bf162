import {
  buildExportFileName,
  CodedError,
  exportQuerySchema,
  findExportRangeError,
  idSchema,
  parseInput,
} from "@meterway/domain";
import { Semaphore } from "async-mutex";
import { Router } from "express";
import type { Request } from "express";
import { ACCESS_POLICIES, getCaller, requireAccess } from "../auth/authentication";
import type { Caller } from "../auth/sessionQueries";
import type { ServerContext } from "../context";
import { getContract } from "../contracts/contractQueries";
import { readSnapshot } from "../db/transactions";
import { countExportRows } from "./exportQueries";
import type { ExportRequest } from "./exportQueries";
import { writeExport } from "./writeExport";

// A download holds a database connection until it ends, so slow ones must not take them all.
const MAX_CONCURRENT_EXPORT_COUNT = 3;
const STALLED_DOWNLOAD_TIMEOUT_MS = 120_000;

async function parseExportRequest(
  context: ServerContext,
  { user, timeZone }: Caller,
  request: Request,
): Promise<ExportRequest> {
  const contractId = parseInput(idSchema, request.params.id);
  const query = parseInput(exportQuerySchema, request.query);
  const rangeError = findExportRangeError(query);
  if (rangeError) {
    throw new CodedError(rangeError.code, rangeError.message);
  }
  const contract = await getContract(context.pool, user.companyId, contractId);
  return { ...query, contract, timeZone };
}

export function createExportRouter(context: ServerContext): Router {
  const router = Router();
  const requireOffice = requireAccess(context, ACCESS_POLICIES.office);
  const exportSemaphore = new Semaphore(MAX_CONCURRENT_EXPORT_COUNT);

  router.get("/contracts/:id/export", requireOffice, async (request, response) => {
    const exportRequest = await parseExportRequest(context, getCaller(response), request);
    response.attachment(buildExportFileName(exportRequest.contract, exportRequest));
    response.setTimeout(STALLED_DOWNLOAD_TIMEOUT_MS);
    await exportSemaphore.runExclusive(() => writeExport(context, exportRequest, response));
  });

  router.get("/contracts/:id/export-count", requireOffice, async (request, response) => {
    const exportRequest = await parseExportRequest(context, getCaller(response), request);
    const jobCount = await readSnapshot(context.pool, (client) =>
      countExportRows(client, exportRequest),
    );
    response.json({ jobCount });
  });

  return router;
}
