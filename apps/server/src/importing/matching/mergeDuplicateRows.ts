import { MAX_REGISTER_COUNT, validateReadings } from "@meterway/domain";
import type { ImportRowError } from "@meterway/domain";
import { forEachInBatches } from "../batches";
import { CellError } from "../values/CellError";
import type { ListedJob } from "../values/rowReader";
import { getRowKey, isIdentified } from "./matchKeys";

/** Rows with neither a reference nor an identified meter are never duplicates. */
function getDuplicateKey(row: ListedJob): string {
  if (row.clientReference !== null) {
    return `reference ${row.clientReference}`;
  }
  return isIdentified(row) ? `meter ${getRowKey(row)}` : `row ${row.rowNumber}`;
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
export async function mergeDuplicateRows(
  rows: ListedJob[],
): Promise<{ rows: ListedJob[]; rowErrors: ImportRowError[] }> {
  const firstRows = new Map<string, ListedJob>();
  const rowErrors: ImportRowError[] = [];
  await forEachInBatches(rows, (row) => {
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
  });
  return { rows: [...firstRows.values()], rowErrors };
}
