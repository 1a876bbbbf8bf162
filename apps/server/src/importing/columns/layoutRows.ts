import type { ImportColumn } from "@meterway/domain";
import { formatCell, formatLabel, hasContent } from "../files/sheet";
import type { SheetRow } from "../files/sheet";

const TOTAL_LABEL_PATTERN = /^((grand |sub)?totale?|summe|gesamt):?$/i;

/** "Total" is also a company's name, so a row that has an address is not a total. */
function isTotalRow({ cells }: SheetRow, addressColumns: ImportColumn[]): boolean {
  const labelIndex = cells.findIndex(hasContent);
  return (
    TOTAL_LABEL_PATTERN.test(formatCell(cells[labelIndex])) &&
    addressColumns.every(
      ({ index }) => index === labelIndex || !/\p{L}/u.test(formatCell(cells[index])),
    )
  );
}

/** Printed reports repeat the header on each page and end with totals. */
export function isLayoutRow(
  row: SheetRow,
  columns: ImportColumn[],
  addressColumns: ImportColumn[],
): boolean {
  return (
    columns.every(({ index, header }) => formatLabel(row.cells[index]) === header) ||
    isTotalRow(row, addressColumns)
  );
}
