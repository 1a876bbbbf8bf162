import { openOfficeTab } from "./officeSteps";
import { captureAtText, captureVariants, pressButton, test } from "./screenshotTest";

test("map of jobs", async ({ page }) => {
  await openOfficeTab(page, "Map");
  await captureAtText(page, "on shift", "map");

  await pressButton(page, /not on the map/);
  await captureAtText(page, "edit its site", "map-unmapped");
  await page.keyboard.press("Escape");

  await pressButton(page, /on shift/);
  await captureAtText(page, "share their position", "map-technicians");

  await pressButton(page, /Ana Ruiz/);
  await captureVariants(page, "map-technician");

  await pressButton(page, "All crews");
  await captureVariants(page, "map-crew-filter");

  await page.getByRole("radio", { name: "North" }).click();
  await page.getByRole("button", { name: /^18 Alder Street · Planned/ }).dispatchEvent("click");
  await captureAtText(page, "Open job", "map-summary");

  await page.getByRole("button", { name: "3 jobs here" }).dispatchEvent("click");
  await captureAtText(page, "3 jobs here", "map-jobs-at-one-point");
});

test("map filters", async ({ page, context }) => {
  await openOfficeTab(page, "Map");
  await pressButton(page, "Today");
  await captureAtText(page, "Any date", "map-date-filter");

  await page.getByRole("radio", { name: "This week" }).click();
  await captureVariants(page, "map-week");

  await pressButton(page, "This week");
  await page.getByRole("radio", { name: "Tomorrow" }).click();
  await pressButton(page, "Any status");
  await captureVariants(page, "map-status-filter");

  await page.getByRole("radio", { name: "Failed" }).click();
  await context.setOffline(true);
  await captureAtText(page, "may be out of date", "map-offline-no-matches");
});

test("map without a Maps key", async ({ page }) => {
  await openOfficeTab(page, "Map", "/?maps=none");
  await captureAtText(page, "has no maps", "map-no-key");
});
