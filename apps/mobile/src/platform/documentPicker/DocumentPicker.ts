import type { LocalFile } from "../files/FileStore";

export const UNKNOWN_MIME_TYPE = "application/octet-stream";

export interface DocumentPicker {
  /**
   * Returns a temporary copy, which the caller moves or deletes, or null if the user cancels.
   * `files.getByteCount` gives its size. A second call rejects while one is pending.
   */
  pickDocument(mimeTypes?: string[]): Promise<LocalFile | null>;
}
