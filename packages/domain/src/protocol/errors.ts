import { z } from "zod";

const ERROR_CODES = [
  "invalid_request",
  "invalid_credentials",
  "wrong_current_password",
  "temporary_password_expired",
  "invalid_token",
  "session_revoked",
  "account_disabled",
  "forbidden",
  "not_found",
  "rate_limited",
  "request_too_large",
  "file_too_large",
  "not_on_shift",
  "invalid_report",
  "report_locked",
  "invalid_reference",
  "invalid_date_range",
  "duplicate_client_reference",
  "duplicate_email",
  "contract_closed",
  "job_not_deletable",
  "last_admin",
  "export_range_too_long",
  "link_expired",
  "import_file_unreadable",
  "import_file_empty",
  "import_too_many_rows",
  "import_workbook_too_large",
  "import_options_required",
  "service_unavailable",
  "internal_error",
] as const;

export type ErrorCode = (typeof ERROR_CODES)[number];

/** `message` is technical; the app translates `code`. A newer server's unknown code reads as `internal_error`. */
export const errorDetailsSchema = z.object({
  code: z.string().pipe(z.enum(ERROR_CODES).catch("internal_error")),
  message: z.string(),
  /** With `import_file_unreadable`, the CSV row that has an unbalanced quote. */
  rowNumber: z.int().optional(),
});

export const errorResponseSchema = z.object({ error: errorDetailsSchema });

export type ErrorDetails = z.infer<typeof errorDetailsSchema>;

/** A refusal that the caller receives as `{ code, message }`. */
export class CodedError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string) {
    super(message);
    this.name = "CodedError";
    this.code = code;
  }

  toDetails(): ErrorDetails {
    return { code: this.code, message: this.message };
  }
}

const MAX_REPORTED_ISSUE_COUNT = 5;

/** Parses `input`, or throws an `invalid_request` error that names the faulty fields. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) {
    return result.data;
  }
  const messages = result.error.issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map((issue) => `${issue.path.join(".") || "input"}: ${issue.message}`);
  throw new CodedError("invalid_request", messages.join("; "));
}
