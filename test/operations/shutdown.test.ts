import { randomBytes } from "node:crypto";
import { readdir } from "node:fs/promises";
import { getIncomingDirectory } from "../../apps/server/src/media/mediaFiles";
import {
  addPendingMedia,
  startPartialPush,
  startPartialUpload,
} from "../support/server/testActions";
import { buildReportItem, createTestCompany } from "../support/server/testCompany";
import type { TestCompany } from "../support/server/testCompany";
import { setUpTestDeployment } from "../support/server/testDeployment";
import { setUpSockets } from "../support/server/testSockets";
import { waitUntil } from "../support/server/waitUntil";

const deployment = setUpTestDeployment();
const connectSocket = setUpSockets();
let server;
let company: TestCompany;

beforeEach(async () => {
  server = await deployment.startServerProcess();
  company = await createTestCompany(server);
});

describe("a graceful shutdown", () => {
  it.each(["SIGTERM", "SIGINT"])("on %s lets a running push finish", async (signal) => {
    const push = await startPartialPush(
      company.technician,
      buildReportItem(await company.addJob()),
    );
    const exit = server.sendSignal(signal);
    await waitUntil(() => server.output.stdout.includes("Stopping"));

    const { body } = await push.finish();

    expect(body.results).toMatchObject([{ status: "applied" }]);
    expect(await exit).toMatchObject({
      exitCode: 0,
      stdout: expect.not.stringContaining("Shutdown timed out"),
    });
  });

  it("closes sockets so that they reconnect by themselves", async () => {
    const socket = await connectSocket(company.technician);

    await server.sendSignal("SIGTERM");

    expect(await socket.waitForEvent("disconnect")).toBe("transport close");
  });
});

describe("SIGKILL", () => {
  function killServer() {
    return server.sendSignal("SIGKILL");
  }

  /** Returns the technician's client for a new server process. */
  async function restartServer() {
    return company.technician.copyToServer((await deployment.startServerProcess()).url);
  }

  it("during an upload loses no acknowledged report or file", async () => {
    const media = { ...(await addPendingMedia(company)), content: randomBytes(200_000) };
    await startPartialUpload(company.technician);
    const incomingDirectory = getIncomingDirectory(deployment.environment.MEDIA_DIRECTORY);
    await waitUntil(async () => (await readdir(incomingDirectory)).length > 0);
    await company.technician.uploadMedia(media).expect(200);

    await killServer();

    const technician = await restartServer();
    expect(await technician.pullChanges()).toMatchObject({
      reports: [{ id: media.reportId }],
      media: [{ id: media.id }],
    });
    expect(media.content.equals((await technician.downloadMedia(media.id)).body)).toBe(true);
  });

  it("before a push commits stores none of it, and the repeated push stores it once", async () => {
    const item = buildReportItem(await company.addJob());

    await deployment.interruptWrite(
      "processed_items",
      () => company.technician.pushItems(item),
      killServer,
    );

    const technician = await restartServer();
    expect(await technician.pullChanges()).toMatchObject({
      jobs: [{ status: "planned" }],
      reports: [],
    });
    await technician.applyItems(item);
    expect((await technician.pullChanges()).reports).toHaveLength(1);
  });

  it("between storing a file and its row lets the repeated upload succeed", async () => {
    const media = { ...(await addPendingMedia(company)), content: randomBytes(200_000) };

    await deployment.interruptWrite(
      "media",
      () => company.technician.uploadMedia(media),
      killServer,
    );

    const technician = await restartServer();
    expect((await technician.pullChanges()).media).toEqual([]);
    await technician.uploadMedia(media).expect(200);
    expect(media.content.equals((await technician.downloadMedia(media.id)).body)).toBe(true);
  });
});
