import { buildCrew, buildJob, buildSite, buildUser } from "../../../../../../test/support/builders";
import { filterMapJobs, NO_MAP_FILTERS } from "./mapFilters";
import type { MapFilters } from "./mapFilters";

const WEDNESDAY = "2026-03-11";
const site = buildSite({ lat: 45, lng: 9 });
const crew = buildCrew();
const technician = buildUser({ crewIds: [crew.id] });

it.each<[string, Partial<MapFilters>, object, number]>([
  ["this week's Sunday", { dates: "week" }, { plannedDate: "2026-03-15" }, 1],
  ["next week's Monday", { dates: "week" }, { plannedDate: "2026-03-16" }, 0],
  ["another day", { dates: "today" }, { plannedDate: "2026-03-12" }, 0],
  ["the chosen status", { status: "failed" }, { status: "failed" }, 1],
  ["another status", { status: "failed" }, { status: "planned" }, 0],
  ["the technician's crew", { assignedTo: technician.id }, { crewId: crew.id }, 1],
  ["another crew", { assignedTo: crew.id }, { crewId: buildCrew().id }, 0],
])("filters a job of %s", (_case, filters, fields, expectedCount) => {
  const records = {
    jobs: [buildJob({ siteId: site.id, ...fields })],
    sites: new Map([[site.id, site]]),
    users: new Map([[technician.id, technician]]),
    today: WEDNESDAY,
  };

  expect(filterMapJobs(records, { ...NO_MAP_FILTERS, ...filters }).pins).toHaveLength(
    expectedCount,
  );
});
