import { addCalendarDays, getWeekStart, toCalendarDate, type CalendarDate } from "@meterway/domain";
import { addMonths } from "date-fns/addMonths";
import { parseISO } from "date-fns/parseISO";
import { startOfMonth } from "date-fns/startOfMonth";

/** Every month gets six rows, so that the month buttons do not move between presses. */
const WEEK_COUNT = 6;
const DAYS_PER_WEEK = 7;

/** Returns the first day of the month that is `monthOffset` months after that of `date`. */
export function getMonthStart(date: CalendarDate, monthOffset = 0): CalendarDate {
  return toCalendarDate(addMonths(startOfMonth(parseISO(date)), monthOffset));
}

/** Returns the weeks, Monday first, that cover the month of `date`. */
export function buildMonthGrid(date: CalendarDate): CalendarDate[][] {
  const firstMonday = getWeekStart(getMonthStart(date));
  return Array.from({ length: WEEK_COUNT }, (_week, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_day, dayIndex) =>
      addCalendarDays(firstMonday, weekIndex * DAYS_PER_WEEK + dayIndex),
    ),
  );
}
