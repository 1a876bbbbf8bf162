import type {
  ImportField,
  ImportMapping,
  ImportOptions,
  ImportQuestion,
  ImportResult,
} from "@meterway/domain";

export interface ImportPreview {
  /** The options that `result` was computed with. */
  options: ImportOptions;
  result: ImportResult;
  /** The open questions, and the answered ones so that an answer can be changed. */
  questions: ImportQuestion[];
}

export type ImportAnswer = ImportQuestion["choices"][number]["value"];

/** The mapping and the answers describe one sheet, so they are dropped. */
export function chooseSheet({ defaultJobType }: ImportOptions, sheetName: string): ImportOptions {
  return { defaultJobType, sheetName };
}

/** Drops the answer that was given about the field's previous columns. */
export function chooseColumns(
  options: ImportOptions,
  mapping: ImportMapping,
  field: ImportField,
  columnIndexes: number[],
): ImportOptions {
  return {
    ...options,
    mapping: { ...mapping, [field]: columnIndexes },
    dateOrder: field === "plannedDate" ? undefined : options.dateOrder,
    decimalSeparator: field === "lastReading" ? undefined : options.decimalSeparator,
  };
}

export function chooseAnswer(
  options: ImportOptions,
  { option }: ImportQuestion,
  answer: ImportAnswer,
): ImportOptions {
  // Another encoding can change the headers, and with them every later choice.
  const keptOptions = option === "encoding" ? { defaultJobType: options.defaultJobType } : options;
  return { ...keptOptions, [option]: answer };
}

export function buildPreview(
  previous: ImportPreview | null,
  options: ImportOptions,
  result: ImportResult,
): ImportPreview {
  const answeredQuestions = previous?.questions.filter(({ option }) => options[option]) ?? [];
  return { options, result, questions: [...answeredQuestions, ...result.questions] };
}

/** Fixes the server's proposals too, which a colleague's import could change after the preview. */
export function getConfirmedOptions({ options, result }: ImportPreview): ImportOptions {
  return { ...options, sheetName: result.sheetName ?? undefined, mapping: result.mapping };
}

export function isFieldMapped(mapping: ImportMapping, field: ImportField): boolean {
  return (mapping[field] ?? []).length > 0;
}
