import type { ExportSeparator } from "@meterway/domain";
import { stringify } from "csv-stringify/sync";
import type { ExportCell } from "./exportColumns";

/** Excel reads a file as UTF-8 only if it starts with this. */
export const BYTE_ORDER_MARK = "\uFEFF";

const CSV_DIALECTS: Record<ExportSeparator, { delimiter: string; decimalMark: string }> = {
  comma: { delimiter: ",", decimalMark: "." },
  semicolon: { delimiter: ";", decimalMark: "," },
};

/** Text that a spreadsheet would run as a formula gets a leading apostrophe; negative numbers do not. */
export function formatCsv(rows: ExportCell[][], separator: ExportSeparator): string {
  const { delimiter, decimalMark } = CSV_DIALECTS[separator];
  return stringify(rows, {
    delimiter,
    record_delimiter: "windows",
    quoted_match: /[,;\r\n]/,
    escape_formulas: true,
    cast: {
      number: (value) => ({
        value: String(value).replace(".", decimalMark),
        quoted_match: null,
      }),
    },
  });
}
