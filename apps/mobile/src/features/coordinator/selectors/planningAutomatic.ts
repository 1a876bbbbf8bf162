import { getWorkdayKey, hasAssignment, needsAssignment } from "@meterway/domain";
import type { AutomaticPlan, AutomaticPlanRequest } from "@meterway/domain";
import { createSelector } from "@reduxjs/toolkit";
import { selectJobById, selectJobs } from "../../../store";
import type { RootState } from "../../../store";
import { selectOpenContracts } from "./company";
import { selectPlanningJobs } from "./planning";

export interface PlanOptions extends Pick<
  AutomaticPlanRequest,
  "crewIds" | "dates" | "jobsPerDay"
> {
  /** Null plans the jobs of every open contract. */
  contractId: string | null;
}

/** The unassigned jobs of open contracts, or of one of them. */
export const selectPlannableJobs = createSelector(
  [selectJobs, selectOpenContracts, (_state: RootState, contractId: string | null) => contractId],
  (jobs, contracts, contractId) => {
    const contractIds = new Set(
      contracts.map(({ id }) => id).filter((id) => contractId === null || id === contractId),
    );
    return jobs.filter((job) => needsAssignment(job) && contractIds.has(job.contractId));
  },
);

export function selectPlanRequest(
  state: RootState,
  { contractId, ...options }: PlanOptions,
): AutomaticPlanRequest {
  return {
    ...options,
    unassignedJobs: selectPlanningJobs(state, selectPlannableJobs(state, contractId)),
    plannedJobs: selectPlanningJobs(state, selectJobs(state).filter(hasAssignment)),
  };
}

/** Whether a job of `plan` was moved or deleted after the plan was computed. */
export function selectIsPlanOutdated(state: RootState, plan: AutomaticPlan): boolean {
  return plan.days.some((day) =>
    day.jobs.some(({ job }) => {
      const currentJob = selectJobById(state, job.id);
      return !currentJob || getWorkdayKey(currentJob) !== getWorkdayKey(job);
    }),
  );
}
