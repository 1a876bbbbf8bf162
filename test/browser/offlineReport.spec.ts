import sharp from "sharp";
import { DEMO_LOGINS, expect, signIn, test } from "../support/browser/fixtures";
import { reloadOffline } from "../support/browser/reloadOffline";
import {
  closeReport,
  getStopRows,
  recordMeter,
  startNextStop,
  takePhotos,
} from "../support/browser/technicianActions";

const NEXT_STOP = {
  address: "18 Alder Street",
  clientReference: "WO-004182",
  serial: "21WM408817",
};

test("a report closed offline survives a restart and reaches the server once, with its photos", async ({
  page,
  context,
  signInToApi,
}) => {
  const stopRow = getStopRows(page).filter({ hasText: NEXT_STOP.address });

  await test.step("close the report offline", async () => {
    await signIn(page, DEMO_LOGINS.technician);
    await expect(page.getByRole("link", { name: NEXT_STOP.address })).toBeVisible();
    await context.setOffline(true);

    await startNextStop(page);
    await recordMeter(page, "5042");
    await takePhotos(page, 2);
    await closeReport(page);
  });

  await test.step("restart the app, still offline", async () => {
    await reloadOffline(page);

    // The start, the report and two photos.
    await expect(page.getByText("4 unsynced")).toBeVisible();
    await expect(stopRow).toHaveAccessibleName(/Completed · Waiting to sync/);
  });

  await test.step("go online", async () => {
    await context.setOffline(false);

    await expect(stopRow).toHaveAccessibleName(/Completed · Synced/);
  });

  await test.step("find the report and its photos on the server", async () => {
    const coordinator = await signInToApi(DEMO_LOGINS.coordinator);
    const records = await coordinator.pullChanges();
    const job = records.jobs.find((job) => job.clientReference === NEXT_STOP.clientReference);
    const reports = records.reports.filter(({ jobId }) => jobId === job.id);
    const photos = records.media.filter(({ reportId }) => reportId === job.reportId);

    expect(job.status).toBe("completed");
    expect(reports).toMatchObject([
      { scannedSerial: NEXT_STOP.serial, readings: [{ value: 5042 }] },
    ]);
    expect(photos).toHaveLength(2);
    for (const photo of photos) {
      const { body } = await coordinator.downloadMedia(photo.id);
      const { format, width, height } = await sharp(body).metadata();
      expect(format).toBe("jpeg");
      expect(Math.max(width, height)).toBe(1600);
    }
  });
});
