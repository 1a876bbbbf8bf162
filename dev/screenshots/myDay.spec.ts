import { isJobClosed, pullResponseSchema } from "@meterway/domain";
import type { Page } from "@playwright/test";
import {
  captureMoment,
  captureVariants,
  DEMO_LOGINS,
  expect,
  signIn,
  test,
} from "./screenshotTest";

const PULL_URL = "**/sync/pull*";
const CORS_HEADERS = { "access-control-allow-origin": "*" };

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole("button", { name, exact: true }).last().click();
}

async function captureWhenShown(page: Page, text: string | RegExp, name: string): Promise<void> {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureVariants(page, name);
}

async function scrollDown(page: Page, distance: number): Promise<void> {
  await page.mouse.move(100, 450);
  await page.mouse.wheel(0, distance);
}

/** From the search screen. */
async function openJob(page: Page, address: string): Promise<void> {
  await page.getByRole("searchbox").fill(address);
  await pressButton(page, new RegExp(`^Stop \\d+ · ${address}`));
}

test("my day", async ({ page, context }) => {
  await signIn(page, DEMO_LOGINS.technician);
  await page.getByRole("switch").click();
  await captureWhenShown(page, /m away/, "my-day");

  await context.setOffline(true);
  await pressButton(page, "Start");
  await pressButton(page, "Back");
  await captureWhenShown(page, "1 unsynced", "my-day-offline");
  await scrollDown(page, 900);
  await captureWhenShown(page, "33 Quay Road", "my-day-rows");
  await scrollDown(page, 600);
  await captureWhenShown(page, "Left from yesterday", "my-day-other-days");
});

test("my day warnings", async ({ page }) => {
  await signIn(page, DEMO_LOGINS.technician, "/?location=denied&storage=low&maps=none");
  await page.getByRole("switch").click();
  await captureWhenShown(page, "Allow location", "my-day-warnings");

  await pressButton(page, "Today’s map");
  await captureWhenShown(page, "The map is not available", "day-map-unavailable");
  await pressButton(page, "Back");
  await page.getByRole("link").click();
  await captureWhenShown(page, "The map is not available", "job-detail-no-map");
  await pressButton(page, "Meter is here");
  await captureWhenShown(page, "Location needed", "meter-is-here-denied");
});

test("my day without jobs", async ({ page }) => {
  let releasePull = (): void => undefined;
  const pullRelease = new Promise<void>((resolve) => (releasePull = resolve));
  await page.route(PULL_URL, async (route) => {
    await pullRelease;
    await route.fulfill({ status: 503, headers: CORS_HEADERS });
  });
  await signIn(page, DEMO_LOGINS.technicianWithoutJobs);
  await captureWhenShown(page, "Syncing", "my-day-loading");

  releasePull();
  await captureWhenShown(page, "Your jobs could not be loaded", "my-day-error");

  await page.unroute(PULL_URL);
  await page.reload();
  await captureWhenShown(page, "No jobs planned for today", "my-day-empty");
});

test("my day with every job closed", async ({ page }) => {
  await page.route(PULL_URL, async (route) => {
    const reply = pullResponseSchema.parse(await (await route.fetch()).json());
    const jobs = reply.jobs.filter(({ status }) => isJobClosed(status));
    await route.fulfill({ json: { ...reply, jobs }, headers: CORS_HEADERS });
  });
  await signIn(page, DEMO_LOGINS.technician);
  await captureWhenShown(page, "All done for today", "my-day-all-done");

  await pressButton(page, "To do 0");
  await captureWhenShown(page, "Nothing left to do", "my-day-no-filter-match");
});

test("day map", async ({ page }) => {
  await signIn(page, DEMO_LOGINS.technician);
  await pressButton(page, "Today’s map");
  await page
    .getByLabel(/33 Quay Road.*position$/)
    .first()
    .click();
  await captureWhenShown(page, /m away/, "day-map");

  await pressButton(page, /not on the map$/);
  await captureWhenShown(page, "Navigate by address", "day-map-unmapped");
});

test("job detail", async ({ page }) => {
  await signIn(page, DEMO_LOGINS.technician);
  await pressButton(page, "Search");
  await page.getByRole("searchbox").fill("quay");
  await captureWhenShown(page, "31 Quay Road", "day-search");
  await page.getByRole("searchbox").fill("harbour 99");
  await captureWhenShown(page, "Nothing matches", "day-search-no-match");

  for (const [address, name] of [
    ["18 Alder Street", "job-detail"],
    ["2 Mill Lane", "job-detail-reopened"],
    ["31 Quay Road", "job-detail-registers"],
    ["47 Quay Road", "job-detail-long-address"],
    ["52 Quay Road", "job-detail-no-coordinates"],
  ] as const) {
    await openJob(page, address);
    await captureWhenShown(page, "Expected serial", name);
    await pressButton(page, "Back");
  }
});

test("meter is here", async ({ page }) => {
  await signIn(page, DEMO_LOGINS.technician, "/?location=poor");
  await page.getByRole("link").click();
  await pressButton(page, "Meter is here");
  await captureWhenShown(page, "Accurate to 65 m", "meter-is-here-locating");
  await captureWhenShown(page, "The GPS signal is weak", "meter-is-here-weak-signal");

  await pressButton(page, "Save anyway");
  await captureWhenShown(page, "Exact position", "meter-is-here-saved");
});

test("closed job", async ({ page }) => {
  await signIn(page, DEMO_LOGINS.technician);
  await pressButton(page, /^Stop 1 ·/);
  await captureWhenShown(page, "Expected serial", "job-detail-closed");
  await pressButton(page, "View report");
  await captureWhenShown(page, "This report is closed", "closed-report");

  await pressButton(page, /photo 1 of/i);
  await captureWhenShown(page, /^Photo 1 of/, "photo-viewer");
  await page.mouse.dblclick(195, 400, { delay: 40 });
  await expect(page.locator("[style*='scale(2.5)']")).toBeVisible();
  await captureMoment(page, "photo-viewer-zoomed");
});
