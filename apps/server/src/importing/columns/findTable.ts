import { CodedError, MAX_IMPORT_COLUMN_COUNT, MAX_IMPORT_ROW_COUNT } from "@meterway/domain";
import type { ImportColumn } from "@meterway/domain";
import { formatCell, formatLabel, hasContent } from "../files/sheet";
import type { Sheet, SheetRow } from "../files/sheet";
import { findAddressSegmentIndex, isKnownHeader } from "./mapping";
import type { SavedMapping } from "./mapping";

export const HEADER_SEARCH_ROW_COUNT = 30;

export interface Table {
  sheetName: string | null;
  columns: ImportColumn[];
  dataRows: SheetRow[];
  knownHeaderCount: number;
}

/** One match alone may be a title or a value such as "Reading", unless it names the address. */
function countKnownHeaders({ cells }: SheetRow, savedMapping: SavedMapping): number {
  const savedHeaders = Object.values(savedMapping).flat();
  const headers = cells
    .slice(0, MAX_IMPORT_COLUMN_COUNT)
    .map(formatLabel)
    .filter((label) => isKnownHeader(label) || savedHeaders.includes(label));
  const isHeaderRow =
    headers.length > 1 || headers.some((header) => findAddressSegmentIndex(header) === 0);
  return isHeaderRow ? headers.length : 0;
}

/** Unknown headers are taken from the first full row, unless its digits show that it is data. */
function findUnknownHeaderIndex(rows: SheetRow[]): number {
  const cellCounts = rows.map(({ cells }) => cells.filter(hasContent).length);
  const rowIndex = cellCounts.indexOf(Math.max(...cellCounts));
  return rows[rowIndex]?.cells.some((cell) => /\d/.test(formatCell(cell))) ? -1 : rowIndex;
}

/** Separates the header from the title rows above it and the data below it. */
export function findTable({ name, rows }: Sheet, savedMapping: SavedMapping): Table {
  const topRows = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const counts = topRows.map((row) => countKnownHeaders(row, savedMapping));
  const knownHeaderCount = Math.max(0, ...counts);
  const headerIndex =
    knownHeaderCount > 0 ? counts.indexOf(knownHeaderCount) : findUnknownHeaderIndex(topRows);

  const headerCells = rows[headerIndex]?.cells;
  const columnCount = headerCells?.length ?? Math.max(0, ...topRows.map((row) => row.cells.length));
  const dataRows = rows.slice(headerIndex + 1);
  const sampleRows = dataRows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const columns = Array.from(
    { length: Math.min(columnCount, MAX_IMPORT_COLUMN_COUNT) },
    (_, index) => ({
      index,
      header: formatLabel(headerCells?.[index]),
      sampleValue: formatLabel(sampleRows.map(({ cells }) => cells[index] ?? "").find(hasContent)),
    }),
  );
  return { sheetName: name, columns, dataRows, knownHeaderCount };
}

/** Returns the table of `sheetName`, or else the one with the most known headers. */
export function chooseTable(
  sheets: Sheet[],
  sheetName: string | undefined,
  savedMapping: SavedMapping,
): Table {
  const candidates = sheets.filter(({ name }) => sheetName === undefined || name === sheetName);
  if (sheetName !== undefined && candidates.length === 0) {
    throw new CodedError("invalid_request", `importOptions.sheetName ${sheetName} does not exist`);
  }
  const [table] = candidates
    .map((sheet) => findTable(sheet, savedMapping))
    .filter(({ dataRows }) => dataRows.length > 0)
    .sort((first, second) => second.knownHeaderCount - first.knownHeaderCount);
  if (!table) {
    throw new CodedError("import_file_empty", "File has no data rows");
  }
  if (table.dataRows.length > MAX_IMPORT_ROW_COUNT) {
    throw new CodedError(
      "import_too_many_rows",
      `File has more than ${MAX_IMPORT_ROW_COUNT} data rows`,
    );
  }
  return table;
}
