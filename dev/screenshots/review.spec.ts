import type { Page } from "@playwright/test";
import { createCompany } from "../../apps/server/src/companies/createCompany";
import { captureVariants, DEMO_LOGINS, expect, signIn, test } from "./screenshotTest";

async function openReview(page: Page, login = DEMO_LOGINS.coordinator): Promise<void> {
  await signIn(page, login);
  await page.getByRole("tab", { name: "Review" }).click();
}

function clickButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole("button", { name }).first().click();
}

async function captureState(
  page: Page,
  expectedText: string | RegExp,
  name: string,
): Promise<void> {
  const text = page.getByText(expectedText).filter({ visible: true }).first();
  await expect(text).toBeVisible();
  await text.scrollIntoViewIfNeeded();
  await captureVariants(page, name);
}

test("review list", async ({ page }) => {
  await openReview(page);
  await captureState(page, "Approve all unflagged", "review-list");

  await clickButton(page, "Approve all unflagged");
  await captureState(page, "cannot be reopened", "review-approve-all");
  await clickButton(page, "Cancel");

  await clickButton(page, /^Flagged/);
  await captureState(page, "flagged reports", "review-flagged");

  await page.getByRole("searchbox").fill("no such street");
  await captureState(page, "No reports match", "review-no-matches");
});

test("revisits", async ({ page }) => {
  await openReview(page);
  await clickButton(page, /\d Failed/);
  await clickButton(page, "17 Linden Avenue");
  await captureState(page, "Plan a revisit", "review-report-failed");
  await clickButton(page, "Back");

  await clickButton(page, "Select jobs to revisit");
  await clickButton(page, "Select all");
  await page.getByRole("checkbox").first().click();
  await captureState(page, /Revisit \d+ jobs/, "review-selection");

  await clickButton(page, /Revisit \d+ jobs/);
  await captureState(page, "Plan revisits", "review-revisit-sheet");
});

test("report", async ({ page }) => {
  await openReview(page);
  await clickButton(page, /^Lower reading/);
  await clickButton(page, "24 Linden Avenue");
  await captureState(page, "Lower than the last reading", "review-report");

  await clickButton(page, "Reopen with note");
  await clickButton(page, "Reopen job");
  await captureState(page, "Fill in this field.", "review-reopen-sheet");
});

test("exceptional reports", async ({ page }) => {
  await openReview(page);
  await clickButton(page, "Replacement");
  await captureState(page, "Open job", "review-report-replacement");
  await clickButton(page, "Back");

  await clickButton(page, /^Photos missing/);
  await clickButton(page, "flagged report");
  await captureState(page, "not arrived yet", "review-report-photos-missing");
  await clickButton(page, "Back");

  await clickButton(page, /^Serial mismatch/);
  await clickButton(page, "flagged report");
  await captureState(page, "Expected serial", "review-report-serial-mismatch");
  await clickButton(page, "Back");

  await clickButton(page, /^All$/);
  await page.getByRole("searchbox").fill("10 Dock Street");
  await clickButton(page, "10 Dock Street");
  await captureState(page, "Open job", "review-report-second");
});

test("site history", async ({ page, context }) => {
  await openReview(page);
  await page.getByRole("searchbox").fill("24 Linden");
  await clickButton(page, "24 Linden Avenue");
  await context.setOffline(true);
  await clickButton(page, "Site history");
  await captureState(page, "Only the visits saved", "site-history-offline");
  await context.setOffline(false);
  await clickButton(page, "Back");
  await clickButton(page, "Back");

  await page.getByRole("searchbox").fill("4 Alder");
  await clickButton(page, "4 Alder Street");
  await clickButton(page, "Site history");
  await captureState(page, /\d visits/, "site-history");
});

test("conflict log", async ({ page }) => {
  await openReview(page);
  await clickButton(page, "Conflict log");
  await captureState(page, "Last 30 days", "conflict-log");
});

test("review in a new company", async ({ page, server }) => {
  const admin = { displayName: "Nora Blum", email: "nora@example.com" };
  const { temporaryPassword } = await createCompany(server.context, {
    name: "Blum Metering",
    timeZone: "Europe/Rome",
    admin,
  });
  await openReview(page, { ...admin, password: temporaryPassword, role: "admin" });
  await captureState(page, "Nothing to review", "review-empty");

  await clickButton(page, "Conflict log");
  await captureState(page, "No conflicts", "conflict-log-empty");
});
