export interface LocalFile {
  uri: string;
  name: string;
  mime: string;
}

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  fileName: string;
}

/** A `path` is relative to the document directory, whose absolute location changes with iOS updates. */
export interface FileStore {
  /** Moves a temporary file to `path`, where the system does not purge it. */
  moveToDocuments(temporaryUri: string, path: string): Promise<void>;
  /** Returns the URI of a temporary copy named `fileName`. */
  copyToCache(uri: string, fileName: string): Promise<string>;
  /** Returns the paths of the files in `directoryPath`. */
  listDocuments(directoryPath: string): Promise<string[]>;
  resolveUri(path: string): string;
  /** Returns null if the file does not exist. */
  getByteCount(uri: string): Promise<number | null>;
  /** Does nothing if the file does not exist. */
  deleteFile(uri: string): Promise<void>;
  /** Returns null if the system does not report it. */
  getFreeByteCount(): number | null;
  appendToForm(form: FormData, fieldName: string, file: LocalFile): Promise<void>;
  /** Returns the URI of the temporary copy. Rejects on a status other than 2xx. */
  downloadFile(request: DownloadRequest): Promise<string>;
  /** Deletes the results of `copyToCache` and `downloadFile`, and the cached photos. */
  clearCache(): Promise<void>;
}
