import { expect } from "@playwright/test";
import type { Page } from "@playwright/test";
import { fillField, pressButton } from "../../../dev/browser/pageActions";

/** The rows of today's jobs on My Day. A row's name holds its address, status and sync state. */
export function getStopRows(page: Page) {
  return page.getByRole("button", { name: /^Stop \d+ · / });
}

/** Leads from My Day to the Report Editor of the next stop. */
export async function startNextStop(page: Page) {
  await pressButton(page, "Start");
  await expect(page.getByRole("heading", { name: "Report" })).toBeVisible();
}

/** Scans the expected serial and types `reading`. */
export async function recordMeter(page: Page, reading: string) {
  await pressButton(page, "Scan");
  await pressButton(page, / · Expected$/);
  await fillField(page, "Total reading", reading);
}

/** From the Report Editor of a draft without photos, and back. */
export async function takePhotos(page: Page, photoCount: number) {
  await pressButton(page, "Add photo");
  for (let position = 1; position <= photoCount; position += 1) {
    await pressButton(page, "Take photo");
    await expect(page.getByRole("heading", { name: `${position} of 10` })).toBeVisible();
  }
  await pressButton(page, "Done");
}

export async function closeReport(page: Page) {
  await pressButton(page, "Close");
  await expect(page.getByRole("heading", { name: "Report" })).toBeHidden();
}
