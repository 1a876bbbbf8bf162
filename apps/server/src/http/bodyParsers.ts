import { CodedError } from "@meterway/domain";
import type { ErrorCode } from "@meterway/domain";
import express from "express";
import type { Request, RequestHandler } from "express";
import multer, { MulterError } from "multer";

const MAX_SMALL_BODY_BYTES = 16 * 1024;
const MAX_MULTIPART_FIELD_COUNT = 8;

/** The parsers discard the excess before they refuse, since some clients read no reply while sending. */
const MAX_DISCARDED_BYTES = 16 * 1024 * 1024;

/** Refuses a body that is far over `maxBytes` without waiting for it. */
function assertContentLength(request: Request, maxBytes: number, code: ErrorCode): void {
  const contentLength = Number(request.get("Content-Length"));
  if (contentLength > maxBytes + MAX_DISCARDED_BYTES) {
    throw new CodedError(code, `Content-Length is ${contentLength}; the maximum is ${maxBytes}`);
  }
}

export function createJsonParser(maxBytes: number): RequestHandler {
  const parseJson = express.json({ limit: maxBytes });
  return (request, response, next) => {
    assertContentLength(request, maxBytes, "request_too_large");
    parseJson(request, response, next);
  };
}

/** For every JSON route but push. */
export const parseSmallJsonBody = createJsonParser(MAX_SMALL_BODY_BYTES);

/** Parses a multipart body with a few short text fields and one part named `file`. */
export function createUploadParser(
  storage: multer.StorageEngine,
  maxFileBytes: number,
): RequestHandler {
  const parseUpload = multer({
    storage,
    defParamCharset: "utf8",
    limits: {
      files: 1,
      fileSize: maxFileBytes,
      fields: MAX_MULTIPART_FIELD_COUNT,
      fieldSize: MAX_SMALL_BODY_BYTES,
    },
  }).single("file");

  return (request, response, next) => {
    assertContentLength(request, maxFileBytes, "file_too_large");
    void parseUpload(request, response, (error?: unknown) => {
      // A malformed or cut body arrives as a plain Error; a disk failure names its system call.
      const isMalformed =
        error instanceof Error && !(error instanceof MulterError) && !("syscall" in error);
      next(isMalformed ? new CodedError("invalid_request", error.message) : error);
    });
  };
}
