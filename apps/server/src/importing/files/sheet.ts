import { isDate } from "node:util/types";
import { MAX_NAME_LENGTH } from "@meterway/domain";

/** A workbook's number whose format pads it with zeros, as `00000` shows 417 as 00417. */
export interface PaddedNumber {
  value: number;
  text: string;
}

/** A CSV cell is always text. An empty cell is `""`. */
export type Cell = string | number | PaddedNumber | Date;

export interface SheetRow {
  /** 1-based, counting empty rows. */
  rowNumber: number;
  cells: Cell[];
}

export interface Sheet {
  /** Null for a CSV file. */
  name: string | null;
  /** Only the rows that have content. */
  rows: SheetRow[];
}

export function hasContent(cell: Cell): boolean {
  return typeof cell !== "string" || cell.trim() !== "";
}

/** A workbook's dates have no time zone and are read as UTC. */
export function formatCell(cell: Cell = ""): string {
  if (typeof cell !== "object") {
    return String(cell).trim();
  }
  return isDate(cell) ? (cell.toJSON() ?? "").slice(0, 10) : cell.text;
}

/** Returns undefined for text and dates. */
export function getCellNumber(cell: Cell): number | undefined {
  if (typeof cell === "string" || isDate(cell)) {
    return undefined;
  }
  return typeof cell === "number" ? cell : cell.value;
}

/** Returns a short, single-line and storable form of `cell`. */
export function formatLabel(cell: Cell | undefined): string {
  return formatCell(cell)
    .slice(0, MAX_NAME_LENGTH)
    .replace(/[\s\p{Cc}\p{Cs}]+/gu, " ");
}
