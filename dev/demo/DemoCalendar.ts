import { TZDate } from "@date-fns/tz";
import { toCalendarDate } from "@meterway/domain";
import type { CalendarDate } from "@meterway/domain";
import { addDays } from "date-fns/addDays";
import { millisecondsInMinute } from "date-fns/constants";
import { startOfDay } from "date-fns/startOfDay";

/** A time relative to the day of seeding, whose `dayOffset` is 0. */
export interface DemoTime {
  dayOffset: number;
  minuteOfDay: number;
}

export const COMPANY_CREATION_TIME: DemoTime = { dayOffset: -400, minuteOfDay: 12 * 60 };

/** Every event of today happens before this minute. */
const LAST_EVENT_MINUTE = 11 * 60;

export class DemoCalendar {
  private readonly now: TZDate;

  constructor(now: Date, timeZone: string) {
    this.now = new TZDate(now, timeZone);
  }

  getDate(dayOffset: number): CalendarDate {
    return toCalendarDate(addDays(this.now, dayOffset));
  }

  /** Before `LAST_EVENT_MINUTE`, today's times are scaled down so that none is in the future. */
  getTimestamp({ dayOffset, minuteOfDay }: DemoTime): string {
    const dayStartMs = startOfDay(addDays(this.now, dayOffset)).getTime();
    const elapsedMs = this.now.getTime() - dayStartMs;
    const minuteDurationMs = Math.min(millisecondsInMinute, elapsedMs / LAST_EVENT_MINUTE);
    return new Date(dayStartMs + minuteOfDay * minuteDurationMs).toISOString();
  }
}
