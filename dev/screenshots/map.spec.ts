import { captureVariants, DEMO_LOGINS, expect, signIn, test } from "./screenshotTest";

test("map of jobs", async ({ page }) => {
  await signIn(page, DEMO_LOGINS.coordinator);
  await page.getByRole("tab", { name: "Map" }).click();
  await expect(page.getByTestId("technician-marker").first()).toBeVisible();
  await captureVariants(page, "map");

  await page.getByRole("button", { name: /not on the map/ }).click();
  await expect(page.getByText(/edit its site/)).toBeVisible();
  await captureVariants(page, "map-unmapped");
  await page.keyboard.press("Escape");

  await page.getByRole("button", { name: /on shift/ }).click();
  await captureVariants(page, "map-technicians");

  await page
    .getByRole("button", { name: /Ana Ruiz/ })
    .last()
    .click();
  await captureVariants(page, "map-technician");

  await page.getByRole("button", { name: "All crews" }).click();
  await page.getByRole("radio", { name: "North" }).click();
  await page
    .getByRole("button", { name: /Planned · approximate/ })
    .first()
    .dispatchEvent("click");
  await expect(page.getByRole("button", { name: "Open job" })).toBeVisible();
  await captureVariants(page, "map-summary");
});

test("map filters", async ({ page, context }) => {
  await signIn(page, DEMO_LOGINS.coordinator);
  await page.getByRole("tab", { name: "Map" }).click();
  await page.getByRole("button", { name: "Today", exact: true }).last().click();
  await page.getByRole("radio", { name: "Tomorrow" }).click();
  await page.getByRole("button", { name: "Any status" }).click();
  await captureVariants(page, "map-status-filter");

  await page.getByRole("radio", { name: "Failed" }).click();
  await context.setOffline(true);
  await expect(page.getByText(/may be out of date/)).toBeVisible();
  await captureVariants(page, "map-offline-no-matches");
});

test("map without a Maps key", async ({ page }) => {
  await signIn(page, DEMO_LOGINS.coordinator, "/?maps=none");
  await page.getByRole("tab", { name: "Map" }).click();
  await expect(page.getByText(/has no maps/)).toBeVisible();
  await captureVariants(page, "map-no-key");
});
