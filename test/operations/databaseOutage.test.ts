import { readServerConfig } from "../../apps/server/src/config";
import { startServer } from "../../apps/server/src/startServer";
import { DatabaseProxy } from "../support/server/DatabaseProxy";
import { getOutcome, sendRefresh, sendSignIn } from "../support/server/testActions";
import { buildReportItem, createTestCompany } from "../support/server/testCompany";
import type { TestCompany } from "../support/server/testCompany";
import { setUpTestDeployment } from "../support/server/testDeployment";
import { setUpSockets } from "../support/server/testSockets";
import { waitUntil } from "../support/server/waitUntil";

const UNAVAILABLE = "503 service_unavailable";

const deployment = setUpTestDeployment();
const connectSocket = setUpSockets();
let proxy: DatabaseProxy;

beforeEach(async () => {
  proxy = await DatabaseProxy.start(deployment.environment.DATABASE_URL);
});
afterEach(() => proxy.stop());

describe("a running server", () => {
  let server;
  let company: TestCompany;

  beforeEach(async () => {
    server = await deployment.startServerProcess({ DATABASE_URL: proxy.url });
    company = await createTestCompany(server);
  });

  it("answers service_unavailable during an outage", async () => {
    const { technician } = company;

    proxy.startOutage();

    const requests = [
      technician.sendRequest("get", "/health"),
      technician.sendRequest("get", "/sync/pull"),
      sendRefresh(technician),
      sendSignIn(server.url, technician.user.email, technician.password),
    ];
    expect(await Promise.all(requests.map(getOutcome))).toEqual(requests.map(() => UNAVAILABLE));
    await expect(connectSocket(technician)).rejects.toMatchObject({
      data: { code: "service_unavailable" },
    });
  });

  it.each([
    ["the network", () => proxy.startOutage()],
    [
      "PostgreSQL",
      () =>
        deployment.pool.query(
          `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
           WHERE datname = current_database() AND wait_event_type = 'Lock'`,
        ),
    ],
  ])("accepts the repetition of a push whose transaction %s cut", async (_name, cutConnection) => {
    const { technician } = company;
    const items = [{ ...buildReportItem(await company.addJob()), op: "upsert" }];
    const sendPush = () => getOutcome(technician.sendRequest("post", "/sync/push").send({ items }));

    const result = await deployment.interruptWrite("processed_items", sendPush, cutConnection);
    proxy.endOutage();
    await waitUntil(async () => (await sendPush()) === "200");

    expect(result.value).toBe(UNAVAILABLE);
    expect((await technician.pullChanges()).reports).toHaveLength(1);
  });

  it("tells open sockets to pull after each of more outages than the adapter has connections", async () => {
    const OUTAGE_COUNT = 4;
    const socket = await connectSocket(company.technician);

    for (let outageIndex = 0; outageIndex < OUTAGE_COUNT; outageIndex += 1) {
      proxy.startOutage();
      proxy.endOutage();
      await waitUntil(() => socket.listPayloads("job:changed").length > outageIndex);
    }

    expect(socket.listPayloads("job:changed")).toHaveLength(OUTAGE_COUNT);
  });

  it("disconnects a socket whose session was revoked during an outage", async () => {
    const socket = await connectSocket(company.technician);
    proxy.startOutage();
    await deployment.pool.query("DELETE FROM sessions");

    proxy.endOutage();

    expect(await socket.waitForEvent("disconnect")).toBe("io server disconnect");
  });
});

describe("stopping a server closes its pool", () => {
  function startInProcess() {
    return startServer(
      readServerConfig({ ...deployment.environment, DATABASE_URL: proxy.url, LOG_LEVEL: "silent" }),
    );
  }

  it("right after its start", async () => {
    const server = await startInProcess();

    await server.stop();

    expect(server.context.pool.ended).toBe(true);
  });

  it("during an outage", async () => {
    const server = await startInProcess();
    await server.context.pool.query("SELECT 1");
    proxy.startOutage();

    await server.stop();

    expect(server.context.pool.ended).toBe(true);
  });
});
