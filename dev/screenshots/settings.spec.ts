import type { Page } from "@playwright/test";
import {
  captureAtText,
  DEMO_LOGINS,
  fillField,
  pressButton,
  pressTab,
  signIn,
  test,
} from "./screenshotTest";

async function closeNextStopOffline(page: Page): Promise<void> {
  await signIn(page, DEMO_LOGINS.technician);
  await page.getByText("Synced", { exact: true }).waitFor();
  await page.context().setOffline(true);
  await pressButton(page, "Start");
  await fillField(page, "Serial", "21WM408817");
  await fillField(page, "Total reading", "5042");
  await pressButton(page, "Add photo");
  await pressButton(page, "Take photo");
  await page.getByText("1 of 10").filter({ visible: true }).waitFor();
  await pressButton(page, "Done");
  await pressButton(page, "Close");
  await page.getByText("Report closed").waitFor();
  await pressButton(page, "Back");
}

test("settings", async ({ page }) => {
  await signIn(page, DEMO_LOGINS.technician);
  await pressTab(page, "Sync");
  await captureAtText(page, "Nothing is waiting", "sync-empty");
  await pressTab(page, "Settings");
  await captureAtText(page, "Change password", "settings");
  await pressButton(page, /Language/);
  await captureAtText(page, "Italiano", "settings-language");
  await page.getByRole("radio", { name: "English" }).click();
  await pressButton(page, /Change password/);
  await fillField(page, "New password", "short");
  await pressButton(page, "Save new password");
  await captureAtText(page, "Use at least 10 characters.", "settings-password");
});

test("unsent work", async ({ page, context, server }) => {
  await closeNextStopOffline(page);
  await pressTab(page, "Settings");
  await pressButton(page, "Sign out");
  await captureAtText(page, "Some work has not been sent", "settings-sign-out-blocked");
  await pressButton(page, "Stay signed in");
  await pressTab(page, "Sync");
  await captureAtText(page, "when the signal returns", "sync-offline");

  await server.context.pool.query("DELETE FROM job_assignment_history");
  await context.setOffline(false);
  await captureAtText(page, "Needs your decision", "sync-refused");
  await pressButton(page, "Discard");
  await captureAtText(page, "Discard for good?", "sync-discard");
});

test("disabled account", async ({ page, context, server }) => {
  await closeNextStopOffline(page);
  await server.context.pool.query("UPDATE users SET active = false, disabled_at = now()");
  await page.route("**/media", (route) => route.abort());
  await context.setOffline(false);
  await captureAtText(page, "left to send", "account-disabled");
  await page.unroute("**/media");
  await pressButton(page, "Try again");
  await captureAtText(page, "Your account was disabled. Ask", "sign-in-after-disabling");
});
