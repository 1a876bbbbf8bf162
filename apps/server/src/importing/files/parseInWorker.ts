import { once } from "node:events";
import { setTimeout as delay } from "node:timers/promises";
import { Worker } from "node:worker_threads";
import type { Sheet } from "./sheet";

export const WORKER_HEAP_LIMIT_MB = 768;
const IDLE_TIMEOUT_MS = 120_000;

/** A new worker doubles the time of a typical file, so the preview's is kept for the confirmation. */
let idlePeriod: { worker: Worker } | undefined;

function startWorker(): Worker {
  return new Worker(require.resolve("./workbookWorker"), {
    execArgv: ["--require", require.resolve("tsx/cjs")],
    resourceLimits: { maxOldGenerationSizeMb: WORKER_HEAP_LIMIT_MB },
  });
}

function takeIdleWorker(): Worker | undefined {
  const worker = idlePeriod?.worker;
  idlePeriod = undefined;
  worker?.ref();
  return worker;
}

function stopIdleWorker(): void {
  void takeIdleWorker()?.terminate();
}

async function keepIdleWorker(worker: Worker): Promise<void> {
  stopIdleWorker();
  worker.unref();
  const period = { worker };
  idlePeriod = period;
  await delay(IDLE_TIMEOUT_MS, undefined, { ref: false });
  if (idlePeriod === period) {
    stopIdleWorker();
  }
}

/** Parsing is synchronous and holds the whole workbook, so it gets its own thread and heap limit. */
export async function parseInWorker(file: Buffer): Promise<Sheet[]> {
  const worker = takeIdleWorker() ?? startWorker();
  worker.postMessage(file);
  const [sheets] = (await once(worker, "message")) as [Sheet[]];
  void keepIdleWorker(worker);
  return sheets;
}
