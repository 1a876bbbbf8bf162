import type { ChildProcess } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { runProgram } from "../../apps/server/src/commands/runProgram";
import { readServerConfig } from "../../apps/server/src/config";
import { startServer } from "../../apps/server/src/startServer";
import type { RunningServer } from "../../apps/server/src/startServer";
import { createDatabaseIfMissing, getDevelopmentDatabaseUrl } from "../database/databases";
import { DEMO_LOGINS, DEMO_PASSWORD } from "../demo/logins";
import { prepareDemoCompany } from "../demo/prepareDemoCompany";
import { createPreviewApp } from "../server/createPreviewApp";
import { loadTokenSecret } from "./loadTokenSecret";
import { getLanAddress, readFreePort, waitForPort } from "./network";
import { MOBILE_DIRECTORY, OUTPUT_DIRECTORY, PREVIEW_DIRECTORY } from "./paths";
import { spawnExpo } from "./spawnExpo";

interface Addresses {
  /** The host at which phones reach this machine. */
  host: string;
  apiPort: number;
  metroPort: number;
  previewPort: number;
}

async function readAddresses(): Promise<Addresses> {
  return {
    host: process.env.HOST || getLanAddress(),
    apiPort: await readFreePort("PORT", 3000),
    metroPort: await readFreePort("METRO_PORT", 8081),
    previewPort: await readFreePort("PREVIEW_PORT", 8082),
  };
}

async function startApi({ host, apiPort }: Addresses): Promise<RunningServer> {
  const config = readServerConfig({
    PUBLIC_URL: `http://${host}:${apiPort}`,
    TOKEN_SECRET: loadTokenSecret(),
    MEDIA_DIRECTORY: path.join(OUTPUT_DIRECTORY, "media"),
    LOG_LEVEL: "warn",
    ...process.env,
    DATABASE_URL: getDevelopmentDatabaseUrl(),
  });
  await createDatabaseIfMissing(config.databaseUrl);
  const server = await startServer(config, { createRequestListener: createPreviewApp });
  await prepareDemoCompany(server.context);
  return server;
}

function startBundlers({ host, apiPort, metroPort, previewPort }: Addresses): ChildProcess[] {
  return [
    spawnExpo(MOBILE_DIRECTORY, ["start", "--dev-client", "--port", String(metroPort)], {
      EXPO_PUBLIC_API_URL: `http://${host}:${apiPort}`,
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
    }),
    spawnExpo(PREVIEW_DIRECTORY, ["start", "--localhost", "--port", String(previewPort)], {
      EXPO_PUBLIC_API_URL: `http://${process.env.HOST || "localhost"}:${apiPort}`,
    }),
  ];
}

async function announceWhenReady(addresses: Addresses): Promise<void> {
  const { host, apiPort, metroPort, previewPort } = addresses;
  await Promise.all([metroPort, previewPort].map(waitForPort));
  console.log(`
Meterway is running. Press Ctrl-C to stop.

  Browser preview       http://localhost:${previewPort}
  Development build     http://${host}:${metroPort}
  API                   http://${host}:${apiPort}

Demo logins, all with the password ${DEMO_PASSWORD}

  Technician            ${DEMO_LOGINS.technician.email}
  Coordinator           ${DEMO_LOGINS.coordinator.email}
  Admin                 ${DEMO_LOGINS.admin.email}
  Technician, no jobs   ${DEMO_LOGINS.technicianWithoutJobs.email}
`);
}

runProgram(async () => {
  const addresses = await readAddresses();
  const server = await startApi(addresses);
  const bundlers = startBundlers(addresses);
  const bundlerExits = bundlers.map((bundler) => once(bundler, "exit"));
  void announceWhenReady(addresses);

  const stopReason = await new Promise((resolve) => {
    process.on("SIGINT", resolve).on("SIGTERM", resolve);
    void Promise.race(bundlerExits).then(() => resolve("bundler exit"));
  });
  bundlers.forEach((bundler) => bundler.kill());
  await Promise.all([server.stop(), ...bundlerExits]);
  if (stopReason === "bundler exit") {
    throw new Error("Metro exited; its output above gives the reason");
  }
  process.exit(0);
});
