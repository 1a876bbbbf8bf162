import type { AxiosInstance } from "axios";
import type {
  DownloadRequest,
  FileStore,
  LocalFile,
} from "../../../apps/mobile/src/platform/files/FileStore";
import { runAsync } from "./runAsync";

const CACHE_URI = "file:///cache/";
const DOCUMENTS_URI = "file:///documents/";

/** Files in memory, with their real bytes. */
export class MemoryFileStore implements FileStore {
  readonly bytesByUri = new Map<string, Uint8Array>();
  /** A move into the document directory fails at 0. */
  freeByteCount: number | null = 8 * 1024 ** 3;
  private readonly http: AxiosInstance;
  private temporaryFileCount = 0;

  constructor(http: AxiosInstance) {
    this.http = http;
  }

  /** Creates a file as the camera or the document picker would. */
  createTemporaryFile(bytes: Uint8Array, name = "photo.jpg", mime = "image/jpeg"): LocalFile {
    this.temporaryFileCount += 1;
    const uri = `${CACHE_URI}${this.temporaryFileCount}/${encodeURIComponent(name)}`;
    this.bytesByUri.set(uri, bytes);
    return { uri, name, mime };
  }

  readBytes(uri: string): Uint8Array {
    const bytes = this.bytesByUri.get(uri);
    if (!bytes) {
      throw new Error(`File ${uri} does not exist`);
    }
    return bytes;
  }

  moveToDocuments(temporaryUri: string, path: string): Promise<void> {
    return runAsync(() => {
      if (this.freeByteCount === 0) {
        throw new Error("ENOSPC: no space left on device");
      }
      this.bytesByUri.set(this.resolveUri(path), this.readBytes(temporaryUri));
      this.bytesByUri.delete(temporaryUri);
    });
  }

  copyToCache(uri: string, fileName: string): Promise<string> {
    return runAsync(() => this.createTemporaryFile(this.readBytes(uri), fileName).uri);
  }

  listDocuments(directoryPath: string): Promise<string[]> {
    return runAsync(() =>
      [...this.bytesByUri.keys()]
        .filter((uri) => uri.startsWith(`${this.resolveUri(directoryPath)}/`))
        .map((uri) => uri.slice(DOCUMENTS_URI.length)),
    );
  }

  resolveUri(path: string): string {
    return DOCUMENTS_URI + path;
  }

  getByteCount(uri: string): Promise<number | null> {
    return runAsync(() => this.bytesByUri.get(uri)?.byteLength ?? null);
  }

  deleteFile(uri: string): Promise<void> {
    return runAsync(() => void this.bytesByUri.delete(uri));
  }

  getFreeByteCount(): number | null {
    return this.freeByteCount;
  }

  appendToForm(form: FormData, fieldName: string, file: LocalFile): Promise<void> {
    return runAsync(() => {
      const bytes = new Uint8Array(this.readBytes(file.uri));
      form.append(fieldName, new Blob([bytes], { type: file.mime }), file.name);
    });
  }

  async downloadFile({ url, headers, fileName }: DownloadRequest): Promise<string> {
    const { data } = await this.http.get<ArrayBuffer>(url, {
      headers,
      responseType: "arraybuffer",
    });
    return this.createTemporaryFile(new Uint8Array(data), fileName).uri;
  }

  async clearCache(): Promise<void> {
    const cachedUris = [...this.bytesByUri.keys()].filter((uri) => uri.startsWith(CACHE_URI));
    await Promise.all(cachedUris.map((uri) => this.deleteFile(uri)));
  }
}
