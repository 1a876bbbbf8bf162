/** A CSV cell is always text. An empty cell is `""`. */
export type Cell = string | number | Date;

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
  return typeof cell === "object" ? (cell.toJSON() ?? "").slice(0, 10) : String(cell).trim();
}
