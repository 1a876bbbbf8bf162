import { createCompany } from "../../apps/server/src/companies/createCompany";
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
  await pressButton(page, "Back");

  await page.getByRole("radio", { name: "Crews" }).click();
  await captureAtText(page, "Users & Crews", "team-crews");
  await pressButton(page, /^North/);
  await captureAtText(page, "Crew name", "team-crew");
  await fillField(page, "Crew name", "North-east");
  await pressButton(page, "Back");
  await captureAtText(page, "Discard your changes?", "team-crew-discard");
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
});
