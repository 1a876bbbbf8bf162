import { isJobClosed, pullResponseSchema } from "@meterway/domain";
import type { PullResponse } from "@meterway/domain";
import type { Page } from "@playwright/test";
import { CORS_HEADERS, PULL_URL, stallRequest } from "./networkSteps";
import { captureAtText, DEMO_LOGINS, fillField, pressButton, signIn, test } from "./screenshotTest";
import { closeNextStopOffline, openMyDay, openStop } from "./technicianSteps";

async function editPullReplies(
  page: Page,
  getChanges: (reply: PullResponse) => Partial<PullResponse>,
): Promise<void> {
  await page.route(PULL_URL, async (route) => {
    const reply = pullResponseSchema.parse(await (await route.fetch()).json());
    await route.fulfill({ json: { ...reply, ...getChanges(reply) }, headers: CORS_HEADERS });
  });
}

/** The list renders only the rows near the screen, so a later row cannot be scrolled to by its text. */
async function scrollDown(page: Page, distance: number): Promise<void> {
  await page.mouse.move(100, 450);
  await page.mouse.wheel(0, distance);
}

test("my day", async ({ page, context }) => {
  await openMyDay(page);
  await page.getByRole("switch").click();
  await captureAtText(page, /m away/, "my-day");

  await context.setOffline(true);
  await pressButton(page, "Start");
  await pressButton(page, "Back");
  await captureAtText(page, "1 unsynced", "my-day-offline");
  await scrollDown(page, 900);
  await captureAtText(page, "33 Quay Road", "my-day-rows");
  await scrollDown(page, 600);
  await captureAtText(page, "Left from yesterday", "my-day-other-days");
});

test("my day warnings", async ({ page }) => {
  await openMyDay(page, "/?location=denied&storage=low&maps=none");
  await page.getByRole("switch").click();
  await captureAtText(page, "Allow location", "my-day-warnings");

  await pressButton(page, "Today’s map");
  await captureAtText(page, "The map is not available", "day-map-unavailable");
  await pressButton(page, "Back");
  await page.getByRole("link").click();
  await captureAtText(page, "The map is not available", "job-detail-no-map");
  await pressButton(page, "Meter is here");
  await captureAtText(page, "Location needed", "meter-is-here-denied");
});

test("my day without jobs", async ({ page }) => {
  const failPulls = stallRequest(page, PULL_URL);
  await signIn(page, DEMO_LOGINS.technicianWithoutJobs);
  await captureAtText(page, "Syncing", "my-day-loading");

  await failPulls();
  await captureAtText(page, "Your jobs could not be loaded", "my-day-error");

  await page.unroute(PULL_URL);
  await page.reload();
  await captureAtText(page, "No jobs planned for today", "my-day-empty");
  await page.context().setOffline(true);
  await captureAtText(page, "You are offline", "my-day-empty-offline");
});

test("my day with every job closed", async ({ page }) => {
  await editPullReplies(page, ({ jobs, sites }) => ({
    jobs: jobs.filter(({ status }) => isJobClosed(status)),
    sites: sites.map((site) => ({ ...site, lat: null, lng: null })),
  }));
  await openMyDay(page);
  await captureAtText(page, "All done for today", "my-day-all-done");

  await pressButton(page, "To do 0");
  await captureAtText(page, "Nothing left to do", "my-day-no-filter-match");

  await pressButton(page, "Today’s map");
  await captureAtText(page, "No stops on the map yet", "day-map-empty");
});

test("report of a closed job", async ({ page }) => {
  await editPullReplies(page, ({ jobs }) => ({
    jobs: jobs.map((job) => ({ ...job, reportId: null })),
  }));
  await openMyDay(page);
  await openStop(page, "3 Linden Avenue");
  await pressButton(page, "Report");
  await captureAtText(page, "This job is already closed", "report-already-closed");
});

test("day map", async ({ page }) => {
  await openMyDay(page);
  await pressButton(page, "Today’s map");
  await page
    .getByLabel(/33 Quay Road.*position$/)
    .first()
    .click();
  await captureAtText(page, /m away/, "day-map");

  await pressButton(page, /jobs at this position$/);
  await page.getByRole("dialog").waitFor();
  await captureAtText(page, "jobs at this position", "day-map-shared-pin");
  await page.keyboard.press("Escape");

  await pressButton(page, /not on the map$/);
  await captureAtText(page, "Navigate by address", "day-map-unmapped");

  await page.goto("/?location=denied&network=offline");
  await pressButton(page, "Today’s map");
  await pressButton(page, "Show my position");
  await captureAtText(page, "Allow location", "day-map-denied-offline");
});

test("day search", async ({ page }) => {
  await openMyDay(page);
  await pressButton(page, "Search");
  await page.getByRole("searchbox").fill("quay");
  await captureAtText(page, "31 Quay Road", "day-search");
  await page.getByRole("searchbox").fill("harbour 99");
  await captureAtText(page, "Nothing matches", "day-search-no-match");
});

test("draft and no-position marks", async ({ page }) => {
  await openMyDay(page, "/?location=denied");
  await closeNextStopOffline(page);
  await pressButton(page, "Start");
  await fillField(page, "Notes", "The owner is fetching the key.");
  await pressButton(page, "Back");
  await scrollDown(page, 600);
  await captureAtText(page, /^Draft$/, "my-day-marks");

  await openStop(page, "18 Alder Street");
  await captureAtText(page, "Waiting to sync", "job-detail-no-position");
  await pressButton(page, "View report");
  await captureAtText(page, "Saved on this phone", "closed-report-offline");
});
