import { isJobClosed } from "@meterway/domain";
import type { Job } from "@meterway/domain";
import { createSelector } from "@reduxjs/toolkit";
import { selectTodayStops } from "./stops";

/** Today's first job in progress, or else its first open job. */
export const selectNextStop = createSelector(
  [selectTodayStops],
  (jobs): Job | undefined =>
    jobs.find((job) => job.status === "in_progress") ??
    jobs.find((job) => !isJobClosed(job.status)),
);
