import { importRowSchema } from "@meterway/domain";
import type { ImportColumn } from "@meterway/domain";
import { canHoldStreet, findAddressSegmentIndex } from "../columns/mapping";
import type { Cell } from "../files/sheet";
import { CellError } from "./CellError";
import { cleanMultilineText, cleanText } from "./cellText";
import { assertNotDate, validateText } from "./fieldValues";

/** Groups adjacent columns that are written without a comma, such as street and house number. */
function groupAddressColumns(columns: ImportColumn[]): number[][] {
  const groups: number[][] = [];
  let previousSegmentIndex = -1;
  for (const { index, header } of columns) {
    const segmentIndex = findAddressSegmentIndex(header);
    if (segmentIndex === -1 || segmentIndex !== previousSegmentIndex) {
      groups.push([]);
    }
    groups.at(-1)?.push(index);
    previousSegmentIndex = segmentIndex;
  }
  return groups;
}

function readAddressPart(cell: Cell = ""): string {
  assertNotDate("address", cell);
  return cleanText(cleanMultilineText(cell).replace(/,? ?\r?\n/g, ", "));
}

export function createAddressReader(columns: ImportColumn[]): (cells: Cell[]) => string {
  const groups = groupAddressColumns(columns);
  // A house number, a postcode and a town alone do not locate a meter.
  const streetColumns = columns.filter(({ header }) => canHoldStreet(header));
  const requiredColumns = streetColumns.length > 0 ? streetColumns : columns;
  return (cells) => {
    if (requiredColumns.every(({ index }) => cleanText(cells[index] ?? "") === "")) {
      throw new CellError("missing_address", "address", "");
    }
    const address = groups
      .map((indexes) =>
        indexes
          .map((index) => readAddressPart(cells[index]))
          .filter(Boolean)
          .join(" "),
      )
      .filter(Boolean)
      .join(", ");
    return validateText(importRowSchema.shape.address, "address", address);
  };
}
