import { CodedError, MAX_IMPORT_ROW_COUNT } from "@meterway/domain";
import type { ErrorDetails } from "@meterway/domain";
import Papa from "papaparse";
import { findTable, HEADER_SEARCH_ROW_COUNT } from "../columns/findTable";
import { hasContent } from "./sheet";
import type { Sheet, SheetRow } from "./sheet";

const DELIMITERS = [",", ";", "\t", "|"];
const DELIMITER_SAMPLE_LENGTH = 64 * 1024;
/** Excel's sheet size. It bounds the time spent on empty rows. */
const MAX_ROW_NUMBER = 1_048_576;
/** Excel's delimiter hint, which it does not show as a row. */
const DELIMITER_HINT_PATTERN = /^"?sep=."?\n/i;

/** Refuses the whole file, because the boundaries of the following rows are unknown. */
class UnbalancedQuoteError extends CodedError {
  private readonly rowNumber: number;

  constructor(rowNumber: number, parserMessage: string) {
    super("import_file_unreadable", `Row ${rowNumber}: ${parserMessage}`);
    this.rowNumber = rowNumber;
  }

  override toDetails(): ErrorDetails {
    return { ...super.toDetails(), rowNumber: this.rowNumber };
  }
}

/** Higher for a delimiter that reveals known headers, then for one that fills their columns. */
function scoreDelimiter(sample: string, delimiter: string): number {
  const rows = Papa.parse<string[]>(sample, {
    delimiter,
    skipEmptyLines: "greedy",
  }).data.map((cells, index) => ({ rowNumber: index + 1, cells }));
  const { columns, dataRows, knownHeaderCount } = findTable({ name: null, rows }, {});
  const regularRows = dataRows.filter(({ cells }) => cells.length === columns.length);
  return knownHeaderCount * DELIMITER_SAMPLE_LENGTH + regularRows.length * columns.length;
}

/** Papa Parse's own detection fails on title rows and on decimal commas. */
function chooseDelimiter(text: string): string | undefined {
  const sample = text.slice(0, DELIMITER_SAMPLE_LENGTH);
  const scores = DELIMITERS.map((delimiter) => scoreDelimiter(sample, delimiter));
  return DELIMITERS[scores.indexOf(Math.max(...scores))];
}

/** Stops reading as soon as the file is certain to exceed `MAX_IMPORT_ROW_COUNT`. */
export function readCsv(fileText: string): Sheet {
  const text = fileText.trimEnd().replace(/\r\n?/g, "\n").replace(DELIMITER_HINT_PATTERN, "");
  const rows: SheetRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter: chooseDelimiter(text),
    newline: "\n",
    step: ({ data: cells, errors: [error] }, parser) => {
      rowNumber += 1;
      if (error) {
        throw new UnbalancedQuoteError(rowNumber, error.message);
      }
      if (rowNumber > MAX_ROW_NUMBER) {
        throw new CodedError(
          "import_too_many_rows",
          `File has more than ${MAX_ROW_NUMBER} rows, counting empty ones`,
        );
      }
      if (cells.some(hasContent)) {
        rows.push({ rowNumber, cells });
      }
      if (rows.length > MAX_IMPORT_ROW_COUNT + HEADER_SEARCH_ROW_COUNT) {
        parser.abort();
      }
    },
  });
  return { name: null, rows };
}
