import { randomUUID } from "node:crypto";
import { act, screen } from "@testing-library/react-native";
import { createCompany } from "../../apps/server/src/companies/createCompany";
import { expectTodayAddresses } from "../support/app/planningActions";
import { createTestPhone } from "../support/app/testPhone";
import type { TestPhone } from "../support/app/testPhone";
import { fillField, pressButton, pressControl } from "../support/app/userActions";
import { buildJobEdit } from "../support/server/testActions";
import { TestClient } from "../support/server/TestClient";
import { createTestCompany, createTestEmail } from "../support/server/testCompany";
import type { TestCompany } from "../support/server/testCompany";
import { setUpTestServer } from "../support/server/testServer";

const ADDRESSES = ["1 Dock Street", "2 Dock Street", "3 Dock Street"];

const server = setUpTestServer();

/** Returns the admin of a company that has one unassigned job and no crew. */
async function createCompanyWithoutCrews() {
  const { user, temporaryPassword } = await createCompany(server.context, {
    name: "Newfield Metering",
    timeZone: "Europe/Rome",
    admin: { displayName: "Nora Field", email: createTestEmail() },
  });
  const admin = await TestClient.signIn(server.url, user.email, temporaryPassword);
  const technician = { displayName: "Ana Ruiz", email: createTestEmail(), role: "technician" };
  await admin.sendRequest("post", "/users").send(technician).expect(201);
  const [contractId, siteId] = [randomUUID(), randomUUID()];
  await admin.applyItems(
    { entity: "contract", entityId: contractId, payload: { clientName: "Riverside", code: "RW" } },
    { entity: "site", entityId: siteId, payload: { address: "1 Dock Street" } },
    { entity: "job", entityId: randomUUID(), payload: { contractId, siteId, type: "reading" } },
  );
  return admin;
}

it("proposes the first crew, created from the empty screen", async () => {
  await createTestPhone(server.url).launchSignedIn(await createCompanyWithoutCrews());
  await pressButton("Plan automatically");

  await pressButton("Create a crew");
  await fillField("Crew name", "Harbour");
  await pressControl("checkbox", /Ana Ruiz/);
  await pressButton("Save");

  expect(await screen.findByRole("button", { name: "Harbour" })).toBeSelected();
});

describe("a previewed plan", () => {
  let company: TestCompany;
  let phone: TestPhone;
  let jobs: { id: string }[];

  beforeEach(async () => {
    company = await createTestCompany(server);
    phone = createTestPhone(server.url);
    jobs = await Promise.all(
      ADDRESSES.map((address) => company.addJob({ site: { address }, crewId: null })),
    );
    await phone.launchSignedIn(company.coordinator);
    await pressButton("Plan automatically");
    await pressButton("Sat");
    await pressButton("Sun");
    await pressButton("Preview plan");
    await screen.findByLabelText("3 To plan");
  });

  it("changes nothing before it is applied", async () => {
    await phone.syncNow();

    await expectTodayAddresses(company, []);
  });

  it("names the streets that a crew receives", () => {
    expect(screen.getByText("Dock Street")).toBeVisible();
  });

  it("gives the crew an ordered day", async () => {
    await pressButton("Apply plan");

    await expectTodayAddresses(company, ADDRESSES);
  });

  it("can be undone", async () => {
    await pressButton("Apply plan");
    await screen.findByText("Unassigned · 0");

    await pressButton("Undo");

    expect(await screen.findByText("Unassigned · 3")).toBeVisible();
  });

  it("is computed again if someone else has assigned one of its jobs", async () => {
    await act(() =>
      company.admin.applyItems(buildJobEdit(jobs[0], { assigneeId: company.technician.user.id })),
    );
    await phone.syncNow();

    await pressButton("Apply plan");

    expect(await screen.findByLabelText("2 To plan")).toBeVisible();
  });
});
