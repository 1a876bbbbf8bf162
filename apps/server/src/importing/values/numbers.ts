import { IMPORT_DECIMAL_SEPARATORS } from "@meterway/domain";
import type { ImportDecimalSeparator } from "@meterway/domain";
import { getCellNumber } from "../files/sheet";
import type { Cell } from "../files/sheet";
import { cleanText } from "./cellText";
import type { Notation } from "./notation";

/** Each captures the sign, the integer part with optional groups of three, and the fraction. */
const NUMBER_PATTERNS: Record<ImportDecimalSeparator, RegExp> = {
  point: /^([+-]?)(\d*|[1-9]\d{0,2}(?:[, '’]\d{3})+)(?:\.(\d+))?$/,
  comma: /^([+-]?)(\d*|[1-9]\d{0,2}(?:[. '’]\d{3})+)(?:,(\d+))?$/,
};

function parseNumber(cell: Cell, decimalSeparator: ImportDecimalSeparator): number | null {
  const cellNumber = getCellNumber(cell);
  if (cellNumber !== undefined) {
    return cellNumber;
  }
  const [, sign = "", integer = "", fraction = ""] =
    NUMBER_PATTERNS[decimalSeparator].exec(cleanText(cell)) ?? [];
  return integer || fraction ? Number(`${sign}${integer.replace(/\D/g, "")}.${fraction}`) : null;
}

export const NUMBER_NOTATION: Notation<ImportDecimalSeparator, number> = {
  option: "decimalSeparator",
  conventions: IMPORT_DECIMAL_SEPARATORS,
  parseCell: parseNumber,
};

/** Degrees never reach 1,000, so a point or a comma in them is always the decimal separator. */
export function parseDegrees(cell: Cell): number | undefined {
  const cellNumber = getCellNumber(cell);
  if (cellNumber !== undefined) {
    return cellNumber;
  }
  const match = /^(?:\+|([-−]))?(\d+(?:[.,]\d+)?) ?°? ?(?:[NE]|([SW]))?$/i.exec(cleanText(cell));
  if (!match) {
    return undefined;
  }
  const [, minusSign, digits = "", negativeHemisphere] = match;
  const degrees = Number(digits.replace(",", "."));
  return minusSign || negativeHemisphere ? -degrees : degrees;
}
