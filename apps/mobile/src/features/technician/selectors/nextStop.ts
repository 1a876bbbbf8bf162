import { isJobClosed } from "@meterway/domain";
import type { Job, Site } from "@meterway/domain";
import { createSelector } from "@reduxjs/toolkit";
import type { RootState } from "../../../store";
import { selectDueStopInBuilding, selectDueStops } from "./daySections";
import { selectTodayStops } from "./stops";

/** The first job in progress, or else the first open one. Yesterday's follow when today's are closed. */
export const selectNextStop = createSelector([selectDueStops], (stops): Job | undefined => {
  const jobs = stops.map(({ job }) => job);
  const firstJob = jobs.at(0);
  const startedJob = jobs.find(
    (job) => job.status === "in_progress" && job.plannedDate === firstJob?.plannedDate,
  );
  return startedJob ?? firstJob;
});

/** Finishes the building, then continues today's route. Skipped stops come last. */
export function selectStopAfter(state: RootState, closedJob: Job, site: Site): Job | undefined {
  const todayJobs = selectTodayStops(state);
  const laterJobs = todayJobs.slice(todayJobs.findIndex(({ id }) => id === closedJob.id) + 1);
  return (
    selectDueStopInBuilding(state, site)?.job ??
    laterJobs.find((job) => !isJobClosed(job.status)) ??
    selectNextStop(state)
  );
}
