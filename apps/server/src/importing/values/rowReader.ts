import {
  importRowSchema,
  MAX_LABEL_LENGTH,
  normalizeRegisterName,
  readingSchema,
} from "@meterway/domain";
import type {
  CalendarDate,
  ImportColumn,
  ImportField,
  ImportMapping,
  ImportOptions,
  ImportRow,
  Reading,
} from "@meterway/domain";
import { findRegisterName, getMappedColumns } from "../columns/mapping";
import { hasContent } from "../files/sheet";
import type { Cell, SheetRow } from "../files/sheet";
import { createAddressReader } from "./addressReader";
import { CellError } from "./CellError";
import { cleanMultilineText, cleanText } from "./cellText";
import {
  readCoordinates,
  readDate,
  readIdentifier,
  readJobType,
  readReadingValue,
  validateText,
} from "./fieldValues";

/** The valid values of one row. `plannedDate` is null when the row has no date. */
export type ListedJob = Omit<ImportRow, "plannedDate"> & { plannedDate: CalendarDate | null };

export type RowOptions = ImportOptions & { mapping: ImportMapping };

const HEADER_UNIT_PATTERN = /[([]\s*([kM]?Wh|[SN]?m[3³c]|ft[3³]|[hc]cf|GJ|gal|k?l)\s*[)\]]/i;

/** Names each column's register by its header, or by its position when the headers repeat. */
function listRegisterNames(columns: ImportColumn[]): string[] {
  const names = columns.map(
    ({ header }) =>
      findRegisterName(header) ?? (columns.length > 1 ? header.slice(0, MAX_LABEL_LENGTH) : ""),
  );
  const areDistinct = new Set(names.map(normalizeRegisterName)).size === names.length;
  return areDistinct ? names : names.map((_, position) => String(position + 1));
}

function getFieldCell(cells: Cell[], mapping: ImportMapping, field: ImportField): Cell {
  const columnIndex = mapping[field]?.[0];
  return columnIndex === undefined ? "" : (cells[columnIndex] ?? "");
}

function createReadingsReader(
  columns: ImportColumn[],
  { mapping, decimalSeparator }: RowOptions,
): (cells: Cell[]) => Reading[] {
  const registerNames = listRegisterNames(columns);
  const registers = columns.map(({ index, header }, position) => ({
    index,
    name: registerNames[position] ?? "",
    unit: HEADER_UNIT_PATTERN.exec(header)?.[1] ?? "",
  }));
  return (cells) => {
    const rowRegister =
      columns.length > 1 ? "" : cleanText(getFieldCell(cells, mapping, "register"));
    const rowUnit = cleanText(getFieldCell(cells, mapping, "unit"));
    return registers
      .filter(({ index }) => cleanText(cells[index] ?? "") !== "")
      .map(({ index, name, unit }) => ({
        register: validateText(readingSchema.shape.register, "register", rowRegister || name),
        value: readReadingValue(cells[index] ?? "", decimalSeparator),
        unit: validateText(readingSchema.shape.unit, "unit", rowUnit || unit),
      }));
  };
}

/** The returned function throws a `CellError` for the first fault of a row. */
export function createRowReader(
  columns: ImportColumn[],
  options: RowOptions,
): (row: SheetRow) => ListedJob {
  const { mapping, dateOrder, defaultJobType } = options;
  const { instructions: instructionsSchema, accessNotes: accessNotesSchema } =
    importRowSchema.shape;
  const readAddress = createAddressReader(getMappedColumns(columns, mapping.address));
  const readReadings = createReadingsReader(
    getMappedColumns(columns, mapping.lastReading),
    options,
  );

  return ({ rowNumber, cells }) => {
    const surplusCell = cells.slice(columns.length).find(hasContent);
    if (surplusCell !== undefined) {
      throw new CellError("too_many_cells", null, surplusCell);
    }
    const getCell = (field: ImportField): Cell => getFieldCell(cells, mapping, field);
    const getNote = (field: ImportField): string => cleanMultilineText(getCell(field));
    return {
      rowNumber,
      address: readAddress(cells),
      clientReference: readIdentifier("clientReference", getCell("clientReference")),
      supplyPointId: readIdentifier("supplyPointId", getCell("supplyPointId")),
      meterSerial: readIdentifier("meterSerial", getCell("meterSerial")),
      contactPhone: readIdentifier("contactPhone", getCell("contactPhone")),
      type: readJobType(getCell("type"), defaultJobType),
      plannedDate: readDate(getCell("plannedDate"), dateOrder),
      lastReadings: readReadings(cells),
      instructions: validateText(instructionsSchema, "instructions", getNote("instructions")),
      accessNotes: validateText(accessNotesSchema, "accessNotes", getNote("accessNotes")),
      ...readCoordinates(getCell("lat"), getCell("lng")),
    };
  };
}
