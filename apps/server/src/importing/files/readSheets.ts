import { isUtf8 } from "node:buffer";
import { CodedError } from "@meterway/domain";
import type { ImportEncoding, ImportQuestion } from "@meterway/domain";
import iconv from "iconv-lite";
import { buildEncodingQuestion, isBinaryContent } from "./encodingQuestion";
import { readCsv } from "./readCsv";
import { readWorkbook } from "./readWorkbook";
import type { Sheet } from "./sheet";

const ZIP_SIGNATURE = Buffer.from("504b0304", "hex");

function createUnsupportedFormatError(): CodedError {
  return new CodedError(
    "import_file_unreadable",
    "File is neither CSV text nor an XLSX workbook; save .xls and password-protected files as plain XLSX",
  );
}

/** Tells the format by content, because file pickers report unreliable names and types. */
export async function readSheets(
  file: Buffer,
  chosenEncoding: ImportEncoding | undefined,
): Promise<{ sheets: Sheet[] } | { question: ImportQuestion }> {
  if (file.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE)) {
    return { sheets: await readWorkbook(file) };
  }

  const encoding = isUtf8(file) ? "utf-8" : chosenEncoding;
  if (!encoding) {
    const question = buildEncodingQuestion(file);
    if (question.choices.length === 0) {
      throw createUnsupportedFormatError();
    }
    return { question };
  }

  const text = iconv.decode(file, encoding);
  if (isBinaryContent(text)) {
    throw createUnsupportedFormatError();
  }
  return { sheets: [readCsv(text)] };
}
