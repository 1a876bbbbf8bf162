import { JOB_STATUSES } from "@meterway/domain";
import type { Contract, ExportQuery, Job, JobStatus, Report, Site } from "@meterway/domain";
import type { PoolClient } from "pg";
import type { Queryable } from "../db/pool";
import { getOnlyRow } from "../db/rows";

const FETCH_ROW_COUNT = 1000;

export interface ExportRequest extends ExportQuery {
  contract: Contract;
  timeZone: string;
}

type ExportedReport = Pick<
  Report,
  | "outcome"
  | "noAccessReason"
  | "scannedSerial"
  | "readings"
  | "installedMeter"
  | "reviewFlags"
  | "notes"
  | "lat"
  | "lng"
  | "photoIds"
  | "attachmentIds"
>;

/** A job with no current report has null in every report field. */
export type ExportRow = Pick<Job, "clientReference" | "type" | "status" | "plannedDate"> &
  Pick<Site, "supplyPointId" | "address"> & {
    [Field in keyof ExportedReport]: ExportedReport[Field] | null;
  } & {
    technicianName: string | null;
    localClosedAt: string | null;
    expectedSerial: string | null;
  } & Record<keyof ExportSize, number | null>;

/** The most values that one row has, which sets the number of repeated columns. */
export interface ExportSize {
  readingCount: number;
  installedReadingCount: number;
  photoCount: number;
  attachmentCount: number;
}

const EXPORT_DAY = "coalesce((closed_at AT TIME ZONE $3)::date, planned_date)";

/** Joins by primary key. Given a plain join and stale statistics, the planner can make it quadratic. */
function buildLookup(table: string, idColumn: string): string {
  return `LEFT JOIN LATERAL (
    SELECT * FROM ${table} WHERE company_id = $1 AND id = ${idColumn} LIMIT 1
  ) AS ${table} ON true`;
}

/** `EXPORT_DAY` has no index, so `indexedRange` first narrows `source` by a column that has one. */
function buildJobSelection(source: string, indexedRange: string): string {
  return `
    SELECT reports.*, jobs.id AS exported_job_id, client_reference, type, status, planned_date,
      site_id, report_id
    FROM ${source}
    WHERE ${indexedRange} AND contract_id = $2 AND deleted_at IS NULL AND status = ANY($4)
      AND ${EXPORT_DAY} BETWEEN $5 AND $6`;
}

// The join only supplies null report columns.
const OPEN_JOBS = buildJobSelection(
  "jobs LEFT JOIN reports ON false",
  "jobs.company_id = $1 AND report_id IS NULL AND planned_date BETWEEN $5 AND $6",
);

// The extra hours cover a clock change at midnight.
const CLOSED_JOBS = buildJobSelection(
  `reports ${buildLookup("jobs", "job_id")}`,
  `reports.company_id = $1 AND reports.id = report_id
     AND closed_at >= timezone($3, $5::date - interval '1 hour')
     AND closed_at < timezone($3, $6::date + interval '25 hours')`,
);

const EXPORTED_JOBS = `(${OPEN_JOBS} UNION ALL ${CLOSED_JOBS}) AS exported`;

export const EXPORT_ROWS_QUERY = `
  SELECT client_reference AS "clientReference", supply_point_id AS "supplyPointId", address, type,
    status, planned_date AS "plannedDate", outcome, no_access_reason AS "noAccessReason",
    display_name AS "technicianName",
    to_char(closed_at AT TIME ZONE $3, 'YYYY-MM-DD HH24:MI') AS "localClosedAt",
    CASE WHEN report_id IS NULL THEN meter_serial ELSE expected_serial END AS "expectedSerial",
    scanned_serial AS "scannedSerial", readings, installed_meter AS "installedMeter",
    review_flags AS "reviewFlags", notes, exported.lat, exported.lng,
    photo_ids AS "photoIds", attachment_ids AS "attachmentIds",
    max(json_array_length(readings)) OVER () AS "readingCount",
    max(json_array_length(installed_meter -> 'readings')) OVER () AS "installedReadingCount",
    max(cardinality(photo_ids)) OVER () AS "photoCount",
    max(cardinality(attachment_ids)) OVER () AS "attachmentCount"
  FROM ${EXPORTED_JOBS} ${buildLookup("sites", "site_id")}
  LEFT JOIN users ON users.company_id = $1 AND users.id = author_id
  ORDER BY ${EXPORT_DAY}, closed_at, exported_job_id`;

export function listExportParameters(request: ExportRequest): unknown[] {
  const { contract, timeZone, includeAll, from, to } = request;
  const statuses: readonly JobStatus[] = includeAll ? JOB_STATUSES : ["approved", "completed"];
  return [contract.companyId, contract.id, timeZone, statuses, from, to];
}

export async function countExportRows(client: Queryable, request: ExportRequest): Promise<number> {
  const result = await client.query<{ count: number }>(
    `SELECT count(*) FROM ${EXPORTED_JOBS}`,
    listExportParameters(request),
  );
  return getOnlyRow(result).count;
}

/** The cursor lasts until `client`'s transaction ends. */
export async function openExportCursor(client: PoolClient, request: ExportRequest): Promise<void> {
  // By default, a cursor is planned for its first tenth, and may compare each row with every user.
  await client.query("SET LOCAL cursor_tuple_fraction = 1");
  await client.query(
    `DECLARE export_rows NO SCROLL CURSOR FOR ${EXPORT_ROWS_QUERY}`,
    listExportParameters(request),
  );
}

/** Returns the open cursor's next rows, and none after the last. */
export async function fetchExportRows(client: PoolClient): Promise<ExportRow[]> {
  const { rows } = await client.query<ExportRow>(`FETCH ${FETCH_ROW_COUNT} FROM export_rows`);
  return rows;
}
