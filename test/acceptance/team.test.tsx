import { act, screen } from "@testing-library/react-native";
import { createTestPhone } from "../support/app/testPhone";
import { fillField, pressButton, pressControl } from "../support/app/userActions";
import { sendRefresh, sendSignIn } from "../support/server/testActions";
import { createTestCompany, createTestEmail } from "../support/server/testCompany";
import { setUpTestServer } from "../support/server/testServer";

const server = setUpTestServer();

async function openTeam() {
  const company = await createTestCompany(server);
  await company.technician.pullChanges();
  const phone = createTestPhone(server.url);
  await phone.launchSignedIn(company.admin);
  await pressControl("tab", "Team");

  async function pullAfterSync() {
    await phone.setAirplaneMode(false);
    await phone.syncNow();
    return act(() => company.admin.pullChanges());
  }
  return { company, phone, pullAfterSync };
}

async function submitNewUser(email: string) {
  await pressButton("New user");
  await fillField("Name", "Mia Sato");
  await fillField("Email", email);
  await pressButton("Create user");
}

async function readTemporaryPassword() {
  return (await screen.findByText(/^\w{4}-\w{4}-\w{4}$/)).props.children;
}

it("acceptance check 2: a technician created in the app has an empty day", async () => {
  await openTeam();
  const email = createTestEmail();
  await submitNewUser(email);
  const password = await readTemporaryPassword();

  await createTestPhone(server.url).launchSignedIn({ user: { email }, password });

  expect(await screen.findByText("No jobs planned for today")).toBeVisible();
});

it("names an email that is already in use", async () => {
  const { company } = await openTeam();

  await submitNewUser(company.technician.user.email);

  expect(await screen.findByText("An account with this email already exists.")).toBeVisible();
});

it("shows each user's last sync", async () => {
  await openTeam();

  expect(await screen.findByText(/^North · Synced/)).toBeVisible();
  expect(screen.getByText("Never synced")).toBeVisible();
});

it("creates a crew offline", async () => {
  const { company, phone, pullAfterSync } = await openTeam();
  await phone.setAirplaneMode(true);

  await pressControl("radio", "Crews");
  await pressButton("New crew");
  await fillField("Crew name", "Harbour");
  await pressControl("checkbox", /Ana Ruiz/);
  await pressButton("Save");
  await screen.findByText("Crew Harbour saved");

  expect((await pullAfterSync()).crews).toContainEqual(
    expect.objectContaining({ name: "Harbour", memberIds: [company.technician.user.id] }),
  );
});

it("removes a member from a crew", async () => {
  const { pullAfterSync } = await openTeam();

  await pressControl("radio", "Crews");
  await pressButton(/North/);
  await pressControl("checkbox", /Ana Ruiz/);
  await pressButton("Save");
  await screen.findByText("Crew North saved");

  expect((await pullAfterSync()).crews).toMatchObject([{ name: "North", memberIds: [] }]);
});

it("changes a user's role", async () => {
  const { pullAfterSync } = await openTeam();

  await pressButton(/Ana Ruiz/);
  await pressButton("Role: Technician");
  await pressControl("radio", /Coordinator/);
  await pressButton("Save");
  await screen.findByText("Ana Ruiz saved");

  expect((await pullAfterSync()).users).toContainEqual(
    expect.objectContaining({ displayName: "Ana Ruiz", role: "coordinator" }),
  );
});

it("asks before leaving an edited user", async () => {
  await openTeam();
  await pressButton(/Ana Ruiz/);
  await fillField("Name", "Ana Conti");

  await pressButton("Back");

  expect(screen.getByText("Discard your changes?")).toBeVisible();
});

it("disables a user", async () => {
  const { pullAfterSync } = await openTeam();

  await pressButton(/Ana Ruiz/);
  await pressControl("switch", /Active/);
  await pressButton("Save");
  await screen.findByText("Disabled");

  expect((await pullAfterSync()).users).toContainEqual(
    expect.objectContaining({ displayName: "Ana Ruiz", active: false }),
  );
});

it("refuses to disable the last admin", async () => {
  await openTeam();

  await pressButton(/Clara Weiss/);
  await pressControl("switch", /Active/);
  await pressButton("Save");

  expect(await screen.findByText("The company needs at least one active admin.")).toBeVisible();
});

it("issues a working password on a reset", async () => {
  const { company } = await openTeam();

  await pressButton(/Ana Ruiz/);
  await pressButton(/Reset password/);
  await pressButton("Issue a new password");
  const password = await readTemporaryPassword();

  const response = await act(async () =>
    sendSignIn(server.url, company.technician.user.email, password),
  );
  expect(response.status).toBe(200);
});

it("signs a user out everywhere", async () => {
  const { company } = await openTeam();

  await pressButton(/Ana Ruiz/);
  await pressButton(/Sign out everywhere/);
  await pressButton("End all sessions");
  await screen.findByText("Ana Ruiz was signed out everywhere");

  expect((await act(async () => sendRefresh(company.technician))).status).toBe(401);
});
