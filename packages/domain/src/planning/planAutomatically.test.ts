import fc from "fast-check";
import { buildPlanningJob, listAddresses } from "../../../../test/support/planningBuilders";
import { planAutomatically } from "./planAutomatically";
import type { AutomaticPlan, AutomaticPlanRequest } from "./planAutomatically";

const MONDAY = "2026-03-16";
const TUESDAY = "2026-03-17";

/** Unassigned jobs at house numbers 1 to `count`, 10 m apart. */
function buildStreet(street: string, northKm: number | null, count: number) {
  return Array.from({ length: count }, (_, index) =>
    buildPlanningJob(`${street} ${index + 1}`, northKm === null ? null : northKm + index / 100, {
      status: "unassigned",
    }),
  );
}

function buildMondayJob(crewId: string, address: string, northKm: number | null) {
  return buildPlanningJob(address, northKm, { crewId, plannedDate: MONDAY });
}

function createPlan(overrides: Partial<AutomaticPlanRequest>) {
  return planAutomatically({
    unassignedJobs: [],
    plannedJobs: [],
    crewIds: ["a", "b"],
    dates: [MONDAY],
    jobsPerDay: 3,
    ...overrides,
  });
}

function listAddedCounts(plan: AutomaticPlan) {
  return plan.days.map((day) => day.addedCount);
}

/** The distinct street names of each day, joined by "+". */
function listStreets(plan: AutomaticPlan) {
  return plan.days.map((day) =>
    [...new Set(listAddresses(day.jobs).map((address) => address.split(" ")[0]))].join("+"),
  );
}

describe("planAutomatically", () => {
  it("keeps the listed order of the meters at one address", () => {
    const unassignedJobs = [3, 1, 2].map((order) =>
      buildPlanningJob("Elm 1", 0, { status: "unassigned", order }),
    );
    const plan = createPlan({ unassignedJobs, crewIds: ["a"] });
    expect(plan.days[0]?.jobs.map(({ job }) => job.order)).toEqual([1, 2, 3]);
  });

  it("gives nearby jobs to one crew", () => {
    const plan = createPlan({
      unassignedJobs: [...buildStreet("Elm", 0, 3), ...buildStreet("Oak", 9, 3)],
    });
    expect(listStreets(plan).sort()).toEqual(["Elm", "Oak"]);
  });

  it("fills earlier dates first", () => {
    const plan = createPlan({ unassignedJobs: buildStreet("Elm", 0, 6), dates: [TUESDAY, MONDAY] });
    const filledDays = plan.days.filter((day) => day.addedCount > 0);
    expect(filledDays.map((day) => day.plannedDate)).toEqual([MONDAY, MONDAY]);
  });

  it("shares a partial date evenly", () => {
    const plan = createPlan({
      unassignedJobs: buildStreet("Elm", 0, 10),
      dates: [MONDAY, TUESDAY],
    });
    expect(listAddedCounts(plan)).toEqual([3, 3, 2, 2]);
  });

  it("counts planned jobs against the capacity", () => {
    const plannedJobs = [buildMondayJob("a", "Elm 90", 1)];
    expect(
      listAddedCounts(createPlan({ unassignedJobs: buildStreet("Elm", 0, 9), plannedJobs })),
    ).toEqual([2, 3]);
  });

  it.each([
    ["coordinates", 0, 9],
    ["street", null, null],
  ])("adds jobs to the crew that is already nearby, by %s", (_, elmKm, oakKm) => {
    const plan = createPlan({
      unassignedJobs: [...buildStreet("Elm", elmKm, 2), ...buildStreet("Oak", oakKm, 2)],
      plannedJobs: [buildMondayJob("a", "Oak 90", oakKm), buildMondayJob("b", "Elm 90", elmKm)],
    });
    expect(listStreets(plan)).toEqual(["Oak", "Elm"]);
  });

  it("changes only the order of a planned job", () => {
    const planned = buildMondayJob("a", "Elm 90", 1);
    const plan = createPlan({ unassignedJobs: buildStreet("Elm", 0, 5), plannedJobs: [planned] });
    const mutation = plan.mutations.find(({ entityId }) => entityId === planned.job.id);
    expect(mutation?.payload).toEqual({ order: expect.any(Number) });
  });

  it("groups jobs with no coordinates by street", () => {
    const plan = createPlan({
      unassignedJobs: [...buildStreet("Oak", null, 3), ...buildStreet("Elm", null, 3)],
    });
    expect(listStreets(plan)).toEqual(["Elm", "Oak"]);
  });

  it("groups a job with no coordinates with the located jobs of its street", () => {
    const plan = createPlan({
      unassignedJobs: [
        ...buildStreet("Elm", 0, 2),
        buildPlanningJob("Elm 90", null),
        ...buildStreet("Oak", 9, 3),
      ],
    });
    expect(listStreets(plan).sort()).toEqual(["Elm", "Oak"]);
  });

  it("leaves the most remote jobs over when the capacity is full", () => {
    const plan = createPlan({
      unassignedJobs: [...buildStreet("Oak", 9, 1), ...buildStreet("Elm", 0, 6)],
    });
    expect(listAddresses(plan.remainingJobs)).toEqual(["Oak 1"]);
  });

  it("orders each day", () => {
    const plan = createPlan({ unassignedJobs: buildStreet("Elm", 0, 20), jobsPerDay: 10 });
    expect(plan.days.map((day) => day.distanceM)).toEqual([90, 90]);
  });

  it("returns mutations that match the preview", () => {
    const plan = createPlan({ unassignedJobs: buildStreet("Elm", 0, 8), dates: [MONDAY, TUESDAY] });
    const expected = plan.days.flatMap(({ crewId, plannedDate, jobs }) =>
      jobs.map(({ job }) => ({ entityId: job.id, payload: { crewId, plannedDate } })),
    );
    expect(plan.mutations).toHaveLength(8);
    expect(plan.mutations).toMatchObject(expected);
  });

  it("gives the same plan for any input order", () => {
    const unassignedJobs = [...buildStreet("Elm", 0, 4), ...buildStreet("Elm", 0, 4)];
    expect(createPlan({ unassignedJobs: [...unassignedJobs].reverse() })).toEqual(
      createPlan({ unassignedJobs }),
    );
  });

  it("plans as many jobs as fit, each of them once", () => {
    const rowsArbitrary = fc.array(
      fc.tuple(fc.constantFrom("Elm", "Oak", "Ash"), fc.option(fc.nat(9), { freq: 2 })),
      { maxLength: 16, size: "max" },
    );
    fc.assert(
      fc.property(rowsArbitrary, fc.option(fc.nat(9)), (rows, plannedKm) => {
        const plan = createPlan({
          unassignedJobs: rows.flatMap(([street, northKm]) => buildStreet(street, northKm, 1)),
          plannedJobs: [buildMondayJob("b", "Elm 90", plannedKm)],
          dates: [MONDAY, TUESDAY],
        });
        const jobs = plan.days.flatMap((day) => day.jobs);
        expect(jobs).toHaveLength(Math.min(rows.length + 1, 12));
        expect(new Set(jobs.map(({ job }) => job.id)).size).toBe(jobs.length);
      }),
    );
  });

  it("leaves every job over if there is no crew", () => {
    expect(
      createPlan({ unassignedJobs: buildStreet("Elm", 0, 2), crewIds: [] }).remainingJobs,
    ).toHaveLength(2);
  });

  it.each([0, 2.5, NaN, 1001])("rejects jobsPerDay %d", (jobsPerDay) => {
    expect(() => createPlan({ jobsPerDay })).toThrow(RangeError);
  });
});
