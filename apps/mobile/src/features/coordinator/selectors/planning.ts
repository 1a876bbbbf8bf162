import {
  comparePlannedOrder,
  getWorkdayKey,
  groupByKey,
  hasAssignment,
  isJobOverdue,
} from "@meterway/domain";
import type { CalendarDate, Job, Workday } from "@meterway/domain";
import { createSelector } from "@reduxjs/toolkit";
import { selectJobs, selectToday, selectUsers } from "../../../store";
import type { RootState } from "../../../store";

const NO_JOBS: readonly Job[] = [];

export const selectActiveTechnicians = createSelector([selectUsers], (users) =>
  users.filter((user) => user.role === "technician" && user.active),
);

const selectJobsByDate = createSelector([selectJobs], (jobs) =>
  groupByKey(jobs, (job) => job.plannedDate),
);

function selectDateJobs(state: RootState, date: CalendarDate): readonly Job[] {
  return selectJobsByDate(state).get(date) ?? NO_JOBS;
}

const selectJobsByWorkday = createSelector([selectDateJobs], (jobs) =>
  groupByKey(jobs.filter(hasAssignment), getWorkdayKey),
);

/** In planned order. Only the workdays that are asked for are sorted. */
export const selectWorkdayJobs = createSelector(
  [
    (state: RootState, workday: Workday) =>
      selectJobsByWorkday(state, workday.plannedDate).get(getWorkdayKey(workday)) ?? NO_JOBS,
  ],
  (jobs) => [...jobs].sort(comparePlannedOrder),
);

export const selectOverdueJobs = createSelector([selectJobs, selectToday], (jobs, today) =>
  jobs.filter((job) => isJobOverdue(job, today)),
);
