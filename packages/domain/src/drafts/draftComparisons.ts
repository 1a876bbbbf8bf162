import { compareReadings } from "../rules/readings";
import type { ReadingComparison, ReadingFlag } from "../rules/readings";
import { hasMeterFields, listFilledRows } from "./draftContent";
import type { ReportDraft } from "./reportDraft";

type ComparedDraft = Pick<ReportDraft, "outcome" | "readings" | "previousReadings">;

export interface FlaggedReading extends ReadingComparison {
  flag: ReadingFlag;
  /** Refers to the draft's rows. */
  readingIndex: number;
}

/** Returns one entry per row of `draft.readings`: null if the row has no valid or no earlier value. */
export function compareDraftReadings(draft: ComparedDraft): (ReadingComparison | null)[] {
  const filledRows = hasMeterFields(draft.outcome) ? listFilledRows(draft.readings) : [];
  const readings = filledRows.map(({ reading }) => reading);
  const comparisons = compareReadings(readings, draft.previousReadings).filter(
    ({ reading }) => !Number.isNaN(reading.value),
  );
  return draft.readings.map((_row, index) => {
    const row = filledRows.find(({ rowIndex }) => rowIndex === index);
    return comparisons.find(({ reading }) => reading === row?.reading) ?? null;
  });
}

/** Returns the readings that review will flag. The technician confirms them before Close. */
export function listReadingsToConfirm(draft: ComparedDraft): FlaggedReading[] {
  return compareDraftReadings(draft).flatMap((comparison, readingIndex) =>
    comparison?.flag ? [{ ...comparison, flag: comparison.flag, readingIndex }] : [],
  );
}
