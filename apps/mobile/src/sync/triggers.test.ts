import { SERVER_ERROR_REPLY } from "../../../../dev/standins/fakeApi";
import { createFakePhone, MINUTE_MS, PULL, PUSH } from "../../../../test/support/sync/fakePhone";
import { selectIsOffline, selectIsStorageLow, selectUnsyncedCount } from "../store";

async function createRunningPhone(socketState = "accepting") {
  const setup = await createFakePhone();
  setup.api.socket.serverState = socketState;
  setup.phone.runtime.startTriggers();
  await jest.advanceTimersByTimeAsync(0);
  setup.api.requests.length = 0;
  return setup;
}

it("pushes after a write", async () => {
  const { phone, job } = await createRunningPhone();
  await phone.startJob(job);
  await jest.advanceTimersByTimeAsync(0);
  expect(selectUnsyncedCount(phone.state)).toBe(0);
});

it("pushes at once when the network returns during a long backoff", async () => {
  const { phone, job, setAirplaneMode } = await createRunningPhone();
  setAirplaneMode(true);
  await phone.startJob(job);
  await jest.advanceTimersByTimeAsync(40 * MINUTE_MS);
  setAirplaneMode(false);
  await jest.advanceTimersByTimeAsync(0);
  expect(selectUnsyncedCount(phone.state)).toBe(0);
});

it("pushes within a minute when the network returns without a connectivity event", async () => {
  const { phone, job, transport } = await createRunningPhone("unreachable");
  transport.setAirplaneMode(true);
  await phone.startJob(job);
  await jest.advanceTimersByTimeAsync(40 * MINUTE_MS);
  transport.setAirplaneMode(false);
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  expect(selectUnsyncedCount(phone.state)).toBe(0);
});

it("shows the app as offline when the connection is lost", async () => {
  const { phone, setAirplaneMode } = await createRunningPhone();
  setAirplaneMode(true);
  await jest.advanceTimersByTimeAsync(0);
  expect(selectIsOffline(phone.state)).toBe(true);
});

it("retries a failed push after 1, 2 and 4 minutes", async () => {
  const { phone, api, job } = await createRunningPhone();
  const startMs = Date.now();
  const attemptMinutes = [];
  api.setReply(PUSH, () => {
    attemptMinutes.push((Date.now() - startMs) / MINUTE_MS);
    return SERVER_ERROR_REPLY;
  });
  await phone.startJob(job);
  await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);
  expect(attemptMinutes).toEqual([0, 1, 3, 7]);
});

it("pulls once for a burst of job:changed events", async () => {
  const { api } = await createRunningPhone();
  for (let eventCount = 0; eventCount < 5; eventCount += 1) {
    api.socket.emitFromServer("job:changed");
    await jest.advanceTimersByTimeAsync(10);
  }
  await jest.advanceTimersByTimeAsync(1000);
  expect(api.listRequests(PULL)).toHaveLength(1);
});

it.each([
  ["unreachable", 3],
  ["accepting", 0],
])("with the socket server %s, polls %d times in three minutes", async (socketState, expected) => {
  const { api } = await createRunningPhone(socketState);
  await jest.advanceTimersByTimeAsync(3 * MINUTE_MS);
  expect(api.listRequests(PULL)).toHaveLength(expected);
});

it("reconnects a socket that the server refused", async () => {
  const { api } = await createRunningPhone("refusing");
  api.socket.serverState = "accepting";
  await jest.advanceTimersByTimeAsync(5000);
  expect(api.socket.connected).toBe(true);
});

it("pulls when the app returns to the foreground", async () => {
  const { api, lifecycle } = await createRunningPhone();
  lifecycle.emit(true);
  await jest.advanceTimersByTimeAsync(0);
  expect(api.listRequests(PULL)).toHaveLength(1);
});

it("pulls after midnight in the company's time zone", async () => {
  const { api } = await createRunningPhone();
  jest.setSystemTime(new Date("2026-03-11T23:59:30+01:00"));
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  expect(api.listRequests(PULL)).toHaveLength(1);
});

it("registers the background task at 15 minutes", async () => {
  const { backgroundScheduler } = await createRunningPhone();
  expect(backgroundScheduler.intervalMinutes).toBe(15);
});

it("warns when less than 200 MB are free", async () => {
  const { phone, files } = await createRunningPhone();
  files.freeByteCount = 199 * 1024 ** 2;
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  expect(selectIsStorageLow(phone.state)).toBe(true);
});
