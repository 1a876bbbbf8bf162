import { randomBytes, randomUUID } from "node:crypto";
import {
  buildApproveMutation,
  buildJobEditMutations,
  buildMeterIsHereMutation,
  importResultSchema,
} from "@meterway/domain";
import { millisecondsInWeek } from "date-fns/constants";
import {
  selectJobById,
  selectJobs,
  selectOutboxItems,
  selectSiteById,
  selectUnsyncedCount,
} from "../../apps/mobile/src/store";
import { buildJobEdit } from "../support/server/testActions";
import { TestClient } from "../support/server/TestClient";
import { createTestCompany } from "../support/server/testCompany";
import type { TestCompany } from "../support/server/testCompany";
import { expectConverged, readServerRecords } from "../support/sync/convergence";
import { setUpRestorableServer } from "../support/sync/restorableServer";
import { signInPhone } from "../support/sync/signInPhone";
import type { TestPhone } from "../support/sync/TestPhone";

const { server, takeBackup, restoreBackup } = setUpRestorableServer();
let company: TestCompany;
let job;
let phone: TestPhone;
let office: TestPhone;

beforeEach(async () => {
  company = await createTestCompany(server);
  job = await company.addJob();
  phone = await signInPhone(company.technician);
  office = await signInPhone(company.coordinator);
});

/** The technician goes first, so that their items reach the server before those that they depend on. */
async function syncPhones() {
  for (const nextPhone of [phone, office, phone, office, phone, office]) {
    await nextPhone.sync();
  }
}

/** Returns the server's records, once both phones equal them and have nothing left to send. */
async function syncUntilConverged() {
  await syncPhones();
  for (const { state } of [phone, office]) {
    expect(selectUnsyncedCount(state)).toBe(0);
    await expectConverged(state, server.context);
  }
  return readServerRecords(server.context, company.id);
}

function editJob(jobId: string, changes: object) {
  const mutations = buildJobEditMutations(selectJobById(office.state, jobId), changes);
  return office.commands.submitMutations(mutations);
}

/** The office creates a job for the technician, who receives it. */
async function createJob() {
  const entityId = randomUUID();
  const { contractId, siteId, type, crewId } = job;
  const payload = { contractId, siteId, type, crewId };
  await office.commands.submitMutations([{ entity: "job", entityId, op: "upsert", payload }]);
  await syncPhones();
  return selectJobById(phone.state, entityId);
}

async function importMeterList() {
  const form = new FormData();
  form.append("file", new Blob(["Address\nVia Roma 1\nVia Roma 1"]), "list.csv");
  const path = `/contracts/${company.contract.id}/import`;
  await office.workspace.api.request({ method: "POST", path, form, schema: importResultSchema });
  await office.sync();
}

it("resends a report, its photo and a meter position that the backup lacks", async () => {
  await takeBackup();
  const photo = new Uint8Array(randomBytes(2000));
  const site = selectSiteById(phone.state, job.siteId);
  await phone.commands.submitMutations([buildMeterIsHereMutation(site, { lat: 46, lng: 11 })]);
  const draft = await phone.closeJob(job, [photo]);
  await syncPhones();

  await restoreBackup([phone, office]);

  const { media, ...records } = await syncUntilConverged();
  expect(records).toMatchObject({
    jobs: [{ status: "completed", reportId: draft.id }],
    sites: [{ lat: 46, lng: 11, precision: "exact" }],
  });
  const uri = await office.commands.copyMediaFile(media[0].id, "photo.jpg");
  expect(office.services.files.readBytes(uri)).toEqual(photo);
});

it("applies nothing twice that the backup holds", async () => {
  await editJob(job.id, { instructions: "Ring twice" });
  await editJob(job.id, { instructions: "" });
  await phone.closeJob(job, [randomBytes(2000)]);
  const expectedRecords = await syncUntilConverged();
  await takeBackup();

  await restoreBackup([phone, office]);

  expect(await syncUntilConverged()).toEqual(expectedRecords);
});

it("recovers a job that was created, closed and approved after the backup", async () => {
  await takeBackup();
  const newJob = await createJob();
  const draft = await phone.closeJob(newJob, [randomBytes(2000)]);
  await syncPhones();
  await office.commands.submitMutations([
    buildApproveMutation(selectJobById(office.state, newJob.id)),
  ]);
  await syncPhones();

  await restoreBackup([phone, office]);

  expect((await syncUntilConverged()).media).toHaveLength(1);
  expect(selectJobById(office.state, newJob.id)).toMatchObject({
    status: "approved",
    reportId: draft.id,
  });
});

it("accepts an unsent report for a job that was assigned and taken away after the backup", async () => {
  await takeBackup();
  const newJob = await createJob();
  const draft = await phone.closeJob(newJob);
  await editJob(newJob.id, { crewId: null });
  await office.sync();

  await restoreBackup([phone, office]);

  expect((await syncUntilConverged()).reports).toMatchObject([{ id: draft.id }]);
});

it("resends an assignment once another phone has resent its crew", async () => {
  const adminPhone = await signInPhone(company.admin);
  await takeBackup();
  const crewId = randomUUID();
  await adminPhone.commands.submitMutations([
    { entity: "crew", entityId: crewId, op: "upsert", payload: { name: "South" } },
  ]);
  await adminPhone.sync();
  await office.sync();
  await editJob(job.id, { crewId });
  await office.sync();
  await restoreBackup([phone, office, adminPhone]);
  await office.sync();

  await adminPhone.sync();

  expect((await syncUntilConverged()).jobs).toMatchObject([{ crewId }]);
});

it("accepts a report once an assignment that no phone resent is repeated", async () => {
  const unassignedJob = await company.addJob({ crewId: null });
  await takeBackup();
  await company.admin.applyItems(buildJobEdit(unassignedJob, { crewId: company.crew.id }));
  await syncPhones();
  const draft = await phone.closeJob(unassignedJob);
  await syncPhones();
  await restoreBackup([phone, office]);
  await syncPhones();

  await editJob(unassignedJob.id, { assigneeId: company.technician.user.id });

  expect((await syncUntilConverged()).reports).toMatchObject([{ id: draft.id }]);
});

it("recovers the plan and the report of an import once that is repeated", async () => {
  await takeBackup();
  await importMeterList();
  const importedJob = selectJobs(office.state).find(({ order }) => order === 3);
  await editJob(importedJob.id, { crewId: company.crew.id });
  await syncPhones();
  const draft = await phone.closeJob(importedJob);
  await syncPhones();
  await restoreBackup([phone, office]);
  await syncPhones();

  await importMeterList();

  expect((await syncUntilConverged()).jobs).toContainEqual(
    expect.objectContaining({ order: 3, crewId: company.crew.id, reportId: draft.id }),
  );
});

it("resends an acknowledged edit before an unsent one that builds on it", async () => {
  await takeBackup();
  await editJob(job.id, { instructions: "Ring once" });
  await office.sync();
  await editJob(job.id, { instructions: "Ring twice" });

  await restoreBackup([phone, office]);

  expect((await syncUntilConverged()).jobs).toMatchObject([{ instructions: "Ring twice" }]);
});

it("resends the report of a user whom the restore signed out, and who returns a week later", async () => {
  await phone.runtime.signOut();
  await takeBackup();
  await phone.signIn(company.technician);
  await phone.sync();
  const draft = await phone.closeJob(job);
  await phone.sync();
  await restoreBackup([phone, office]);
  await phone.sync();

  phone.services.device.advanceTime(millisecondsInWeek);
  await phone.restartApp();
  await phone.signIn(company.technician);

  expect((await syncUntilConverged()).reports).toMatchObject([{ id: draft.id }]);
});

it("resends the report of a user who was created after the backup, once that is repeated", async () => {
  async function createAccount() {
    const fields = { displayName: "Luca Moretti", email: "luca@example.com", role: "technician" };
    const { body } = await company.admin.sendRequest("post", "/users").send(fields).expect(201);
    return TestClient.signIn(server.url, fields.email, body.temporaryPassword);
  }
  await takeBackup();
  const technician = await createAccount();
  phone = await signInPhone(technician);
  await office.sync();
  await editJob(job.id, { assigneeId: technician.user.id });
  await syncPhones();
  const draft = await phone.closeJob(job);
  await syncPhones();
  await restoreBackup([phone, office]);
  await syncPhones();

  company.admin = await company.admin.copyToServer(server.url).addSession();
  await phone.signIn(await createAccount());

  expect((await syncUntilConverged()).reports).toMatchObject([{ id: draft.id }]);
});

describe("a report whose job the backup lacks, after its author's sign-out", () => {
  beforeEach(async () => {
    await takeBackup();
    await phone.closeJob(await createJob());
    await phone.sync();
    await phone.runtime.signOut();
    await restoreBackup([phone]);
    await phone.signIn(company.technician);
    await phone.sync();
  });

  it("stays in the outbox", () => {
    expect(selectOutboxItems(phone.state)).toMatchObject([{ entity: "report", isRejected: true }]);
  });

  it("cannot become a draft", async () => {
    const [item] = selectOutboxItems(phone.state);
    await expect(phone.commands.editRejectedReport(item.id)).rejects.toThrow("is not in the store");
  });
});
