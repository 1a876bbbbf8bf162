import { MAX_ATTACHMENT_COUNT, MAX_MEDIA_BYTES, MAX_PHOTO_COUNT } from "@meterway/domain";
import { act, screen } from "@testing-library/react-native";
import { closeReport, fillMeter, setUpReport, takePhotos } from "../support/app/reportActions";
import { pressButton } from "../support/app/userActions";
import { setUpTestServer } from "../support/server/testServer";

const server = setUpTestServer();

async function attachFile(services, name: string, byteCount = 16) {
  services.documentPicker.nextDocument = {
    name,
    mime: "application/pdf",
    bytes: new Uint8Array(byteCount),
  };
  await pressButton("Attach a file");
}

describe("photos", () => {
  it("compresses a photo to 1600 px at quality 0.7", async () => {
    const { services } = await setUpReport(server);

    await takePhotos(1);

    expect(services.imageEditor.savedJpegs).toEqual([{ width: 1600, height: 1200, quality: 0.7 }]);
  });

  it("disables the shutter at MAX_PHOTO_COUNT", async () => {
    await setUpReport(server);
    await takePhotos(MAX_PHOTO_COUNT - 1);
    await pressButton("Add photo");

    await pressButton("Take photo");

    expect(await screen.findByText(/A report holds 10 photos/)).toBeVisible();
    expect(screen.getByRole("button", { name: "Take photo" })).toBeDisabled();
  });

  it("does not send a removed photo", async () => {
    const { getOfficeView } = await setUpReport(server);
    await fillMeter();
    await takePhotos(2);

    await pressButton("Remove photo 1");
    await pressButton("Remove");
    await closeReport();

    expect((await getOfficeView()).media).toHaveLength(1);
  });

  it("says when a capture fails", async () => {
    const { services } = await setUpReport(server);
    services.camera.captureError = new Error("Camera is unbound");
    await pressButton("Add photo");

    await pressButton("Take photo");

    expect(await screen.findByText("The photo was not taken. Try again.")).toBeVisible();
  });

  it("explains a denied camera", async () => {
    const { services } = await setUpReport(server);
    services.camera.permission = "denied";

    await pressButton("Add photo");

    expect(await screen.findByText("Camera needed for photos")).toBeVisible();
  });
});

describe("attachments", () => {
  it("sends an attachment under its name", async () => {
    const { services, getOfficeView } = await setUpReport(server);
    await fillMeter();

    await attachFile(services, "Prüfprotokoll.pdf");
    await closeReport();

    expect((await getOfficeView()).media).toMatchObject([
      { kind: "file", name: "Prüfprotokoll.pdf" },
    ]);
  });

  it("refuses a file above MAX_MEDIA_BYTES and keeps no copy", async () => {
    const { services } = await setUpReport(server);

    await attachFile(services, "plan.pdf", MAX_MEDIA_BYTES + 1);

    expect(
      await screen.findByText("That file is larger than 10 MB. Choose a smaller one."),
    ).toBeVisible();
    expect(services.files.bytesByUri.size).toBe(0);
  });

  it("offers no more than MAX_ATTACHMENT_COUNT", async () => {
    const { services } = await setUpReport(server);

    for (let index = 0; index < MAX_ATTACHMENT_COUNT; index += 1) {
      await attachFile(services, `page-${index}.pdf`);
    }

    expect(await screen.findByText(/A report holds 5 files/)).toBeVisible();
    expect(screen.queryByRole("button", { name: "Attach a file" })).toBeNull();
  });
});

it("warns in the editor when storage is low", async () => {
  const { services } = await setUpReport(server);

  services.files.freeByteCount = 120 * 1024 ** 2;
  await act(async () => services.lifecycle.emit(true));

  expect(await screen.findByText(/Less than 200 MB is free/)).toBeVisible();
});
