import { IMPORT_ENCODINGS } from "@meterway/domain";
import type { ImportQuestion } from "@meterway/domain";
import iconv from "iconv-lite";

const SAMPLE_BYTES = 4096;
const MAX_EXCERPT_LENGTH = 80;
const REPLACEMENT_CHARACTER = "\uFFFD";

export function isBinaryContent(text: string): boolean {
  return text.slice(0, SAMPLE_BYTES).includes("\0");
}

/** Returns the first cell of the line that is not ASCII, else the start of the line. */
function getExcerpt(text: string, lineNumber: number): string {
  const line = text.split(/\r\n?|\n/, lineNumber)[lineNumber - 1] ?? "";
  const excerpt = line.split(/[,;\t|"]/).find((part) => /\P{ASCII}/u.test(part)) ?? line;
  return excerpt.trim().slice(0, MAX_EXCERPT_LENGTH);
}

/** Shows the first text that is not UTF-8 in each encoding. A binary file has no choices. */
export function buildEncodingQuestion(file: Buffer): ImportQuestion {
  const [validText = ""] = file.toString().split(REPLACEMENT_CHARACTER, 1);
  const rowNumber = validText.split(/\r\n?|\n/).length;
  const sample = file.subarray(0, Buffer.byteLength(validText) + SAMPLE_BYTES);
  const choices = IMPORT_ENCODINGS.flatMap((encoding) => {
    const text = iconv.decode(sample, encoding);
    const preview = getExcerpt(text, rowNumber);
    return isBinaryContent(text) || preview === "" ? [] : [{ value: encoding, preview }];
  });
  return {
    option: "encoding",
    rowNumber,
    value: getExcerpt(sample.toString(), rowNumber),
    choices,
  };
}
