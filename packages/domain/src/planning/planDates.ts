import { getISODay } from "date-fns/getISODay";
import { parseISO } from "date-fns/parseISO";
import { addCalendarDays, countDaysInRange, getWeekStart } from "../values/dates";
import type { CalendarDate, DateRange } from "../values/dates";

export const DAYS_PER_WEEK = 7;
/** The longest date range of one automatic plan. */
export const MAX_PLAN_DAY_COUNT = 92;

function listDates(firstDate: CalendarDate, dayCount: number): CalendarDate[] {
  return Array.from({ length: dayCount }, (_, index) => addCalendarDays(firstDate, index));
}

/** Returns Monday to Sunday of the week that contains `date`. */
export function listWeekDates(date: CalendarDate): CalendarDate[] {
  return listDates(getWeekStart(date), DAYS_PER_WEEK);
}

/** Returns the dates of `range` that fall on `weekdays`, where 1 is Monday and 7 is Sunday. */
export function listPlanDates(range: DateRange, weekdays: readonly number[]): CalendarDate[] {
  return listDates(range.from, countDaysInRange(range)).filter((date) =>
    weekdays.includes(getISODay(parseISO(date))),
  );
}
