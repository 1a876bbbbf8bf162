import { once } from "node:events";
import { CodedError, MAX_IMPORT_UNPACKED_BYTES } from "@meterway/domain";
import { fromBufferPromise } from "yauzl";
import { parseInWorker, WORKER_HEAP_LIMIT_MB } from "./parseInWorker";
import type { Sheet } from "./sheet";

/** Tells XLSX from the other ZIP formats that SheetJS would read, such as .ods and .numbers. */
const CONTENT_TYPES_ENTRY_NAME = "[Content_Types].xml";

/** Unpacks each entry, to refuse an archive above `MAX_IMPORT_UNPACKED_BYTES` before it is parsed. */
async function listEntryNames(file: Buffer): Promise<string[]> {
  const archive = await fromBufferPromise(file);
  const entryNames: string[] = [];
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
    entryNames.push(entry.fileName);
  }
  return entryNames;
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
    if (!(await listEntryNames(file)).includes(CONTENT_TYPES_ENTRY_NAME)) {
      throw new Error(`The archive has no ${CONTENT_TYPES_ENTRY_NAME}`);
    }
    return await parseInWorker(file);
  } catch (error) {
    throw toWorkbookError(error);
  }
}
