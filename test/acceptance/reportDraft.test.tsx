import { act, screen } from "@testing-library/react-native";
import { selectOutboxItems } from "../../apps/mobile/src/store";
import {
  applyRemoteItems,
  buildReopenItem,
  closeReport,
  fillMeter,
  openReport,
  setUpReport,
  syncOnce,
  takePhotos,
} from "../support/app/reportActions";
import { fillField, pressButton } from "../support/app/userActions";
import { buildReportItem, TEST_SERIAL } from "../support/server/testCompany";
import { setUpTestServer } from "../support/server/testServer";

const server = setUpTestServer();

describe("saving", () => {
  it("keeps a serial, a reading and a photo when the app is killed", async () => {
    const { phone } = await setUpReport(server);
    await fillMeter();
    await takePhotos(1);

    await phone.launchApp();
    await openReport();

    expect(screen.getByLabelText("Serial")).toHaveDisplayValue(TEST_SERIAL);
    expect(screen.getByLabelText("Total reading")).toHaveDisplayValue("5042");
    expect(screen.getByRole("button", { name: "View photo 1" })).toBeVisible();
  });

  it("stores 1234,5 as 1234.5 after the draft was reopened", async () => {
    const { phone, getOfficeView } = await setUpReport(server, { site: { lastReadings: [] } });
    await fillMeter({ reading: "1234,5" });
    await phone.launchApp();
    await openReport();

    await closeReport();

    expect((await getOfficeView()).reports).toMatchObject([{ readings: [{ value: 1234.5 }] }]);
  });

  it("saves the entries of a failed save on a retry", async () => {
    const { phone, services } = await setUpReport(server);
    services.storage.isDiskFull = true;
    await fillField("Total reading", "5042");
    await screen.findByText("Not saved");

    services.storage.clearFailures();
    await pressButton("Try again");
    await phone.launchApp();
    await openReport();

    expect(screen.getByLabelText("Total reading")).toHaveDisplayValue("5042");
  });

  it("asks before leaving with entries that could not be saved", async () => {
    const { services } = await setUpReport(server);
    services.storage.isDiskFull = true;
    await fillField("Total reading", "5042");
    await screen.findByText("Not saved");

    await pressButton("Back");

    expect(screen.getByText("Discard your changes?")).toBeVisible();
  });

  it("starts afresh after the draft was discarded", async () => {
    await setUpReport(server);
    await fillMeter();

    await pressButton("Discard draft");
    await pressButton("Discard");
    await pressButton("Report");

    expect(await screen.findByLabelText("Serial")).toHaveDisplayValue("");
  });
});

describe("implicit start", () => {
  it("leaves the job planned while the report is untouched", async () => {
    const { getOfficeView } = await setUpReport(server);

    expect((await getOfficeView()).job.status).toBe("planned");
  });

  it("starts the job with the first entry", async () => {
    const { getOfficeView } = await setUpReport(server);

    await fillField("Total reading", "5");

    expect((await getOfficeView()).job.status).toBe("in_progress");
  });
});

describe("a job that changes under an open draft", () => {
  async function setUpJobClosedByCrewMate() {
    const visit = await setUpReport(server);
    const { company, phone, jobs } = visit;
    await fillMeter();
    const crewMate = await act(() => company.addUser("technician"));
    const memberIds = [company.technician.user.id, crewMate.user.id];
    await applyRemoteItems(phone, company.admin, {
      entity: "crew",
      entityId: company.crew.id,
      payload: { memberIds },
    });
    await applyRemoteItems(phone, crewMate, buildReportItem(jobs[0]));
    return visit;
  }

  it.each([
    ["reassigned", { payload: { crewId: null } }],
    ["deleted", { op: "delete", payload: {} }],
  ])("delivers the report of a job that was %s", async (_change, item) => {
    const { company, phone, jobs, getOfficeView } = await setUpReport(server);
    await applyRemoteItems(phone, company.coordinator, {
      entity: "job",
      entityId: jobs[0].id,
      ...item,
    });
    await screen.findByText("This job is no longer on your list");

    await fillMeter();
    await closeReport();

    expect((await getOfficeView()).job.status).toBe("completed");
  });

  it("delivers a second report after a crew mate closed the job", async () => {
    const { getOfficeView } = await setUpJobClosedByCrewMate();
    await screen.findByText("Someone else has closed this job");

    await closeReport();

    expect((await getOfficeView()).reports).toHaveLength(2);
  });

  it("leaves a reopened job open when a draft of the earlier visit is closed", async () => {
    const { company, phone, jobs, getOfficeView } = await setUpJobClosedByCrewMate();
    await applyRemoteItems(phone, company.coordinator, buildReopenItem(jobs[0]));
    await screen.findByText("This draft is from an earlier visit");

    await closeReport();

    const { job, reports } = await getOfficeView();
    expect(job.status).toBe("reopened");
    expect(reports).toMatchObject([{ visitNumber: 1 }, { visitNumber: 1 }]);
  });

  it("completes a reopened job with an earlier draft on request", async () => {
    const { company, phone, jobs, getOfficeView } = await setUpJobClosedByCrewMate();
    await applyRemoteItems(phone, company.coordinator, buildReopenItem(jobs[0]));

    await pressButton("Use it for this visit");
    await closeReport();

    expect((await getOfficeView()).job).toMatchObject({ status: "completed", visitNumber: 2 });
  });
});

describe("a rejected report", () => {
  /** Removes the serial in transit, so that the server refuses the report. */
  async function syncWithoutSerial(phone) {
    const interceptors = phone.services.transport.http.interceptors.request;
    const interceptorId = interceptors.use((request) => ({
      ...request,
      data: request.data && JSON.parse(JSON.stringify(request.data).replaceAll(TEST_SERIAL, "")),
    }));
    await syncOnce(phone);
    interceptors.eject(interceptorId);
  }

  it("can be corrected and closed again with its photo", async () => {
    const { phone, getOfficeView } = await setUpReport(server);
    await fillMeter();
    await takePhotos(1);
    await closeReport();
    await syncWithoutSerial(phone);
    const { store, commands } = phone.getWorkspace();
    await act(() => commands.editRejectedReport(selectOutboxItems(store.getState())[0].id));

    await openReport();
    await fillField("Total reading", "5043");
    await closeReport();

    const { reports, media } = await getOfficeView();
    expect(reports).toMatchObject([{ scannedSerial: TEST_SERIAL, readings: [{ value: 5043 }] }]);
    expect(media).toHaveLength(1);
  });
});
