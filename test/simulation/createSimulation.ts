import { createTestCompany } from "../support/server/testCompany";
import type { TestServer } from "../support/server/testServer";
import { SimulatedPhone } from "./SimulatedPhone";

const TIME_ZONE = "Europe/Rome";
/** Three days before both a new week and the change to summer time. */
const START_TIME_MS = Date.parse("2027-03-26T08:00:00+01:00");
const INITIAL_JOB_COUNT = 12;

/** A company with two crews, two coordinators and three technicians, each with a synced phone. */
export async function createSimulation(server: TestServer) {
  let timeMs = START_TIME_MS;
  server.setClock(timeMs);
  const company = await createTestCompany(server, { timeZone: TIME_ZONE });
  const createPhones = (...clients) => clients.map((client) => new SimulatedPhone(client));
  const coordinators = createPhones(company.coordinator, await company.addUser("coordinator"));
  const technicians = createPhones(
    company.technician,
    await company.addUser("technician"),
    await company.addUser("technician"),
  );
  const phones = [...coordinators, ...technicians];

  const southMemberIds = technicians.slice(1).map(({ client }) => client.user.id);
  const crews = [company.crew, await company.addCrew("South", southMemberIds)];
  for (let order = 0; order < INITIAL_JOB_COUNT; order += 1) {
    await company.addJob({ order, crewId: crews[order % crews.length].id });
  }
  for (const phone of phones) {
    phone.services.device.setTimeMs(timeMs);
    await phone.reconnect();
  }

  /** Sets the server's clock absolutely, so that the real time of a slow run cannot add up to a midnight. */
  async function advanceTime(durationMs: number) {
    timeMs += durationMs;
    server.setClock(timeMs);
    phones.forEach(({ services }) => services.device.advanceTime(durationMs));
    await company.admin.refreshAccessToken();
  }

  return {
    server,
    company,
    crews,
    coordinators,
    technicians,
    phones,
    jobCount: INITIAL_JOB_COUNT,
    skippedOperationCount: 0,
    getTimeMs: () => timeMs,
    advanceTime,
  };
}

export type Simulation = Awaited<ReturnType<typeof createSimulation>>;
