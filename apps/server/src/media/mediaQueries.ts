import { getMediaRemotePath } from "@meterway/domain";
import type { Media } from "@meterway/domain";
import type { Queryable } from "../db/pool";

export type MediaRow = Omit<Media, "remotePath">;

export async function selectMedia(
  client: Queryable,
  companyId: string,
  column: "id" | "report_id",
  ids: string[],
): Promise<Media[]> {
  if (ids.length === 0) {
    return [];
  }
  const { rows } = await client.query<MediaRow>(
    `SELECT id, report_id AS "reportId", kind, name, mime, bytes
     FROM media WHERE company_id = $1 AND ${column} = ANY($2)`,
    [companyId, ids],
  );
  return rows.map((row) => ({ ...row, remotePath: getMediaRemotePath(row.id) }));
}

export async function insertMedia(
  client: Queryable,
  companyId: string,
  { id, reportId, kind, name, mime, bytes }: MediaRow,
): Promise<void> {
  await client.query(
    `INSERT INTO media (company_id, id, report_id, kind, name, mime, bytes)
     VALUES ($1, $2, $3, $4, $5, $6, $7)`,
    [companyId, id, reportId, kind, name, mime, bytes],
  );
}
