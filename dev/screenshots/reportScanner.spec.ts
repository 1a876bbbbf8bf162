import { SCAN_TIME_LIMIT_MS } from "../../apps/mobile/src/features/technician/hooks/scanner/runScanLoop";
import { startNextStop } from "../../test/support/browser/technicianActions";
import { captureAtText, fillField, pressButton, test } from "./screenshotTest";
import { closeNextStopOffline, NEXT_STOP_SERIAL, openMyDay } from "./technicianSteps";

test("meter finder", async ({ page }) => {
  await openMyDay(page, `/?serial=${NEXT_STOP_SERIAL}&barcode=46260789`);
  await pressButton(page, "Scan meter");
  await captureAtText(page, "On your list", "meter-finder");

  await pressButton(page, "Type it instead");
  await fillField(page, "Serial", "46260789");
  await captureAtText(page, "Use this serial", "scanner-manual-entry");

  await pressButton(page, "Use this serial");
  await captureAtText(page, "No job for this meter", "meter-finder-no-job");

  await pressButton(page, "Back to My Day");
  await closeNextStopOffline(page);
  await pressButton(page, "Scan meter");
  await pressButton(page, /On your list/);
  await captureAtText(page, "already has a report", "meter-finder-closed-job");
});

test("scanner without a serial in view", async ({ page }) => {
  await page.clock.install();
  await openMyDay(page, "/?camera=covered");
  await startNextStop(page);
  await pressButton(page, "Scan");
  await captureAtText(page, "Hold the phone steady", "scanner-searching");

  await page.clock.fastForward(SCAN_TIME_LIMIT_MS);
  await captureAtText(page, "Paused to save battery", "scanner-paused");
});

test("camera failures", async ({ page }) => {
  await openMyDay(page, "/?camera=failing");
  await startNextStop(page);
  await pressButton(page, "Scan");
  await captureAtText(page, "Scanning is not working", "scanner-failed");
  await pressButton(page, "Back");
  await pressButton(page, "Add photo");
  await pressButton(page, "Take photo");
  await captureAtText(page, "The photo was not taken", "photo-capture-failed");

  await page.goto("/?camera=busy");
  await pressButton(page, "Report");
  await pressButton(page, "Add photo");
  await captureAtText(page, "The camera did not start", "photo-capture-busy");
});
