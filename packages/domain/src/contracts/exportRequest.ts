import { z } from "zod";
import type { ErrorDetails } from "../protocol/errors";
import type { Contract } from "../records/contract";
import { countDaysInRange } from "../values/dates";
import type { DateRange } from "../values/dates";
import { calendarDateSchema } from "../values/fields";

const MAX_EXPORT_DAYS = 92;

/** With `semicolon`, numbers have a decimal comma. */
export const EXPORT_SEPARATORS = ["comma", "semicolon"] as const;

/** The query of `GET /contracts/:id/export` and `GET /contracts/:id/export-count`. */
export const exportQuerySchema = z.object({
  from: calendarDateSchema,
  to: calendarDateSchema,
  /** False exports only approved and completed jobs. */
  includeAll: z.stringbool({ truthy: ["true", "1"], falsy: ["false", "0", ""] }).default(false),
  separator: z.enum(EXPORT_SEPARATORS).default("comma"),
  forExcel: z.stringbool().optional(),
});

export const exportCountResponseSchema = z.object({ jobCount: z.int() });

export type ExportSeparator = (typeof EXPORT_SEPARATORS)[number];
export type ExportQuery = z.infer<typeof exportQuerySchema>;
export type ExportCountResponse = z.infer<typeof exportCountResponseSchema>;

export function findExportRangeError(range: DateRange): ErrorDetails | null {
  const dayCount = countDaysInRange(range);
  if (dayCount < 1) {
    return { code: "invalid_date_range", message: `to ${range.to} is before from ${range.from}` };
  }
  if (dayCount > MAX_EXPORT_DAYS) {
    return {
      code: "export_range_too_long",
      message: `Export range is ${dayCount} days; the maximum is ${MAX_EXPORT_DAYS}`,
    };
  }
  return null;
}

export function buildExportFileName(contract: Pick<Contract, "code">, range: DateRange): string {
  const safeCode = contract.code.replace(/[^A-Za-z0-9]+/g, "-");
  return `${safeCode}_${range.from}_${range.to}.csv`;
}
