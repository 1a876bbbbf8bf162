import { addCalendarDays, getAddressKeys, isJobClosed } from "@meterway/domain";
import type { Job, Site } from "@meterway/domain";
import { createSelector, weakMapMemoize } from "@reduxjs/toolkit";
import { shallowEqual } from "react-redux";
import { selectJobs, selectJobSyncState, selectSitesById, selectToday } from "../../../store";
import type { RootState } from "../../../store";
import { selectHasEditedDraft } from "./jobMarks";
import { selectStopsByDate, selectTodayStops } from "./stops";

export interface Stop {
  job: Job;
  site: Site;
  /** Null unless the job is one of today's. */
  stopNumber: number | null;
  /** Whether another listed job is in the same building. */
  isAddressShared: boolean;
}

/** `unsent` holds the jobs with a draft or unsent work that no other section lists. */
export type SectionName = "today" | "yesterday" | "unsent" | "tomorrow";
export type DaySections = Record<SectionName, Stop[]>;

const getBuildingKey = weakMapMemoize((site: Site) => getAddressKeys(site.address).buildingKey);

/** The array keeps its identity while a draft is typed, so that the list behind it stays idle. */
const selectJobsWithUnsentWork = weakMapMemoize(
  (state: RootState) =>
    selectJobs(state).filter(
      ({ id }) => selectHasEditedDraft(state, id) || selectJobSyncState(state, id) !== "synced",
    ),
  { resultEqualityCheck: shallowEqual },
);

function countJobsByBuilding(jobs: Job[], sites: ReadonlyMap<string, Site>): Map<string, number> {
  const counts = new Map<string, number>();
  for (const site of jobs.flatMap((job) => sites.get(job.siteId) ?? [])) {
    const buildingKey = getBuildingKey(site);
    counts.set(buildingKey, (counts.get(buildingKey) ?? 0) + 1);
  }
  return counts;
}

export const selectDaySections = createSelector(
  [
    selectTodayStops,
    (state: RootState) => selectStopsByDate(state, addCalendarDays(selectToday(state), -1)),
    (state: RootState) => selectStopsByDate(state, addCalendarDays(selectToday(state), 1)),
    selectJobsWithUnsentWork,
    selectSitesById,
  ],
  (todayJobs, yesterdayJobs, tomorrowJobs, unsentJobs, sites): DaySections => {
    const overdueJobs = yesterdayJobs.filter((job) => !isJobClosed(job.status));
    const datedJobs = new Set([...todayJobs, ...overdueJobs, ...tomorrowJobs]);
    const otherJobs = unsentJobs.filter((job) => !datedJobs.has(job));
    const jobCounts = countJobsByBuilding([...datedJobs, ...otherJobs], sites);

    const buildStops = (jobs: Job[]): Stop[] =>
      jobs.flatMap((job, index) => {
        const site = sites.get(job.siteId);
        if (!site) {
          return [];
        }
        const stopNumber = jobs === todayJobs ? index + 1 : null;
        return {
          job,
          site,
          stopNumber,
          isAddressShared: jobCounts.get(getBuildingKey(site)) !== 1,
        };
      });

    return {
      today: buildStops(todayJobs),
      yesterday: buildStops(overdueJobs),
      unsent: buildStops(otherJobs),
      tomorrow: buildStops(tomorrowJobs),
    };
  },
);

/** Today's open stops, and those left from yesterday. */
export const selectDueStops = createSelector([selectDaySections], ({ today, yesterday }) =>
  [...today, ...yesterday].filter(({ job }) => !isJobClosed(job.status)),
);

export function selectDueStopInBuilding(state: RootState, site: Site): Stop | undefined {
  return selectDueStops(state).find((stop) => getBuildingKey(stop.site) === getBuildingKey(site));
}
