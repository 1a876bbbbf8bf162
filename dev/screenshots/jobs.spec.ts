import type { Page } from "@playwright/test";
import { fillSearch, openOfficeTab, openSearchResult } from "./officeSteps";
import {
  captureAtText,
  captureVariants,
  DEMO_LOGINS,
  fillField,
  pressButton,
  test,
} from "./screenshotTest";
import { findOpenJobId, pushRemoteItem } from "./technicianSteps";

async function openJobFromList(page: Page, status: string, rowName: RegExp) {
  await pressButton(page, "Any status");
  await page.getByRole("radio", { name: status }).click();
  await page.getByRole("button", { name: rowName }).first().click();
}

test("job overview and edit", async ({ page }) => {
  await openOfficeTab(page, "Planning");
  await pressButton(page, /^2 Mill Lane.*Reopened/);
  await captureAtText(page, "Edit site", "job-overview-reopened");

  await pressButton(page, "Edit");
  await captureAtText(page, "Save", "job-edit");

  await pressButton(page, /^Crew or technician:/);
  await captureAtText(page, "Crew · ", "job-edit-assignee");

  await page.getByRole("radio", { name: "Harbour" }).click();
  await pressButton(page, "Back");
  await captureAtText(page, "Discard your changes?", "job-edit-discard");
});

test("job deletion without a Maps key", async ({ page }) => {
  await openOfficeTab(page, "Map", "/?maps=none");
  await openJobFromList(page, "Planned", /approximate/);
  await captureAtText(page, /^Delete$/, "job-overview-planned");

  await pressButton(page, "Delete");
  await captureAtText(page, "Delete job", "job-delete");
});

test("closed job and its site", async ({ page }) => {
  await openOfficeTab(page, "Map", "/?maps=none");
  await openJobFromList(page, "Completed", /exact/);
  await captureAtText(page, "Open report", "job-overview-completed");

  await pressButton(page, "Edit site");
  await captureAtText(page, "Save", "site-edit");

  await pressButton(page, "Reset to approximate");
  await captureAtText(page, "Reset position", "site-reset");

  await pressButton(page, "Reset position");
  await pressButton(page, "Add register");
  await pressButton(page, "Save");
  await captureAtText(page, "Enter the reading or remove it.", "site-edit-error");
});

test("new job", async ({ page, context }) => {
  await openOfficeTab(page, "Planning");
  await pressButton(page, "New job");
  await pressButton(page, "Create job");
  await captureAtText(page, "Choose a site or add a new one.", "job-new-errors");

  await pressButton(page, /^Site:/);
  await fillSearch(page, "18 Alder Street");
  await captureVariants(page, "job-site-search");

  await context.setOffline(true);
  await fillSearch(page, "5 Orchard Rise");
  await captureAtText(page, "You are offline", "job-site-search-offline");

  await pressButton(page, "New site");
  await captureAtText(page, "Find a site", "job-new-site");

  await pressButton(page, "Place the pin");
  await page.getByLabel("Tap the map where the site is.").click();
  await captureAtText(page, "Use this position", "site-pin");
});

test("overdue job that cannot be saved", async ({ page }) => {
  await openOfficeTab(page, "Planning");
  await page.goto("/?storage=full");
  await pressButton(page, /overdue$/);
  await pressButton(page, /Planned Overdue/);
  await captureAtText(page, "This job is overdue", "job-overview-overdue");

  await pressButton(page, "Edit");
  await fillField(page, "Instructions", "Ring twice");
  await pressButton(page, "Save");
  await page.getByRole("alert").last().waitFor();
  await captureVariants(page, "job-edit-failed");
});

test("job with a long address", async ({ page }) => {
  await openOfficeTab(page, "Planning");
  await pressButton(page, "Search jobs");
  await fillSearch(page, "quay road");
  await captureAtText(page, "Staircase C", "job-search-long-address");

  await openSearchResult(page, "Staircase C");
  await captureAtText(page, "Edit site", "job-overview-long-address");
});

test("job that a colleague deletes", async ({ page, server }) => {
  await openOfficeTab(page, "Planning");
  await pressButton(page, /^18 Alder Street/);
  const entityId = await findOpenJobId(server, "18 Alder Street");
  await pushRemoteItem(page, server, DEMO_LOGINS.admin, { entity: "job", entityId, op: "delete" });
  await captureAtText(page, "This job no longer exists", "job-not-found");
});
