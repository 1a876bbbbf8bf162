import { randomUUID } from "node:crypto";
import { addCalendarDays } from "@meterway/domain";
import { act, screen } from "@testing-library/react-native";
import {
  NO_ACCESS_REPORT,
  addClosedJob,
  buildReadings,
  getServerJob,
  launchReviewTab,
} from "../support/app/reviewActions";
import { fillField, pressButton, pressControl } from "../support/app/userActions";
import { buildJobEdit } from "../support/server/testActions";
import { createTestCompany } from "../support/server/testCompany";
import type { TestCompany } from "../support/server/testCompany";
import { setUpTestServer } from "../support/server/testServer";

const server = setUpTestServer();
let company: TestCompany;

beforeEach(async () => {
  company = await createTestCompany(server);
});

function listShownAddresses() {
  return screen.getAllByText(/Mill Lane/).map(({ props }) => props.children);
}

function listServerStatuses(jobs) {
  return Promise.all(jobs.map(async (job) => (await getServerJob(company, job)).status));
}

it.each([
  ["Lower reading · 1", ["4 Mill Lane"]],
  ["Photos missing · 1", ["6 Mill Lane"]],
  ["Flagged · 2", ["4 Mill Lane", "6 Mill Lane"]],
])("filters by %s", async (chipLabel, expectedAddresses) => {
  await addClosedJob(company, "2 Mill Lane");
  await addClosedJob(company, "4 Mill Lane", { readings: buildReadings(4042) });
  await addClosedJob(company, "6 Mill Lane", { photoIds: [randomUUID()] });
  await launchReviewTab(company);

  await pressButton(chipLabel);

  expect(listShownAddresses()).toEqual(expectedAddresses);
});

it("searches by address", async () => {
  await addClosedJob(company, "Old Mill Lane");
  await addClosedJob(company, "New Mill Lane");
  await launchReviewTab(company);

  await pressButton("Search reports");
  await fillField("Address, serial or technician", " mill OLD");

  expect(listShownAddresses()).toEqual(["Old Mill Lane"]);
});

it("approves all unflagged reports and no other", async () => {
  const jobs = [
    await addClosedJob(company, "2 Mill Lane"),
    await addClosedJob(company, "4 Mill Lane"),
    await addClosedJob(company, "6 Mill Lane", { scannedSerial: "99XX01", notes: "New meter" }),
    await addClosedJob(company, "8 Mill Lane", { photoIds: [randomUUID()] }),
  ];
  const phone = await launchReviewTab(company);

  await pressButton("Approve all unflagged (2)");
  await pressButton("Approve 2 reports");
  await screen.findByText("2 reports approved");
  await phone.syncNow();

  expect(await listServerStatuses(jobs)).toEqual([
    "approved",
    "approved",
    "completed",
    "completed",
  ]);
});

it("does not approve a report that arrives while the confirmation is open", async () => {
  await addClosedJob(company, "2 Mill Lane");
  const phone = await launchReviewTab(company);
  await pressButton("Approve all unflagged (1)");

  await act(() => addClosedJob(company, "4 Mill Lane"));
  await phone.syncNow();
  await pressButton("Approve 1 report");

  await screen.findByText("1 report approved");
  expect(listShownAddresses()).toEqual(["4 Mill Lane"]);
});

describe("with three failed jobs", () => {
  let jobs;

  beforeEach(async () => {
    jobs = [];
    for (const address of ["2 Mill Lane", "4 Mill Lane", "6 Mill Lane"]) {
      jobs.push(await addClosedJob(company, address, NO_ACCESS_REPORT));
    }
  });

  async function startSelection() {
    const phone = await launchReviewTab(company);
    await pressButton("3 Failed");
    await pressButton("Select jobs to revisit");
    return phone;
  }

  it("plans revisits for the selected jobs only", async () => {
    const phone = await startSelection();

    await pressControl("checkbox", /2 Mill Lane/);
    await pressControl("checkbox", /6 Mill Lane/);
    await pressButton("Revisit 2 jobs");
    await pressButton("Plan 2 revisits");
    await screen.findByText(/2 revisits planned/);
    await phone.syncNow();

    expect(await listServerStatuses(jobs)).toEqual(["reopened", "failed", "reopened"]);
  });

  it("gives every revisit the chosen date, crew and note", async () => {
    const crew = await company.addCrew("Harbour");
    const phone = await startSelection();

    await pressButton("Select all");
    await pressButton("Revisit 3 jobs");
    await fillField("Note for the technician", "Call ahead");
    await pressButton("Tomorrow");
    await pressControl("switch", /Keep each job’s crew/);
    await pressButton(/North/);
    await pressControl("radio", /Harbour/);
    await pressButton("Plan 3 revisits");
    await screen.findByText(/3 revisits planned/);
    await phone.syncNow();

    const revisit = {
      crewId: crew.id,
      plannedDate: addCalendarDays(company.getToday(), 1),
      reopenNote: "Call ahead",
    };
    expect((await company.coordinator.pullChanges()).jobs).toMatchObject([
      revisit,
      revisit,
      revisit,
    ]);
  });
});

describe("the conflict log", () => {
  beforeEach(async () => {
    const job = await company.addJob({ instructions: "Ring twice" });
    const { id: crewId } = await company.addCrew("Harbour");
    await company.admin.pushItems(buildJobEdit(job, { crewId }, { crewId: null }));
    await launchReviewTab(company);
    await pressButton("Conflict log · 1");
  });

  it("names the author, the kept crew and the discarded crew", async () => {
    expect(await screen.findByRole("button", { name: /18 Alder Street/ })).toHaveTextContent(
      /Clara Weiss changed “Crew or technician”.*Kept\s*North\s*Not applied\s*Harbour/,
    );
  });

  it("opens the job", async () => {
    await pressButton(/18 Alder Street/);

    expect(await screen.findByText("Ring twice")).toBeVisible();
  });
});
