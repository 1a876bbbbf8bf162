import { MAX_MEDIA_BYTES, MAX_PHOTO_COUNT } from "@meterway/domain";
import { buildDraft } from "../../../../../test/support/builders";
import { createFakePhone } from "../../../../../test/support/sync/fakePhone";
import { selectDrafts, selectOutboxItems, selectUnsentUploads } from "..";

async function createPhoneWithDraft() {
  const setup = await createFakePhone();
  const draft = buildDraft({ jobId: setup.job.id });
  await setup.phone.commands.saveDraft(draft);
  return { ...setup, draft };
}

it("restores the text and the photo of a draft after a restart", async () => {
  const { phone, draft } = await createPhoneWithDraft();
  const expectedDraft = await phone.addPhoto(draft);
  await phone.restartApp();
  expect(selectDrafts(phone.state)).toEqual([expectedDraft]);
});

it("writes the last of a burst of keystrokes, once, under the draft's key alone", async () => {
  const { phone, draft, storage } = await createPhoneWithDraft();
  storage.writeLog.length = 0;
  await Promise.all(
    ["d", "do", "dog"].map((notes) => phone.commands.saveDraft({ ...draft, notes })),
  );
  expect(selectDrafts(phone.state)[0].notes).toBe("dog");
  expect(storage.writeLog).toEqual([[`draft:${draft.jobId}`]]);
});

it("keeps a photo when an older copy of the draft is saved", async () => {
  const { phone, draft } = await createPhoneWithDraft();
  await phone.addPhoto(draft);
  await phone.commands.saveDraft({ ...draft, notes: "dog" });
  expect(selectDrafts(phone.state)[0].media).toHaveLength(1);
});

it("ignores a save that arrives after the close", async () => {
  const { phone, draft, job } = await createPhoneWithDraft();
  await phone.closeDraft(draft, job);
  await phone.commands.saveDraft(draft);
  expect(selectDrafts(phone.state)).toEqual([]);
});

it("queues one report when Close is tapped twice", async () => {
  const { phone, draft, job } = await createPhoneWithDraft();
  await Promise.all([phone.closeDraft(draft, job), phone.closeDraft(draft, job)]);
  expect(selectOutboxItems(phone.state)).toHaveLength(1);
});

it("refuses to close a copy of the draft that lacks a stored photo", async () => {
  const { phone, draft, job } = await createPhoneWithDraft();
  await phone.addPhoto(draft);
  await expect(phone.closeDraft(draft, job)).rejects.toMatchObject({ code: "invalid_report" });
});

it.each([
  [1, { drafts: 1, items: 0, uploads: 0 }],
  [2, { drafts: 0, items: 1, uploads: 1 }],
])("killed before write %d of a close, the store holds %j", async (ordinal, expectedCounts) => {
  const { phone, draft, job, storage } = await createPhoneWithDraft();
  const draftWithPhoto = await phone.addPhoto(draft);
  storage.failFromNthWrite(ordinal);
  await Promise.allSettled([phone.closeDraft(draftWithPhoto, job)]);
  await phone.restartApp();
  expect({
    drafts: selectDrafts(phone.state).length,
    items: selectOutboxItems(phone.state).length,
    uploads: selectUnsentUploads(phone.state).length,
  }).toEqual(expectedCounts);
});

it("deletes the file of a removed photo", async () => {
  const { phone, draft, files } = await createPhoneWithDraft();
  const { media } = await phone.addPhoto(draft);
  await phone.commands.removeDraftMedia(draft.jobId, media[0].id);
  expect(files.bytesByUri.size).toBe(0);
});

it("refuses a file above MAX_MEDIA_BYTES", async () => {
  const { phone, draft } = await createPhoneWithDraft();
  await expect(phone.addPhoto(draft, new Uint8Array(MAX_MEDIA_BYTES + 1))).rejects.toMatchObject({
    code: "file_too_large",
  });
});

it("refuses a photo beyond MAX_PHOTO_COUNT", async () => {
  const { phone, draft } = await createPhoneWithDraft();
  await Promise.all(Array.from({ length: MAX_PHOTO_COUNT }, () => phone.addPhoto(draft)));
  await expect(phone.addPhoto(draft)).rejects.toMatchObject({ code: "invalid_report" });
});
