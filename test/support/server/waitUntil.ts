import { setTimeout as delay } from "node:timers/promises";

const POLL_INTERVAL_MS = 20;
const TIMEOUT_MS = 60_000;

export async function waitUntil(isConditionMet: () => unknown) {
  const deadline = performance.now() + TIMEOUT_MS;
  while (!(await isConditionMet())) {
    if (performance.now() > deadline) {
      throw new Error(`Condition not met within ${TIMEOUT_MS} ms: ${String(isConditionMet)}`);
    }
    await delay(POLL_INTERVAL_MS);
  }
}
