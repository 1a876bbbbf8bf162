import { isDate } from "node:util/types";
import { DEFAULT_IMPORT_JOB_TYPE, importRowSchema, readingSchema } from "@meterway/domain";
import type {
  CalendarDate,
  ImportDateOrder,
  ImportDecimalSeparator,
  ImportField,
  JobType,
  OptionalCoordinates,
} from "@meterway/domain";
import type { z } from "zod";
import { getCellNumber } from "../files/sheet";
import type { Cell } from "../files/sheet";
import { CellError } from "./CellError";
import { cleanText } from "./cellText";
import { DATE_NOTATION } from "./dates";
import { parseJobType } from "./jobTypes";
import { interpretCell } from "./notation";
import { NUMBER_NOTATION, parseDegrees } from "./numbers";

const SCIENTIFIC_NOTATION_PATTERN = /^\d([.,]\d+E\+?|E\+)\d+$/i;
/** Excel keeps 15 significant digits and replaces the rest with zeros. */
const MIN_TRUNCATED_NUMBER = 1e15;

export function validateText<Text>(
  schema: z.ZodType<Text>,
  field: ImportField,
  text: string,
): Text {
  const result = schema.safeParse(text);
  if (!result.success) {
    const isTooLong = result.error.issues.some(({ code }) => code === "too_big");
    throw new CellError(isTooLong ? "text_too_long" : "invalid_text", field, text);
  }
  return result.data;
}

function validateNumber(
  schema: z.ZodType<number | null>,
  field: ImportField,
  { cell, value }: { cell: Cell; value: number | undefined },
): number {
  if (value === undefined) {
    throw new CellError("invalid_number", field, cell);
  }
  if (!schema.safeParse(value).success) {
    throw new CellError("number_out_of_range", field, cell);
  }
  return value;
}

/** Excel turns a house number such as 3/1, or a serial such as 12-2031, into a date. */
export function assertNotDate(field: ImportField, cell: Cell): void {
  if (isDate(cell)) {
    throw new CellError("invalid_text", field, cell);
  }
}

export function readIdentifier(
  field: "clientReference" | "supplyPointId" | "meterSerial" | "contactPhone",
  cell: Cell,
): string | null {
  assertNotDate(field, cell);
  const text = cleanText(cell);
  const isTruncated = (getCellNumber(cell) ?? 0) >= MIN_TRUNCATED_NUMBER;
  if (isTruncated || SCIENTIFIC_NOTATION_PATTERN.test(text)) {
    throw new CellError("scientific_notation", field, cell);
  }
  return validateText(importRowSchema.shape[field], field, text);
}

export function readReadingValue(
  cell: Cell,
  separator: ImportDecimalSeparator | undefined,
): number {
  const value = interpretCell(NUMBER_NOTATION, cell, separator);
  return validateNumber(readingSchema.shape.value, "lastReading", { cell, value });
}

function readDegrees(field: "lat" | "lng", cell: Cell): number | null {
  return cleanText(cell) === ""
    ? null
    : validateNumber(importRowSchema.shape[field], field, { cell, value: parseDegrees(cell) });
}

export function readCoordinates(latCell: Cell, lngCell: Cell): OptionalCoordinates {
  const lat = readDegrees("lat", latCell);
  const lng = readDegrees("lng", lngCell);
  if ((lat === null) !== (lng === null)) {
    throw new CellError("incomplete_coordinates", lat === null ? "lat" : "lng", "");
  }
  // Billing systems export an unknown position as 0, 0.
  return lat === 0 && lng === 0 ? { lat: null, lng: null } : { lat, lng };
}

export function readDate(cell: Cell, dateOrder: ImportDateOrder | undefined): CalendarDate | null {
  if (cleanText(cell) === "") {
    return null;
  }
  const date = interpretCell(DATE_NOTATION, cell, dateOrder);
  if (!date) {
    throw new CellError("invalid_date", "plannedDate", cell);
  }
  return date;
}

export function readJobType(cell: Cell, defaultType: JobType = DEFAULT_IMPORT_JOB_TYPE): JobType {
  const text = cleanText(cell);
  const type = text === "" ? defaultType : parseJobType(text);
  if (!type) {
    throw new CellError("unknown_job_type", "type", cell);
  }
  return type;
}
