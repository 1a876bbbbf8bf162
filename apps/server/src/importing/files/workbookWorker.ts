import { parentPort, workerData } from "node:worker_threads";
import readExcelFile from "read-excel-file/node";
import type { Row } from "read-excel-file/node";
import { hasContent } from "./sheet";
import type { Sheet, SheetRow } from "./sheet";

function toSheetRow(row: Row, rowIndex: number): SheetRow {
  return {
    rowNumber: rowIndex + 1,
    cells: row.map((value) => (typeof value === "boolean" ? String(value) : (value ?? ""))),
  };
}

async function postSheets(file: Uint8Array): Promise<void> {
  const sheets = (await readExcelFile(Buffer.from(file))).map(({ sheet, data }): Sheet => ({
    name: sheet,
    rows: data.map(toSheetRow).filter(({ cells }) => cells.some(hasContent)),
  }));
  parentPort?.postMessage(sheets);
}

// A rejection reaches the parent thread as the worker's `error` event.
void postSheets(workerData as Uint8Array);
