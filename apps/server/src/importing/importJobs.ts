import { CodedError, getCalendarDate, MAX_LISTED_ROW_ERROR_COUNT } from "@meterway/domain";
import type { Contract, ImportOptions, ImportQuestion, ImportResult } from "@meterway/domain";
import type { Caller } from "../auth/sessionQueries";
import type { DatabaseContext } from "../context";
import { readSnapshot } from "../db/transactions";
import { runCompanyWrite } from "../records/runCompanyWrite";
import type { CompanyWrite } from "../records/runCompanyWrite";
import { saveRecords } from "../records/saveRecords";
import { iterateBatches } from "./batches";
import { toSavedMapping } from "./columns/mapping";
import {
  getOpenContract,
  insertImportedRows,
  selectSavedMapping,
  upsertSavedMapping,
} from "./importQueries";
import type { ImportRecords, ImportTarget } from "./matching/buildImportRecords";
import { prepareRecords } from "./matching/prepareRecords";
import { parseImportFile } from "./parseImportFile";
import type { ParsedFile } from "./parseImportFile";

export interface ImportRequest {
  caller: Caller;
  contract: Contract;
  file: Buffer;
  options: ImportOptions;
}

const QUESTION_CAUSES: Record<ImportQuestion["option"], string> = {
  encoding: "is not UTF-8 text",
  dateOrder: "can be read day first or month first",
  decimalSeparator: "can be read with a decimal or a thousands separator",
};

function describeQuestion({ option, rowNumber, value, choices }: ImportQuestion): string {
  const choiceList = choices.map((choice) => choice.value).join(" or ");
  return `Row ${rowNumber}: "${value}" ${QUESTION_CAUSES[option]}; set importOptions.${option} to ${choiceList}`;
}

function assertOptionsComplete({ questions, mapping }: ParsedFile): void {
  if (questions.length > 0) {
    throw new CodedError("import_options_required", questions.map(describeQuestion).join(". "));
  }
  if (!mapping.address?.length) {
    throw new CodedError(
      "import_options_required",
      "No column is mapped to address; set importOptions.mapping.address",
    );
  }
}

async function parseRequestFile(
  context: DatabaseContext,
  { contract, file, options }: ImportRequest,
): Promise<ParsedFile> {
  return parseImportFile(file, options, await selectSavedMapping(context.pool, contract));
}

function buildTarget({ user, timeZone }: Caller, contract: Contract, now: string): ImportTarget {
  return { actor: user, contract, now, today: getCalendarDate(now, timeZone) };
}

async function saveImportRecords(
  write: CompanyWrite,
  contract: Contract,
  { sites, importedRows }: ImportRecords,
): Promise<void> {
  for await (const batch of iterateBatches(sites)) {
    await saveRecords(write, { site: batch });
  }
  for await (const batch of iterateBatches(importedRows)) {
    await saveRecords(write, { job: batch.map(({ job }) => job) });
    await insertImportedRows(write.client, contract, batch);
  }
}

function buildResult(
  { rows, rowErrors, ...layout }: ParsedFile,
  records: ImportRecords,
): ImportResult {
  return {
    createdCount: records.importedRows.length,
    existingCount: rows.length - records.importedRows.length,
    rowErrorCount: rowErrors.length,
    rowErrors: rowErrors.slice(0, MAX_LISTED_ROW_ERROR_COUNT),
    ...layout,
    previewRows: layout.questions.length > 0 ? [] : records.previewRows,
  };
}

/** Computes what `importJobs` would store, without a write or a lock. */
export async function previewImport(
  context: DatabaseContext,
  request: ImportRequest,
): Promise<ImportResult> {
  const parsedFile = await parseRequestFile(context, request);
  const target = buildTarget(request.caller, request.contract, context.getNow().toISOString());
  const records = await readSnapshot(context.pool, (client) =>
    prepareRecords(client, parsedFile.rows, target),
  );
  return buildResult(parsedFile, records);
}

/** Stores the file's new jobs, their sites and the column mapping in one transaction. */
export async function importJobs(
  context: DatabaseContext,
  request: ImportRequest,
): Promise<ImportResult> {
  const parsedFile = await parseRequestFile(context, request);
  assertOptionsComplete(parsedFile);
  const savedMapping = toSavedMapping(parsedFile.columns, parsedFile.mapping);

  return runCompanyWrite(context, request.contract.companyId, async (write) => {
    // The contract may have been closed while the file was parsed.
    const contract = await getOpenContract(write.client, write.companyId, request.contract.id);
    const target = buildTarget(request.caller, contract, write.now);
    const records = await prepareRecords(write.client, parsedFile.rows, target);
    await saveImportRecords(write, contract, records);
    await upsertSavedMapping(write.client, contract, savedMapping);
    return buildResult(parsedFile, records);
  });
}
