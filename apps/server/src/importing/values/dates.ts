import { addCalendarDays, calendarDateSchema, IMPORT_DATE_ORDERS } from "@meterway/domain";
import type { CalendarDate, ImportDateOrder } from "@meterway/domain";
import { normalizeLabel } from "../columns/headerNames";
import type { Cell } from "../files/sheet";
import { cleanText } from "./cellText";
import type { Notation } from "./notation";

/** Day 0 of the serial numbers that Excel shows for a date cell with no date format. */
const EXCEL_EPOCH = "1899-12-30";
const TIME_SUFFIX_PATTERN = /(T|,? )\d{1,2}:\d{2}.*$/;

const MONTH_NAMES = Array.from({ length: 12 }, (_, monthIndex) =>
  ["en", "it", "de", "fr"].map((locale) =>
    normalizeLabel(new Date(2000, monthIndex).toLocaleString(locale, { month: "long" })),
  ),
);

type DateParts = [year?: string, month?: string, day?: string];

/** Accepts a name or an abbreviation that fits only one month. */
function findMonthNumber(word: string): string | undefined {
  const prefix = normalizeLabel(word);
  const monthNumbers = MONTH_NAMES.flatMap((names, monthIndex) =>
    names.some((name) => name.startsWith(prefix)) ? [String(monthIndex + 1)] : [],
  );
  return monthNumbers.length === 1 ? monthNumbers[0] : undefined;
}

function splitDate(text: string, dateOrder: ImportDateOrder): DateParts {
  if (/^\d{8}$/.test(text)) {
    return [text.slice(0, 4), text.slice(4, 6), text.slice(6)];
  }
  const numbers = text.match(/\d+/g) ?? [];
  const [first = "", second, third] = numbers;
  const isYearFirst = first.length === 4;
  // A weekday comes before the month, so the month is the last word.
  const monthWord = text.match(/\p{L}{3,}/gu)?.at(-1);
  if (monthWord && numbers.length === 2) {
    const month = findMonthNumber(monthWord);
    return isYearFirst ? [first, month, second] : [second, month, first];
  }
  if (numbers.length !== 3) {
    return [];
  }
  if (isYearFirst) {
    return [first, second, third];
  }
  // No locale writes the month first with points, as in 03.04.2027.
  const isDayFirst = dateOrder === "day_first" || /\d\./.test(text);
  return isDayFirst ? [third, second, first] : [third, first, second];
}

function parseDate(cell: Cell, dateOrder: ImportDateOrder): CalendarDate | null {
  const text = cleanText(cell).replace(TIME_SUFFIX_PATTERN, "");
  const isSerialNumber = /^\d{5}([.,]\d+)?$/.test(text);
  const dateText = isSerialNumber ? addCalendarDays(EXCEL_EPOCH, parseInt(text, 10)) : text;
  const [year = "", month = "", day = ""] = splitDate(dateText, dateOrder);
  const fullYear = year.length === 2 ? `20${year}` : year;
  const date = `${fullYear}-${month.padStart(2, "0")}-${day.padStart(2, "0")}`;
  return calendarDateSchema.safeParse(date).success ? date : null;
}

export const DATE_NOTATION: Notation<ImportDateOrder, CalendarDate> = {
  option: "dateOrder",
  conventions: IMPORT_DATE_ORDERS,
  parseCell: parseDate,
};
