import { addCalendarDays, getWeekStart, hasCoordinates, isDateInRange } from "@meterway/domain";
import type {
  CalendarDate,
  Coordinates,
  DateRange,
  Job,
  JobStatus,
  Site,
  User,
} from "@meterway/domain";
import { createAssigneeMatcher } from "./assigneeFilter";

export const DATE_PRESETS = ["today", "tomorrow", "week", "all"] as const;
type DatePreset = (typeof DATE_PRESETS)[number];

/** A null filter matches every job. */
export interface MapFilters {
  dates: DatePreset | DateRange;
  /** The id of a crew or of a technician. */
  assignedTo: string | null;
  status: JobStatus | null;
}

export interface MapEntry {
  job: Job;
  site: Site;
}

export interface MapPin extends MapEntry {
  site: Site & Coordinates;
}

export interface MapJobs {
  pins: MapPin[];
  /** The jobs whose site has no coordinates. */
  unmappedEntries: MapEntry[];
}

interface MapRecords {
  jobs: readonly Job[];
  sites: ReadonlyMap<string, Site>;
  users: ReadonlyMap<string, User>;
  today: CalendarDate;
}

export const NO_MAP_FILTERS: MapFilters = { dates: "all", assignedTo: null, status: null };
export const DEFAULT_MAP_FILTERS: MapFilters = { ...NO_MAP_FILTERS, dates: "today" };

function getDateRange(dates: MapFilters["dates"], today: CalendarDate): DateRange | null {
  switch (dates) {
    case "today":
      return { from: today, to: today };
    case "tomorrow":
      return { from: addCalendarDays(today, 1), to: addCalendarDays(today, 1) };
    case "week":
      return { from: getWeekStart(today), to: addCalendarDays(getWeekStart(today), 6) };
    case "all":
      return null;
    default:
      return dates;
  }
}

export function filterMapJobs(
  { jobs, sites, users, today }: MapRecords,
  { dates, assignedTo, status }: MapFilters,
): MapJobs {
  const dateRange = getDateRange(dates, today);
  const matchesAssignee = createAssigneeMatcher(assignedTo, users);
  const matchingJobs = jobs.filter(
    (job) =>
      (!dateRange || isDateInRange(job.plannedDate, dateRange)) &&
      matchesAssignee(job) &&
      (!status || job.status === status),
  );

  const mapJobs: MapJobs = { pins: [], unmappedEntries: [] };
  matchingJobs.forEach((job) => {
    const site = sites.get(job.siteId);
    if (site && hasCoordinates(site)) {
      mapJobs.pins.push({ job, site });
    } else if (site) {
      mapJobs.unmappedEntries.push({ job, site });
    }
  });
  return mapJobs;
}
