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

function isRepeatedHeader({ cells }: SheetRow, addressColumns: ImportColumn[]): boolean {
  return (
    addressColumns.some(({ header }) => header !== "") &&
    addressColumns.every(({ index, header }) => formatLabel(cells[index]) === header)
  );
}

/** Printed reports repeat the header on each page and end with totals. */
export function isLayoutRow(row: SheetRow, addressColumns: ImportColumn[]): boolean {
  return isRepeatedHeader(row, addressColumns) || isTotalRow(row, addressColumns);
}
