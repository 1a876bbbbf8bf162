import { act, screen } from "@testing-library/react-native";
import { openJobDetail } from "../support/app/myDayActions";
import {
  applyRemoteItems,
  buildReopenItem,
  closeReport,
  fillMeter,
  getFocusedFieldLabel,
  setUpReport,
  setUpVisit,
  syncOnce,
  takePhotos,
} from "../support/app/reportActions";
import { fillField, pressButton, pressControl, spyOnPresses } from "../support/app/userActions";
import { TEST_SERIAL } from "../support/server/testCompany";
import { setUpTestServer } from "../support/server/testServer";

const server = setUpTestServer();

describe("closing", () => {
  it("acceptance check 4: a report closed in airplane mode reaches the office with its photos", async () => {
    const { company, phone, services, jobs } = await setUpVisit(server);
    services.camera.linesInView = [TEST_SERIAL];

    await pressButton("Start");
    await pressButton("Scan");
    await pressButton(`${TEST_SERIAL} · Expected`);
    await fillField("Total reading", "5042");
    await takePhotos(2);
    await closeReport();
    expect(
      await screen.findByRole("button", { name: /18 Alder Street.*Completed.*Waiting to sync/ }),
    ).toBeVisible();

    await phone.setAirplaneMode(false);
    await screen.findByRole("button", { name: /18 Alder Street.*Completed.*Synced/ });

    const { job, reports, media } = await act(() => company.getJobView(jobs[0].id));
    expect(job.status).toBe("completed");
    expect(reports).toMatchObject([
      { serialMatch: true, readings: [{ value: 5042 }], reviewFlags: [] },
    ]);
    const downloads = await act(() =>
      Promise.all(media.map(({ id }) => company.coordinator.downloadMedia(id))),
    );
    expect(downloads.map(({ type }) => type)).toEqual(["image/jpeg", "image/jpeg"]);
  });

  it("shows each missing entry at its field", async () => {
    await setUpReport(server);

    await pressButton("Close");

    expect(screen.getByText("Scan or type the serial.")).toBeVisible();
    expect(screen.getByText("Enter at least one reading.")).toBeVisible();
  });

  it("focuses the first missing entry", async () => {
    await setUpReport(server);

    await pressButton("Close");

    expect(getFocusedFieldLabel()).toBe("Serial");
  });

  it("leads to the next stop", async () => {
    await setUpReport(server, {}, { site: { address: "2 Mill Lane", meterSerial: "46260789" } });
    await fillMeter();

    await closeReport();

    expect(await screen.findByRole("button", { name: "Meter is here" })).toBeVisible();
    expect(screen.getByRole("heading", { name: "2 Mill Lane" })).toBeVisible();
  });

  it("does not lead back to a skipped stop", async () => {
    await setUpReport(
      server,
      { site: { address: "2 Mill Lane" } },
      {},
      { site: { address: "31 Quay Road" } },
    );
    await fillMeter();

    await closeReport();

    expect(await screen.findByRole("heading", { name: "31 Quay Road" })).toBeVisible();
  });
});

describe("position", () => {
  it("closes with no position when location is denied", async () => {
    const { services, getOfficeView } = await setUpReport(server);
    services.location.permissionAnswer = "denied";
    await fillMeter();

    await pressButton("Close");

    expect(await screen.findByText("Report closed with no position")).toBeOnTheScreen();
    expect((await getOfficeView()).reports).toMatchObject([
      { lat: null, reviewFlags: ["no_position"] },
    ]);
  });

  it("does not use a fix that is ten minutes old", async () => {
    const { services, getOfficeView } = await setUpReport(server);
    services.location.currentFix.timestampMs = Date.now() - 10 * 60_000;
    await fillMeter();

    await closeReport();

    expect((await getOfficeView()).reports).toMatchObject([{ lat: null }]);
  });
});

describe("serial mismatch", () => {
  it("acceptance check 5: a different serial cannot be closed without a note", async () => {
    const { services, getOfficeView } = await setUpReport(server);
    services.camera.linesInView = ["Nr. 46260789"];
    await pressButton("Scan");
    await pressButton("46260789");
    await fillField("Total reading", "5042");

    await pressButton("Close");

    expect(screen.getByRole("alert")).toHaveTextContent(/Add a note to say why/);
    expect((await getOfficeView()).reports).toEqual([]);
  });

  it("leaves the site's serial alone when closed with a note", async () => {
    const { getOfficeView } = await setUpReport(server);
    await fillMeter({ serial: "46260789" });
    await fillField("Notes", "The only meter in the pit");

    await closeReport();

    const { site, reports } = await getOfficeView();
    expect(reports).toMatchObject([{ reviewFlags: ["serial_mismatch"] }]);
    expect(site.meterSerial).toBe(TEST_SERIAL);
  });

  async function closeWithCorrection() {
    const { getOfficeView } = await setUpReport(server);
    await fillMeter({ serial: "46260789" });
    await fillField("Notes", "Changed by the client");

    await pressButton("Correct the site’s serial");
    await pressButton("Correct the serial");
    await closeReport();
    return getOfficeView();
  }

  it("corrects the site's serial on request", async () => {
    const { site } = await closeWithCorrection();

    expect(site.meterSerial).toBe("46260789");
  });

  it("keeps the old serial in the report after a correction", async () => {
    const { reports } = await closeWithCorrection();

    expect(reports).toMatchObject([{ expectedSerial: TEST_SERIAL, serialMatch: false }]);
  });
});

describe("replacement", () => {
  async function closeReplacement() {
    const visit = await setUpReport(server, { type: "replacement" });
    visit.services.camera.linesInView = ["27WM900142"];
    await fillField("Removed meter", TEST_SERIAL);
    await fillField("Total final reading", "5042");
    await pressButton("Scan the installed meter");
    await pressButton("27WM900142");
    await fillField("Total first reading", "0");
    await closeReport();
    return visit.getOfficeView();
  }

  it("records both meters without a flag", async () => {
    const { reports } = await closeReplacement();

    expect(reports).toMatchObject([
      {
        scannedSerial: TEST_SERIAL,
        readings: [{ value: 5042 }],
        installedMeter: { serial: "27WM900142", readings: [{ value: 0 }] },
        reviewFlags: [],
      },
    ]);
  });

  it("makes the site expect the installed meter", async () => {
    const { site } = await closeReplacement();

    expect(site).toMatchObject({ meterSerial: "27WM900142", lastReading: 0 });
  });
});

describe("no access", () => {
  async function closeWithoutAccess() {
    await pressControl("radio", "Not accessible");
    await pressControl("radio", "Dog");
    await closeReport();
  }

  it("takes three taps", async () => {
    await setUpReport(server);
    const press = spyOnPresses();

    await closeWithoutAccess();

    expect(press).toHaveBeenCalledTimes(3);
  });

  it("fails the job with the reason", async () => {
    const { getOfficeView } = await setUpReport(server);

    await closeWithoutAccess();

    const { job, reports } = await getOfficeView();
    expect(job.status).toBe("failed");
    expect(reports).toMatchObject([{ outcome: "not_accessible", noAccessReason: "dog" }]);
  });

  it("calls the site's contact", async () => {
    const { services } = await setUpReport(server, { site: { contactPhone: "+39 02 5550 123" } });
    await pressControl("radio", "Not accessible");

    await pressButton("Call");

    expect(services.links.openedUrls).toEqual(["tel:+39025550123"]);
  });

  it("shows the hint and the outcome at the next visit, offline", async () => {
    const { company, phone, jobs } = await setUpReport(server);
    await pressControl("radio", "Not accessible");
    await pressControl("radio", "Locked");
    await fillField("Hint for the next visit", "Key at number 20");
    await closeReport();
    await syncOnce(phone);
    await applyRemoteItems(phone, company.coordinator, buildReopenItem(jobs[0]));

    await openJobDetail();

    expect(await screen.findByText(/Key at number 20/)).toBeVisible();
    expect(screen.getByText(/Locked/)).toBeVisible();
  });
});
