import { stallRequest } from "./networkSteps";
import { fillSearch, goOffline, openOfficeTab, openSearchResult } from "./officeSteps";
import { captureAtText, captureVariants, pressButton, test } from "./screenshotTest";

test.beforeEach(({ page }) => openOfficeTab(page, "Review"));

test("review list", async ({ page }) => {
  await captureAtText(page, "Approve all unflagged", "review-list");

  await pressButton(page, /^Approve all unflagged/);
  await captureAtText(page, "cannot be reopened", "review-approve-all");
  await pressButton(page, "Cancel");

  await pressButton(page, /^Flagged/);
  await captureAtText(page, "flagged reports", "review-flagged");

  await pressButton(page, "Search reports");
  await fillSearch(page, "no such street");
  await captureAtText(page, "No reports match", "review-no-matches");

  await pressButton(page, /^Conflict log/);
  await captureAtText(page, "Last 30 days", "conflict-log");
});

test("offline approval", async ({ page, context }) => {
  await context.setOffline(true);
  await pressButton(page, /^Approve all unflagged/);
  await pressButton(page, /^Approve \d+ reports/);
  await pressButton(page, /\d Approved/);
  await captureAtText(page, "unsynced", "review-approved-offline");
});

test("revisits", async ({ page }) => {
  await pressButton(page, /\d Failed/);
  await pressButton(page, "Select jobs to revisit");
  await pressButton(page, "Select all");
  await page.getByRole("checkbox").first().click();
  await captureAtText(page, /Revisit \d+ jobs/, "review-selection");

  await pressButton(page, /Revisit \d+ jobs/);
  await captureAtText(page, "Plan revisits", "review-revisit-sheet");
  await page.keyboard.press("Escape");

  await pressButton(page, "Cancel selection");
  await pressButton(page, "Search reports");
  await openSearchResult(page, "17 Linden Avenue");
  await captureAtText(page, "Plan a revisit", "review-report-failed");
});

test("flagged report", async ({ page }) => {
  await pressButton(page, /^Flagged/);
  await pressButton(page, /24 Linden Avenue/);
  await captureAtText(page, "Lower than the last reading", "review-report");

  await pressButton(page, /^Open photo 1/);
  await captureVariants(page, "review-photo");
  await pressButton(page, "Close");

  await pressButton(page, "Reopen with note");
  await pressButton(page, "Reopen job");
  await captureAtText(page, "Fill in this field.", "review-reopen-sheet");
});

test("exceptional reports", async ({ page }) => {
  await pressButton(page, /Replacement/);
  await captureAtText(page, "Site history", "review-report-replacement");
  await pressButton(page, "Back");

  for (const [flagName, text, name] of [
    [/^Photos missing/, "not arrived yet", "review-report-photos-missing"],
    [/^Serial mismatch/, "Expected serial", "review-report-serial-mismatch"],
    [/^Second report/, "Both were kept", "review-report-second"],
  ] as const) {
    await pressButton(page, flagName);
    await pressButton(page, /flagged report/);
    await captureAtText(page, text, name);
    await pressButton(page, "Back");
  }
});

test("site history", async ({ page, context }) => {
  await pressButton(page, "Search reports");
  await openSearchResult(page, "4 Alder Street");
  const failHistoryRequest = stallRequest(page, "**/history");
  await pressButton(page, /Site history/);
  await captureVariants(page, "site-history-loading");

  await failHistoryRequest();
  await captureAtText(page, "Older visits", "site-history-error");

  await goOffline(page);
  await captureAtText(page, "You are offline", "site-history-offline");

  await context.setOffline(false);
  await page.getByText(/\d visits/).waitFor();
  await captureVariants(page, "site-history");
});
