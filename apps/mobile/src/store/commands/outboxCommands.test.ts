import { buildDraft, TEST_NOW } from "../../../../../test/support/builders";
import { createFakePhone, MINUTE_MS, PHOTO } from "../../../../../test/support/sync/fakePhone";
import { selectDrafts, selectJobById, selectOutboxItems, selectUnsyncedCount } from "..";

async function createPhoneWithRejectedReport() {
  const setup = await createFakePhone();
  const draft = await setup.phone.closeJob(setup.job, [PHOTO]);
  await setup.rejectItem();
  return { ...setup, draft, itemId: selectOutboxItems(setup.phone.state)[0].id };
}

it("no longer applies a rejected report to its job", async () => {
  const { phone, job } = await createPhoneWithRejectedReport();
  expect(selectJobById(phone.state, job.id).status).toBe("planned");
});

it("sends a retried report and its photo", async () => {
  const { phone, itemId } = await createPhoneWithRejectedReport();
  await phone.commands.retryItem(itemId);
  await phone.sync();
  expect(selectUnsyncedCount(phone.state)).toBe(0);
});

it("turns a rejected report back into its draft", async () => {
  const { phone, itemId, draft } = await createPhoneWithRejectedReport();
  await phone.commands.editRejectedReport(itemId);
  expect(selectDrafts(phone.state)).toMatchObject([draft]);
  expect(selectUnsyncedCount(phone.state)).toBe(0);
});

it("keeps the closing time of a rejected report that is corrected after a restart", async () => {
  const { phone, itemId, job } = await createPhoneWithRejectedReport();
  await phone.commands.editRejectedReport(itemId);
  jest.advanceTimersByTime(90 * MINUTE_MS);
  await phone.restartApp();
  await phone.closeDraft(selectDrafts(phone.state)[0], job);
  expect(selectOutboxItems(phone.state)).toMatchObject([{ payload: { closedAt: TEST_NOW } }]);
});

it("does not replace a newer draft with a rejected report", async () => {
  const { phone, itemId, job } = await createPhoneWithRejectedReport();
  await phone.commands.saveDraft(buildDraft({ jobId: job.id }));
  await expect(phone.commands.editRejectedReport(itemId)).rejects.toMatchObject({
    code: "report_locked",
  });
});

it("deletes the photo of a discarded report", async () => {
  const { phone, itemId, files } = await createPhoneWithRejectedReport();
  await phone.commands.discardItem(itemId);
  expect(files.bytesByUri.size).toBe(0);
});

it("refuses to discard an item that is still pending", async () => {
  const { phone, job } = await createFakePhone();
  await phone.startJob(job);
  const [item] = selectOutboxItems(phone.state);
  await expect(phone.commands.discardItem(item.id)).rejects.toMatchObject({ code: "not_found" });
});
