import { resetPassword } from "../../apps/server/src/auth/passwordUpdates";
import {
  buildJobEdit,
  buildUserEdit,
  disableUser,
  revokeSessions,
} from "../support/server/testActions";
import { createTestCompany } from "../support/server/testCompany";
import type { TestCompany } from "../support/server/testCompany";
import { setUpTestServer } from "../support/server/testServer";
import { setUpSockets } from "../support/server/testSockets";

const connectSocket = setUpSockets();
const server = setUpTestServer();
let company: TestCompany;

beforeEach(async () => {
  company = await createTestCompany(server);
});

describe("job:changed", () => {
  it.each(["technician", "coordinator", "admin"])(
    "reaches the %s after the commit",
    async (role) => {
      const socket = await connectSocket(company[role]);
      const pull = socket.waitForEvent("job:changed").then(() => company[role].pullChanges());

      const job = await company.addJob();

      expect((await pull).jobs).toEqual([job]);
    },
  );

  it("reaches the previous and the new assignee once each", async () => {
    const job = await company.addJob({ assigneeId: company.technician.user.id });
    const newAssignee = await company.addUser("technician");
    const sockets = await Promise.all([company.technician, newAssignee].map(connectSocket));

    await company.coordinator.applyItems(
      buildJobEdit(job, { crewId: null, assigneeId: newAssignee.user.id }),
    );

    for (const socket of sockets) {
      await socket.waitForEvent("job:changed");
      await socket.flushEvents(server);
      expect(socket.listPayloads("job:changed")).toHaveLength(1);
    }
  });

  it.each([
    [
      "leaves the crew",
      (job) => ({ entity: "crew", entityId: job.crewId, payload: { memberIds: [] } }),
    ],
    [
      "has a job at an edited site",
      (job) => ({ entity: "site", entityId: job.siteId, payload: { accessNotes: "Dog" } }),
    ],
  ])("reaches a technician who %s", async (_name, buildItem) => {
    const job = await company.addJob();
    const socket = await connectSocket(company.technician);

    await company.coordinator.applyItems(buildItem(job));

    await expect(socket.waitForEvent("job:changed")).resolves.toBeUndefined();
  });

  it("reaches neither another technician nor another company", async () => {
    const otherClients = [
      await company.addUser("technician"),
      (await createTestCompany(server)).admin,
    ];
    const officeSocket = await connectSocket(company.coordinator);
    const otherSockets = await Promise.all(otherClients.map(connectSocket));

    await company.addJob();
    await officeSocket.waitForEvent("job:changed");

    for (const socket of otherSockets) {
      await socket.flushEvents(server);
      expect(socket.listPayloads("job:changed")).toEqual([]);
    }
  });
});

describe("an open socket", () => {
  function isConnected(socketId: string) {
    return server.context.realtime.socketServer.sockets.sockets.has(socketId);
  }

  it.each([
    ["signs out", () => company.coordinator.sendRequest("post", "/auth/logout")],
    ["is signed out everywhere", () => revokeSessions(company, company.coordinator)],
    [
      "has the password reset",
      () =>
        company.admin.sendRequest("post", `/users/${company.coordinator.user.id}/password-reset`),
    ],
    ["is disabled", () => disableUser(company, company.coordinator)],
    [
      "is demoted",
      () => company.admin.applyItems(buildUserEdit(company.coordinator, { role: "technician" })),
    ],
  ])("is disconnected before the reply when its user %s", async (_name, revokeAccess) => {
    const socketId = (await connectSocket(company.coordinator)).socket.id;

    await revokeAccess();

    expect(isConnected(socketId)).toBe(false);
  });

  it("stays connected when another session of its user ends", async () => {
    const socketId = (await connectSocket(company.coordinator)).socket.id;

    await (await company.coordinator.addSession()).sendRequest("post", "/auth/logout").expect(204);

    expect(isConnected(socketId)).toBe(true);
  });

  it("cannot send a position after a revocation that no server announced", async () => {
    const socket = await connectSocket(company.technician);

    await resetPassword(
      { pool: server.context.pool, getNow: server.getNow },
      company.technician.user,
    );

    // The periodic revalidation may disconnect the socket first.
    const outcome = await socket.sendPosition().then(
      ({ error }) => error?.code,
      () => "disconnected",
    );
    expect(["session_revoked", "disconnected"]).toContain(outcome);
  });

  it.each([null, "text", [[]], { lat: 91, lng: 0, accuracyM: 1 }, Buffer.from("bytes")])(
    "receives invalid_request for the position %j",
    async (position) => {
      const socket = await connectSocket(company.technician);

      expect(await socket.sendPosition(position)).toMatchObject({
        error: { code: "invalid_request" },
      });
    },
  );

  it("survives unknown events and a position without a callback", async () => {
    const testSocket = await connectSocket(company.technician);

    testSocket.socket.emit("error", "text").emit("access:changed", 1).emit("position", {}, "text");

    expect(await testSocket.sendPosition()).toMatchObject({ error: { code: "not_on_shift" } });
  });

  it("is closed by an oversized message", async () => {
    const socket = await connectSocket(company.technician);

    await expect(socket.sendPosition("x".repeat(100_000))).rejects.toThrow("disconnected");
  });
});
