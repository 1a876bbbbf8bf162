import { TZDate } from "@date-fns/tz";
import { addDays } from "date-fns/addDays";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";
import { startOfISOWeek } from "date-fns/startOfISOWeek";

/** A day with no time zone, as `YYYY-MM-DD`. Such strings compare correctly with `<`. */
export type CalendarDate = string;

/** Both ends are inclusive. */
export interface DateRange {
  from: CalendarDate;
  to: CalendarDate;
}

export function toCalendarDate(localDate: Date): CalendarDate {
  return formatISO(localDate, { representation: "date" });
}

/** Returns the day on which `instant` falls in `timeZone`. */
export function getCalendarDate(instant: Date | string | number, timeZone: string): CalendarDate {
  return toCalendarDate(new TZDate(new Date(instant), timeZone));
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(parseISO(date), dayCount));
}

/** Returns the Monday of the week that contains `date`. */
export function getWeekStart(date: CalendarDate): CalendarDate {
  return toCalendarDate(startOfISOWeek(parseISO(date)));
}

export function countDaysInRange(range: DateRange): number {
  return differenceInCalendarDays(parseISO(range.to), parseISO(range.from)) + 1;
}

export function isDateInRange(date: CalendarDate, range: DateRange): boolean {
  return range.from <= date && date <= range.to;
}
