import type { DocumentPicker } from "../../apps/mobile/src/platform/documentPicker/DocumentPicker";
import type { LocalFile } from "../../apps/mobile/src/platform/files/FileStore";
import type { MemoryFileStore } from "./core/MemoryFileStore";

export class StandInDocumentPicker implements DocumentPicker {
  /** The document that the user picks next. With none, the user cancels. */
  nextDocument: { name: string; mime: string; bytes: Uint8Array } | null = null;

  constructor(private readonly files: MemoryFileStore) {}

  pickDocument(): Promise<LocalFile | null> {
    if (!this.nextDocument) {
      return Promise.resolve(null);
    }
    const { name, mime, bytes } = this.nextDocument;
    this.nextDocument = null;
    return Promise.resolve(this.files.createTemporaryFile(bytes, name, mime));
  }
}
