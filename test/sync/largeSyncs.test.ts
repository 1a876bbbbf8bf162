import { MAX_NOTE_LENGTH, MAX_PUSH_BODY_BYTES, MAX_PUSH_ITEM_COUNT } from "@meterway/domain";
import { selectJobs, selectOutboxItems } from "../../apps/mobile/src/store";
import { PULL_PAGE_SIZE } from "../../apps/server/src/sync/jobPageQueries";
import { createTestCompany } from "../support/server/testCompany";
import { setUpTestServer } from "../support/server/testServer";
import { expectConverged } from "../support/sync/convergence";
import { createFaultyTransport } from "../support/sync/faultyTransport";
import { TestPhone } from "../support/sync/TestPhone";

const JOB_COUNT = PULL_PAGE_SIZE + 10;

const server = setUpTestServer();

/** A coordinator's phone that has not pulled yet. */
async function createOfficePhone() {
  const company = await createTestCompany(server);
  const network = createFaultyTransport(server.url);
  const phone = new TestPhone(network);
  await phone.signIn(company.coordinator);
  return { company, network, phone };
}

function importTwoPages({ coordinator, contract }) {
  return coordinator
    .sendRequest("post", `/contracts/${contract.id}/import`)
    .attach("file", Buffer.from(`Address${"\nVia Roma 1".repeat(JOB_COUNT)}`), "list.csv")
    .expect(200);
}

function deleteJob({ coordinator }, job) {
  return coordinator.applyItems({ entity: "job", entityId: job.id, op: "delete" });
}

it("splits items that exceed MAX_PUSH_BODY_BYTES into several pushes", async () => {
  const { company, phone } = await createOfficePhone();
  const job = await company.addJob();
  await phone.sync();
  const text = "€".repeat(MAX_NOTE_LENGTH);
  const mutations = Array(MAX_PUSH_ITEM_COUNT).fill({
    entity: "job",
    entityId: job.id,
    op: "upsert",
    payload: { instructions: text, reopenNote: text },
    previousValues: { reopenNote: text },
  });
  expect(Buffer.byteLength(JSON.stringify(mutations))).toBeGreaterThan(MAX_PUSH_BODY_BYTES);

  await phone.commands.submitMutations(mutations);
  await phone.sync();

  expect(selectOutboxItems(phone.state).length).toBe(0);
});

it.each([
  ["a full sync", () => {}],
  ["an incremental sync", (phone) => phone.sync()],
])("removes a job that is deleted between two pages of %s", async (_description, preparePhone) => {
  const { company, network, phone } = await createOfficePhone();
  await preparePhone(phone);
  await importTwoPages(company);
  network.setFaults("/sync/pull", ["none", "lostReply"]);
  await phone.sync();

  await deleteJob(company, selectJobs(phone.state)[0]);
  await phone.sync();

  expect(selectJobs(phone.state).length).toBe(JOB_COUNT - 1);
  await expectConverged(phone.state, server.context);
});

it("does not load a deleted job from the stored part of a failed page", async () => {
  const { company, network, phone } = await createOfficePhone();
  await phone.sync();
  await importTwoPages(company);
  // After the clock, four chunks of sites and one chunk of jobs.
  phone.services.storage.failNthWrite(7);
  await phone.sync();

  await deleteJob(company, network.listReplyBodies("/sync/pull").at(-1).jobs[0]);
  await phone.sync();
  await phone.restartApp();

  expect(selectJobs(phone.state).length).toBe(JOB_COUNT - 1);
});
