// Failures known from other offline field apps. Those that need the screens are in test/acceptance:
// process death and number spelling in reportDraft, a stale position in jobDetail, and file encoding
// in import.
import { randomBytes } from "node:crypto";
import { buildCloseMutation } from "@meterway/domain";
import Papa from "papaparse";
import {
  selectDraftByJobId,
  selectIsClockWrong,
  selectJobs,
  selectJobSyncState,
  selectMediaByReportId,
  selectOutboxItems,
  selectOwnJobsByDate,
  selectToday,
  selectUnsyncedCount,
} from "../../apps/mobile/src/store";
import { getUserDatabaseName } from "../../apps/mobile/src/store/LocalStore";
import { buildDraft } from "../support/builders";
import { revokeSessions } from "../support/server/testActions";
import { createTestCompany } from "../support/server/testCompany";
import type { TestCompany } from "../support/server/testCompany";
import { setUpTestServer } from "../support/server/testServer";
import { createFaultyTransport } from "../support/sync/faultyTransport";
import { signInPhone } from "../support/sync/signInPhone";

const server = setUpTestServer();
let company: TestCompany;

beforeEach(async () => {
  company = await createTestCompany(server);
});

async function createTechnicianPhone(jobCount = 1) {
  const jobs = [];
  for (let order = 0; order < jobCount; order += 1) {
    jobs.push(await company.addJob({ order }));
  }
  const network = createFaultyTransport(server.url);
  return { jobs, job: jobs[0], network, phone: await signInPhone(company.technician, network) };
}

async function listServerReports() {
  return (await company.coordinator.pullChanges()).reports;
}

function downloadPhotos({ media }) {
  return Promise.all(media.map(async ({ id }) => (await company.admin.downloadMedia(id)).body));
}

it("false acknowledgement: an item stays queued until its own result arrives", async () => {
  const { phone, network, job } = await createTechnicianPhone();
  const draft = await phone.closeJob(job);
  network.setFaults("/sync/push", ["status500", "captivePortal"]);

  await phone.commands.retryNow();
  await phone.commands.retryNow();
  expect(selectOutboxItems(phone.state)).toMatchObject([
    { entityId: draft.id, isRejected: false, lastError: { code: "invalid_response" } },
  ]);

  await phone.commands.retryNow();
  expect(selectOutboxItems(phone.state)).toEqual([]);
  expect(await listServerReports()).toMatchObject([{ id: draft.id }]);
});

it("duplicate delivery: a resent report and photo are stored once, in one version step", async () => {
  const { phone, network, job } = await createTechnicianPhone();
  const photos = [randomBytes(2000)];
  const draft = await phone.closeJob(job, photos);
  network.setFaults("/sync/push", ["lostReply", "repeatedRequest"]);
  network.setFaults("/media", ["lostReply", "repeatedRequest"]);

  // The first attempt loses the push's reply, and the second the upload's.
  for (let attemptIndex = 0; attemptIndex < 3; attemptIndex += 1) {
    await phone.commands.retryNow();
  }

  expect(selectUnsyncedCount(phone.state)).toBe(0);
  expect(network.listReplyBodies("/sync/push")).toHaveLength(3);
  expect(network.listReplyBodies("/media")).toHaveLength(3);
  expect(await company.getJobView(job.id)).toMatchObject({
    job: { status: "completed", version: job.version + 1 },
    reports: [{ id: draft.id, version: 1 }],
    media: [{ id: draft.media[0].id }],
    conflicts: [],
  });
  expect(await downloadPhotos(draft)).toEqual(photos);
});

it("partial media: the photos after a cut upload are shown as missing, then arrive intact", async () => {
  const { phone, network, job } = await createTechnicianPhone();
  const photos = [randomBytes(2000), randomBytes(2000), randomBytes(2000)];
  const draft = await phone.closeJob(job, photos);
  network.setFaults("/media", ["none", "lostRequest", "lostRequest"]);
  await phone.sync();
  await phone.restartApp();

  const office = await signInPhone(company.coordinator);
  expect(selectJobSyncState(phone.state, job.id)).toBe("pending");
  expect(selectMediaByReportId(office.state, draft.id).map((media) => media.availability)).toEqual([
    "uploaded",
    "missing",
    "missing",
  ]);

  await phone.commands.retryNow();
  expect(selectJobSyncState(phone.state, job.id)).toBe("synced");
  expect(await downloadPhotos(draft)).toEqual(photos);
});

it("one bad item: nine reports sync, and the rejected third can be corrected", async () => {
  const { phone, jobs } = await createTechnicianPhone(10);
  for (const job of jobs) {
    await phone.closeJob(job);
  }
  // The app validates as the server does, so only another app version could have queued this.
  const rows = phone.services.storage.getEntries(getUserDatabaseName(company.technician.user.id));
  rows.set("outbox:3", rows.get("outbox:3").replaceAll(buildDraft().scannedSerial, ""));
  await phone.restartApp();

  await phone.sync();
  const items = selectOutboxItems(phone.state);
  expect(await listServerReports()).toHaveLength(9);
  expect(items).toMatchObject([
    { lastError: { code: "invalid_report", message: "scannedSerial: serial_required" } },
  ]);

  await phone.commands.editRejectedReport(items[0].id);
  const draft = selectDraftByJobId(phone.state, jobs[2].id);
  await phone.closeDraft({ ...draft, scannedSerial: "601399" }, jobs[2]);
  await phone.sync();
  expect(await listServerReports()).toHaveLength(10);
  expect((await company.getJobView(jobs[2].id)).reports).toMatchObject([
    { scannedSerial: "601399" },
  ]);
});

describe("wrong clock: after a reset to 1970", () => {
  async function createPhoneIn1970() {
    const setup = await createTechnicianPhone();
    setup.phone.services.setAirplaneMode(true);
    setup.phone.services.device.setTimeMs(0);
    await setup.phone.restartApp();
    return setup;
  }

  async function syncAndExportToday(phone) {
    phone.services.setAirplaneMode(false);
    await phone.sync();
    const { text } = await company.coordinator
      .sendRequest("get", `/contracts/${company.contract.id}/export`)
      .query({ from: company.getToday(), to: company.getToday() });
    return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
  }

  it("warns and keeps today's jobs", async () => {
    const { phone, jobs } = await createPhoneIn1970();
    expect(selectIsClockWrong(phone.state)).toBe(true);
    expect(selectOwnJobsByDate(phone.state, selectToday(phone.state))).toEqual(jobs);
  });

  it.each([
    ["the corrected time", (phone) => phone.commands.getTimestamp()],
    ["the time of 1970", () => new Date(0).toISOString()],
  ])("exports a report closed with %s under the day of receipt", async (_description, getTime) => {
    const { phone, job } = await createPhoneIn1970();
    const closedAt = getTime(phone);
    const draft = buildDraft({ jobId: job.id, startedAt: closedAt });
    await phone.commands.closeReport(draft, buildCloseMutation({ draft, job, closedAt }));

    expect(await syncAndExportToday(phone)).toMatchObject([
      { "Closed at": expect.stringContaining(company.getToday()) },
    ]);
  });
});

it("shared phone: a second user neither sees nor sends the first one's items", async () => {
  const { phone, network, jobs } = await createTechnicianPhone(3);
  await Promise.all(jobs.map((job) => phone.closeJob(job)));
  await revokeSessions(company, company.technician);
  await phone.sync();

  await phone.signIn(await company.addUser("technician"));
  await phone.commands.retryNow();
  expect([...selectOutboxItems(phone.state), ...selectJobs(phone.state)]).toEqual([]);
  expect(network.listReplyBodies("/sync/push")).toEqual([]);

  await phone.runtime.signOut();
  await phone.signIn(company.technician);
  await phone.sync();
  expect(await listServerReports()).toMatchObject(
    Array(3).fill({ authorId: company.technician.user.id }),
  );
});
