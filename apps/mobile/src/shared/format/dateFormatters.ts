import { TZDate } from "@date-fns/tz";
import type { CalendarDate } from "@meterway/domain";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { format } from "date-fns/format";
import { de } from "date-fns/locale/de";
import { enGB } from "date-fns/locale/en-GB";
import { it } from "date-fns/locale/it";
import { parseISO } from "date-fns/parseISO";
import type { TFunction } from "i18next";
import type { Language } from "../i18n";

const DATE_LOCALES = { en: enGB, it, de };

const DEFAULT_PATTERNS = {
  /** Friday 8 January */
  weekdayDayMonth: "EEEE d MMMM",
  /** Fri 8 Jan */
  weekdayDayMonthShort: "EEE d MMM",
  /** Friday 8 January 2027 */
  full: "EEEE d MMMM yyyy",
  /** 9 October */
  dayMonth: "d MMMM",
  /** 4 Jan 2027 */
  dayMonthYear: "d MMM yyyy",
  /** January 2027 */
  monthYear: "LLLL yyyy",
  /** Jan */
  monthShort: "LLL",
  /** 2027 */
  year: "yyyy",
  /** Friday */
  weekday: "cccc",
  /** Fri */
  weekdayShort: "ccc",
  /** 8 */
  day: "d",
};

type DateStyle = keyof typeof DEFAULT_PATTERNS;

const DATE_PATTERNS: Record<Language, Record<DateStyle, string>> = {
  en: DEFAULT_PATTERNS,
  it: DEFAULT_PATTERNS,
  de: {
    ...DEFAULT_PATTERNS,
    // The no-break space keeps "8." with its month when a header wraps.
    weekdayDayMonth: "EEEE, d.\u00a0MMMM",
    weekdayDayMonthShort: "EEE, d. MMM",
    full: "EEEE, d. MMMM yyyy",
    dayMonth: "d. MMMM",
    dayMonthYear: "d. MMM yyyy",
  },
};

/** A `Date`, an ISO timestamp or epoch milliseconds. */
type Instant = Date | string | number;

export interface DateFormatters {
  /** `style` defaults to `dayMonthYear`. */
  formatDate: (date: CalendarDate, style?: DateStyle) => string;
  /** The day of `instant` in the company's time zone. */
  formatInstantDate: (instant: Instant, style?: DateStyle) => string;
  /** 7:32 */
  formatTime: (instant: Instant) => string;
  /** 4 Jan 2027, 7:32 */
  formatTimestamp: (instant: Instant, style?: DateStyle) => string;
  /** 4 min ago */
  formatAge: (instant: Instant, now: Instant) => string;
}

export function createDateFormatters(
  language: Language,
  timeZone: string | undefined,
  t: TFunction,
): DateFormatters {
  function formatDay(date: Date, style: DateStyle = "dayMonthYear"): string {
    return format(date, DATE_PATTERNS[language][style], { locale: DATE_LOCALES[language] });
  }

  function toZonedDate(instant: Instant): Date {
    return timeZone ? new TZDate(new Date(instant), timeZone) : new Date(instant);
  }

  function formatTime(instant: Instant): string {
    return format(toZonedDate(instant), "H:mm");
  }

  function formatAge(instant: Instant, now: Instant): string {
    const minuteCount = differenceInMinutes(now, instant);
    const hourCount = Math.floor(minuteCount / 60);
    if (minuteCount < 1) {
      return t("age.now");
    }
    if (hourCount < 1) {
      return t("age.minutes", { minuteCount });
    }
    return hourCount < 24
      ? t("age.hours", { hourCount })
      : t("age.days", { count: Math.floor(hourCount / 24) });
  }

  return {
    formatDate: (date, style) => formatDay(parseISO(date), style),
    formatInstantDate: (instant, style) => formatDay(toZonedDate(instant), style),
    formatTime,
    formatTimestamp: (instant, style) =>
      `${formatDay(toZonedDate(instant), style)}, ${formatTime(instant)}`,
    formatAge,
  };
}
