import type { Page } from "@playwright/test";
import { pickFile } from "../../test/support/browser/fileActions";
import { captureAtText, fillField, pressButton, test } from "./screenshotTest";
import { NEXT_STOP_SERIAL, openMyDay, openStop } from "./technicianSteps";

async function openReport(page: Page, address: string, url?: string): Promise<void> {
  await openMyDay(page, url);
  await pressButton(page, /^To do/);
  await openStop(page, address);
  await pressButton(page, "Report");
}

test("routine reading", async ({ page }) => {
  await openReport(page, "18 Alder Street");
  await pressButton(page, "Close");
  await captureAtText(page, "Enter at least one reading.", "report-missing-entries");

  await pressButton(page, "Scan");
  await captureAtText(page, "Tap the serial to confirm", "scanner");

  await pressButton(page, /Expected/);
  await pressButton(page, "Add photo");
  await pressButton(page, "Take photo");
  await pressButton(page, "Take photo");
  await captureAtText(page, "2 of 10", "photo-capture");

  await pressButton(page, "Done");
  await fillField(page, "Total reading", "5042");
  await captureAtText(page, "Not accessible", "report-editor");

  await pressButton(page, "Remove photo 2");
  await captureAtText(page, "Remove this photo?", "report-remove-photo");
  await pressButton(page, "Cancel");

  await fillField(page, "Total reading", "50420");
  await pressButton(page, "Close");
  await captureAtText(page, "Much higher than the last reading", "report-high-reading");
  await pressButton(page, "Correct it");

  await fillField(page, "Total reading", "4000");
  await pressButton(page, "Close");
  await captureAtText(page, "Lower than the last reading", "report-lower-reading");

  await pressButton(page, "Keep 4000");
  await captureAtText(page, "Report closed", "report-next-stop");
});

test("serial mismatch", async ({ page }) => {
  await openReport(page, "18 Alder Street", "/?serial=21WM4O8817");
  await pressButton(page, "Scan");
  await pressButton(page, /Check/);
  await captureAtText(page, "The camera read", "scanner-look-alike");

  await pressButton(page, "Scan again");
  await pressButton(page, "21WM4O8817");
  await pressButton(page, "Close");
  await captureAtText(page, "Differs", "report-mismatch");

  await pressButton(page, "Correct the site’s serial");
  await captureAtText(page, "On the meter", "report-serial-correction");
});

test("replacement and no access", async ({ page }) => {
  await openReport(page, "2 Mill Lane");
  await fillField(page, "Removed meter", NEXT_STOP_SERIAL);
  await captureAtText(page, "Switch to that job", "report-other-meter");
  await captureAtText(page, "First readings", "report-replacement");

  await pressButton(page, "Add register");
  await captureAtText(page, "As on the meter", "report-register");
  await page.keyboard.press("Escape");

  await page.getByRole("radio", { name: "Not accessible" }).click();
  await page.getByRole("radio", { name: "Locked" }).click();
  await captureAtText(page, "What stopped you?", "report-no-access");
});

test("several registers", async ({ page }) => {
  await openReport(page, "31 Quay Road", "/?serial=4626O789&barcode=1EBZ0100507409");
  await pressButton(page, "Scan");
  await captureAtText(page, /^More$/, "scanner-many-candidates");

  await pressButton(page, "1EBZ0100507409");
  await fillField(page, "Day reading", "8300");
  await captureAtText(page, "Differs", "report-long-serial");
  await captureAtText(page, "Night", "report-registers");
  await pressButton(page, "Edit register Day");
  await captureAtText(page, "Remove register", "report-register-edit");
});

test("several meters in one building", async ({ page }) => {
  await openMyDay(page, "/?serial=22WM509091");
  await pressButton(page, "Scan meter");
  await pressButton(page, /On your list/);
  await page.getByRole("radio", { name: "Other" }).click();
  await pressButton(page, "Close");
  await captureAtText(page, "Scan next", "report-scan-next");
});

test("denied permissions and low storage", async ({ page }) => {
  await openReport(page, "47 Quay Road", "/?camera=denied&location=denied&storage=low");
  await captureAtText(page, "Less than 200 MB", "report-low-storage");

  await pressButton(page, "Scan");
  await captureAtText(page, "Camera needed to scan", "scanner-denied");
  await pressButton(page, "Back");

  await pressButton(page, "Add photo");
  await captureAtText(page, "Camera needed for photos", "photo-capture-denied");
  await pressButton(page, "Back");

  await pickFile(page, "Attach a file", "dev/demo/test-certificate.pdf");
  await captureAtText(page, "Discard draft", "report-attachments");
  await pressButton(page, "Remove test-certificate.pdf");
  await captureAtText(page, "Remove this attachment?", "report-remove-attachment");
  await pressButton(page, "Cancel");

  await pressButton(page, "Discard draft");
  await captureAtText(page, "Discard this draft?", "report-discard");
});
