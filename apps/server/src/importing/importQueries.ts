import { CodedError } from "@meterway/domain";
import type { Contract } from "@meterway/domain";
import type { Queryable } from "../db/pool";
import { contractsTable } from "../records/tables";
import type { SavedMapping } from "./columns/mapping";
import type { ImportRecords } from "./matching/buildImportRecords";
import type { ExistingJob } from "./matching/matchRows";
import type { IndexedSite } from "./matching/SiteIndex";

export async function getOpenContract(
  client: Queryable,
  companyId: string,
  contractId: string,
): Promise<Contract> {
  const [contract] = await contractsTable.selectByIds(client, companyId, [contractId]);
  if (!contract) {
    throw new CodedError("not_found", `No contract with id ${contractId} exists in the company`);
  }
  if (contract.status === "closed") {
    throw new CodedError("contract_closed", `Contract ${contractId} is closed and takes no jobs`);
  }
  return contract;
}

export async function selectSavedMapping(
  client: Queryable,
  contract: Contract,
): Promise<SavedMapping> {
  const { rows } = await client.query<{ savedMapping: SavedMapping }>(
    `SELECT headers_by_field AS "savedMapping" FROM import_mappings
     WHERE company_id = $1 AND contract_id = $2`,
    [contract.companyId, contract.id],
  );
  return rows[0]?.savedMapping ?? {};
}

export async function upsertSavedMapping(
  client: Queryable,
  contract: Contract,
  savedMapping: SavedMapping,
): Promise<void> {
  await client.query(
    `INSERT INTO import_mappings (company_id, contract_id, headers_by_field) VALUES ($1, $2, $3)
     ON CONFLICT (company_id, contract_id) DO UPDATE SET headers_by_field = excluded.headers_by_field`,
    [contract.companyId, contract.id, JSON.stringify(savedMapping)],
  );
}

/** Covers every job that an import into `contract` created, also if it was deleted or moved since. */
export async function selectRowKeysByJobId(
  client: Queryable,
  contract: Contract,
): Promise<Map<string, string>> {
  const { rows } = await client.query<{ jobId: string; rowKey: string }>(
    `SELECT job_id AS "jobId", row_key AS "rowKey" FROM imported_rows
     WHERE company_id = $1 AND contract_id = $2`,
    [contract.companyId, contract.id],
  );
  return new Map(rows.map(({ jobId, rowKey }) => [jobId, rowKey]));
}

/** Joins in memory: right after an import, stale statistics can make the SQL join quadratic. */
export async function selectExistingJobs(
  client: Queryable,
  contract: Contract,
  rowKeysByJobId: Map<string, string>,
): Promise<ExistingJob[]> {
  const { rows } = await client.query<Omit<ExistingJob, "rowKey"> & { id: string }>(
    `SELECT id, site_id AS "siteId", type, planned_date AS "plannedDate",
       client_reference AS "clientReference"
     FROM jobs WHERE company_id = $1 AND contract_id = $2 AND deleted_at IS NULL`,
    [contract.companyId, contract.id],
  );
  return rows.map((job) => ({ ...job, rowKey: rowKeysByJobId.get(job.id) ?? null }));
}

export async function selectIndexedSites(
  client: Queryable,
  companyId: string,
): Promise<IndexedSite[]> {
  const { rows } = await client.query<IndexedSite>(
    `SELECT id, address, supply_point_id AS "supplyPointId", meter_serial AS "meterSerial",
       access_notes AS "accessNotes"
     FROM sites WHERE company_id = $1`,
    [companyId],
  );
  return rows;
}

export async function insertImportedRows(
  client: Queryable,
  contract: Contract,
  { jobs, rowKeys }: ImportRecords,
): Promise<void> {
  await client.query(
    `INSERT INTO imported_rows (company_id, contract_id, job_id, row_key)
     SELECT $1, $2, * FROM unnest($3::uuid[], $4::text[])`,
    [contract.companyId, contract.id, jobs.map(({ id }) => id), rowKeys],
  );
}
