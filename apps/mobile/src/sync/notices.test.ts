import { buildConflict } from "../../../../test/support/builders";
import { createFakePhone, DAY_MS, FULL_SYNC } from "../../../../test/support/sync/fakePhone";
import { selectOfficeNotices } from "../store";

it.each([
  ["instructions_changed", { instructions: "Ring twice" }],
  ["date_changed", { plannedDate: "2026-03-12" }],
  ["assignment_changed", { assigneeId: null }],
])("adds the notice %s", async (kind, fields) => {
  const { phone, job, site, pullPages } = await createFakePhone();
  await pullPages({ jobs: [{ ...job, ...fields, version: 2 }] });
  expect(selectOfficeNotices(phone.state)).toMatchObject([{ kind, subject: site.address }]);
});

it("adds a notice for a removed job", async () => {
  const { phone, job, pullPages } = await createFakePhone();
  await pullPages({ removedJobIds: [job.id] });
  expect(selectOfficeNotices(phone.state)).toMatchObject([{ kind: "job_removed" }]);
});

it("adds no notice for a job whose day has passed", async () => {
  const { phone, pullPages } = await createFakePhone();
  jest.advanceTimersByTime(2 * DAY_MS);
  await pullPages(FULL_SYNC);
  expect(selectOfficeNotices(phone.state)).toEqual([]);
});

it("does not repeat a dismissed conflict after a full sync", async () => {
  const { phone, user, jobs, pullPages } = await createFakePhone();
  const conflicts = [buildConflict({ userId: user.id })];
  await pullPages({ conflicts });
  await phone.commands.dismissNotices([selectOfficeNotices(phone.state)[0].id]);
  await pullPages({ ...FULL_SYNC, jobs, conflicts });
  expect(selectOfficeNotices(phone.state)).toEqual([]);
});

it("withdraws the removal notice of a job that returns", async () => {
  const { phone, job, pullPages } = await createFakePhone();
  await pullPages({ removedJobIds: [job.id] });
  await pullPages({ jobs: [job] });
  expect(selectOfficeNotices(phone.state)).toEqual([]);
});

it("replaces a job's earlier notices when it is removed", async () => {
  const { phone, job, pullPages } = await createFakePhone();
  await pullPages({ jobs: [{ ...job, instructions: "Ring twice", version: 2 }] });
  await pullPages({ removedJobIds: [job.id] });
  expect(selectOfficeNotices(phone.state)).toMatchObject([{ kind: "job_removed" }]);
});

it("withdraws the notice of an edit when the job is closed", async () => {
  const { phone, job, pullPages } = await createFakePhone();
  await pullPages({ jobs: [{ ...job, instructions: "Ring twice", version: 2 }] });
  await pullPages({ jobs: [{ ...job, status: "completed", version: 3 }] });
  expect(selectOfficeNotices(phone.state)).toEqual([]);
});

it("adds one notice for several conflicts on one job", async () => {
  const { phone, user, job, pullPages } = await createFakePhone();
  const conflicts = (["job_reassigned", "job_moved"] as const).map((kind) =>
    buildConflict({ kind, entityId: job.id, userId: user.id }),
  );
  await pullPages({ conflicts });
  expect(selectOfficeNotices(phone.state)).toHaveLength(1);
});
