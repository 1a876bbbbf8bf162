import { parseISO } from "date-fns/parseISO";
import { startOfMonth } from "date-fns/startOfMonth";
import { addCalendarDays, getWeekStart, toCalendarDate } from "../values/dates";
import type { CalendarDate, DateRange } from "../values/dates";

export const EXPORT_PRESETS = ["this_week", "this_month", "last_month"] as const;

type ExportPreset = (typeof EXPORT_PRESETS)[number];

function getMonthStart(date: CalendarDate): CalendarDate {
  return toCalendarDate(startOfMonth(parseISO(date)));
}

export function getExportPresetRange(preset: ExportPreset, today: CalendarDate): DateRange {
  switch (preset) {
    case "this_week":
      return { from: getWeekStart(today), to: today };
    case "this_month":
      return { from: getMonthStart(today), to: today };
    case "last_month": {
      const to = addCalendarDays(getMonthStart(today), -1);
      return { from: getMonthStart(to), to };
    }
  }
}
