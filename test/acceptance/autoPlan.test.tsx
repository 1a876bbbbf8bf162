import { act, screen } from "@testing-library/react-native";
import { expectTodayAddresses } from "../support/app/planningActions";
import { createTestPhone } from "../support/app/testPhone";
import type { TestPhone } from "../support/app/testPhone";
import { pressButton } from "../support/app/userActions";
import { buildJobEdit } from "../support/server/testActions";
import { createTestCompany } from "../support/server/testCompany";
import type { TestCompany } from "../support/server/testCompany";
import { setUpTestServer } from "../support/server/testServer";

const ADDRESSES = ["1 Dock Street", "2 Dock Street", "3 Dock Street"];

const server = setUpTestServer();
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
