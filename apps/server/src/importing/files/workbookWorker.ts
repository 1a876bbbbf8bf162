import { parentPort } from "node:worker_threads";
import type { CellObject, Range, WorkSheet } from "@e965/xlsx";
import { hasContent } from "./sheet";
import type { Cell, Sheet, SheetRow } from "./sheet";

/** A zero that precedes another digit placeholder of the integer part: `00000`, `0#########`. */
const PADDING_FORMAT_PATTERN = /^[^.;0]*0[^.;]*[0#]/;
const ERROR_CELL_TYPE = "e";

type CellFormatter = (cellObject: CellObject) => string;

function toCell(cellObject: CellObject | undefined, formatText: CellFormatter): Cell {
  if (!cellObject || cellObject.t === ERROR_CELL_TYPE) {
    return "";
  }
  const { v: value = "", z: numberFormat } = cellObject;
  if (typeof value === "number" && PADDING_FORMAT_PATTERN.test(String(numberFormat))) {
    return { value, text: formatText(cellObject).trim() };
  }
  return typeof value === "boolean" ? String(value) : value;
}

/** A cell that is merged over several rows, such as one date for a street, applies to each of them. */
function fillMergedCells(rowsByIndex: SheetRow[], merges: Range[] = []): void {
  for (const { s: start, e: end } of merges) {
    const cell = rowsByIndex[start.r]?.cells[start.c];
    if (cell !== undefined) {
      rowsByIndex.slice(start.r + 1, end.r + 1).forEach(({ cells }) => {
        cells[start.c] = cell;
      });
    }
  }
}

function toSheet(name: string, worksheet: WorkSheet | undefined, formatText: CellFormatter): Sheet {
  if (!worksheet) {
    throw new Error(`Sheet ${name} is damaged`);
  }
  // The rows and their cells are sparse arrays.
  const cellObjectRows = worksheet["!data"] ?? [];
  const columnCount = cellObjectRows.reduce((count, { length }) => Math.max(count, length), 0);
  const rowsByIndex = cellObjectRows.map((cellObjects, rowIndex) => ({
    rowNumber: rowIndex + 1,
    cells: Array.from({ length: columnCount }, (_, index) =>
      toCell(cellObjects[index], formatText),
    ),
  }));
  // A row that only a merged cell reaches into stays empty.
  const rows = rowsByIndex.filter(({ cells }) => cells.some(hasContent));
  fillMergedCells(rowsByIndex, worksheet["!merges"]);
  return { name, rows };
}

async function postVisibleSheets(file: Uint8Array): Promise<void> {
  // A static import would load the larger CommonJS build, which takes half a second longer.
  const { read: readXlsx, utils } = await import("@e965/xlsx");
  const workbook = readXlsx(Buffer.from(file), {
    dense: true,
    cellDates: true,
    cellNF: true,
    cellFormula: false,
    cellHTML: false,
    cellText: false,
  });
  const names = workbook.SheetNames.filter(
    (_, index) => !workbook.Workbook?.Sheets?.[index]?.Hidden,
  );
  const formatText: CellFormatter = (cellObject) => utils.format_cell(cellObject);
  parentPort?.postMessage(names.map((name) => toSheet(name, workbook.Sheets[name], formatText)));
}

// A rejection ends the worker and reaches the parent thread as its `error` event.
parentPort?.on("message", (file: Uint8Array) => void postVisibleSheets(file));
