import { CodedError } from "@meterway/domain";
import express from "express";
import type { RequestHandler } from "express";
import multer, { MulterError } from "multer";

const MAX_SMALL_BODY_BYTES = 16 * 1024;
const MAX_MULTIPART_FIELD_COUNT = 8;

/** For every JSON route but push. */
export const parseSmallJsonBody = express.json({ limit: MAX_SMALL_BODY_BYTES });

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
    void parseUpload(request, response, (error?: unknown) => {
      // A malformed or cut body arrives as a plain Error; a disk failure names its system call.
      const isMalformed =
        error instanceof Error && !(error instanceof MulterError) && !("syscall" in error);
      next(isMalformed ? new CodedError("invalid_request", error.message) : error);
    });
  };
}
