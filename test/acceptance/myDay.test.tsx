import { addCalendarDays, MIN_FREE_STORAGE_BYTES } from "@meterway/domain";
import { act, screen, waitFor } from "@testing-library/react-native";
import { selectJobById } from "../../apps/mobile/src/store";
import {
  launchMyDay,
  listRowLabels,
  openJobDetail,
  saveEditedDraft,
} from "../support/app/myDayActions";
import { applyRemoteItems } from "../support/app/reportActions";
import { fillField, pressButton, pressControl } from "../support/app/userActions";
import { buildJobEdit } from "../support/server/testActions";
import { buildReportItem, createTestCompany } from "../support/server/testCompany";
import type { TestCompany } from "../support/server/testCompany";
import { setUpTestServer } from "../support/server/testServer";
import { waitUntil } from "../support/server/waitUntil";

const server = setUpTestServer();
let company: TestCompany;

beforeEach(async () => {
  company = await createTestCompany(server);
});
afterEach(() => jest.restoreAllMocks());

function addJobAt(address: string, fields = {}) {
  return company.addJob({ site: { address }, ...fields });
}

function addJobOnDay(dayOffset: number, address: string) {
  return addJobAt(address, { plannedDate: addCalendarDays(company.getToday(), dayOffset) });
}

describe("the list", () => {
  it("acceptance check 2: a new technician has no jobs planned for today", async () => {
    await launchMyDay(company);

    expect(screen.getByText("No jobs planned for today")).toBeVisible();
  });

  it("acceptance check 3: an assigned job arrives as planned with no manual sync", async () => {
    const { store, commands } = (await launchMyDay(company)).getWorkspace();
    await waitFor(() => expect(store.getState().status.isSocketConnected).toBe(true));
    // Outlasts the sync that the connection started, so that only the socket can announce the job.
    await act(() => commands.syncNow());

    await act(async () => {
      const job = await company.addJob({ crewId: null, assigneeId: company.technician.user.id });
      await waitUntil(() => selectJobById(store.getState(), job.id));
    });

    expect(screen.getByLabelText(/18 Alder Street · Reading · Planned/)).toBeVisible();
  });

  it("numbers today's jobs in planned order", async () => {
    await addJobAt("2 Mill Lane", { order: 20 });
    await addJobAt("31 Quay Road", { order: 10 });

    await launchMyDay(company);

    expect(listRowLabels()).toEqual([
      "Stop 1 · 31 Quay Road · Reading · Planned · Synced",
      "Stop 2 · 2 Mill Lane · Reading · Planned · Synced",
    ]);
  });

  it("does not interleave the technician's own jobs with the crew's route", async () => {
    const ownAssignment = { crewId: null, assigneeId: company.technician.user.id };
    await addJobAt("2 Mill Lane", { order: 10 });
    await addJobAt("31 Quay Road", { order: 20, ...ownAssignment });
    await addJobAt("4 Mill Lane", { order: 30 });

    await launchMyDay(company);

    expect(listRowLabels()).toEqual([
      "Stop 1 · 2 Mill Lane · Reading · Planned · Synced",
      "Stop 2 · 4 Mill Lane · Reading · Planned · Synced",
      "Stop 3 · 31 Quay Road · Reading · Planned · Synced",
    ]);
  });

  it("lists yesterday's open jobs and tomorrow's jobs under their headings", async () => {
    await addJobOnDay(1, "31 Quay Road");
    await addJobOnDay(0, "7 Dock Street");
    await addJobOnDay(-1, "2 Mill Lane");

    await launchMyDay(company);

    const texts = screen.getAllByText(/yesterday|tomorrow|Mill|Quay/);
    expect(texts.map(({ props }) => props.children)).toEqual([
      "Left from yesterday · 1",
      "2 Mill Lane",
      "Planned for tomorrow · 1",
      "31 Quay Road",
    ]);
  });

  it("offers yesterday's open job as the next stop when today has none", async () => {
    await addJobOnDay(-1, "2 Mill Lane");

    await launchMyDay(company);

    expect(screen.getByText("Next · from yesterday")).toBeVisible();
  });

  it("shows the serials of jobs at one address, and of no other", async () => {
    await company.addJob({ order: 1, site: { address: "33 Quay Road", meterSerial: "46260789" } });
    await company.addJob({ order: 2, site: { address: "33 Quay Road", meterSerial: "46260790" } });
    await company.addJob({ order: 3, site: { address: "2 Mill Lane", meterSerial: "46260791" } });

    await launchMyDay(company);

    const serials = screen.getAllByText(/^4626/).map(({ props }) => props.children);
    expect(serials).toEqual(["46260789", "46260790"]);
  });

  it("shows the next stop's access notes", async () => {
    await company.addJob({ site: { accessNotes: "Ring first: dog." } });

    await launchMyDay(company);

    expect(screen.getByText("Ring first: dog.")).toBeVisible();
  });

  it("hides closed jobs under the To do filter", async () => {
    await company.technician.applyItems(buildReportItem(await addJobAt("2 Mill Lane")));
    await addJobAt("31 Quay Road");
    await launchMyDay(company);

    await pressButton("To do 1");

    expect(listRowLabels()).toEqual([expect.stringContaining("31 Quay Road")]);
  });

  it("finds a job by part of its address", async () => {
    await addJobAt("2 Mill Lane");
    await addJobAt("31 Quay Road");
    await launchMyDay(company);

    await pressButton("Search");
    await fillField("Address, serial or reference", " quay");

    expect(listRowLabels()).toEqual([expect.stringContaining("31 Quay Road")]);
  });

  it("says that the day is done when every job is closed", async () => {
    await company.technician.applyItems(buildReportItem(await company.addJob()));

    await launchMyDay(company);

    expect(screen.getByText("All done for today")).toBeVisible();
  });

  it("keeps a job with a draft reachable after the office takes it away", async () => {
    const job = await company.addJob();
    const phone = await launchMyDay(company);
    await saveEditedDraft(phone, job.id);

    await applyRemoteItems(phone, company.coordinator, buildJobEdit(job, { crewId: null }));
    await openJobDetail();

    expect(screen.getByText("The office took this job off your day")).toBeVisible();
    expect(screen.getByRole("button", { name: "Open draft" })).toBeVisible();
  });
});

describe("Start", () => {
  it("marks the next stop as in progress and waiting to sync when offline", async () => {
    await company.addJob();
    const phone = await launchMyDay(company);
    await phone.setAirplaneMode(true);

    await pressButton("Start");
    await pressButton("Back");

    expect(await screen.findByLabelText(/In progress · Waiting to sync/)).toBeVisible();
  });

  it("asks for the location permission without waiting for the answer", async () => {
    await company.addJob();
    const phone = await launchMyDay(company);
    await phone.setAirplaneMode(true);
    const requestSpy = jest
      .spyOn(phone.services.location, "requestPermission")
      .mockReturnValue(new Promise(() => undefined));

    await pressButton("Start");

    expect(await screen.findByText("Draft saved")).toBeVisible();
    expect(requestSpy).toHaveBeenCalledTimes(1);
  });
});

describe("On shift", () => {
  it("shares a position with the office", async () => {
    const phone = await launchMyDay(company);
    const fix = { lat: 45.47, lng: 9.2, accuracyM: 12 };

    await pressControl("switch", "On shift");
    await screen.findByText(/^Sharing your position since/);
    await phone.reportLocationFix({ ...fix, timestampMs: Date.now() });

    const { body } = await act(async () => company.coordinator.sendRequest("get", "/positions"));
    expect(body.positions).toMatchObject([{ ...fix, userId: company.technician.user.id }]);
  });

  it("links to the settings when the location permission is denied", async () => {
    const { services } = await launchMyDay(company);
    services.location.permissionAnswer = "denied";

    await pressControl("switch", "On shift");
    await pressButton("Open settings");

    expect(services.links.settingsOpenCount).toBe(1);
  });
});

describe("warnings", () => {
  it("warns when free storage is below MIN_FREE_STORAGE_BYTES", async () => {
    const phone = await launchMyDay(company);

    phone.services.files.freeByteCount = MIN_FREE_STORAGE_BYTES - 1;
    await phone.syncNow();

    expect(screen.getByText(/^Less than 200 MB is free/)).toBeVisible();
  });

  it("warns and keeps today's jobs when the clock resets to 1970 offline", async () => {
    await company.addJob();
    const phone = await launchMyDay(company);
    await phone.setAirplaneMode(true);

    phone.services.device.setTimeMs(0);
    await phone.launchApp();

    expect(await screen.findByText(/date or time is wrong/)).toBeVisible();
    expect(listRowLabels()).toEqual([expect.stringContaining("Stop 1 · 18 Alder Street")]);
  });
});

describe("the map", () => {
  it("opens a stop's summary from its pin", async () => {
    await company.addJob({ order: 1 });
    await company.addJob({ order: 2, site: { address: "2 Mill Lane", lat: 45.47 } });
    await launchMyDay(company);

    await pressButton("Today’s map");
    await pressButton("Stop 2 · 2 Mill Lane · Planned · Approximate position");

    expect(screen.getByRole("link", { name: /2 Mill Lane/ })).toBeVisible();
  });

  it("lists the jobs without coordinates", async () => {
    await company.addJob();
    await company.addJob({ site: { address: "2 Mill Lane", lat: null, lng: null } });
    await launchMyDay(company);

    await pressButton("Today’s map");
    await pressButton("1 job not on the map");

    expect(listRowLabels()).toEqual([expect.stringContaining("2 Mill Lane")]);
  });
});
