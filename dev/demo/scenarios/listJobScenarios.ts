import type { JobType } from "@meterway/domain";
import { isWeekend } from "date-fns/isWeekend";
import { parseISO } from "date-fns/parseISO";
import type { Utility } from "../clients";
import type { DemoCalendar } from "../DemoCalendar";
import { getCyclicItem, listIntegers } from "../sequences";
import { CREW_NAMES } from "../staff";
import type { CrewName } from "../staff";
import type { StreetName } from "../town";
import type { JobScenario, VisitScenario } from "./JobScenario";
import { NORTH_CREW_JOBS } from "./northCrewJobs";
import { buildNoAccessVisit, EXCEPTIONAL_VISITS } from "./visits";

const FIRST_DAY_OFFSET = -9;
const LAST_DAY_OFFSET = 7;
const UNASSIGNED_JOB_COUNT = 25;
const UNASSIGNED_STREETS: StreetName[] = ["Kiln Close", "Park Row", "Vine Court", "Weir Walk"];

const CREW_STREETS: Record<CrewName, StreetName[]> = {
  North: ["Birch Road", "Orchard Way", "Chapel Hill", "Beacon Road"],
  Harbour: ["Ferry Lane", "Dock Street", "Anchor Road", "Customs Row"],
  South: ["Meadow Road", "Elm Grove", "Foundry Street", "Station Road"],
  "Old Town": ["Market Street", "Abbey Lane", "Castle Street", "Tanners Row"],
};

const WORK_MIX: [Utility, JobType][] = [
  ["water", "reading"],
  ["water", "reading"],
  ["gas", "replacement"],
  ["power", "inspection"],
  ["water", "reading"],
  ["power", "reading"],
  ["water", "reading"],
  ["gas", "replacement"],
  ["water", "reading"],
  ["water", "repair"],
  ["gas", "reading"],
];

function getWork(index: number): Pick<JobScenario, "utility" | "job"> {
  const [utility, type] = getCyclicItem(WORK_MIX, index);
  return { utility, job: { type } };
}

/** A crew works along one street a day. Each return to a street visits other houses. */
function buildRoute(crewName: CrewName, dayOffset: number, stopCount: number): JobScenario[] {
  const streets = CREW_STREETS[crewName];
  const dayIndex = dayOffset - FIRST_DAY_OFFSET;
  const firstHouseNumber = 1 + Math.floor(dayIndex / streets.length);
  return listIntegers(0, stopCount - 1).map((stopIndex) => ({
    ...getWork(dayIndex * 3 + CREW_NAMES.indexOf(crewName) * 5 + stopIndex),
    street: getCyclicItem(streets, dayIndex),
    houseNumber: firstHouseNumber + stopIndex * 7,
    dayOffset,
    crewName,
    stopIndex,
    hasEarlierVisits: Math.abs(dayOffset) <= 1 && stopIndex % 5 === 0,
  }));
}

/** Yesterday and tomorrow are working days on any weekday. */
function buildRoutes(calendar: DemoCalendar, dayOffsets: number[]): JobScenario[] {
  return dayOffsets
    .filter((offset) => Math.abs(offset) === 1 || !isWeekend(parseISO(calendar.getDate(offset))))
    .flatMap((dayOffset) =>
      CREW_NAMES.flatMap((crewName, crewIndex) =>
        buildRoute(crewName, dayOffset, 5 + (Math.abs(dayOffset + crewIndex) % 4)),
      ),
    );
}

/** Approved, apart from a few overdue gas jobs. */
function buildEarlierJobs(calendar: DemoCalendar): JobScenario[] {
  return buildRoutes(calendar, listIntegers(FIRST_DAY_OFFSET, -2)).map((scenario) => {
    const isOverdue = scenario.utility === "gas" && scenario.stopIndex >= 5;
    return isOverdue ? scenario : { ...scenario, visit: {}, isApproved: true };
  });
}

/** All await review, and every second one is exceptional. */
function buildYesterdayJobs(calendar: DemoCalendar): JobScenario[] {
  const visits = EXCEPTIONAL_VISITS.flatMap((visit) => [{}, visit]);
  return buildRoutes(calendar, [-1]).map((scenario, index) => ({
    ...scenario,
    site: { precision: "exact" },
    visit: getCyclicItem(visits, index),
  }));
}

/** The first stops have `visits`, and the next one is in progress. */
function buildTodayRoute(
  crewName: CrewName,
  stopCount: number,
  visits: VisitScenario[],
): JobScenario[] {
  return buildRoute(crewName, 0, stopCount).map((scenario, index) => ({
    ...scenario,
    visit: visits[index],
    isStarted: index === visits.length,
  }));
}

function buildUnassignedJob(index: number): JobScenario {
  const hasNoCoordinates = index % 9 === 5;
  return {
    ...getWork(index),
    street: getCyclicItem(UNASSIGNED_STREETS, Math.floor(index / 7)),
    houseNumber: 3 + (index % 7) * 5,
    dayOffset: 0,
    crewName: null,
    stopIndex: index,
    site: hasNoCoordinates ? { lat: null, lng: null, precision: "approximate" } : {},
  };
}

export function listJobScenarios(calendar: DemoCalendar): JobScenario[] {
  const refusedVisit = buildNoAccessVisit("refused", "The tenant wants a letter from the client.");
  return [
    ...buildEarlierJobs(calendar),
    ...buildYesterdayJobs(calendar),
    ...NORTH_CREW_JOBS,
    ...buildTodayRoute("Harbour", 9, [{}, { isDuplicated: true }]),
    ...buildTodayRoute("South", 11, [refusedVisit, {}, {}, {}, {}, {}, {}, {}]),
    ...buildTodayRoute("Old Town", 10, [{}, {}, { reassignedTo: "South" }, {}]),
    ...buildRoutes(calendar, listIntegers(1, LAST_DAY_OFFSET)),
    ...listIntegers(0, UNASSIGNED_JOB_COUNT - 1).map(buildUnassignedJob),
  ];
}
