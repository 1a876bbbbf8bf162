import { act, screen } from "@testing-library/react-native";
import { TextInput } from "react-native";
import { createTestCompany, TEST_SERIAL } from "../server/testCompany";
import type { TestClient } from "../server/TestClient";
import type { TestServer } from "../server/testServer";
import { launchMyDay, openJobDetail } from "./myDayActions";
import type { TestPhone } from "./testPhone";
import { fillField, pressButton } from "./userActions";

beforeEach(() => jest.mocked(TextInput.prototype.focus).mockClear());

/** Between syncs the phone is offline, so that no reply changes the screen in the middle of a step. */
export async function syncOnce(phone: TestPhone) {
  await act(async () => {
    phone.services.setAirplaneMode(false);
    await phone.getWorkspace().commands.retryNow();
    phone.services.setAirplaneMode(true);
    await phone.getWorkspace().commands.syncNow();
  });
}

/** An offline technician on My Day, with one job for each of `jobFields`, in that order. */
export async function setUpVisit(server: TestServer, ...jobFields: object[]) {
  const company = await createTestCompany(server);
  const jobs = [];
  for (const [order, fields] of (jobFields.length > 0 ? jobFields : [{}]).entries()) {
    jobs.push(await company.addJob({ order, ...fields }));
  }
  const phone = await launchMyDay(company);
  await syncOnce(phone);

  /** Syncs the phone, then returns what the coordinator sees of `job`. */
  async function getOfficeView(job = jobs[0]) {
    await syncOnce(phone);
    return act(() => company.getJobView(job.id));
  }

  return { company, phone, services: phone.services, jobs, getOfficeView };
}

/** Applies `items` as another user, and brings the result to `phone`. */
export async function applyRemoteItems(phone: TestPhone, client: TestClient, ...items: object[]) {
  await act(() => client.applyItems(...items));
  await syncOnce(phone);
}

export function buildReopenItem(job) {
  const payload = { status: "reopened", visitNumber: job.visitNumber, reopenNote: "Try again" };
  return { entity: "job", entityId: job.id, payload };
}

/** From My Day. */
export async function openReport() {
  await openJobDetail();
  await pressButton("Report");
  await screen.findByText("Draft saved");
}

/** A technician in the Report Editor of the first job. */
export async function setUpReport(server: TestServer, ...jobFields: object[]) {
  const visit = await setUpVisit(server, ...jobFields);
  await openReport();
  return visit;
}

export async function fillMeter({ serial = TEST_SERIAL, reading = "5042" } = {}) {
  await fillField("Serial", serial);
  await fillField("Total reading", reading);
}

/** From the Report Editor of a draft without photos, and back. */
export async function takePhotos(photoCount: number) {
  await pressButton("Add photo");
  for (let position = 1; position <= photoCount; position += 1) {
    await pressButton("Take photo");
    await screen.findByRole("heading", { name: `${position} of 10` });
  }
  await pressButton("Done");
}

export function waitUntilClosed() {
  return screen.findByText(/^Report closed/);
}

export async function closeReport() {
  await pressButton("Close");
  await waitUntilClosed();
}

/** An offline technician whose outbox holds a start, a report and a photo. */
export async function setUpUnsentReport(server: TestServer) {
  const visit = await setUpReport(server);
  await fillMeter();
  await takePhotos(1);
  await closeReport();
  return visit;
}

/** The label of the input that the app focused last. */
export function getFocusedFieldLabel() {
  return jest.mocked(TextInput.prototype.focus).mock.contexts.at(-1)?.props["aria-label"];
}
