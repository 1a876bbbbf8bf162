import { selectDrafts, selectJobById } from "../../apps/mobile/src/store";
import { setUpTestServer } from "../support/server/testServer";
import { createSimulation } from "./createSimulation";
import type { Simulation } from "./createSimulation";
import {
  expectItemsAppliedOnce,
  expectReportsStoredOnce,
  expectSentWorkPruned,
  reconnectAndVerify,
} from "./invariants";
import { enableUsers, generateOperations, runOperation } from "./operations";
import { closeDraft } from "./userActions";

const MIN_OPERATION_COUNT = Number(process.env.SIMULATION_OPERATION_COUNT ?? 800);
const FIRST_SEED = Number(process.env.SIMULATION_SEED ?? 1);
const OPERATIONS_PER_SEED = 250;
const TIMEOUT_PER_OPERATION_MS = 1000;

const server = setUpTestServer();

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

/** Returns the number of operations that were not skipped. */
async function runSimulation(seed: number) {
  const simulation = await createSimulation(server);
  for (const [index, operation] of generateOperations(seed, OPERATIONS_PER_SEED).entries()) {
    await runOperation(simulation, operation).catch((cause) => {
      throw new Error(`Operation ${index} failed: ${JSON.stringify(operation)}`, { cause });
    });
  }
  await finishWork(simulation);
  await expectReportsStoredOnce(simulation);
  simulation.phones.forEach(expectItemsAppliedOnce);
  await expectSentWorkPruned(simulation);

  const operationCount = OPERATIONS_PER_SEED - simulation.skippedOperationCount;
  const reportCount = simulation.phones.flatMap(({ closedReports }) => closedReports).length;
  process.stdout.write(`Seed ${seed}: ${operationCount} operations, ${reportCount} reports\n`);
  return operationCount;
}

it(
  "delivers all work once and converges under generated faults",
  async () => {
    let operationCount = 0;
    for (let seed = FIRST_SEED; operationCount < MIN_OPERATION_COUNT; seed += 1) {
      operationCount += await runSimulation(seed).catch((cause) => {
        throw new Error(`Failed with SIMULATION_SEED=${seed}`, { cause });
      });
    }
    process.stdout.write(`${operationCount} operations passed, from seed ${FIRST_SEED}\n`);
  },
  (MIN_OPERATION_COUNT + OPERATIONS_PER_SEED) * TIMEOUT_PER_OPERATION_MS,
);
