import type { Locator, Page, Route } from "@playwright/test";
import { createCompany } from "../../apps/server/src/companies/createCompany";
import { dragTo, moveDrag, startDrag } from "../../test/support/browser/dragTo";
import {
  captureMoment,
  captureVariants,
  DEMO_LOGINS,
  expect,
  signIn,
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

test.describe("demo company", () => {
  test.beforeEach(async ({ page }) => {
    await signIn(page, DEMO_LOGINS.coordinator);
    await expect(getOpenJob(page, "Unassigned")).toBeVisible();
  });

  test("board", async ({ page }) => {
    await captureVariants(page, "planning");

    await startDrag(page, getOpenJob(page, "Unassigned"));
    await page.mouse.up();
    await expect(page.getByRole("heading", { name: "Assign job" })).toBeVisible();
    await captureVariants(page, "planning-picker");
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

    await getButton(page, "Next week").click();
    await getButton(page, /^Monday/).click();
    await dragTo(page, getOpenJob(page, "Unassigned"), getGroup(page, "Harbour"));
    await expect(page.getByText(/^Job assigned to Harbour, Mon/)).toBeVisible();
    await dragTo(page, getOpenJob(page, "Harbour"), getButton(page, /^Tuesday/));
    await expect(page.getByText(/^Job moved to Tue/)).toBeVisible();
    await captureMoment(page, "planning-undo");
  });

  test("auto-scroll", async ({ page }) => {
    await startDrag(page, getOpenJob(page, "Unassigned"));
    await page.mouse.move(280, 740, { steps: 8 });
    await expect(page.getByText(/^Hold a job/)).toBeInViewport();
    await captureMoment(page, "planning-auto-scroll");
  });

  test("workday", async ({ page }) => {
    await getButton(page, /^Show all .* North$/).click();
    await expect(getButton(page, "Shorten route")).toBeVisible();
    await captureVariants(page, "workday");

    await getButton(page, "Reorder").click();
    await page.mouse.move(200, 400);
    await page.mouse.wheel(0, 2000);
    await captureVariants(page, "workday-reorder");
    await getButton(page, "Reorder").click();

    await startDrag(page, getButton(page, /^13 /));
    await moveDrag(page, getButton(page, /^11 /));
    await expect(page.getByText(/^Drop as stop/)).toBeVisible();
    await captureMoment(page, "workday-drag");
    await page.mouse.up();
    await expect(getButton(page, /^11 47 Quay Road/)).toBeVisible();

    await getButton(page, "Shorten route").click();
    await expect(page.getByText(/^Route shortened by/)).toBeVisible();
    await captureMoment(page, "workday-shortened");
  });

  test("selection", async ({ page }) => {
    await getButton(page, /^Show all .* Harbour$/).click();
    await getButton(page, "Select all").click();
    await getButton(page, "Delete").click();
    await expect(page.getByText(/cannot be undone/)).toBeVisible();
    await captureVariants(page, "workday-delete");

    await getButton(page, "Cancel").click();
    await getButton(page, /^Move \d+ jobs/).click();
    await getButton(page, "Tomorrow").click();
    await captureVariants(page, "workday-move");
  });

  test("search", async ({ page }) => {
    await getButton(page, /overdue$/).click();
    await expect(getButton(page, /^Re-plan/)).toBeVisible();
    await captureVariants(page, "job-search-overdue");

    await getButton(page, "Unassigned").click();
    await page.getByRole("checkbox").first().click();
    await captureVariants(page, "job-search-selection");

    await page.getByRole("searchbox").fill("no such street");
    await expect(page.getByText("Nothing matches your search")).toBeVisible();
    await captureVariants(page, "job-search-empty");
  });

  test("automatic plan", async ({ page }) => {
    await getButton(page, "Plan automatically").click();
    await expect(getButton(page, "Preview plan")).toBeVisible();
    await captureVariants(page, "auto-plan");

    await getButton(page, "Preview plan").click();
    await expect(getButton(page, "Apply plan")).toBeEnabled();
    await captureVariants(page, "auto-plan-preview");

    await getButton(page, "Apply plan").click();
    await expect(page.getByText("Every job is assigned")).toBeVisible();
    await captureMoment(page, "auto-plan-applied");
  });

  test.describe("tablet", () => {
    test.use({ viewport: { width: 1180, height: 820 } });

    test("week", async ({ page }) => {
      await startDrag(page, getOpenJob(page, "Unassigned"));
      await moveDrag(page, getGroup(page, "North · Sunday"));
      await expect(page.getByText("Drop to assign")).toBeVisible();
      await captureMoment(page, "planning-tablet");
      await page.mouse.up();
      await expect(page.getByText(/^Job assigned to North, Sun/)).toBeVisible();

      await page.setViewportSize({ width: 768, height: 1024 });
      await captureVariants(page, "planning-tablet-portrait");
    });
  });
});

test("new company", async ({ page, server }) => {
  const { user, temporaryPassword } = await createCompany(server.context, {
    name: "Newfield Metering",
    timeZone: "Europe/Rome",
    admin: { displayName: "Nora Field", email: "nora@example.com" },
  });
  await signIn(page, { email: user.email, password: temporaryPassword });
  await expect(getButton(page, "Add a technician")).toBeVisible();
  await captureVariants(page, "planning-new-company");
});

test("first sync", async ({ page }) => {
  const firstPull = new Promise<Route>((resolve) => page.route("**/sync/pull*", resolve));
  await signIn(page, DEMO_LOGINS.coordinator);
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await captureMoment(page, "planning-loading");

  await page.route("**/sync/pull*", (route) => route.abort());
  await (await firstPull).abort();
  await expect(getButton(page, "Try again")).toBeVisible();
  await captureVariants(page, "planning-error");
});
