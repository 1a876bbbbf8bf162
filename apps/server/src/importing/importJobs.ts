import { setImmediate } from "node:timers/promises";
import { CodedError, getCalendarDate, MAX_LISTED_ROW_ERROR_COUNT } from "@meterway/domain";
import type { Contract, ImportOptions, ImportQuestion, ImportResult } from "@meterway/domain";
import type { Caller } from "../auth/sessionQueries";
import type { DatabaseContext } from "../context";
import type { Queryable } from "../db/pool";
import { readSnapshot } from "../db/transactions";
import { runCompanyWrite } from "../records/runCompanyWrite";
import { saveRecords } from "../records/saveRecords";
import { sitesTable } from "../records/tables";
import { toSavedMapping } from "./columns/mapping";
import {
  getOpenContract,
  insertImportedRows,
  selectExistingJobs,
  selectIndexedSites,
  selectRowKeysByJobId,
  selectSavedMapping,
  upsertSavedMapping,
} from "./importQueries";
import { buildImportRecords } from "./matching/buildImportRecords";
import type { ImportRecords, ImportTarget } from "./matching/buildImportRecords";
import { createIdFactory } from "./matching/derivedIds";
import { matchRows } from "./matching/matchRows";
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

async function prepareRecords(
  client: Queryable,
  { rows }: ParsedFile,
  target: ImportTarget,
): Promise<ImportRecords> {
  const { contract } = target;
  const rowKeysByJobId = await selectRowKeysByJobId(client, contract);
  const jobs = await selectExistingJobs(client, contract, rowKeysByJobId);
  const indexedSites = await selectIndexedSites(client, contract.companyId);
  const siteIds = indexedSites.map(({ id }) => id);
  const createSiteId = createIdFactory(contract.companyId, new Set(siteIds));
  const newRows = matchRows(rows, jobs, indexedSites, createSiteId);
  // Lets the event loop serve other requests between two long computations.
  await setImmediate();

  const usedSiteIds = new Set(newRows.map(({ siteId }) => siteId));
  const reusedSiteIds = siteIds.filter((id) => usedSiteIds.has(id));
  const reusedSites = await sitesTable.selectByIds(client, contract.companyId, reusedSiteIds);
  const createJobId = createIdFactory(contract.id, new Set(rowKeysByJobId.keys()));
  return buildImportRecords(newRows, reusedSites, target, createJobId);
}

function buildResult(
  { rows, rowErrors, ...layout }: ParsedFile,
  records: ImportRecords,
): ImportResult {
  return {
    createdCount: records.jobs.length,
    existingCount: rows.length - records.jobs.length,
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
    prepareRecords(client, parsedFile, target),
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
    const records = await prepareRecords(write.client, parsedFile, target);
    await saveRecords(write, { site: records.sites, job: records.jobs });
    await insertImportedRows(write.client, contract, records);
    await upsertSavedMapping(write.client, contract, savedMapping);
    return buildResult(parsedFile, records);
  });
}
