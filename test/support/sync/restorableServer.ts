import { execFile } from "node:child_process";
import { cp } from "node:fs/promises";
import path from "node:path";
import { promisify } from "node:util";
import { readServerConfig } from "../../../apps/server/src/config";
import { startServer } from "../../../apps/server/src/startServer";
import { setUpTestDeployment } from "../server/testDeployment";
import type { TestDeployment } from "../server/testDeployment";
import type { TestPhone } from "./TestPhone";

const runCommand = promisify(execFile);

async function startDeploymentServer({ environment }: TestDeployment) {
  const server = await startServer(readServerConfig({ ...environment, LOG_LEVEL: "error" }));
  return { ...server, url: `http://127.0.0.1:${server.port}` };
}

/** A server for each test, with the backup and restore procedure of docs/operations.md. */
export function setUpRestorableServer() {
  // Registered first, so that the server stops before its database is dropped.
  afterEach(() => server.stop());
  const original = setUpTestDeployment();
  const restored = setUpTestDeployment();
  const server = {} as Awaited<ReturnType<typeof startDeploymentServer>>;
  beforeEach(async () => {
    Object.assign(server, await startDeploymentServer(original));
  });
  const getDumpPath = () => path.join(original.environment.MEDIA_DIRECTORY, "meterway.dump");

  async function takeBackup() {
    const { DATABASE_URL, MEDIA_DIRECTORY } = original.environment;
    await runCommand("pg_dump", ["--format=custom", `--file=${getDumpPath()}`, DATABASE_URL]);
    await cp(MEDIA_DIRECTORY, restored.environment.MEDIA_DIRECTORY, { recursive: true });
  }

  /** The restored server listens on a new port, to which `phones` are redirected. */
  async function restoreBackup(phones: TestPhone[]) {
    await server.stop();
    const options = ["--no-owner", "--single-transaction"];
    const target = `--dbname=${restored.environment.DATABASE_URL}`;
    await runCommand("pg_restore", [...options, target, getDumpPath()]);
    expect(await restored.runScript("finish-restore")).toMatchObject({ exitCode: 0 });
    Object.assign(server, await startDeploymentServer(restored));
    for (const { services } of phones) {
      services.transport.http.defaults.baseURL = server.url;
    }
  }
  return { server, takeBackup, restoreBackup };
}
