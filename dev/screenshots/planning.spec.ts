import type { Locator, Page } from "@playwright/test";
import { dragTo, moveDrag, startDrag } from "../../test/support/browser/dragTo";
import { fillSearch, openOfficeTab } from "./officeSteps";
import {
  captureAtText,
  captureMoment,
  captureVariants,
  expect,
  fillField,
  pressButton,
  test,
} from "./screenshotTest";

function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole("button", { name, exact: true });
}

function getGroup(page: Page, name: string): Locator {
  return page.getByRole("group", { name, exact: true });
}

function getOpenJob(page: Page, groupName: string): Locator {
  return getGroup(page, groupName)
    .getByRole("button", { name: /· (Unassigned|Planned|In progress|Reopened)$/ })
    .first();
}

async function previewPlan(page: Page, jobsPerDay: string): Promise<void> {
  await fillField(page, "Jobs per crew per day", jobsPerDay);
  await pressButton(page, "Preview plan");
}

test.beforeEach(({ page }) => openOfficeTab(page, "Planning"));

test("board", async ({ page }) => {
  await captureVariants(page, "planning");

  await startDrag(page, getOpenJob(page, "Unassigned"));
  await page.mouse.up();
  await expect(page.getByRole("heading", { name: "Assign job" })).toBeVisible();
  await expect(page.getByText("Edit site")).toBeHidden();
  await captureVariants(page, "planning-picker");

  await pressButton(page, "Other day");
  await captureVariants(page, "planning-picker-date");
});

test("offline board", async ({ page, context }) => {
  await context.setOffline(true);
  await pressButton(page, "Next week");
  await pressButton(page, /^Sunday/);
  await captureAtText(page, "Offline", "planning-offline");
});

test("dragging", async ({ page }) => {
  await startDrag(page, getOpenJob(page, "Unassigned"));
  await moveDrag(page, getGroup(page, "Harbour"));
  await expect(page.getByText("Drop to assign")).toBeVisible();
  await captureMoment(page, "planning-drag");
  await page.mouse.up();
  await expect(page.getByText(/^Job assigned to Harbour/)).toBeVisible();

  await startDrag(page, getOpenJob(page, "Harbour"));
  await moveDrag(page, getGroup(page, "Unassigned"));
  await expect(page.getByText("Drop to unassign")).toBeVisible();
  await captureMoment(page, "planning-drag-unassign");
  await page.mouse.up();
  await expect(page.getByText("Job unassigned")).toBeVisible();

  await pressButton(page, "Next week");
  await pressButton(page, /^Monday/);
  await dragTo(page, getOpenJob(page, "Unassigned"), getGroup(page, "Harbour"));
  await expect(page.getByText(/^Job assigned to Harbour, Mon/)).toBeVisible();
  await dragTo(page, getOpenJob(page, "Harbour"), getButton(page, /^Tuesday/));
  await expect(page.getByText(/^Job moved to Tue/)).toBeVisible();
  await captureVariants(page, "planning-undo");

  await pressButton(page, /^Tuesday/);
  await pressButton(page, /^Show .* Harbour$/);
  await pressButton(page, "Select all");
  await pressButton(page, "Unassign");
  await captureAtText(page, "No jobs on this day", "workday-empty");
});

test("auto-scroll", async ({ page }) => {
  await startDrag(page, getOpenJob(page, "Unassigned"));
  await page.mouse.move(280, 740, { steps: 8 });
  await expect(page.getByText(/^Hold a job/)).toBeInViewport();
  await captureMoment(page, "planning-auto-scroll");
});

test("workday", async ({ page }) => {
  await pressButton(page, /^Show all .* North$/);
  await captureAtText(page, "Shorten route", "workday");

  await pressButton(page, "Reorder");
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, 2000);
  await captureVariants(page, "workday-reorder");
  await pressButton(page, "Reorder");

  await startDrag(page, getButton(page, /^13 /));
  await moveDrag(page, getButton(page, /^11 /));
  await expect(page.getByText(/^Drop as stop/)).toBeVisible();
  await captureMoment(page, "workday-drag");
  await page.mouse.up();
  await expect(getButton(page, /^11 47 Quay Road/)).toBeVisible();

  await pressButton(page, "Shorten route");
  await expect(page.getByText(/^Route shortened by/)).toBeVisible();
  await captureVariants(page, "workday-shortened");
});

test("selection", async ({ page }) => {
  await pressButton(page, /^Show all .* Harbour$/);
  await pressButton(page, "Select all");
  await pressButton(page, "Delete");
  await captureAtText(page, /cannot be undone/, "workday-delete");

  await pressButton(page, "Cancel");
  await pressButton(page, /^Move \d+ jobs/);
  await pressButton(page, "Tomorrow");
  await captureVariants(page, "workday-move");
});

test("search", async ({ page }) => {
  await pressButton(page, /overdue$/);
  await captureAtText(page, /^Re-plan/, "job-search-overdue");

  await pressButton(page, "Unassigned");
  await page.getByRole("checkbox").first().click();
  await captureVariants(page, "job-search-selection");

  await fillSearch(page, "no such street");
  await captureAtText(page, "Nothing matches your search", "job-search-empty");

  await pressButton(page, "Contract");
  await captureVariants(page, "job-search-filter");
});

test("automatic plan", async ({ page }) => {
  await pressButton(page, "Plan automatically");
  await captureAtText(page, "Preview plan", "auto-plan");

  await previewPlan(page, "");
  await captureAtText(page, "Enter a whole number", "auto-plan-error");

  await previewPlan(page, "1");
  await captureAtText(page, "These days are full", "auto-plan-full");

  await pressButton(page, "Adjust");
  await previewPlan(page, "7");
  await captureAtText(page, "do not fit", "auto-plan-left-over");

  await pressButton(page, "Adjust");
  await previewPlan(page, "25");
  await expect(getButton(page, "Apply plan")).toBeEnabled();
  await captureVariants(page, "auto-plan-preview");

  await pressButton(page, "Apply plan");
  await expect(page.getByText("Every job is assigned")).toBeVisible();
  await captureVariants(page, "auto-plan-applied");
});

test.describe("tablet", () => {
  test.use({ viewport: { width: 1180, height: 820 } });

  test("week", async ({ page }) => {
    await captureVariants(page, "planning-tablet");

    await startDrag(page, getOpenJob(page, "Unassigned"));
    await moveDrag(page, getGroup(page, "North · Sunday"));
    await expect(page.getByText("Drop to assign")).toBeVisible();
    await captureMoment(page, "planning-tablet-drag");
    await page.mouse.up();
    await expect(page.getByText(/^Job assigned to North, Sun/)).toBeVisible();

    await page.setViewportSize({ width: 768, height: 1024 });
    await captureVariants(page, "planning-tablet-portrait");
  });
});
