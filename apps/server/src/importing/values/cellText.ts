import { formatCell } from "../files/sheet";
import type { Cell } from "../files/sheet";

/** What people and export tools write for "no value". As an id, it would merge unrelated sites. */
const EMPTY_MARKER_PATTERN =
  /^([-–—?]+|#?n[/.]?[adv]\.?|null|none|nan|#(ref|value|num|null|name|div\/0)[!?])$/i;
/** `="007"` and `'007` are how exports protect leading zeros from Excel. */
const PROTECTED_TEXT_PATTERN = /^="(.*)"$|^'([\d+].*)$/;

/** Returns the text of `cell` with its line breaks, or `""` if it holds no value. */
export function cleanMultilineText(cell: Cell): string {
  if (cell === "") {
    return "";
  }
  const text = formatCell(cell)
    .replace(/[\u200B\u200E\u200F\u202A-\u202E\uFEFF]/g, "")
    .replace(PROTECTED_TEXT_PATTERN, "$1$2")
    .normalize()
    .trim();
  return EMPTY_MARKER_PATTERN.test(text) ? "" : text;
}

export function cleanText(cell: Cell): string {
  return cleanMultilineText(cell).replace(/\s+/g, " ");
}
