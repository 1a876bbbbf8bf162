import { z } from "zod";
import { jobFieldsSchema } from "../records/job";
import { siteFieldsSchema } from "../records/site";
import {
  IMPORT_DATE_ORDERS,
  IMPORT_DECIMAL_SEPARATORS,
  IMPORT_ENCODINGS,
  IMPORT_FIELDS,
  importMappingSchema,
} from "./importOptions";

const IMPORT_ROW_ERROR_CODES = [
  "missing_address",
  "invalid_text",
  "text_too_long",
  "invalid_number",
  "number_out_of_range",
  "invalid_date",
  "unknown_job_type",
  "incomplete_coordinates",
  "scientific_notation",
  "too_many_cells",
  "duplicate_client_reference",
  "duplicate_job",
] as const;

/** The first fault of a row that is left out. */
const importRowErrorSchema = z.object({
  /** As a spreadsheet application shows it: 1-based, counting title, header and empty rows. */
  rowNumber: z.int(),
  code: z.enum(IMPORT_ROW_ERROR_CODES),
  /** Null when the fault concerns the whole row. */
  field: z.enum(IMPORT_FIELDS).nullable(),
  value: z.string(),
  /** The earlier row of a duplicate. */
  otherRowNumber: z.int().nullable(),
  /** Technical; the app translates `code`. */
  message: z.string(),
});

/** An ambiguity. The answer is `importOptions[option] = choice.value`. */
const importQuestionSchema = z.object({
  option: z.enum(["encoding", "dateOrder", "decimalSeparator"]),
  rowNumber: z.int(),
  value: z.string(),
  choices: z.array(
    z.object({
      value: z.enum([...IMPORT_ENCODINGS, ...IMPORT_DATE_ORDERS, ...IMPORT_DECIMAL_SEPARATORS]),
      /** How the question's value reads with this choice: text, `2027-04-03` or `1.234`. */
      preview: z.string(),
    }),
  ),
});

/** The values of a valid row. */
export const importRowSchema = z.object({
  rowNumber: z.int(),
  ...siteFieldsSchema.omit({ precision: true }).shape,
  ...jobFieldsSchema.pick({
    clientReference: true,
    type: true,
    plannedDate: true,
    instructions: true,
  }).shape,
});

const importColumnSchema = z.object({
  index: z.int(),
  /** Empty when the column has no header. */
  header: z.string(),
  sampleValue: z.string(),
});

/**
 * The response of `POST /contracts/:id/import`. While the encoding is an open question, only
 * `questions` is filled. While no column is mapped to `address`, all counts are 0.
 */
export const importResultSchema = z.object({
  createdCount: z.int(),
  existingCount: z.int(),
  /** All faulty rows; `rowErrors` lists the first `MAX_LISTED_ROW_ERROR_COUNT`. */
  rowErrorCount: z.int(),
  rowErrors: z.array(importRowErrorSchema),
  /** Empty for a CSV file, whose `sheetName` is null. */
  sheetNames: z.array(z.string()),
  sheetName: z.string().nullable(),
  columns: z.array(importColumnSchema),
  mapping: importMappingSchema,
  /** The first new jobs with their sites, as they will be stored. Empty while a question is open. */
  previewRows: z.array(importRowSchema),
  questions: z.array(importQuestionSchema),
});

export type ImportRowErrorCode = (typeof IMPORT_ROW_ERROR_CODES)[number];
export type ImportRowError = z.infer<typeof importRowErrorSchema>;
export type ImportQuestion = z.infer<typeof importQuestionSchema>;
export type ImportRow = z.infer<typeof importRowSchema>;
export type ImportColumn = z.infer<typeof importColumnSchema>;
export type ImportResult = z.infer<typeof importResultSchema>;
