import { positionsResponseSchema } from "@meterway/domain";
import {
  buildErrorReply,
  CAPTIVE_PORTAL_REPLY,
  SERVER_ERROR_REPLY,
  UNAUTHORIZED_REPLY,
} from "../../../../../dev/standins/fakeApi";
import { buildCompany, buildDraft, buildUser } from "../../../../../test/support/builders";
import {
  createFakePhone,
  CREDENTIALS,
  DAY_MS,
  PHOTO,
  PULL,
  PUSH,
  UPLOAD,
} from "../../../../../test/support/sync/fakePhone";
import { selectJobs, selectUnsyncedCount } from "../../store";

const REFRESH = "POST /auth/refresh";
const REVOKED_REPLY = buildErrorReply(401, "session_revoked");
const DISABLED_REPLY = buildErrorReply(403, "account_disabled");

function buildOtherUserReply() {
  const tokens = { accessToken: "other", refreshToken: "other" };
  return { status: 200, data: { user: buildUser(), company: buildCompany(), ...tokens } };
}

async function createRevokedPhoneWithWork() {
  const setup = await createFakePhone();
  await setup.phone.startJob(setup.job);
  setup.api.queueReplies(PUSH, REVOKED_REPLY);
  await setup.phone.sync();
  return setup;
}

it("refuses a sign-in without a network", async () => {
  const { phone, setAirplaneMode } = await createFakePhone();
  await phone.runtime.signOut();
  setAirplaneMode(true);
  await expect(phone.runtime.signIn(CREDENTIALS)).rejects.toMatchObject({ code: "network" });
});

it.each([
  [7 * DAY_MS, "signedIn"],
  [7 * DAY_MS + 1, "signedOut"],
])("after %d ms offline, reopens as %s", async (offlineMs, expectedStatus) => {
  const { phone, device, setAirplaneMode } = await createFakePhone();
  setAirplaneMode(true);
  device.advanceTime(offlineMs);
  await phone.restartApp();
  expect(phone.runtime.getSessionState().status).toBe(expectedStatus);
});

it("refreshes the token once for concurrent requests", async () => {
  const { phone, api } = await createFakePhone();
  api.queueReplies("GET /positions", UNAUTHORIZED_REPLY, UNAUTHORIZED_REPLY);
  const request = { method: "GET", path: "/positions", schema: positionsResponseSchema };
  await Promise.all([request, request].map(phone.workspace.api.request));
  expect(api.listRequests(REFRESH)).toHaveLength(1);
});

it.each([
  ["no network", "offline", "signedIn"],
  ["status 500", SERVER_ERROR_REPLY, "signedIn"],
  ["a captive portal's page", CAPTIVE_PORTAL_REPLY, "signedIn"],
  ["a proxy's 401", { status: 401, data: "<html></html>" }, "signedIn"],
  ["the server's refusal", UNAUTHORIZED_REPLY, "signedOut"],
])(
  "ends the session only on a refused refresh: %s",
  async (_description, reply, expectedStatus) => {
    const { phone, api } = await createFakePhone();
    api.setReply(PULL, UNAUTHORIZED_REPLY);
    api.setReply(REFRESH, reply);
    await phone.sync();
    expect(phone.runtime.getSessionState().status).toBe(expectedStatus);
  },
);

it("stays signed in while the keychain is locked", async () => {
  const { phone, secrets } = await createFakePhone();
  secrets.isLocked = true;
  await phone.restartApp();
  await phone.sync();
  expect(phone.runtime.getSessionState().status).toBe("signedIn");
});

it("asks for a sign-in when the keychain has lost the tokens", async () => {
  const { phone, secrets } = await createFakePhone();
  secrets.entries.clear();
  await phone.restartApp();
  expect(phone.runtime.getSessionState()).toEqual({ status: "signedOut", reason: "expired" });
});

it("deletes the tokens that outlive a reinstall", async () => {
  const { phone, secrets, storage } = await createFakePhone();
  storage.getEntries("meterway-device").clear();
  await phone.restartApp();
  expect(secrets.entries.size).toBe(0);
});

it("keeps the language after a sign-out and a restart", async () => {
  const { phone } = await createFakePhone();
  await phone.runtime.setLanguage("de");
  await phone.runtime.signOut();
  await phone.restartApp();
  expect(phone.runtime.getLanguage()).toBe("de");
});

it.each([1, 2, 3, 4])(
  "resumes no session with another user's tokens after a sign-in is killed at write %d",
  async (writeOrdinal) => {
    const { phone, api, device, storage } = await createFakePhone();
    api.queueReplies(PULL, "offline");
    device.advanceTime(8 * DAY_MS);
    await phone.restartApp();
    api.setReply("POST /auth/login", buildOtherUserReply());
    storage.failFromNthWrite(writeOrdinal);
    await expect(phone.runtime.signIn(CREDENTIALS)).rejects.toThrow();
    storage.clearFailures();

    await phone.restartApp();

    expect(api.requests.map(({ authorization }) => authorization)).not.toContain("Bearer other");
  },
);

describe("a revoked session", () => {
  it("gives its reason after a restart", async () => {
    const { phone } = await createRevokedPhoneWithWork();
    await phone.restartApp();
    expect(phone.runtime.getSessionState()).toEqual({ status: "signedOut", reason: "revoked" });
  });

  it("keeps the outbox for the same user's next sign-in", async () => {
    const { phone } = await createRevokedPhoneWithWork();
    await phone.runtime.signIn(CREDENTIALS);
    expect(selectUnsyncedCount(phone.state)).toBe(1);
  });

  it("shows nothing to another user", async () => {
    const { phone, api } = await createRevokedPhoneWithWork();
    api.setReply("POST /auth/login", buildOtherUserReply());
    await phone.runtime.signIn(CREDENTIALS);
    expect([selectUnsyncedCount(phone.state), selectJobs(phone.state)]).toEqual([0, []]);
  });
});

describe("sign-out", () => {
  it("is blocked by a draft that is still being saved", async () => {
    const { phone, job } = await createFakePhone();
    void phone.commands.saveDraft(buildDraft({ jobId: job.id }));
    expect(await phone.runtime.signOut()).toEqual({ status: "blocked", unsyncedCount: 1 });
  });

  it("deletes the downloaded files", async () => {
    const { phone, files } = await createFakePhone();
    const { uri } = files.createTemporaryFile(new Uint8Array(1), "export.csv");
    await phone.runtime.signOut();
    expect(await files.getByteCount(uri)).toBeNull();
  });

  it("erases the unsynced work and its files once the loss is confirmed", async () => {
    const { phone, job, files } = await createFakePhone();
    await phone.closeJob(job, [PHOTO]);
    await phone.runtime.signOut({ isDataLossConfirmed: true });
    await phone.runtime.signIn(CREDENTIALS);
    expect([selectUnsyncedCount(phone.state), files.bytesByUri.size]).toEqual([0, 0]);
  });
});

describe("a disabled account", () => {
  async function createDisabledPhone(uploadReply) {
    const setup = await createFakePhone();
    await setup.phone.closeJob(setup.job, [PHOTO]);
    setup.api.queueReplies(PULL, DISABLED_REPLY);
    setup.api.queueReplies(UPLOAD, uploadReply);
    await setup.phone.sync();
    return setup;
  }

  it("stays locked across a restart while a photo is unsent", async () => {
    const { phone } = await createDisabledPhone("offline");
    await phone.restartApp();
    expect(phone.runtime.getSessionState().status).toBe("disabled");
  });

  it("is unlocked when it is enabled again", async () => {
    const { phone } = await createDisabledPhone("offline");
    await phone.sync();
    expect(phone.runtime.getSessionState().status).toBe("signedIn");
  });

  it("is signed out when the server no longer takes its uploads", async () => {
    const { phone } = await createDisabledPhone(DISABLED_REPLY);
    expect(phone.runtime.getSessionState()).toEqual({ status: "signedOut", reason: "disabled" });
  });
});
