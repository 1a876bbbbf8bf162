import type { Contract, Job, Site } from "@meterway/domain";
import type { Queryable } from "../../db/pool";
import { sitesTable } from "../../records/tables";
import { mapInBatches } from "../batches";
import type { ListedJob } from "../values/rowReader";
import { getRowKey } from "./matchKeys";

// These queries join in memory: right after an import, stale statistics can make an SQL join quadratic.

/** `rowKey` is null for a job that only its client reference ties to the file. */
export type CandidateJob = Pick<Job, "siteId" | "clientReference"> & { rowKey: string | null };
export type ManualJob = Pick<Job, "siteId" | "type" | "plannedDate">;

/** Selects the contract's jobs that have the client reference or the row key of one of `rows`. */
export async function selectCandidateJobs(
  client: Queryable,
  contract: Contract,
  rows: ListedJob[],
): Promise<CandidateJob[]> {
  const { rows: importedRows } = await client.query<{ jobId: string; rowKey: string }>(
    `SELECT job_id AS "jobId", row_key AS "rowKey" FROM imported_rows
     WHERE company_id = $1 AND contract_id = $2 AND row_key = ANY($3)`,
    [contract.companyId, contract.id, await mapInBatches(rows, getRowKey)],
  );
  const rowKeysByJobId = new Map(importedRows.map(({ jobId, rowKey }) => [jobId, rowKey]));
  const references = rows.flatMap(({ clientReference }) => clientReference ?? []);
  const { rows: jobs } = await client.query<Pick<Job, "id" | "siteId" | "clientReference">>(
    `SELECT id, site_id AS "siteId", client_reference AS "clientReference" FROM jobs
     WHERE company_id = $1 AND contract_id = $2 AND deleted_at IS NULL
       AND (id = ANY($3) OR client_reference = ANY($4))`,
    [contract.companyId, contract.id, [...rowKeysByJobId.keys()], references],
  );
  return mapInBatches(jobs, (job) => ({ ...job, rowKey: rowKeysByJobId.get(job.id) ?? null }));
}

/** Selects at least the company's sites that have the address or the supply point of one of `rows`. */
export async function selectCandidateSites(
  client: Queryable,
  companyId: string,
  rows: ListedJob[],
): Promise<Site[]> {
  const { rows: lookups } = await client.query<{ id: string }>(
    `SELECT site_id AS id FROM site_lookups WHERE company_id = $1 AND (
       address_key = ANY(ARRAY(SELECT to_lookup_key(unnest($2::text[]))))
       OR supply_point_key = ANY(ARRAY(SELECT to_lookup_key(unnest($3::text[]))))
     )`,
    [companyId, rows.map((row) => row.address), rows.map((row) => row.supplyPointId)],
  );
  const siteIds = lookups.map(({ id }) => id);
  return sitesTable.selectByIds(client, companyId, siteIds);
}

/** Selects the contract's jobs at `siteIds` that were entered in the app with no client reference. */
export async function selectManualJobs(
  client: Queryable,
  contract: Contract,
  siteIds: string[],
): Promise<ManualJob[]> {
  const { rows } = await client.query<ManualJob>(
    `SELECT site_id AS "siteId", type, planned_date AS "plannedDate" FROM jobs
     WHERE company_id = $1 AND contract_id = $2 AND site_id = ANY($3)
       AND client_reference IS NULL AND deleted_at IS NULL
       AND NOT EXISTS (
         SELECT FROM imported_rows WHERE company_id = $1 AND contract_id = $2 AND job_id = jobs.id
       )`,
    [contract.companyId, contract.id, siteIds],
  );
  return rows;
}

/** Covers deleted jobs too. */
export async function selectTakenIds(
  client: Queryable,
  companyId: string,
  table: "jobs" | "sites",
  ids: string[],
): Promise<string[]> {
  const { rows } = await client.query<{ id: string }>(
    `SELECT id FROM ${table} WHERE company_id = $1 AND id = ANY($2)`,
    [companyId, ids],
  );
  return rows.map(({ id }) => id);
}
