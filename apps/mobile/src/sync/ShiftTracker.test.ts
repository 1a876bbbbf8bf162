import { createFakePhone, MINUTE_MS } from "../../../../test/support/sync/fakePhone";
import { TEST_NOTIFICATION } from "../../../../test/support/sync/TestPhone";
import { selectIsTrackingLocation, selectShift } from "../store";

const POSITIONS = "POST /positions";

function reportFix(phone) {
  return phone.runtime.reportLocationFixes([
    { lat: 45, lng: 9, accuracyM: 5, timestampMs: Date.now() },
  ]);
}

async function createPhoneOnShift() {
  const setup = await createFakePhone();
  await setup.phone.commands.startShift(TEST_NOTIFICATION);
  return setup;
}

it("sends the shift before the first position", async () => {
  const { phone, api } = await createPhoneOnShift();
  await reportFix(phone);
  expect(api.requests.map(({ route }) => route)).toEqual(["PUT /shift", POSITIONS]);
});

it.each([
  [4, 1],
  [5, 2],
])("with two fixes %d minutes and a restart apart, sends %d", async (minutes, expectedCount) => {
  const { phone, api } = await createPhoneOnShift();
  await reportFix(phone);
  jest.advanceTimersByTime(minutes * MINUTE_MS);
  await phone.restartApp();
  await reportFix(phone);
  expect(api.listRequests(POSITIONS)).toHaveLength(expectedCount);
});

it("sends a position through a connected socket", async () => {
  const { phone, api } = await createPhoneOnShift();
  phone.runtime.startTriggers();
  await reportFix(phone);
  expect(api.socket.sentPositions).toMatchObject([{ lat: 45, lng: 9 }]);
});

it("sends no position off shift", async () => {
  const { phone, api } = await createPhoneOnShift();
  await phone.commands.endShift();
  await reportFix(phone);
  expect(api.listRequests(POSITIONS)).toEqual([]);
});

it("ends the shift and the tracking at the company's midnight", async () => {
  const { phone, location } = await createPhoneOnShift();
  jest.setSystemTime(new Date("2026-03-12T00:00:01+01:00"));
  await reportFix(phone);
  expect([selectShift(phone.state), location.isTracking]).toEqual([null, false]);
});

it("starts tracking on foreground once a denied permission is granted", async () => {
  const { phone, location, lifecycle } = await createFakePhone();
  phone.runtime.startTriggers();
  location.permission = "denied";
  await phone.commands.startShift(TEST_NOTIFICATION);
  location.permission = "granted";
  lifecycle.emit(true);
  await jest.advanceTimersByTimeAsync(0);
  expect(selectIsTrackingLocation(phone.state)).toBe(true);
});

it("stops tracking on sign-out", async () => {
  const { phone, location } = await createPhoneOnShift();
  await phone.runtime.signOut();
  expect(location.isTracking).toBe(false);
});
