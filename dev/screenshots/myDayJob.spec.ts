import {
  captureAtText,
  captureMoment,
  DEMO_LOGINS,
  expect,
  pressButton,
  test,
} from "./screenshotTest";
import { findOpenJobId, openMyDay, openStop, pushRemoteItem } from "./technicianSteps";

const ADDRESSES_BY_PICTURE_NAME = {
  "job-detail": "18 Alder Street",
  "job-detail-reopened": "2 Mill Lane",
  "job-detail-registers": "31 Quay Road",
  "job-detail-long-address": "47 Quay Road",
  "job-detail-no-coordinates": "52 Quay Road",
};

const SHEET_TITLES_BY_LOCATION_CONDITION = {
  reduced: "Precise location needed",
  none: "No position found",
  distant: "Move the meter’s position?",
};

test("job detail", async ({ page, server }) => {
  await openMyDay(page);
  await pressButton(page, "Search");
  for (const [name, address] of Object.entries(ADDRESSES_BY_PICTURE_NAME)) {
    await page.getByRole("searchbox").fill(address);
    await openStop(page, address);
    await captureAtText(page, /stop \d+ of/, name);
    await pressButton(page, "Back");
  }

  await openStop(page, "52 Quay Road");
  await pushRemoteItem(page, server, DEMO_LOGINS.coordinator, {
    entity: "job",
    entityId: await findOpenJobId(server, "52 Quay Road"),
    payload: { crewId: null },
  });
  await captureAtText(page, "The office took this job", "job-detail-missing");
});

test("meter is here", async ({ page }) => {
  await openMyDay(page, "/?location=poor");
  await page.getByRole("link").click();
  await pressButton(page, "Meter is here");
  await captureAtText(page, "Accurate to 65 m", "meter-is-here-locating");
  await captureAtText(page, "The GPS signal is weak", "meter-is-here-weak-signal");
  await pressButton(page, "Save anyway");
  await captureAtText(page, "Exact position", "meter-is-here-saved");

  for (const [condition, title] of Object.entries(SHEET_TITLES_BY_LOCATION_CONDITION)) {
    await page.goto(`/?location=${condition}`);
    await page.getByRole("link").click();
    await pressButton(page, "Meter is here");
    await captureAtText(page, title, `meter-is-here-${condition}`);
  }
});

test("closed job", async ({ page }) => {
  await openMyDay(page);
  await openStop(page, "3 Linden Avenue");
  await captureAtText(page, "View report", "job-detail-closed");
  await pressButton(page, "View report");
  await captureAtText(page, /^Report$/, "closed-report");

  await pressButton(page, /photo 1 of/i);
  await captureAtText(page, /^Photo 1 of/, "photo-viewer");
  await page.mouse.dblclick(195, 400, { delay: 40 });
  await expect(page.locator("[style*='scale(2.5)']")).toBeVisible();
  await captureMoment(page, "photo-viewer-zoomed");
});

test("closed job whose photo does not load", async ({ page, context }) => {
  await page.route("**/media/*", (route) => route.abort());
  await openMyDay(page);
  await openStop(page, "3 Linden Avenue");
  await pressButton(page, "View report");
  await captureAtText(page, /^Report$/, "closed-report-no-photo");
  await pressButton(page, /photo 1 of/i);
  await captureAtText(page, "not available yet", "photo-viewer-error");
  await context.setOffline(true);
  await captureAtText(page, "when the signal returns", "photo-viewer-offline");
});
