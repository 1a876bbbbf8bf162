import { randomBytes } from "node:crypto";
import {
  selectCurrentUser,
  selectJobById,
  selectOfficeNotices,
  selectPositions,
} from "../../apps/mobile/src/store";
import { disableUser } from "../support/server/testActions";
import { createTestCompany } from "../support/server/testCompany";
import { setUpTestServer } from "../support/server/testServer";
import { createFaultyTransport } from "../support/sync/faultyTransport";
import { signInPhone } from "../support/sync/signInPhone";
import { TEST_NOTIFICATION } from "../support/sync/TestPhone";

const server = setUpTestServer();

function createJpegBytes() {
  return Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, ...randomBytes(2000));
}

async function createTechnicianPhone() {
  const company = await createTestCompany(server);
  const job = await company.addJob();
  return { company, job, phone: await signInPhone(company.technician) };
}

async function connectSocket(phone) {
  phone.runtime.startTriggers();
  await phone.waitUntil(({ status }) => status.isSocketConnected);
  await phone.sync();
}

it("delivers a report closed offline, with identical photos, after a restart", async () => {
  const { company, job, phone } = await createTechnicianPhone();
  const photos = [createJpegBytes(), createJpegBytes()];
  phone.services.setAirplaneMode(true);
  await phone.startJob(job);
  const { media } = await phone.closeJob(job, photos);
  await phone.restartApp();
  phone.services.setAirplaneMode(false);
  await phone.sync();

  const office = await signInPhone(company.coordinator);
  const uris = await Promise.all(
    media.map(({ id }) => office.commands.downloadFile({ path: `/media/${id}`, fileName: id })),
  );
  expect(selectJobById(office.state, job.id).status).toBe("completed");
  expect(uris.map((uri) => office.services.files.readBytes(uri))).toEqual(photos);
});

it("receives an assignment through the socket", async () => {
  const { company, phone } = await createTechnicianPhone();
  await connectSocket(phone);
  const job = await company.addJob();
  await phone.waitUntil((state) => selectJobById(state, job.id));
  expect(selectJobById(phone.state, job.id)).toEqual(job);
});

it("refreshes an expired access token", async () => {
  const { company, job, phone } = await createTechnicianPhone();
  server.advanceClock(20 * 60_000);
  await phone.startJob(job);
  await phone.sync();
  await company.coordinator.refreshAccessToken();
  expect((await company.getJobView(job.id)).job.status).toBe("in_progress");
});

it("tells the technician that a job closed offline had been reassigned", async () => {
  const { company, job, phone } = await createTechnicianPhone();
  await phone.closeJob(job);
  const { id: crewId } = await company.addCrew("South");
  await company.coordinator.applyItems({ entity: "job", entityId: job.id, payload: { crewId } });
  await phone.sync();
  expect(selectOfficeNotices(phone.state)).toMatchObject([
    { conflict: { kind: "job_reassigned" } },
  ]);
});

it("regains a job that a push removed while the technician was briefly out of the crew", async () => {
  const company = await createTestCompany(server);
  const job = await company.addJob();
  const network = createFaultyTransport(server.url);
  const phone = await signInPhone(company.technician, network);
  const setMembers = (memberIds) =>
    company.admin.applyItems({ entity: "crew", entityId: company.crew.id, payload: { memberIds } });
  await phone.startJob(job);
  network.setFaults("/sync/push", ["lostReply"]);
  await phone.sync();
  await setMembers([]);
  network.setFaults("/sync/pull", ["lostRequest"]);
  await phone.commands.retryNow();

  await setMembers([company.technician.user.id]);
  await phone.sync();

  expect(selectJobById(phone.state, job.id)).toMatchObject({ status: "in_progress" });
});

it("uploads a disabled technician's work and then signs out", async () => {
  const { company, job, phone } = await createTechnicianPhone();
  await phone.closeJob(job, [createJpegBytes()]);
  await disableUser(company, company.technician);
  await phone.sync();
  expect((await company.getJobView(job.id)).media).toHaveLength(1);
  expect(phone.runtime.getSessionState()).toEqual({ status: "signedOut", reason: "disabled" });
});

describe("a technician's position", () => {
  async function sharePosition() {
    const { company, phone } = await createTechnicianPhone();
    const office = await signInPhone(company.coordinator);
    await Promise.all([phone, office].map(connectSocket));
    await phone.commands.startShift(TEST_NOTIFICATION);
    await phone.runtime.reportLocationFixes([
      { lat: 45, lng: 9, accuracyM: 5, timestampMs: Date.now() },
    ]);
    await office.waitUntil((state) => selectPositions(state).length === 1);
    return { phone, office };
  }

  it("reaches the office", async () => {
    const { office } = await sharePosition();
    expect(selectPositions(office.state)).toMatchObject([{ lat: 45, lng: 9 }]);
  });

  it("leaves the office's phone when the shift ends", async () => {
    const { phone, office } = await sharePosition();
    await phone.commands.endShift();
    await office.waitUntil((state) => selectPositions(state).length === 0);
    expect(selectPositions(office.state)).toEqual([]);
  });
});

it("clears hasTemporaryPassword after a password update", async () => {
  const { company, phone } = await createTechnicianPhone();
  await phone.commands.updatePassword({
    currentPassword: company.technician.password,
    newPassword: "a new long password",
  });
  await phone.sync();
  expect(selectCurrentUser(phone.state).hasTemporaryPassword).toBe(false);
});
