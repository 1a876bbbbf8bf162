import { once } from "node:events";
import { Worker } from "node:worker_threads";
import { CodedError, MAX_IMPORT_UNPACKED_BYTES } from "@meterway/domain";
import { fromBufferPromise } from "yauzl";
import type { Sheet } from "./sheet";

const WORKER_HEAP_LIMIT_MB = 768;

async function assertUnpackedSizeAllowed(file: Buffer): Promise<void> {
  const archive = await fromBufferPromise(file);
  let unpackedBytes = 0;
  for await (const entry of archive.eachEntry()) {
    unpackedBytes += entry.uncompressedSize;
    if (unpackedBytes > MAX_IMPORT_UNPACKED_BYTES) {
      throw new CodedError(
        "import_workbook_too_large",
        `Workbook unpacks to more than ${MAX_IMPORT_UNPACKED_BYTES} bytes`,
      );
    }
    // The stream fails if the entry is larger than it declares.
    const content = await archive.openReadStreamPromise(entry);
    await once(content.resume(), "end");
  }
}

/** Parsing is synchronous and pads sparse sheets, so it gets its own thread and heap limit. */
async function parseInWorker(file: Buffer): Promise<Sheet[]> {
  const worker = new Worker(require.resolve("./workbookWorker"), {
    workerData: file,
    execArgv: ["--require", require.resolve("tsx/cjs")],
    resourceLimits: { maxOldGenerationSizeMb: WORKER_HEAP_LIMIT_MB },
  });
  const [sheets] = (await once(worker, "message")) as [Sheet[]];
  return sheets;
}

function toWorkbookError(error: unknown): CodedError {
  if (error instanceof CodedError) {
    return error;
  }
  if ((error as NodeJS.ErrnoException).code === "ERR_WORKER_OUT_OF_MEMORY") {
    return new CodedError(
      "import_workbook_too_large",
      `Workbook needs more than ${WORKER_HEAP_LIMIT_MB} MB of memory; delete the cells outside the table`,
    );
  }
  return new CodedError(
    "import_file_unreadable",
    `File is not a readable XLSX workbook: ${String(error)}`,
  );
}

export async function readWorkbook(file: Buffer): Promise<Sheet[]> {
  try {
    await assertUnpackedSizeAllowed(file);
    return await parseInWorker(file);
  } catch (error) {
    throw toWorkbookError(error);
  }
}
