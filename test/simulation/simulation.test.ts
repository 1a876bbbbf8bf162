import { createHash } from "node:crypto";
import { millisecondsInDay } from "date-fns/constants";
import fc from "fast-check";
import { selectDrafts, selectJobById } from "../../apps/mobile/src/store";
import { SENT_ITEM_RETENTION_MS } from "../../apps/mobile/src/store/pruning";
import { setUpTestServer } from "../support/server/testServer";
import { indexById, readServerRecords } from "../support/sync/convergence";
import { createSimulation } from "./createSimulation";
import type { Simulation } from "./createSimulation";
import { enableUsers, operationArbitrary, reconnectAndVerify, runOperation } from "./operations";
import type { SimulatedPhone } from "./SimulatedPhone";
import { closeDraft } from "./userActions";

const OPERATIONS_PER_RUN = 250;
const RUN_COUNT = Number(process.env.SIMULATION_RUN_COUNT ?? 4);
const SEED = Number(process.env.SIMULATION_SEED ?? 1);
const RUN_TIMEOUT_MS = 180_000;

const server = setUpTestServer();

const hashBytes = (bytes: Buffer) => createHash("sha256").update(bytes).digest("hex");

/** Ends every fault, closes the remaining drafts, and syncs until each phone has the others' work. */
async function finishWork(simulation: Simulation) {
  await enableUsers(simulation);
  for (const phone of simulation.phones) {
    await phone.reconnect();
    const drafts = selectDrafts(phone.state);
    expect(drafts.map(({ jobId }) => jobId).sort()).toEqual(
      [...phone.openReportsByJobId.keys()].sort(),
    );
    for (const { jobId } of drafts) {
      await closeDraft(phone, selectJobById(phone.state, jobId));
    }
    await reconnectAndVerify(phone, simulation);
    await phone.network.deliverDelayedRequests();
  }
  for (const phone of simulation.phones) {
    await reconnectAndVerify(phone, simulation);
  }
}

async function expectReportsStoredOnce({ company, technicians }: Simulation) {
  const { reports, media } = await readServerRecords(server.context, company.id);
  const hashPhoto = async (id) =>
    hashBytes((await company.admin.downloadMedia(id).expect(200)).body);
  const storedReports = [];
  for (const { id, jobId, authorId, version, readings, photoIds } of reports) {
    const photos = await Promise.all(photoIds.map(hashPhoto));
    storedReports.push({ id, jobId, authorId, version, readingValue: readings[0].value, photos });
  }
  const expectedReports = technicians.flatMap(({ client, closedReports }) =>
    closedReports.map((report) => ({
      ...report,
      authorId: client.user.id,
      version: 1,
      photos: report.photos.map(hashBytes),
    })),
  );
  expect(indexById(storedReports)).toEqual(indexById(expectedReports));
  expect(media).toHaveLength(expectedReports.flatMap(({ photos }) => photos).length);
}

/** Each submitted item was acknowledged under one id, and each repetition returned its first result. */
function expectItemsAppliedOnce({ network, submittedItemCount }: SimulatedPhone) {
  const distinctResults = new Set(
    network
      .listReplyBodies("/sync/push")
      .flatMap(({ results }) => results)
      .filter(({ status }) => status !== "rejected")
      .map(({ id, status, version }) => `${id} ${status} ${version}`),
  );
  expect({ appliedItemCount: distinctResults.size }).toEqual({
    appliedItemCount: submittedItemCount,
  });
}

async function expectSentWorkPruned(simulation: Simulation) {
  await simulation.advanceTime(SENT_ITEM_RETENTION_MS + millisecondsInDay);
  for (const phone of simulation.phones) {
    await reconnectAndVerify(phone, simulation);
    const { sentItem, site, job } = phone.state.tables;
    expect({
      files: await phone.services.files.listDocuments("media"),
      sentItemCount: sentItem.size,
      siteCount: site.size,
    }).toEqual({ files: [], sentItemCount: 0, siteCount: job.size });
  }
}

async function runSimulation(operations) {
  const simulation = await createSimulation(server);
  for (const [index, operation] of operations.entries()) {
    await runOperation(simulation, operation).catch((cause) => {
      throw new Error(`Operation ${index} failed: ${JSON.stringify(operation)}`, { cause });
    });
  }
  await finishWork(simulation);
  await expectReportsStoredOnce(simulation);
  simulation.phones.forEach(expectItemsAppliedOnce);
  await expectSentWorkPruned(simulation);
}

it(
  `delivers all work once and converges, in ${RUN_COUNT * OPERATIONS_PER_RUN} operations of seed ${SEED}`,
  async () => {
    const lengths = { minLength: OPERATIONS_PER_RUN, maxLength: OPERATIONS_PER_RUN };
    const property = fc.asyncProperty(fc.array(operationArbitrary, lengths), runSimulation);
    // Shrinking would repeat a run of several seconds thousands of times.
    const result = await fc.check(property, { numRuns: RUN_COUNT, seed: SEED, endOnFailure: true });
    if (result.failed) {
      throw new Error(`Run ${result.numRuns} failed`, { cause: result.errorInstance });
    }
  },
  RUN_COUNT * RUN_TIMEOUT_MS,
);
