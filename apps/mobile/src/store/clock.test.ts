import { TEST_TODAY } from "../../../../test/support/builders";
import { createFakePhone, DAY_MS } from "../../../../test/support/sync/fakePhone";
import { selectIsClockWrong, selectToday } from ".";

async function createOfflinePhoneAt(timeMs) {
  const setup = await createFakePhone();
  setup.setAirplaneMode(true);
  setup.device.setTimeMs(timeMs);
  await setup.phone.restartApp();
  return setup;
}

describe.each(["1970-01-01", "2099-01-01"])("when the clock jumps to %s offline", (date) => {
  it("keeps today", async () => {
    const { phone } = await createOfflinePhoneAt(Date.parse(date));
    expect(selectToday(phone.state)).toBe(TEST_TODAY);
  });

  it("warns", async () => {
    const { phone } = await createOfflinePhoneAt(Date.parse(date));
    expect(selectIsClockWrong(phone.state)).toBe(true);
  });

  it("still ends the session after 7 days", async () => {
    const { phone, device } = await createOfflinePhoneAt(Date.parse(date));
    device.advanceTime(7 * DAY_MS + 1);
    await phone.restartApp();
    expect(phone.runtime.getSessionState()).toEqual({ status: "signedOut", reason: "expired" });
  });
});

it.each(["1970-01-01", "2026-03-14"])(
  "trusts a clock that is set right after showing %s",
  async (date) => {
    const { phone, device } = await createOfflinePhoneAt(Date.parse(date));
    device.setTimeMs(Date.now());
    await phone.sync();
    expect([selectToday(phone.state), selectIsClockWrong(phone.state)]).toEqual([
      TEST_TODAY,
      false,
    ]);
  },
);

it("keeps the session of an online phone whose clock is a month ahead", async () => {
  const { phone, device } = await createFakePhone();
  device.advanceTime(30 * DAY_MS);
  await phone.restartApp();
  expect(phone.runtime.getSessionState().status).toBe("signedIn");
});

describe("a session that expires because the clock jumps a month ahead offline", () => {
  it("resumes in the foreground once the clock is set right", async () => {
    const { phone, device, lifecycle } = await createOfflinePhoneAt(Date.now() + 30 * DAY_MS);
    phone.runtime.startTriggers();
    device.setTimeMs(Date.now());
    lifecycle.emit(true);
    await phone.runtime.waitUntilReady();
    expect(selectToday(phone.state)).toBe(TEST_TODAY);
  });

  it("resumes once the server answers", async () => {
    const { phone, setAirplaneMode } = await createOfflinePhoneAt(Date.now() + 30 * DAY_MS);
    setAirplaneMode(false);
    await phone.sync();
    expect(phone.runtime.getSessionState().status).toBe("signedIn");
  });

  it("stays expired when the clock is set before the last pull", async () => {
    const { phone, device } = await createOfflinePhoneAt(Date.now() + 30 * DAY_MS);
    device.setTimeMs(0);
    await phone.restartApp();
    expect(phone.runtime.getSessionState()).toEqual({ status: "signedOut", reason: "expired" });
  });
});
