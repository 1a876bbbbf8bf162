import { randomUUID } from "node:crypto";
import { addCalendarDays } from "@meterway/domain";
import { act, screen, waitFor } from "@testing-library/react-native";
import { MAX_UNCLUSTERED_PIN_COUNT } from "../../apps/mobile/src/features/coordinator/selectors/mapClusters";
import { chooseOption } from "../support/app/jobActions";
import { launchMyDay, openJobDetail } from "../support/app/myDayActions";
import { createTestPhone } from "../support/app/testPhone";
import type { TestPhone } from "../support/app/testPhone";
import { pressButton, pressControl } from "../support/app/userActions";
import { setOnShift } from "../support/server/testActions";
import { createTestCompany } from "../support/server/testCompany";
import type { TestCompany } from "../support/server/testCompany";
import { setUpTestServer } from "../support/server/testServer";

const DOCK_STREET = { address: "7 Dock Street", lat: 45.48, lng: 9.21 };
const server = setUpTestServer();
let company: TestCompany;
let phone: TestPhone;

beforeEach(async () => {
  company = await createTestCompany(server);
  phone = createTestPhone(server.url);
  await company.addJob();
});

async function launchMap() {
  await phone.launchSignedIn(company.coordinator);
  await pressControl("tab", "Map");
}

function listPinAddresses() {
  return screen
    .queryAllByTestId(/-pin$/)
    .map(({ props }) => props.accessibilityLabel.split(" · ")[0]);
}

async function sharePosition() {
  await setOnShift(company.technician, true);
  const position = { lat: 45.465, lng: 9.191, accuracyM: 8 };
  await company.technician.sendRequest("post", "/positions").send(position).expect(204);
}

it("acceptance check 6: Meter is here turns the coordinator's dashed pin solid", async () => {
  await launchMap();
  await screen.findByTestId("approximate-pin");

  const technicianPhone = await launchMyDay(company);
  await openJobDetail();
  await pressButton("Meter is here");
  await screen.findByTestId("exact-pin");
  await technicianPhone.syncNow();
  await phone.launchApp();
  await pressControl("tab", "Map");

  expect(await screen.findByTestId("exact-pin")).toHaveAccessibleName(
    "18 Alder Street · Planned · exact",
  );
});

it("summarizes a tapped pin", async () => {
  await launchMap();

  await pressButton(/^18 Alder Street/);

  expect(screen.getByText(/^Reading · North · approximate/)).toBeVisible();
});

it("shows a change that was made while the map was hidden", async () => {
  await launchMap();
  await pressButton(/^18 Alder Street/);
  await pressButton("Open job");

  await pressButton("Unassign");
  await screen.findByRole("button", { name: "Assign" });
  await pressButton("Back");

  expect(await screen.findByLabelText("18 Alder Street · Unassigned · approximate")).toBeVisible();
});

it("filters by date", async () => {
  await company.addJob({ site: DOCK_STREET, plannedDate: addCalendarDays(company.getToday(), 1) });
  await launchMap();

  await chooseOption("Today", "Tomorrow");

  expect(listPinAddresses()).toEqual(["7 Dock Street"]);
});

it("filters by crew", async () => {
  await company.addJob({ site: DOCK_STREET, crewId: (await company.addCrew("South")).id });
  await launchMap();

  await chooseOption("All crews", "South");

  expect(listPinAddresses()).toEqual(["7 Dock Street"]);
});

it("offers all jobs when a status matches none", async () => {
  await launchMap();

  await chooseOption("Any status", "Failed");
  await pressButton("Show all jobs");

  expect(listPinAddresses()).toEqual(["18 Alder Street"]);
});

it("zooms in on a cluster", async () => {
  const { contractId, siteId, type } = await company.addJob({ site: DOCK_STREET });
  const buildItem = () => ({
    entity: "job",
    entityId: randomUUID(),
    payload: { contractId, siteId, type },
  });
  await company.coordinator.applyItems(
    ...Array.from({ length: MAX_UNCLUSTERED_PIN_COUNT }, buildItem),
  );
  await company.addJob({ site: { ...DOCK_STREET, address: "9 Dock Street", lat: 45.4805 } });
  await launchMap();

  await pressButton(/jobs here/);

  expect(listPinAddresses()).toEqual(["9 Dock Street"]);
});

it("lists the jobs at one point", async () => {
  await company.addJob({ site: { address: "18 Alder Street, flat 2" } });
  await launchMap();

  await pressButton("2 jobs here");

  expect(await screen.findByText("18 Alder Street, flat 2")).toBeVisible();
});

it("opens a job that is not on the map", async () => {
  await company.addJob({ site: { ...DOCK_STREET, lat: null, lng: null } });
  await launchMap();

  await pressButton("1 not on the map");
  await pressButton(/7 Dock Street/);

  expect(await screen.findByText("Not on the map yet")).toBeVisible();
});

it("shows a position as soon as it is shared", async () => {
  await launchMap();

  await act(sharePosition);

  expect(await screen.findByRole("button", { name: "Ana Ruiz · just now" })).toBeVisible();
});

it("zooms in on a tapped technician", async () => {
  await company.addJob({ site: DOCK_STREET });
  await sharePosition();
  await launchMap();

  await pressButton(/^Ana Ruiz/);

  expect(listPinAddresses()).toEqual(["18 Alder Street"]);
});

it("removes a position when the shift ends", async () => {
  await sharePosition();
  await launchMap();
  await screen.findByTestId("technician-marker");

  await act(async () => setOnShift(company.technician, false));

  await waitFor(() => expect(screen.queryAllByTestId("technician-marker")).toHaveLength(0));
});

it("lists jobs and technicians in a build without a Maps key", async () => {
  phone.services.map.isAvailable = false;
  await sharePosition();

  await launchMap();

  expect(await screen.findByText("Ana Ruiz")).toBeVisible();
  expect(screen.getByRole("button", { name: /18 Alder Street/ })).toBeVisible();
  expect(screen.queryByTestId("map")).toBeNull();
});
