import { screen } from "@testing-library/react-native";
import { saveEditedDraft } from "../support/app/myDayActions";
import {
  applyRemoteItems,
  closeReport,
  fillMeter,
  setUpReport,
  setUpUnsentReport,
  setUpVisit,
  syncOnce,
} from "../support/app/reportActions";
import { pressButton, pressControl } from "../support/app/userActions";
import { buildJobEdit, buildUserEdit } from "../support/server/testActions";
import { setUpTestServer } from "../support/server/testServer";

const server = setUpTestServer();

async function setUpQueuedReport() {
  const visit = await setUpUnsentReport(server);
  await pressControl("tab", /^Sync/);
  return visit;
}

/** The server forgets the assignment, as after a restore, and so refuses the report. */
async function setUpRefusedReport() {
  const visit = await setUpReport(server);
  await fillMeter();
  await syncOnce(visit.phone);
  await closeReport();
  await server.queryRows("DELETE FROM job_assignment_history WHERE job_id = $1", [
    visit.jobs[0].id,
  ]);
  await syncOnce(visit.phone);
  await pressControl("tab", /^Sync/);
  return visit;
}

it("lists a queued report and its photo", async () => {
  await setUpQueuedReport();

  expect(await screen.findByText(/3 items are saved on this phone/)).toBeVisible();
  expect(screen.getByText("Photo 1")).toBeVisible();
});

it("sends the queue on Retry now", async () => {
  const { services } = await setUpQueuedReport();
  services.transport.setAirplaneMode(false);

  await pressButton("Retry now");

  expect(await screen.findByText("Nothing is waiting")).toBeVisible();
});

it("tells the technician what the office changed", async () => {
  const { company, phone, jobs } = await setUpVisit(server);

  await applyRemoteItems(
    phone,
    company.coordinator,
    buildJobEdit(jobs[0], { instructions: "Ring" }),
  );
  await pressControl("tab", /^Sync/);

  expect(await screen.findByText("The instructions were updated.")).toBeVisible();
});

it("dismisses all notices at once", async () => {
  const { company, phone, jobs } = await setUpVisit(server, {}, {});
  const edits = jobs.map((job) => buildJobEdit(job, { instructions: "Ring" }));
  await applyRemoteItems(phone, company.coordinator, ...edits);
  await pressControl("tab", /^Sync/);

  await pressButton("Dismiss all");

  expect(await screen.findByText("Nothing is waiting")).toBeVisible();
});

it("lets a former technician discard a draft", async () => {
  const { company, phone, jobs } = await setUpVisit(server);
  await saveEditedDraft(phone, jobs[0].id);
  const promotion = buildUserEdit(company.technician, { role: "coordinator" });
  await applyRemoteItems(phone, company.admin, promotion);
  await pressControl("tab", /^Settings/);
  await pressButton(/Sync Status/);

  await pressButton("Discard");
  await pressButton("Discard for good");

  expect(await screen.findByText("Nothing is waiting")).toBeVisible();
});

describe("a refused report", () => {
  it("shows its reason", async () => {
    await setUpRefusedReport();

    expect(await screen.findByText("Your account is not allowed to do this.")).toBeVisible();
  });

  it("returns to the editor with its values on Edit", async () => {
    await setUpRefusedReport();

    await pressButton("Edit");

    expect(await screen.findByDisplayValue("5042")).toBeVisible();
  });

  it("reaches the server on Retry once the cause is gone", async () => {
    const { company, phone, jobs, getOfficeView } = await setUpRefusedReport();
    const assigneeId = company.technician.user.id;
    await applyRemoteItems(phone, company.coordinator, buildJobEdit(jobs[0], { assigneeId }));

    await pressButton("Retry");

    expect((await getOfficeView()).reports).toHaveLength(1);
  });

  it("is discarded after a confirmation that names the loss", async () => {
    await setUpRefusedReport();

    await pressButton("Discard");
    await screen.findByText(/Its readings, notes and photos will be lost/);
    await pressButton("Discard for good");

    expect(await screen.findByText("Nothing is waiting")).toBeVisible();
  });
});
