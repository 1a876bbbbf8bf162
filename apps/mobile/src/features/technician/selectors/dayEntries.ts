import { createJobMatcher, isJobClosed } from "@meterway/domain";
import type { DaySections, SectionName, Stop } from "./daySections";

export const DAY_FILTERS = ["all", "open", "closed"] as const;
export type DayFilter = (typeof DAY_FILTERS)[number];

type DayEntry =
  | { kind: "stop"; key: string; stop: Stop }
  | { kind: "heading"; key: Exclude<SectionName, "today">; jobCount: number };

const HEADED_SECTIONS = ["yesterday", "unsent", "tomorrow"] as const;

/** Returns the list's rows: today's stops, then each other section that has a match. */
export function buildDayEntries(
  sections: DaySections,
  filter: DayFilter,
  query: string,
): DayEntry[] {
  const matchesQuery = createJobMatcher(query);
  const listMatches = (stops: Stop[]): DayEntry[] =>
    stops
      .filter(({ job }) => filter === "all" || isJobClosed(job.status) === (filter === "closed"))
      .filter(({ job, site }) => matchesQuery(job, site))
      .map((stop) => ({ kind: "stop", key: stop.job.id, stop }));

  const entries = listMatches(sections.today);
  for (const name of HEADED_SECTIONS) {
    const matches = listMatches(sections[name]);
    if (matches.length > 0) {
      entries.push({ kind: "heading", key: name, jobCount: matches.length }, ...matches);
    }
  }
  return entries;
}
