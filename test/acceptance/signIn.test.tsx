import { screen } from "@testing-library/react-native";
import { createTestPhone } from "../support/app/testPhone";
import { fillField, pressButton } from "../support/app/userActions";
import { createTestCompany } from "../support/server/testCompany";
import { setUpTestServer } from "../support/server/testServer";

const server = setUpTestServer();

async function submitCredentials(email: string, password: string) {
  await fillField("Email", email);
  await fillField("Password", password);
  await pressButton("Sign in");
}

it("acceptance check 1: a first sign-in without a network says so", async () => {
  const phone = createTestPhone(server.url);
  phone.services.setAirplaneMode(true);
  await phone.launchApp();

  await submitCredentials("ana@example.com", "any password");

  expect(await screen.findByText("No network for first sign-in")).toBeVisible();
});

it("refuses an unknown account", async () => {
  await createTestPhone(server.url).launchApp();

  await submitCredentials("nobody@example.com", "any password");

  expect(await screen.findByText("Account not found or disabled")).toBeVisible();
});

it("acceptance check 10: a technician has no office tab", async () => {
  const { technician } = await createTestCompany(server);

  await createTestPhone(server.url).launchSignedIn(technician);

  expect(screen.getAllByRole("tab")).toHaveLength(3);
  expect(screen.queryByText(/Planning|Contracts|Export/)).toBeNull();
});

it.each([
  ["technician", "My Day"],
  ["coordinator", "Planning"],
  ["admin", "Team"],
])("gives a signed-in %s the %s tab", async (role, tabName) => {
  const { user, password } = (await createTestCompany(server))[role];
  await createTestPhone(server.url).launchApp();

  await submitCredentials(` ${user.email.toUpperCase()} `, password);

  expect(await screen.findByRole("tab", { name: tabName })).toBeVisible();
});
