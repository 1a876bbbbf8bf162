import type { ExportQuery, ExportSeparator } from "@meterway/domain";

export type CsvCell = string | number | { date: string | null } | null | undefined;
type CsvOptions = Pick<ExportQuery, "separator" | "forExcel">;

/** Excel reads a file as UTF-8 only if it starts with this. */
export const BYTE_ORDER_MARK = "\uFEFF";

const CSV_DIALECTS: Record<ExportSeparator, { delimiter: string; decimalMark: string }> = {
  comma: { delimiter: ",", decimalMark: "." },
  semicolon: { delimiter: ";", decimalMark: "," },
};

/** Includes the full-width forms, which some spreadsheets convert. */
const FORMULA_START_PATTERN = /^[=+\-@\t\r＝＋－＠]/;
const QUOTED_CHARACTER_PATTERN = /[",;\r\n]/;

/** Text that Excel may convert to a number or a date: 00417, 12E3, 1.8.0, 3/4, MAR2031. */
const CONVERTIBLE_TEXT_PATTERN = /^(?=.*\d)[\d .,:/+-]*((e|[a-z]{3})[\d .,:/+-]*)?$/i;
const MAX_EXCEL_STRING_CONSTANT_LENGTH = 255;

/** Keeps a spreadsheet from running `text` as a formula and, with `forExcel`, from converting it. */
function protectText(text: string, { forExcel }: CsvOptions): string {
  if (
    forExcel &&
    text.length <= MAX_EXCEL_STRING_CONSTANT_LENGTH &&
    CONVERTIBLE_TEXT_PATTERN.test(text)
  ) {
    // The pattern admits no quote, so `text` cannot end the constant.
    return `="${text}"`;
  }
  return FORMULA_START_PATTERN.test(text) ? `'${text}` : text;
}

function formatCell(cell: CsvCell, options: CsvOptions): string {
  if (typeof cell === "string") {
    const text = protectText(cell, options);
    return QUOTED_CHARACTER_PATTERN.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
  }
  if (typeof cell === "number") {
    return String(cell).replace(".", CSV_DIALECTS[options.separator].decimalMark);
  }
  return cell?.date ?? "";
}

/** Writes RFC 4180 lines. csv-stringify would take 40% of a large export's CPU time. */
export function formatCsv(rows: CsvCell[][], options: CsvOptions): string {
  const { delimiter } = CSV_DIALECTS[options.separator];
  return rows
    .map((cells) => `${cells.map((cell) => formatCell(cell, options)).join(delimiter)}\r\n`)
    .join("");
}
