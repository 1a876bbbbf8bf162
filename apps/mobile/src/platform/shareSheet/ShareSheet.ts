import type { LocalFile } from "../files/FileStore";

export interface ShareSheet {
  /** Also resolves if the user cancels. A second call rejects while one is pending. */
  shareFile(file: LocalFile): Promise<void>;
}
