import fc from "fast-check";
import { buildJob } from "../../../../test/support/builders";
import {
  applyPayloads,
  buildPlanningJob,
  listAddresses,
} from "../../../../test/support/planningBuilders";
import type { JobStatus } from "../records/job";
import { MAX_ROUTE_JOB_COUNT, shortenRoute } from "./shortenRoute";
import { comparePlannedOrder } from "./workday";

function buildWorkday(...rows: [address: string, northKm: number | null, status?: JobStatus][]) {
  return rows.map(([address, northKm, status = "planned"], order) =>
    buildPlanningJob(address, northKm, { order, status }),
  );
}

const degreesArbitrary = fc.integer({ min: 0, max: 40 }).map((step) => 45 + step / 1000);
const workdayArbitrary = fc
  .array(
    fc.record({
      address: fc.nat(30).map((houseNumber) => `Via Roma ${houseNumber}`),
      lat: fc.option(degreesArbitrary),
      lng: degreesArbitrary,
      status: fc.constantFrom<JobStatus>("planned", "planned", "planned", "in_progress", "failed"),
    }),
    { maxLength: 25, size: "max" },
  )
  .map((rows) =>
    rows.map(({ status, ...site }, order) => ({ job: buildJob({ status, order }), site })),
  );

describe("shortenRoute", () => {
  it("reports the distance before and after", () => {
    const route = shortenRoute(buildWorkday(["A", 0], ["D", 3], ["B", 1], ["C", 2]));
    expect(route).toMatchObject({ distanceBeforeM: 6000, distanceAfterM: 3000 });
  });

  it("continues from the started job", () => {
    const route = shortenRoute(buildWorkday(["D", 3, "in_progress"], ["A", 0], ["B", 1], ["C", 2]));
    expect(listAddresses(route.jobs)).toEqual(["D", "C", "B", "A"]);
  });

  it("puts jobs with no coordinates last, by street and house number", () => {
    const route = shortenRoute(
      buildWorkday(["1 Oak Road", null], ["10 Elm Road", null], ["A", 0], ["2 Elm Road", null]),
    );
    expect(listAddresses(route.jobs)).toEqual(["A", "2 Elm Road", "10 Elm Road", "1 Oak Road"]);
  });

  it("keeps the meters of one building together", () => {
    const route = shortenRoute(
      buildWorkday(
        ["A", 0, "completed"],
        ["Flat 2, 5 Elm Road", null],
        ["B", 2],
        ["Flat 1, 5 Elm Road", 1],
      ),
    );
    expect(listAddresses(route.jobs)).toEqual([
      "A",
      "Flat 1, 5 Elm Road",
      "Flat 2, 5 Elm Road",
      "B",
    ]);
  });

  it("separates distant sites that share an address", () => {
    const route = shortenRoute(buildWorkday(["Moor Lane", 0], ["Moor Lane", 4], ["B", 2]));
    expect(listAddresses(route.jobs)).toEqual(["Moor Lane", "B", "Moor Lane"]);
  });

  it("changes nothing in a route that is already shortest", () => {
    expect(shortenRoute(buildWorkday(["C", 2], ["B", 1], ["A", 0])).mutations).toEqual([]);
  });

  it("rejects more than MAX_ROUTE_JOB_COUNT jobs", () => {
    const jobs = Array(MAX_ROUTE_JOB_COUNT + 1).fill(buildPlanningJob("A", 0));
    expect(() => shortenRoute(jobs)).toThrow(RangeError);
  });

  it("never lengthens a route", () => {
    fc.assert(
      fc.property(workdayArbitrary, (jobs) => {
        const route = shortenRoute(jobs);
        expect(route.distanceAfterM).toBeLessThanOrEqual(route.distanceBeforeM);
      }),
    );
  });

  it("keeps the index of started and closed jobs", () => {
    fc.assert(
      fc.property(workdayArbitrary, (jobs) =>
        shortenRoute(jobs).jobs.every(
          ({ job }, index) => job.status === "planned" || job.order === index,
        ),
      ),
    );
  });

  it("returns mutations that put every job in the returned order", () => {
    fc.assert(
      fc.property(workdayArbitrary, (jobs) => {
        const route = shortenRoute(jobs);
        const storedJobs = applyPayloads(
          jobs.map(({ job }) => job),
          route.mutations,
        ).sort(comparePlannedOrder);
        expect(storedJobs.map(({ id }) => id)).toEqual(route.jobs.map(({ job }) => job.id));
      }),
    );
  });
});
