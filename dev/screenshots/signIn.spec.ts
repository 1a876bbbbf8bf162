import { captureVariants, DEMO_LOGINS, expect, test } from "./screenshotTest";

test("sign-in", async ({ page }) => {
  await page.goto("/?network=offline");
  await expect(page.getByRole("button", { name: "Sign in" })).toBeVisible();
  await captureVariants(page, "sign-in");

  await page.getByRole("button", { name: "Sign in" }).click();
  await expect(page.getByText("Fill in this field.")).toHaveCount(2);
  await captureVariants(page, "sign-in-missing-fields");

  await page.getByLabel("Email").fill(DEMO_LOGINS.technician.email);
  await page.getByLabel("Password", { exact: true }).fill(DEMO_LOGINS.technician.password);
  await page.getByRole("button", { name: "Sign in" }).click();
  await expect(page.getByText("No network for first sign-in")).toBeVisible();
  await captureVariants(page, "sign-in-no-network");
});
