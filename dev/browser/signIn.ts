import { expect } from "@playwright/test";
import type { Page } from "@playwright/test";

/** Opens the preview at `url`, which may name device conditions, and signs in. */
export async function signIn(
  page: Page,
  { email, password }: { email: string; password: string },
  url = "/",
): Promise<void> {
  const passwordField = page.getByLabel("Password", { exact: true });
  await page.goto(url);
  await page.getByLabel("Email", { exact: true }).fill(email);
  await passwordField.fill(password);
  await page.getByRole("button", { name: "Sign in" }).click();
  await expect(passwordField).toBeHidden();
}
