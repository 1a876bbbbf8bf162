import type { Company } from "@meterway/domain";
import type { Queryable } from "../db/pool";
import { getOnlyRow } from "../db/rows";

export async function getCompany(client: Queryable, companyId: string): Promise<Company> {
  const result = await client.query<Company>(
    `SELECT id, name, export_format AS "exportFormat", time_zone AS "timeZone",
       created_at AS "createdAt"
     FROM companies WHERE id = $1`,
    [companyId],
  );
  return getOnlyRow(result);
}

export async function insertCompany(
  client: Queryable,
  { id, name, timeZone, createdAt }: Omit<Company, "exportFormat">,
): Promise<void> {
  await client.query(
    "INSERT INTO companies (id, name, time_zone, created_at) VALUES ($1, $2, $3, $4)",
    [id, name, timeZone, createdAt],
  );
}

export async function listCompanyIds(client: Queryable): Promise<string[]> {
  const { rows } = await client.query<{ id: string }>("SELECT id FROM companies");
  return rows.map(({ id }) => id);
}

/** Makes every phone sync in full and resend its recent items. Returns the number of companies. */
export async function renewSyncEpochs(client: Queryable): Promise<number> {
  const result = await client.query("UPDATE companies SET sync_epoch = gen_random_uuid()");
  return result.rowCount ?? 0;
}
