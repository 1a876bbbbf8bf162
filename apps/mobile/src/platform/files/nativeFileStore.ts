import { Directory, File, Paths } from "expo-file-system";
import { Image } from "expo-image";
import type { FileStore } from "./FileStore";
import { sanitizeFileName } from "./sanitizeFileName";

const DOWNLOAD_DIRECTORY_NAME = "downloads";

/** Turns the result or exception of a synchronous file call into a promise. */
function runAsync<T>(operation: () => T): Promise<T> {
  return Promise.resolve().then(operation);
}

function createCacheDestination(fileName: string): File {
  const directory = new Directory(Paths.cache, DOWNLOAD_DIRECTORY_NAME);
  directory.create({ idempotent: true, intermediates: true });
  return new File(directory, sanitizeFileName(fileName));
}

export const nativeFileStore: FileStore = {
  async moveToDocuments(temporaryUri, path) {
    const destination = new File(Paths.document, path);
    destination.parentDirectory.create({ idempotent: true, intermediates: true });
    await new File(temporaryUri).move(destination, { overwrite: true });
  },

  async copyToCache(uri, fileName) {
    const destination = createCacheDestination(fileName);
    await new File(uri).copy(destination, { overwrite: true });
    return destination.uri;
  },

  listDocuments: (directoryPath) =>
    runAsync(() => {
      const directory = new Directory(Paths.document, directoryPath);
      const entries = directory.exists ? directory.list() : [];
      return entries
        .filter((entry) => entry instanceof File)
        .map((file) => `${directoryPath}/${file.name}`);
    }),

  resolveUri: (path) => new File(Paths.document, path).uri,

  getByteCount: (uri) =>
    runAsync(() => {
      const file = new File(uri);
      return file.exists ? file.size : null;
    }),

  deleteFile: (uri) =>
    runAsync(() => {
      const file = new File(uri);
      if (file.exists) {
        file.delete();
      }
    }),

  getFreeByteCount: () => Paths.availableDiskSpace ?? null,

  appendToForm: (form, fieldName, { uri, name, mime }) =>
    // React Native streams a part with a `uri` from disk. The DOM types do not describe that form.
    runAsync(() => form.append(fieldName, { uri, name, type: mime } as unknown as Blob)),

  async downloadFile({ url, headers, fileName }) {
    const destination = createCacheDestination(fileName);
    return (await File.downloadFileAsync(url, destination, { headers, idempotent: true })).uri;
  },

  async clearCache() {
    const directory = new Directory(Paths.cache, DOWNLOAD_DIRECTORY_NAME);
    if (directory.exists) {
      directory.delete();
    }
    await Image.clearDiskCache();
  },
};
