import type { Page } from "@playwright/test";
import { captureVariants, DEMO_LOGINS, expect, signIn, test } from "./screenshotTest";

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true }).last();
}

async function openJobFromList(page: Page, status: string, rowName: RegExp) {
  await page.getByRole("tab", { name: "Map" }).click();
  await getButton(page, "Any status").click();
  await page.getByRole("radio", { name: status }).click();
  await page.getByRole("button", { name: rowName }).first().click();
}

test("job overview and edit", async ({ page }) => {
  await signIn(page, DEMO_LOGINS.coordinator);
  await openJobFromList(page, "Reopened", /Reopened · /);
  await getButton(page, "Open job").click();
  await expect(getButton(page, "Edit site")).toBeVisible();
  await captureVariants(page, "job-overview-reopened");

  await getButton(page, "Edit").click();
  await expect(getButton(page, "Save")).toBeVisible();
  await captureVariants(page, "job-edit");
});

test("job deletion without a Maps key", async ({ page }) => {
  await signIn(page, DEMO_LOGINS.coordinator, "/?maps=none");
  await openJobFromList(page, "Planned", /approximate/);
  await getButton(page, "Delete").scrollIntoViewIfNeeded();
  await captureVariants(page, "job-overview-planned");

  await getButton(page, "Delete").click();
  await expect(getButton(page, "Delete job")).toBeVisible();
  await captureVariants(page, "job-delete");
});

test("closed job and its site", async ({ page }) => {
  await signIn(page, DEMO_LOGINS.coordinator, "/?maps=none");
  await openJobFromList(page, "Completed", /exact/);
  await expect(getButton(page, "Open report")).toBeVisible();
  await captureVariants(page, "job-overview-completed");

  await getButton(page, "Edit site").click();
  await expect(getButton(page, "Save")).toBeVisible();
  await captureVariants(page, "site-edit");

  await getButton(page, "Reset to approximate").click();
  await expect(getButton(page, "Reset position")).toBeVisible();
  await captureVariants(page, "site-reset");

  await getButton(page, "Reset position").click();
  await getButton(page, "Add register").click();
  await getButton(page, "Save").click();
  await expect(page.getByText("Enter the reading or remove it.")).toBeInViewport();
  await captureVariants(page, "site-edit-error");
});

test("new job", async ({ page }) => {
  await signIn(page, DEMO_LOGINS.coordinator);
  await getButton(page, "New job").click();
  await getButton(page, "Create job").click();
  await expect(page.getByText("Choose a site or add a new one.")).toBeInViewport();
  await captureVariants(page, "job-new-errors");

  await getButton(page, /^Site:/).click();
  await page.getByRole("searchbox").fill("18 Alder Street");
  await captureVariants(page, "job-site-search");

  await getButton(page, "New site").click();
  await expect(getButton(page, "Find a site")).toBeVisible();
  await captureVariants(page, "job-new-site");

  await getButton(page, "Place the pin").click();
  await page.getByLabel("Tap the map where the site is.").click();
  await expect(getButton(page, "Use this position")).toBeEnabled();
  await captureVariants(page, "site-pin");
});
