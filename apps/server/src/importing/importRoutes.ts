import {
  CodedError,
  idSchema,
  importOptionsSchema,
  MAX_IMPORT_FILE_BYTES,
  parseInput,
} from "@meterway/domain";
import type { ImportOptions } from "@meterway/domain";
import { Router } from "express";
import multer from "multer";
import { z } from "zod";
import { ACCESS_POLICIES, getCaller, requireAccess } from "../auth/authentication";
import type { ServerContext } from "../context";
import { createUploadParser } from "../http/bodyParsers";
import { importJobs, previewImport } from "./importJobs";
import { getOpenContract } from "./importQueries";

/** Strict, so that a misspelt `dryRun` cannot store a file. */
const querySchema = z.strictObject({ dryRun: z.stringbool().default(false) });
const formFieldsSchema = z.object({ importOptions: z.string().default("{}") });

function parseImportOptions(formFields: unknown): ImportOptions {
  const { importOptions } = parseInput(formFieldsSchema, formFields);
  try {
    return parseInput(importOptionsSchema, JSON.parse(importOptions));
  } catch (error) {
    throw error instanceof CodedError
      ? error
      : new CodedError("invalid_request", "importOptions is not valid JSON");
  }
}

export function createImportRouter(context: ServerContext): Router {
  const router = Router();

  router.post(
    "/contracts/:id/import",
    requireAccess(context, ACCESS_POLICIES.office),
    createUploadParser(multer.memoryStorage(), MAX_IMPORT_FILE_BYTES),
    async (request, response) => {
      if (!request.file) {
        throw new CodedError("invalid_request", "The multipart body has no part named file");
      }
      const caller = getCaller(response);
      const contractId = parseInput(idSchema, request.params.id);
      const { dryRun } = parseInput(querySchema, request.query);
      const options = parseImportOptions(request.body);
      const contract = await getOpenContract(context.pool, caller.user.companyId, contractId);

      const runImport = dryRun ? previewImport : importJobs;
      response.json(
        await runImport(context, { caller, contract, file: request.file.buffer, options }),
      );
    },
  );

  return router;
}
