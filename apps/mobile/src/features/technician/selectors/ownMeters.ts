import { comparePlannedOrder } from "@meterway/domain";
import type { Job, Site } from "@meterway/domain";
import { createSelector } from "@reduxjs/toolkit";
import { selectOwnJobs, selectSitesById, selectToday } from "../../../store";

export interface OwnMeter {
  job: Job;
  site: Site;
}

/** The technician's jobs with their sites, today's first. */
export const selectOwnMeters = createSelector(
  [selectOwnJobs, selectSitesById, selectToday],
  (jobs, sites, today): OwnMeter[] =>
    [...jobs]
      .sort(
        (first, second) =>
          Number(second.plannedDate === today) - Number(first.plannedDate === today) ||
          comparePlannedOrder(first, second),
      )
      .flatMap((job) => {
        const site = sites.get(job.siteId);
        return site ? [{ job, site }] : [];
      }),
);

export const selectOwnSerials = createSelector([selectOwnMeters], (meters) =>
  meters.flatMap(({ site }) => site.meterSerial ?? []),
);
