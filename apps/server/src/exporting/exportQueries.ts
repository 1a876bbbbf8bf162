import type { Contract, ExportQuery, Job, Report, Site } from "@meterway/domain";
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
  };

/** The most values that one row has, which sets the number of repeated columns. */
export interface ExportSize {
  jobCount: number;
  readingCount: number;
  installedReadingCount: number;
  photoCount: number;
  attachmentCount: number;
}

const EXPORT_DAY = "coalesce((closed_at AT TIME ZONE $3)::date, planned_date)";
const JOBS_WITH_REPORTS = `
  jobs LEFT JOIN reports ON reports.company_id = $1 AND reports.id = jobs.report_id`;
const IS_EXPORTED = `
  jobs.company_id = $1 AND contract_id = $2 AND deleted_at IS NULL
  AND ($4 OR status IN ('approved', 'completed')) AND ${EXPORT_DAY} BETWEEN $5 AND $6`;

export const EXPORT_ROWS_QUERY = `
  SELECT client_reference AS "clientReference", supply_point_id AS "supplyPointId", address, type,
    status, planned_date AS "plannedDate", outcome, no_access_reason AS "noAccessReason",
    display_name AS "technicianName",
    to_char(closed_at AT TIME ZONE $3, 'YYYY-MM-DD HH24:MI') AS "localClosedAt",
    CASE WHEN report_id IS NULL THEN meter_serial ELSE expected_serial END AS "expectedSerial",
    scanned_serial AS "scannedSerial", readings, installed_meter AS "installedMeter",
    review_flags AS "reviewFlags", notes, reports.lat, reports.lng,
    photo_ids AS "photoIds", attachment_ids AS "attachmentIds"
  FROM ${JOBS_WITH_REPORTS}
  JOIN sites ON sites.company_id = $1 AND sites.id = jobs.site_id
  LEFT JOIN users ON users.company_id = $1 AND users.id = reports.author_id
  WHERE ${IS_EXPORTED}
  ORDER BY ${EXPORT_DAY}, closed_at, jobs.id`;

export function listExportParameters(request: ExportRequest): unknown[] {
  const { contract, timeZone, includeAll, from, to } = request;
  return [contract.companyId, contract.id, timeZone, includeAll, from, to];
}

export async function measureExport(
  client: Queryable,
  request: ExportRequest,
): Promise<ExportSize> {
  const result = await client.query<ExportSize>(
    `SELECT count(*) AS "jobCount",
       greatest(max(json_array_length(readings)), 1) AS "readingCount",
       coalesce(max(json_array_length(installed_meter -> 'readings')), 0) AS "installedReadingCount",
       greatest(max(cardinality(photo_ids)), 1) AS "photoCount",
       coalesce(max(cardinality(attachment_ids)), 0) AS "attachmentCount"
     FROM ${JOBS_WITH_REPORTS} WHERE ${IS_EXPORTED}`,
    listExportParameters(request),
  );
  return getOnlyRow(result);
}

/** Yields the rows in batches from a cursor, which needs `client` to be in a transaction. */
export async function* fetchExportRows(
  client: PoolClient,
  request: ExportRequest,
): AsyncGenerator<ExportRow[]> {
  await client.query(
    `DECLARE export_rows NO SCROLL CURSOR FOR ${EXPORT_ROWS_QUERY}`,
    listExportParameters(request),
  );
  let rows: ExportRow[];
  do {
    ({ rows } = await client.query<ExportRow>(`FETCH ${FETCH_ROW_COUNT} FROM export_rows`));
    yield rows;
  } while (rows.length === FETCH_ROW_COUNT);
}
