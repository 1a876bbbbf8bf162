import type { PushResult } from "@meterway/domain";
import type { CompanyWrite } from "../records/runCompanyWrite";

export type Acknowledgement = Exclude<PushResult, { status: "rejected" }>;

/** Returns, by item id, the earlier results of the items that the user has already pushed. */
export async function selectAcknowledgements(
  write: CompanyWrite,
  userId: string,
  itemIds: string[],
): Promise<Map<string, Acknowledgement>> {
  const { rows } = await write.client.query<Acknowledgement>(
    "SELECT id, status, version FROM processed_items WHERE user_id = $1 AND id = ANY($2)",
    [userId, itemIds],
  );
  return new Map(rows.map((row) => [row.id, { ...row, version: row.version ?? undefined }]));
}

export async function insertAcknowledgements(
  write: CompanyWrite,
  userId: string,
  acknowledgements: Acknowledgement[],
): Promise<void> {
  await write.client.query(
    `INSERT INTO processed_items (user_id, processed_at, id, status, version)
     SELECT $1, $2, * FROM json_to_recordset($3) AS items(id uuid, status text, version integer)`,
    [userId, write.now, JSON.stringify(acknowledgements)],
  );
}
