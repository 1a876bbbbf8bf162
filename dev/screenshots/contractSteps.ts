import type { Page } from "@playwright/test";
import { captureVariants, DEMO_LOGINS, expect, signIn } from "./screenshotTest";

export async function clickButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole("button", { name, exact: true }).click();
}

/** Captures the screen once `text` is visible. */
export async function captureState(page: Page, text: string | RegExp, name: string): Promise<void> {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureVariants(page, name);
}

export async function openContracts(page: Page, login = DEMO_LOGINS.coordinator): Promise<void> {
  await signIn(page, login);
  await page.getByRole("tab", { name: "Contracts" }).click();
}
