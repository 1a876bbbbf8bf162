import type { Job } from "@meterway/domain";
import { createSelector } from "@reduxjs/toolkit";
import { selectDueStops } from "./daySections";

/** The first job in progress, or else the first open one. Yesterday's follow when today's are closed. */
export const selectNextStop = createSelector([selectDueStops], (stops): Job | undefined => {
  const jobs = stops.map(({ job }) => job);
  const firstJob = jobs.at(0);
  const startedJob = jobs.find(
    (job) => job.status === "in_progress" && job.plannedDate === firstJob?.plannedDate,
  );
  return startedJob ?? firstJob;
});
