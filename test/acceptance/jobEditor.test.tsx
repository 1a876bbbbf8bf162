import { addCalendarDays } from "@meterway/domain";
import { act, screen } from "@testing-library/react-native";
import { submitNewContract } from "../support/app/contractActions";
import {
  chooseOption,
  openJobOverview,
  searchSites,
  startJobAtNewSite,
  submitNewJob,
} from "../support/app/jobActions";
import { launchMyDay } from "../support/app/myDayActions";
import { chooseAssignee } from "../support/app/planningActions";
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

async function launchOverview() {
  await phone.launchSignedIn(company.coordinator);
  await openJobOverview();
}

function pullRecords() {
  return act(() => company.coordinator.pullChanges());
}

async function getSyncedJob(jobId: string) {
  await phone.syncNow();
  return (await act(() => company.getJobView(jobId))).job;
}

/** Adds an approved job that is too old for the coordinator's phone to hold. */
async function addHistoricJob() {
  const job = await company.addJob({ plannedDate: addCalendarDays(company.getToday(), -90) });
  await company.technician.applyItems(buildReportItem(job));
  await company.coordinator.applyItems(buildJobEdit(job, { status: "approved" }));
  return job;
}

async function saveInstructions(instructions: string) {
  await fillField("Instructions", instructions);
  await pressButton("Save");
  await screen.findByRole("button", { name: "Edit site" });
}

describe("a new job", () => {
  it("acceptance check 3: reaches the assigned technician's day as planned", async () => {
    const technicianPhone = await launchMyDay(company);
    await phone.launchSignedIn(company.coordinator);

    await startJobAtNewSite("7 Dock Street");
    await chooseOption("Crew or technician", "Ana Ruiz");
    await submitNewJob();
    await phone.syncNow();
    await technicianPhone.launchApp();

    expect(await screen.findByRole("button", { name: /7 Dock Street.*Planned/ })).toBeVisible();
  });

  it("is created offline with its site, and sent later", async () => {
    await phone.launchSignedIn(company.coordinator);
    await phone.setAirplaneMode(true);

    await startJobAtNewSite("7 Dock Street");
    await fillField("Coordinates", "45.47, 9.2");
    await pressButton("Add last reading");
    await fillField("Last reading 1", "120");
    await submitNewJob();
    await phone.setAirplaneMode(false);
    await phone.syncNow();

    expect(await pullRecords()).toMatchObject({
      jobs: [{ status: "unassigned", contractId: company.contract.id }],
      sites: [{ address: "7 Dock Street", lat: 45.47, precision: "approximate", lastReading: 120 }],
    });
  });

  it("reuses a site that the phone holds", async () => {
    const { siteId } = await company.addJob();
    await phone.launchSignedIn(company.coordinator);

    await pressButton("New job");
    await searchSites("alder 18");
    await pressButton(/21WM408817/);
    await submitNewJob();
    await phone.syncNow();

    expect((await pullRecords()).jobs).toMatchObject([{ siteId }, { siteId }]);
  });

  it("reuses a site that only the server holds", async () => {
    const { siteId } = await addHistoricJob();
    await phone.launchSignedIn(company.coordinator);

    await pressButton("New job");
    await searchSites("alder 18");
    await pressButton(/21WM408817/);
    await screen.findByLabelText("Site: 18 Alder Street");
    await submitNewJob();
    await phone.syncNow();

    expect((await pullRecords()).jobs).toMatchObject([{ siteId }]);
  });

  it("asks for a site", async () => {
    await phone.launchSignedIn(company.coordinator);

    await pressButton("New job");
    await pressButton("Create job");

    expect(await screen.findByText("Choose a site or add a new one.")).toBeVisible();
  });

  it("shows a duplicate client reference at its field", async () => {
    await company.addJob({ clientReference: "WO-1" });
    await phone.launchSignedIn(company.coordinator);

    await startJobAtNewSite("7 Dock Street");
    await fillField("Client reference", " WO-1 ");
    await pressButton("Create job");

    expect(await screen.findByHintText(/has the same client reference/)).toHaveDisplayValue(/WO-1/);
  });

  it("takes the first contract, created from the form", async () => {
    const payload = { status: "closed" };
    await company.coordinator.applyItems({
      entity: "contract",
      entityId: company.contract.id,
      payload,
    });
    await phone.launchSignedIn(company.coordinator);

    await pressControl("tab", "Map");
    await pressButton("New job");
    await submitNewContract("Northgate Gas", "NG-4");

    expect(await screen.findByLabelText("Contract: Northgate Gas · NG-4")).toBeVisible();
  });

  it("is not discarded without a question", async () => {
    await phone.launchSignedIn(company.coordinator);

    await startJobAtNewSite("7 Dock Street");
    await pressButton("Back");

    expect(await screen.findByText("Discard your changes?")).toBeVisible();
  });
});

describe("an edit", () => {
  async function openEditorDuringChange(payload: object) {
    const job = await company.addJob();
    await launchOverview();
    await pressButton("Edit");
    await act(() => company.admin.applyItems(buildJobEdit(job, payload)));
    await phone.syncNow();
    return job;
  }

  it("keeps a colleague's change to another field", async () => {
    const job = await openEditorDuringChange({ type: "repair" });

    await saveInstructions("Ring twice");

    expect(await getSyncedJob(job.id)).toMatchObject({
      type: "repair",
      instructions: "Ring twice",
    });
  });

  it("says when a colleague changed the same field first", async () => {
    await openEditorDuringChange({ instructions: "Bring a ladder" });

    await saveInstructions("Ring twice");

    expect(screen.getByText(/Their values were kept/)).toBeOnTheScreen();
    expect(screen.getByText("Bring a ladder")).toBeVisible();
  });

  it("changes a job that was fetched from the history", async () => {
    const { id, siteId } = await addHistoricJob();
    await company.addJob({ siteId });
    await launchOverview();
    await pressButton("Site history");
    await pressButton(/5042/);
    await pressButton(/Open job/);

    await pressButton("Edit");
    await saveInstructions("Invoiced");
    await phone.syncNow();

    const { body } = await act(async () => company.coordinator.sendRequest("get", `/jobs/${id}`));
    expect(body.jobs).toMatchObject([{ status: "approved", instructions: "Invoiced" }]);
  });
});

describe("the overview", () => {
  it("reassigns the job", async () => {
    const job = await company.addJob();
    const crew = await company.addCrew("South");
    await launchOverview();

    await pressButton("Reassign");
    await chooseAssignee("South");
    await screen.findByText("South");

    expect(await getSyncedJob(job.id)).toMatchObject({ crewId: crew.id });
  });

  it("unassigns the job", async () => {
    const job = await company.addJob();
    await launchOverview();

    await pressButton("Unassign");
    await screen.findByRole("button", { name: "Assign" });

    expect(await getSyncedJob(job.id)).toMatchObject({ status: "unassigned" });
  });

  it("deletes the job after a confirmation", async () => {
    const job = await company.addJob();
    await launchOverview();

    await pressButton("Delete");
    await pressButton("Delete job");
    await screen.findByRole("searchbox");

    expect(await getSyncedJob(job.id)).toBeUndefined();
  });

  it("does not offer to delete a started job", async () => {
    await company.technician.applyItems(buildStartItem(await company.addJob()));

    await launchOverview();

    expect(screen.queryByRole("button", { name: "Delete" })).toBeNull();
  });

  it("says that a colleague deleted the job", async () => {
    const job = await company.addJob();
    await launchOverview();

    await act(() => company.admin.applyItems({ entity: "job", entityId: job.id, op: "delete" }));
    await phone.syncNow();

    expect(await screen.findByText(/deleted/)).toBeVisible();
  });
});
