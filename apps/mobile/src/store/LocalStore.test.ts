import { buildStartMutation } from "@meterway/domain";
import { TEST_TODAY } from "../../../../test/support/builders";
import { createFakePhone, CREDENTIALS, PUSH } from "../../../../test/support/sync/fakePhone";
import { selectJobById, selectJobs, selectOutboxItems, selectOwnJobsByDate } from ".";
import { getUserDatabaseName } from "./LocalStore";

function buildEdit(job, payload) {
  return { entity: "job", entityId: job.id, op: "upsert", payload };
}

it("shows a queued change after a restart", async () => {
  const { phone, job } = await createFakePhone();
  await phone.startJob(job);
  await phone.restartApp();
  expect(selectJobById(phone.state, job.id).status).toBe("in_progress");
});

it("rejects a write on a full disk and shows no change", async () => {
  const { phone, job, storage } = await createFakePhone();
  storage.isDiskFull = true;
  await expect(phone.startJob(job)).rejects.toMatchObject({ code: "storage_failed" });
  expect(selectJobById(phone.state, job.id).status).toBe("planned");
});

it("queues none of the mutations if the domain refuses one", async () => {
  const { phone, job } = await createFakePhone();
  const mutations = [buildStartMutation(job), buildEdit(job, { instructions: "Ring twice" })];
  await expect(phone.commands.submitMutations(mutations)).rejects.toMatchObject({
    code: "forbidden",
  });
  expect(selectOutboxItems(phone.state)).toEqual([]);
});

it("loads no item of a bulk change whose second storage call failed", async () => {
  const { phone, jobs, storage } = await createFakePhone({ role: "coordinator", jobCount: 600 });
  storage.failNthWrite(2);
  await expect(
    phone.commands.submitMutations(jobs.map((job) => buildEdit(job, { order: -1 }))),
  ).rejects.toThrow();
  await phone.commands.submitMutations([buildEdit(jobs[0], { order: 7 })]);
  await phone.restartApp();
  expect(selectOutboxItems(phone.state)).toMatchObject([{ payload: { order: 7 } }]);
});

it("orders the outbox by sequence when the clock goes back", async () => {
  const { phone, jobs, device } = await createFakePhone({ jobCount: 12 });
  for (const job of jobs) {
    await phone.startJob(job);
    device.advanceTime(-1000);
  }
  await phone.restartApp();
  expect(selectOutboxItems(phone.state).map((item) => item.entityId)).toEqual(
    jobs.map((job) => job.id),
  );
});

it("keeps the identity of a pending job when a pull changes another job", async () => {
  const { phone, api, jobs, pullPages } = await createFakePhone({ jobCount: 2 });
  api.setReply(PUSH, "offline");
  await phone.startJob(jobs[0]);
  const pendingJob = selectJobById(phone.state, jobs[0].id);
  await pullPages({ jobs: [{ ...jobs[1], version: 2 }] });
  expect(selectJobById(phone.state, jobs[0].id)).toBe(pendingJob);
});

it("hides a job whose deletion is queued", async () => {
  const { phone, job } = await createFakePhone({ role: "coordinator" });
  await phone.commands.submitMutations([{ ...buildEdit(job, {}), op: "delete" }]);
  expect(selectJobs(phone.state)).toEqual([]);
});

it("lists a day's jobs in planned order", async () => {
  const { phone, jobs, pullPages } = await createFakePhone({ jobCount: 2 });
  await pullPages({ jobs: [{ ...jobs[0], order: 5, version: 2 }] });
  expect(selectOwnJobsByDate(phone.state, TEST_TODAY).map((job) => job.order)).toEqual([1, 5]);
});

it.each([
  ["a corrupt row", "outbox:1", "{"],
  ["a newer format", "formatVersion", "2"],
])("reports a store with %s as unreadable", async (_description, key, value) => {
  const { phone, user, storage } = await createFakePhone();
  storage.getEntries(getUserDatabaseName(user.id)).set(key, value);
  await phone.restartApp();
  expect(phone.runtime.getSessionState().status).toBe("storeUnreadable");
});

it("has the outbox once a store that could not be read is retried", async () => {
  const { phone, job, storage } = await createFakePhone();
  await phone.startJob(job);
  storage.isUnreadable = true;
  await phone.restartApp();
  storage.clearFailures();
  await phone.runtime.retryLoading();
  expect(selectOutboxItems(phone.state)).toHaveLength(1);
});

it("refuses a sign-in to an unreadable store and leaves it unchanged", async () => {
  const { phone, user, storage } = await createFakePhone();
  await phone.runtime.signOut();
  const entries = storage.getEntries(getUserDatabaseName(user.id)).set("formatVersion", "2");
  const expectedEntries = new Map(entries);
  await expect(phone.runtime.signIn(CREDENTIALS)).rejects.toMatchObject({ code: "storage_failed" });
  expect(entries).toEqual(expectedEntries);
});
