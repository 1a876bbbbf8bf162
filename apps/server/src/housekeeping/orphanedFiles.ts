import { existsSync } from "node:fs";
import { readdir, rm, stat } from "node:fs/promises";
import path from "node:path";
import { idSchema } from "@meterway/domain";
import { subDays } from "date-fns/subDays";
import { listCompanyIds } from "../companies/companyQueries";
import type { ServerContext } from "../context";
import { getCompanyDirectory, getIncomingDirectory } from "../media/mediaFiles";
import { selectMedia } from "../media/mediaQueries";

export const INCOMING_FILE_DAYS = 1;

/** Long enough to notice that a restore used an older backup than intended. */
export const ORPHANED_FILE_DAYS = 30;

const SUBDIRECTORY_PATTERN = /^[0-9a-f]{2}$/;

async function listEntries(directory: string): Promise<string[]> {
  return existsSync(directory) ? readdir(directory) : [];
}

async function deleteFilesOlderThan(
  directory: string,
  names: string[],
  cutoff: Date,
): Promise<void> {
  for (const name of names) {
    const filePath = path.join(directory, name);
    // A finishing upload or another server may have removed the file meanwhile.
    const fileStats = await stat(filePath).catch(() => undefined);
    if (fileStats && fileStats.mtime < cutoff) {
      await rm(filePath, { force: true });
    }
  }
}

async function deleteCompanyOrphans(context: ServerContext, companyId: string): Promise<void> {
  const companyDirectory = getCompanyDirectory(context.config.mediaDirectory, companyId);
  const cutoff = subDays(context.getNow(), ORPHANED_FILE_DAYS);
  const entryNames = await listEntries(companyDirectory);
  for (const subdirectoryName of entryNames.filter((name) => SUBDIRECTORY_PATTERN.test(name))) {
    const directory = path.join(companyDirectory, subdirectoryName);
    const fileIds = (await readdir(directory)).filter((name) => idSchema.safeParse(name).success);
    const media = await selectMedia(context.pool, companyId, "id", fileIds);
    const storedIds = new Set(media.map(({ id }) => id));
    const orphanIds = fileIds.filter((id) => !storedIds.has(id));
    await deleteFilesOlderThan(directory, orphanIds, cutoff);
  }
}

/** Deletes cut uploads and files with no media row. Directories of unknown companies are left alone. */
export async function deleteOrphanedFiles(context: ServerContext): Promise<void> {
  const incomingDirectory = getIncomingDirectory(context.config.mediaDirectory);
  const cutoff = subDays(context.getNow(), INCOMING_FILE_DAYS);
  await deleteFilesOlderThan(incomingDirectory, await listEntries(incomingDirectory), cutoff);
  for (const companyId of await listCompanyIds(context.pool)) {
    await deleteCompanyOrphans(context, companyId);
  }
}
