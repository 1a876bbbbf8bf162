import { createAsyncStorage } from "@react-native-async-storage/async-storage";
import type { FileStore } from "../../../apps/mobile/src/platform/files/FileStore";

export interface BrowserFileStore extends FileStore {
  /** Returns the new file's URI. */
  addTemporaryFile(blob: Blob): string;
  readBlob(uri: string): Blob;
}

function encodeDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(new Error("Could not read the file", { cause: reader.error }));
    reader.readAsDataURL(blob);
  });
}

/** URIs are object URLs, which images can display. Documents are also kept in IndexedDB. */
export async function loadBrowserFileStore(freeByteCount: number): Promise<BrowserFileStore> {
  const database = createAsyncStorage("preview-documents");
  const blobsByUri = new Map<string, Blob>();
  const urisByPath = new Map<string, string>();

  function addTemporaryFile(blob: Blob): string {
    const uri = URL.createObjectURL(blob);
    blobsByUri.set(uri, blob);
    return uri;
  }

  function releaseBlob(uri: string): void {
    blobsByUri.delete(uri);
    URL.revokeObjectURL(uri);
  }

  function readBlob(uri: string): Blob {
    const blob = blobsByUri.get(uri);
    if (!blob) {
      throw new Error(`File ${uri} does not exist`);
    }
    return blob;
  }

  const dataUrlsByPath = await database.getMany(await database.getAllKeys());
  for (const [path, dataUrl] of Object.entries(dataUrlsByPath)) {
    if (dataUrl) {
      urisByPath.set(path, addTemporaryFile(await (await fetch(dataUrl)).blob()));
    }
  }

  return {
    addTemporaryFile,
    readBlob,
    async moveToDocuments(temporaryUri, path) {
      const blob = readBlob(temporaryUri);
      await database.setItem(path, await encodeDataUrl(blob));
      urisByPath.set(path, addTemporaryFile(blob));
      releaseBlob(temporaryUri);
    },
    copyToCache: (uri) => Promise.resolve(addTemporaryFile(readBlob(uri))),
    listDocuments: (directoryPath) =>
      Promise.resolve(
        [...urisByPath.keys()].filter((path) => path.startsWith(`${directoryPath}/`)),
      ),
    resolveUri: (path) => urisByPath.get(path) ?? `missing:${path}`,
    getByteCount: (uri) => Promise.resolve(blobsByUri.get(uri)?.size ?? null),
    async deleteFile(uri) {
      releaseBlob(uri);
      const path = [...urisByPath.keys()].find((candidate) => urisByPath.get(candidate) === uri);
      if (path) {
        urisByPath.delete(path);
        await database.removeItem(path);
      }
    },
    getFreeByteCount: () => freeByteCount,
    appendToForm(form, fieldName, { uri, name, mime }) {
      form.append(fieldName, new File([readBlob(uri)], name, { type: mime }));
      return Promise.resolve();
    },
    async downloadFile({ url, headers }) {
      const response = await fetch(url, { headers });
      if (!response.ok) {
        throw new Error(`Download failed with status ${response.status}`);
      }
      return addTemporaryFile(await response.blob());
    },
    clearCache() {
      const documentUris = new Set(urisByPath.values());
      [...blobsByUri.keys()].filter((uri) => !documentUris.has(uri)).forEach(releaseBlob);
      return Promise.resolve();
    },
  };
}
