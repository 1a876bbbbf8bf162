import { mkdir, open, rename } from "node:fs/promises";
import path from "node:path";

/** Uploads are written here first. It shares a file system with the stored files, so moving is atomic. */
export function getIncomingDirectory(mediaDirectory: string): string {
  return path.join(mediaDirectory, "incoming");
}

export function getCompanyDirectory(mediaDirectory: string, companyId: string): string {
  return path.join(mediaDirectory, companyId);
}

/** The id's first two characters spread a company's files over 256 directories. */
export function getMediaPath(mediaDirectory: string, companyId: string, mediaId: string): string {
  return path.join(getCompanyDirectory(mediaDirectory, companyId), mediaId.slice(0, 2), mediaId);
}

export async function flushToDisk(fileOrDirectoryPath: string): Promise<void> {
  const handle = await open(fileOrDirectoryPath);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

/** Moves a flushed file so that the move survives a power loss. */
export async function moveDurably(sourcePath: string, targetPath: string): Promise<void> {
  const targetDirectory = path.dirname(targetPath);
  await mkdir(targetDirectory, { recursive: true });
  await rename(sourcePath, targetPath);
  await flushToDisk(targetDirectory);
}
