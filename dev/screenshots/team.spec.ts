import { createCompany } from "../../apps/server/src/companies/createCompany";
import { PULL_URL, stallRequest } from "./networkSteps";
import {
  captureAtText,
  DEMO_LOGINS,
  fillField,
  pressButton,
  pressTab,
  signIn,
  test,
} from "./screenshotTest";

test("users and crews", async ({ page }) => {
  await signIn(page, DEMO_LOGINS.admin);
  await pressTab(page, "Team");
  await captureAtText(page, "synced just now", "team-users");
  await pressButton(page, /Ana Ruiz/);
  await captureAtText(page, "Sign out everywhere", "team-user");
  await pressButton(page, /Reset password/);
  await captureAtText(page, "Issue a new password", "team-password-reset");
  await pressButton(page, "Issue a new password");
  await captureAtText(page, "It is shown only now", "team-temporary-password");
  await pressButton(page, "Done");
  await pressButton(page, /Sign out everywhere/);
  await captureAtText(page, "End all sessions", "team-sign-out-everywhere");
  await pressButton(page, "Cancel");
  await pressButton(page, "Back");

  await page.getByRole("radio", { name: "Crews" }).click();
  await captureAtText(page, "Users & Crews", "team-crews");
  await pressButton(page, /^North/);
  await captureAtText(page, "Crew name", "team-crew");
  await fillField(page, "Crew name", "North-east");
  await pressButton(page, "Back");
  await captureAtText(page, "Discard your changes?", "team-crew-discard");
});

test("new user", async ({ page, context }) => {
  await signIn(page, DEMO_LOGINS.admin);
  await pressTab(page, "Team");
  await page.getByRole("searchbox").fill("rosa");
  await captureAtText(page, "Nothing matches", "team-no-matches");
  await page.getByRole("searchbox").clear();

  await pressButton(page, "New user");
  await captureAtText(page, "Create user", "team-new-user");
  await pressButton(page, /^Role/);
  await captureAtText(page, "Plans, reviews and exports", "team-role");
  await page.getByRole("radio", { name: "Technician" }).click();
  await fillField(page, "Name", "Rosa Conti");
  await fillField(page, "Email", DEMO_LOGINS.technician.email);
  await pressButton(page, "Create user");
  await captureAtText(page, "already exists", "team-new-user-duplicate");

  await context.setOffline(true);
  await fillField(page, "Email", "rosa@example.com");
  await captureAtText(page, "Creating a user needs a connection", "team-new-user-offline");
  await pressButton(page, "Back");
  await pressButton(page, "Discard changes");
  await pressButton(page, /Ana Ruiz/);
  await captureAtText(page, "Sign out everywhere", "team-user-offline");
});

test("team before the first sync", async ({ page }) => {
  const failPulls = stallRequest(page, PULL_URL);
  await signIn(page, DEMO_LOGINS.admin);
  await pressTab(page, "Team");
  await captureAtText(page, "Users & Crews", "team-loading");

  await failPulls();
  await captureAtText(page, "Try again", "team-error");
});

test("new company", async ({ page, server }) => {
  const { user, temporaryPassword } = await createCompany(server.context, {
    name: "Eastgate Metering",
    timeZone: "Europe/Rome",
    admin: { displayName: "Rosa Conti", email: "rosa@example.com" },
  });
  await signIn(page, { email: user.email, password: temporaryPassword });
  await pressTab(page, "Team");
  await captureAtText(page, "Add the first user", "team-no-users");
  await page.getByRole("radio", { name: "Crews" }).click();
  await captureAtText(page, "No crews yet", "team-no-crews");
  await pressButton(page, "Create the first crew");
  await pressButton(page, "Save");
  await captureAtText(page, "Fill in this field.", "team-new-crew");
});
