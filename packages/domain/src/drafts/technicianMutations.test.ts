import {
  TEST_NOW,
  buildDraft,
  buildJob,
  buildMutationRunner,
  buildSite,
  buildUser,
} from "../../../../test/support/builders";
import { getVisitFields } from "./createDraft";
import {
  buildCloseMutation,
  buildCorrectionDraft,
  buildMeterIsHereMutation,
  buildSerialCorrectionMutation,
  buildStartMutation,
} from "./technicianMutations";

const technician = buildUser();
const site = buildSite({ meterSerial: "46260789" });
const job = buildJob({ siteId: site.id, assigneeId: technician.id });
const draft = buildDraft({ jobId: job.id });
const fix = { lat: 45.1, lng: 11.2, accuracyM: 6 };

function pushMutation(mutation: object) {
  return buildMutationRunner(technician, { job: [job], site: [site] }).push(mutation).changes;
}

it("Start moves the job to in_progress", () => {
  expect(pushMutation(buildStartMutation(job)).job).toMatchObject([{ status: "in_progress" }]);
});

it("Close stores the report under the draft's id, with the fix", () => {
  expect(
    pushMutation(buildCloseMutation({ draft, job, fix, closedAt: TEST_NOW })).report,
  ).toMatchObject([{ id: draft.id, readings: [{ value: 5042 }], ...fix }]);
});

it("Close without a fix is flagged no_position", () => {
  expect(pushMutation(buildCloseMutation({ draft, job, closedAt: TEST_NOW })).report).toMatchObject(
    [{ reviewFlags: ["no_position"] }],
  );
});

it("Close carries the date and type that the technician saw", () => {
  expect(buildCloseMutation({ draft, job, closedAt: TEST_NOW }).previousValues).toEqual({
    plannedDate: job.plannedDate,
    type: "reading",
  });
});

describe("a corrected report", () => {
  const laterFix = { lat: 46, lng: 12, accuracyM: 20 };
  const laterTime = "2026-03-11T19:00:00.000Z";

  function closeTwice(firstFix, draftChanges = {}) {
    const firstMutation = buildCloseMutation({ draft, job, fix: firstFix, closedAt: TEST_NOW });
    const correction = { ...buildCorrectionDraft(draft, firstMutation), ...draftChanges };
    return buildCloseMutation({ draft: correction, job, fix: laterFix, closedAt: laterTime })
      .payload;
  }

  it("keeps its first closing time and position", () => {
    expect(closeTwice(fix)).toMatchObject({ closedAt: TEST_NOW, ...fix });
  });

  it("stays without a position if it was first closed without one", () => {
    expect(closeTwice(null)).toMatchObject({ lat: null, lng: null, accuracyM: null });
  });

  it("takes the new time and position if it is used for a later visit", () => {
    const visitFields = getVisitFields({ job, site, startedAt: laterTime });
    expect(closeTwice(fix, visitFields)).toMatchObject({ closedAt: laterTime, ...laterFix });
  });
});

it("Meter is here makes the site exact", () => {
  expect(pushMutation(buildMeterIsHereMutation(site, fix)).site).toMatchObject([
    { lat: 45.1, lng: 11.2, precision: "exact" },
  ]);
});

it("a serial correction replaces the site's serial", () => {
  expect(pushMutation(buildSerialCorrectionMutation(site, " 46260780 ")).site).toMatchObject([
    { meterSerial: "46260780" },
  ]);
});
