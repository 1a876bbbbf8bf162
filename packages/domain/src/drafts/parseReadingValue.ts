import { readingValueSchema } from "../records/reading";

type ParsedReadingValue =
  { status: "valid"; value: number } | { status: "blank" | "invalid" | "out_of_range" };

const UNGROUPED_PATTERN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
const POINT_GROUPED_PATTERN = /^-?\d{1,3}(\.\d{3})+,\d*$/;
const COMMA_GROUPED_PATTERN = /^-?\d{1,3}(,\d{3})+\.\d*$/;

function parseNumber(text: string): number | null {
  if (UNGROUPED_PATTERN.test(text)) {
    return Number(text.replace(",", "."));
  }
  if (POINT_GROUPED_PATTERN.test(text)) {
    return Number(text.replace(/\./g, "").replace(",", "."));
  }
  return COMMA_GROUPED_PATTERN.test(text) ? Number(text.replace(/,/g, "")) : null;
}

/**
 * Parses a typed reading, whatever the phone's language. A single comma or point is a decimal
 * mark, because the numeric keypad has no grouping key. Spaces are ignored.
 */
export function parseReadingValue(valueText: string): ParsedReadingValue {
  const text = valueText.replace(/\s/g, "");
  if (text === "") {
    return { status: "blank" };
  }
  const value = parseNumber(text);
  if (value === null) {
    return { status: "invalid" };
  }
  return readingValueSchema.safeParse(value).success
    ? { status: "valid", value }
    : { status: "out_of_range" };
}
