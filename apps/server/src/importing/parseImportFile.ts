import type { ImportColumn, ImportOptions, ImportResult, ImportRowError } from "@meterway/domain";
import { forEachInBatches } from "./batches";
import { chooseTable } from "./columns/findTable";
import { isLayoutRow } from "./columns/layoutRows";
import { assertColumnsExist, getMappedColumns, proposeMapping } from "./columns/mapping";
import type { SavedMapping } from "./columns/mapping";
import { readSheets } from "./files/readSheets";
import type { SheetRow } from "./files/sheet";
import { mergeDuplicateRows } from "./matching/mergeDuplicateRows";
import { CellError } from "./values/CellError";
import { DATE_NOTATION } from "./values/dates";
import { inferConvention } from "./values/notation";
import { NUMBER_NOTATION } from "./values/numbers";
import { createRowReader } from "./values/rowReader";
import type { ListedJob, RowOptions } from "./values/rowReader";

interface ParsedRows {
  rows: ListedJob[];
  rowErrors: ImportRowError[];
}

export type ParsedFile = ParsedRows &
  Pick<ImportResult, "sheetNames" | "sheetName" | "columns" | "mapping" | "questions">;

const UNPARSED_FILE: ParsedFile = {
  sheetNames: [],
  sheetName: null,
  columns: [],
  mapping: {},
  questions: [],
  rows: [],
  rowErrors: [],
};

async function readRows(
  columns: ImportColumn[],
  dataRows: SheetRow[],
  options: RowOptions,
): Promise<ParsedRows> {
  const readRow = createRowReader(columns, options);
  const validRows: ListedJob[] = [];
  const cellErrors: ImportRowError[] = [];
  await forEachInBatches(dataRows, (dataRow) => {
    try {
      validRows.push(readRow(dataRow));
    } catch (error) {
      if (!(error instanceof CellError)) {
        throw error;
      }
      cellErrors.push(error.toRowError(dataRow.rowNumber));
    }
  });
  const { rows, rowErrors: duplicateErrors } = await mergeDuplicateRows(validRows);
  const rowErrors = [...cellErrors, ...duplicateErrors];
  return { rows, rowErrors: rowErrors.sort((first, second) => first.rowNumber - second.rowNumber) };
}

/** Turns a CSV or XLSX file into valid rows, faults and open questions, without the database. */
export async function parseImportFile(
  file: Buffer,
  options: ImportOptions,
  savedMapping: SavedMapping,
): Promise<ParsedFile> {
  const content = await readSheets(file, options.encoding);
  if ("question" in content) {
    return { ...UNPARSED_FILE, questions: [content.question] };
  }

  const table = chooseTable(content.sheets, options.sheetName, savedMapping);
  const { sheetName, columns } = table;
  const mapping = options.mapping ?? proposeMapping(columns, savedMapping);
  assertColumnsExist(columns, mapping);
  const sheetNames = content.sheets.flatMap(({ name }) => name ?? []);
  const layout = { sheetNames, sheetName, columns, mapping };
  if (!mapping.address?.length) {
    return { ...UNPARSED_FILE, ...layout };
  }

  const addressColumns = getMappedColumns(columns, mapping.address);
  const dataRows = table.dataRows.filter((row) => !isLayoutRow(row, addressColumns));
  const dates = options.dateOrder
    ? { convention: options.dateOrder }
    : await inferConvention(DATE_NOTATION, dataRows, mapping.plannedDate);
  const numbers = options.decimalSeparator
    ? { convention: options.decimalSeparator }
    : await inferConvention(NUMBER_NOTATION, dataRows, mapping.lastReading);
  const parsedRows = await readRows(columns, dataRows, {
    ...options,
    mapping,
    dateOrder: dates.convention,
    decimalSeparator: numbers.convention,
  });
  const questions = [dates, numbers].flatMap(({ question }) => question ?? []);
  return { ...layout, ...parsedRows, questions };
}
