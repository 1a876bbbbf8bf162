import { buildDraft } from "../../../../test/support/builders";
import { createFakePhone, PHOTO } from "../../../../test/support/sync/fakePhone";

it("copies a local file under fileName without a request", async () => {
  const { phone, api, job, files } = await createFakePhone();
  const draft = await phone.addPhoto(buildDraft({ jobId: job.id }), PHOTO);

  const uri = await phone.commands.copyMediaFile(draft.media[0].id, "Dial.jpg");

  expect(uri).toMatch(/\/Dial\.jpg$/);
  expect(files.readBytes(uri)).toEqual(PHOTO);
  expect(api.requests).toEqual([]);
});
