import { needsAssignment } from "@meterway/domain";
import { createSelector } from "@reduxjs/toolkit";
import { selectJobs, selectSitesById } from "../../../store";
import { createAddressSorter } from "./planningSort";

export type { JobEntry } from "./planningSort";

const selectUnassignedJobs = createSelector([selectJobs], (jobs) => jobs.filter(needsAssignment));

/** Every job with its site, by address. */
export const selectJobEntries = createSelector(
  [selectJobs, selectSitesById],
  createAddressSorter(),
);

/** The open jobs that have no crew or technician, whatever their date, by address. */
export const selectUnassignedEntries = createSelector(
  [selectUnassignedJobs, selectSitesById],
  createAddressSorter(),
);
