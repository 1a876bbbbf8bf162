import { CodedError } from "@meterway/domain";
import type { ErrorCode, ErrorDetails } from "@meterway/domain";

export type AppErrorCode =
  ErrorCode | "network" | "invalid_response" | "storage_failed" | "file_missing";

/** `message` is technical; screens translate `code`. */
export interface AppErrorDetails {
  code: AppErrorCode;
  message: string;
}

type AppErrorOptions = ErrorOptions & Pick<ErrorDetails, "rowNumber">;

/** A failed request, storage call or file operation. */
export class AppError extends Error {
  readonly code: AppErrorCode;
  readonly rowNumber: number | undefined;

  constructor(code: AppErrorCode, message: string, options?: AppErrorOptions) {
    super(message, options);
    this.name = "AppError";
    this.code = code;
    this.rowNumber = options?.rowNumber;
  }
}

export function getErrorCode(error: unknown): AppErrorCode {
  return error instanceof AppError || error instanceof CodedError ? error.code : "internal_error";
}

export function getErrorDetails(error: unknown): AppErrorDetails {
  const message = error instanceof Error ? error.message : String(error);
  return { code: getErrorCode(error), message };
}

/** Rejection handler that gives a database, keychain or file system error its code. */
export function throwStorageError(cause: unknown): never {
  throw new AppError("storage_failed", getErrorDetails(cause).message, { cause });
}

/** Rejection handler for work that is optional or that a later run repeats. */
export function ignoreError(): void {}
