import {
  buildErrorReply,
  buildPushReply,
  CAPTIVE_PORTAL_REPLY,
  SERVER_ERROR_REPLY,
} from "../../../../dev/standins/fakeApi";
import { createFakePhone, PULL, PUSH } from "../../../../test/support/sync/fakePhone";
import { selectJobSyncState, selectOutboxItems } from "../store";

it.each([
  ["no network", "offline", "network"],
  ["status 500", SERVER_ERROR_REPLY, "internal_error"],
  ["a captive portal's page", CAPTIVE_PORTAL_REPLY, "invalid_response"],
  [
    "a reply without its result",
    (request) => buildPushReply(request, { results: [] }),
    "invalid_response",
  ],
])("keeps an item queued after %s", async (_description, reply, code) => {
  const { phone, api, job } = await createFakePhone();
  api.setReply(PUSH, reply);
  await phone.startJob(job);
  await phone.sync();
  expect(selectOutboxItems(phone.state)).toMatchObject([{ attempts: 1, lastError: { code } }]);
});

it("syncs the items around a rejected one", async () => {
  const { phone, jobs, rejectItem } = await createFakePhone({ jobCount: 3 });
  await Promise.all(jobs.map((job) => phone.startJob(job)));
  await rejectItem(1);
  expect(jobs.map((job) => selectJobSyncState(phone.state, job.id))).toEqual([
    "synced",
    "failed",
    "synced",
  ]);
});

it("sends the same item again if its acknowledgement could not be stored", async () => {
  const { phone, api, job, storage } = await createFakePhone();
  await phone.startJob(job);
  storage.failNthWrite(1);
  await phone.sync();
  await phone.commands.retryNow();
  const [first, second] = api.listRequests(PUSH);
  expect(second.body).toEqual(first.body);
});

it("sends nothing during the backoff", async () => {
  const { phone, api, job } = await createFakePhone();
  api.setReply(PUSH, SERVER_ERROR_REPLY);
  await phone.startJob(job);
  await phone.sync();
  await phone.sync();
  expect(api.listRequests(PUSH)).toHaveLength(1);
});

it("ends the backoff when a pull succeeds after a database outage", async () => {
  const { phone, api, job } = await createFakePhone();
  const outageReply = buildErrorReply(503, "service_unavailable");
  api.queueReplies(PUSH, outageReply);
  api.queueReplies(PULL, outageReply);
  await phone.startJob(job);
  await phone.sync();
  await phone.sync();
  expect(selectOutboxItems(phone.state)).toEqual([]);
});

it("pushes 5,000 mutations in ten requests", async () => {
  const { phone, api, job } = await createFakePhone({ role: "coordinator" });
  const edit = { entity: "job", entityId: job.id, op: "upsert" };
  await phone.commands.submitMutations(
    Array.from({ length: 5000 }, (_, order) => ({ ...edit, payload: { order } })),
  );
  await phone.sync();
  expect(api.listRequests(PUSH).map(({ body }) => body.items.length)).toEqual(Array(10).fill(500));
});

it("counts no attempt when the background task expires during a push", async () => {
  const { phone, api, job } = await createFakePhone();
  const expiry = new AbortController();
  api.setReply(PUSH, () => {
    expiry.abort();
    return "offline";
  });
  await phone.startJob(job);
  await phone.runtime.runBackgroundSync(expiry.signal);
  expect(selectOutboxItems(phone.state)).toMatchObject([{ attempts: 0 }]);
});
