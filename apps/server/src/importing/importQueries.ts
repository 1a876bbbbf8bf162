import { CodedError } from "@meterway/domain";
import type { Contract } from "@meterway/domain";
import { getContract } from "../contracts/contractQueries";
import type { Queryable } from "../db/pool";
import type { SavedMapping } from "./columns/mapping";
import type { ImportedRow } from "./matching/buildImportRecords";

export async function getOpenContract(
  client: Queryable,
  companyId: string,
  contractId: string,
): Promise<Contract> {
  const contract = await getContract(client, companyId, contractId);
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

export async function insertImportedRows(
  client: Queryable,
  contract: Contract,
  rows: ImportedRow[],
): Promise<void> {
  await client.query(
    `INSERT INTO imported_rows (company_id, contract_id, job_id, row_key)
     SELECT $1, $2, * FROM unnest($3::uuid[], $4::text[])`,
    [
      contract.companyId,
      contract.id,
      rows.map(({ job }) => job.id),
      rows.map(({ rowKey }) => rowKey),
    ],
  );
}
