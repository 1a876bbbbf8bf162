import { differenceInBusinessDays } from "date-fns/differenceInBusinessDays";
import { parseISO } from "date-fns/parseISO";
import type { Contract, ContractProgress } from "../records/contract";
import { addCalendarDays } from "../values/dates";
import type { CalendarDate } from "../values/dates";

export type PaceStatus =
  "not_started" | "on_track" | "behind" | "overdue" | "no_end_date" | "complete";

export type JobTotals = Omit<ContractProgress, "contractId">;

export interface ContractPace {
  status: PaceStatus;
  /** Includes failed jobs, which need another visit. */
  remainingJobCount: number;
  /** Whole working days; 0 unless `status` is `behind`. */
  behindDayCount: number;
  /** Jobs per working day, today included, that meet the end date. Null if no rate applies. */
  requiredDailyJobCount: number | null;
}

/** Counts Monday to Friday, from `firstDate` up to but excluding `limitDate`. */
function countWorkingDays(firstDate: CalendarDate, limitDate: CalendarDate): number {
  return Math.max(differenceInBusinessDays(parseISO(limitDate), parseISO(firstDate)), 0);
}

/** Compares the completed jobs with an even spread over the contract's working days. */
export function computeContractPace(
  { startDate, endDate }: Pick<Contract, "startDate" | "endDate">,
  { totalCount, completedCount, failedCount }: JobTotals,
  today: CalendarDate,
): ContractPace {
  const remainingJobCount = totalCount - completedCount;
  const pace = { remainingJobCount, behindDayCount: 0, requiredDailyJobCount: null };
  if (remainingJobCount === 0) {
    return { ...pace, status: totalCount === 0 ? "not_started" : "complete" };
  }
  if (endDate === null) {
    return { ...pace, status: "no_end_date" };
  }
  if (today > endDate) {
    return { ...pace, status: "overdue" };
  }

  const totalDayCount = countWorkingDays(startDate, addCalendarDays(endDate, 1));
  const elapsedDayCount = countWorkingDays(startDate, today);
  const remainingDayCount = Math.max(totalDayCount - elapsedDayCount, 1);
  const requiredDailyJobCount = Math.ceil(remainingJobCount / remainingDayCount);
  const behindDayCount = elapsedDayCount - Math.ceil((totalDayCount * completedCount) / totalCount);
  if (behindDayCount > 0) {
    return { ...pace, status: "behind", behindDayCount, requiredDailyJobCount };
  }
  const hasStarted = completedCount + failedCount > 0;
  return { ...pace, status: hasStarted ? "on_track" : "not_started", requiredDailyJobCount };
}
