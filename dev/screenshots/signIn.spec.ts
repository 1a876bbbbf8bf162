import { OFFLINE_SESSION_DAYS } from "@meterway/domain";
import { addDays } from "date-fns";
import { captureAtText, captureVariants, fillField, pressButton, test } from "./screenshotTest";
import { closeNextStopOffline, openMyDay } from "./technicianSteps";

test("sign-in", async ({ page, context }) => {
  await page.goto("/");
  await captureAtText(page, "Meterway", "sign-in");
  await pressButton(page, "Sign in");
  await captureAtText(page, "Fill in this field.", "sign-in-missing-fields");

  await fillField(page, "Email", "nobody@example.com");
  await fillField(page, "Password", "any password");
  await pressButton(page, "Sign in");
  await captureAtText(page, "Account not found or disabled", "sign-in-refused");

  await context.setOffline(true);
  await pressButton(page, "Sign in");
  await captureAtText(page, "No network for first sign-in", "sign-in-no-network");
});

test("failed launches", async ({ page }) => {
  await openMyDay(page, "/?maps=failing");
  await pressButton(page, "Today’s map");
  await captureAtText(page, "This screen stopped working", "crash");

  await page.goto("/?storage=stalled");
  await page.getByLabel("Opening your work").waitFor();
  await captureVariants(page, "launch");

  await page.goto("/?storage=unreadable");
  await captureAtText(page, "could not be opened", "launch-store-unreadable");

  await page.clock.setSystemTime(addDays(new Date(), OFFLINE_SESSION_DAYS + 1));
  await page.goto("/?network=offline");
  await captureAtText(page, "You were offline for more than", "sign-in-expired");
});

test("disabled account", async ({ page, context, server }) => {
  await openMyDay(page);
  await closeNextStopOffline(page);
  await server.context.pool.query("UPDATE users SET active = false, disabled_at = now()");
  await page.route("**/media", (route) => route.abort());
  await context.setOffline(false);
  await captureAtText(page, "left to send", "account-disabled");

  await page.unroute("**/media");
  await pressButton(page, "Try again");
  await captureAtText(page, "Your account was disabled. Ask", "sign-in-after-disabling");
});
