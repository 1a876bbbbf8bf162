import { act, screen } from "@testing-library/react-native";
import {
  closeReport,
  fillMeter,
  getFocusedFieldLabel,
  setUpReport,
  setUpVisit,
} from "../support/app/reportActions";
import { fillField, pressButton, spyOnPresses } from "../support/app/userActions";
import { TEST_SERIAL } from "../support/server/testCompany";
import { setUpTestServer } from "../support/server/testServer";

const server = setUpTestServer();

const NEIGHBOUR_JOB = { site: { address: "20 Alder Street", meterSerial: "46260789" } };

function listOfferedSerials() {
  return screen.getAllByText(/^\d{8}$/).map(({ props }) => props.children);
}

async function setUpScanner(cameraState = {}) {
  const visit = await setUpReport(server);
  Object.assign(visit.services.camera, cameraState);
  await pressButton("Scan");
  return visit;
}

describe("candidates", () => {
  it("joins printed groups and marks the expected serial", async () => {
    await setUpScanner({ linesInView: ["DE-07-MI002-PTB001", "Nr. 21 WM 408817"] });

    await pressButton(`${TEST_SERIAL} · Expected`);

    expect(await screen.findByLabelText("Serial")).toHaveDisplayValue(TEST_SERIAL);
    expect(screen.getByText("Matches")).toBeVisible();
  });

  it("offers the serial in a QR code", async () => {
    await setUpScanner({ barcodesInView: ["SN=46260789"] });

    expect(await screen.findByRole("button", { name: "46260789" })).toBeVisible();
  });

  it("ticks when the expected serial is found", async () => {
    const { services } = await setUpScanner({ linesInView: [TEST_SERIAL] });

    await screen.findByText("Expected");

    expect(services.haptics.playedFeedback).toEqual(["tick"]);
  });

  it("marks the character in which a look-alike differs", async () => {
    await setUpScanner({ linesInView: ["21WM4O8817"] });

    await pressButton(`${TEST_SERIAL} · Check`);

    expect(screen.getByText("0")).toHaveStyle({ textDecorationLine: "underline" });
  });

  it("enters the expected serial once its look-alike is confirmed", async () => {
    await setUpScanner({ linesInView: ["21WM4O8817"] });

    await pressButton(`${TEST_SERIAL} · Check`);
    await pressButton(`It says ${TEST_SERIAL}`);

    expect(await screen.findByText("Matches")).toBeVisible();
  });

  it("confirms a look-alike of an unknown serial without calling it expected", async () => {
    await setUpScanner({ linesInView: ["Nr. 4626O789"] });

    await pressButton("46260789 · Check");

    expect(screen.getByText("Probably")).toBeVisible();
    expect(screen.queryByText(/Expected/)).toBeNull();
  });

  it("never corrects a different digit", async () => {
    await setUpScanner({ linesInView: ["21WM408818"] });

    await screen.findByRole("button", { name: "21WM408818" });

    expect(screen.queryByRole("button", { name: new RegExp(TEST_SERIAL) })).toBeNull();
  });

  it("keeps a candidate in its row when a better one appears", async () => {
    const { services } = await setUpScanner({ linesInView: ["58113402"] });
    await screen.findByText("58113402");

    services.camera.linesInView = ["Nr. 46260789", "58113402"];
    await screen.findByText("46260789");

    expect(listOfferedSerials()).toEqual(["58113402", "46260789"]);
  });

  it("points to a candidate below the visible rows", async () => {
    await setUpScanner({ barcodesInView: ["46260789", "58113402", "73920164"] });

    expect(await screen.findByRole("button", { name: "More" })).toBeVisible();
  });

  it("accepts a typed serial", async () => {
    await setUpScanner();

    await pressButton("Type it instead");
    await fillField("Serial", "21wm 408817");
    await pressButton("Use this serial");

    expect(await screen.findByText("Matches")).toBeVisible();
  });
});

describe("camera", () => {
  it("acceptance check 9: a denied camera gives a settings link and manual entry", async () => {
    const { services } = await setUpScanner({ permissionAnswer: "denied" });
    await screen.findByText("Camera needed to scan");

    await pressButton("Open settings");
    await fillField("Serial", TEST_SERIAL);
    await pressButton("Use this serial");

    expect(services.links.settingsOpenCount).toBe(1);
    expect(await screen.findByText("Matches")).toBeVisible();
  });

  it("scans once the permission is granted in the settings", async () => {
    const { services } = await setUpScanner({ permission: "denied", linesInView: [TEST_SERIAL] });
    await pressButton("Open settings");

    services.camera.permission = "granted";
    await act(async () => services.lifecycle.emit(true));

    expect(await screen.findByText("Expected")).toBeVisible();
  });

  it("falls back to manual entry when recognition fails", async () => {
    const { services } = await setUpScanner();

    services.textRecognizer.recognitionError = new Error("Module is not linked");

    expect(await screen.findByText("Scanning is not working")).toBeVisible();
    expect(screen.getByRole("button", { name: "Use this serial" })).toBeVisible();
  });

  it("releases the camera in the background", async () => {
    const { services } = await setUpScanner();
    await screen.findByTestId("camera-preview");

    await act(async () => services.lifecycle.emit(false));

    expect(screen.queryByTestId("camera-preview")).toBeNull();
  });

  it("resumes on request after the time limit", async () => {
    const { services } = await setUpScanner();
    services.device.advanceTime(60_000);
    await screen.findByText("Paused to save battery");

    services.camera.linesInView = [TEST_SERIAL];
    await pressButton("Resume");

    expect(await screen.findByText("Expected")).toBeVisible();
  });

  it.each([
    ["Turn the torch on", { isTorchOn: true }],
    ["Zoom in", { zoom: 0.2 }],
  ])("passes %s to the camera", async (buttonName, expectedProps) => {
    const { services } = await setUpScanner();

    await pressButton(buttonName);

    expect(services.camera.previewProps).toMatchObject(expectedProps);
  });
});

it("takes four taps from the next stop's Start to a closed reading", async () => {
  const { services } = await setUpVisit(server);
  services.camera.linesInView = [TEST_SERIAL];
  const press = spyOnPresses();

  await pressButton("Start");
  await pressButton("Scan");
  await pressButton(`${TEST_SERIAL} · Expected`);
  await fillField(getFocusedFieldLabel(), "5042");
  await closeReport();

  expect(press).toHaveBeenCalledTimes(4);
});

describe("finding the job by its meter", () => {
  it("takes three taps from My Day to a closed reading", async () => {
    const { services, jobs, getOfficeView } = await setUpVisit(server, {}, NEIGHBOUR_JOB);
    services.camera.linesInView = ["Nr. 46260789"];
    const press = spyOnPresses();

    await pressButton("Scan meter");
    await pressButton("46260789 · On your list");
    await fillField(getFocusedFieldLabel(), "5042");
    await closeReport();

    expect(press).toHaveBeenCalledTimes(3);
    expect((await getOfficeView(jobs[1])).reports).toMatchObject([
      { scannedSerial: "46260789", readings: [{ value: 5042 }], reviewFlags: [] },
    ]);
  });

  it("goes from a closed report to the building's next meter", async () => {
    const { services } = await setUpVisit(server, {}, { site: { meterSerial: "46260789" } });
    services.camera.linesInView = ["Nr. 46260789"];
    await pressButton("Start");
    await fillMeter();
    await closeReport();

    await pressButton("Scan next");
    await pressButton("46260789 · On your list");

    expect(await screen.findByText("Matches")).toBeVisible();
  });

  it("offers no further scan after the building's last meter", async () => {
    await setUpReport(server, {}, NEIGHBOUR_JOB);
    await fillMeter();

    await closeReport();

    expect(screen.queryByText("Scan next")).toBeNull();
  });

  it("says when no job has the serial", async () => {
    const { services } = await setUpVisit(server);
    services.camera.linesInView = ["Nr. 46260789"];

    await pressButton("Scan meter");
    await pressButton("46260789");

    expect(screen.getByText("No job for this meter")).toBeVisible();
  });

  it("says when the meter's job is already closed", async () => {
    const { services } = await setUpReport(server, {}, NEIGHBOUR_JOB);
    services.camera.linesInView = [TEST_SERIAL];
    await fillMeter();
    await closeReport();
    await pressButton("Back");

    await pressButton("Scan meter");
    await pressButton(`${TEST_SERIAL} · On your list`);

    expect(screen.getByText("This meter’s job is already closed")).toBeVisible();
  });

  async function switchToScannedJob() {
    const visit = await setUpReport(server, {}, NEIGHBOUR_JOB);
    visit.services.camera.linesInView = ["Nr. 46260789"];
    await pressButton("Scan");
    await pressButton("46260789 · On your list");
    await pressButton("Switch to that job");
    return visit;
  }

  it("switches to the job whose meter was scanned", async () => {
    const { jobs, getOfficeView } = await switchToScannedJob();

    await fillField("Total reading", "5042");
    await closeReport();

    expect((await getOfficeView(jobs[1])).job.status).toBe("completed");
  });

  it("leaves the first job planned after a switch", async () => {
    const { jobs, getOfficeView } = await switchToScannedJob();

    expect((await getOfficeView(jobs[0])).job.status).toBe("planned");
  });
});
