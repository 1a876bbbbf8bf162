import { MAX_REGISTER_COUNT, validateReadings } from "@meterway/domain";
import type { ImportRowError } from "@meterway/domain";
import { CellError } from "../values/CellError";
import type { ListedJob } from "../values/rowReader";
import { getRowKey, getSiteKey } from "./matchKeys";

/** Rows with neither a reference nor an identified meter are never duplicates. */
function getDuplicateKey(row: ListedJob): string {
  if (row.clientReference !== null) {
    return `reference ${row.clientReference}`;
  }
  return getSiteKey(row) === null ? `row ${row.rowNumber}` : `meter ${getRowKey(row)}`;
}

function isFurtherRegister(row: ListedJob, firstRow: ListedJob): boolean {
  const readings = [...firstRow.lastReadings, ...row.lastReadings];
  return (
    getRowKey(row) === getRowKey(firstRow) &&
    row.lastReadings.some(({ register }) => register !== "") &&
    readings.length <= MAX_REGISTER_COUNT &&
    validateReadings(readings, "readings").length === 0
  );
}

/** Joins the rows of a meter that is listed once per register, and rejects other repetitions. */
export function mergeDuplicateRows(rows: ListedJob[]): {
  rows: ListedJob[];
  rowErrors: ImportRowError[];
} {
  const firstRows = new Map<string, ListedJob>();
  const rowErrors: ImportRowError[] = [];
  for (const row of rows) {
    const key = getDuplicateKey(row);
    const firstRow = firstRows.get(key);
    if (!firstRow) {
      firstRows.set(key, row);
    } else if (isFurtherRegister(row, firstRow)) {
      const lastReadings = [...firstRow.lastReadings, ...row.lastReadings];
      firstRows.set(key, { ...firstRow, lastReadings });
    } else {
      const error =
        row.clientReference === null
          ? new CellError("duplicate_job", null, row.address)
          : new CellError("duplicate_client_reference", "clientReference", row.clientReference);
      rowErrors.push(error.toRowError(row.rowNumber, firstRow.rowNumber));
    }
  }
  return { rows: [...firstRows.values()], rowErrors };
}
