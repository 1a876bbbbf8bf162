import type { Page } from "@playwright/test";
import { fillField, pressButton } from "../browser/pageActions";
import { captureAtText, DEMO_LOGINS, signIn, test } from "./screenshotTest";

async function openReport(page: Page, address: string, url?: string): Promise<void> {
  await signIn(page, DEMO_LOGINS.technician, url);
  await pressButton(page, /^To do/);
  await pressButton(page, new RegExp(`^Stop \\d+ · ${address}`));
  await pressButton(page, "Report");
}

test("routine reading", async ({ page }) => {
  await openReport(page, "18 Alder Street");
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
  await fillField(page, "Removed meter", "21WM408817");
  await captureAtText(page, "Switch to that job", "report-other-meter");
  await captureAtText(page, "First readings", "report-replacement");

  await pressButton(page, "Add register");
  await captureAtText(page, "As on the meter", "report-register");
  await page.keyboard.press("Escape");

  await page.getByRole("radio", { name: "Not accessible" }).click();
  await page.getByRole("radio", { name: "Locked" }).click();
  await captureAtText(page, "What stopped you?", "report-no-access");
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

  const fileChooser = page.waitForEvent("filechooser");
  await pressButton(page, "Attach a file");
  await (await fileChooser).setFiles("dev/demo/test-certificate.pdf");
  await captureAtText(page, "Discard draft", "report-attachments");

  await pressButton(page, "Discard draft");
  await captureAtText(page, "Discard this draft?", "report-discard");
});

test("meter finder", async ({ page }) => {
  await signIn(page, DEMO_LOGINS.technician);
  await pressButton(page, "Scan meter");
  await captureAtText(page, "On your list", "meter-finder");

  await pressButton(page, "Type it instead");
  await fillField(page, "Serial", "46260789");
  await captureAtText(page, "Use this serial", "scanner-manual-entry");

  await pressButton(page, "Use this serial");
  await captureAtText(page, "No job for this meter", "meter-finder-no-job");
});
