import { act, screen } from "@testing-library/react-native";
import { launchMyDay } from "../support/app/myDayActions";
import { setUpUnsentReport, setUpVisit } from "../support/app/reportActions";
import { fillField, pressButton, pressControl } from "../support/app/userActions";
import { sendSignIn } from "../support/server/testActions";
import { createTestCompany } from "../support/server/testCompany";
import { setUpTestServer } from "../support/server/testServer";

const server = setUpTestServer();

async function submitPasswords(currentPassword: string) {
  await pressButton("Change it");
  await fillField("Current password", currentPassword);
  await fillField("New password", "three plain words");
  await pressButton("Save new password");
}

it("keeps the chosen language after a restart", async () => {
  const { phone } = await setUpVisit(server);
  await pressControl("tab", "Settings");
  await pressButton(/Language/);
  await pressControl("radio", "Deutsch");
  await screen.findByText("Sprache");

  await phone.launchApp();

  expect(await screen.findByRole("tab", { name: "Mein Tag" })).toBeVisible();
});

it("replaces a temporary password from its banner", async () => {
  const company = await createTestCompany(server);
  await launchMyDay(company);

  await submitPasswords(company.technician.password);
  await screen.findByText("Password changed");

  const { email } = company.technician.user;
  const response = await act(async () => sendSignIn(server.url, email, "three plain words"));
  expect(response.status).toBe(200);
});

it("names a wrong current password", async () => {
  await launchMyDay(await createTestCompany(server));

  await submitPasswords("not my password");

  expect(await screen.findByText("The current password is not correct.")).toBeVisible();
});

it("signs out with unsent work only after the loss is confirmed", async () => {
  await setUpUnsentReport(server);
  await pressControl("tab", "Settings");

  await pressButton("Sign out");
  await screen.findByText("Some work has not been sent");
  await pressButton("Delete and sign out");

  expect(await screen.findByRole("button", { name: "Sign in" })).toBeVisible();
});
