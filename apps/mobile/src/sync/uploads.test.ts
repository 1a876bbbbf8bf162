import { SERVER_ERROR_REPLY } from "../../../../dev/standins/fakeApi";
import {
  createFakePhone,
  DAY_MS,
  MINUTE_MS,
  PHOTO,
  PUSH,
  UPLOAD,
} from "../../../../test/support/sync/fakePhone";
import { selectJobSyncState, selectUnsentUploads } from "../store";

async function createPhoneWithPhoto() {
  const setup = await createFakePhone({ jobCount: 2 });
  const { media } = await setup.phone.closeJob(setup.job, [PHOTO]);
  return { ...setup, mediaId: media[0].id };
}

it("uploads no file before its report is acknowledged", async () => {
  const { phone, api } = await createPhoneWithPhoto();
  api.setReply(PUSH, SERVER_ERROR_REPLY);
  await phone.sync();
  expect(api.listRequests(UPLOAD)).toEqual([]);
});

it("keeps the job pending while a file is unsent", async () => {
  const { phone, api, job } = await createPhoneWithPhoto();
  api.setReply(UPLOAD, "offline");
  await phone.sync();
  expect(selectJobSyncState(phone.state, job.id)).toBe("pending");
});

it("pushes while an upload is in flight", async () => {
  const { phone, api, jobs } = await createPhoneWithPhoto();
  api.setReply(UPLOAD, () => new Promise(() => {}));
  await phone.commands.syncNow();
  await phone.startJob(jobs[1]);
  await phone.commands.syncNow();
  expect(selectJobSyncState(phone.state, jobs[1].id)).toBe("synced");
});

it("sends the other files before one that has failed", async () => {
  const { phone, api, jobs } = await createPhoneWithPhoto();
  api.queueReplies(UPLOAD, "offline");
  await phone.sync();
  const { media } = await phone.closeJob(jobs[1], [PHOTO]);
  jest.advanceTimersByTime(MINUTE_MS);
  await phone.sync();
  expect(api.listRequests(UPLOAD)[1].body.get("id")).toBe(media[0].id);
});

it("rejects the upload of a missing file", async () => {
  const { phone, files } = await createPhoneWithPhoto();
  files.bytesByUri.clear();
  await phone.sync();
  expect(selectUnsentUploads(phone.state)).toMatchObject([
    { isRejected: true, lastError: { code: "file_missing" } },
  ]);
});

it("rejects an upload that a proxy answers with 413", async () => {
  const { phone, api } = await createPhoneWithPhoto();
  api.setReply(UPLOAD, { status: 413, data: "<html>Too large</html>" });
  await phone.sync();
  expect(selectUnsentUploads(phone.state)).toMatchObject([{ isRejected: true }]);
});

it.each([
  [2, 1],
  [4, 0],
])("%d days after the upload, holds %d files", async (dayCount, expectedFileCount) => {
  const { phone, files } = await createPhoneWithPhoto();
  await phone.sync();
  jest.advanceTimersByTime(dayCount * DAY_MS);
  await phone.sync();
  expect(files.bytesByUri.size).toBe(expectedFileCount);
});

it("counts the retention period by the server's clock", async () => {
  const { phone, device, files } = await createPhoneWithPhoto();
  device.advanceTime(365 * DAY_MS);
  await phone.sync();
  jest.advanceTimersByTime(4 * DAY_MS);
  await phone.sync();
  expect(files.bytesByUri.size).toBe(0);
});

it("keeps an unsent file beyond the retention period", async () => {
  const { phone, api, files } = await createPhoneWithPhoto();
  api.setReply(UPLOAD, SERVER_ERROR_REPLY);
  await phone.sync();
  jest.advanceTimersByTime(4 * DAY_MS);
  await phone.sync();
  expect(files.bytesByUri.size).toBe(1);
});

it("counts the retention period of a late file from its upload", async () => {
  const { phone, api, files } = await createPhoneWithPhoto();
  api.queueReplies(UPLOAD, SERVER_ERROR_REPLY);
  await phone.sync();
  jest.advanceTimersByTime(4 * DAY_MS);
  await phone.sync();
  jest.advanceTimersByTime(2 * DAY_MS);
  await phone.sync();
  expect(files.bytesByUri.size).toBe(1);
});

it("gives the local file as the source of a photo", async () => {
  const { phone, files, mediaId } = await createPhoneWithPhoto();
  const { uri } = await phone.commands.getMediaSource(mediaId);
  expect(files.readBytes(uri)).toEqual(PHOTO);
});

it("gives the server's file with a refreshed token when there is no local file", async () => {
  const { phone, api, files, mediaId } = await createPhoneWithPhoto();
  files.bytesByUri.clear();
  jest.advanceTimersByTime(DAY_MS);
  expect(await phone.commands.getMediaSource(mediaId)).toEqual({
    uri: `${api.baseUrl}/media/${mediaId}`,
    headers: { Authorization: "Bearer refreshed-access-token" },
  });
});
