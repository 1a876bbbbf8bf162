import { CORS_HEADERS } from "./networkSteps";
import {
  captureAtText,
  DEMO_LOGINS,
  fillField,
  pressButton,
  pressTab,
  signIn,
  test,
} from "./screenshotTest";
import { closeNextStopOffline, findOpenJobId, openMyDay, pushRemoteItem } from "./technicianSteps";

test("settings", async ({ page, context }) => {
  await openMyDay(page);
  await pressTab(page, "Sync");
  await captureAtText(page, "Nothing is waiting", "sync-empty");
  await pressTab(page, "Settings");
  await captureAtText(page, "Change password", "settings");
  await pressButton(page, "Sign out");
  await captureAtText(page, "Sign out?", "settings-sign-out");
  await pressButton(page, "Stay signed in");
  await pressButton(page, /Language/);
  await captureAtText(page, "Italiano", "settings-language");
  await page.getByRole("radio", { name: "English" }).click();
  await pressButton(page, /Change password/);
  await fillField(page, "New password", "short");
  await pressButton(page, "Save new password");
  await captureAtText(page, "Use at least 10 characters.", "settings-password");
  await context.setOffline(true);
  await captureAtText(page, "This needs a connection", "settings-password-offline");
});

test("unsent work", async ({ page, context, server }) => {
  await openMyDay(page);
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
  await pressButton(page, "Keep it");

  await pressTab(page, "My Day");
  await page.getByRole("link").click();
  await captureAtText(page, "See why", "job-detail-rejected");
});

test("failed upload, draft and office notice", async ({ page, context, server }) => {
  await openMyDay(page);
  await closeNextStopOffline(page);
  await pressButton(page, "Start");
  await fillField(page, "Notes", "The owner is fetching the key.");
  await pressButton(page, "Back");
  await pushRemoteItem(page, server, DEMO_LOGINS.coordinator, {
    entity: "job",
    entityId: await findOpenJobId(server, "31 Quay Road"),
    payload: { instructions: "Check the terminal cover only." },
  });
  await page.route("**/media", (route) => route.fulfill({ status: 503, headers: CORS_HEADERS }));

  await context.setOffline(false);
  await pressTab(page, "Sync");
  await captureAtText(page, /not available right now.*Next try/, "sync-failed-upload");
  await captureAtText(page, "The instructions were updated.", "sync-notices");
});

test("an admin's settings", async ({ page }) => {
  await signIn(page, DEMO_LOGINS.admin);
  await pressTab(page, "Team");
  await pressButton(page, "Settings");
  await captureAtText(page, "Last synced", "settings-admin");
  await pressButton(page, /Sync Status/);
  await captureAtText(page, "Nothing is waiting", "sync-admin");
});
