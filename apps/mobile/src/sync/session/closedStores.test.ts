import { buildErrorReply } from "../../../../../dev/standins/fakeApi";
import { buildCompany, buildUser } from "../../../../../test/support/builders";
import {
  createFakePhone,
  CREDENTIALS,
  DAY_MS,
  PHOTO,
  PUSH,
} from "../../../../../test/support/sync/fakePhone";
import { selectUnsyncedCount } from "../../store";
import { getUserDatabaseName } from "../../store/LocalStore";
import { CLOSED_STORE_RETENTION_DAYS } from "./closedStores";

async function createSignedOutPhone() {
  const setup = await createFakePhone();
  await setup.phone.closeJob(setup.job, [PHOTO]);
  await setup.phone.sync();
  await setup.phone.runtime.signOut();
  return setup;
}

function listStoreKeys(storage, user) {
  return [...storage.getEntries(getUserDatabaseName(user.id)).keys()];
}

function restartAfterDays(phone, dayCount: number) {
  jest.advanceTimersByTime(dayCount * DAY_MS);
  return phone.restartApp();
}

it("keeps a signed-out user's photo during the retention period", async () => {
  const { phone, files } = await createSignedOutPhone();
  await restartAfterDays(phone, CLOSED_STORE_RETENTION_DAYS - 1);
  expect(files.bytesByUri.size).toBe(1);
});

it("deletes the rows and the photo of a user who does not return", async () => {
  const { phone, user, files, storage } = await createSignedOutPhone();
  await restartAfterDays(phone, CLOSED_STORE_RETENTION_DAYS + 1);
  expect(files.bytesByUri.size).toBe(0);
  expect(listStoreKeys(storage, user)).toEqual(["formatVersion"]);
});

it.each(["1970-01-01", "2099-01-01"])(
  "keeps a signed-out user's photo when the clock jumps to %s",
  async (date) => {
    const { phone, device, files } = await createSignedOutPhone();
    device.setTimeMs(Date.parse(date));
    await phone.restartApp();
    expect(files.bytesByUri.size).toBe(1);
  },
);

it("deletes a store that was closed after an unreadable one", async () => {
  const { phone, api, user, storage } = await createSignedOutPhone();
  const account = { user: buildUser(), company: buildCompany() };
  const data = { ...account, accessToken: "access-token", refreshToken: "refresh-token" };
  api.setReply("POST /auth/login", { status: 200, data });
  await phone.runtime.signIn(CREDENTIALS);
  await phone.runtime.signOut();
  storage.getEntries(getUserDatabaseName(user.id)).set("formatVersion", "0");

  await restartAfterDays(phone, CLOSED_STORE_RETENTION_DAYS + 1);

  expect(listStoreKeys(storage, account.user)).toEqual(["formatVersion"]);
});

it("keeps the store of a user who has signed in again", async () => {
  const { phone, files } = await createSignedOutPhone();
  await phone.runtime.signIn(CREDENTIALS);
  phone.services.setAirplaneMode(true);
  await restartAfterDays(phone, CLOSED_STORE_RETENTION_DAYS + 1);
  expect(files.bytesByUri.size).toBe(1);
});

it("keeps a store with unsent work however long its user is away", async () => {
  const { phone, api, job, files } = await createFakePhone();
  await phone.closeJob(job, [PHOTO]);
  api.queueReplies(PUSH, buildErrorReply(401, "session_revoked"));
  await phone.sync();
  await restartAfterDays(phone, 400);
  await phone.runtime.signIn(CREDENTIALS);
  expect([selectUnsyncedCount(phone.state), files.bytesByUri.size]).toEqual([2, 1]);
});
