import { once } from "node:events";
import { clearTimeout, setTimeout } from "node:timers";
import { Worker } from "node:worker_threads";
import type { Sheet } from "./sheet";

export const WORKER_HEAP_LIMIT_MB = 768;
const IDLE_TIMEOUT_MS = 120_000;

/** A new worker doubles the time of a typical file, so the preview's is kept for the confirmation. */
let idleWorker: { worker: Worker; timer: NodeJS.Timeout } | undefined;

function startWorker(): Worker {
  return new Worker(require.resolve("./workbookWorker"), {
    execArgv: ["--require", require.resolve("tsx/cjs")],
    resourceLimits: { maxOldGenerationSizeMb: WORKER_HEAP_LIMIT_MB },
  });
}

function takeIdleWorker(): Worker | undefined {
  const { worker, timer } = idleWorker ?? {};
  idleWorker = undefined;
  clearTimeout(timer);
  worker?.ref();
  return worker;
}

function stopIdleWorker(): void {
  void takeIdleWorker()?.terminate();
}

function keepIdleWorker(worker: Worker): void {
  stopIdleWorker();
  worker.unref();
  idleWorker = { worker, timer: setTimeout(stopIdleWorker, IDLE_TIMEOUT_MS).unref() };
}

/** Parsing is synchronous and holds the whole workbook, so it gets its own thread and heap limit. */
export async function parseInWorker(file: Buffer): Promise<Sheet[]> {
  const worker = takeIdleWorker() ?? startWorker();
  worker.postMessage(file);
  const [sheets] = (await once(worker, "message")) as [Sheet[]];
  keepIdleWorker(worker);
  return sheets;
}
