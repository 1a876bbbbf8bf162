import type { ExportSeparator } from "@meterway/domain";
import type { ExportCell } from "./exportColumns";

/** Excel reads a file as UTF-8 only if it starts with this. */
export const BYTE_ORDER_MARK = "\uFEFF";

const CSV_DIALECTS: Record<ExportSeparator, { delimiter: string; decimalMark: string }> = {
  comma: { delimiter: ",", decimalMark: "." },
  semicolon: { delimiter: ";", decimalMark: "," },
};

/** Includes the full-width forms, which some spreadsheets convert. */
const FORMULA_START_PATTERN = /^[=+\-@\t\r＝＋－＠]/;
const QUOTED_CHARACTER_PATTERN = /[",;\r\n]/;

/** Text that a spreadsheet would run as a formula gets a leading apostrophe; negative numbers do not. */
function formatCell(cell: ExportCell, decimalMark: string): string {
  if (typeof cell !== "string") {
    return cell?.toString().replace(".", decimalMark) ?? "";
  }
  const text = FORMULA_START_PATTERN.test(cell) ? `'${cell}` : cell;
  return QUOTED_CHARACTER_PATTERN.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
}

/** Writes RFC 4180 lines. csv-stringify would take 40% of a large export's CPU time. */
export function formatCsv(rows: ExportCell[][], separator: ExportSeparator): string {
  const { delimiter, decimalMark } = CSV_DIALECTS[separator];
  return rows
    .map((cells) => `${cells.map((cell) => formatCell(cell, decimalMark)).join(delimiter)}\r\n`)
    .join("");
}
