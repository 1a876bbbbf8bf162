import { POSITION_INTERVAL_MS } from "@meterway/domain";
import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants";
import {
  buildUserEdit,
  disableUser,
  getOutcome,
  revokeSessions,
  setOnShift,
} from "../support/server/testActions";
import { createTestCompany } from "../support/server/testCompany";
import type { TestCompany } from "../support/server/testCompany";
import { setUpTestServer } from "../support/server/testServer";
import { setUpSockets, TEST_POSITION } from "../support/server/testSockets";

const server = setUpTestServer();
const connectSocket = setUpSockets();
let company: TestCompany;

beforeEach(async () => {
  company = await createTestCompany(server);
  await setOnShift(company.technician, true);
});

function postPosition(fields = {}) {
  return getOutcome(
    company.technician.sendRequest("post", "/positions").send({ ...TEST_POSITION, ...fields }),
  );
}

async function listPositions({ coordinator } = company) {
  return (await coordinator.sendRequest("get", "/positions").expect(200)).body.positions;
}

describe("a position", () => {
  it("is stored for the sender, whichever userId it names", async () => {
    await postPosition({ userId: company.admin.user.id });

    expect(await listPositions()).toMatchObject([
      { ...TEST_POSITION, userId: company.technician.user.id },
    ]);
  });

  it("is not listed for another company", async () => {
    await postPosition();

    expect(await listPositions(await createTestCompany(server))).toEqual([]);
  });

  it("reaches only the sockets of the company's office", async () => {
    const officeSockets = await Promise.all(
      [company.coordinator, company.admin].map(connectSocket),
    );
    const otherClients = [
      await company.addUser("technician"),
      (await createTestCompany(server)).coordinator,
    ];
    const otherSockets = await Promise.all(otherClients.map(connectSocket));

    await (await connectSocket(company.technician)).sendPosition();

    for (const socket of officeSockets) {
      expect(await socket.waitForEvent("position:update")).toMatchObject(TEST_POSITION);
    }
    for (const socket of otherSockets) {
      await socket.flushEvents(server);
      expect(socket.listPayloads("position:update")).toEqual([]);
    }
  });

  it("keeps the time of its fix", async () => {
    const at = new Date(Date.now() - 2 * millisecondsInMinute).toISOString();

    await postPosition({ at });

    expect(await listPositions()).toMatchObject([{ at }]);
  });

  it("takes the server's time instead of a future one", async () => {
    await postPosition({ at: "2099-01-01T00:00:00Z" });

    const [{ at }] = await listPositions();
    expect(Date.parse(at)).toBeLessThanOrEqual(server.getNow().getTime());
  });
});

describe("throttling", () => {
  it("stores one of several simultaneous positions", async () => {
    const outcomes = await Promise.all([postPosition(), postPosition(), postPosition()]);

    expect(outcomes.sort()).toEqual(["204", "429 rate_limited", "429 rate_limited"]);
  });

  it("is shared by HTTP and the socket", async () => {
    const socket = await connectSocket(company.technician);
    await postPosition();

    expect(await socket.sendPosition()).toMatchObject({ error: { code: "rate_limited" } });
  });

  it("is not reset by a repeated start of the shift", async () => {
    await postPosition();

    await setOnShift(company.technician, true);

    expect(await postPosition()).toBe("429 rate_limited");
  });

  it("replaces the position after POSITION_INTERVAL_MS", async () => {
    await postPosition();
    server.advanceClock(POSITION_INTERVAL_MS);

    await postPosition({ lat: 46 });

    expect(await listPositions()).toMatchObject([{ lat: 46 }]);
  });
});

describe("the end of a shift", () => {
  it.each([
    ["going off shift", () => setOnShift(company.technician, false)],
    ["sign-out", () => company.technician.sendRequest("post", "/auth/logout")],
    ["sign-out everywhere", () => revokeSessions(company, company.technician)],
    [
      "a password reset",
      () =>
        company.admin.sendRequest("post", `/users/${company.technician.user.id}/password-reset`),
    ],
    ["disabling", () => disableUser(company, company.technician)],
    [
      "a role change",
      () => company.admin.applyItems(buildUserEdit(company.technician, { role: "admin" })),
    ],
  ])("by %s removes the position", async (_name, endShift) => {
    const socket = await connectSocket(company.coordinator);
    await postPosition();

    await endShift();

    expect(await listPositions()).toEqual([]);
    expect(await socket.waitForEvent("position:remove")).toEqual({
      userId: company.technician.user.id,
    });
  });

  it("stops further positions", async () => {
    await setOnShift(company.technician, false);

    expect(await postPosition()).toBe("409 not_on_shift");
  });
});

describe("on the next day", () => {
  beforeEach(async () => {
    await postPosition();
    server.advanceClock(millisecondsInDay);
    await company.technician.refreshAccessToken();
    await company.coordinator.refreshAccessToken();
  });

  it("the shift has ended", async () => {
    expect(await postPosition()).toBe("409 not_on_shift");
    expect(await listPositions()).toEqual([]);
  });

  it("a new shift does not show the old position", async () => {
    await setOnShift(company.technician, true);

    expect(await listPositions()).toEqual([]);
  });
});
