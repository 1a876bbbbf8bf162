import type { ImportField, ImportRowError, ImportRowErrorCode } from "@meterway/domain";
import { formatLabel } from "../files/sheet";
import type { Cell } from "../files/sheet";

const CAUSES: Record<ImportRowErrorCode, string> = {
  missing_address: "is empty",
  invalid_text: "is not storable text",
  text_too_long: "exceeds the field's maximum length",
  invalid_number: "is not a number",
  number_out_of_range: "is outside the field's range",
  invalid_date: "is not a date from 2000 to 2099",
  unknown_job_type: "is not a known job type",
  incomplete_coordinates: "is empty; lat and lng must be set together",
  scientific_notation: "was converted to a number and has lost digits; format the column as text",
  too_many_cells: "lies beyond the last header; a value may contain an unquoted delimiter",
  duplicate_client_reference: "is already used by an earlier row",
  duplicate_job: "repeats the meter, job type and date of an earlier row",
};

/** A fault that excludes one row and lets the import continue. */
export class CellError extends Error {
  private readonly details: Pick<ImportRowError, "code" | "field" | "value">;

  constructor(code: ImportRowErrorCode, field: ImportField | null, cell: Cell) {
    const value = formatLabel(cell);
    super(`${field ?? "Cell"} ${JSON.stringify(value)} ${CAUSES[code]}`);
    this.name = "CellError";
    this.details = { code, field, value };
  }

  toRowError(rowNumber: number, otherRowNumber: number | null = null): ImportRowError {
    return { rowNumber, ...this.details, otherRowNumber, message: this.message };
  }
}
