import { z } from "zod";
import { MAX_REGISTER_COUNT } from "../limits";
import { JOB_TYPES } from "../records/job";
import { MAX_IMPORT_COLUMN_COUNT } from "./importLimits";

/** Only `address` is required. */
export const IMPORT_FIELDS = [
  "address",
  "clientReference",
  "supplyPointId",
  "meterSerial",
  "type",
  "plannedDate",
  "lastReading",
  "register",
  "unit",
  "lat",
  "lng",
  "instructions",
  "accessNotes",
  "contactPhone",
] as const;

export const DEFAULT_IMPORT_JOB_TYPE = "reading";
export const IMPORT_DATE_ORDERS = ["day_first", "month_first"] as const;
export const IMPORT_DECIMAL_SEPARATORS = ["point", "comma"] as const;
/** The choices for a CSV file that is not UTF-8. */
export const IMPORT_ENCODINGS = [
  "windows-1252",
  "windows-1250",
  "macintosh",
  "cp850",
  "utf-16",
] as const;

export type ImportField = (typeof IMPORT_FIELDS)[number];
export type ImportDateOrder = (typeof IMPORT_DATE_ORDERS)[number];
export type ImportDecimalSeparator = (typeof IMPORT_DECIMAL_SEPARATORS)[number];
export type ImportEncoding = (typeof IMPORT_ENCODINGS)[number];

/** Address columns are joined in the mapping's order, and each reading column is one register. */
export function isMultiColumnField(field: ImportField): boolean {
  return field === "address" || field === "lastReading";
}

/** Zero-based column indexes by field. A field that is absent or empty is not imported. */
export const importMappingSchema = z
  .partialRecord(
    z.enum(IMPORT_FIELDS),
    z.array(z.int().min(0).lt(MAX_IMPORT_COLUMN_COUNT)).max(MAX_REGISTER_COUNT),
  )
  .refine(
    (mapping) =>
      IMPORT_FIELDS.every(
        (field) => isMultiColumnField(field) || (mapping[field] ?? []).length < 2,
      ),
    "Only address and lastReading accept several columns",
  );

export const importOptionsSchema = z.strictObject({
  /** Default: the sheet whose header names the most fields. */
  sheetName: z.string().optional(),
  /** Replaces the whole proposed mapping. */
  mapping: importMappingSchema.optional(),
  /** The type of rows that name none. Default: `DEFAULT_IMPORT_JOB_TYPE`. */
  defaultJobType: z.enum(JOB_TYPES).optional(),
  dateOrder: z.enum(IMPORT_DATE_ORDERS).optional(),
  decimalSeparator: z.enum(IMPORT_DECIMAL_SEPARATORS).optional(),
  encoding: z.enum(IMPORT_ENCODINGS).optional(),
});

export type ImportMapping = z.infer<typeof importMappingSchema>;
export type ImportOptions = z.infer<typeof importOptionsSchema>;
