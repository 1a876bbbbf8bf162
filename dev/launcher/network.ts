import { once } from "node:events";
import { createConnection } from "node:net";
import { networkInterfaces } from "node:os";
import { setTimeout as delay } from "node:timers/promises";

const POLL_INTERVAL_MS = 250;

/** Returns the address at which a phone on the same network reaches this machine. */
export function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  const lanEntry = addresses.find(({ family, internal }) => family === "IPv4" && !internal);
  return lanEntry?.address ?? "localhost";
}

async function isPortInUse(port: number): Promise<boolean> {
  const socket = createConnection(port, "localhost");
  try {
    await once(socket, "connect");
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

/** Returns the port that the environment variable names, or throws if another program uses it. */
export async function readFreePort(variableName: string, defaultPort: number): Promise<number> {
  const port = Number(process.env[variableName] || defaultPort);
  if (await isPortInUse(port)) {
    throw new Error(`Port ${port} is in use. Stop its program, or set ${variableName} to another.`);
  }
  return port;
}

export async function waitForPort(port: number): Promise<void> {
  while (!(await isPortInUse(port))) {
    await delay(POLL_INTERVAL_MS);
  }
}
