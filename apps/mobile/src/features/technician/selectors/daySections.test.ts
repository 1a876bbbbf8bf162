import { addCalendarDays } from "@meterway/domain";
import type { Job, Site } from "@meterway/domain";
import {
  buildDraft,
  buildJob,
  buildSite,
  TEST_TODAY,
} from "../../../../../../test/support/builders";
import { createFakePhone } from "../../../../../../test/support/sync/fakePhone";
import { selectDayPins } from "./dayPins";
import { selectDaySections } from "./daySections";
import { selectNextStop, selectStopAfter } from "./nextStop";

const YESTERDAY = addCalendarDays(TEST_TODAY, -1);

/** A phone that holds one job for each of `stops`, in that order. */
async function createPhoneWith(...stops: (Partial<Job> & { site?: Partial<Site> })[]) {
  const { phone, user, pullPages } = await createFakePhone({ jobCount: 0 });
  const sites = stops.map(({ site }) => buildSite(site));
  const jobs = stops.map((fields, order) =>
    buildJob({ siteId: sites[order].id, assigneeId: user.id, order, ...fields }),
  );
  await pullPages({ sites, jobs });
  return { phone, jobs, sites, pullPages };
}

describe("selectDaySections", () => {
  it("omits yesterday's closed jobs", async () => {
    const { phone } = await createPhoneWith({ plannedDate: YESTERDAY, status: "completed" });

    expect(Object.values(selectDaySections(phone.state)).flat()).toEqual([]);
  });

  it("lists yesterday's closed job as unsent while it has an edited draft", async () => {
    const { phone, jobs } = await createPhoneWith({ plannedDate: YESTERDAY, status: "completed" });

    await phone.commands.saveDraft(buildDraft({ jobId: jobs[0].id, notes: "Seal broken" }));

    expect(selectDaySections(phone.state).unsent).toMatchObject([{ job: { id: jobs[0].id } }]);
  });

  it("marks the flats of one building as sharing an address", async () => {
    const addresses = ["Flat 1, 18 Alder Street", "Flat 2, 18 Alder Street", "20 Alder Street"];
    const { phone } = await createPhoneWith(...addresses.map((address) => ({ site: { address } })));

    const { today } = selectDaySections(phone.state);

    expect(today.map((stop) => stop.isAddressShared)).toEqual([true, true, false]);
  });

  it("keeps its result while a draft is typed", async () => {
    const { phone, jobs } = await createPhoneWith({});
    const draft = buildDraft({ jobId: jobs[0].id, notes: "S" });
    await phone.commands.saveDraft(draft);
    const sections = selectDaySections(phone.state);

    await phone.commands.saveDraft({ ...draft, notes: "Se" });

    expect(selectDaySections(phone.state)).toBe(sections);
  });
});

describe("selectNextStop", () => {
  it.each([
    [["completed", "failed", "reopened", "planned"], 2],
    [["planned", "in_progress"], 1],
    [["approved"], undefined],
  ] as const)("selects from %j the job with order %s", async (statuses, expectedOrder) => {
    const { phone } = await createPhoneWith(...statuses.map((status) => ({ status })));

    expect(selectNextStop(phone.state)?.order).toBe(expectedOrder);
  });

  it("prefers today's open job to one that was started yesterday", async () => {
    const { phone, jobs } = await createPhoneWith(
      { plannedDate: YESTERDAY, status: "in_progress" },
      {},
    );

    expect(selectNextStop(phone.state)?.id).toBe(jobs[1].id);
  });

  it("skips a job that the office took away", async () => {
    const { phone, jobs, pullPages } = await createPhoneWith({}, {});
    await phone.commands.saveDraft(buildDraft({ jobId: jobs[0].id, notes: "Seal broken" }));

    await pullPages({ removedJobIds: [jobs[0].id] });

    expect(selectNextStop(phone.state)?.id).toBe(jobs[1].id);
  });
});

describe("selectStopAfter", () => {
  /** The second stop is closed. */
  function createPhoneAt(...addresses: string[]) {
    const stops = addresses.map((address) => ({ site: { address } }));
    return createPhoneWith(stops[0], { ...stops[1], status: "completed" }, ...stops.slice(2));
  }

  it("prefers an earlier stop in the same building", async () => {
    const { phone, jobs, sites } = await createPhoneAt("2 Mill Lane", "2 Mill Lane", "9 Quay Road");

    expect(selectStopAfter(phone.state, jobs[1], sites[1])?.id).toBe(jobs[0].id);
  });

  it("returns to a skipped stop at the end of the route", async () => {
    const { phone, jobs, sites } = await createPhoneAt("2 Mill Lane", "9 Quay Road");

    expect(selectStopAfter(phone.state, jobs[1], sites[1])?.id).toBe(jobs[0].id);
  });
});

describe("selectDayPins", () => {
  it("gives stops at the same coordinates one pin, numbered by the first open stop", async () => {
    const site = { lat: 45.46, lng: 9.19 };
    const { phone } = await createPhoneWith({ site, status: "completed" }, { site }, { site });

    expect(selectDayPins(phone.state)).toMatchObject([{ primaryStop: { stopNumber: 2 } }]);
  });
});
