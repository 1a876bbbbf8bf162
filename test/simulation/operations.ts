import { getCalendarDate } from "@meterway/domain";
import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants";
import fc from "fast-check";
import { selectHasCompletedFirstPull } from "../../apps/mobile/src/store";
import { renewSyncEpochs } from "../../apps/server/src/companies/companyQueries";
import { buildUserEdit, disableUser, revokeSessions } from "../support/server/testActions";
import { FAULT_NAMES } from "../support/sync/faultyTransport";
import type { Simulation } from "./createSimulation";
import { reconnectAndVerify } from "./invariants";
import { allowErrorCodes } from "./SimulatedPhone";
import type { SimulatedPhone } from "./SimulatedPhone";
import { COORDINATOR_ACTIONS, pickItem, TECHNICIAN_ACTIONS } from "./userActions";
import type { UserAction } from "./userActions";

/** Longer than an access token's lifetime. */
const TIME_STEP_MS = 20 * millisecondsInMinute;
const FAULTY_PATHS = ["/sync/push", "/sync/pull", "/media", "/auth/refresh"];

export async function enableUsers({ server, company, technicians }: Simulation) {
  const edits = technicians.map(({ client }) => buildUserEdit(client, { active: true }));
  await company.admin.applyItems(...edits);
  // A disabled user's sign-ins count as failures, in a window that ignores the simulated clock.
  await server.queryRows("DELETE FROM rate_limits");
}

const EVENTS: Record<string, (...parameters: Parameters<UserAction>) => unknown> = {
  sync: (phone) => (phone.isSignedIn ? phone.commands.retryNow() : phone.sync()),
  syncAllPhones: (_phone, _choice, { phones }) => Promise.all(phones.map((phone) => phone.sync())),
  reconnect: (phone, _choice, simulation) => reconnectAndVerify(phone, simulation),
  deliverDelayedRequests: (phone) => phone.network.deliverDelayedRequests(),
  goOffline: (phone) => phone.services.setAirplaneMode(true),
  fillDisk: (phone) => phone.setDiskFull(true),
  signOut: (phone) => phone.runtime.signOut(),
  signIn: (phone) => phone.trySignIn(),
  passMinutes: (_phone, _choice, simulation) => simulation.advanceTime(TIME_STEP_MS),
  passMidnight(_phone, _choice, { company, getTimeMs, advanceTime }) {
    let durationMs = 0;
    while (getCalendarDate(getTimeMs() + durationMs, company.timeZone) === company.getToday()) {
      durationMs += TIME_STEP_MS;
    }
    return advanceTime(durationMs);
  },
  passDaysOffline(phone, choice, simulation) {
    phone.services.setAirplaneMode(true);
    return simulation.advanceTime(pickItem([1, 2, 4, 8], choice) * millisecondsInDay);
  },
  setWrongClock(phone, choice, { getTimeMs }) {
    const dayOffset = pickItem([-20_000, -2, 2, 30], choice);
    phone.services.device.setTimeMs(getTimeMs() + dayOffset * millisecondsInDay);
  },
  disableTechnician: (_phone, choice, { company, technicians }) =>
    disableUser(company, pickItem(technicians, choice).client),
  enableUsers: (_phone, _choice, simulation) => enableUsers(simulation),
  revokeSessions: (phone, _choice, { company }) => revokeSessions(company, phone.client),
  // As after a restore from a backup that lacks nothing: the replay must change nothing.
  renewSyncEpoch: (_phone, _choice, { server }) => renewSyncEpochs(server.context.pool),
};

const OPERATION_NAMES_BY_WEIGHT = {
  48: ["sync"],
  32: ["reconnect", "completeJob"],
  16: ["syncAllPhones", "createJobs", "reassignJob"],
  8: ["startJob", "editNewDraft", "editStoredDraft", "closeDraft", "toggleCrewMember"],
  6: ["markMeterPosition", "deleteJob", "approveJob", "reopenJob", "deliverDelayedRequests"],
  4: ["goOffline", "fillDisk", "signIn", "passMinutes", "enableUsers"],
  2: ["passMidnight", "disableTechnician", "signOut", "setWrongClock", "renewSyncEpoch"],
  1: ["passDaysOffline", "revokeSessions", "editInBulk"],
};

const operationArbitrary = fc.noBias(
  fc.record({
    name: fc.oneof(
      ...Object.entries(OPERATION_NAMES_BY_WEIGHT).flatMap(([weight, names]) =>
        names.map((name) => ({ weight: Number(weight), arbitrary: fc.constant(name) })),
      ),
    ),
    phoneChoice: fc.nat(29),
    choice: fc.nat(999_999),
    faultyPath: fc.constantFrom(...FAULTY_PATHS),
    faults: fc.array(fc.constantFrom(...FAULT_NAMES), { maxLength: 2 }),
    // One operation in five is killed, before one of its first eight storage writes.
    killedWriteOrdinal: fc.oneof(
      { weight: 4, arbitrary: fc.constant(null) },
      { weight: 1, arbitrary: fc.integer({ min: 1, max: 8 }) },
    ),
    isDuringSync: fc.boolean(),
  }),
);

export function generateOperations(seed: number, operationCount: number) {
  return fc.sample(operationArbitrary, { seed, numRuns: operationCount });
}

async function runUserAction(phone: SimulatedPhone, operation, simulation: Simulation) {
  const { name, choice, isDuringSync } = operation;
  const action = TECHNICIAN_ACTIONS[name] ?? COORDINATOR_ACTIONS[name];
  const canAct = phone.isSignedIn && selectHasCompletedFirstPull(phone.state);
  const result = canAct && action(phone, choice, simulation);
  if (!result) {
    simulation.skippedOperationCount += 1;
    return;
  }
  await Promise.all([
    result.catch(allowErrorCodes("storage_failed")),
    isDuringSync && phone.sync(),
  ]);
}

function listEligiblePhones({ technicians, coordinators, phones }: Simulation, name: string) {
  if (name in TECHNICIAN_ACTIONS) {
    return technicians;
  }
  return name in COORDINATOR_ACTIONS ? coordinators : phones;
}

export async function runOperation(simulation: Simulation, operation) {
  const { name, phoneChoice, choice, faultyPath, faults, killedWriteOrdinal } = operation;
  const phone = pickItem(listEligiblePhones(simulation, name), phoneChoice);
  const runAction = async () =>
    name in EVENTS
      ? EVENTS[name](phone, choice, simulation)
      : runUserAction(phone, operation, simulation);

  phone.network.setFaults(faultyPath, faults);
  const isKilled = killedWriteOrdinal !== null && name !== "reconnect";
  await (isKilled ? phone.killBeforeWrite(killedWriteOrdinal, runAction) : runAction());
  // A launch can start uploads, which would change the server while another phone is compared with it.
  await phone.network.waitUntilIdle();
  await phone.runtime.waitUntilReady();
}
