import { spawn } from "node:child_process";
import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { pino } from "pino";
import { createPool } from "../../../apps/server/src/db/pool";
import { runTransaction } from "../../../apps/server/src/db/transactions";
import { createTemporaryDatabase } from "../../../dev/database/databases";
import { scripts } from "../../../package.json";
import { waitUntil } from "./waitUntil";

const ROOT_DIRECTORY = path.join(__dirname, "../../..");
const POOL_CONNECTION_COUNT = 2;

/** Starts the entry point of an npm script as a direct child, so that a signal reaches it. */
function spawnScript(scriptName: string, args: string[], environment: object) {
  const entryPath = scripts[scriptName].split(" ").at(-1);
  const child = spawn(process.execPath, ["--import", "tsx", entryPath, ...args], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...environment },
  });
  const output = { stdout: "", stderr: "" };
  child.stdout.on("data", (chunk) => (output.stdout += chunk));
  child.stderr.on("data", (chunk) => (output.stderr += chunk));
  const result = once(child, "close").then(([exitCode]) => ({ exitCode, ...output }));

  function sendSignal(signal: NodeJS.Signals) {
    child.kill(signal);
    return result;
  }
  return { child, output, result, sendSignal };
}

/** An empty database and media directory, on which the production entry points run as child processes. */
export async function createTestDeployment() {
  const database = await createTemporaryDatabase();
  const pool = createPool(database.url, pino({ level: "silent" }), POOL_CONNECTION_COUNT);
  const environment = {
    DATABASE_URL: database.url,
    HOST: "127.0.0.1",
    PORT: "0",
    PUBLIC_URL: "http://127.0.0.1",
    TOKEN_SECRET: randomBytes(32).toString("hex"),
    MEDIA_DIRECTORY: await mkdtemp(path.join(tmpdir(), "meterway-media-")),
    LOG_LEVEL: "info",
  };
  const programs: ReturnType<typeof spawnScript>[] = [];

  function startScript(scriptName: string, args: string[], overrides: object) {
    const program = spawnScript(scriptName, args, { ...environment, ...overrides });
    programs.push(program);
    return program;
  }

  function runScript(scriptName: string, args: string[] = [], overrides = {}) {
    return startScript(scriptName, args, overrides).result;
  }

  async function startServerProcess(overrides = {}) {
    const { child, output, sendSignal } = startScript("start", [], overrides);
    const findPort = () => /"port":(\d+),"msg":"Listening"/.exec(output.stdout)?.[1];
    await waitUntil(() => findPort() ?? child.exitCode !== null);
    if (!findPort()) {
      throw new Error(`The server exited with status ${child.exitCode}: ${output.stderr}`);
    }
    const context = { pool, getNow: () => new Date() };
    return { url: `http://127.0.0.1:${findPort()}`, context, output, sendSignal };
  }

  /** Calls `interrupt` while the transaction of `sendRequest` waits to write `table`. Returns the settled request. */
  async function interruptWrite(
    table: string,
    sendRequest: () => PromiseLike<unknown>,
    interrupt: () => unknown,
  ) {
    return runTransaction(pool, async (client) => {
      await client.query(`LOCK TABLE ${table} IN SHARE MODE`);
      const results = Promise.allSettled([sendRequest()]);
      await waitUntil(async () => {
        const { rowCount } = await pool.query(
          "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'relation'",
        );
        return rowCount;
      });
      await interrupt();
      return (await results)[0];
    });
  }

  async function remove() {
    await Promise.all(programs.map(({ sendSignal }) => sendSignal("SIGKILL")));
    await pool.end();
    await database.drop();
    await rm(environment.MEDIA_DIRECTORY, { recursive: true });
  }
  return { environment, pool, runScript, startServerProcess, interruptWrite, remove };
}

export type TestDeployment = Awaited<ReturnType<typeof createTestDeployment>>;

/** A new deployment for each test of the calling file. */
export function setUpTestDeployment() {
  const deployment = {} as TestDeployment;
  beforeEach(async () => {
    Object.assign(deployment, await createTestDeployment());
  });
  afterEach(() => deployment.remove());
  return deployment;
}
