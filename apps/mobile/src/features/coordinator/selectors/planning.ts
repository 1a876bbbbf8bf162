import {
  comparePlannedOrder,
  getWorkdayKey,
  groupByKey,
  hasAssignment,
  isJobOverdue,
} from "@meterway/domain";
import type { CalendarDate, Job, PlanningJob, User, Workday } from "@meterway/domain";
import { createSelector } from "@reduxjs/toolkit";
import {
  selectJobs,
  selectSiteById,
  selectToday,
  selectUserById,
  selectUsers,
} from "../../../store";
import type { RootState } from "../../../store";

const NO_JOBS: readonly Job[] = [];

const selectJobsByDate = createSelector([selectJobs], (jobs) =>
  groupByKey(jobs, (job) => job.plannedDate),
);

function hasSameJobs(first: readonly Job[], second: readonly Job[]): boolean {
  return first.length === second.length && first.every((job, index) => job === second[index]);
}

/** An unchanged date keeps its array, so that an edit regroups only the dates that it touches. */
const selectDateJobs = createSelector(
  [selectJobsByDate, (_state: RootState, date: CalendarDate) => date],
  (jobsByDate, date) => jobsByDate.get(date) ?? NO_JOBS,
  { memoizeOptions: { resultEqualityCheck: hasSameJobs } },
);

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

/** The number of jobs in `workday`. A technician's load includes the jobs of their crews. */
export function selectWorkdayLoad(state: RootState, workday: Workday): number {
  const crewIds = selectUserById(state, workday.assigneeId)?.crewIds ?? [];
  const jobsByWorkday = selectJobsByWorkday(state, workday.plannedDate);
  return [workday, ...crewIds.map((crewId) => ({ ...workday, crewId }))]
    .map(getWorkdayKey)
    .reduce((sum, key) => sum + (jobsByWorkday.get(key)?.length ?? 0), 0);
}

export const selectOverdueJobs = createSelector(
  [selectJobsByDate, selectToday],
  (jobsByDate, today) =>
    [...jobsByDate].flatMap(([date, jobs]) =>
      date < today ? jobs.filter((job) => isJobOverdue(job, today)) : [],
    ),
);

/** Whether a date has overdue jobs, else any assigned job. Null if it has neither. */
export const selectDateMark = createSelector([selectDateJobs, selectToday], (jobs, today) => {
  if (jobs.some((job) => isJobOverdue(job, today))) {
    return "overdue";
  }
  return jobs.some(hasAssignment) ? "assigned" : null;
});

/** The users who hold jobs on any of `dates` without a crew, by name. */
export function selectIndividualAssignees(
  state: RootState,
  dates: readonly CalendarDate[],
): User[] {
  const userIds = new Set(
    dates
      .flatMap((date) => [...selectJobsByWorkday(state, date).values()])
      .map(([job]) => job.crewId ?? job.assigneeId),
  );
  return selectUsers(state).filter((user) => userIds.has(user.id));
}

/** Pairs each of `jobs` with its site, for the routing functions. */
export function selectPlanningJobs(state: RootState, jobs: readonly Job[]): PlanningJob[] {
  return jobs.flatMap((job) => {
    const site = selectSiteById(state, job.siteId);
    return site ? [{ job, site }] : [];
  });
}
