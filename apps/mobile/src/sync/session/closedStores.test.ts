import { buildErrorReply } from "../../../../../dev/standins/fakeApi";
import {
  createFakePhone,
  CREDENTIALS,
  DAY_MS,
  PHOTO,
  PUSH,
} from "../../../../../test/support/sync/fakePhone";
import { selectUnsyncedCount } from "../../store";
import { getUserDatabaseName } from "../../store/LocalStore";

async function createSignedOutPhone() {
  const setup = await createFakePhone();
  await setup.phone.closeJob(setup.job, [PHOTO]);
  await setup.phone.sync();
  await setup.phone.runtime.signOut();
  return setup;
}

function restartAfterDays(phone, dayCount: number) {
  jest.advanceTimersByTime(dayCount * DAY_MS);
  return phone.restartApp();
}

it("keeps a signed-out user's photo during the retention period", async () => {
  const { phone, files } = await createSignedOutPhone();
  await restartAfterDays(phone, 2);
  expect(files.bytesByUri.size).toBe(1);
});

it("deletes the rows and the photo of a user who does not return", async () => {
  const { phone, user, files, storage } = await createSignedOutPhone();
  await restartAfterDays(phone, 4);
  expect(files.bytesByUri.size).toBe(0);
  expect([...storage.getEntries(getUserDatabaseName(user.id)).keys()]).toEqual(["formatVersion"]);
});

it("keeps the store of a user who has signed in again", async () => {
  const { phone, files } = await createSignedOutPhone();
  await phone.runtime.signIn(CREDENTIALS);
  await restartAfterDays(phone, 4);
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
