import { addCalendarDays, comparePlannedOrder } from "@meterway/domain";
import { act, screen, waitFor } from "@testing-library/react-native";
import { chooseAssignee, findBoardGroup, openWorkday } from "../support/app/planningActions";
import { createTestPhone } from "../support/app/testPhone";
import type { TestPhone } from "../support/app/testPhone";
import { fillField, pressButton, pressControl } from "../support/app/userActions";
import { buildJobEdit } from "../support/server/testActions";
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

/** Today's addresses in planned order, as the server gives them to a technician. */
async function listTodayAddresses(technician = company.technician) {
  const { jobs, sites } = await technician.pullChanges();
  return jobs
    .filter((job) => job.plannedDate === company.getToday())
    .sort(comparePlannedOrder)
    .map((job) => sites.find((site) => site.id === job.siteId)?.address);
}

function expectTodayAddresses(expected: string[], technician = company.technician) {
  return waitFor(async () => expect(await listTodayAddresses(technician)).toEqual(expected));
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

  it("shows the same weekday of the next week", async () => {
    await addJob("1 Dock Street", { plannedDate: addCalendarDays(company.getToday(), 7) });
    await openPlanning();

    await pressButton("Next week");

    expect((await findBoardGroup("North")).getByText("1 Dock Street")).toBeVisible();
  });

  it("re-plans overdue jobs for today", async () => {
    await addJob("1 Dock Street", { plannedDate: addCalendarDays(company.getToday(), -3) });
    await openPlanning();

    await pressButton("1 overdue");
    await pressButton("Re-plan 1 job");
    await pressButton(/^Keep crew or technician/);

    await expectTodayAddresses(["1 Dock Street"]);
  });
});

describe("picker", () => {
  it.each(["North", "Ana Ruiz"])("assigns a job to %s", async (assigneeName) => {
    await addUnassignedJob("1 Dock Street");
    await openPlanning();

    await assignAllJobs(assigneeName);
    await pressButton("Back");

    expect((await findBoardGroup(assigneeName)).getByText("1 Dock Street")).toBeVisible();
    await expectTodayAddresses(["1 Dock Street"]);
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

    await expectTodayAddresses(["1 Dock Street"]);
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

    await expectTodayAddresses(["1 Dock Street", "2 Dock Street"]);
  });

  it("moves a job up", async () => {
    await pressButton("Reorder");
    await pressButton("Move 3 Dock Street up");

    await expectTodayAddresses(["3 Dock Street", "1 Dock Street", "2 Dock Street"]);
  });

  it("shortens the route and names the distance saved", async () => {
    await pressButton("Shorten route");

    await screen.findByText("Route shortened by 1.1 km, to 2.2 km");
    await expectTodayAddresses(["1 Dock Street", "2 Dock Street", "3 Dock Street"]);
  });

  it("moves the whole day to another technician in its order", async () => {
    const substitute = await act(() => company.addUser("technician", "Luca Moretti"));
    await phone.syncNow();

    await pressButton("Move the day");
    await chooseAssignee("Luca Moretti");

    await expectTodayAddresses(["1 Dock Street", "3 Dock Street", "2 Dock Street"], substitute);
  });

  it("undoes a move to tomorrow", async () => {
    await pressButton("Move the day");
    await pressButton("Tomorrow");
    await chooseAssignee("North");
    await expectTodayAddresses([]);

    await pressButton("Undo");

    await expectTodayAddresses(["1 Dock Street", "3 Dock Street", "2 Dock Street"]);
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

    await expectTodayAddresses(["9 Dock Street", "10 Dock Street"]);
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
    await pressButton("Select all");
    await pressButton("Delete");
    await screen.findByText("1 job is kept, because work on it has begun.");
    await pressButton("Delete job");

    await expectTodayAddresses(["4 Kiln Close", "2 Dock Street"]);
  });
});

describe("automatic plan", () => {
  const ADDRESSES = ["1 Dock Street", "2 Dock Street", "3 Dock Street"];
  let jobs: { id: string }[];

  beforeEach(async () => {
    jobs = await Promise.all(ADDRESSES.map(addUnassignedJob));
    await openPlanning();
    await pressButton("Plan automatically");
    await pressButton("Sat");
    await pressButton("Sun");
    await pressButton("Preview plan");
    await screen.findByLabelText("3 To plan");
  });

  it("changes nothing before it is applied", async () => {
    await phone.syncNow();

    await expectTodayAddresses([]);
  });

  it("gives the crew an ordered day", async () => {
    await pressButton("Apply plan");

    await expectTodayAddresses(ADDRESSES);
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
