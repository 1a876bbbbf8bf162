import {
  TEST_NOW,
  buildDraft,
  buildJob,
  buildMutationRunner,
  buildSite,
  buildUser,
} from "../../../../test/support/builders";
import {
  buildCloseMutation,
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
