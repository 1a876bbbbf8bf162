import { tz } from "@date-fns/tz";
import { canApproveJob, groupByKey, isJobCompleted, needsAssignment } from "@meterway/domain";
import type { CalendarDate, Job, JobTotals } from "@meterway/domain";
import { createSelector } from "@reduxjs/toolkit";
import { parseISO } from "date-fns/parseISO";
import {
  selectCompany,
  selectContractProgress,
  selectContracts,
  selectJobs,
  selectReportsById,
  selectToday,
} from "../../../store";
import type { RootState } from "../../../store";

interface DailyCounts {
  doneTodayCount: number;
  toReviewCount: number;
  failedTodayCount: number;
}

function getDayStartMs(date: CalendarDate, timeZone: string): number {
  return parseISO(date, { in: tz(timeZone) }).getTime();
}

/** Open contracts, then closed ones, each by code. */
export const selectContractsOpenFirst = createSelector([selectContracts], (contracts) => [
  ...contracts.filter(({ status }) => status === "open"),
  ...contracts.filter(({ status }) => status === "closed"),
]);

export const selectDailyCounts = createSelector(
  [selectJobs, selectReportsById, selectToday, selectCompany],
  (jobs, reports, today, { timeZone }): DailyCounts => {
    const dayStartMs = getDayStartMs(today, timeZone);
    const jobsClosedToday = jobs.filter((job) => {
      const report = job.reportId === null ? undefined : reports.get(job.reportId);
      return report !== undefined && Date.parse(report.closedAt) >= dayStartMs;
    });
    return {
      doneTodayCount: jobsClosedToday.filter(({ status }) => isJobCompleted(status)).length,
      toReviewCount: jobs.filter(({ status }) => canApproveJob(status)).length,
      failedTodayCount: jobsClosedToday.filter(({ status }) => status === "failed").length,
    };
  },
);

const selectJobsByContractId = createSelector([selectJobs], (jobs) =>
  groupByKey(jobs, (job) => job.contractId),
);

function selectStoredJobs(state: RootState, contractId: string): Job[] | undefined {
  return selectJobsByContractId(state).get(contractId);
}

/** The server's totals. Jobs created offline can raise `totalCount` before the server has them. */
export const selectJobTotals = createSelector(
  [
    selectContractProgress,
    (state: RootState, contractId: string) => selectStoredJobs(state, contractId)?.length ?? 0,
  ],
  (progress, storedJobCount): JobTotals => ({
    totalCount: Math.max(progress?.totalCount ?? 0, storedJobCount),
    completedCount: progress?.completedCount ?? 0,
    failedCount: progress?.failedCount ?? 0,
  }),
);

export const selectUnassignedJobCount = createSelector(
  [selectStoredJobs],
  (jobs) => jobs?.filter(needsAssignment).length ?? 0,
);
