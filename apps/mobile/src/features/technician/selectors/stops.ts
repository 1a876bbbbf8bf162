import { isJobClosed, isJobCompleted } from "@meterway/domain";
import type { Job } from "@meterway/domain";
import { createSelector } from "@reduxjs/toolkit";
import { selectOwnJobsByDate, selectToday } from "../../../store";
import type { RootState } from "../../../store";

interface DayProgress {
  totalCount: number;
  closedCount: number;
  completedCount: number;
}

/** A date's jobs in planned order, without those that the office took away. */
export const selectStopsByDate = createSelector(
  [selectOwnJobsByDate, (state: RootState) => state.tables.removedJob],
  (jobs, removedJobs) => jobs.filter((job) => !removedJobs.has(job.id)),
);

export function selectTodayStops(state: RootState): Job[] {
  return selectStopsByDate(state, selectToday(state));
}

export const selectDayProgress = createSelector([selectTodayStops], (jobs): DayProgress => ({
  totalCount: jobs.length,
  closedCount: jobs.filter((job) => isJobClosed(job.status)).length,
  completedCount: jobs.filter((job) => isJobCompleted(job.status)).length,
}));
