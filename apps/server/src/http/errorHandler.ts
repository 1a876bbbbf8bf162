import { CodedError } from "@meterway/domain";
import type { ErrorCode } from "@meterway/domain";
import type { NextFunction, Request, Response } from "express";
import { MulterError } from "multer";
import type { Logger } from "pino";
import { isDatabaseOutage } from "../db/outages";

const BAD_REQUEST_STATUS = 400;
const CONTENT_TOO_LARGE_STATUS = 413;
const SERVER_ERROR_STATUS = 500;

/** Every other code is a 400. */
const STATUSES: Partial<Record<ErrorCode, number>> = {
  invalid_credentials: 401,
  temporary_password_expired: 401,
  invalid_token: 401,
  session_revoked: 401,
  account_disabled: 403,
  forbidden: 403,
  not_found: 404,
  duplicate_email: 409,
  contract_closed: 409,
  not_on_shift: 409,
  link_expired: 410,
  request_too_large: 413,
  file_too_large: 413,
  import_too_many_rows: 413,
  import_workbook_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
};

/** Express and its middleware mark a faulty request with a 4xx `status`. */
function isRequestError(error: unknown): error is Error & { status: number } {
  return (
    error instanceof Error &&
    "status" in error &&
    typeof error.status === "number" &&
    error.status < SERVER_ERROR_STATUS
  );
}

export function toCodedError(error: unknown): CodedError {
  if (error instanceof CodedError) {
    return error;
  }
  if (error instanceof MulterError) {
    const code = error.code === "LIMIT_FILE_SIZE" ? "file_too_large" : "invalid_request";
    return new CodedError(code, `${error.message}: ${error.field ?? "multipart body"}`);
  }
  if (isRequestError(error)) {
    const isTooLarge = error.status === CONTENT_TOO_LARGE_STATUS;
    return new CodedError(isTooLarge ? "request_too_large" : "invalid_request", error.message);
  }
  if (isDatabaseOutage(error)) {
    return new CodedError("service_unavailable", "The database does not answer");
  }
  return new CodedError("internal_error", "The server failed to process the request");
}

/** Logs `error` unless it is a refusal of the caller's request. */
export function logServerFailure(logger: Logger, error: unknown): void {
  const { code } = toCodedError(error);
  if (code === "internal_error") {
    // Only the stack, because the other fields of a PostgreSQL error quote whole rows.
    logger.error({ stack: error instanceof Error ? error.stack : String(error) }, "Request failed");
  } else if (code === "service_unavailable") {
    logger.warn({ reason: String(error) }, "Database unavailable");
  }
}

export function handleUnknownRoute(request: Request): never {
  throw new CodedError("not_found", `No route for ${request.method} ${request.path}`);
}

export function handleError(
  error: unknown,
  request: Request,
  response: Response,
  _next: NextFunction,
): void {
  const codedError = toCodedError(error);
  logServerFailure(request.log, error);
  if (response.headersSent) {
    // A cut connection tells the client that the streamed body is incomplete.
    response.destroy();
    return;
  }
  response.removeHeader("Content-Disposition");
  response
    .status(STATUSES[codedError.code] ?? BAD_REQUEST_STATUS)
    .set("Cache-Control", "no-store")
    .type("json")
    .json({ error: codedError.toDetails() });
}
