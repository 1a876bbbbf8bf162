import type { ImportDateOrder, ImportDecimalSeparator, ImportQuestion } from "@meterway/domain";
import { forEachInBatches } from "../batches";
import type { Cell, SheetRow } from "../files/sheet";
import { cleanText } from "./cellText";

/** A kind of value whose text can mean different things under different conventions. */
export interface Notation<Convention, Value> {
  option: ImportQuestion["option"];
  conventions: readonly Convention[];
  /** Returns null when `cell` is invalid under `convention`. */
  parseCell: (cell: Cell, convention: Convention) => Value | null;
}

interface Interpretation<Convention, Value> {
  convention: Convention;
  value: Value;
}

function listInterpretations<Convention, Value>(
  notation: Notation<Convention, Value>,
  cell: Cell,
): Interpretation<Convention, Value>[] {
  return notation.conventions.flatMap((convention) => {
    const value = notation.parseCell(cell, convention);
    return value === null ? [] : [{ convention, value }];
  });
}

/** Reads `cell` under `convention`, or else in the only way in which it is valid. */
export function interpretCell<Convention, Value>(
  notation: Notation<Convention, Value>,
  cell: Cell,
  convention: Convention | undefined,
): Value | undefined {
  const value = convention === undefined ? null : notation.parseCell(cell, convention);
  return value ?? listInterpretations(notation, cell)[0]?.value;
}

/**
 * Infers the convention of the columns from cells that are valid under only one. Returns a
 * question when a cell is ambiguous and such cells are missing or contradict each other.
 */
export async function inferConvention<
  Convention extends ImportDateOrder | ImportDecimalSeparator,
  Value,
>(
  notation: Notation<Convention, Value>,
  rows: SheetRow[],
  columnIndexes: number[] = [],
): Promise<{ convention?: Convention; question?: ImportQuestion }> {
  const provenConventions = new Set<Convention>();
  let question: ImportQuestion | undefined;
  await forEachInBatches(rows, ({ rowNumber, cells }) => {
    for (const columnIndex of columnIndexes) {
      const cell = cells[columnIndex] ?? "";
      const [first, second] = listInterpretations(notation, cell);
      if (first && !second) {
        provenConventions.add(first.convention);
      } else if (first && second && first.value !== second.value) {
        question ??= {
          option: notation.option,
          rowNumber,
          value: cleanText(cell),
          choices: [first, second].map(({ convention, value }) => ({
            value: convention,
            preview: String(value),
          })),
        };
      }
    }
  });
  const [convention] = provenConventions;
  return provenConventions.size === 1 ? { convention } : { question };
}
