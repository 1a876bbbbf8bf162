import { randomBytes } from "node:crypto";
import { MAX_FAILURE_COUNTS } from "../../apps/server/src/auth/attemptLimiter";
import {
  addPendingMedia,
  disableUser,
  getOutcome,
  revokeSessions,
  sendSignIn,
  setOnShift,
} from "../support/server/testActions";
import { buildReportItem, createTestCompany } from "../support/server/testCompany";
import type { TestCompany } from "../support/server/testCompany";
import { createTestDeployment } from "../support/server/testDeployment";
import type { TestDeployment } from "../support/server/testDeployment";
import { setUpSockets, TEST_POSITION } from "../support/server/testSockets";

const connectSocket = setUpSockets();
let deployment: TestDeployment;
let servers;
/** Its clients use the first server. */
let company: TestCompany;

beforeAll(async () => {
  deployment = await createTestDeployment();
  servers = await Promise.all([deployment.startServerProcess(), deployment.startServerProcess()]);
});
beforeEach(async () => {
  company = await createTestCompany(servers[0]);
});
afterAll(() => deployment.remove());

function copyToSecondServer(client) {
  return client.copyToServer(servers[1].url);
}

describe("two servers on one database", () => {
  it("migrate once when they start together", () => {
    const migratingServers = servers.filter(({ output }) =>
      output.stdout.includes("Applied migration"),
    );

    expect(migratingServers).toHaveLength(1);
  });

  it("deliver a job that is assigned through one to a technician on the other", async () => {
    const technician = copyToSecondServer(await company.addUser("technician"));
    const socket = await connectSocket(technician);

    const job = await company.addJob({ assigneeId: technician.user.id });

    await socket.waitForEvent("job:changed");
    expect((await technician.pullChanges()).jobs).toEqual([job]);
  });

  it("relay a position", async () => {
    const officeSocket = await connectSocket(copyToSecondServer(company.coordinator));
    await setOnShift(company.technician, true);

    await (await connectSocket(company.technician)).sendPosition();

    expect(await officeSocket.waitForEvent("position:update")).toMatchObject(TEST_POSITION);
  });

  it.each([
    ["disabled", disableUser],
    ["signed out everywhere", revokeSessions],
  ])("disconnect a user who is %s through the other", async (_name, revokeAccess) => {
    const socket = await connectSocket(copyToSecondServer(company.coordinator));

    await revokeAccess(company, company.coordinator);

    expect(await socket.waitForEvent("disconnect")).toBe("io server disconnect");
  });

  it("share the sign-in limit", async () => {
    const { user, password } = company.technician;
    await Promise.all(
      Array.from({ length: MAX_FAILURE_COUNTS.accountAndAddress }, () =>
        sendSignIn(servers[0].url, user.email, "wrong"),
      ),
    );

    expect(await getOutcome(sendSignIn(servers[1].url, user.email, password))).toBe(
      "429 rate_limited",
    );
  });

  it("share media", async () => {
    const media = { ...(await addPendingMedia(company)), content: randomBytes(1000) };
    await company.technician.uploadMedia(media).expect(200);

    const { body } = await copyToSecondServer(company.coordinator).downloadMedia(media.id);

    expect(media.content.equals(body)).toBe(true);
  });

  it("store an item once that reaches both at the same time", async () => {
    const item = buildReportItem(await company.addJob());
    const clients = [company.technician, copyToSecondServer(company.technician)];

    await Promise.all(clients.map((client) => client.applyItems(item)));

    expect(await company.coordinator.pullChanges()).toMatchObject({
      jobs: [{ version: 2 }],
      reports: [{ version: 1 }],
      conflicts: [],
    });
  });
});
