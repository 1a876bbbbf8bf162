import { addCalendarDays } from "@meterway/domain";
import { act, screen, waitFor } from "@testing-library/react-native";
import { chooseOption } from "../support/app/jobActions";
import {
  chooseAssignee,
  expectTodayAddresses,
  findBoardGroup,
  openWorkday,
} from "../support/app/planningActions";
import { createTestPhone } from "../support/app/testPhone";
import type { TestPhone } from "../support/app/testPhone";
import { fillField, pressButton, pressControl } from "../support/app/userActions";
import { disableUser } from "../support/server/testActions";
import { buildReportItem, buildStartItem, createTestCompany } from "../support/server/testCompany";
import type { TestCompany } from "../support/server/testCompany";
import { setUpTestServer } from "../support/server/testServer";

const server = setUpTestServer();
let company: TestCompany;
let phone: TestPhone;

beforeEach(async () => {
  company = await createTestCompany(server);
  phone = createTestPhone(server.url);
});

function addJob(address: string, { lat = 45, ...fields }: Record<string, unknown> = {}) {
  return company.addJob({ site: { address, lat }, ...fields });
}

function addUnassignedJob(address: string) {
  return addJob(address, { crewId: null });
}

function openPlanning() {
  return phone.launchSignedIn(company.coordinator);
}

async function assignAllJobs(assigneeName: string) {
  await pressButton("Search jobs");
  await pressButton("Select all");
  await pressButton(/^Assign \d/);
  await chooseAssignee(assigneeName);
}

describe("board", () => {
  it("leads a company without jobs to its first ones", async () => {
    await openPlanning();

    expect(await screen.findByRole("button", { name: "Import jobs" })).toBeVisible();
  });

  it("shows a crew's progress", async () => {
    await company.technician.applyItems(buildReportItem(await addJob("1 Dock Street")));
    await addJob("2 Dock Street");

    await openPlanning();

    expect((await findBoardGroup("North")).getByText("1 of 2")).toBeVisible();
  });

  it("warns that a disabled technician's jobs reach nobody", async () => {
    const { id: assigneeId, displayName } = company.technician.user;
    await addJob("1 Dock Street", { crewId: null, assigneeId });
    await disableUser(company, company.technician);

    await openPlanning();

    expect((await findBoardGroup(displayName)).getByText("No active technician")).toBeVisible();
  });

  it("shows the same weekday of the next week", async () => {
    await addJob("1 Dock Street", { plannedDate: addCalendarDays(company.getToday(), 7) });
    await openPlanning();

    await pressButton("Next week");

    expect((await findBoardGroup("North")).getByText("1 Dock Street")).toBeVisible();
  });

  it("marks a past day that has unfinished jobs", async () => {
    await addJob("1 Dock Street", { plannedDate: addCalendarDays(company.getToday(), -7) });
    await openPlanning();

    await pressButton("Previous week");

    expect(await screen.findByHintText("Has overdue jobs")).toBeSelected();
  });

  it("shows an unfinished job of a past day as overdue", async () => {
    await addJob("1 Dock Street", { plannedDate: addCalendarDays(company.getToday(), -7) });
    await openPlanning();

    await pressButton("Previous week");

    expect(await screen.findByRole("button", { name: /^1 Dock Street.*Overdue$/ })).toBeVisible();
  });

  it("re-plans overdue jobs for today", async () => {
    await addJob("1 Dock Street", { plannedDate: addCalendarDays(company.getToday(), -3) });
    await openPlanning();

    await pressButton("1 overdue");
    await pressButton("Re-plan 1 job");
    await pressButton(/^Keep crew or technician/);

    await expectTodayAddresses(company, ["1 Dock Street"]);
  });
});

describe("picker", () => {
  it.each(["North", "Ana Ruiz"])("assigns a job to %s", async (assigneeName) => {
    await addUnassignedJob("1 Dock Street");
    await openPlanning();

    await assignAllJobs(assigneeName);
    await pressButton("Back");

    expect((await findBoardGroup(assigneeName)).getByText("1 Dock Street")).toBeVisible();
    await expectTodayAddresses(company, ["1 Dock Street"]);
  });

  it("counts the jobs of a technician's crew as their load", async () => {
    await addJob("1 Dock Street");
    await openPlanning();
    await openWorkday("North");

    await pressButton("Move the day");

    expect(await screen.findByLabelText("Ana Ruiz · Technician · 1 job")).toBeVisible();
  });

  it("sends an offline assignment when the signal returns", async () => {
    await addUnassignedJob("1 Dock Street");
    await openPlanning();
    await phone.setAirplaneMode(true);
    await assignAllJobs("North");
    await pressButton("Back");
    await screen.findByText("1 unsynced");

    await phone.setAirplaneMode(false);

    await expectTodayAddresses(company, ["1 Dock Street"]);
  });
});

describe("workday", () => {
  beforeEach(async () => {
    await addJob("1 Dock Street", { order: 1, lat: 45 });
    await addJob("3 Dock Street", { order: 2, lat: 45.02 });
    await addJob("2 Dock Street", { order: 3, lat: 45.01 });
    await openPlanning();
    await openWorkday("North");
  });

  it("unassigns the selected job", async () => {
    await pressControl("checkbox", "Select 3 Dock Street");
    await pressButton("Unassign");

    await expectTodayAddresses(company, ["1 Dock Street", "2 Dock Street"]);
  });

  it("moves a job up", async () => {
    await pressButton("Reorder");
    await pressButton("Move 3 Dock Street up");

    await expectTodayAddresses(company, ["3 Dock Street", "1 Dock Street", "2 Dock Street"]);
  });

  it("shortens the route and names the distance saved", async () => {
    await pressButton("Shorten route");

    await screen.findByText("Route shortened by 1.1 km, to 2.2 km");
    await expectTodayAddresses(company, ["1 Dock Street", "2 Dock Street", "3 Dock Street"]);
  });

  it("moves the whole day to another technician in its order", async () => {
    const substitute = await act(() => company.addUser("technician", "Luca Moretti"));
    await phone.syncNow();

    await pressButton("Move the day");
    await chooseAssignee("Luca Moretti");

    await expectTodayAddresses(
      company,
      ["1 Dock Street", "3 Dock Street", "2 Dock Street"],
      substitute,
    );
  });

  it("undoes a move to tomorrow", async () => {
    await pressButton("Move the day");
    await pressButton("Tomorrow");
    await chooseAssignee("North");
    await expectTodayAddresses(company, []);

    await pressButton("Undo");

    await expectTodayAddresses(company, ["1 Dock Street", "3 Dock Street", "2 Dock Street"]);
  });
});

describe("search", () => {
  it("assigns a whole street by house number", async () => {
    await Promise.all(["10 Dock Street", "4 Kiln Close", "9 Dock Street"].map(addUnassignedJob));
    await openPlanning();

    await pressButton("Search jobs");
    await pressControl("checkbox", "Dock Street");
    await pressButton("Assign 2 jobs");
    await chooseAssignee("North");

    await expectTodayAddresses(company, ["9 Dock Street", "10 Dock Street"]);
  });

  it("tells the jobs at one address apart by their serials", async () => {
    await company.addJob({ site: { meterSerial: "21WM000001" } });
    await company.addJob({ site: { meterSerial: "21WM000002" } });
    await openPlanning();

    await pressButton("Search jobs");

    expect(await screen.findByRole("button", { name: /21WM000002/ })).toBeVisible();
  });

  it("finds the jobs of a technician's crew under their name", async () => {
    await addJob("1 Dock Street");
    await addUnassignedJob("4 Kiln Close");
    await openPlanning();
    await pressButton("Search jobs");

    await chooseOption("Crew", "Ana Ruiz");

    expect(screen.getByText("1 Dock Street")).toBeVisible();
    expect(screen.queryByText("4 Kiln Close")).toBeNull();
  });

  it("deletes the results of a query except a started job", async () => {
    await addJob("4 Kiln Close", { order: 1 });
    await addJob("1 Dock Street", { order: 2 });
    await company.technician.applyItems(
      buildStartItem(await addJob("2 Dock Street", { order: 3 })),
    );
    await openPlanning();

    await pressButton("Search jobs");
    await fillField("Address, serial or reference", "dock");
    await waitFor(() => expect(screen.queryAllByText("4 Kiln Close")).toHaveLength(0));
    await pressButton("Select all");
    await pressButton("Delete");
    await screen.findByText("1 job is kept, because work on it has begun.");
    await pressButton("Delete job");

    await expectTodayAddresses(company, ["4 Kiln Close", "2 Dock Street"]);
  });
});
