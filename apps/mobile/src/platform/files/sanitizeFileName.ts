/** At three UTF-8 bytes each, this stays below the file systems' limit of 255 bytes. */
const MAX_CHARACTER_COUNT = 80;

/** Makes a user-supplied name a single path segment. A long name keeps its end, with the extension. */
export function sanitizeFileName(fileName: string): string {
  return fileName.slice(-MAX_CHARACTER_COUNT).replace(/[^\p{L}\p{N} ()._-]|^\./gu, "_");
}
